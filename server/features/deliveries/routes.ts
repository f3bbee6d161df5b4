import { changeAddress } from '@storefront/core/rules/orders/orderSteps';
import type { Api } from '../../http/api';
import { handleOrderAction } from '../orders/actionRoute';
import { requireVersion } from '../orders/changeOrder';
import { loadOrder } from '../orders/queries';
import { confirmDelivery, updateDelivery } from './actions';
import { listDeliveries, loadDelivery } from './queries';
import { priceDelivery, saveQuote } from './quotes';

export function deliveryRoutes(api: Api): void {
  const { handle, backend } = api;

  handle('POST /deliveries', async call => {
    const { orderId, quoteId, version } = call.body;
    if (quoteId) return call.write(tx => confirmDelivery(tx, orderId, quoteId, version));
    const order = await loadOrder(call, orderId);
    requireVersion(order, version);
    const priced = await priceDelivery(backend, call, order);
    call.answerWith(200);
    return call.write(tx => saveQuote(tx, order, priced));
  });
  handle('GET /deliveries/:id', call => loadDelivery(call, call.params.id, backend.publicUrl));
  handle('POST /deliveries/:id/status', call => call.write(tx => updateDelivery(tx, call.params.id, call.body, call.body.version)));
  handle('GET /stores/:id/deliveries', call => listDeliveries(call, call.query, backend.publicUrl));
  handle('GET /stores/:id/deliveries/:deliveryId', call => loadDelivery(call, call.params.deliveryId, backend.publicUrl));
  handleOrderAction(api, 'POST /orders/:id/address', changeAddress);
}
