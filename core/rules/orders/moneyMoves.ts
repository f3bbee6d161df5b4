import type { PayMethod, ShopOrder } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { changesValue, hasReachedSeller, isClosed } from './orderFacts';
import { methodOf, remainingValue, TENDERS } from './orderMoney';

/** One dated line of a store's books. Only a `sale` has no tender, and only a `sale` can be negative. */
export interface MoneyMove {
  /** The same move has the same id in every version of its order. */
  id: string;
  at: string;
  kind: 'sale' | 'received' | 'returned';
  tender: PayMethod | 'giftCard' | null;
  amount: number;
}

function received({ id, createdAt, paid, payments }: ShopOrder): MoneyMove[] {
  return [
    { id: `${id} giftCard`, at: createdAt, kind: 'received', tender: 'giftCard', amount: paid.giftCard },
    ...payments.map(({ id, at, method, amount }): MoneyMove => ({ id, at, kind: 'received', tender: method, amount })),
  ];
}

/** A gateway's part of a refund moves when the gateway has done it, and the other parts at once. */
function returned({ refunds, timeline }: ShopOrder): MoneyMove[] {
  const doneAt = new Map(timeline.filter(entry => entry.type === 'refund_done').map(entry => [entry.refundId, entry.at]));
  return refunds.flatMap(refund =>
    TENDERS.flatMap((tender): MoneyMove | [] => {
      const at = tender === 'gateway' ? doneAt.get(refund.id) : refund.at;
      const books = tender === 'giftCard' ? tender : methodOf(tender);
      return at ? { id: `${refund.id} ${tender}`, at, kind: 'returned', tender: books, amount: refund.to[tender] } : [];
    })
  );
}

/** An order counts when it is fulfilled, and each later change of its value on its own day. What a cancel keeps counts then. */
function sales(order: ShopOrder): MoneyMove[] {
  const sale = (id: string, at: string, amount: number): MoneyMove => ({ id: `${id} sale`, at, kind: 'sale', tender: null, amount });
  const { id, timeline, refunds, fulfilledAt } = order;
  const soldAt = fulfilledAt ?? (isClosed(order) && refunds.at(-1)?.at);
  if (!soldAt) return [];
  const soldIndex = fulfilledAt ? timeline.findLastIndex(({ type }) => type === 'fulfilled' || type === 'sold') : timeline.length;
  const refunded = new Map(refunds.map(refund => [refund.id, refund.amount]));
  const since = timeline.flatMap((entry, index) => {
    const { at, refundId = '', added = 0 } = entry;
    return index > soldIndex && changesValue(entry) ? sale(`${id} ${index}`, at, added - (refunded.get(refundId) ?? 0)) : [];
  });
  return [sale(id, soldAt, remainingValue(order) - sumOf(since, move => move.amount)), ...since];
}

/** All that an order, as it now stands, puts in the books. A step that is undone or corrected leaves no move behind. */
export const moneyMovesOf = (order: ShopOrder): MoneyMove[] =>
  hasReachedSeller(order) ? [...sales(order), ...received(order), ...returned(order)].filter(move => move.amount !== 0) : [];
