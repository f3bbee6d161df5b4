import { z } from 'zod';
import { amount, instant, listQuery, pageOf, recordId, timestamp, type EndpointTable } from './common';
import { contact, namesCustomer } from './customers';
import { taxRateId } from './tax';

// The end of a booking must still have a four-digit year.
const start = instant.refine(value => value < '9999', 'That time is out of range.');

export const buyerBookingRecord = z
  .object({
    id: z.string(),
    storeId: z.string(),
    serviceId: z.string(),
    serviceName: z.string(),
    customerId: z.string(),
    start: timestamp,
    end: timestamp,
    status: z.enum(['pending', 'confirmed', 'declined', 'completed', 'no_show', 'cancelled']),
    price: amount.describe("The service's price when it was booked"),
    orderId: z.string().nullable().describe('The sale that paid for it, until that is refunded'),
    cancelledBy: z.enum(['buyer', 'seller']).nullable(),
    expiresAt: timestamp.nullable().describe('When a pending booking lapses, or when a declined one did'),
    createdAt: timestamp,
  })
  .meta({ id: 'BuyerBooking' });

const bookingRecord = buyerBookingRecord
  .extend({
    taxRateId: taxRateId.describe("Its service's, also once that is no longer on sale"),
    customerName: z.string(),
    customerPhone: z.string().nullable(),
    customerEmail: z.string().nullable(),
    mailFailed: z.boolean().describe('The latest mail to its customer was given up'),
  })
  .meta({ id: 'Booking' });

const onBooking = { response: bookingRecord };

export const bookingEndpoints = {
  'POST /buyer/bookings': {
    summary: 'Ask for a booking. It holds no place until the seller confirms it, and lapses after 24 hours or at its start',
    access: 'account',
    body: z.object({ storeId: recordId, serviceId: recordId, start, customer: contact }),
    status: 201,
    response: buyerBookingRecord,
  },
  'GET /buyer/bookings': {
    summary: "The account's bookings in every store, the last one made first",
    access: 'account',
    query: listQuery,
    response: pageOf(buyerBookingRecord),
  },
  'GET /buyer/bookings/:id': { summary: "The buyer's own booking", access: 'account', response: buyerBookingRecord },
  'POST /buyer/bookings/:id/cancel': {
    summary: 'Cancel a pending or confirmed booking that has not been charged',
    access: 'account',
    response: buyerBookingRecord,
  },

  'GET /stores/:id/bookings': {
    summary:
      "List bookings by start time. `upcoming` begins with the store's today, less the declined and cancelled ones, which `cancelled` lists. That, `past` and all of one customer's come latest first",
    query: listQuery.extend({ view: z.enum(['upcoming', 'pending', 'past', 'cancelled']).optional(), customerId: recordId.optional() }),
    response: pageOf(bookingRecord),
  },
  'POST /stores/:id/bookings': {
    summary: 'Book for a customer. The booking is confirmed at once',
    body: z.object({ serviceId: recordId, start, customer: contact.optional(), customerId: recordId.nullish() }).check(namesCustomer),
    status: 201,
    response: bookingRecord,
  },
  'GET /stores/:id/bookings/:bookingId': { ...onBooking, summary: 'A booking' },

  'POST /bookings/:id/confirm': { ...onBooking, summary: 'Confirm a pending booking' },
  'POST /bookings/:id/decline': { ...onBooking, summary: 'Decline a pending booking' },
  'POST /bookings/:id/cancel': { ...onBooking, summary: 'Cancel a pending or confirmed booking. If it was charged, refund its sale first' },
  'POST /bookings/:id/complete': { ...onBooking, summary: 'Mark a confirmed booking completed' },
  'POST /bookings/:id/no-show': { ...onBooking, summary: 'Mark a confirmed booking as a no-show' },
  'POST /bookings/:id/reschedule': { ...onBooking, summary: 'Move a booking. It keeps its status and length', body: z.object({ start }) },
} satisfies EndpointTable;

export type ShopBooking = z.output<typeof bookingRecord>;
export type BuyerBooking = z.output<typeof buyerBookingRecord>;
