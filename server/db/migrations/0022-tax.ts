import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

export const addTax: SchemaChange = async (_table, db) => {
  await sql`alter table stores add column tax text not null default '{"mode":"none","number":null,"rates":[]}'`.execute(db);
  await sql`alter table products add column "taxRateId" text`.execute(db);
  await sql`alter table services add column "taxRateId" text`.execute(db);
  await sql`alter table customers add column "taxExempt" integer not null default 0`.execute(db);
};
