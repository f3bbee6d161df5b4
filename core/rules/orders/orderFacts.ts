import type { OrderLine, OrderTab, ShopOrder, Tender } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';

export const isClosed = ({ status }: Pick<ShopOrder, 'status'>): boolean =>
  status === 'rejected' || status === 'cancelled' || status === 'refunded';

export const remainingQty = (line: Pick<OrderLine, 'qty' | 'refundedQty'>): number => line.qty - line.refundedQty;

/** Units that left the shelf for this line and have neither come back nor been written off. */
export const heldQty = (line: OrderLine): number => line.takenQty - line.restockedQty - line.writtenOffQty;

export const TENDERS: readonly Tender[] = ['cash', 'terminal', 'gateway', 'giftCard'];

/** What the buyer paid in one tender, less what refunds have sent back to it. */
export const keptIn = (order: ShopOrder, tender: Tender): number => order.paid[tender] - sumOf(order.refunds, refund => refund.to[tender]);

/** All that the buyer paid and has not had back, gift value included. */
export const keptTotal = (order: ShopOrder): number => sumOf(TENDERS, tender => keptIn(order, tender));

/** What the order is worth now: its units at their discounted prices, less those refunded or removed. */
export const remainingValue = (order: ShopOrder): number => order.subtotal - order.discount - sumOf(order.refunds, refund => refund.amount);

export const salesValue = (order: ShopOrder): number => (order.fulfilledAt ? remainingValue(order) : 0);

export const holdsCouponUse = (order: ShopOrder): boolean => order.couponId !== null && (!isClosed(order) || order.fulfilledAt !== null);

/** Whether this change is the one that first shows the order to the seller. `before` is null for a new order. */
export const reachesSeller = (before: ShopOrder | null, after: ShopOrder): boolean => !after.unseen && (before?.unseen ?? true);

/** The tab that lists an order, or null for an online card order that has not reached the seller. */
export function tabOf(order: Pick<ShopOrder, 'status' | 'fulfilledAt' | 'unseen'>): OrderTab | null {
  if (order.unseen) return null;
  if (order.status === 'new') return 'new';
  if (order.fulfilledAt) return 'done';
  return isClosed(order) ? 'cancelled' : 'in_progress';
}

/** Work that waits is listed oldest first, and everything else newest first. */
export const isOldestFirst = ({ tab }: { tab?: OrderTab }): boolean => tab === 'new' || tab === 'in_progress';
