import { mkdirSync } from 'node:fs';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { pendingMigrations } from '../../db/migrate';
import { dataFileIn, type DataLocation } from '../../db/open';
import { openPostgres } from '../../db/postgres';
import { tableMaker } from '../../db/schema';
import { openSqlite } from '../../db/sqlite';
import first from './0.1.0.json';
import second from './0.2.0.json';

/** The rows that each release left in the middle of a day's work, and the tokens, links and keys that its clients held. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export const RELEASED: Record<string, { held: any; rows: Record<string, any[]> }> = { '0.1.0': first, '0.2.0': second };

/** Opens a database without migrating it. */
export async function openAsItIs({ databaseUrl, dataDir }: DataLocation): Promise<Database> {
  if (databaseUrl) return openPostgres(databaseUrl);
  mkdirSync(dataDir, { recursive: true });
  return openSqlite(dataFileIn(dataDir));
}

export async function insertRows(db, table: string, rows: object[]) {
  for (let start = 0; start < rows.length; start += 500) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + 500))
      .execute();
  }
}

/** Fills an empty database of either kind with the release's own migrations and rows. */
export function loadReleasedData({ write, dialect }: Database, release: string) {
  const names = RELEASED[release].rows.migrations.map(({ name }) => name);
  return write(async db => {
    await sql`create table migrations (name text primary key)`.execute(db);
    for (const [name, change] of pendingMigrations([])) if (names.includes(name)) await change(tableMaker(db, dialect), db, dialect);
    // The tables come in the order in which they were made, but deliveries point to runs, which came later.
    const { deliveries, ...others } = RELEASED[release].rows;
    for (const [table, rows] of Object.entries({ ...others, deliveries })) await insertRows(db, table, rows);
  });
}
