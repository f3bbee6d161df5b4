import { DateTime, IANAZone } from 'luxon';

export const isTimeZone = (zone: string): boolean => IANAZone.isValidZone(zone);

/** The date, as YYYY-MM-DD, that a store's wall calendar shows at an instant. */
export const storeDay = (instant: string, zone: string): string => DateTime.fromISO(instant, { zone }).toFormat('yyyy-MM-dd');

/** When a store's day starts and when the next one does, in epoch milliseconds. */
export function dayBounds(instant: string, zone: string): [start: number, end: number] {
  const local = DateTime.fromISO(instant, { zone });
  return [local.startOf('day').toMillis(), local.plus({ days: 1 }).startOf('day').toMillis()];
}
