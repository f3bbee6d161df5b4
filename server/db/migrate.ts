import { Migrator } from 'kysely';
import type { Database } from './database';
import { tableMaker, type SchemaChange } from './schema';
import { createAccounts } from './migrations/0001-accounts';
import { createCatalog } from './migrations/0002-catalog';
import { createOrders } from './migrations/0003-orders';
import { createBookings } from './migrations/0006-bookings';
import { createOrderSearch } from './migrations/0008-order-search';

/** Run in order of name. One that has been released never changes. */
const MIGRATIONS: Record<string, SchemaChange> = {
  '0001-accounts': createAccounts,
  '0002-catalog': createCatalog,
  '0003-orders': createOrders,
  '0006-bookings': createBookings,
  '0008-order-search': createOrderSearch,
};

export async function migrate({ db, dialect }: Database): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, change]) => [
    name,
    { up: (tx: typeof db) => change(tableMaker(tx, dialect), tx) },
  ]);
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(migrations) } }).migrateToLatest();
  if (error) throw error;
}
