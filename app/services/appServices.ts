import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import { loadAlertMemory, type AlertMemory } from '../repositories/alertMemory';
import { wipeDeviceStorage } from '../repositories/deviceStorage';
import { signedApi, type Api } from './api/api';
import { watchConnection } from './api/connection';
import { crashReports, type CrashReports } from './device/crashReports';
import { longPollPush } from './push/longPollPush';
import type { PushService } from './push/pushService';
import { newReadCache, readAhead, restoreReads, watchWrites } from './api/reads';
import { loadServerAddress, type ServerAddress } from './api/serverAddress';
import { loadSession, type Session } from './api/session';
import { httpTransport } from './api/transport';
import { newWrites, type Writes } from './api/writes';

export interface AppServices {
  alertMemory: AlertMemory;
  api: Api;
  cache: QueryClient;
  crashes: CrashReports;
  push: PushService;
  server: StoreApi<ServerAddress>;
  session: Session;
  writes: Writes;
}

/** Builds every service, once, from what the device has saved. It needs no connection. */
export async function startServices(): Promise<AppServices> {
  const server = await loadServerAddress();
  const serverUrl = (): string => server.getState().url;
  const cache = newReadCache();
  const send = httpTransport(serverUrl, watchConnection(serverUrl));
  const wipe = (): Promise<void> => {
    cache.clear();
    return wipeDeviceStorage();
  };
  const [session, alertMemory] = await Promise.all([loadSession(send, wipe), loadAlertMemory(), restoreReads(cache)]);
  const api = signedApi(send, session);
  // Home is then the first thing drawn, with no spinner before it.
  if (session.state.getState().tokens?.storeId) await readAhead(cache, api, ['GET /stores/:id', 'GET /stores/:id/summary']);

  return {
    alertMemory,
    api,
    cache,
    crashes: crashReports(),
    push: longPollPush(api, watchWrites(cache)),
    server,
    session,
    writes: newWrites(api),
  };
}
