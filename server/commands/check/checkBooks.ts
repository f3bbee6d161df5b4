import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { groupBy } from '@storefront/core/rules/groupBy';
import {
  giftCardMovesOf,
  moneyMovesOf,
  moveInWords,
  movesNotIn,
  reversalOf,
  type MoneyMove,
} from '@storefront/core/rules/orders/moneyMoves';
import type { Db } from '../../db/database';
import { pagesOf } from '../../db/lists';
import { toMove, totalsOf, type LedgerRow } from '../../features/books/ledger';
import type { Audit } from './ledgerChecks';
import { Tally } from './tally';

type DatedMove = MoneyMove & { day: string };

const PAGE = 2000;

const withDay = (move: DatedMove): string => `${moveInWords(move)}, on ${move.day}`;

/** Each reversing row must cancel a row of its own day, and the rows that are left must be the expected moves. */
function* ledgerProblems(rows: LedgerRow[], expected: MoneyMove[]): Generator<string> {
  const movesOf = (isReversal: number): DatedMove[] =>
    rows.flatMap(row => (row.isReversal === isReversal ? { ...toMove(row), day: row.day } : []));
  const [booked, reversed] = [movesOf(0), movesOf(1).map(reversalOf)];
  const standing: MoneyMove[] = movesNotIn(booked, reversed, withDay);
  for (const move of movesNotIn(reversed, booked, withDay))
    yield `the money ledger reverses a move that it does not have: ${withDay(move)}`;
  for (const move of movesNotIn(expected, standing)) yield `the money ledger lacks its move: ${moveInWords(move)}`;
  for (const move of movesNotIn(standing, expected)) yield `the money ledger has a move that it never made: ${moveInWords(move)}`;
}

/** Reads the ledger's rows for a page of orders, and returns a check for each of those orders. */
export async function moneyCheckFor(db: Db, ids: string[]): Promise<(order: ShopOrder) => Generator<string>> {
  const rows = await db
    .selectFrom('orders')
    .innerJoin('storeNumbers', 'storeNumbers.storeId', 'orders.storeId')
    .innerJoin('moneyLedger', join => join.onRef('storeNumber', '=', 'storeNumbers.id').onRef('orderNumber', '=', 'number'))
    .selectAll('moneyLedger')
    .select('orders.id')
    .where('orders.id', 'in', ids)
    .execute();
  const byOrder = groupBy(rows, row => row.id);
  return order => ledgerProblems(byOrder.get(order.id) ?? [], moneyMovesOf(order));
}

/** Reads the whole ledger once. Orders' own rows are held to them in `moneyCheckFor`. */
export async function checkBooks({ db, report }: Audit): Promise<void> {
  const [totals, withNoSale, ofCards] = [new Tally(), new Tally(), new Map<string, LedgerRow[]>()];
  const all = db
    .selectFrom('moneyLedger')
    .leftJoin('storeNumbers', 'storeNumbers.id', 'storeNumber')
    .leftJoin('orders', join => join.onRef('orders.storeId', '=', 'storeNumbers.storeId').onRef('number', '=', 'orderNumber'))
    .leftJoin('giftCards', join => join.onRef('giftCards.storeId', '=', 'storeNumbers.storeId').onRef('giftCards.id', '=', 'giftCardId'))
    .selectAll('moneyLedger')
    .select(['storeNumbers.storeId', 'number', 'giftCards.id as cardId']);
  for await (const rows of pagesOf(all, ['storeNumber', 'day', 'atMs', 'seq'], PAGE)) {
    for (const { storeId, number, cardId, ...row } of rows) {
      for (const { day, figure, part, amount } of totalsOf([row])) totals.add(`${storeId}: ${day} ${figure} ${part}`.trim(), amount);
      if (cardId) ofCards.set(cardId, [...(ofCards.get(cardId) ?? []), row]);
      else if (row.orderNumber === null && row.giftCardId === null)
        withNoSale.add(storeId, row.kind === 'returned' ? -row.amount : row.amount);
      else if (number === null)
        report(`Store ${storeId}`, `the money ledger has a move of nothing in the store: ${moveInWords(toMove(row))}`);
    }
  }

  for (const [storeId, kept] of withNoSale)
    if (kept !== 0) report(`Store ${storeId}`, `the money ledger keeps ${kept} of payments with no sale`);
  for (const { id, refund, ...card } of await db.selectFrom('giftCards').selectAll().execute()) {
    const expected = giftCardMovesOf({ ...card, refund: JSON.parse(refund ?? 'null') });
    for (const problem of ledgerProblems(ofCards.get(id) ?? [], expected)) report(`Gift card ${id}`, problem);
  }
  for (const row of await db.selectFrom('dayTotals').innerJoin('storeNumbers', 'id', 'storeNumber').selectAll().execute()) {
    totals.add(`${row.storeId}: ${row.day} ${row.figure} ${row.part}`.trim(), -row.amount);
  }
  for (const [key, missing] of totals) {
    const [storeId, total] = key.split(': ');
    if (missing !== 0) report(`Store ${storeId}`, `its total "${total}" differs from the money ledger by ${-missing}`);
  }
}
