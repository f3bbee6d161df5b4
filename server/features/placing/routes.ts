import { buyerOrderRecord, type BuyerOrder, type ShopOrder, type TimelineEntry } from '@storefront/core/contract/orderRecord';
import { awaitsCard } from '@storefront/core/rules/orders/cardSteps';
import { cancelAsBuyer } from '@storefront/core/rules/orders/orderSteps';
import type { Backend } from '../../backend';
import type { Api } from '../../http/api';
import { checkoutUrlOf } from '../payments/actions';
import { requireVersion } from '../orders/changeOrder';
import { enterOrder, placeBuyerOrder } from './actions';
import { loadBuyerOrder, withShortages } from '../orders/queries';
import { saveOrder } from '../orders/saveOrder';

const SELLER_ONLY: TimelineEntry['type'][] = ['note', 'refund_failed', 'refund_retried'];

/** Parsing drops every field that the buyer's schema does not name. */
function forBuyer(backend: Backend, order: ShopOrder): BuyerOrder {
  const timeline = order.timeline.filter(entry => !SELLER_ONLY.includes(entry.type));
  const checkout = awaitsCard(order) && order.paymentRef ? { checkoutUrl: checkoutUrlOf(backend, order.paymentRef) } : {};
  return buyerOrderRecord.parse({ ...order, timeline, ...checkout });
}

export function placingRoutes({ handle, backend }: Api): void {
  handle('POST /stores/:id/orders', call => call.write(async tx => withShortages(tx, await enterOrder(tx, call.body))));
  handle('POST /buyer/orders', ({ writeTo, account, body }) =>
    writeTo(body.storeId, async tx => forBuyer(backend, await placeBuyerOrder(tx, account, body)))
  );
  handle('GET /buyer/orders/:id', async ({ db, account, params }) => forBuyer(backend, await loadBuyerOrder(db, account.id, params.id)));
  handle('POST /buyer/orders/:id/cancel', async ({ db, writeTo, account, params, body }) => {
    const { storeId } = await loadBuyerOrder(db, account.id, params.id);
    return writeTo(storeId, async tx => {
      const order = await loadBuyerOrder(tx.db, account.id, params.id);
      requireVersion(order, body.version);
      return forBuyer(backend, await saveOrder(tx, order, cancelAsBuyer(order, tx)));
    });
  });
}
