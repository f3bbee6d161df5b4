import type { BodyOf } from '@storefront/core/contract/endpoints';
import type { ShopProduct } from '@storefront/core/contract/products';
import { groupKey } from '@storefront/core/rules/catalog/families';
import { barcodeKey } from '@storefront/core/rules/text/codes';
import { LIMITS } from '@storefront/core/rules/limits';
import { conflict, invalidField } from '@storefront/core/rules/refusal';
import { listedAs, type Listed } from '../../db/lists';
import { ownPhotoPaths, releasePhotos } from '../photos/actions';
import type { StoreTx } from '../../store/storeWriter';
import { requireStoreRate } from '../stores/queries';
import { loadProduct } from './queries';
import { moveStock } from './stockLedger';
import type { Tables } from '../../db/tables';

/** A family's variants sort together, in the order in which they were made: S, M, L. */
export const listedProduct = (product: Pick<ShopProduct, 'id' | 'name' | 'sku' | 'barcode' | 'family'>): Listed =>
  listedAs(product.id, product.family ?? product.name, [product.sku, product.barcode, product.family], [product.name]);

const DEFAULTS = {
  stock: 0,
  held: 0,
  promised: 0,
  noticeMinutes: null,
  madeToOrder: false,
  description: '',
  wholesalePrice: null,
  taxRateId: null,
  category: null,
  family: null,
  variant: null,
  sku: null,
  barcode: null,
  lowStockAt: 0,
  shippable: false,
  weightGrams: null,
  active: true,
};

/** Every column but the id and the counts, which only the ledger writes. */
function columnsOf({
  id,
  storeId,
  stock,
  held,
  promised,
  ...product
}: ShopProduct): Omit<Tables['products'], 'id' | 'storeId' | 'stock' | 'held' | 'promised' | 'deleted' | 'countedAt'> {
  return {
    ...product,
    ...listedProduct({ id, ...product }),
    photos: JSON.stringify(product.photos),
    shippable: Number(product.shippable),
    active: Number(product.active),
    madeToOrder: Number(product.madeToOrder),
    categoryKey: product.category && groupKey(product.category),
    barcodeKey: product.barcode && barcodeKey(product.barcode),
  };
}

export async function addProduct(tx: StoreTx, body: BodyOf<'POST /stores/:id/products'>): Promise<ShopProduct> {
  await requireStoreRate(tx, body.taxRateId);
  const ids = { id: tx.newId(), storeId: tx.storeId };
  const product = { ...ids, ...DEFAULTS, ...body, photos: await ownPhotoPaths(tx, body.photos ?? []), updatedAt: tx.now };
  await tx.db
    .insertInto('products')
    .values({ ...ids, ...columnsOf(product), stock: 0, held: 0, promised: 0, deleted: 0 })
    .execute();
  await moveStock(tx, [{ productId: product.id, cause: 'opening', change: product.stock, writtenOff: 0, orderId: null }]);
  return product;
}

export async function editProduct(
  tx: StoreTx,
  id: string,
  { expectedStock, ...body }: BodyOf<'PATCH /stores/:id/products/:productId'>
): Promise<ShopProduct> {
  const before = await loadProduct(tx, id);
  await requireStoreRate(tx, body.taxRateId);
  const photos = body.photos ? await ownPhotoPaths(tx, body.photos) : before.photos;
  if (body.stock !== undefined && expectedStock !== before.stock) {
    throw conflict('stock_changed', `The stock has changed meanwhile. It is now ${before.stock}.`);
  }
  const product = { ...before, ...body, photos, updatedAt: tx.now };
  const dropped = before.photos.filter(path => !photos.includes(path));
  releasePhotos(tx, dropped);
  await tx.db.updateTable('products').set(columnsOf(product)).where('id', '=', id).execute();
  const change = product.stock - before.stock;
  if (change === 0) tx.emit({ type: 'product.changed', recordId: id });
  else await moveStock(tx, [{ productId: id, cause: 'count', change, writtenOff: 0, orderId: null }]);
  return product;
}

/** Names no count, so a sale in between is no conflict. */
export async function adjustStock(
  tx: StoreTx,
  productId: string,
  { cause, qty }: BodyOf<'POST /stores/:id/products/:productId/stock'>
): Promise<ShopProduct> {
  const { stock, madeToOrder } = await loadProduct(tx, productId);
  const change = cause === 'received' ? qty : -qty;
  if (stock + change > LIMITS.stock) throw invalidField('qty', `The stock cannot pass ${LIMITS.stock}.`);
  if (madeToOrder) throw conflict('wrong_status', 'This product is made to order, so it has no count.');
  if (stock + change < 0) throw conflict('short_stock', `Only ${stock} are in stock.`);
  await moveStock(tx, [{ productId, cause, change, writtenOff: 0, orderId: null }]);
  return loadProduct(tx, productId);
}

export async function hideProduct(tx: StoreTx, id: string): Promise<void> {
  releasePhotos(tx, (await loadProduct(tx, id)).photos);
  await tx.db.updateTable('products').set({ deleted: 1, updatedAt: tx.now }).where('id', '=', id).execute();
  tx.emit({ type: 'product.changed', recordId: id });
}
