import { setMaxListeners } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { MINUTE, SECOND } from '@storefront/core/rules/time/durations';
import { openBackend, type Backend } from './backend';
import { finishErasing } from './db/eraseStore';
import { sweepExpired } from './store/sweep';
import { upgradeRecords } from './features/upgrade';
import { JOB_HANDLERS } from './features/jobs';
import { startOutbox } from './store/outbox/worker';
import { buildApp } from './app';
import { OperatorError } from './operatorError';
import type { Settings } from './settings';
import { RESTORE_NOTICE, settleRestoredData } from './store/afterRestore';

const SHUTDOWN_GRACE = 15 * SECOND;

export interface RunningServer {
  app: FastifyInstance;
  backend: Backend;
  url: string;
  /** Finishes open requests and running jobs, then closes the database. */
  stop(): Promise<void>;
}

interface StartOptions {
  background?: boolean;
  /** Runs before the server listens. */
  prepare?(app: FastifyInstance, backend: Backend): Promise<void>;
}

function startBackgroundWork(backend: Backend): () => Promise<unknown> {
  const stopOutbox = startOutbox(backend, JOB_HANDLERS);
  const sweeper = setInterval(() => sweepExpired(backend).catch(() => backend.print('Expired rows were not swept.')), 10 * MINUTE);
  return () => {
    clearInterval(sweeper);
    return stopOutbox();
  };
}

async function noticeRestore({ database, print }: Backend): Promise<void> {
  const isRestored = await database.write(async db => {
    const isMarked = await database.takeRestoreMark(db);
    if (isMarked) await settleRestoredData(db);
    return isMarked;
  });
  if (isRestored) print(RESTORE_NOTICE);
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  await app.ready();
  await app.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    if (code === 'EADDRINUSE') throw new OperatorError(`Port ${port} is in use. Stop what uses it, or choose another with --port.`);
    throw new OperatorError(`Cannot listen on ${host}, port ${port} (${code}). Check --host and --port.`);
  });
  return `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

/** A kept-alive connection would hold the server open after its last answer, and a stalled upload for minutes. */
async function finishRequests(app: FastifyInstance): Promise<void> {
  const reaper = setInterval(() => app.server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE);
  await app.close();
  clearInterval(reaper);
  clearTimeout(deadline);
}

export async function startServer(
  settings: Settings,
  replacements?: Partial<Backend>,
  { background = true, prepare }: StartOptions = {}
): Promise<RunningServer> {
  const backend = await openBackend(settings, upgradeRecords, replacements);
  await noticeRestore(backend);
  await finishErasing(backend.database).catch(({ code }: NodeJS.ErrnoException) => {
    backend.print(`Traces of a deleted store may remain in the data (${code}).`);
  });
  // Every waiting phone listens for the shutdown.
  setMaxListeners(0, backend.stopping.signal);
  const app = buildApp(backend);
  await prepare?.(app, backend);
  const url = await listen(app, settings).catch(async (error: unknown) => {
    await backend.database.close();
    throw error;
  });
  backend.publicUrl ||= url;
  const stopBackgroundWork = background ? startBackgroundWork(backend) : undefined;
  return {
    app,
    backend,
    url,
    async stop() {
      backend.stopping.abort();
      await Promise.all([finishRequests(app), stopBackgroundWork?.()]);
      backend.mailer?.close();
      await backend.database.close();
    },
  };
}
