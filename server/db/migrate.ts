import { sql } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Database, Db } from './database';
import { tableMaker, type SchemaChange } from './schema';
import { createAccounts } from './migrations/0001-accounts';
import { createCatalog } from './migrations/0002-catalog';
import { createOrders } from './migrations/0003-orders';
import { createPayments } from './migrations/0004-payments';
import { createDeliveries } from './migrations/0005-deliveries';
import { createBookings } from './migrations/0006-bookings';
import { createPhotos } from './migrations/0007-photos';
import { createOrderSearch } from './migrations/0008-order-search';
import { createMoneyLedger } from './migrations/0009-money';
import { addDataSafety } from './migrations/0011-data-safety';
import { addOrderTimes } from './migrations/0012-order-times';
import { addAlertsAndTakings } from './migrations/0014-alerts-and-takings';
import { guardSignInsAndOutbox } from './migrations/0015-sign-ins-and-outbox';
import { addBookingPrices } from './migrations/0016-booking-prices';
import { createRuns } from './migrations/0017-runs';
import { addStockAndPause } from './migrations/0018-stock-and-pause';
import { useLessDisk } from './migrations/0020-less-disk';
import { keepBooks } from './migrations/0021-books';
import { addShopFeatures } from './migrations/0022-shop-features';
import { appendSavedReplies } from './migrations/0030-saved-replies';
import { addOrderColumns } from './migrations/0031-order-columns';
import { shortenStockMoves } from './migrations/0032-stock-moves';

/** Run in order of name. One that has been released never changes. */
const MIGRATIONS: Record<string, SchemaChange> = {
  '0001-accounts': createAccounts,
  '0002-catalog': createCatalog,
  '0003-orders': createOrders,
  '0004-payments': createPayments,
  '0005-deliveries': createDeliveries,
  '0006-bookings': createBookings,
  '0007-photos': createPhotos,
  '0008-order-search': createOrderSearch,
  '0009-money': createMoneyLedger,
  '0011-data-safety': addDataSafety,
  '0012-order-times': addOrderTimes,
  '0014-alerts-and-takings': addAlertsAndTakings,
  '0015-sign-ins-and-outbox': guardSignInsAndOutbox,
  '0016-booking-prices': addBookingPrices,
  '0017-runs': createRuns,
  '0018-stock-and-pause': addStockAndPause,
  '0020-less-disk': useLessDisk,
  '0021-books': keepBooks,
  '0022-shop-features': addShopFeatures,
  '0030-saved-replies': appendSavedReplies,
  '0031-order-columns': addOrderColumns,
  '0032-stock-moves': shortenStockMoves,
};

/** The migrations that came with formats 2, 3 and so on of the stored records. Those that have run tell the data's format. */
const NEW_FORMATS = ['0009-money', '0021-books'];

/** Refuses data that a newer release has written. */
export function pendingMigrations(applied: string[]): [name: string, change: SchemaChange][] {
  if (applied.some(name => !(name in MIGRATIONS))) {
    throw new OperatorError('This data is from a newer release of Seller Storefront, so it was left untouched. Upgrade first.');
  }
  return Object.entries(MIGRATIONS)
    .filter(([name]) => !applied.includes(name))
    .sort(([a], [b]) => a.localeCompare(b));
}

export async function appliedMigrations(db: Db): Promise<string[]> {
  return (await sql<{ name: string }>`select name from migrations`.execute(db)).rows.map(row => row.name);
}

/** Brings stored records from `format` to today's. It runs once after new migrations, when every table is as today's code expects. */
export type RecordUpgrade = (db: Db, format: number) => Promise<void>;

/** One transaction, under one lock. Kysely's migrator has neither on SQLite. */
export function migrate({ write, dialect }: Database, upgradeRecords?: RecordUpgrade): Promise<void> {
  return write(async db => {
    if (dialect === 'postgres') await sql`select pg_advisory_xact_lock(hashtext('seller-storefront migrations'))`.execute(db);
    await sql`create table if not exists migrations (name text primary key)`.execute(db);
    const applied = await appliedMigrations(db);
    const pending = pendingMigrations(applied);
    for (const [name, change] of pending) {
      await change(tableMaker(db, dialect), db, dialect);
      await sql`insert into migrations (name) values (${name})`.execute(db);
    }
    if (pending.length > 0) await upgradeRecords?.(db, 1 + NEW_FORMATS.filter(name => applied.includes(name)).length);
  });
}
