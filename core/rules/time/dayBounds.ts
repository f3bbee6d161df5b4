import { DateTime } from 'luxon';

/** When a clock shows a time, in epoch milliseconds: once, or twice where the clocks go back. */
export const instantsOf = (local: DateTime): number[] => local.getPossibleOffsets().map(reading => reading.toMillis());

/** Where the clocks go back to midnight, as in Havana, the day starts at the first of its two midnights. */
const firstInstantOf = (local: DateTime): number => Math.min(...instantsOf(local.startOf('day')));

/** When a store's day starts and when the next one does, in epoch milliseconds. It takes a date, or any instant of the day. */
export function dayBounds(day: string, zone: string): [start: number, end: number] {
  const local = DateTime.fromISO(day, { zone }).startOf('day');
  return [firstInstantOf(local), firstInstantOf(local.plus({ days: 1 }))];
}
