// When an order is for. Instants are ISO text in UTC, which sorts as time does.
import type { ShopOrder } from '../../contract/orderRecord';
import { invalidField } from '../refusal';
import { storeDay } from '../time/calendar';
import { HOUR, MINUTE } from '../time/durations';

const GRACE_MS = 15 * MINUTE;

/** The present, and the store's time zone. */
export interface StoreClock {
  now: string;
  zone: string;
}

export const dueAtOf = ({ readyBy, wantedAt, createdAt }: ShopOrder): string => readyBy ?? wantedAt ?? createdAt;

export function isTooFarAhead(instant: string, now: string): boolean {
  const limit = new Date(now);
  return Date.parse(instant) > limit.setUTCFullYear(limit.getUTCFullYear() + 1);
}

export function requireComingTime(field: 'wantedAt' | 'readyBy', time: string | null | undefined, now: string): void {
  if (!time) return;
  if (Date.parse(now) - Date.parse(time) > GRACE_MS) throw invalidField(field, 'That time has passed.');
  if (isTooFarAhead(time, now)) throw invalidField(field, 'Choose a time within a year.');
}

export const isAfterToday = (instant: string, { now, zone }: StoreClock): boolean =>
  instant > now && storeDay(instant, zone) > storeDay(now, zone);

/** A pickup order can be late until it is ready, and a delivery order until the buyer has it. With no time named, neither is. */
export function canRunLate({ status, fulfilment, readyBy, wantedAt }: ShopOrder): boolean {
  const isUndelivered = fulfilment === 'delivery' && (status === 'ready' || status === 'out_for_delivery');
  return (status === 'new' || status === 'accepted' || isUndelivered) && (readyBy ?? wantedAt) !== null;
}

export const isLate = (order: ShopOrder, now: string): boolean => canRunLate(order) && order.dueAt < now;

/** The day whose work an order belongs to. What is left from earlier days is today's. */
export const workDayOf = ({ dueAt }: ShopOrder, { now, zone }: StoreClock): string => storeDay(dueAt > now ? dueAt : now, zone);

/** Since when a buyer could have come, once that day is over. One that was made ready early waits for its own day. */
export function uncollectedSince(order: ShopOrder, { now, zone }: StoreClock): string | null {
  if (order.status !== 'ready' || order.fulfilment !== 'pickup') return null;
  const readyAt = order.timeline.findLast(({ type }) => type === 'ready' || type === 'switched_to_pickup')?.at ?? order.dueAt;
  const since = readyAt > order.dueAt ? readyAt : order.dueAt;
  return storeDay(since, zone) < storeDay(now, zone) ? since : null;
}

const REMINDER_GAP_MS = 12 * HOUR;

/** The time of a reminder that is too fresh to be followed by another. */
export function recentReminder({ timeline }: ShopOrder, now: string): string | undefined {
  const at = timeline.findLast(({ type }) => type === 'reminded')?.at;
  return at && Date.parse(now) - Date.parse(at) < REMINDER_GAP_MS ? at : undefined;
}
