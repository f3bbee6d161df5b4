import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ServerAddress } from './serverAddress';

export const loadServerAddress = async (): Promise<StoreApi<ServerAddress>> => createStore(() => ({ url: location.origin }));
