import type { ShopService, WeeklyHours } from '../../contract/services';
import { storeDay } from '../time/calendar';
import { later, MINUTE } from '../time/durations';
import { slotSpans, type Span } from '../time/weeklySlots';

/** From `start` up to, but not including, `end`. */
export interface Period {
  start: string;
  end: string;
}

type Terms = Pick<ShopService, 'capacity' | 'bufferMin'>;

/** A confirmed or completed booking. Among those of several services, it names its own buffer. */
type Booked = Period & { bufferMin?: number };

/** A number of places, a service's or the whole store's, and the bookings that hold them. */
export interface Places {
  capacity: number;
  booked: readonly Booked[];
}

const OFFER_EVERY = 15 * MINUTE;

const isoOf = (milliseconds: number): string => new Date(milliseconds).toISOString();
const spanOf = ({ start, end }: Period, bufferMin = 0): Span => [Date.parse(start), Date.parse(end) + bufferMin * MINUTE];

export const periodFrom = (start: string, minutes: number): Period => ({ start, end: later(start, minutes * MINUTE) });
export const minutesOf = ({ start, end }: Period): number => (Date.parse(end) - Date.parse(start)) / MINUTE;

/** Slots that touch or overlap are one stretch of open time. */
function isOpenThroughout(spans: Span[], [from, to]: Span): boolean {
  return spans.reduce((openUntil, [opens, closes]) => (opens <= openUntil ? Math.max(openUntil, closes) : openUntil), from) >= to;
}

/** Whether a booking lies inside the weekly slots, by the store's clock. Its buffer may run past them. */
export function fitsSlot(slots: readonly WeeklyHours[], booking: Period, zone: string): boolean {
  return isOpenThroughout(slotSpans(slots, storeDay(booking.start, zone), zone), spanOf(booking));
}

/** Whether any part of a booking, its buffer aside, falls on one of these days. */
export const touchesDays = (days: readonly string[], { start, end }: Period, zone: string): boolean =>
  days.length > 0 && [start, later(end, -1)].some(at => days.includes(storeDay(at, zone)));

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

/** Whether a place is free at every instant of a booking and its buffer. `booked` are the confirmed and completed bookings. */
export function hasRoom({ capacity, bufferMin }: Terms, booked: readonly Booked[], booking: Period): boolean {
  const [from, to] = spanOf(booking, bufferMin);
  const overlapping = booked
    .map(other => spanOf(other, other.bufferMin ?? bufferMin))
    .filter(([starts, ends]) => starts < to && ends > from);
  return firstExcess(overlapping, capacity - 1) === null;
}

export const hasRoomInAll = (places: readonly Places[], bufferMin: number, booking: Period): boolean =>
  places.every(({ capacity, booked }) => hasRoom({ capacity, bufferMin }, booked, booking));

/** The starts to offer on a day: every quarter of an hour from a slot's opening, and the moment that a booking's buffer ends. */
export function freeStarts(
  { durationMin, bufferMin, slots }: Pick<ShopService, 'durationMin' | 'bufferMin'> & { slots: readonly WeeklyHours[] },
  places: readonly Places[],
  { day, zone, now }: { day: string; zone: string; now: string }
): string[] {
  const length = durationMin * MINUTE;
  const freedAt = places.flatMap(({ booked }) => booked.map(booking => spanOf(booking, booking.bufferMin ?? bufferMin)[1]));
  const spans = slotSpans(slots, day, zone);
  const starts = new Set(freedAt);
  for (const [opens, closes] of spans) for (let at = opens; at < closes; at += OFFER_EVERY) starts.add(at);
  return [...starts]
    .filter(at => isOpenThroughout(spans, [at, at + length]) && storeDay(isoOf(at), zone) === day)
    .sort((a, b) => a - b)
    .map(isoOf)
    .filter(start => start >= now && hasRoomInAll(places, bufferMin, periodFrom(start, durationMin)));
}
