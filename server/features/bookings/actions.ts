import type { Account } from '@storefront/core/contract/accounts';
import type { ShopBooking } from '@storefront/core/contract/bookings';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import { minutesOf, periodFrom, type Period } from '@storefront/core/rules/bookings/availability';
import { bookingStatusAfter, type BookingStep } from '@storefront/core/rules/bookings/bookingSteps';
import { DAY, later } from '../../time';
import { customerForBuyer, customerForSeller } from '../customers/actions';
import type { JobHandler } from '../../store/outbox/jobs';
import { loadBookableService, loadServiceEvenIfDeleted } from '../services/queries';
import { loadPublishedStore } from '../stores/queries';
import { writeStore, type StoreTx } from '../../store/storeWriter';
import { loadBooking } from './queries';
import { requireFuture, requireSlot, requireSlotAndRoom } from './schedule';
import type { Tables } from '../../db/tables';

type Row = Tables['bookings'];

const TIME_TO_ANSWER = DAY;

const timeColumns = (id: string, period: Period): Pick<Row, 'start' | 'end' | 'startKey'> => ({
  ...period,
  startKey: `${period.start} ${id}`,
});

async function insertBooking(
  tx: StoreTx,
  period: Period,
  fields: Pick<Row, 'serviceId' | 'customerId' | 'buyerId' | 'status' | 'expiresAt'>
): Promise<ShopBooking> {
  const id = tx.newId();
  await tx.db
    .insertInto('bookings')
    .values({ id, storeId: tx.storeId, orderId: null, createdAt: tx.now, ...fields, ...timeColumns(id, period) })
    .execute();
  const booking = await loadBooking(tx, id, tx.now);
  tx.emit({ type: 'booking.placed', recordId: id, customerName: booking.customerName, bySeller: fields.buyerId === null });
  return booking;
}

async function updateBooking(tx: StoreTx, id: string, changes: Partial<Row>): Promise<ShopBooking> {
  await tx.db.updateTable('bookings').set(changes).where('storeId', '=', tx.storeId).where('id', '=', id).execute();
  tx.emit({ type: 'booking.changed', recordId: id });
  return loadBooking(tx, id, tx.now);
}

/** A request may name a full slot: it takes no place until it is confirmed, and the seller may move it. */
export async function requestBooking(tx: StoreTx, buyer: Account, body: BodyOf<'POST /buyer/bookings'>): Promise<ShopBooking> {
  await loadPublishedStore(tx);
  const service = await loadBookableService(tx, body.serviceId);
  const period = periodFrom(body.start, service.durationMin);
  requireFuture(tx, period);
  await requireSlot(tx, service, period);
  const customer = await customerForBuyer(tx, buyer, body.customer);
  const expiresAt = later(tx.now, TIME_TO_ANSWER);
  const booking = await insertBooking(tx, period, {
    serviceId: service.id,
    customerId: customer.id,
    buyerId: buyer.id,
    status: 'pending',
    expiresAt,
  });
  tx.enqueue('expireBooking', { bookingId: booking.id }, expiresAt);
  return booking;
}

export async function bookForCustomer(tx: StoreTx, body: BodyOf<'POST /stores/:id/bookings'>): Promise<ShopBooking> {
  const service = await loadBookableService(tx, body.serviceId);
  const customer = await customerForSeller(tx, body);
  const period = periodFrom(body.start, service.durationMin);
  requireFuture(tx, period);
  await requireSlotAndRoom(tx, service, period);
  return insertBooking(tx, period, { serviceId: service.id, customerId: customer.id, buyerId: null, status: 'confirmed', expiresAt: null });
}

export async function stepBooking(tx: StoreTx, id: string, step: Exclude<BookingStep, 'reschedule' | 'charge'>): Promise<ShopBooking> {
  const booking = await loadBooking(tx, id, tx.now);
  const status = bookingStatusAfter(booking, step);
  if (step === 'confirm') await requireSlotAndRoom(tx, await loadServiceEvenIfDeleted(tx, booking.serviceId), booking);
  return updateBooking(tx, id, { status, expiresAt: null });
}

export async function rescheduleBooking(tx: StoreTx, id: string, start: string): Promise<ShopBooking> {
  const booking = await loadBooking(tx, id, tx.now);
  const status = bookingStatusAfter(booking, 'reschedule');
  const period = periodFrom(start, minutesOf(booking));
  requireFuture(tx, period);
  await requireSlotAndRoom(tx, await loadServiceEvenIfDeleted(tx, booking.serviceId), { ...period, id });
  return updateBooking(tx, id, { status, ...timeColumns(id, period) });
}

/** Ties a booking, in any status, to the sale that paid for it. A booking that is charged twice keeps its first sale. */
export async function tieBookingToOrder(tx: StoreTx, bookingId: string, orderId: string): Promise<void> {
  const booking = await loadBooking(tx, bookingId, tx.now);
  if (booking.orderId === null) await updateBooking(tx, bookingId, { orderId });
}

/** Reads work out by themselves that a request has expired. This job saves that status and tells the phones. */
export const expireBooking: JobHandler<'expireBooking'> = (backend, storeId, { bookingId }) =>
  writeStore(backend, storeId, async tx => {
    const { status, expiresAt } = await loadBooking(tx, bookingId, tx.now);
    if (expiresAt !== null) await updateBooking(tx, bookingId, { status });
  });
