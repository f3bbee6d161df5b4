import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@storefront/core/rules/time/durations';
import type { Backend } from '../../backend';
import { storageProblem } from '../../db/problems';
import { TryLater, type JobHandler, type JobHandlers, type Jobs } from './jobs';
import { claimJobs, deleteJob, dueLanes, followClockBack, LEASE, postponeJob, type Job, type Lane } from './queries';

const JOBS_PER_LANE = 16;
const LONGEST_BACKOFF = 5 * MINUTE;
const SHUTDOWN_GRACE = 15 * SECOND;

interface OpenLane extends Lane {
  running: Set<string>;
  isClaiming: boolean;
  mayHaveMore: boolean;
}

function failureOf(error: Error): string {
  const outage = error instanceof TryLater ? error.message : storageProblem(error);
  return outage ? `(${outage})` : `\n${error.stack}`;
}

async function run(backend: Backend, handlers: JobHandlers, job: Job): Promise<void> {
  const { database, print } = backend;
  const name = `The ${job.kind} job ${job.id}`;
  const renew = (): void => void postponeJob(backend, job.id, LEASE).catch(() => print(`${name} could not renew its lease.`));
  const renewal = setInterval(renew, LEASE / 3).unref();
  try {
    await (handlers[job.kind as keyof Jobs] as JobHandler<keyof Jobs>)(backend, job.storeId, JSON.parse(job.payload), job);
    await database.write(db => deleteJob(db, job.id));
  } catch (error) {
    print(`${name} failed and will be tried again. ${failureOf(error as Error)}`);
    await postponeJob(backend, job.id, Math.min(2 ** (job.attempts - 1) * SECOND, LONGEST_BACKOFF));
  } finally {
    clearInterval(renewal);
  }
}

/** Each store has a lane for each kind of job, and a job that ends frees its place at once. So a slow job holds up no other. */
function openOutbox(backend: Backend, handlers: JobHandlers): { sweep(): void; finish(): Promise<void> } {
  const lanes = new Map<string, OpenLane>();
  const underWay = new Set<Promise<unknown>>();

  function track(work: Promise<unknown>): void {
    const tracked = work
      .catch((error: Error) => backend.print(`The outbox failed and will try again. ${failureOf(error)}`))
      .finally(() => underWay.delete(tracked));
    underWay.add(tracked);
  }

  function start(lane: OpenLane, job: Job): void {
    // A job that still runs here is claimed again if the clock is set past its lease.
    if (lane.running.has(job.id)) return;
    lane.running.add(job.id);
    const freePlace = (): void => {
      lane.running.delete(job.id);
      wake(lane);
    };
    track(run(backend, handlers, job).finally(freePlace));
  }

  async function fill(key: string, lane: OpenLane): Promise<void> {
    lane.isClaiming = true;
    try {
      while (lane.mayHaveMore && lane.running.size < JOBS_PER_LANE && !backend.stopping.signal.aborted) {
        lane.mayHaveMore = false;
        for (const job of await claimJobs(backend, lane, JOBS_PER_LANE - lane.running.size)) start(lane, job);
      }
    } finally {
      lane.isClaiming = false;
      if (lane.running.size === 0) lanes.delete(key);
    }
  }

  function wake({ kind, storeId }: Lane): void {
    const key = `${kind} ${storeId}`;
    const lane = lanes.get(key) ?? { kind, storeId, running: new Set(), isClaiming: false, mayHaveMore: true };
    lanes.set(key, lane);
    lane.mayHaveMore = true;
    if (!lane.isClaiming) track(fill(key, lane));
  }

  async function sweep(): Promise<void> {
    await followClockBack(backend);
    for (const lane of await dueLanes(backend, Object.keys(handlers))) wake(lane);
  }

  backend.outbox.on('job', wake);
  let sweeping: Promise<void> | undefined;
  return {
    sweep() {
      if (sweeping) return;
      sweeping = sweep().finally(() => (sweeping = undefined));
      track(sweeping);
    },
    async finish() {
      while (underWay.size > 0) await Promise.all(underWay);
      backend.outbox.off('job', wake);
    },
  };
}

/** Runs every job that is due. Tests that own the clock call this in place of `startOutbox`. */
export function runDueJobs(backend: Backend, handlers: JobHandlers): Promise<void> {
  const outbox = openOutbox(backend, handlers);
  outbox.sweep();
  return outbox.finish();
}

/** Works the outbox until the returned function is called. A job that outlasts the grace is tried again after the next start. */
export function startOutbox(backend: Backend, handlers: JobHandlers): () => Promise<void> {
  const outbox = openOutbox(backend, handlers);
  outbox.sweep();
  const timer = setInterval(() => outbox.sweep(), SECOND);
  return () => {
    clearInterval(timer);
    return Promise.race([outbox.finish(), sleep(SHUTDOWN_GRACE, undefined, { ref: false })]);
  };
}
