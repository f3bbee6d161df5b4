// What a stop leaves for the shop to see to, besides the driver's money.
import type { DeliveryStatus } from '../../contract/deliveries';
import type { ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import { remainingQty, standingEntries } from '../orders/orderFacts';
import { joinUnits, unitsByLine } from '../orders/orderItems';
import { entriesDuring } from './deliverySteps';

type Delivery = { id: string; status: DeliveryStatus };

/** A driver's word counts too, though it came after the delivery had ended. */
export const wasHandedOver = (order: ShopOrder, { id, status }: Delivery): boolean =>
  status === 'delivered' || standingEntries(order).some(entry => entry.type === 'driver_delivered' && entry.deliveryId === id);

/** What the buyer still owes for goods that this delivery left with them. */
export const notCollectedAt = (order: ShopOrder, delivery: Delivery): number =>
  wasHandedOver(order, delivery) && order.delivery?.id === delivery.id ? order.due : 0;

function unitsRemovedBy({ refunds }: ShopOrder, entries: TimelineEntry[]): Map<string, number> {
  // News of a card refund names it again, but removes nothing.
  const made = new Set(entries.map(({ type, refundId }) => !type.startsWith('refund_') && refundId));
  const lines = refunds.flatMap(refund => (made.has(refund.id) ? refund.lines : []));
  return unitsByLine(lines, 'qty');
}

/** The goods that the driver must bring back: those taken off the order on the way or, if it was not delivered, all that went out. */
export function goodsToReturn(order: ShopOrder, delivery: Delivery): { name: string; qty: number }[] {
  const timeline = standingEntries(order);
  const during = entriesDuring(timeline, delivery.id);
  const isUndelivered = (delivery.status === 'failed' || delivery.status === 'cancelled') && !wasHandedOver(order, delivery);
  if (isUndelivered && delivery.status === 'cancelled' && !during.some(({ type }) => type === 'delivery_picked_up')) return [];

  const since = timeline.slice(timeline.findIndex(entry => entry === during[0]));
  const removed = unitsRemovedBy(order, isUndelivered ? since : during.filter(({ status }) => status === 'out_for_delivery'));
  const addedLater = new Set(since.flatMap(entry => entry.lineIds ?? []));
  const sent = order.lines.filter(line => line.productId && !addedLater.has(line.id));
  const units = sent.map(line => ({ ...line, qty: (removed.get(line.id) ?? 0) + (isUndelivered ? remainingQty(line) : 0) }));
  return joinUnits(units).map(({ name, qty }) => ({ name, qty }));
}
