import { DateTime } from 'luxon';
import type { ShopService, WeeklyHours } from '../../contract/services';
import { storeDay } from '../time/calendar';

/** From `start` up to, but not including, `end`. */
export interface Period {
  start: string;
  end: string;
}

type Terms = Pick<ShopService, 'capacity' | 'bufferMin'>;
type Span = [from: number, to: number];

const MINUTE = 60_000;
const OFFER_EVERY = 15 * MINUTE;

const isoOf = (milliseconds: number): string => new Date(milliseconds).toISOString();
const spanOf = ({ start, end }: Period, bufferMin = 0): Span => [Date.parse(start), Date.parse(end) + bufferMin * MINUTE];

export const periodFrom = (start: string, minutes: number): Period => ({ start, end: isoOf(Date.parse(start) + minutes * MINUTE) });
export const minutesOf = ({ start, end }: Period): number => (Date.parse(end) - Date.parse(start)) / MINUTE;

/** When a day's slots open and close. Where the clocks go back and a time comes twice, a slot takes in both. */
function openSpans(slots: readonly WeeklyHours[], day: string, zone: string): Span[] {
  const weekday = new Date(day).getUTCDay();
  const instantsAt = (time: string): number[] =>
    DateTime.fromISO(`${day}T${time}`, { zone })
      .getPossibleOffsets()
      .map(reading => reading.toMillis());
  return slots
    .filter(slot => slot.weekday === weekday)
    .map(slot => [Math.min(...instantsAt(slot.start)), Math.max(...instantsAt(slot.end))]);
}

/** Whether a booking lies inside one weekly slot, by the store's clock. Its buffer may run past the slot. */
export function fitsSlot(slots: readonly WeeklyHours[], booking: Period, zone: string): boolean {
  const [from, to] = spanOf(booking);
  return openSpans(slots, storeDay(booking.start, zone), zone).some(([opens, closes]) => opens <= from && to <= closes);
}

function firstExcess(spans: Span[], most: number): number | null {
  const edges = spans.flatMap(([from, to]) => [
    { at: from, change: 1 },
    { at: to, change: -1 },
  ]);
  let count = 0;
  // At one instant, those who leave go first.
  for (const { at, change } of edges.sort((a, b) => a.at - b.at || a.change - b.change)) {
    count += change;
    if (count > most) return at;
  }
  return null;
}

/** The first instant at which these bookings, with their buffers, exceed the capacity, or null if they never do. */
export function firstOverbooking({ capacity, bufferMin }: Terms, bookings: readonly Period[]): string | null {
  const spans = bookings.map(booking => spanOf(booking, bufferMin));
  const at = firstExcess(spans, capacity);
  return at === null ? null : isoOf(at);
}

/** Whether a place is free at every instant of a booking and its buffer. `held` are the confirmed and completed bookings. */
export function hasRoom({ capacity, bufferMin }: Terms, held: readonly Period[], booking: Period): boolean {
  const [from, to] = spanOf(booking, bufferMin);
  const overlapping = held.map(other => spanOf(other, bufferMin)).filter(([starts, ends]) => starts < to && ends > from);
  return firstExcess(overlapping, capacity - 1) === null;
}

/** The starts to offer on a day: every quarter of an hour from a slot's opening, and the moment that a booking's buffer ends. */
export function freeStarts(
  service: Terms & { durationMin: number; slots: readonly WeeklyHours[] },
  held: readonly Period[],
  { day, zone, now }: { day: string; zone: string; now: string }
): string[] {
  const length = service.durationMin * MINUTE;
  const freedAt = held.map(booking => spanOf(booking, service.bufferMin)[1]);
  const starts = new Set<number>();
  for (const [opens, closes] of openSpans(service.slots, day, zone)) {
    for (let at = opens; at + length <= closes; at += OFFER_EVERY) starts.add(at);
    for (const at of freedAt) if (opens <= at && at + length <= closes) starts.add(at);
  }
  return [...starts]
    .sort((a, b) => a - b)
    .map(isoOf)
    .filter(start => start >= now && hasRoom(service, held, periodFrom(start, service.durationMin)));
}
