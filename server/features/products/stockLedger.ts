import { sql, type UpdateQueryBuilder, type UpdateResult } from 'kysely';
import type { ShopProduct, StockMove } from '@storefront/core/contract/products';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { found } from '@storefront/core/rules/refusal';
import { stockFromCount } from '@storefront/core/rules/till/stockCounts';
import type { Db } from '../../db/database';
import { prepared, preparedInsert } from '../../db/prepared';
import type { Tables } from '../../db/tables';
import type { StoreTx } from '../../store/storeWriter';

export interface StockChange extends Pick<StockMove, 'cause' | 'change' | 'writtenOff' | 'orderId'> {
  productId: string;
}

type Change = Pick<StockChange, 'productId' | 'change'>;
type Changes = [productId: string, change: number][];

/** An update that adds to several products at once, each of which may be named once. */
const changing = (
  db: Db,
  changes: Changes
): UpdateQueryBuilder<Tables & { changes: Change }, 'products', 'products' | 'changes', UpdateResult> =>
  db
    .with(
      'changes(productId, change)',
      () => sql<Change>`(values ${sql.join(changes.map(([id, change]) => sql`(${id}, cast(${change} as bigint))`))})`
    )
    .updateTable('products')
    .from('changes')
    .whereRef('products.id', '=', 'changes.productId');

const addToStock = prepared((db, changes: Changes, now: string) =>
  changing(db, changes)
    .set({ stock: sql`stock + change`, updatedAt: now })
    .returning(['id', 'storeId', 'stock'])
);
const ADD_TO = {
  held: prepared((db, changes: Changes) => changing(db, changes).set({ held: sql`held + change` })),
  promised: prepared((db, changes: Changes) => changing(db, changes).set({ promised: sql`promised + change` })),
};
const insertMoves = preparedInsert('stockMoves');

/** The only code that writes stock. Each change becomes a ledger row, so stock always equals the sum of its rows. */
export async function moveStock(tx: StoreTx, changes: StockChange[]): Promise<void> {
  if (changes.length === 0) return;
  const products = await addToStock(
    tx.db,
    changes.map(move => [move.productId, move.change]),
    tx.now
  );
  const stock = new Map(products.filter(({ storeId }) => storeId === tx.storeId).map(({ id, stock }) => [id, stock]));
  const rows = changes.map(move => ({
    seq: tx.nextSeq(),
    at: tx.now,
    stockAfter: found(stock.get(move.productId), 'product'),
    ...move,
  }));
  await insertMoves(tx.db, rows);
  for (const { productId } of changes) tx.emit({ type: 'product.changed', recordId: productId });
}

/** Changes a count that is kept beside the stock. */
export async function changeCount(tx: StoreTx, count: keyof typeof ADD_TO, changes: Changes): Promise<void> {
  if (changes.length > 0) await ADD_TO[count](tx.db, changes);
  for (const [productId] of changes) tx.emit({ type: 'product.changed', recordId: productId });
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
