import { buyerEntryType, buyerOrderRecord, type BuyerOrder } from '@storefront/core/contract/buyerOrder';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { awaitsCard } from '@storefront/core/rules/orders/cardSteps';
import { statementOf } from '@storefront/core/rules/orders/statement';

const SHOWN_TYPES = new Set<string>(buyerEntryType.options);

/** Parsing drops every field that the buyer's schema does not name. */
export function buyerView(order: ShopOrder, checkoutUrl: string | undefined): BuyerOrder {
  const timeline = order.timeline.filter(entry => SHOWN_TYPES.has(entry.type));
  return buyerOrderRecord.parse({ statement: statementOf(order), ...order, timeline, ...(awaitsCard(order) && { checkoutUrl }) });
}
