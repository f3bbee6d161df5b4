import type { EventEmitter } from 'node:events';
import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;
export type Dialect = 'sqlite' | 'postgres';

/** All that differs between SQLite and PostgreSQL. */
export interface Database {
  dialect: Dialect;
  /** For reads. Inside `write`, use the handle that it passes: on SQLite this one waits for the write to end. */
  db: Db;
  /** Runs `work` as one transaction, and resolves once it is on disk. `work` awaits nothing but the database. */
  write<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Runs `work` on the data as it stood at one instant. Other processes go on writing meanwhile. */
  snapshot<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Emits a store's id, in every server process, when that store has new events. */
  changes: EventEmitter;
  /** Inside a write: has `changes` emit in the other processes once it commits. */
  announce(db: Db, storeId: string): Promise<void>;
  close(): Promise<void>;
}
