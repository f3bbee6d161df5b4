import { v7 as newId } from 'uuid';
import type { StoreEvent } from '@storefront/core/contract/stores';
import type { Moment } from '@storefront/core/rules/orders/orderChange';
import { found } from '@storefront/core/rules/refusal';
import type { Backend } from '../backend';
import type { Db } from '../db/database';
import type { Jobs } from './outbox/jobs';
import { waitOf, type Job } from './outbox/queries';
import { lockStore, type Counters } from './counters';

/** Where a query looks: one store's rows. */
export interface StoreScope {
  db: Db;
  storeId: string;
}

/** One transaction, during which nothing else writes to the store. */
export interface StoreTx extends StoreScope, Moment {
  backend: Backend;
  /** The store's next ledger row number. */
  nextSeq(): number;
  /** Changes to these are saved with the transaction. */
  counters: Counters;
  emit(event: StoreEvent): void;
  /** Has the outbox run a job once this commits, or at `dueAt`. */
  enqueue<Kind extends keyof Jobs>(kind: Kind, payload: Jobs[Kind], dueAt?: string): void;
  /** Has the outbox run a job after `delay` milliseconds, and only once the earlier jobs of the same `queue` are done. */
  enqueueInTurn<Kind extends keyof Jobs>(queue: string, kind: Kind, payload: Jobs[Kind], delay?: number): void;
}

export async function writeStore<T>(backend: Backend, storeId: string, work: (tx: StoreTx) => Promise<T>): Promise<T> {
  const { database } = backend;
  const events: StoreEvent[] = [];
  const jobs: Job[] = [];

  const result = await database.write(async db => {
    const { writes: seq, counters: before } = found(await lockStore(db, storeId), 'store');
    const now = backend.now();
    const addJob = (kind: keyof Jobs, payload: unknown, timing: Pick<Job, 'dueAt' | 'waitingSince' | 'queue'>): void =>
      void jobs.push({ id: newId(), storeId, kind, payload: JSON.stringify(payload), attempts: 0, createdAt: now, turn: seq, ...timing });
    const tx: StoreTx = {
      backend,
      db,
      storeId,
      nextSeq: () => ++tx.counters.lastMove,
      now,
      newId,
      counters: JSON.parse(before),
      emit: event => events.push(event),
      enqueue: (kind, payload, dueAt) =>
        addJob(kind, payload, { queue: null, ...(dueAt ? { dueAt, waitingSince: null } : waitOf(now, 0)) }),
      enqueueInTurn: (queue, kind, payload, delay = 0) => addJob(kind, payload, { queue, ...waitOf(now, delay) }),
    };
    const value = await work(tx);

    const counters = JSON.stringify(tx.counters);
    if (counters !== before) await db.updateTable('storeCounters').set({ counters }).where('storeId', '=', storeId).execute();
    if (jobs.length > 0) await db.insertInto('outbox').values(jobs).execute();
    if (events.length > 0) {
      await db
        .insertInto('storeEvents')
        .values({ storeId, seq, events: JSON.stringify(events) })
        .execute();
      await database.announce(db, storeId);
    }
    return value;
  }, storeId);

  if (events.length > 0) database.changes.emit(storeId);
  for (const { kind, dueAt } of jobs) if (dueAt <= backend.now()) backend.outbox.emit('job', { kind, storeId });
  return result;
}
