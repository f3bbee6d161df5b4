import type { OrderRefund, ShopOrder, Tender, TimelineEntry } from '@storefront/core/contract/orderRecord';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { isGoods } from '@storefront/core/rules/money/pricing';
import { isClosed, owedOn } from '@storefront/core/rules/orders/orderFacts';
import { itemsOf, joinUnits, unitsByLine, type Units } from '@storefront/core/rules/orders/orderItems';
import { keptTotal, TENDERS } from '@storefront/core/rules/orders/orderMoney';
import { amountReturned } from '@storefront/core/rules/orders/refunds';
import { refundsLeftOut } from '@storefront/core/rules/orders/statement';
import { t } from 'i18next';
import type { StoreFormats } from './formats';
import { rowLabel } from './sumWords';
import type { Tone } from './theme';

// Not a comma, since names such as "Cheddar, 8 oz" have their own.
const BETWEEN_ITEMS = ' · ';

export const WAY_ICONS = { pickup: 'shopping-bag', delivery: 'local-shipping', inStore: 'storefront' } as const;

export const METHOD_ICONS = { cash: 'payments', card: 'credit-card', transfer: 'account-balance', giftCard: 'card-giftcard' } as const;
export const TENDER_ICONS = { ...METHOD_ICONS, terminal: 'point-of-sale', gateway: METHOD_ICONS.card } as const;

/** How the goods reach the buyer. */
export const wayOf = (order: ShopOrder): keyof typeof WAY_ICONS => (order.channel === 'pos' ? 'inStore' : order.fulfilment);

/** "#12 Maya Chen" */
export const orderName = ({ number, customer }: ShopOrder): string =>
  t('orders.name', { number, customer: customer?.name ?? t('orders.walkIn') });

type Fate = 'qty' | 'restocked' | 'writtenOff';

export const isPartOfEdit = ({ timeline }: ShopOrder, { id }: OrderRefund): boolean =>
  timeline.some(entry => entry.type === 'edited' && entry.refundId === id);

function whyUnitsLeft(order: ShopOrder, refund: OrderRefund): 'replaced' | 'refunded' | 'removed' {
  const addedIds = order.timeline.find(entry => entry.type === 'edited' && entry.refundId === refund.id)?.lineIds ?? [];
  if (order.lines.some(line => line.productId !== null && addedIds.includes(line.id))) return 'replaced';
  return refund.status === 'done' && amountReturned(refund) > 0 ? 'refunded' : 'removed';
}

/** By item id, for those that have gained or lost units: how many there were at first, and "7 ordered, 2 replaced, 1 refunded". */
export function itemHistories(order: ShopOrder): Map<string, { ordered: number; words: string }> {
  const addedIds = new Set(order.timeline.flatMap(entry => entry.lineIds ?? []));
  const refunds = refundsLeftOut(order).map(refund => ({ lines: refund.lines, why: whyUnitsLeft(order, refund) }));
  const losses = (['replaced', 'refunded', 'removed'] as const).map(why => {
    const lines = refunds.flatMap(refund => (refund.why === why ? refund.lines : []));
    return { why, units: unitsByLine(lines, 'qty') };
  });
  return new Map(
    itemsOf(order).flatMap(({ id, qty: all, parts }) => {
      const added = sumOf(parts.slice(1), line => (addedIds.has(line.id) ? line.qty : 0));
      const lost = losses.map(({ why, units }) => ({ why, qty: sumOf(parts, line => units.get(line.id) ?? 0) }));
      const changes = [{ why: 'added', qty: added } as const, ...lost].filter(({ qty }) => qty > 0);
      const ordered = all - added;
      const words = [{ why: 'ordered', qty: ordered } as const, ...changes].map(({ why, qty }) => t(`orders.detail.units.${why}`, { qty }));
      return changes.length > 0 ? [[id, { ordered, words: words.join(', ') }]] : [];
    })
  );
}

/** "2 × Sourdough loaf". A charge is not counted out like goods: "Gift wrap". */
export const unitsLabel = (units: Units): string =>
  isGoods(units)
    ? t('orders.units', { qty: units.qty, name: units.name })
    : rowLabel({ ...units, kind: units.kind === 'delivery' ? 'delivery' : 'charge' });

export const listOfUnits = (units: readonly Units[]): string => joinUnits(units).map(unitsLabel).join(BETWEEN_ITEMS);

