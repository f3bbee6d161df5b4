import type { Api } from '../../http/api';
import { addCustomer } from './actions';
import { listCustomers, loadCustomer } from './queries';

export function customerRoutes({ handle }: Api): void {
  handle('GET /stores/:id/customers', call => listCustomers(call, call.query));
  handle('POST /stores/:id/customers', call => call.write(tx => addCustomer(tx, call.body)));
  handle('GET /stores/:id/customers/:customerId', call => loadCustomer(call, call.params.customerId));
}
