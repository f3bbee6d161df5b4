import AsyncStorage from '@react-native-async-storage/async-storage';
import { log } from '../utils/log';

const KEY = 'awaited-code';
const CODE_LIFE_MS = 10 * 60_000;

/** The seller leaves for their mail app at this step, and a phone may close the page or the app meanwhile. */
export function rememberAwaitedCode(email: string | null): void {
  const saving = email === null ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, JSON.stringify({ email, sentAt: Date.now() }));
  saving.catch(error => log.warn('The sign-in step could not be saved', error));
}

/** The address whose code was asked for here and still works. */
export async function awaitedCodeAddress(): Promise<string | undefined> {
  const saved = JSON.parse((await AsyncStorage.getItem(KEY).catch(() => null)) ?? 'null') as { email: string; sentAt: number } | null;
  return saved && Date.now() - saved.sentAt < CODE_LIFE_MS ? saved.email : undefined;
}
