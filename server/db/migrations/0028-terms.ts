import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

const NO_LIMITS = {
  pickup: true,
  delivery: true,
  deliveryFee: 0,
  deliveryTaxRateId: null,
  freeDeliveryFrom: null,
  deliveryMinimum: null,
  deliveryRadiusKm: null,
  hours: [],
  noticeMinutes: 0,
};

export const addTerms: SchemaChange = async (_table, db, dialect) => {
  const text = sql.raw(dialect === 'sqlite' ? 'text' : 'text collate "C"');
  const int = sql.raw(dialect === 'sqlite' ? 'integer' : 'bigint');
  for (const statement of [
    sql`alter table stores add column ordering text not null default ${sql.lit(JSON.stringify(NO_LIMITS))}`,
    sql`alter table stores add column "closedDays" text not null default '[]'`,
    // The upgrade of the records fills these two.
    sql`alter table stores add column "sortKey" ${text} not null default ''`,
    sql`alter table stores add column "searchText" ${text} not null default ''`,
    sql`create index "stores_published" on stores (published, "sortKey")`,
    sql`alter table products add column "noticeMinutes" ${int}`,
    sql`alter table products add column promised ${int} not null default 0`,
    sql`create index "orders_buyerId" on orders ("buyerId", id) where "buyerId" is not null`,
    sql`create index "bookings_buyerId" on bookings ("buyerId", id) where "buyerId" is not null`,
  ]) {
    await statement.execute(db);
  }
};
