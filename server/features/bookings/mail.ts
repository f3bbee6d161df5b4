import { DateTime } from 'luxon';
import type { ShopBooking } from '@storefront/core/contract/bookings';
import type { ShopStore } from '@storefront/core/contract/stores';
import { priceCart } from '@storefront/core/rules/money/pricing';
import { taxTermsFor } from '@storefront/core/rules/money/tax';
import type { Mail } from '../../gateways/mail';
import { priceText } from '../../priceText';
import type { StoreTx } from '../../store/storeWriter';
import { loadCustomer } from '../customers/queries';
import { loadStore } from '../stores/queries';

function newsOf(before: ShopBooking | null, { status, start }: ShopBooking): string | undefined {
  if (before && before.start !== start) return 'moved';
  return status !== before?.status && ['confirmed', 'declined', 'cancelled'].includes(status) ? status : undefined;
}

export const startText = (start: string, { timeZone }: ShopStore): string =>
  DateTime.fromISO(start, { zone: timeZone, locale: 'en-US' }).toFormat("cccc d LLLL yyyy 'at' h:mm a");

/** What the till will charge for the booking. */
async function toPayText(tx: StoreTx, booking: ShopBooking, { tax, currency }: ShopStore): Promise<string> {
  const { serviceId, serviceName: name, price: unitPrice, taxRateId, customerId } = booking;
  const lines = [{ productId: null, serviceId, name, unitPrice, qty: 1, taxRateId }];
  const { total, taxAdded } = priceCart({ lines, tax: taxTermsFor(tax, await loadCustomer(tx, customerId)) });
  return `To pay: ${priceText(total, currency)}${taxAdded > 0 ? `, with ${priceText(taxAdded, currency)} of tax` : ''}`;
}

async function wordsFor(tx: StoreTx, news: string, before: ShopBooking | null, booking: ShopBooking): Promise<Omit<Mail, 'to'>> {
  const store = await loadStore(tx);
  const { status, start, expiresAt, serviceName, orderId } = booking;
  const when = (instant: string): string => startText(instant, store);
  const subject = `Your booking at ${store.name} has been ${news}`;
  const paragraphs = [
    `Hello ${booking.customerName},`,
    `${subject}.`,
    `${serviceName}\n${when(start)}`,
    news === 'moved' && before && `It was for ${when(before.start)}.`,
    status === 'pending' && 'The shop has yet to confirm it.',
    status === 'declined' && expiresAt && 'The shop did not answer in time.',
    status === 'confirmed' && `At ${store.pickupAddress}${orderId ? '' : `\n${await toPayText(tx, booking, store)}`}`,
    store.name,
  ];
  return { subject, text: `${paragraphs.filter(Boolean).join('\n\n')}\n` };
}

/** The address that a buyer signed in with, which the seller's edits of the customer do not change. */
async function buyerAddress({ db }: StoreTx, bookingId: string): Promise<string | undefined> {
  const buyers = db.selectFrom('bookings').innerJoin('accounts', 'accounts.id', 'bookings.buyerId').select('email');
  return (await buyers.where('bookings.id', '=', bookingId).executeTakeFirst())?.email;
}

/** Tells the customer when their booking is confirmed, declined, moved or cancelled. */
export async function queueBookingMail(tx: StoreTx, before: ShopBooking | null, booking: ShopBooking): Promise<void> {
  const news = newsOf(before, booking);
  if (!news || !tx.backend.mailer) return;
  const to = (await buyerAddress(tx, booking.id)) ?? booking.customerEmail;
  if (!to || !(await loadStore(tx)).notifications.buyerMail) return;
  const words = await wordsFor(tx, news, before, booking);
  tx.enqueueInOrder(booking.id, 'bookingMail', { bookingId: booking.id, mail: { to, ...words } });
}
