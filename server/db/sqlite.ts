import { EventEmitter } from 'node:events';
import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Database, Db } from './database';
import type { Tables } from './tables';

const MOST_STATEMENTS = 1000;
const MOST_WRITES_PER_COMMIT = 64;

interface Write {
  work: (db: Db) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/** Marks a copy of the data, so that a server that is started on it knows that it has gone back in time. */
export const markAsBackup = (sqlite: Sqlite.Database): void => void sqlite.pragma('user_version = 1');

/** `secure_delete` misses the stale copies that moving rows between pages leaves behind. Only a rebuild clears those. */
function scrub(sqlite: Sqlite.Database, rebuild: boolean): void {
  try {
    // The copy is as large as the data, so it must not be made in memory.
    if (rebuild) sqlite.exec('pragma temp_store = FILE; vacuum');
  } finally {
    sqlite.exec('pragma temp_store = MEMORY; pragma wal_checkpoint(truncate)');
  }
}

export function openSqlite(file: string): Database {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('fullfsync = ON');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  // Savepoints would otherwise spill to a temporary file, and a longer log lets a checkpoint write a busy page once.
  sqlite.pragma('temp_store = MEMORY');
  sqlite.pragma('wal_autocheckpoint = 4000');

  const statements = new Map<string, Sqlite.Statement>();
  function prepare(sql: string): Sqlite.Statement {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= MOST_STATEMENTS) statements.clear();
      statements.set(sql, (statement = sqlite.prepare(sql)));
    }
    return statement;
  }
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: { prepare, close: () => void sqlite.close() } }) });

  /** Runs one write in a savepoint, and returns how to answer it once the batch is on disk. */
  async function attempt(connection: Db, write: Write): Promise<() => void> {
    prepare('savepoint write').run();
    try {
      const result = await write.work(connection);
      return () => write.resolve(result);
    } catch (error) {
      // A full disk makes SQLite undo the whole transaction, and with it the batch's earlier writes.
      if (!sqlite.inTransaction) throw error;
      prepare('rollback to write').run();
      return () => write.reject(error);
    } finally {
      if (sqlite.inTransaction) prepare('release write').run();
    }
  }

  /** A savepoint keeps a copy of each changed page in memory, which for an upgrade is the whole database. */
  async function attemptAlone(connection: Db, write: Write): Promise<() => void> {
    const result = await write.work(connection);
    return () => write.resolve(result);
  }

  // Writes that arrive together share one commit, so that they share its wait for the disk.
  async function commitTogether(connection: Db, batch: Write[]): Promise<(() => void)[]> {
    // SQLite would go on writing to a deleted file, and all of it would be gone at the next start.
    if (!sqlite.memory && !existsSync(file)) throw new Sqlite.SqliteError('the database file is gone', 'SQLITE_CANTOPEN');
    prepare('begin immediate').run();
    try {
      const answers = [];
      for (const write of batch) answers.push(await (batch.length > 1 ? attempt : attemptAlone)(connection, write));
      prepare('commit').run();
      return answers;
    } finally {
      if (sqlite.inTransaction) prepare('rollback').run();
    }
  }

  const waiting: Write[] = [];
  function flush(): void {
    const batch = waiting.splice(0, MOST_WRITES_PER_COMMIT);
    if (waiting.length > 0) setImmediate(flush);
    db.connection()
      .execute(connection => commitTogether(connection, batch))
      .then(
        answers => answers.forEach(answer => answer()),
        (error: unknown) => batch.forEach(write => write.reject(error))
      );
  }

  return {
    dialect: 'sqlite',
    db,
    write: <T>(work: (db: Db) => Promise<T>) =>
      new Promise<T>((resolve, reject) => {
        if (waiting.push({ work, resolve: resolve as Write['resolve'], reject }) === 1) setImmediate(flush);
      }),
    snapshot: work => db.transaction().execute(work),
    changes: new EventEmitter().setMaxListeners(0),
    announce: async () => {},
    async takeRestoreMark() {
      const isMarked = sqlite.pragma('user_version', { simple: true }) !== 0;
      if (isMarked) sqlite.pragma('user_version = 0');
      return isMarked;
    },
    scrub: ({ rebuild }) => db.connection().execute(async () => scrub(sqlite, rebuild)),
    close: () => db.destroy(),
  };
}
