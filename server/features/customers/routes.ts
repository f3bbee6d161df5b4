import type { Api } from '../../http/api';
import type { StoreScope } from '../../store/storeWriter';
import { addCustomer } from './actions';
import { editCustomer } from './editCustomer';
import { listCustomers, loadCustomer } from './queries';

export function customerRoutes({ handle }: Api): void {
  const named = (call: StoreScope & { params: { customerId: string } }): ReturnType<typeof loadCustomer> =>
    loadCustomer(call, call.params.customerId);

  handle('GET /stores/:id/customers', call => listCustomers(call, call.query));
  handle('POST /stores/:id/customers', call => call.write(tx => addCustomer(tx, call.body)));
  handle('GET /stores/:id/customers/:customerId', named);
  handle('PATCH /stores/:id/customers/:customerId', call => call.write(tx => editCustomer(tx, call.params.customerId, call.body)), named);
}
