import { postOrder } from '@storefront/core/rules/delivery/posting';
import { changeAddress } from '@storefront/core/rules/orders/orderSteps';
import type { Api } from '../../http/api';
import { handleOrderAction } from '../orders/actionRoute';
import { requireVersion } from '../orders/changeOrder';
import { loadOrder } from '../orders/queries';
import { editProduct } from '../products/actions';
import { withPhotoUrls } from '../products/queries';
import { loadStore } from '../stores/queries';
import { confirmDelivery, rememberSending, reorderRun, startRun, updateDelivery } from './actions';
import { listDeliveries, loadDelivery } from './queries';
import { checkDelivery, pricerFor, saveQuote } from './quotes';
import { draftRun, loadOrders, planRun } from './runPlans';
import { listRuns, loadRun, toRun } from './runQueries';

export function deliveryRoutes(api: Api): void {
  const { handle } = api;

  handle('POST /deliveries', async call => {
    const { orderId, quoteId, version } = call.body;
    if (quoteId) return call.write(tx => confirmDelivery(tx, orderId, quoteId, version));
    const order = await loadOrder(call, orderId);
    requireVersion(order, version);
    const price = await pricerFor(call, await loadStore(call), [order]);
    const quoted = await price(order);
    call.answerWith(200);
    return call.write(tx => saveQuote(tx, quoted));
  });
  handle('GET /deliveries/:id', call => loadDelivery(call, call.params.id));
  handle('POST /deliveries/:id/status', call => call.write(tx => updateDelivery(tx, call.params.id, call.body, call.body.version)));
  handle('GET /stores/:id/deliveries', call => listDeliveries(call, call.query));
  handle('GET /stores/:id/deliveries/:deliveryId', call => loadDelivery(call, call.params.deliveryId));
  handleOrderAction(api, 'POST /orders/:id/address', changeAddress);
  handleOrderAction(api, 'POST /orders/:id/post', async (order, body, tx) => {
    const posted = postOrder(order, body, tx);
    await rememberSending(tx, 'post', posted.parcels[0]?.carrier);
    return posted;
  });
  handle('GET /stores/:id/orders/:orderId/delivery-check', async call => checkDelivery(call, await loadOrder(call, call.params.orderId)));
  handle('POST /stores/:id/shipping-weights', call =>
    call.write(async tx => {
      const items = [];
      for (const { productId, weightGrams } of call.body.lines)
        items.push(await editProduct(tx, productId, { shippable: true, weightGrams }));
      return { items: items.map(product => withPhotoUrls(tx.backend, product)) };
    })
  );

  handle('POST /stores/:id/runs/plan', call => planRun(call, call.body.orderIds));
  handle('POST /stores/:id/runs', async call => {
    const draft = await draftRun(call, await loadOrders(call, call.body.orderIds));
    return call.write(tx => startRun(tx, draft, call.body));
  });
  handle('GET /stores/:id/runs', call => listRuns(call, call.query));
  handle('GET /stores/:id/runs/:runId', async call => toRun(await loadRun(call, call.params.runId)));
  handle('PATCH /stores/:id/runs/:runId', call => call.write(tx => reorderRun(tx, call.params.runId, call.body.orderIds)));
}
