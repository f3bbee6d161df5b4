import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../operatorError';
import type { Database } from './database';
import { appliedMigrations, migrate, pendingMigrations, type RecordUpgrade } from './migrate';
import { openSqlite } from './sqlite';

/** PostgreSQL if there is a URL, else SQLite in the folder, else SQLite in memory. */
export interface DataLocation {
  databaseUrl?: string;
  dataDir?: string;
}

export const dataFileIn = (dataDir: string): string => join(dataDir, 'storefront.sqlite');

export function existingDataFile(dataDir: string): string {
  const file = dataFileIn(dataDir);
  if (!existsSync(file)) throw new OperatorError(`There is no data in ${dataDir}. Name the server's folder with --data.`);
  return file;
}

async function connect({ databaseUrl, dataDir }: DataLocation): Promise<Database> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl);
  if (!dataDir) return openSqlite(':memory:');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(dataFileIn(dataDir));
}

async function connectAnd(location: DataLocation, prepare: (database: Database) => Promise<void>): Promise<Database> {
  const database = await connect(location);
  try {
    await prepare(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Creates the database or brings it up to date. */
export const openDatabase = (location: DataLocation, upgradeRecords?: RecordUpgrade): Promise<Database> =>
  connectAnd(location, database => migrate(database, upgradeRecords));

/** Opens data that this release has served, and neither creates nor upgrades any. */
export async function openExistingDatabase(location: DataLocation & { dataDir: string }): Promise<Database> {
  if (!location.databaseUrl) existingDataFile(location.dataDir);
  return connectAnd(location, async ({ db }) => {
    const tables = await db.introspection.getTables();
    if (!tables.some(table => table.name === 'migrations')) throw new OperatorError('There is no data in that database.');
    if (pendingMigrations(await appliedMigrations(db)).length > 0) {
      throw new OperatorError('This data is from an older release. Run `serve` once to upgrade it.');
    }
  });
}
