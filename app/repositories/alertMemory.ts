import AsyncStorage from '@react-native-async-storage/async-storage';
import { MOST_ALERTS } from '@storefront/core/rules/orders/alerts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { log } from '../utils/log';

const KEY = 'alerts';
const MOST_REMEMBERED = 5 * MOST_ALERTS;

interface Remembered {
  /** The keys of the alerts that were seen on this device, newest first. */
  seen: string[];
  keepsScreenOn: boolean;
}

export type AlertMemory = StoreApi<Remembered>;

/** If the storage cannot be read, every alert shows again, since an alert too many is better than one missed. */
export async function loadAlertMemory(): Promise<AlertMemory> {
  const saved: Partial<Remembered> = await AsyncStorage.getItem(KEY)
    .then(text => JSON.parse(text ?? '{}'))
    .catch(() => ({}));
  const memory = createStore<Remembered>(() => ({ seen: [], keepsScreenOn: true, ...saved }));
  memory.subscribe(state => AsyncStorage.setItem(KEY, JSON.stringify(state)).catch(error => log.warn('Alerts were not saved', error)));
  return memory;
}

export function markSeen(memory: AlertMemory, keys: string[]): void {
  if (keys.length === 0) return;
  memory.setState(({ seen }) => ({ seen: [...new Set([...keys, ...seen])].slice(0, MOST_REMEMBERED) }));
}
