import { setMaxListeners } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { openBackend, type Backend } from './backend';
import { sweepExpired } from './features/accounts/sweep';
import { startOutbox } from './features/outbox/worker';
import { buildApp } from './http/app';
import type { Settings } from './settings';
import { MINUTE } from './time';

export interface RunningServer {
  app: FastifyInstance;
  backend: Backend;
  url: string;
  /** Finishes open requests and running jobs, then closes the database. */
  stop(): Promise<void>;
}

function startBackgroundWork(backend: Backend): () => Promise<unknown> {
  const stopOutbox = startOutbox(backend);
  const sweeper = setInterval(() => sweepExpired(backend).catch(() => backend.print('Expired rows were not swept.')), 10 * MINUTE);
  return () => {
    clearInterval(sweeper);
    return stopOutbox();
  };
}

export async function startServer(settings: Settings, replacements?: Partial<Backend>, { background = true } = {}): Promise<RunningServer> {
  const backend = await openBackend(settings, replacements);
  // Every waiting phone listens for the shutdown.
  setMaxListeners(0, backend.stopping.signal);
  const app = await buildApp(backend);
  await app.listen({ host: settings.host, port: settings.port });
  const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
  const url = `http://${host}:${(app.server.address() as AddressInfo).port}`;
  backend.publicUrl ||= url;
  const stopBackgroundWork = background ? startBackgroundWork(backend) : undefined;
  return {
    app,
    backend,
    url,
    async stop() {
      backend.stopping.abort();
      await Promise.all([app.close(), stopBackgroundWork?.()]);
      backend.mailer?.close();
      await backend.database.close();
    },
  };
}
