import type { StockMove } from '@storefront/core/contract/products';
import { found } from '@storefront/core/rules/refusal';
import { prepared, preparedInsert } from '../../db/prepared';
import type { StoreTx } from '../../store/storeWriter';

export interface StockChange extends Pick<StockMove, 'cause' | 'change' | 'writtenOff' | 'orderId'> {
  productId: string;
}

const addToStock = prepared((db, storeId: string, id: string, change: number, now: string) =>
  db
    .updateTable('products')
    .set(eb => ({ stock: eb('stock', '+', change), updatedAt: now }))
    .where('id', '=', id)
    .where('storeId', '=', storeId)
    .returning('stock')
);
const addToHeld = prepared((db, id: string, change: number) =>
  db
    .updateTable('products')
    .set(eb => ({ held: eb('held', '+', change) }))
    .where('id', '=', id)
);
const insertMoves = preparedInsert('stockMoves');

/** The only code that writes stock. Each change becomes a ledger row, so stock always equals the sum of its rows. */
export async function moveStock(tx: StoreTx, changes: StockChange[]): Promise<void> {
  if (changes.length === 0) return;
  const rows = [];
  for (const move of changes) {
    const [product] = await addToStock(tx.db, tx.storeId, move.productId, move.change, tx.now);
    rows.push({ ...move, storeId: tx.storeId, seq: tx.nextSeq(), at: tx.now, stockAfter: found(product, 'product').stock });
    tx.emit({ type: 'product.changed', recordId: move.productId });
  }
  await insertMoves(tx.db, rows);
}

export async function changeHeld(tx: StoreTx, productId: string, change: number): Promise<void> {
  await addToHeld(tx.db, productId, change);
  tx.emit({ type: 'product.changed', recordId: productId });
}
