import type { BodyOf } from '@storefront/core/contract/endpoints';
import type { ShopProduct } from '@storefront/core/contract/products';
import { groupKey, variantName } from '@storefront/core/rules/catalog/families';
import { barcodeKey, skuKey } from '@storefront/core/rules/text/codes';
import { LIMITS } from '@storefront/core/rules/limits';
import { conflict, found, invalidField } from '@storefront/core/rules/refusal';
import { listedAs, type Listed } from '../../db/lists';
import { prepared, preparedInsert } from '../../db/prepared';
import { asStored, changeRecord } from '../../store/records';
import { ownPhotoPaths, releasePhotos } from '../photos/actions';
import type { StoreTx } from '../../store/storeWriter';
import { requireStoreRate } from '../stores/queries';
import { loadProduct } from './queries';
import { moveStock } from './stockLedger';
import type { Tables } from '../../db/tables';

/** A family's variants sort together, in the order in which they were made: S, M, L. */
export const listedProduct = (
  product: Pick<ShopProduct, 'id' | 'name' | 'sku' | 'barcode' | 'family'>
): Listed & Record<'skuKey' | 'barcodeKey', string | null> => ({
  ...listedAs(product.id, product.family ?? product.name, [product.sku, product.barcode, product.family], [product.name]),
  skuKey: product.sku && skuKey(product.sku),
  barcodeKey: product.barcode && barcodeKey(product.barcode),
});

export const NEW_PRODUCT: ShopProduct = {
  id: '',
  storeId: '',
  updatedAt: '',
  name: '',
  price: 0,
  photos: [],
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
type Columns = Omit<Tables['products'], 'id' | 'storeId' | 'stock' | 'held' | 'promised' | 'deleted' | 'countedAt'>;

function columnsOf(product: ShopProduct): Columns {
  const { id, storeId, stock, held, promised, ...fields } = product;
  return { ...asStored(fields), ...listedProduct(product), categoryKey: product.category && groupKey(product.category) };
}

const insertRows = preparedInsert('products');
const updateRow = prepared((db, id: string, columns: Columns) => db.updateTable('products').set(columns).where('id', '=', id));

/** Gives each its id, and its stock a first row in the ledger. */
export async function insertProducts(tx: StoreTx, drafts: ShopProduct[], cause: 'opening' | 'imported'): Promise<ShopProduct[]> {
  if (drafts.length === 0) return [];
  const { storeId } = tx;
  const products = drafts.map(draft => ({ ...draft, id: tx.newId(), storeId, updatedAt: tx.now }));
  await insertRows(
    tx.db,
    products.map(product => ({ ...columnsOf(product), id: product.id, storeId, stock: 0, held: 0, promised: 0, deleted: 0 }))
  );
  await moveStock(
    tx,
    products.map(({ id, stock }) => ({ productId: id, cause, change: stock, writtenOff: 0, orderId: null }))
  );
  return products;
}

/** Saves all but its counts. */
export async function saveProduct(tx: StoreTx, product: ShopProduct): Promise<void> {
  await updateRow(tx.db, product.id, columnsOf({ ...product, updatedAt: tx.now }));
  tx.emit({ type: 'product.changed', recordId: product.id });
}

export async function addProduct(tx: StoreTx, body: BodyOf<'POST /stores/:id/products'>): Promise<ShopProduct> {
  await requireStoreRate(tx, body.taxRateId);
  const [product] = await insertProducts(tx, [{ ...NEW_PRODUCT, ...body, photos: await ownPhotoPaths(tx, body.photos ?? []) }], 'opening');
  return found(product, 'product');
}

export async function addVariant(
  tx: StoreTx,
  id: string,
  { originalVariant, ...differences }: BodyOf<'POST /stores/:id/products/:productId/variants'>
): Promise<ShopProduct> {
  const original = await loadProduct(tx, id);
  const family = original.family ?? original.name;
  function named(field: string, variant: string): Pick<ShopProduct, 'name' | 'variant'> {
    const name = variantName(family, variant);
    if (name.length > LIMITS.name) throw invalidField(field, `With the family's name, use at most ${LIMITS.name} characters.`);
    return { name, variant };
  }
  await saveProduct(tx, { ...original, family, ...(originalVariant && !original.variant && named('originalVariant', originalVariant)) });
  const { stock, held, promised, sku, barcode, ...shared } = original;
  return addProduct(tx, { ...shared, ...differences, family, ...named('variant', differences.variant) });
}

/** Checks that a new count is not stale, and leaves saving it to `saveCounts`. */
export async function editProduct(
  tx: StoreTx,
  id: string,
  { stock, expectedStock, heldInCount, ...body }: BodyOf<'PATCH /stores/:id/products/:productId'>
): Promise<ShopProduct> {
  const before = await loadProduct(tx, id);
  await requireStoreRate(tx, body.taxRateId);
  const photos = body.photos ? await ownPhotoPaths(tx, body.photos) : before.photos;
  if (stock !== undefined && expectedStock !== before.stock) {
    throw conflict('stock_changed', `The stock has changed meanwhile. It is now ${before.stock}.`);
  }
  const product = { ...before, ...body, photos, updatedAt: tx.now };
  const dropped = before.photos.filter(path => !photos.includes(path));
  releasePhotos(tx, dropped);
  await saveProduct(tx, product);
  return product;
}

/** Names no count, so a sale in between is no conflict. */
export async function adjustStock(
  tx: StoreTx,
  productId: string,
  { cause, qty }: BodyOf<'POST /stores/:id/products/:productId/stock'>
): Promise<ShopProduct> {
  const { stock, madeToOrder } = await loadProduct(tx, productId);
  const change = cause === 'wasted' ? -qty : qty;
  if (stock + change > LIMITS.stock) throw invalidField('qty', `The stock cannot pass ${LIMITS.stock}.`);
  if (madeToOrder) throw conflict('wrong_status', 'This product is made to order, so it has no count.');
  if (stock + change < 0) throw conflict('short_stock', `Only ${stock} are in stock.`);
  await moveStock(tx, [{ productId, cause, change, writtenOff: 0, orderId: null }]);
  return loadProduct(tx, productId);
}

export async function hideProduct(tx: StoreTx, id: string): Promise<void> {
  releasePhotos(tx, (await loadProduct(tx, id)).photos);
  await changeRecord(tx, 'products', id, { deleted: 1, updatedAt: tx.now });
}
