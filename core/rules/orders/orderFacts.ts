import type { OrderLine, OrderTab, ShopOrder, TimelineEntry } from '../../contract/orderRecord';

export const isClosed = ({ status }: Pick<ShopOrder, 'status'>): boolean =>
  status === 'rejected' || status === 'cancelled' || status === 'refunded';

export const remainingQty = (line: Pick<OrderLine, 'qty' | 'refundedQty'>): number => line.qty - line.refundedQty;

/** Units that left the shelf for this line and have neither come back nor been written off. */
export const heldQty = (line: OrderLine): number => line.takenQty - line.restockedQty - line.writtenOffQty;

/** On an accepted order: units that the line needs, and that a count of the shelf did not find. */
export const missingQty = (line: OrderLine): number => (line.productId && !line.madeToOrder ? remainingQty(line) - heldQty(line) : 0);

/** A count of each line's units, added up by product. */
export function unitsByProduct<Line extends Pick<OrderLine, 'productId'>>(
  lines: readonly Line[],
  qtyOf: (line: Line) => number
): Map<string, number> {
  const units = new Map<string, number>();
  for (const line of lines) if (line.productId) units.set(line.productId, (units.get(line.productId) ?? 0) + qtyOf(line));
  return units;
}

export const changesValue = ({ type }: TimelineEntry): boolean =>
  type === 'edited' || type === 'amount_refunded' || type === 'items_refunded' || type === 'refunded';

export const holdsCouponUse = (order: ShopOrder): boolean => order.couponId !== null && (!isClosed(order) || order.fulfilledAt !== null);

/** An online card order is kept from the seller until it is paid. The API calls that `unseen`. */
export const hasReachedSeller = (order: Pick<ShopOrder, 'unseen'>): boolean => !order.unseen;
export const keptFromSeller = (order: ShopOrder): ShopOrder => ({ ...order, unseen: true });
export const handedToSeller = (order: ShopOrder): ShopOrder => ({ ...order, unseen: false });

/** Whether this change is the one that first shows the order to the seller. `before` is null for a new order. */
export const reachesSeller = (before: ShopOrder | null, after: ShopOrder): boolean =>
  hasReachedSeller(after) && !(before && hasReachedSeller(before));

/** An order that waits for its day is filed apart, which keeps it out of every tab's count. */
export type OrderPlace = OrderTab | 'scheduled';

/** The tab that lists an order, or null for an online card order that has not reached the seller. */
export function tabOf(order: Pick<ShopOrder, 'status' | 'fulfilledAt' | 'unseen' | 'scheduled'>): OrderPlace | null {
  if (!hasReachedSeller(order)) return null;
  if (order.status === 'new') return order.scheduled ? 'scheduled' : 'new';
  if (order.fulfilledAt) return 'done';
  return isClosed(order) ? 'cancelled' : 'in_progress';
}

/** Which of the seller's lists hold an order. The server's columns and the app's cache both follow this. */
export function filingOf(order: ShopOrder): { tab: OrderPlace | null; attention: boolean; unpaid: boolean } {
  const tab = tabOf(order);
  return { tab, attention: tab !== null && order.attention.length > 0, unpaid: tab !== null && order.due > 0 };
}

/** A debt: what is due on an order that the buyer already has. */
export const owedOn = (order: ShopOrder): number => (order.status === 'fulfilled' ? order.due : 0);

/** Ticking a line as packed does not raise `version`. This grows with both, and so tells which of two copies is newer. */
export const revisionOf = ({ version, packingVersion }: Pick<ShopOrder, 'version' | 'packingVersion'>): number => version + packingVersion;

/** Sent for delivery, but its goods have not left the shop. */
export const awaitsDriver = ({ status, delivery }: Pick<ShopOrder, 'status' | 'delivery'>): boolean =>
  status === 'out_for_delivery' && delivery?.status !== 'picked_up';

/** The timeline without the reports that a driver undid. */
export function standingEntries({ timeline }: Pick<ShopOrder, 'timeline'>): TimelineEntry[] {
  const undone = new Set(timeline.flatMap(({ type, reportVersion }) => (type === 'driver_undone' ? reportVersion : [])));
  return undone.size > 0 ? timeline.filter(entry => !undone.has(entry.reportVersion)) : timeline;
}

/** A driver handed the goods over after their delivery had ended, and the order has not been sent since. */
export const wasDeliveredAnyway = (order: Pick<ShopOrder, 'timeline'>): boolean =>
  standingEntries(order).findLast(({ type }) => type === 'driver_delivered' || type === 'delivery_requested')?.type === 'driver_delivered';

/** Whether the order's last handover was to a postal carrier. */
export const wasLastPosted = ({ timeline }: ShopOrder): boolean =>
  timeline[timeline.findLastIndex(({ type }) => type === 'fulfilled') - 1]?.type === 'posted';
