import type { ShopAlert } from '../../contract/alerts';
import type { ShopBooking } from '../../contract/bookings';
import type { ShopOrder } from '../../contract/orderRecord';
import { hasReachedSeller } from './orderFacts';

/** The most new orders that are announced at once. */
export const MOST_ALERTS = 100;

/** A buyer's order that nobody has answered. One that was accepted or confirmed and then taken back has been looked at. */
export const awaitsAnswer = (order: ShopOrder): boolean =>
  order.status === 'new' &&
  hasReachedSeller(order) &&
  order.buyerId !== null &&
  !order.timeline.some(({ type }) => type === 'accepted' || type === 'scheduled');

export const failedDeliveryKey = (deliveryId: string): string => `delivery_failed ${deliveryId}`;

export const orderAlert = ({ id, number, customer }: ShopOrder, kind: ShopAlert['kind'], key = `${kind} ${id}`): ShopAlert => ({
  kind,
  key,
  order: { id, number, customerName: customer?.name ?? null },
});

export const bookingAlert = ({ id, customerName, serviceName, start }: ShopBooking, kind: ShopAlert['kind']): ShopAlert => ({
  kind,
  key: `${kind} ${id}`,
  order: null,
  booking: { id, customerName, serviceName, start },
});

/** Why the order should call the seller over, if it should. */
export function alertsOf(order: ShopOrder): ShopAlert[] {
  const { id, timeline, delivery } = order;
  const alert = (kind: ShopAlert['kind'], key: string): ShopAlert => orderAlert(order, kind, key);
  const troubles = order.attention.flatMap(({ code }) => {
    // A driver may undo a failure, and then fail again.
    const undoneAt = timeline.findLast(entry => entry.type === 'driver_undone')?.at ?? '';
    if (code === 'delivery_failed' && delivery) return alert(code, failedDeliveryKey(delivery.id) + undoneAt);
    if (code !== 'refund_failed' && code !== 'refund_overdue' && code !== 'driver_overpaid') return [];
    return alert(code, `${code} ${id} ${timeline.filter(entry => entry.type === code).length}`);
  });
  return awaitsAnswer(order) ? [alert('new_order', id), ...troubles] : troubles;
}
