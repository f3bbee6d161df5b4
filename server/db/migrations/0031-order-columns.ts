import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

/** Adds what a short list of orders shows, and trims indexes. The upgrade of the records fills the columns. */
export const addOrderColumns: SchemaChange = async (_table, db, dialect) => {
  for (const statement of [
    sql`alter table orders add column "createdAt" text`,
    sql`alter table orders add column customer text`,
    sql`alter table orders add column total ${sql.raw(dialect === 'sqlite' ? 'integer' : 'bigint')}`,
    sql`drop index "orders_customerId"`,
    sql`drop index "orders_storeId_customerId_position"`,
    sql`create index "orders_customerId" on orders ("customerId", "storeId", position) where "customerId" is not null`,
    sql`drop index "orders_storeId_tab_dueKey"`,
    sql`drop index "orders_storeId_tab_fulfilment_dueKey"`,
    sql`drop index "orders_storeId_status_dueKey"`,
    sql`create index "orders_due" on orders ("storeId", tab, "dueKey", status, fulfilment) where "dueKey" is not null`,
    sql`update "orderWords" set block = position / 512`,
    sql`drop index "outbox_queue_turn"`,
    sql`create index "outbox_queue_turn" on outbox (queue, turn) where queue is not null`,
    sql`drop index "outbox_waitingSince"`,
    sql`create index "outbox_waitingSince" on outbox ("waitingSince") where "waitingSince" is not null`,
  ]) {
    await statement.execute(db);
  }
};
