import { DateTime } from 'luxon';
import type { ShopService } from '@storefront/core/contract/services';
import { firstOverbooking, fitsSlot, freeStarts, hasRoom, minutesOf, type Period } from '@storefront/core/rules/bookings/availability';
import { LIMITS } from '@storefront/core/rules/limits';
import { conflict } from '@storefront/core/rules/refusal';
import type { Db } from '../../db/database';
import { DAY, later, MINUTE } from '../../time';
import { loadServiceEvenIfDeleted } from '../services/queries';
import { loadStore } from '../stores/queries';
import type { StoreScope, StoreTx } from '../../store/storeWriter';
import { loadBooking } from './queries';

/** The bookings that hold a place and could overlap one that starts within `margin` of an instant. */
function heldAround({ db }: StoreScope, service: ShopService, instant: string, margin: number, exceptId = ''): Promise<Period[]> {
  const reach = margin + (LIMITS.maxDuration + service.bufferMin) * MINUTE;
  return db
    .selectFrom('bookings')
    .select(['start', 'end'])
    .where('serviceId', '=', service.id)
    .where('start', '>', later(instant, -reach))
    .where('start', '<', later(instant, reach))
    .where('status', 'in', ['confirmed', 'completed'])
    .where('id', '!=', exceptId)
    .execute();
}

export async function freeTimes(
  scope: StoreScope,
  service: ShopService,
  day: string,
  now: string,
  movingId?: string
): Promise<{ starts: string[] }> {
  const { timeZone: zone } = await loadStore(scope);
  // In any zone, the store's day lies within two days of that date's midnight in UTC.
  const held = await heldAround(scope, service, day, 2 * DAY, movingId);
  return { starts: freeStarts(service, held, { day, zone, now }) };
}

/** A booking that moves keeps its length, frees its own place, and outlives its service. */
export async function freeTimesToMove(
  scope: StoreScope,
  serviceId: string,
  bookingId: string,
  day: string,
  now: string
): Promise<{ starts: string[] }> {
  const service = await loadServiceEvenIfDeleted(scope, serviceId);
  const durationMin = minutesOf(await loadBooking(scope, bookingId, now));
  return freeTimes(scope, { ...service, durationMin }, day, now, bookingId);
}

export function requireFuture(tx: StoreTx, { start }: Period): void {
  if (start < tx.now) throw conflict('outside_hours', 'That time has passed.');
}

export async function requireSlot(tx: StoreTx, service: ShopService, booking: Period): Promise<void> {
  const { timeZone } = await loadStore(tx);
  if (!fitsSlot(service.slots, booking, timeZone)) throw conflict('outside_hours', "That time is outside the service's hours.");
}

export async function requireSlotAndRoom(tx: StoreTx, service: ShopService, booking: Period & { id?: string }): Promise<void> {
  await requireSlot(tx, service, booking);
  const held = await heldAround(tx, service, booking.start, 0, booking.id);
  if (!hasRoom(service, held, booking)) throw conflict('slot_full', 'That time is fully booked.');
}

/** The first instant at which a service's confirmed bookings exceed its capacity, or null. */
export async function overbookedAt(db: Db, service: Pick<ShopService, 'id' | 'capacity' | 'bufferMin'>): Promise<string | null> {
  const confirmed = db
    .selectFrom('bookings')
    .select(['start', 'end'])
    .where('serviceId', '=', service.id)
    .where('status', '=', 'confirmed');
  return firstOverbooking(service, await confirmed.execute());
}

/** Refuses a capacity or buffer that the confirmed bookings do not fit. Completed ones are history, and never block an edit. */
export async function requireBookingsStillFit(tx: StoreTx, service: ShopService): Promise<void> {
  const at = await overbookedAt(tx.db, service);
  if (at === null) return;
  const day = DateTime.fromISO(at, { zone: (await loadStore(tx)).timeZone, locale: 'en-US' }).toFormat('cccc d LLLL');
  throw conflict('over_capacity', `The confirmed bookings on ${day} would not fit. Reschedule or complete them first.`);
}
