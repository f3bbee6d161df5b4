import { DateTime } from 'luxon';
import type { WeeklyHours } from '../../contract/services';
import { instantsOf } from './dayBounds';
import { addDays } from './days';

/** In epoch milliseconds, without its end. */
export type Span = [from: number, to: number];

export const weekdayOf = (day: string): number => new Date(day).getUTCDay();

/**
 * When the slots of a day and of its two neighbours open and close, in order. One that ends before it starts runs past midnight.
 * Where the clocks go back and a time comes twice, a slot takes in both.
 */
export function slotSpans(slots: readonly WeeklyHours[], day: string, zone: string): Span[] {
  const instantsAt = (date: string, time: string): number[] => instantsOf(DateTime.fromISO(`${date}T${time}`, { zone }));
  const spansOn = (date: string): Span[] =>
    slots
      .filter(slot => slot.weekday === weekdayOf(date))
      .map(({ start, end }) => [Math.min(...instantsAt(date, start)), Math.max(...instantsAt(addDays(date, Number(end < start)), end))]);
  return [-1, 0, 1].flatMap(days => spansOn(addDays(day, days))).sort(([a], [b]) => a - b);
}
