import type { Backend } from '../../backend';
import { later, MINUTE, SECOND } from '../../time';
import type { Tables } from '../../db/tables';
import { JOB_HANDLERS } from './handlers';
import type { JobHandler, Jobs } from './jobs';

type Kind = keyof Jobs;
type Job = Tables['outbox'];

const KINDS = Object.keys(JOB_HANDLERS) as Kind[];
const JOBS_AT_ONCE = 16;
const LONGEST_BACKOFF = 5 * MINUTE;
/** A running job renews its lease. If its process dies, another takes the job when the lease runs out. */
const LEASE = 10 * SECOND;

async function claim({ database, now }: Backend, kind: Kind): Promise<Job[]> {
  const due = await database.db
    .selectFrom('outbox')
    .select('id')
    .where('kind', '=', kind)
    .where('dueAt', '<=', now())
    .orderBy('dueAt')
    .limit(JOBS_AT_ONCE)
    .execute();
  if (due.length === 0) return [];
  const ids = due.map(job => job.id);
  return database.write(db =>
    db
      .updateTable('outbox')
      .set(eb => ({ dueAt: later(now(), LEASE), attempts: eb('attempts', '+', 1) }))
      .where('id', 'in', ids)
      // Another process may have claimed some since the read.
      .where('dueAt', '<=', now())
      .returningAll()
      .execute()
  );
}

async function run(backend: Backend, job: Job): Promise<void> {
  const { database, now, print } = backend;
  const postpone = (delay: number): Promise<unknown> =>
    database.write(db =>
      db
        .updateTable('outbox')
        .set({ dueAt: later(now(), delay) })
        .where('id', '=', job.id)
        .execute()
    );
  const renewal = setInterval(() => postpone(LEASE).catch(() => print(`The lease of a ${job.kind} job was not renewed.`)), LEASE / 3);
  try {
    await (JOB_HANDLERS[job.kind as Kind] as JobHandler<Kind>)(backend, job.storeId, JSON.parse(job.payload));
    await database.write(db => db.deleteFrom('outbox').where('id', '=', job.id).execute());
  } catch (error) {
    // The message may quote an address, so only the error's code is shown.
    const { code, name } = error as NodeJS.ErrnoException;
    print(`A ${job.kind} job failed (${code ?? name}) and will be tried again.`);
    await postpone(Math.min(2 ** (job.attempts - 1) * SECOND, LONGEST_BACKOFF));
  } finally {
    clearInterval(renewal);
  }
}

async function runKind(backend: Backend, kind: Kind): Promise<void> {
  while (!backend.stopping.signal.aborted) {
    const jobs = await claim(backend, kind);
    if (jobs.length === 0) return;
    await Promise.all(jobs.map(job => run(backend, job)));
  }
}

/** Runs every job that is due. Tests that own the clock call this in place of `startOutbox`. */
export async function runDueJobs(backend: Backend): Promise<void> {
  for (const kind of KINDS) await runKind(backend, kind);
}

/** Works the outbox until the returned function is called. Each kind has its own lane, so a dead mail server never holds up a refund. */
export function startOutbox(backend: Backend): () => Promise<unknown> {
  const lanes = new Map<Kind, Promise<void>>();
  const wake = (kind: Kind): void => {
    if (lanes.has(kind)) return;
    const lane = runKind(backend, kind).catch(() => backend.print('The outbox cannot reach the database, and will try again.'));
    lanes.set(
      kind,
      lane.finally(() => lanes.delete(kind))
    );
  };
  const timer = setInterval(() => KINDS.forEach(wake), SECOND);
  backend.outbox.on('job', wake);
  return () => {
    clearInterval(timer);
    backend.outbox.off('job', wake);
    return Promise.all(lanes.values());
  };
}
