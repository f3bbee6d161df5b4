import type { Account } from '@storefront/core/contract/accounts';
import type { ShopBooking } from '@storefront/core/contract/bookings';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import type { ShopService } from '@storefront/core/contract/services';
import { minutesOf, periodFrom, type Period } from '@storefront/core/rules/bookings/availability';
import { bookingStatusAfter } from '@storefront/core/rules/bookings/bookingSteps';
import { bookingAlert } from '@storefront/core/rules/orders/alerts';
import { DAY, later } from '@storefront/core/rules/time/durations';
import { keepCancelAlert, UNANSWERED_AFTER } from '../../store/alerts';
import { changeRecord, insertRow } from '../../store/records';
import { customerForBuyer, customerForSeller } from '../customers/actions';
import type { JobHandler } from '../../store/outbox/jobs';
import { loadBookableService, loadServiceEvenIfDeleted } from '../services/queries';
import { loadPublishedStore } from '../stores/queries';
import { readerOf, writeStore, type StoreTx } from '../../store/storeWriter';
import { trySending } from '../mail/sending';
import { queueBookingMail } from './mail';
import { loadBooking } from './queries';
import { requireFuture, requireSlot, requireSlotAndRoom } from './schedule';
import type { Tables } from '../../db/tables';

type Row = Tables['bookings'];
type BookedFor = Pick<Row, 'customerId' | 'buyerId'>;

const TIME_TO_ANSWER = DAY;

/** A request lapses at its start, if that comes before its time to answer is up. */
function lapseOf(askedAt: string, start: string): string {
  const deadline = later(askedAt, TIME_TO_ANSWER);
  return start < deadline ? start : deadline;
}

const timeColumns = (id: string, period: Period): Pick<Row, 'start' | 'end' | 'startKey'> => ({
  ...period,
  startKey: `${period.start} ${id}`,
});

/** Reads a booking back after a write, and queues what follows from the change: its mail, and the timer for its lapse. */
async function followChange(tx: StoreTx, id: string, before: ShopBooking | null): Promise<ShopBooking> {
  const booking = await loadBooking(tx, id);
  if (booking.expiresAt && booking.expiresAt !== before?.expiresAt) tx.enqueue('expireBooking', { bookingId: id }, booking.expiresAt);
  await queueBookingMail(tx, before, booking);
  return booking;
}

/** A buyer's booking is a request. The seller's own is confirmed at once. */
async function insertBooking(tx: StoreTx, service: ShopService, period: Period, bookedFor: BookedFor): Promise<ShopBooking> {
  const [id, bySeller] = [tx.newId(), bookedFor.buyerId === null];
  const row = { id, serviceId: service.id, price: service.price, mailFailed: 0, createdAt: tx.now, ...timeColumns(id, period) };
  const expiresAt = bySeller ? null : lapseOf(tx.now, period.start);
  await insertRow(tx, 'bookings', { ...row, ...bookedFor, status: bySeller ? 'confirmed' : 'pending', expiresAt });
  const booking = await followChange(tx, id, null);
  tx.emit({ type: 'booking.placed', recordId: id, customerName: booking.customerName, bySeller });
  return booking;
}

async function updateBooking(tx: StoreTx, before: ShopBooking, changes: Partial<Row>): Promise<ShopBooking> {
  await changeRecord(tx, 'bookings', before.id, changes);
  return followChange(tx, before.id, before);
}

/** A request may name a full slot: it takes no place until it is confirmed, and the seller may move it. */
export async function requestBooking(tx: StoreTx, buyer: Account, body: BodyOf<'POST /buyer/bookings'>): Promise<ShopBooking> {
  const store = await loadPublishedStore(tx);
  const service = await loadBookableService(tx, body.serviceId);
  const period = periodFrom(body.start, service.durationMin);
  requireFuture(tx, period);
  requireSlot(store, service, period);
  const customer = await customerForBuyer(tx, buyer, body.customer);
  if (tx.backend.mailer) tx.enqueue('waitingOrders', {}, later(tx.now, UNANSWERED_AFTER));
  return insertBooking(tx, service, period, { customerId: customer.id, buyerId: buyer.id });
}

