import type { WeeklyHours } from '@storefront/core/contract/services';
import { clockTimeAt, minutesIntoDay } from '@storefront/core/rules/time/clockTime';
import { CLASH, mergeEdits, type Merge } from './mergeEdits';

/** The slots that share their times, which is how a seller thinks of them. Times are minutes after midnight. */
export interface Hours {
  weekdays: number[];
  start: number | null;
  end: number | null;
}

/** What a new service starts with. */
export const OFFICE_HOURS: Hours[] = [{ weekdays: [1, 2, 3, 4, 5], start: 9 * 60, end: 17 * 60 }];

export function hoursOf(slots: WeeklyHours[]): Hours[] {
  const hours = new Map<string, Hours>();
  for (const { weekday, start, end } of slots) {
    const weekdays = [...new Set([...(hours.get(start + end)?.weekdays ?? []), weekday])].sort();
    hours.set(start + end, { weekdays, start: minutesIntoDay(start), end: minutesIntoDay(end) });
  }
  return [...hours.values()];
}

export const slotsOf = (hours: Hours[]): WeeklyHours[] =>
  hours.flatMap(({ weekdays, start, end }) =>
    weekdays.map(weekday => ({ weekday, start: clockTimeAt(Number(start)), end: clockTimeAt(Number(end)) }))
  );

/** Each slot under its weekday and its place in that day. */
function byPlace(hours: Hours[]): Record<string, WeeklyHours> {
  const slots = slotsOf(hours).sort((a, b) => a.weekday - b.weekday || a.start.localeCompare(b.start));
  const firstOn = (weekday: number): number => slots.findIndex(slot => slot.weekday === weekday);
  return Object.fromEntries(slots.map((slot, index) => [`${slot.weekday}/${index - firstOn(slot.weekday)}`, slot]));
}

/** Keeps both edits, unless they change the same time of the same day. */
export const mergeHours: Merge<Hours[]> = (before, mine, theirs) => {
  const my = byPlace(mine);
  const merged = mergeEdits(byPlace(before), my, byPlace(theirs));
  if (merged === CLASH) return CLASH;
  // A later opening and an earlier closing must not add up to a night shift.
  const isOvernight = ({ start, end }: WeeklyHours): boolean => end <= start;
  const crossesMidnightNow = Object.entries(merged).some(([place, slot]) => isOvernight(slot) !== isOvernight(my[place] ?? slot));
  return crossesMidnightNow ? CLASH : hoursOf(Object.values(merged));
};
