import type { ShopCustomer } from '@storefront/core/contract/customers';
import * as steps from '@storefront/core/rules/orders/orderSteps';
import { confirmForLater } from '@storefront/core/rules/orders/laterDay';
import { packLines, promiseTime, remindBuyer } from '@storefront/core/rules/orders/preparing';
import { correctPayment, recordPayment } from '@storefront/core/rules/orders/paymentSteps';
import { undoStep } from '@storefront/core/rules/orders/undo';
import type { Api } from '../../http/api';
import type { Promised } from '../../http/idempotency';
import { productsById, stockFor, withPhotoUrls } from '../products/queries';
import { loadStore } from '../stores/queries';
import { handleOrderAction } from './actionRoute';
import { addedLines } from './addedLines';
import { listOrders } from './listing';
import { loadOrder, withShortages } from './queries';
import { editCustomer, mergeCustomers } from './editCustomer';
import { settleDebt } from './settle';

export function orderRoutes(api: Api): void {
  api.handle('GET /stores/:id/orders', call => listOrders(call, call.query, api.backend.now()));
  api.handle('GET /stores/:id/orders/:orderId', async call => withShortages(call, await loadOrder(call, call.params.orderId)));
  api.handle('GET /stores/:id/orders/:orderId/products', async call => {
    const { lines } = await loadOrder(call, call.params.orderId);
    const ids = lines.flatMap(line => line.productId ?? []);
    const products = [...(await productsById(call, ids)).values()];
    return { items: products.flatMap(({ deleted, ...product }) => (deleted ? [] : withPhotoUrls(call.backend, product))) };
  });
  // Served here because they reach the customer's orders.
  api.handle('PATCH /stores/:id/customers/:customerId', call =>
    call.writeInParts(tx => editCustomer(tx, call.params.customerId, call.body))
  );
  api.handle('POST /stores/:id/customers/:customerId/merge', call =>
    call.writeInParts(tx => mergeCustomers(tx, call.params.customerId, call.body.customerId))
  );
  api.handle('POST /stores/:id/customers/:customerId/settle', call =>
    call.writeInParts<Promised<ShopCustomer>>((tx, begun) => settleDebt(tx, call.params.customerId, call.body, begun))
  );

  handleOrderAction(api, 'POST /orders/:id/accept', async (order, { add: items, ...choice }, tx) => {
    const { add, tax } = await addedLines(tx, order, items);
    return steps.acceptOrder(order, { add, tax, ...choice }, await stockFor(tx, [...order.lines, ...add]), tx);
  });
  handleOrderAction(api, 'POST /orders/:id/edit', async (order, body, tx) => {
    const { add, tax } = await addedLines(tx, order, body.add, body.deliveryFee);
    return steps.editOrder(order, { ...body, add, tax }, await stockFor(tx, add), tx);
  });
  handleOrderAction(api, 'POST /orders/:id/undo', (order, _body, tx) => undoStep(order, tx));
  handleOrderAction(api, 'POST /orders/:id/reject', (order, body, tx) => steps.rejectOrder(order, body.reason, tx));
  handleOrderAction(api, 'POST /orders/:id/schedule', async (order, body, tx) =>
    confirmForLater(order, body, (await loadStore(tx)).timeZone, tx)
  );
  handleOrderAction(api, 'POST /orders/:id/time', promiseTime);
  handleOrderAction(api, 'POST /orders/:id/pack', packLines);
  handleOrderAction(api, 'POST /orders/:id/remind', (order, _body, tx) => remindBuyer(order, tx));
  handleOrderAction(api, 'POST /orders/:id/ready', (order, _body, tx) => steps.markReady(order, tx));
  handleOrderAction(api, 'POST /orders/:id/pickup', (order, _body, tx) => steps.switchToPickup(order, tx));
  handleOrderAction(api, 'POST /orders/:id/fulfil', (order, body, tx) => steps.fulfilOrder(order, body.collect, tx));
  handleOrderAction(api, 'POST /orders/:id/payment', recordPayment);
  handleOrderAction(api, 'POST /orders/:id/payments/:paymentId/correct', (order, body, tx, { params }) =>
    correctPayment(order, params.paymentId, body.method, tx)
  );
  handleOrderAction(api, 'POST /orders/:id/cancel', steps.cancelOrder);
  handleOrderAction(api, 'POST /orders/:id/refund', steps.refundOrder);
  handleOrderAction(api, 'POST /orders/:id/notes', (order, body, tx) => steps.addNote(order, body.text, tx));
  handleOrderAction(api, 'POST /orders/:id/dismiss', (order, body) => steps.dismissFlag(order, body.code));
}
