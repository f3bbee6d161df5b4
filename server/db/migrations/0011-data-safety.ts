import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

export const addDataSafety: SchemaChange = async (table, db) => {
  await table('dataPlace', { place: 'text' });
  await sql`insert into "dataPlace" values ('')`.execute(db);
  await sql`alter table orders add column "openRefunds" integer not null default 0`.execute(db);
};