export async function bookForCustomer(tx: StoreTx, body: BodyOf<'POST /stores/:id/bookings'>): Promise<ShopBooking> {
  const service = await loadBookableService(tx, body.serviceId);
  const customer = await customerForSeller(tx, body);
  const period = periodFrom(body.start, service.durationMin);
  requireFuture(tx, period);
  await requireSlotAndRoom(tx, service, period);
  return insertBooking(tx, service, period, { customerId: customer.id, buyerId: null });
}

export async function stepBooking(tx: StoreTx, id: string, step: 'confirm' | 'decline' | 'complete' | 'noShow'): Promise<ShopBooking> {
  const booking = await loadBooking(tx, id);
  const status = bookingStatusAfter(booking, step);
  if (step === 'confirm') await requireSlotAndRoom(tx, await loadServiceEvenIfDeleted(tx, booking.serviceId), booking);
  return updateBooking(tx, booking, { status, expiresAt: null });
}

export async function cancelBooking(tx: StoreTx, id: string, cancelledBy: Row['cancelledBy']): Promise<ShopBooking> {
  const booking = await loadBooking(tx, id);
  const status = bookingStatusAfter(booking, 'cancel');
  if (cancelledBy === 'buyer') await keepCancelAlert(tx, bookingAlert(booking, 'booking_cancelled'));
  return updateBooking(tx, booking, { status, expiresAt: null, cancelledBy });
}

export async function rescheduleBooking(tx: StoreTx, id: string, start: string): Promise<ShopBooking> {
  const booking = await loadBooking(tx, id);
  const status = bookingStatusAfter(booking, 'reschedule');
  const period = periodFrom(start, minutesOf(booking));
  requireFuture(tx, period);
  await requireSlotAndRoom(tx, await loadServiceEvenIfDeleted(tx, booking.serviceId), { ...period, id });
  const expiresAt = status === 'pending' ? lapseOf(booking.createdAt, start) : null;
  return updateBooking(tx, booking, { status, expiresAt, ...timeColumns(id, period) });
}

/** Ties a booking, in any status, to the sale that paid for it. A booking that is charged twice keeps its first sale. */
export async function tieBookingToOrder(tx: StoreTx, bookingId: string, orderId: string): Promise<void> {
  const booking = await loadBooking(tx, bookingId);
  if (booking.orderId === null) await updateBooking(tx, booking, { orderId });
}

/** Frees the booking that a sale paid for, to be charged again or cancelled, if `isRefunded` says so of its service. */
export async function untieBookingFromOrder(tx: StoreTx, orderId: string, isRefunded: (serviceId: string) => boolean): Promise<void> {
  const tied = await tx.db.selectFrom('bookings').select(['id', 'serviceId']).where('orderId', '=', orderId).executeTakeFirst();
  if (tied && isRefunded(tied.serviceId)) await updateBooking(tx, await loadBooking(tx, tied.id), { orderId: null });
}

/** Reads work out by themselves that a request has expired. This job saves that status, and tells the phones and the buyer. */
export const expireBooking: JobHandler<'expireBooking'> = (backend, storeId, { bookingId }) =>
  writeStore(backend, storeId, async tx => {
    const stored = await tx.db.selectFrom('bookings').select('status').where('id', '=', bookingId).executeTakeFirstOrThrow();
    const booking = await loadBooking(tx, bookingId);
    if (stored.status !== booking.status) await updateBooking(tx, { ...booking, ...stored }, { status: booking.status });
  });

/** A booking shows whether its latest mail was given up, so that the seller can tell the customer some other way. */
export const sendBookingMail: JobHandler<'bookingMail'> = async (backend, storeId, { bookingId, mail }, origin) => {
  const mailFailed = !(await trySending(backend, storeId, mail, origin));
  const booking = await loadBooking(readerOf(backend, storeId), bookingId);
  if (booking.mailFailed === mailFailed) return;
  await writeStore(backend, storeId, async tx => updateBooking(tx, await loadBooking(tx, bookingId), { mailFailed: Number(mailFailed) }));
};
