import type { Point } from '@storefront/core/contract/common';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

const PATIENCE_MS = 15_000;

/** Asks for permission, and then for one position. Undefined if the phone cannot tell in time. */
export async function currentPosition(): Promise<Point | 'denied' | undefined> {
  let timer;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const tooSlow = new Promise<undefined>(resolve => (timer = setTimeout(resolve, PATIENCE_MS)));
    const position = await Promise.race([getCurrentPositionAsync({ accuracy: Accuracy.High }), tooSlow]);
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  } catch {
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}
