import { buyerEntryType, buyerOrderRecord, type BuyerOrder } from '@storefront/core/contract/buyerOrder';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { awaitsCard } from '@storefront/core/rules/orders/cardSteps';
import { statementOf } from '@storefront/core/rules/orders/statement';
import type { Backend } from '../../backend';

const SHOWN_TYPES = new Set<string>(buyerEntryType.options);

export const checkoutUrlOf = ({ publicUrl }: Backend, paymentRef: string): string => `${publicUrl}/checkout/${paymentRef}`;

/** Parsing drops every field that the buyer's schema does not name. */
export function buyerView(backend: Backend, order: ShopOrder): BuyerOrder {
  const timeline = order.timeline.filter(entry => SHOWN_TYPES.has(entry.type));
  const toPay = awaitsCard(order) && order.paymentRef && { checkoutUrl: checkoutUrlOf(backend, order.paymentRef) };
  return buyerOrderRecord.parse({ statement: statementOf(order), ...order, timeline, ...toPay });
}
