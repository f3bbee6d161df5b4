import * as steps from '@storefront/core/rules/orders/orderSteps';
import { packLines, promiseTime, remindBuyer } from '@storefront/core/rules/orders/preparing';
import type { Api } from '../../http/api';
import { stockFor } from '../products/queries';
import { handleOrderAction } from './actionRoute';
import { listOrders } from './listing';
import { loadOrder, withShortages } from './queries';
import { editCustomer } from './editCustomer';

export function orderRoutes(api: Api): void {
  api.handle('GET /stores/:id/orders', call => listOrders(call, call.query, api.backend.now()));
  api.handle('GET /stores/:id/orders/:orderId', async call => withShortages(call, await loadOrder(call, call.params.orderId)));
  // Served here because the edit reaches the customer's open orders.
  api.handle('PATCH /stores/:id/customers/:customerId', call => call.write(tx => editCustomer(tx, call.params.customerId, call.body)));

  handleOrderAction(api, 'POST /orders/:id/accept', async (order, body, tx) =>
    steps.acceptOrder(order, body, await stockFor(tx, order.lines), tx)
  );
  handleOrderAction(api, 'POST /orders/:id/reject', (order, body, tx) => steps.rejectOrder(order, body.reason, tx));
  handleOrderAction(api, 'POST /orders/:id/time', promiseTime);
  handleOrderAction(api, 'POST /orders/:id/pack', packLines);
  handleOrderAction(api, 'POST /orders/:id/remind', (order, _body, tx) => remindBuyer(order, tx));
  handleOrderAction(api, 'POST /orders/:id/ready', (order, _body, tx) => steps.markReady(order, tx));
  handleOrderAction(api, 'POST /orders/:id/pickup', (order, _body, tx) => steps.switchToPickup(order, tx));
  handleOrderAction(api, 'POST /orders/:id/fulfil', (order, body, tx) => steps.fulfilOrder(order, body.collect, tx));
  handleOrderAction(api, 'POST /orders/:id/payment', (order, body, tx) => steps.recordPayment(order, body.method, tx));
  handleOrderAction(api, 'POST /orders/:id/cancel', steps.cancelOrder);
  handleOrderAction(api, 'POST /orders/:id/refund', steps.refundOrder);
  handleOrderAction(api, 'POST /orders/:id/notes', (order, body, tx) => steps.addNote(order, body.text, tx));
  handleOrderAction(api, 'POST /orders/:id/dismiss', (order, body) => steps.dismissFlag(order, body.code));
}
