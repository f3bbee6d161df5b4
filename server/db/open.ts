import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from './database';
import { migrate } from './migrate';
import { openSqlite } from './sqlite';

/** PostgreSQL if there is a URL, else SQLite in the folder, else SQLite in memory. */
export interface DataLocation {
  databaseUrl?: string;
  dataDir?: string;
}

async function connect({ databaseUrl, dataDir }: DataLocation): Promise<Database> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl);
  if (!dataDir) return openSqlite(':memory:');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(join(dataDir, 'storefront.sqlite'));
}

export async function openDatabase(location: DataLocation): Promise<Database> {
  const database = await connect(location);
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
