import type { Api } from '../../http/api';
import { enterCustomer } from './actions';
import { findLookalikes, findTypedCustomer } from './lookalikes';
import { findCustomer, listCustomers, loadCustomer } from './queries';

export function customerRoutes({ handle }: Api): void {
  handle('GET /stores/:id/customers', call => listCustomers(call, call.query));
  handle('POST /stores/:id/customers', call =>
    call.write(async tx => {
      const { customer, isNew } = await enterCustomer(tx, call.body);
      if (!isNew) call.answerWith(200);
      return customer;
    })
  );
  handle('GET /stores/:id/customers-like', async call => {
    const except = await findCustomer(call, call.query.except ?? '');
    return { items: await findLookalikes(call, call.query, except?.id), same: (await findTypedCustomer(call, call.query)) ?? null };
  });
  handle('GET /stores/:id/customers/:customerId', call => loadCustomer(call, call.params.customerId));
}
