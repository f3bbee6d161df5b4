import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { pendingMigrations } from '../db/migrate';
import { existingDataFile, dataFileIn, openDatabase } from '../db/open';
import { markAsBackup } from '../db/sqlite';
import { OperatorError } from '../operatorError';
import { readDatabaseUrl } from './environment';
import type { Db } from '../db/database';
import { upgradeRecords } from '../features/upgrade';
import { RESTORE_NOTICE, settleRestoredData } from '../store/afterRestore';

function requireSqlite(tool: string): void {
  if (readDatabaseUrl(process.env)) throw new OperatorError(`DATABASE_URL is set. For PostgreSQL, use ${tool}: the photos are in it too.`);
}

function usingFile<T>(file: string, use: (sqlite: Sqlite.Database) => T): T {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    return use(sqlite);
  } finally {
    sqlite.close();
  }
}

/** Null if the file is not a backup. A live data file is told apart by its WAL mode. */
function migrationsInBackup(file: string, { verify }: { verify: boolean }): string[] | null {
  try {
    return usingFile(file, sqlite => {
      if (sqlite.pragma('journal_mode', { simple: true }) === 'wal') return null;
      if (verify && sqlite.pragma('integrity_check', { simple: true }) !== 'ok') return null;
      return sqlite.prepare<[], string>('select name from migrations').pluck().all();
    });
  } catch (error) {
    if (error instanceof Sqlite.SqliteError) return null;
    throw error;
  }
}

async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** `target` appears only once it is whole and on disk. */
async function writeWhole(target: string, fill: (draft: string) => Promise<void>): Promise<void> {
  await mkdir(dirname(target), { recursive: true, mode: 0o700 });
  const draft = `${target}.${randomUUID()}.partial`;
  try {
    await writeFile(draft, '', { mode: 0o600 });
    await fill(draft);
    await flush(draft, 'r+');
    await rename(draft, target);
    if (process.platform !== 'win32') await flush(dirname(target), 'r');
  } finally {
    await rm(draft, { force: true });
  }
}

export async function backup(file: string, dataDir: string): Promise<void> {
  requireSqlite('pg_dump');
  const source = existingDataFile(dataDir);
  const isTaken = existsSync(file) && (await stat(file)).size > 0;
  if (isTaken && !migrationsInBackup(file, { verify: false })) {
    throw new OperatorError(`${file} exists and is not a backup, so it was left alone. Name another file.`);
  }
  await writeWhole(file, async draft => {
    usingFile(source, sqlite => sqlite.prepare('vacuum into ?').run(draft));
    usingFile(draft, markAsBackup);
    if (!migrationsInBackup(draft, { verify: true })) throw new OperatorError(`The data in ${dataDir} is damaged. No backup was written.`);
  });
  process.stdout.write(`Backed up to ${file}${isTaken ? ', in place of the earlier backup' : ''}.\n`);
}

export async function restore(file: string, dataDir: string): Promise<void> {
  requireSqlite('pg_restore');
  const target = dataFileIn(dataDir);
  // A log left from other data would be replayed into the restored file.
  if (existsSync(target) || existsSync(`${target}-wal`))
    throw new OperatorError(`The folder ${dataDir} already holds data. Restore into a new folder.`);
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
  const applied = migrationsInBackup(file, { verify: true });
  if (!applied) throw new OperatorError(`${file} is damaged or is not a backup. Nothing was restored.`);
  pendingMigrations(applied);
  await writeWhole(target, async draft => {
    await copyFile(file, draft);
    // The copy inherits the backup's permissions, and earlier releases did not mark their backups as copies.
    await chmod(draft, 0o600);
    usingFile(draft, markAsBackup);
  });
  process.stdout.write(`Restored ${file} into ${dataDir}.\n`);
}

/** For data that went back in time in a way that the server cannot see, such as a disk's snapshot. */
export async function restored(dataDir: string): Promise<void> {
  const databaseUrl = readDatabaseUrl(process.env);
  if (!databaseUrl) existingDataFile(dataDir);
  const database = await openDatabase({ dataDir, databaseUrl }, upgradeRecords);
  const settle = async (db: Db): Promise<void> => {
    await database.takeRestoreMark(db);
    await settleRestoredData(db);
  };
  await database.write(settle).finally(() => database.close());
  process.stdout.write(`${RESTORE_NOTICE}\n`);
}
