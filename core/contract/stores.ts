import { z } from 'zod';
import { isKnownCurrency } from '../rules/money/amounts';
import { isTimeZone } from '../rules/time/calendar';
import { LIMITS } from '../rules/limits';
import {
  amount,
  instant,
  latitude,
  listQuery,
  longitude,
  name,
  only,
  optionalText,
  pageOf,
  requiredText,
  text,
  timestamp,
  type EndpointTable,
} from './common';
import { storeTax, storeTaxEdit, taxMode } from './tax';
import { closedDays, ordering, orderingEdit } from './terms';

const deliveryRates = z.object({ base: amount, perKm: amount, perKg: amount });

const notifications = z.object({
  newOrderAlert: z.boolean(),
  newBookingAlert: z.boolean(),
  waitingOrdersMail: z.boolean().describe('Mail the owner when orders have waited 3 minutes, at most once in 15'),
  newOrderMail: z.boolean().describe('Mail the owner for each new order'),
  buyerMail: z.boolean().describe('Mail buyers when their orders change'),
});

const bookingCapacity = z
  .int()
  .min(1)
  .max(LIMITS.quantity)
  .nullable()
  .describe('The most confirmed bookings at any instant, over all services. Null sets no limit');

const profile = z.object({
  name,
  category: name,
  currency: text(3).toUpperCase().refine(isKnownCurrency, 'That is not an ISO 4217 currency code.'),
  audience: z.enum(['consumer', 'business', 'both']),
  pickupAddress: requiredText(LIMITS.address),
  timeZone: requiredText(LIMITS.code).refine(isTimeZone, 'That is not an IANA time zone, such as Europe/Lisbon.'),
});

const settings = z
  .object({
    lat: latitude.nullable(),
    lng: longitude.nullable(),
    published: z.boolean(),
    deliveryRates: deliveryRates.partial(),
    notifications: notifications.partial(),
    tax: storeTaxEdit,
    ordering: orderingEdit,
    closedDays,
    bookingCapacity,
    pausedUntil: instant.nullable().describe('Pauses online orders. Null resumes'),
    pauseMessage: optionalText(LIMITS.note),
    legalName: optionalText(LIMITS.name),
    invoiceNote: optionalText(LIMITS.note),
  })
  .partial();

const storeRecord = profile
  .extend({
    id: z.string(),
    ownerId: z.string(),
    lat: latitude.nullable(),
    lng: longitude.nullable(),
    published: z.boolean(),
    deliveryRates,
    lastSentBy: z.enum(['driver', 'post']).describe('How the last delivery order was sent'),
    lastCarrier: z.string().nullable(),
    notifications,
    tax: storeTax,
    ordering,
    closedDays,
    bookingCapacity,
    bookingCapacitySetAt: timestamp.nullable().describe('Null until `bookingCapacity` is set in an edit, even to null'),
    pausedUntil: timestamp
      .nullable()
      .describe("While it is set, a buyer's order is 409 `store_paused` unless its `wantedAt` is at this time or later"),
    pauseMessage: z.string().nullable().describe('For buyers. It goes when the pause ends'),
    legalName: z.string().nullable().describe('The name on invoices. Null means `name`'),
    invoiceNote: z.string().nullable().describe('Printed on invoices, such as bank details and terms'),
    createdAt: timestamp,
  })
  .meta({ id: 'Store' });

export const buyerStoreRecord = profile
  .extend({
    ...only(storeRecord, ['id', 'lat', 'lng', 'ordering', 'closedDays', 'pausedUntil', 'pauseMessage']),
    takesCardsOnline: z.boolean(),
    taxMode,
  })
  .meta({ id: 'BuyerStore' });

const summary = z.object({
  salesToday: z.int(),
  newOrders: z.int(),
  toPrepare: z.int().describe('Accepted, and due today or earlier'),
  late: z.int(),
  awaitingPickup: z.int(),
  forDelivery: z.int().describe('Delivery orders that are in progress'),
  changesAt: timestamp.describe('When time alone next changes these figures: at midnight, or as an order becomes late'),
  pendingBookings: z.int(),
  lowStock: z.int(),
  needsAttention: z.int().describe('Flagged orders, and card payments with no sale'),
  totalOrders: z.int(),
  totalBookings: z.int(),
  catalogSize: z.int(),
});

const storeEvent = z.object({
  type: z.enum([
    'order.placed',
    'order.changed',
    'booking.placed',
    'booking.changed',
    'product.changed',
    'service.changed',
    'customer.changed',
    'coupon.changed',
    'gift_card.changed',
    'payment.changed',
    'run.changed',
    'store.changed',
    'feed.reset',
  ]),
  orderId: z.string().optional(),
  version: z.int().optional().describe("The order's version after the event"),
  packingVersion: z.int().optional(),
  cancelledByBuyer: z.boolean().optional(),
  number: z.int().optional(),
  customerName: z.string().optional(),
  bySeller: z.boolean().optional(),
  recordId: z.string().optional().describe('The booking, product, service, customer, coupon, gift card or run'),
});

export const storeEndpoints = {
  'POST /stores': {
    summary: "Open the account's store",
    access: 'account',
    body: profile.extend(settings.shape),
    status: 201,
    response: storeRecord,
  },
  'GET /stores/:id': { summary: 'The store', response: storeRecord },
  'PATCH /stores/:id': { summary: 'Edit the store', body: profile.partial().extend(settings.shape), response: storeRecord },
  'GET /stores/:id/summary': { summary: "Today's figures", response: summary },
  'GET /stores/:id/events': {
    summary: 'Wait for events after a cursor. `feed.reset` means that the cursor is unknown, so read everything again',
    query: z.object({ after: z.coerce.number().int().min(0).optional(), wait: z.coerce.number().min(0).default(0) }),
    response: z.object({ events: z.array(storeEvent), cursor: z.string() }),
  },
  'GET /buyer/stores': {
    summary: 'List the published stores by name. `q` searches name, category and address',
    access: 'account',
    query: listQuery,
    response: pageOf(buyerStoreRecord),
  },
  'GET /buyer/stores/:id': { summary: 'A published store', access: 'account', response: buyerStoreRecord },
} satisfies EndpointTable;

export type ShopStore = z.output<typeof storeRecord>;
export type BuyerStore = z.output<typeof buyerStoreRecord>;
export type StoreSummary = z.output<typeof summary>;
export type StoreEvent = z.output<typeof storeEvent>;
