import { DateTime } from 'luxon';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import type { ShopService } from '@storefront/core/contract/services';
import type { ShopStore } from '@storefront/core/contract/stores';
import {
  firstOverbooking,
  fitsSlot,
  freeStarts,
  hasRoomInAll,
  minutesOf,
  periodFrom,
  touchesDays,
  type Period,
  type Places,
} from '@storefront/core/rules/bookings/availability';
import { LIMITS } from '@storefront/core/rules/limits';
import { conflict } from '@storefront/core/rules/refusal';
import { DAY, later, MINUTE } from '@storefront/core/rules/time/durations';
import type { Db } from '../../db/database';
import { saveService } from '../services/actions';
import { loadService, loadServiceEvenIfDeleted } from '../services/queries';
import { loadStore, storeZone } from '../stores/queries';
import type { StoreReader, StoreScope, StoreTx } from '../../store/storeWriter';
import { loadBooking } from './queries';

/** The capacities that limit a booking, its service's and the store's, each with its bookings within `margin` of an instant. */
async function placesAround(
  scope: StoreScope,
  service: ShopService,
  { instant, margin = 0, exceptId = '' }: { instant: string; margin?: number; exceptId?: string }
): Promise<Places[]> {
  const { bookingCapacity } = await loadStore(scope);
  const reach = margin + (LIMITS.maxDuration + (bookingCapacity ? LIMITS.bufferMin : service.bufferMin)) * MINUTE;
  const booked = await scope.db
    .selectFrom('bookings')
    .innerJoin('services', 'services.id', 'bookings.serviceId')
    .select(['start', 'end', 'serviceId', 'bufferMin'])
    .where('bookings.storeId', '=', scope.storeId)
    .where('startKey', '>', later(instant, -reach))
    .where('startKey', '<', later(instant, reach))
    .where('status', 'in', ['confirmed', 'completed'])
    .where('bookings.id', '!=', exceptId)
    .execute();
  const own = { capacity: service.capacity, booked: booked.filter(booking => booking.serviceId === service.id) };
  return bookingCapacity ? [own, { capacity: bookingCapacity, booked }] : [own];
}

export async function freeTimes(reader: StoreReader, service: ShopService, day: string, movingId?: string): Promise<string[]> {
  const store = await loadStore(reader);
  // In any zone, the store's day lies within two days of that date's midnight in UTC.
  const places = await placesAround(reader, service, { instant: day, margin: 2 * DAY, exceptId: movingId });
  const isOpen = (start: string): boolean => !touchesDays(store.closedDays, periodFrom(start, service.durationMin), store.timeZone);
  return freeStarts(service, places, { day, zone: store.timeZone, now: reader.now }).filter(isOpen);
}

/** A booking that moves keeps its length, frees its own place, and outlives its service. */
export async function freeTimesToMove(reader: StoreReader, serviceId: string, day: string, bookingId: string): Promise<string[]> {
  const service = await loadServiceEvenIfDeleted(reader, serviceId);
  return freeTimes(reader, { ...service, durationMin: minutesOf(await loadBooking(reader, bookingId)) }, day, bookingId);
}

export function requireFuture(tx: StoreTx, { start }: Period): void {
  if (start < tx.now) throw conflict('outside_hours', 'That time has passed.');
}

export function requireSlot({ timeZone, closedDays }: ShopStore, service: ShopService, booking: Period): void {
  if (touchesDays(closedDays, booking, timeZone)) throw conflict('outside_hours', 'The shop is closed on that day.');
  if (!fitsSlot(service.slots, booking, timeZone)) throw conflict('outside_hours', "That time is outside the service's hours.");
}

export async function requireSlotAndRoom(tx: StoreTx, service: ShopService, booking: Period & { id?: string }): Promise<void> {
  requireSlot(await loadStore(tx), service, booking);
  const places = await placesAround(tx, service, { instant: booking.start, exceptId: booking.id });
  if (!hasRoomInAll(places, service.bufferMin, booking)) throw conflict('slot_full', 'That time is fully booked.');
}

/** The first instant at which a service's confirmed bookings exceed its capacity, or null. */
export async function overbookedAt(db: Db, service: Pick<ShopService, 'id' | 'capacity' | 'bufferMin'>): Promise<string | null> {
  const confirmed = db.selectFrom('bookings').where('serviceId', '=', service.id).where('status', '=', 'confirmed');
  return firstOverbooking(service, await confirmed.select(['start', 'end']).execute());
}

/** Refuses a capacity or buffer that the confirmed bookings do not fit. Completed ones are history, and never block an edit. */
export async function editService(tx: StoreTx, id: string, body: BodyOf<'PATCH /stores/:id/services/:serviceId'>): Promise<ShopService> {
  const before = await loadService(tx, id);
  const service = { ...before, ...body };
  const at = service.capacity < before.capacity || service.bufferMin > before.bufferMin ? await overbookedAt(tx.db, service) : null;
  if (at === null) return saveService(tx, service);
  const day = DateTime.fromISO(at, { zone: await storeZone(tx), locale: 'en-US' }).toFormat('cccc d LLLL');
  throw conflict('over_capacity', `The confirmed bookings on ${day} would not fit. Reschedule or complete them first.`);
}
