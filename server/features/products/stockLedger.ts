import { sql } from 'kysely';
import type { ShopProduct, StockMove } from '@storefront/core/contract/products';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { stockFromCount } from '@storefront/core/rules/till/stockCounts';
import { prepared } from '../../db/prepared';
import type { StoreTx } from '../../store/storeWriter';

export interface StockChange extends Pick<StockMove, 'cause' | 'change' | 'writtenOff' | 'orderId'> {
  productId: string;
}

type Changes = [productId: string, change: number][];
type Units = ReadonlyMap<string, number>;

const addToCounts = prepared((db, changes: [productId: string, at: string | null, ...counts: number[]][]) => {
  const rows = changes.map(([id, at, ...counts]) => sql`(${id}, ${at}, ${sql.join(counts.map(count => sql`cast(${count} as bigint)`))})`);
  return db
    .updateTable('products')
    .from(sql`(values ${sql.join(rows)})`.as('changes'))
    .where('id', '=', sql<string>`column1`)
    .set({ updatedAt: sql`coalesce(column2, "updatedAt")` })
    .set({ stock: sql`stock + column3`, held: sql`held + column4`, promised: sql`promised + column5` });
});
const insertMoves = prepared((db, storeId: string, moves: (StockChange & { seq: number; at: string })[]) => {
  // Another store's product gives null, which is refused. As a condition, the store's index could be chosen over the id's.
  const stock = db.selectFrom('products').select(sql<number>`case when "storeId" = ${storeId} then stock end`.as('stock'));
  return db.insertInto('stockMoves').values(moves.map(move => ({ ...move, stockAfter: stock.where('id', '=', move.productId) })));
});

/**
 * The only code that writes stock, and the counts that are kept beside it. A product may have one move.
 * Each move becomes a ledger row, so stock always equals the sum of its rows.
 */
export async function moveStock(tx: StoreTx, moves: StockChange[], held: Units = new Map(), promised: Units = new Map()): Promise<void> {
  const { db, storeId, now } = tx;
  const stock = new Map(moves.map(move => [move.productId, move.change]));
  const ids = [...new Set([...stock.keys(), ...held.keys(), ...promised.keys()])];
  if (ids.length === 0) return;
  await addToCounts(
    db,
    ids.map(id => [id, stock.has(id) ? now : null, stock.get(id) ?? 0, held.get(id) ?? 0, promised.get(id) ?? 0])
  );
  const rows = moves.map(move => ({ seq: tx.nextSeq(), at: now, ...move }));
  if (rows.length > 0) await insertMoves(db, storeId, rows);
  for (const id of ids) tx.emit({ type: 'product.changed', recordId: id });
}

interface Count {
  product: ShopProduct;
  count: number;
  heldInCount: number;
}

/** Replaces stock with counts of the shelf. Returns, by product, how many held units they did not find. */
export async function saveCounts(tx: StoreTx, counts: Count[], cause: 'count' | 'imported'): Promise<Changes> {
  if (counts.length === 0) return [];
  const ids = counts.map(({ product }) => product.id);
  await tx.db.updateTable('products').set({ countedAt: tx.now }).where('id', 'in', ids).execute();
  const changes = counts.flatMap(({ product, count, heldInCount }) => {
    const change = stockFromCount(count, heldInCount) - product.stock;
    return change === 0 ? [] : { productId: product.id, cause, change, writtenOff: 0, orderId: null };
  });
  await moveStock(tx, changes);
  return counts.flatMap(({ product, count, heldInCount }): Changes => (count < heldInCount ? [[product.id, heldInCount - count]] : []));
}

const countedAfter = prepared((db, ids: string[], at: string) =>
  db.selectFrom('products').select('id').where('id', 'in', ids).where('countedAt', '>', at).where('madeToOrder', '=', 0)
);

/**
 * A count that came after a sale has taken its units off already. They are put back for the sale to take,
 * so that stock stays as it was counted, and a refund restocks as usual.
 */
export async function putBackCounted(
  tx: StoreTx,
  lines: readonly { productId: string | null; qty: number }[],
  soldAt: string
): Promise<void> {
  const ids = lines.flatMap(line => line.productId ?? []);
  const changes = (ids.length > 0 ? await countedAfter(tx.db, ids, soldAt) : []).map(({ id }): StockChange => {
    const change = sumOf(lines, line => (line.productId === id ? line.qty : 0));
    return { productId: id, cause: 'sold_before_count', change, writtenOff: 0, orderId: null };
  });
  await moveStock(tx, changes);
}
