import { DateTime } from 'luxon';

/** When a store's day starts and when the next one does, in epoch milliseconds. */
export function dayBounds(instant: string, zone: string): [start: number, end: number] {
  const local = DateTime.fromISO(instant, { zone });
  return [local.startOf('day').toMillis(), local.plus({ days: 1 }).startOf('day').toMillis()];
}
