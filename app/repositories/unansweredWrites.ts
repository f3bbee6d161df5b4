import AsyncStorage from '@react-native-async-storage/async-storage';
import { log } from '../utils/log';

const PREFIX = 'unanswered-write:';

/** A write that was sent, and whose outcome the seller has not been told. */
export interface UnansweredWrite {
  /** The route and its record. */
  target: string;
  /** Its idempotency key. */
  key: string;
  content: string;
  triedAt: number;
}

// A full or broken storage must not stop the write itself.
const warn = (error: unknown): void => log.warn('An unanswered write was not tracked', error);

export const rememberWrite = ({ target, key, content, triedAt }: UnansweredWrite): Promise<void> =>
  AsyncStorage.setItem(PREFIX + key, JSON.stringify({ target, key, content, triedAt })).catch(warn);

export const forgetWrite = ({ key }: UnansweredWrite): Promise<void> => AsyncStorage.removeItem(PREFIX + key).catch(warn);

export async function rememberedWrites(): Promise<UnansweredWrite[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(PREFIX));
  return keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => (text ? JSON.parse(text) : []));
}
