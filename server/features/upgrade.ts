import { cleanCouponCode } from '@storefront/core/rules/text/codes';
import type { Db } from '../db/database';
import type { Listed } from '../db/lists';
import { listedCoupon } from './coupons/actions';
import { listedCustomer } from './customers/actions';
import { upgradeOrders } from './orders/upgrade';
import { listedProduct } from './products/actions';
import { listedService } from './services/actions';
import { listedStore } from './stores/actions';

async function relist<Row extends Listed & { id: string }>(
  db: Db,
  table: 'products' | 'services' | 'customers' | 'coupons' | 'stores',
  rows: Row[],
  listed: (row: Row) => Listed
): Promise<void> {
  for (const row of rows) {
    const today = listed(row);
    if (Object.entries(today).some(([column, value]) => row[column as keyof Row] !== value))
      await db.updateTable(table).set(today).where('id', '=', row.id).execute();
  }
}

/** Two codes that used to differ by the dot on an i, or by an invisible mark, may now be one. The later one then keeps its old key. */
async function rekeyCoupons(db: Db): Promise<void> {
  const live = await db.selectFrom('coupons').select(['id', 'storeId', 'code', 'liveCode']).where('liveCode', 'is not', null).execute();
  const taken = new Set(live.map(({ storeId, liveCode }) => storeId + liveCode));
  for (const { id, storeId, code } of live) {
    const liveCode = cleanCouponCode(code);
    if (taken.has(storeId + liveCode)) continue;
    taken.add(storeId + liveCode);
    await db.updateTable('coupons').set({ liveCode }).where('id', '=', id).execute();
  }
}

/** Derives again, by today's rules, all that stored records are found and counted by. */
export async function upgradeRecords(db: Db, format: number): Promise<void> {
  await relist(db, 'products', await db.selectFrom('products').selectAll().execute(), listedProduct);
  await relist(db, 'services', await db.selectFrom('services').selectAll().execute(), listedService);
  await relist(db, 'customers', await db.selectFrom('customers').selectAll().execute(), listedCustomer);
  await relist(db, 'coupons', await db.selectFrom('coupons').selectAll().execute(), listedCoupon);
  await relist(db, 'stores', await db.selectFrom('stores').selectAll().execute(), listedStore);
  await rekeyCoupons(db);
  await upgradeOrders(db, format);
}