/** The units of a refund that have the given fate, such as going back in stock. */
export function refundedItems(order: ShopOrder, { lines }: Pick<OrderRefund, 'lines'>, fate: Fate): string {
  const units = unitsByLine(lines, fate);
  return listOfUnits(order.lines.map(line => ({ ...line, qty: units.get(line.id) ?? 0 })));
}

export const tendersUsed = (amounts: Record<Tender, number>): Tender[] => TENDERS.filter(tender => amounts[tender] > 0);

/** True where a card refund failed and the seller returned the money in another way. */
const isReturnByHand = (entry: TimelineEntry): boolean => entry.type === 'refund_done' && !entry.method;

interface Standing {
  label: string;
  tone: Tone;
}

/** Until the buyer has their money, nothing may say "Refunded". */
export function unfinishedRefund(refunds: readonly OrderRefund[]): Standing | undefined {
  if (refunds.some(refund => refund.status === 'failed')) return { label: t('orders.payment.refundFailed'), tone: 'danger' };
  return refunds.some(refund => refund.status === 'pending') ? { label: t('orders.payment.refundPending'), tone: 'info' } : undefined;
}

const gaveMoneyBack = (order: ShopOrder): boolean => order.refunds.some(refund => amountReturned(refund) > 0);

/** The record says `refunded` also where the goods came back and no money had been paid. */
export const statusWord = (order: ShopOrder): ShopOrder['status'] | 'returned' =>
  order.status === 'refunded' && !gaveMoneyBack(order) ? 'returned' : order.status;

export function entryTitle(order: ShopOrder, entry: TimelineEntry): string {
  if (isReturnByHand(entry)) return t('orders.refund.byHand');
  if (entry.type === 'undone' && entry.step) return t(`orderChanges.undo.entry.${entry.step}`);
  const refund = order.refunds.find(({ id }) => id === entry.refundId);
  if (refund && (entry.type === 'refunded' || entry.type === 'items_refunded' || entry.type === 'amount_refunded')) {
    if (amountReturned(refund) === 0) return t(`orders.unpaidTimeline.${entry.type}`);
    return unfinishedRefund([refund])?.label ?? t(`orders.timeline.${entry.type}`);
  }
  return t(`orders.timeline.${entry.type}`);
}

export function paymentStanding(order: ShopOrder, money: StoreFormats['money']): Standing {
  const unfinished = unfinishedRefund(order.refunds);
  if (unfinished && (unfinished.tone === 'danger' || order.due === 0)) return unfinished;
  if (isClosed(order) && keptTotal(order) > 0)
    return { label: t('orders.payment.kept', { amount: money(keptTotal(order)) }), tone: 'success' };
  if (isClosed(order) && !gaveMoneyBack(order)) return { label: t('orders.payment.unpaid'), tone: 'neutral' };
  if (order.due === 0)
    return { label: t(`orders.payment.${order.paymentStatus}`), tone: order.paymentStatus === 'paid' ? 'success' : 'neutral' };
  // Money that is due is a worry only once the buyer has the goods.
  const label = t(keptTotal(order) > 0 ? 'orders.payment.partPaid' : 'orders.payment.due', { amount: money(order.due) });
  return { label, tone: owedOn(order) > 0 ? 'warning' : 'neutral' };
}

/** The time alone for today on the store's clock, else with its date. */
export const clockTime = (at: string | number, { date, time, dateTime }: StoreFormats, now = Date.now()): string =>
  Math.abs(new Date(at).getTime() - now) < 2 * 86_400_000 && date(at) === date(now) ? time(at) : dateTime(at);

/** "Already accepted at 7:02 AM": the change that matters most among those that the seller has not seen. */
export function whatHappened(seen: ShopOrder, present: ShopOrder, formats: StoreFormats): string | undefined {
  const missed = present.timeline.slice(seen.timeline.length);
  const move = present.status === seen.status ? undefined : missed.find(entry => entry.status === present.status);
  if (move?.type === 'cancelled_by_buyer') return t('orders.withdrawn', { time: clockTime(move.at, formats) });
  if (move && !(present.status === 'refunded' && unfinishedRefund(present.refunds)))
    return t(`orders.already.${statusWord(present)}`, { time: clockTime(move.at, formats) });
  const last = missed.findLast(entry => entry.type !== 'note') ?? missed.at(-1);
  return last && t('orders.changedAt', { change: entryTitle(present, last), time: clockTime(last.at, formats) });
}
