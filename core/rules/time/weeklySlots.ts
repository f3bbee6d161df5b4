import { DateTime } from 'luxon';
import type { WeeklyHours } from '../../contract/services';

/** In epoch milliseconds, without its end. */
export type Span = [from: number, to: number];

export const dayAfter = (day: string, days: number): string => new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);

export const weekdayOf = (day: string): number => new Date(day).getUTCDay();

/**
 * When the slots of a day and of its two neighbours open and close, in order. One that ends before it starts runs past midnight.
 * Where the clocks go back and a time comes twice, a slot takes in both.
 */
export function slotSpans(slots: readonly WeeklyHours[], day: string, zone: string): Span[] {
  const instantsAt = (date: string, time: string): number[] =>
    DateTime.fromISO(`${date}T${time}`, { zone })
      .getPossibleOffsets()
      .map(reading => reading.toMillis());
  const spansOn = (date: string): Span[] =>
    slots
      .filter(slot => slot.weekday === weekdayOf(date))
      .map(({ start, end }) => [Math.min(...instantsAt(date, start)), Math.max(...instantsAt(dayAfter(date, Number(end < start)), end))]);
  return [-1, 0, 1].flatMap(days => spansOn(dayAfter(day, days))).sort(([a], [b]) => a - b);
}
