import { setImmediate as giveWay } from 'node:timers/promises';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { BodyOf, ReplyOf } from '@storefront/core/contract/endpoints';
import type { TillItem, TillRecords } from '@storefront/core/contract/pos';
import { groupBy } from '@storefront/core/rules/groupBy';
import { searchTextOf } from '@storefront/core/rules/text/search';
import type { Database } from '../../db/database';
import { pagesOf } from '../../db/lists';
import type { Stored, Tables } from '../../db/tables';
import { eventsAfter } from '../../store/feed';
import { presentSeq } from '../../store/counters';
import { rowsOf, type Rows } from '../../store/records';
import type { StoreScope } from '../../store/storeWriter';
import { recordedSales } from '../orders/queries';

type TillRoute = 'POST /stores/:id/till';

/** Past either limit, sending a whole copy costs about as much as sending the changes. */
const MOST_WRITES = 5000;
const MOST_RECORDS = 2000;
const ROWS_PER_TURN = 500;

/** The records that the feed names after `since`, or null if only a whole copy will do. */
async function changedSince(scope: StoreScope, since: number | undefined, present: number): Promise<string[] | null> {
  if (since === undefined || since > present || present - since > MOST_WRITES) return null;
  const ids = new Set<string>();
  for (let after = since, page; (page = await eventsAfter(scope, after)).events.length > 0; after = Number(page.cursor)) {
    for (const { type, recordId } of page.events) {
      if (type === 'feed.reset' || ids.size > MOST_RECORDS) return null;
      if (recordId) ids.add(recordId);
    }
    await giveWay();
  }
  return [...ids];
}

/** Reads a page at a time, so that other requests are served in between. */
async function allPages<T extends keyof Tables, Row, Item>(
  rows: Rows<T, Row & { sortKey: string }>,
  toItem: (row: Omit<Row, 'sortKey'>) => Item
): Promise<Item[]> {
  const items: Item[] = [];
  for await (const page of pagesOf(rows, ['sortKey'], ROWS_PER_TURN)) {
    items.push(...page.map(({ sortKey, ...row }) => toItem(row)));
    await giveWay();
  }
  return items;
}

const toItem = ({ photos, ...item }: Stored<Omit<TillItem, 'photo' | 'searchText'>> & { photos: string }): TillItem => ({
  ...item,
  madeToOrder: item.madeToOrder === 1,
  photo: (JSON.parse(photos) as string[])[0] ?? null,
  searchText: searchTextOf([item.family, item.name, item.sku]),
});

async function sellableItems({ db }: StoreScope, wanted: Expression<SqlBool>): Promise<TillItem[]> {
  const onSale = sql<SqlBool>`${wanted} and active = 1 and deleted = 0`;
  const shared = ['sortKey', 'id', 'name', 'price', 'taxRateId'] as const;
  const products = db
    .selectFrom('products')
    .select([...shared, 'wholesalePrice', 'stock', 'madeToOrder', 'lowStockAt', 'barcodeKey', 'sku', 'photos'])
    .select(['category', 'family', 'variant'])
    .where(onSale);
  const services = db.selectFrom('services').select(shared).where(onSale);
  const ungrouped = { category: null, family: null, variant: null };
  const notStocked = { wholesalePrice: null, stock: null, madeToOrder: 0, lowStockAt: 0, barcodeKey: null, sku: null, photos: '[]' };
  return [
    ...(await allPages(products, toItem)),
    ...(await allPages(services, service => toItem({ ...service, ...notStocked, ...ungrouped }))),
  ];
}

async function tillRecords(scope: StoreScope, ids: string[] | null): Promise<TillRecords> {
  if (ids?.length === 0) return { items: [], coupons: [], giftCards: [], customers: [] };
  const { db, storeId } = scope;
  // The ids come from this store's own feed. With `storeId` in the query too, SQLite would scan that index.
  const wanted = ids ? sql<SqlBool>`id in (${sql.join(ids)})` : sql<SqlBool>`"storeId" = ${storeId}`;
  const coupons = db
    .selectFrom('coupons')
    .select(['sortKey', 'id', 'code', 'type', 'value', 'minSubtotal', 'startsAt', 'endsAt', 'maxUses', 'used', 'active'])
    .where(wanted)
    .where('liveCode', 'is not', null);
  const customers = db.selectFrom('customers').select(['sortKey', 'id', 'name', 'isBusiness', 'taxExempt']).where(wanted);
  const mergedInto = groupBy(await rowsOf(scope, 'mergedCustomers').selectAll().execute(), merged => merged.customerId);
  const cards = db.selectFrom('giftCards').select(['sortKey', 'id', 'code', 'balance']).where(wanted);
  return {
    items: await sellableItems(scope, wanted),
    coupons: await allPages(coupons, coupon => ({ ...coupon, active: coupon.active === 1 })),
    giftCards: await allPages(cards.where('voided', '=', 0).where('balance', '>', 0), card => card),
    customers: await allPages(customers, customer => ({
      ...customer,
      isBusiness: customer.isBusiness === 1,
      taxExempt: customer.taxExempt === 1,
      mergedIds: mergedInto.get(customer.id)?.map(merged => merged.id),
    })),
  };
}

/** All from one instant, so that the till knows exactly which of its sales it still has to subtract. */
export function readTillCopy(database: Database, storeId: string, { since, offlineIds }: BodyOf<TillRoute>): Promise<ReplyOf<TillRoute>> {
  return database.snapshot(async db => {
    const scope = { db, storeId };
    const cursor = await presentSeq(db, storeId);
    const changedIds = await changedSince(scope, since, cursor);
    return { ...(await tillRecords(scope, changedIds)), cursor, changedIds, counted: await recordedSales(scope, offlineIds) };
  });
}
