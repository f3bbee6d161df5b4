// The record's own sums count units that have since been removed. Every screen, page and mail lays out this statement instead.
import type { StatementRow } from '../../contract/buyerOrder';
import type { OrderLine, OrderRefund, ShopOrder, Tender } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { isGoods, subtotalOf, type CartPrice, type PricedLine } from '../money/pricing';
import { addedTax } from '../money/tax';
import { isClosed } from './orderFacts';
import { joinPriced, joinUnits, type Units } from './orderItems';
import { keptIn, remainingValue, tenderOf, TENDERS, wentBack } from './orderMoney';
import { taxesOfLines } from './orderTaxes';
import { unitsOf } from './refunds';

/** What a cart or an order comes to. */
export interface Sums {
  /** One for each thing at each price. Charges and the delivery fee are among the rows. */
  goods: (Units & Pick<PricedLine, 'unitPrice'> & { amount: number })[];
  /** They add up to `value`, starting with the goods at their full price. */
  rows: StatementRow[];
  /** False where the only row is the goods, and so would only repeat `value`. */
  needsRows: boolean;
  value: number;
  /** Tax that is inside `value`, and so adds nothing. */
  included: StatementRow[];
  giftCard: number;
  /** `value` less the gift card's part. */
  total: number;
}

export interface Return extends Pick<OrderRefund, 'id' | 'at'> {
  units: Units[];
  /** The money that went back. `owed` is a card refund that is not done yet. */
  parts: { way: Tender | 'byHand' | 'owed'; amount: number }[];
}

/** `value`, or `kept` once the order is closed, equals what was paid, less what went back, plus what is due. */
export interface Statement extends Sums {
  paid: { tender: Tender; amount: number; at?: string }[];
  returns: Return[];
  due: number;
  kept: number;
}

function sumsOf(
  { lines, taxMode, taxes }: Pick<CartPrice, 'lines' | 'taxMode' | 'taxes'>,
  value: number,
  giftCard: number,
  couponCode?: string | null
): Sums {
  const items = joinPriced(lines).map(line => ({ amount: subtotalOf([line]), ...line }));
  const goods = items.filter(isGoods);
  const net = sumOf(lines, line => line.net);
  const nonZero = (row: StatementRow): StatementRow[] => (row.amount === 0 ? [] : [row]);
  const taxRows = taxes.flatMap(({ name, percent, tax }) => nonZero({ kind: 'tax', name, percent, amount: tax }));
  const rows: StatementRow[] = [
    ...nonZero({ kind: 'goods', amount: subtotalOf(goods) }),
    ...nonZero({ kind: 'discount', name: couponCode ?? undefined, amount: net - subtotalOf(lines) }),
    ...items.flatMap(({ kind, name, qty, amount }) => (kind === 'charge' || kind === 'delivery' ? { kind, name, qty, amount } : [])),
    ...nonZero({ kind: 'lowered', amount: value - addedTax(taxes, taxMode) - net }),
    ...(taxMode === 'added' ? taxRows : []),
  ];
  const needsRows = rows.some(row => row.kind !== 'goods');
  return { goods, rows, needsRows, value, included: taxMode === 'included' ? taxRows : [], giftCard, total: value - giftCard };
}

export const sumsOfCart = (price: CartPrice, couponCode?: string | null): Sums =>
  sumsOf(price, price.total + price.giftCardApplied, price.giftCardApplied, couponCode);

/** An open order is shown less all that left it. That would leave nothing of a closed one, so it is shown less its edits alone. */
export function refundsLeftOut(order: ShopOrder): OrderRefund[] {
  if (!isClosed(order)) return order.refunds;
  const ofEdits = new Set(order.timeline.map(entry => entry.type === 'edited' && entry.refundId));
  return order.refunds.filter(refund => ofEdits.has(refund.id));
}

/** The lines that have units to show, each with the `qty`, `net` and `tax` of those units. */
export function shownLines(order: ShopOrder): OrderLine[] {
  const leftOut = new Set(refundsLeftOut(order));
  if (leftOut.size === 0) return order.lines;
  const tallies = new Map(order.lines.map(line => [line.id, { line, refunded: 0, shown: { ...line } }]));
  for (const refund of order.refunds) {
    for (const { lineId, qty } of refund.lines) {
      const tally = tallies.get(lineId);
      if (!tally) continue;
      const { shown } = tally;
      const gone = unitsOf(tally.line, qty, tally.refunded);
      if (leftOut.has(refund)) tally.shown = { ...shown, qty: shown.qty - qty, net: shown.net - gone.net, tax: shown.tax - gone.tax };
      tally.refunded += qty;
    }
  }
  return [...tallies.values()].map(({ shown }) => shown).filter(line => line.qty > 0);
}

/** How a refund's money went back. Only the gateway's part can still be on its way, or have been returned some other way. */
export function partsOf(order: ShopOrder, refund: OrderRefund): Return['parts'] {
  const [{ id, status, byHandVia }, went] = [refund, wentBack(refund)];
  const to = byHandVia ? { ...went, gateway: 0, [tenderOf(byHandVia)]: went[tenderOf(byHandVia)] + went.gateway } : went;
  const isByHand = (): boolean => order.timeline.some(entry => entry.refundId === id && entry.type === 'refund_done' && !entry.method);
  return TENDERS.filter(tender => to[tender] > 0).map(tender => ({
    way: tender !== 'gateway' ? tender : status !== 'done' ? 'owed' : isByHand() ? 'byHand' : tender,
    amount: to[tender],
  }));
}

/** The refunds in which money went back to the buyer, or goods came back from them, as in an exchange. */
function returnsOf(order: ShopOrder): Return[] {
  const lines = new Map(order.lines.map(line => [line.id, line]));
  const afterHandover = new Set(
    order.timeline.map(entry => order.fulfilledAt && (entry.status === 'fulfilled' || isClosed(entry)) && entry.refundId)
  );
  return order.refunds.flatMap(refund => {
    const parts = partsOf(order, refund);
    if (parts.length === 0 && !(afterHandover.has(refund.id) && refund.lines.length > 0)) return [];
    const units = refund.lines.flatMap(({ lineId, qty }) => {
      const line = lines.get(lineId);
      return line ? { ...line, qty } : [];
    });
    return { id: refund.id, at: refund.at, units: joinUnits(units), parts };
  });
}

export function statementOf(order: ShopOrder): Statement {
  const { taxMode, couponCode, paid, payments, due } = order;
  const [lines, closed] = [shownLines(order), isClosed(order)];
  const taxes = closed ? taxesOfLines(order, lines) : order.taxes;
  const value = closed ? sumOf(lines, line => line.net) + addedTax(taxes, taxMode) : remainingValue(order);
  const giftCard = closed ? Math.min(value, paid.giftCard) : keptIn(order, 'giftCard');
  return {
    paid: [...(paid.giftCard > 0 ? [{ tender: 'giftCard', amount: paid.giftCard } as const] : []), ...payments],
    returns: returnsOf(order),
    due,
    kept: closed ? remainingValue(order) : 0,
    ...sumsOf({ lines, taxMode, taxes }, value, giftCard, couponCode),
  };
}
