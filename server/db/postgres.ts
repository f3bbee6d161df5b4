import { EventEmitter } from 'node:events';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { commitQueue, type QueuedWrite, type Transact } from './commitQueue';
import type { Database, Db } from './database';
import { pipelined } from './pipelined';
import { prepared } from './prepared';
import type { Tables } from './tables';

const CHANNEL = 'store_changes';
const RECONNECT_MS = 1000;
/** Longer than on SQLite, since only the store's own writes wait meanwhile. */
const SLICE_MS = 60;
const CONNECTION = { connectionTimeoutMillis: 8000, keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

// Amounts stay under 2^53, so 64-bit columns and their sums are exact as numbers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Relays the other processes' announcements to `changes`, until the returned function is called. */
function relayChanges(connectionString: string, changes: EventEmitter): () => Promise<void> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  function listen(): void {
    const listener = (client = new pg.Client({ connectionString, ...CONNECTION }));
    const drop = (): void => void listener.end();
    listener.on('notification', ({ payload }) => changes.emit(payload ?? ''));
    listener.on('error', drop).once('end', () => {
      if (!isStopped) retry = setTimeout(listen, RECONNECT_MS);
    });
    listener
      .connect()
      .then(() => listener.query(`listen ${CHANNEL}`))
      // Anything announced while no one listened is found by looking again.
      .then(() => changes.eventNames().forEach(storeId => changes.emit(storeId)), drop);
  }

  listen();
  return () => {
    isStopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

/** A restore makes every table anew, under another id or in another cluster. The data remembers where it last was. */
async function takeRestoreMark(db: Db): Promise<boolean> {
  const here = sql<string>`(select system_identifier || '/' || '"dataPlace"'::regclass::oid from pg_control_system())`;
  const moved = await db.updateTable('dataPlace').set({ place: here }).where('place', 'not in', [here, '']).executeTakeFirst();
  await db.updateTable('dataPlace').set({ place: here }).where('place', '=', '').execute();
  return moved.numUpdatedRows > 0;
}

const notify = prepared((db, storeId: string) => db.selectNoFrom(sql`pg_notify(${CHANNEL}, ${storeId})`.as('sent')));

export function openPostgres(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    ...CONNECTION,
    pipeline: true,
    // A process that hangs or is cut off in mid-transaction would otherwise keep its store locked for the others.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection fails the query that uses it. With no listener, its error event would also end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: pipelined(pool) }) });
  const changes = new EventEmitter().setMaxListeners(0);
  const stopRelay = relayChanges(connectionString, changes);
  const transact: Transact = work => db.transaction().execute(tx => work(tx, statement => sql.raw(statement).execute(tx)));
  const queues = new Map<string, QueuedWrite>();
  function write<T>(work: (db: Db) => Promise<T>, queue?: string): Promise<T> {
    if (!queue) return transact(work);
    const commit = queues.get(queue) ?? commitQueue(transact, { turnMs: SLICE_MS, onEmpty: () => queues.delete(queue) });
    queues.set(queue, commit);
    return commit(work);
  }
  return {
    dialect: 'postgres',
    db,
    write,
    writeInParts: (part, queue) =>
      write(async tx => {
        while (!(await part(tx, () => false)));
      }, queue),
    snapshot: work => db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    changes,
    announce: async (tx, storeId) => void (await notify(tx, storeId)),
    takeRestoreMark,
    // Autovacuum does this, in its own time.
    scrub: async () => {},
    finishScrub: async () => {},
    close: async () => void (await Promise.all([stopRelay(), db.destroy()])),
  };
}
