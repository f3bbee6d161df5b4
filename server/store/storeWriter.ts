import { v7 as newId } from 'uuid';
import type { ShopStore, StoreEvent } from '@storefront/core/contract/stores';
import type { Moment } from '@storefront/core/rules/orders/orderChange';
import { found } from '@storefront/core/rules/refusal';
import type { Backend } from '../backend';
import { leaveNote, noteOfCommit, type CommitNote } from '../db/commitQueue';
import type { Db } from '../db/database';
import { preparedInsert } from '../db/prepared';
import type { Jobs } from './outbox/jobs';
import { waitOf, type Job } from './outbox/queries';
import { lockStore, saveTally, type Counters, type Tally } from './counters';
import { feedRowOf, saveFeed, type FeedRow } from './feed';

/** Where a query looks: one store's rows. */
export interface StoreScope {
  db: Db;
  storeId: string;
  /** What the store's writer has read. Nobody else can change it before the commit. */
  known?: { store?: ShopStore };
}

/** A store at one instant, as a request or a transaction sees it. */
export interface StoreReader extends StoreScope {
  backend: Backend;
  now: string;
}

export const readerOf = (backend: Backend, storeId: string): StoreReader => ({
  backend,
  db: backend.database.db,
  storeId,
  now: backend.now(),
});

/** One transaction, during which nothing else writes to the store. */
export interface StoreTx extends StoreReader, Moment {
  /** The store's next ledger row number. */
  nextSeq(): number;
  /** Changes to these are saved with the transaction. */
  counters: Counters;
  emit(event: StoreEvent): void;
  /** Has the outbox run a job once this commits, or at `dueAt`. */
  enqueue<Kind extends keyof Jobs>(kind: Kind, payload: Jobs[Kind], dueAt?: string): void;
  /** Has the outbox run a job after `delay` milliseconds, and only once the earlier jobs of the same `queue` are done. */
  enqueueInOrder<Kind extends keyof Jobs>(queue: string, kind: Kind, payload: Jobs[Kind], delay?: number): void;
}

/** What the process's listeners are told once a write is on disk. */
interface News {
  hasEvents: boolean;
  jobs: Job[];
}

/** A store's writes that share a commit lock it once, hand this on, and save it once. */
interface Turn extends Tally, Pick<StoreScope, 'known'> {
  feed?: FeedRow[];
}

const insertJobs = preparedInsert('outbox');

async function endTurn({ backend, db, storeId }: StoreTx, { writes, counters, feed = [] }: Turn): Promise<void> {
  await saveTally(db, storeId, { writes, counters });
  if (feed.length === 0) return;
  await saveFeed(db, storeId, feed);
  await backend.database.announce(db, storeId);
}

/** A store without counters takes no further write, not even in this commit. */
export async function endWrites(db: Db, storeId: string): Promise<void> {
  await db.deleteFrom('storeCounters').where('storeId', '=', storeId).execute();
  leaveNote(db, storeId, undefined);
}

async function asWriter<T>(
  { backend, db, storeId }: Pick<StoreTx, 'backend' | 'db' | 'storeId'>,
  news: News,
  work: (tx: StoreTx) => Promise<T>
): Promise<T> {
  const turn: Turn = (noteOfCommit(db, storeId) as (CommitNote & Turn) | undefined) ?? found(await lockStore(db, storeId), 'store');
  const seq = turn.writes + 1;
  const now = backend.now();
  const events: StoreEvent[] = [];
  const jobs: Job[] = [];
  const addJob = (kind: keyof Jobs, payload: unknown, timing: Pick<Job, 'dueAt' | 'waitingSince' | 'queue'>): void =>
    void jobs.push({ id: newId(), storeId, kind, payload: JSON.stringify(payload), attempts: 0, createdAt: now, turn: seq, ...timing });
  const tx: StoreTx = {
    backend,
    db,
    storeId,
    nextSeq: () => ++tx.counters.lastMove,
    now,
    newId,
    known: { ...turn.known },
    counters: { ...turn.counters },
    emit: event => events.push(event),
    enqueue: (kind, payload, dueAt) => addJob(kind, payload, { queue: null, ...(dueAt ? { dueAt, waitingSince: null } : waitOf(now, 0)) }),
    enqueueInOrder: (queue, kind, payload, delay = 0) => addJob(kind, payload, { queue, ...waitOf(now, delay) }),
  };
  const value = await work(tx);

  if (jobs.length > 0) await insertJobs(db, jobs);
  const feed = events.length > 0 ? [...(turn.feed ?? []), feedRowOf(seq, events, now)] : turn.feed;
  const next = { writes: seq, counters: tx.counters, known: tx.known, feed };
  leaveNote(db, storeId, { save: () => endTurn(tx, next), ...next });
  news.hasEvents ||= events.length > 0;
  news.jobs.push(...jobs);
  return value;
}

function tell({ database, outbox, now }: Backend, storeId: string, { hasEvents, jobs }: News): void {
  if (hasEvents) database.changes.emit(storeId);
  for (const { kind, dueAt } of jobs) if (dueAt <= now()) outbox.emit('job', { kind, storeId });
}

export async function writeStore<T>(backend: Backend, storeId: string, work: (tx: StoreTx) => Promise<T>): Promise<T> {
  const news = { hasEvents: false, jobs: [] };
  const result = await backend.database.write(db => asWriter({ backend, db, storeId }, news, work), storeId);
  tell(backend, storeId, news);
  return result;
}

/**
 * For work over many orders. Where `work` yields, what it has done so far may be committed, so that other stores can write too.
 * It stays the store's only writer throughout. A failure keeps the earlier parts, so it has to refuse before its first yield.
 * `endPart` runs last in each transaction, with what `work` last yielded or returned.
 */
export async function writeStoreInParts<Progress, T>(
  backend: Backend,
  storeId: string,
  work: (tx: StoreTx) => AsyncGenerator<Progress, T>,
  endPart?: (db: Db, step: IteratorResult<Progress, T>) => Promise<void>
): Promise<T> {
  const news = { hasEvents: false, jobs: [] };
  // `work` keeps one `tx` across all parts, so each part copies its own transaction into this object.
  const shared = {} as StoreTx;
  const steps = work(shared);
  let step: IteratorResult<Progress, T> | undefined;
  async function part(tx: StoreTx, isSliceOver: () => boolean): Promise<boolean> {
    Object.assign(shared, tx);
    do step = await steps.next();
    while (!step.done && !isSliceOver());
    await endPart?.(tx.db, step);
    return step.done === true;
  }
  await backend.database
    .writeInParts((db, isSliceOver) => asWriter({ backend, db, storeId }, news, tx => part(tx, isSliceOver)), storeId)
    .finally(() => tell(backend, storeId, news));
  return step?.value as T;
}
