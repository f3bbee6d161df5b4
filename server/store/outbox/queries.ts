import { sql } from 'kysely';
import { later, SECOND } from '@storefront/core/rules/time/durations';
import type { Backend } from '../../backend';
import { prepared } from '../../db/prepared';
import type { Tables } from '../../db/tables';

export type Job = Tables['outbox'];
export type Lane = Pick<Job, 'kind' | 'storeId'>;

/** A running job renews its lease. If its process dies, another takes the job when the lease runs out. */
export const LEASE = 10 * SECOND;

const IS_FIRST_IN_QUEUE = sql<boolean>`not exists (
  select 1 from outbox earlier where earlier.queue = outbox.queue and earlier.turn < outbox.turn)`;

export const waitOf = (now: string, delay: number): Pick<Job, 'dueAt' | 'waitingSince'> => ({
  dueAt: later(now, delay),
  waitingSince: now,
});

export function dueLanes({ database, now }: Backend, kinds: string[]): Promise<Lane[]> {
  return database.db
    .selectFrom('outbox')
    .select(['kind', 'storeId'])
    .distinct()
    .where('kind', 'in', kinds)
    .where('dueAt', '<=', now())
    .execute();
}

const dueJobs = prepared((db, { kind, storeId }: Lane, now: string, most: number) =>
  db
    .selectFrom('outbox')
    .select('id')
    .where('storeId', '=', storeId)
    .where('kind', '=', kind)
    .where('dueAt', '<=', now)
    .where(IS_FIRST_IN_QUEUE)
    .orderBy('dueAt')
    .limit(most)
);

export const deleteJob = prepared((db, id: string) => db.deleteFrom('outbox').where('id', '=', id));

export async function claimJobs({ database, now }: Backend, { kind, storeId }: Lane, most: number): Promise<Job[]> {
  const due = await dueJobs(database.db, { kind, storeId }, now(), most);
  if (due.length === 0) return [];
  const ids = due.map(job => job.id);
  return database.write(db =>
    db
      .updateTable('outbox')
      .set(eb => ({ ...waitOf(now(), LEASE), attempts: eb('attempts', '+', 1) }))
      .where('id', 'in', ids)
      // Another process may have claimed some since the read.
      .where('dueAt', '<=', now())
      .returningAll()
      .execute()
  );
}

export async function postponeJob({ database, now }: Backend, id: string, delay: number): Promise<void> {
  await database.write(db => db.updateTable('outbox').set(waitOf(now(), delay)).where('id', '=', id).execute());
}

/** A wait that began in the future shows that the clock was set back, so it begins again from now. */
export async function followClockBack({ database, now }: Backend): Promise<void> {
  const stalled = await database.db
    .selectFrom('outbox')
    .select(['id', 'dueAt', 'waitingSince'])
    .where('waitingSince', '>', now())
    .execute();
  if (stalled.length === 0) return;
  await database.write(async db => {
    for (const { id, dueAt, waitingSince } of stalled) {
      const wait = waitOf(now(), Date.parse(dueAt) - Date.parse(waitingSince ?? dueAt));
      await db.updateTable('outbox').set(wait).where('id', '=', id).where('dueAt', '=', dueAt).execute();
    }
  });
}
