import { EventEmitter } from 'node:events';
import { existsSync, rmSync, statSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { startSlice } from '../timeSlices';
import { commitQueue, type Transact } from './commitQueue';
import type { Database, Db } from './database';
import type { Tables } from './tables';

const MOST_STATEMENTS = 1000;
/** All requests wait for a rebuild, which at this size takes under a tenth of a second. */
const LARGEST_QUICK_REBUILD = 8 * 2 ** 20;

/** Marks a copy of the data, so that a server that is started on it knows that it has gone back in time. */
export const markAsBackup = (sqlite: Sqlite.Database): void => void sqlite.pragma('user_version = 1');

function queriesOn(sqlite: Sqlite.Database): { db: Db; prepare: (sql: string) => Sqlite.Statement } {
  const statements = new Map<string, Sqlite.Statement>();
  function prepare(sql: string): Sqlite.Statement {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= MOST_STATEMENTS) statements.clear();
      statements.set(sql, (statement = sqlite.prepare(sql)));
    }
    return statement;
  }
  return { prepare, db: new Kysely<Tables>({ dialect: new SqliteDialect({ database: { prepare, close: () => void sqlite.close() } }) }) };
}

/** A connection of its own, so that the reading can pause while others write. */
function readApart<T>(file: string, work: (db: Db) => Promise<T>): Promise<T> {
  const { db } = queriesOn(new Sqlite(file, { readonly: true }));
  return db
    .transaction()
    .execute(work)
    .finally(() => db.destroy());
}

/** `secure_delete` misses the stale copies that moving rows between pages leaves behind. Only a rebuild clears those. */
function rebuildFile(sqlite: Sqlite.Database): void {
  try {
    // The copy is as large as the data, so it must not be made in memory.
    sqlite.exec('pragma temp_store = FILE; vacuum');
  } finally {
    sqlite.exec('pragma temp_store = MEMORY; pragma wal_checkpoint(truncate)');
  }
}

export function openSqlite(file: string): Database {
  const sqlite = new Sqlite(file);
  // For a new file. An order fills little more than half of the usual page, and the rest would stay empty.
  sqlite.pragma('page_size = 2048');
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('fullfsync = ON');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  // Savepoints would otherwise spill to a temporary file, and a longer log lets a checkpoint write a busy page once.
  sqlite.pragma('temp_store = MEMORY');
  sqlite.pragma('wal_autocheckpoint = 4000');
  const { db, prepare } = queriesOn(sqlite);
  const run = (statement: string): unknown => prepare(statement).run();

  const transact: Transact = work =>
    db.connection().execute(async connection => {
      // SQLite would go on writing to a deleted file, and all of it would be gone at the next start.
      if (!sqlite.memory && !existsSync(file)) throw new Sqlite.SqliteError('the database file is gone', 'SQLITE_CANTOPEN');
      run('begin immediate');
      try {
        const result = await work(connection, async statement => run(statement));
        run('commit');
        return result;
      } finally {
        if (sqlite.inTransaction) run('rollback');
      }
    });
  const commit = commitQueue(transact);

  const longWrites = new Map<string | undefined, Promise<unknown>>();
  function afterLongWrites<T>(queue: string | undefined, start: () => Promise<T>): Promise<T> {
    const again = (): Promise<T> => afterLongWrites(queue, start);
    return longWrites.get(queue)?.then(again, again) ?? start();
  }
  async function commitParts(part: Parameters<Database['writeInParts']>[0]): Promise<void> {
    // This empty write lets the writes that queued during a part commit now, without waiting for the next part too.
    while (!(await commit(connection => part(connection, startSlice())))) await commit(async () => {});
  }

  const snapshots = new Set<Promise<unknown>>();
  const rebuildMark = `${file}-rebuild`;
  const finishRebuild = (): void => {
    rebuildFile(sqlite);
    rmSync(rebuildMark, { force: true });
  };

  return {
    dialect: 'sqlite',
    db,
    write: (work, queue) => afterLongWrites(queue, () => commit(work)),
    writeInParts: (part, queue) =>
      afterLongWrites(queue, () => {
        const writing = commitParts(part).finally(() => longWrites.delete(queue));
        longWrites.set(queue, writing);
        return writing;
      }),
    snapshot(work) {
      if (sqlite.memory) return db.transaction().execute(work);
      const reading = readApart(file, work).finally(() => snapshots.delete(reading));
      snapshots.add(reading);
      return reading;
    },
    changes: new EventEmitter().setMaxListeners(0),
    announce: async () => {},
    async takeRestoreMark() {
      const isMarked = sqlite.pragma('user_version', { simple: true }) !== 0;
      if (isMarked) sqlite.pragma('user_version = 0');
      return isMarked;
    },
    async scrub({ rebuild }) {
      if (sqlite.memory) return;
      if (rebuild) writeFileSync(rebuildMark, '');
      // Emptying the log blocks until all readers end, and a reader in this same process could then never end.
      while (snapshots.size > 0) await Promise.allSettled(snapshots);
      await db.connection().execute(async () => {
        if (snapshots.size > 0) return;
        sqlite.pragma('wal_checkpoint(truncate)');
        if (rebuild && statSync(file).size <= LARGEST_QUICK_REBUILD) finishRebuild();
      });
    },
    finishScrub: () => db.connection().execute(async () => (existsSync(rebuildMark) ? finishRebuild() : undefined)),
    close: () => db.destroy(),
  };
}
