import { sql } from 'kysely';
import { DAY } from '../../time';
import type { SchemaChange } from '../schema';

export const useLessDisk: SchemaChange = async (_table, db) => {
  for (const statement of [
    // The events so far count as today's.
    sql`alter table "storeEvents" add column day integer not null default ${sql.lit(Math.floor(Date.now() / DAY))}`,
    sql`drop index "orders_storeId_offlineId"`,
    sql`create unique index "orders_storeId_offlineId" on orders ("storeId", "offlineId") where "offlineId" is not null`,
    sql`create index "orders_openRefunds" on orders ("storeId", "openRefunds") where "openRefunds" > 0`,
  ]) {
    await statement.execute(db);
  }
};
