import { sql, type UpdateQueryBuilder, type UpdateResult } from 'kysely';
import type { StockMove } from '@storefront/core/contract/products';
import { found } from '@storefront/core/rules/refusal';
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
const addToHeld = prepared((db, changes: Changes) => changing(db, changes).set({ held: sql`held + change` }));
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
    ...move,
    storeId: tx.storeId,
    seq: tx.nextSeq(),
    at: tx.now,
    stockAfter: found(stock.get(move.productId), 'product'),
  }));
  await insertMoves(tx.db, rows);
  for (const { productId } of changes) tx.emit({ type: 'product.changed', recordId: productId });
}

export async function changeHeld(tx: StoreTx, changes: Changes): Promise<void> {
  if (changes.length > 0) await addToHeld(tx.db, changes);
  for (const [productId] of changes) tx.emit({ type: 'product.changed', recordId: productId });
}
