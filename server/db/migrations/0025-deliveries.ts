import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

export const addLastSending: SchemaChange = async (_table, db) => {
  await sql`alter table stores add column "lastSentBy" text not null default 'driver'`.execute(db);
  await sql`alter table stores add column "lastCarrier" text`.execute(db);
};
