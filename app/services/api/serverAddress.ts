import { createStore, type StoreApi } from 'zustand/vanilla';
import { secrets } from '../../repositories/secrets';

const KEY = 'server-address';

export interface ServerAddress {
  /** Such as https://shop.example.com, with no slash at the end. Empty until the seller gives one. */
  url: string;
  /** Missing on the web, where the app belongs to the server that sent it. */
  change?: (url: string) => Promise<void>;
}

export async function loadServerAddress(): Promise<StoreApi<ServerAddress>> {
  const url = (await secrets.getItem(KEY).catch(() => null)) ?? process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ?? '';
  return createStore<ServerAddress>(set => ({
    url,
    async change(url) {
      await secrets.setItem(KEY, url);
      set({ url });
    },
  }));
}
