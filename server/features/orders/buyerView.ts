import { buyerOrderRecord, type BuyerOrder, type ShopOrder, type TimelineEntry } from '@storefront/core/contract/orderRecord';
import { awaitsCard } from '@storefront/core/rules/orders/cardSteps';

const SELLER_ONLY: TimelineEntry['type'][] = ['note', 'refund_failed', 'refund_retried', 'refund_overdue'];

/** Parsing drops every field that the buyer's schema does not name. */
export function buyerView(order: ShopOrder, checkoutUrl: string | undefined): BuyerOrder {
  const timeline = order.timeline.filter(entry => !SELLER_ONLY.includes(entry.type));
  return buyerOrderRecord.parse({ ...order, timeline, ...(awaitsCard(order) && { checkoutUrl }) });
}
