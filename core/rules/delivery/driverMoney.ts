import type { CollectMethod, ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { changed, withFlag, withoutFlag, type Moment } from '../orders/orderChange';
import { recordPayment } from '../orders/paymentSteps';
import { canTake } from '../orders/transitions';

/** Each time that money changed hands at a delivery's door. */
export const doorEntries = ({ timeline }: ShopOrder, deliveryId: string): TimelineEntry[] =>
  timeline.filter(entry => entry.deliveryId === deliveryId);

/** What the driver took above what was due, and has not given back. Giving back returns all of it. */
export function overpayments(order: ShopOrder, deliveryId: string): TimelineEntry[] {
  const entries = doorEntries(order, deliveryId);
  return entries
    .slice(entries.map(entry => entry.type).lastIndexOf('driver_gave_back') + 1)
    .filter(({ type }) => type === 'driver_overpaid');
}

export const overpaidAt = (order: ShopOrder, deliveryId: string): number =>
  sumOf(overpayments(order, deliveryId), entry => entry.amount ?? 0);

/** The payments that were taken at one stop, as they stand now, so the seller's corrections apply. */
export function doorPayments(order: ShopOrder, deliveryId: string): ShopOrder['payments'] {
  const taken = new Set(doorEntries(order, deliveryId).map(entry => entry.paymentId));
  return order.payments.filter(payment => taken.has(payment.id));
}

/** The cash that the driver holds from one stop. */
export function cashHeldFrom(order: ShopOrder, deliveryId: string): number {
  const money = [...doorPayments(order, deliveryId), ...overpayments(order, deliveryId)];
  return sumOf(money, ({ method, amount = 0 }) => (method === 'cash' ? amount : 0));
}

const flaggedOverpayment = ({ attention }: ShopOrder): number => attention.find(flag => flag.code === 'driver_overpaid')?.amount ?? 0;

/** Nothing, once the seller has dismissed the flag and so taken the matter over. */
export const toGiveBack = (order: ShopOrder, deliveryId: string): number =>
  Math.min(overpaidAt(order, deliveryId), flaggedOverpayment(order));

function flagOverpayment(order: ShopOrder, change: number): ShopOrder {
  const amount = flaggedOverpayment(order) + change;
  if (amount <= 0) return withoutFlag(order, 'driver_overpaid');
  return withFlag(order, { code: 'driver_overpaid', amount, message: 'The driver took more than was due. The buyer must have it back.' });
}

const atDoor = (order: ShopOrder, deliveryId: string): ShopOrder => ({
  ...order,
  timeline: order.timeline.map(entry => (entry === order.timeline.at(-1) ? { ...entry, deliveryId } : entry)),
});

/** Money that a driver took by a page that was out of date. It pays what is due at that stop, and the rest is flagged as the buyer's. */
export function takeAtDoor(order: ShopOrder, deliveryId: string, method: CollectMethod, amount: number, moment: Moment): ShopOrder {
  const { delivery } = order;
  const stands = delivery?.id === deliveryId && delivery.status !== 'failed' && delivery.status !== 'cancelled';
  const paid = stands && canTake(order, 'recordPayment') ? Math.min(amount, order.due) : 0;
  const settled = paid > 0 ? atDoor(recordPayment(order, { method, amount: paid }, moment), deliveryId) : order;
  if (paid === amount) return settled;
  return flagOverpayment(
    changed(settled, {}, { type: 'driver_overpaid', amount: amount - paid, method, deliveryId }, moment),
    amount - paid
  );
}

export function giveBackOverpayment(order: ShopOrder, deliveryId: string, moment: Moment): ShopOrder {
  const amount = overpaidAt(order, deliveryId);
  if (amount === 0) return order;
  return flagOverpayment(changed(order, {}, { type: 'driver_gave_back', amount, deliveryId }, moment), -amount);
}
