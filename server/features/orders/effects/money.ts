import { sql } from 'kysely';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { moneyMovesOf } from '@storefront/core/rules/orders/moneyMoves';
import type { StoreTx } from '../../../store/storeWriter';
import { MINUTE } from '../../../time';
import { prepared, preparedInsert } from '../../../db/prepared';
import type { Tables } from '../../../db/tables';
import type { OrderEffect } from './ledgers';

type MoveRow = Tables['moneyMoves'];

const QUARTER_HOUR = 15 * MINUTE;

export const quarterHourOf = (instant: string): number => Math.floor(Date.parse(instant) / QUARTER_HOUR) * QUARTER_HOUR;

export const moveRowsOf = (order: ShopOrder): MoveRow[] =>
  moneyMovesOf(order).map(move => ({ ...move, storeId: order.storeId, orderId: order.id, giftCardId: null }));

/** Rows with the same key are the same move. */
const moveKey = ({ id, at, kind, tender, amount }: MoveRow): string => [id, at, kind, tender, amount].join(' ');

export function movesNotIn(rows: MoveRow[], others: MoveRow[]): MoveRow[] {
  const known = new Set(others.map(moveKey));
  return rows.filter(row => !known.has(moveKey(row)));
}

const insertMoves = preparedInsert('moneyMoves');
const addToQuarterHour = prepared((db, row: Tables['salesByQuarterHour']) =>
  db
    .insertInto('salesByQuarterHour')
    .values(row)
    .onConflict(clash => clash.columns(['storeId', 'startMs']).doUpdateSet({ amount: sql`"salesByQuarterHour".amount + excluded.amount` }))
);

async function addToSales({ db, storeId }: StoreTx, rows: MoveRow[], sign: 1 | -1): Promise<void> {
  for (const { at, amount } of rows.filter(row => row.kind === 'sale')) {
    await addToQuarterHour(db, { storeId, startMs: quarterHourOf(at), amount: sign * amount });
  }
}

/** A move that was undone or corrected leaves its own day, so the ledger always holds what the orders say. */
export const followMoney: OrderEffect = async (tx, before, after) => {
  const [old, present] = [before ? moveRowsOf(before) : [], moveRowsOf(after)];
  const [gone, added] = [movesNotIn(old, present), movesNotIn(present, old)];
  for (const { storeId, at, id } of gone) {
    await tx.db.deleteFrom('moneyMoves').where('storeId', '=', storeId).where('at', '=', at).where('id', '=', id).execute();
  }
  if (added.length > 0) await insertMoves(tx.db, added);
  await addToSales(tx, gone, -1);
  await addToSales(tx, added, 1);
};
