import type { ShopGiftCard } from '../../contract/giftCards';
import type { ShopOrder } from '../../contract/orderRecord';
import type { BookedMove } from '../../contract/takings';
import { sumOf } from '../money/amounts';
import { lessTaxes } from '../money/tax';
import { changesValue, hasReachedSeller, isClosed } from './orderFacts';
import { remainingValue, wentBack } from './orderMoney';
import { taxChangeOf } from './orderTaxes';

/** One dated line of a store's books. */
export type MoneyMove = Pick<BookedMove, 'at' | 'kind' | 'tender' | 'amount' | 'taxes'>;

export const moneyMove = (at: string, kind: MoneyMove['kind'], tender: MoneyMove['tender'], amount: number): MoneyMove => ({
  at,
  kind,
  tender,
  amount,
  taxes: [],
});

const received = ({ createdAt, paid, payments }: ShopOrder): MoneyMove[] => [
  moneyMove(createdAt, 'received', 'giftCard', paid.giftCard),
  ...payments.map(({ at, method, amount }) => moneyMove(at, 'received', method, amount)),
];

/** A gateway's part of a refund moves when it is done, and the other parts at once. */
function returned({ refunds, timeline }: ShopOrder): MoneyMove[] {
  const doneAt = new Map(timeline.filter(entry => entry.type === 'refund_done').map(entry => [entry.refundId, entry.at]));
  return refunds.flatMap(refund => {
    const [{ cash, terminal, transfer, gateway, giftCard }, gatewayAt] = [wentBack(refund), doneAt.get(refund.id)];
    return [
      moneyMove(refund.at, 'returned', 'cash', cash),
      moneyMove(refund.at, 'returned', 'card', terminal),
      moneyMove(refund.at, 'returned', 'transfer', transfer),
      moneyMove(refund.at, 'returned', 'giftCard', giftCard),
      ...(gatewayAt ? [moneyMove(gatewayAt, 'returned', refund.byHandVia ?? 'card', gateway)] : []),
    ];
  });
}

/** An order counts when it is fulfilled, or when a cancel keeps some of it. Each later change of its value counts on its own day. */
function sales(order: ShopOrder): MoneyMove[] {
  const { timeline, fulfilledAt } = order;
  const soldIndex = fulfilledAt
    ? timeline.findLastIndex(({ type }) => type === 'fulfilled' || type === 'sold')
    : timeline.findIndex(isClosed);
  const soldAt = fulfilledAt ?? timeline[soldIndex]?.at;
  if (!soldAt) return [];
  const refunded = new Map(order.refunds.map(refund => [refund.id, refund.amount]));
  const changes = timeline.slice(soldIndex + 1).filter(changesValue);
  const since = changes.map(entry => ({
    at: entry.at,
    amount: (entry.added ?? 0) - (refunded.get(entry.refundId ?? '') ?? 0),
    taxes: taxChangeOf(order, entry),
  }));
  const laterTaxes = since.flatMap(change => change.taxes);
  const first = {
    at: soldAt,
    amount: remainingValue(order) - sumOf(since, change => change.amount),
    taxes: lessTaxes(order.taxes, laterTaxes),
  };
  return [first, ...since].map(({ at, amount, taxes }) => ({
    ...moneyMove(at, 'sale', null, amount),
    taxes: taxes.map(({ name, ...row }) => row),
  }));
}

// An exchange between two rates at one price moves tax and no money.
const movesSomething = ({ amount, taxes }: MoneyMove): boolean => amount !== 0 || taxes.length > 0;

/** What the books should come to for an order as it stands. */
export const moneyMovesOf = (order: ShopOrder): MoneyMove[] =>
  hasReachedSeller(order) ? [...sales(order), ...received(order), ...returned(order)].filter(movesSomething) : [];

/** A card's price counts on the day of its issue, and what went back for it on the day that it did. */
export function giftCardMovesOf({
  issuedAt,
  initial,
  paidBy,
  refund,
}: Pick<ShopGiftCard, 'issuedAt' | 'initial' | 'paidBy' | 'refund'>): MoneyMove[] {
  const sold = paidBy ? [moneyMove(issuedAt, 'giftCardSold', paidBy, initial)] : [];
  if (!refund) return sold;
  return [...sold, moneyMove(refund.at, 'giftCardSold', null, -refund.amount), moneyMove(refund.at, 'returned', refund.via, refund.amount)];
}

export const reversalOf = <Move extends MoneyMove>(move: Move): Move => ({
  ...move,
  amount: 0 - move.amount,
  taxes: move.taxes.map(({ percent, base, tax }) => ({ percent, base: 0 - base, tax: 0 - tax })),
});

export const moveInWords = ({ at, kind, tender, amount, taxes }: MoneyMove): string =>
  `${kind} ${amount}${tender ? ` by ${tender}` : ''} at ${at}${taxes.map(row => `, ${row.base} + ${row.tax} at ${row.percent}%`).join('')}`;

/** Those of `moves` that have no twin in `others`. Each of `others` is the twin of one move at most. */
export function movesNotIn<Move extends MoneyMove>(moves: Move[], others: Move[], nameOf: (move: Move) => string = moveInWords): Move[] {
  const twins = new Map<string, number>();
  for (const name of others.map(nameOf)) twins.set(name, (twins.get(name) ?? 0) + 1);
  return moves.filter(move => {
    const name = nameOf(move);
    const left = twins.get(name) ?? 0;
    twins.set(name, left - 1);
    return left <= 0;
  });
}
