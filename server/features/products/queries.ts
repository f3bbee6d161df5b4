import { sql } from 'kysely';
import type { Page } from '@storefront/core/contract/common';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import type { ShopProduct } from '@storefront/core/contract/products';
import { groupKey } from '@storefront/core/rules/catalog/families';
import { LIMITS } from '@storefront/core/rules/limits';
import { barcodeKey, skuKey } from '@storefront/core/rules/text/codes';
import { INSIDE } from '@storefront/core/rules/text/search';
import { found } from '@storefront/core/rules/refusal';
import { supplyOf, type StockLevels } from '@storefront/core/rules/orders/shortages';
import type { Backend } from '../../backend';
import { listedAs, matching, pageThrough } from '../../db/lists';
import { prepared } from '../../db/prepared';
import { rowsOf, type Rows } from '../../store/records';
import type { StoreScope } from '../../store/storeWriter';
import type { Tables } from '../../db/tables';

const IS_LOW = sql<boolean>`(active = 1 and "madeToOrder" = 0 and stock <= "lowStockAt")`;

function toProduct({ sortKey, searchText, barcodeKey, skuKey, categoryKey, countedAt, deleted, ...row }: Tables['products']): ShopProduct {
  return {
    ...row,
    photos: JSON.parse(row.photos),
    shippable: row.shippable === 1,
    active: row.active === 1,
    madeToOrder: row.madeToOrder === 1,
  };
}

export const withPhotoUrls = ({ publicUrl }: Backend, product: ShopProduct): ShopProduct => ({
  ...product,
  photos: product.photos.map(path => publicUrl + path),
});

const liveProducts = (scope: StoreScope): Rows<'products', object> => rowsOf(scope, 'products', { deleted: 0 });

export const loadProduct = async (scope: StoreScope, id: string): Promise<ShopProduct> =>
  toProduct(found(await liveProducts(scope).selectAll().where('id', '=', id).executeTakeFirst(), 'product'));

const productRows = prepared((db, ids: string[]) => db.selectFrom('products').selectAll().where('id', 'in', ids));
const stockRows = prepared((db, ids: string[]) => db.selectFrom('products').select(['id', 'stock', 'madeToOrder']).where('id', 'in', ids));

/** Deleted products are among them, because their orders can still be processed. */
export async function productsById({ db, storeId }: StoreScope, ids: string[]): Promise<Map<string, ShopProduct & { deleted: boolean }>> {
  if (ids.length === 0) return new Map();
  const rows = await productRows(db, ids);
  // Filtered here, since SQLite would walk the store's whole index for a condition on it.
  return new Map(rows.filter(row => row.storeId === storeId).map(row => [row.id, { deleted: row.deleted === 1, ...toProduct(row) }]));
}

const OFFER = ['id', 'storeId', 'name', 'price', 'wholesalePrice', 'taxRateId', 'noticeMinutes'] as const;
export type Offer = Pick<ShopProduct, (typeof OFFER)[number]>;

const offerRows = prepared((db, ids: string[]) =>
  db.selectFrom('products').select(OFFER).where('id', 'in', ids).where('active', '=', 1).where('deleted', '=', 0)
);

/** What new order lines need to know of their products. Those that are not on sale are left out. */
export async function offersFor({ db, storeId }: StoreScope, lines: readonly { productId?: string | null }[]): Promise<Map<string, Offer>> {
  const ids = lines.flatMap(line => line.productId ?? []);
  const rows = ids.length === 0 ? [] : await offerRows(db, ids);
  return new Map(rows.filter(row => row.storeId === storeId).map(row => [row.id, row]));
}

/** The stock of the products on a store's own order lines. */
export async function stockFor({ db }: StoreScope, lines: readonly { productId: string | null }[]): Promise<StockLevels> {
  const ids = [...new Set(lines.flatMap(line => line.productId ?? []))];
  const rows = ids.length === 0 ? [] : await stockRows(db, ids);
  return new Map(rows.map(row => [row.id, supplyOf({ stock: row.stock, madeToOrder: row.madeToOrder === 1 })]));
}

export function listProducts(scope: StoreScope, query: QueryOf<'GET /stores/:id/products'>): Promise<Page<ShopProduct>> {
  let rows = liveProducts(scope).selectAll();
  const { q, sku } = query;
  if (q) rows = rows.where(eb => eb.or([matching(q), eb('barcodeKey', '=', barcodeKey(q))]));
  if (sku !== undefined) rows = rows.where('skuKey', '=', skuKey(sku));
  if (query.barcode !== undefined) rows = rows.where('barcodeKey', '=', barcodeKey(query.barcode));
  if (query.category) rows = rows.where('categoryKey', '=', groupKey(query.category));
  if (query.family) {
    const { sortKey: start } = listedAs('', query.family, []);
    rows = rows.where('family', 'is not', null).where(eb => eb.between('sortKey', start, `${start}~`));
  }
  if (query.active !== undefined) rows = rows.where('active', '=', Number(query.active));
  if (query.lowStock) rows = rows.where(IS_LOW);
  return pageThrough(rows, ['sortKey', 'asc'], query, toProduct);
}

export async function* pagesOfProducts(scope: StoreScope): AsyncGenerator<ShopProduct[]> {
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<ShopProduct> = await listProducts(scope, { cursor, limit: LIMITS.pageSize });
    yield page.items;
    cursor = page.nextCursor;
  }
}

export async function listCategories(scope: StoreScope): Promise<string[]> {
  const groups = liveProducts(scope).where('categoryKey', 'is not', null).groupBy('categoryKey').orderBy('categoryKey');
  return (await groups.select(eb => eb.fn.min<string>('category').as('name')).execute()).map(row => row.name);
}

export const countProducts = (scope: StoreScope): Promise<{ all: number; low: number }> =>
  liveProducts(scope)
    .select(eb => [eb.fn.countAll<number>().as('all'), eb.fn.countAll<number>().filterWhere(IS_LOW).as('low')])
    .executeTakeFirstOrThrow();

const MOST_HOLDING = 1000;

/** The words of product names, deleted ones too, that hold these letters after their start. */
export async function productWordsHolding(scope: StoreScope, letters: string): Promise<string[]> {
  const rows = await rowsOf(scope, 'products').select('searchText').where('searchText', 'like', `%${INSIDE}_%${letters}%`).execute();
  const words = new Set(rows.flatMap(row => row.searchText.split(INSIDE).slice(1)));
  return [...words].filter(word => word.indexOf(letters) > 0).slice(0, MOST_HOLDING);
}
