import type { StockMove } from '@storefront/core/contract/products';
import type { StoreTx } from '../../store/storeWriter';

export interface StockChange extends Pick<StockMove, 'cause' | 'change' | 'writtenOff' | 'orderId'> {
  productId: string;
}

/** The only code that writes stock. Each change becomes a ledger row, so stock always equals the sum of its rows. */
export async function moveStock(tx: StoreTx, changes: StockChange[]): Promise<void> {
  if (changes.length === 0) return;
  const rows = [];
  for (const move of changes) {
    const { stock } = await tx.db
      .updateTable('products')
      .set(eb => ({ stock: eb('stock', '+', move.change), updatedAt: tx.now }))
      .where('id', '=', move.productId)
      .where('storeId', '=', tx.storeId)
      .returning('stock')
      .executeTakeFirstOrThrow();
    rows.push({ ...move, storeId: tx.storeId, seq: tx.nextSeq(), at: tx.now, stockAfter: stock });
    tx.emit({ type: 'product.changed', recordId: move.productId });
  }
  await tx.db.insertInto('stockMoves').values(rows).execute();
}

export async function changeHeld(tx: StoreTx, productId: string, change: number): Promise<void> {
  await tx.db
    .updateTable('products')
    .set(eb => ({ held: eb('held', '+', change) }))
    .where('id', '=', productId)
    .execute();
  tx.emit({ type: 'product.changed', recordId: productId });
}
