import type { CollectMethod, ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { changed, withFlag, withoutFlag, type Moment } from '../orders/orderChange';
import { standingEntries } from '../orders/orderFacts';
import { recordPayment } from '../orders/paymentSteps';
import { entriesDuring } from './deliverySteps';

const MONEY_REPORTS: readonly TimelineEntry['type'][] = ['paid', 'driver_collected', 'driver_overpaid', 'driver_gave_back'];

const isMoneyReport = (entry: TimelineEntry, deliveryId: string): boolean =>
  entry.deliveryId === deliveryId && MONEY_REPORTS.includes(entry.type);

/** It only grows, so a form that carries a lower count has been sent before. */
export const countMoneyReports = ({ timeline }: ShopOrder, deliveryId: string): number =>
  timeline.filter(entry => isMoneyReport(entry, deliveryId)).length;

/** Whether the driver's page can have asked for this amount since they last reported money at that stop. */
export function wasAskedFor(order: ShopOrder, deliveryId: string, amount: number): boolean {
  const entries = entriesDuring(order.timeline, deliveryId);
  const lastReport = entries.findLastIndex(entry => isMoneyReport(entry, deliveryId));
  const shown = entries.slice(Math.max(0, lastReport)).filter(({ status }) => status === 'out_for_delivery');
  return shown.some(entry => {
    if (entry.due !== undefined) return amount === entry.due;
    // An entry from before release 0.3.0 does not say what was due. That is known only if no amount has changed since.
    const hasChanged = order.timeline.slice(order.timeline.indexOf(entry) + 1).some(later => later.amount ?? later.added);
    return hasChanged ? amount <= order.total : amount === order.due;
  });
}

const doorEntries = (order: ShopOrder, deliveryId: string): TimelineEntry[] =>
  standingEntries(order).filter(entry => entry.deliveryId === deliveryId);

/** What the driver took above what was due, and has not given back. Giving back returns all of it. */
export function overpayments(order: ShopOrder, deliveryId: string): TimelineEntry[] {
  const entries = doorEntries(order, deliveryId);
  return entries
    .slice(entries.findLastIndex(({ type }) => type === 'driver_gave_back') + 1)
    .filter(({ type }) => type === 'driver_overpaid');
}

export const overpaidAt = (order: ShopOrder, deliveryId: string): number =>
  sumOf(overpayments(order, deliveryId), entry => entry.amount ?? 0);

/** What the shop recorded in the driver's place, by fulfilling the order, unless the driver has since reported other money. */
function paymentForDriver(order: ShopOrder, deliveryId: string): ShopOrder['payments'][number] | undefined {
  const entries = doorEntries(order, deliveryId);
  const index = entries.findIndex(({ type }) => type === 'fulfilled');
  const answer = entries.slice(index).find(entry => isMoneyReport(entry, deliveryId));
  return !answer || answer.type === 'driver_collected' ? order.payments.find(({ id }) => id === entries[index]?.paymentId) : undefined;
}

/** The payments that were taken at one stop, as they stand now, so the seller's corrections apply. */
export function doorPayments(order: ShopOrder, deliveryId: string): ShopOrder['payments'] {
  const reported = new Set(doorEntries(order, deliveryId).map(({ type, paymentId }) => type === 'paid' && paymentId));
  const recorded = paymentForDriver(order, deliveryId);
  return order.payments.filter(payment => payment === recorded || reported.has(payment.id));
}

/** The cash that the driver holds from one stop. */
export function cashHeldFrom(order: ShopOrder, deliveryId: string): number {
  const money = [...doorPayments(order, deliveryId), ...overpayments(order, deliveryId)];
  return sumOf(money, ({ method, amount = 0 }) => (method === 'cash' ? amount : 0));
}

const flaggedOverpayment = ({ attention }: ShopOrder): number => attention.find(flag => flag.code === 'driver_overpaid')?.amount ?? 0;

/** Nothing, once the seller has dismissed the flag, or has taken a payment back so that the buyer owes this money again. */
export function toGiveBack(order: ShopOrder, deliveryId: string): number {
  const amount = Math.min(overpaidAt(order, deliveryId), flaggedOverpayment(order));
  return amount > order.due ? amount : 0;
}

/** Moves the order's flag by as much as a report changed what the driver holds too much. */
export function withOverpaymentFlagged(before: ShopOrder, after: ShopOrder, deliveryId: string): ShopOrder {
  const amount = flaggedOverpayment(before) + overpaidAt(after, deliveryId) - overpaidAt(before, deliveryId);
  if (amount <= 0) return withoutFlag(after, 'driver_overpaid');
  return withFlag(after, { code: 'driver_overpaid', amount, message: 'The driver took more than was due. The buyer must have it back.' });
}

/** Takes note of money that a driver took, whatever became of the delivery. It pays what is due, and the rest is the buyer's. */
export function takeAtDoor(order: ShopOrder, deliveryId: string, method: CollectMethod, amount: number, moment: Moment): ShopOrder {
  const recorded = paymentForDriver(order, deliveryId);
  const known = recorded?.method === method ? Math.min(amount, recorded.amount) : 0;
  const paid = Math.min(amount - known, order.due);
  const tooMuch = amount - known - paid;
  let next = order;
  if (known > 0) next = changed(next, {}, { type: 'driver_collected', amount: known, method }, moment);
  if (paid > 0) next = recordPayment(next, { method, amount: paid }, moment);
  return tooMuch > 0 ? changed(next, {}, { type: 'driver_overpaid', amount: tooMuch, method }, moment) : next;
}

export function giveBackOverpayment(order: ShopOrder, deliveryId: string, moment: Moment): ShopOrder {
  const amount = overpaidAt(order, deliveryId);
  return amount > 0 ? changed(order, {}, { type: 'driver_gave_back', amount }, moment) : order;
}
