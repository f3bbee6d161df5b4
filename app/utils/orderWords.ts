import type { OrderRefund, ShopOrder, Tender, TimelineEntry } from '@storefront/core/contract/orderRecord';
import { isClosed, remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { remainingValue, TENDERS } from '@storefront/core/rules/orders/orderMoney';
import { t } from 'i18next';
import type { StoreFormats } from './formats';
import type { Tone } from './theme';

const MOST_NAMED_LINES = 8;
// Not a comma, since names such as "Cheddar, 8 oz" have their own.
const BETWEEN_ITEMS = ' · ';

export const WAY_ICONS = { pickup: 'shopping-bag', delivery: 'local-shipping', inStore: 'storefront' } as const;

/** How the goods reach the buyer. */
export const wayOf = (order: ShopOrder): keyof typeof WAY_ICONS => (order.channel === 'pos' ? 'inStore' : order.fulfilment);

/** "#12 Maya Chen" */
export const orderName = ({ number, customer }: ShopOrder): string =>
  t('orders.name', { number, customer: customer?.name ?? t('orders.walkIn') });

/** An open order shows what is left of it. A closed one has nothing left, so it shows what it was. */
export const shownValue = (order: ShopOrder): number => (isClosed(order) ? order.subtotal - order.discount : remainingValue(order));

const unitsOf = (qty: number, name: string): string => t('orders.units', { qty, name });

/** "2 × Sourdough loaf · 1 × Honey" */
export function itemsInBrief(order: ShopOrder): string {
  const left = order.lines
    .map(line => ({ name: line.name, qty: isClosed(order) ? line.qty : remainingQty(line) }))
    .filter(line => line.qty);
  const named = left.slice(0, MOST_NAMED_LINES).map(line => unitsOf(line.qty, line.name));
  return [...named, ...(left.length > named.length ? [t('orders.moreLines', { count: left.length - named.length })] : [])].join(
    BETWEEN_ITEMS
  );
}

/** The units of a refund that have the given fate, such as going back in stock. */
export function refundedItems(order: ShopOrder, { lines }: Pick<OrderRefund, 'lines'>, fate: 'qty' | 'restocked' | 'writtenOff'): string {
  const names = new Map(order.lines.map(line => [line.id, line.name]));
  return lines.flatMap(line => (line[fate] > 0 ? unitsOf(line[fate], names.get(line.lineId) ?? '') : [])).join(BETWEEN_ITEMS);
}

export const tendersUsed = (amounts: Record<Tender, number>): Tender[] => TENDERS.filter(tender => amounts[tender] > 0);

/** The end of a failed card refund whose money the seller returned in another way. */
export const isReturnByHand = (entry: TimelineEntry): boolean => entry.type === 'refund_done' && !entry.method;

export function entryTitle(order: ShopOrder, entry: TimelineEntry): string {
  if (isReturnByHand(entry)) return t('orders.refund.byHand');
  if (entry.type === 'refunded' && order.paymentStatus === 'unpaid') return t('orders.allRemoved');
  return t(`orders.timeline.${entry.type}`);
}

export function paymentStanding(order: ShopOrder, money: StoreFormats['money']): { label: string; tone: Tone } {
  if (order.refunds.some(refund => refund.status === 'failed')) return { label: t('orders.payment.refundFailed'), tone: 'danger' };
  if (order.due > 0) return { label: t('orders.payment.due', { amount: money(order.due) }), tone: 'warning' };
  if (order.refunds.some(refund => refund.status === 'pending')) return { label: t('orders.payment.refundPending'), tone: 'warning' };
  return { label: t(`orders.payment.${order.paymentStatus}`), tone: order.paymentStatus === 'paid' ? 'success' : 'neutral' };
}

/** The time alone for today on the store's clock, else with its date. */
export const clockTime = (at: string | number, { date, time, dateTime }: StoreFormats, now = Date.now()): string =>
  Math.abs(new Date(at).getTime() - now) < 2 * 86_400_000 && date(at) === date(now) ? time(at) : dateTime(at);

/** "Already accepted at 7:02 AM": the change that matters most among those that the seller has not seen. */
export function whatHappened(seen: ShopOrder, present: ShopOrder, formats: StoreFormats): string | undefined {
  const missed = present.timeline.slice(seen.timeline.length);
  const move = present.status === seen.status ? undefined : missed.find(entry => entry.status === present.status);
  if (move?.type === 'cancelled_by_buyer') return t('orders.withdrawn', { time: clockTime(move.at, formats) });
  if (move) return t(`orders.already.${present.status}`, { time: clockTime(move.at, formats) });
  const last = missed.findLast(entry => entry.type !== 'note') ?? missed.at(-1);
  return last && t('orders.changedAt', { change: entryTitle(present, last), time: clockTime(last.at, formats) });
}
