import { sql, type Expression, type SqlBool } from 'kysely';
import type { BodyOf, ReplyOf } from '@storefront/core/contract/endpoints';
import type { TillItem, TillRecords } from '@storefront/core/contract/pos';
import type { StoreEvent } from '@storefront/core/contract/stores';
import { searchTextOf } from '@storefront/core/rules/text/search';
import type { Database } from '../../db/database';
import { presentSeq } from '../../store/counters';
import type { StoreScope } from '../../store/storeWriter';
import { recordedSales } from '../orders/queries';

type TillRoute = 'POST /stores/:id/till';

/** Past either limit, sending a whole copy costs about as much as sending the changes. */
const MOST_WRITES = 5000;
const MOST_RECORDS = 2000;

/** The records that the feed names after `since`, or null if only a whole copy will do. */
async function changedSince({ db, storeId }: StoreScope, since: number | undefined, present: number): Promise<string[] | null> {
  if (since === undefined || since > present || present - since > MOST_WRITES) return null;
  const rows = await db.selectFrom('storeEvents').select('events').where('storeId', '=', storeId).where('seq', '>', since).execute();
  const ids = new Set(rows.flatMap((row): StoreEvent[] => JSON.parse(row.events)).flatMap(event => event.recordId ?? []));
  return ids.size > MOST_RECORDS ? null : [...ids];
}

async function sellableItems({ db }: StoreScope, wanted: Expression<SqlBool>): Promise<TillItem[]> {
  const onSale = sql<SqlBool>`${wanted} and active = 1 and deleted = 0`;
  const products = await db
    .selectFrom('products')
    .select(['id', 'name', 'price', 'wholesalePrice', 'stock', 'madeToOrder', 'lowStockAt', 'barcodeKey', 'sku', 'photos'])
    .where(onSale)
    .execute();
  const services = await db.selectFrom('services').select(['id', 'name', 'price']).where(onSale).execute();
  const notStocked = { wholesalePrice: null, stock: null, madeToOrder: 0, lowStockAt: 0, barcodeKey: null, sku: null, photos: '[]' };
  return [...products, ...services.map(service => ({ ...service, ...notStocked }))].map(({ photos, ...item }) => ({
    ...item,
    madeToOrder: item.madeToOrder === 1,
    photo: (JSON.parse(photos) as string[])[0] ?? null,
    searchText: searchTextOf([item.name, item.sku]),
  }));
}

async function tillRecords(scope: StoreScope, ids: string[] | null): Promise<TillRecords> {
  if (ids?.length === 0) return { items: [], coupons: [], giftCards: [], customers: [] };
  const { db, storeId } = scope;
  // The ids come from this store's own feed. With `storeId` in the query too, SQLite would scan that index.
  const wanted = ids ? sql<SqlBool>`id in (${sql.join(ids)})` : sql<SqlBool>`"storeId" = ${storeId}`;
  const coupons = await db
    .selectFrom('coupons')
    .select(['id', 'code', 'type', 'value', 'minSubtotal', 'startsAt', 'endsAt', 'maxUses', 'used', 'active'])
    .where(wanted)
    .where('liveCode', 'is not', null)
    .execute();
  const customers = await db.selectFrom('customers').select(['id', 'name', 'isBusiness']).where(wanted).execute();
  const cards = db.selectFrom('giftCards').select(['id', 'code', 'balance']).where(wanted);
  return {
    items: await sellableItems(scope, wanted),
    coupons: coupons.map(coupon => ({ ...coupon, active: coupon.active === 1 })),
    giftCards: await cards.where('voided', '=', 0).where('balance', '>', 0).execute(),
    customers: customers.map(customer => ({ ...customer, isBusiness: customer.isBusiness === 1 })),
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
