import { chmodSync, existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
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
  return openSqlite(dataDir ? dataFileIn(dataDir) : ':memory:');
}

/** Creates or narrows a file so that only its owner can read it. SQLite gives a new log the mode of its database. */
function keepPrivate(file: string): void {
  if (!existsSync(file)) writeFileSync(file, '', { mode: 0o600, flag: 'a' });
  for (const path of [file, `${file}-wal`, `${file}-shm`]) {
    if (statSync(path, { throwIfNoEntry: false })?.uid === (process.getuid?.() ?? -1)) chmodSync(path, 0o600);
  }
}

/** Two servers on one folder would miss each other's events. The system drops this lock when its process ends, however it ends. */
function lockFolder(dataDir: string): Sqlite.Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = join(dataDir, 'serve.lock');
  [file, dataFileIn(dataDir)].forEach(keepPrivate);
  const lock = new Sqlite(file, { timeout: 1000 });
  try {
    return lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`Another server is using the folder ${dataDir}. Stop it first, or use PostgreSQL for several processes.`);
  }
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

/** Creates the database or brings it up to date. A folder is this process's alone until `close`. */
export async function openDatabase(location: DataLocation, upgradeRecords?: RecordUpgrade): Promise<Database> {
  const lock = location.dataDir && !location.databaseUrl ? lockFolder(location.dataDir) : undefined;
  const database = await connectAnd(location, opened => migrate(opened, upgradeRecords)).catch((error: unknown) => {
    lock?.close();
    throw error;
  });
  return { ...database, close: () => database.close().finally(() => lock?.close()) };
}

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
