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
  /**
   * Runs `work` as one transaction, and resolves once it is on disk. `work` awaits nothing but the database.
   * Writes that name the same `queue` wait for each other here, without holding a connection.
   */
  write<T>(work: (db: Db) => Promise<T>, queue?: string): Promise<T>;
  /**
   * For work that may take long, while nothing else in its `queue` runs. `part` is called until it returns true.
   * On SQLite, where all stores wait for one writer, it should return once `isSliceOver`, and each call is a transaction.
   * On PostgreSQL other stores do not wait, so all of it is one part.
   */
  writeInParts(part: (db: Db, isSliceOver: () => boolean) => Promise<boolean>, queue: string): Promise<void>;
  /** Runs `work` on the data as it stood at one instant. Writes go on meanwhile. */
  snapshot<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Emits a store's id, in every server process, when that store has new events. */
  changes: EventEmitter;
  /** Call it inside a write. Once that commits, `changes` emits in the other processes too. */
  announce(db: Db, storeId: string): Promise<void>;
  /** Inside a write: true once, if this data was put back from a backup. */
  takeRestoreMark(db: Db): Promise<boolean>;
  /** Clears deleted rows out of the files, as far as the server can. A `rebuild` that would hold up requests is put off. */
  scrub(options: { rebuild: boolean }): Promise<void>;
  /** Does a rebuild that was put off. It runs at start-up, before any request. */
  finishScrub(): Promise<void>;
  close(): Promise<void>;
}
