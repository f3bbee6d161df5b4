import { buyerOrderRecord, type BuyerOrder, type ShopOrder, type TimelineEntry } from '@storefront/core/contract/orderRecord';
import { cancelAsBuyer } from '@storefront/core/rules/orderSteps';
import type { Api } from '../../http/api';
import { requireVersion } from './changeOrder';
import { placeBuyerOrder } from './placing';
import { loadBuyerOrder } from './queries';
import { saveOrder } from './saveOrder';

const SELLER_ONLY: TimelineEntry['type'][] = ['note', 'refund_failed', 'refund_retried'];

/** Parsing drops every field that the buyer's schema does not name. */
const forBuyer = (order: ShopOrder): BuyerOrder =>
  buyerOrderRecord.parse({ ...order, timeline: order.timeline.filter(entry => !SELLER_ONLY.includes(entry.type)) });

export function buyerOrderRoutes({ handle }: Api): void {
  handle('POST /buyer/orders', ({ writeTo, account, body }) =>
    writeTo(body.storeId, async tx => forBuyer(await placeBuyerOrder(tx, account, body)))
  );
  handle('GET /buyer/orders/:id', async ({ db, account, params }) => forBuyer(await loadBuyerOrder(db, account.id, params.id)));
  handle(
    'POST /buyer/orders/:id/cancel',
    async ({ db, writeTo, account, params, body }) => {
      const { storeId } = await loadBuyerOrder(db, account.id, params.id);
      return writeTo(storeId, async tx => {
        const order = await loadBuyerOrder(tx.db, account.id, params.id);
        requireVersion(order, body.version);
        return forBuyer(await saveOrder(tx, order, cancelAsBuyer(order, tx)));
      });
    },
    ({ db, account, params }) => loadBuyerOrder(db, account.id, params.id)
  );
}
