import { z } from 'zod';
import { isTrackingLink } from '../rules/delivery/carriers';
import { LIMITS } from '../rules/limits';
import {
  amount,
  deliveryBlocker,
  dropoff,
  listQuery,
  name,
  optionalText,
  pageOf,
  point,
  recordId,
  requiredText,
  text,
  timestamp,
  wholeDropoffPoint,
  type EndpointTable,
} from './common';
import { collectMethod, deliveryStatus } from './orderRecord';
import { onOrder, orderAction } from './orders';
import { placeSource } from './places';
import { productRecord } from './products';

const townOnly = z.boolean().describe('The point is the centre of the town, not the address');

export const placeMatch = z
  .object({ name: z.string(), source: placeSource })
  .nullable()
  .describe('The town or house that the address was matched to. Null if it came with coordinates');

const trip = z.object({
  pickup: point,
  pickupAddress: z.string(),
  pickupApproximate: townOnly,
  pickupMatch: placeMatch,
  dropoff: point,
  dropoffAddress: z.string(),
  dropoffApproximate: townOnly,
  dropoffMatch: placeMatch,
  distanceMeters: z.int().describe('In a straight line'),
  weightGrams: z.int(),
});

const quote = amount.describe("The seller's cost. It is no part of the order's total");
const deliveryQuote = trip.extend({ quoteId: z.string(), quote, expiresAt: timestamp }).meta({ id: 'DeliveryQuote' });

const deliveryRecord = trip
  .extend({
    id: z.string(),
    storeId: z.string(),
    orderId: z.string(),
    runId: z.string(),
    quote,
    status: deliveryStatus,
    courierRef: z.string().nullable(),
    driverUrl: z.string().nullable().describe("Its run's link. Null once the delivery has ended"),
    reason: z.string().nullable().describe('Why it failed or was called off'),
    createdAt: timestamp,
    updatedAt: timestamp,
  })
  .meta({ id: 'Delivery' });

const deliveryUpdate = z.object({ status: deliveryStatus, collect: collectMethod.nullish(), reason: optionalText(LIMITS.note) });

const deliveryCheck = z.object({
  blockers: z.array(deliveryBlocker),
  distanceMeters: z.int().nullable().describe('Null while either end is not found'),
  farMatch: deliveryBlocker
    .pick({ inTown: true })
    .extend({ name: z.string() })
    .optional()
    .describe('The place that the address was matched to, if that is 50 km away or more'),
});

const shown = z.coerce.number().int().min(0).optional();

/** A form on the driver's page. `due`, `units` and `turn` are how the stop stood when the page was loaded. */
export const driverReport = z.object({
  status: z.enum(['picked_up', 'delivered', 'failed', 'gave_back', 'undo']),
  stop: recordId.optional(),
  collect: z.enum(['cash', 'card', 'none']).optional(),
  reason: text(LIMITS.note).optional(),
  due: shown,
  units: shown,
  /** How many times money had been reported there. A page may stay open across an upgrade, so these names never change. */
  turn: shown,
});

const newAddress = orderAction.extend({ ...dropoff, deliveryAddress: requiredText(LIMITS.address) }).check(wholeDropoffPoint);

const newParcel = z.object({
  carrier: name,
  trackingNumber: optionalText(LIMITS.code),
  trackingUrl: optionalText(LIMITS.link)
    .refine(link => !link || isTrackingLink(link), 'Give a link that starts with https://.')
    .describe('Left out, it is made for the common carriers'),
});

export const deliveryEndpoints = {
  'POST /deliveries': {
    summary: 'Without `quoteId`, answers 200 with a quote. With one, confirms it and answers 201 with the delivery',
    body: orderAction.extend({ orderId: recordId, quoteId: recordId.nullish() }),
    status: 201,
    response: deliveryRecord,
    responseWith200: deliveryQuote,
  },
  'GET /deliveries/:id': { summary: 'A delivery', response: deliveryRecord },
  'POST /deliveries/:id/status': {
    summary: "Move a delivery forward. `collect` records what is due as paid, and `version` is the order's",
    body: orderAction.extend(deliveryUpdate.shape),
    response: deliveryRecord,
  },
  'GET /stores/:id/deliveries': {
    summary: 'List deliveries, newest first',
    query: listQuery.extend({ orderId: recordId.optional(), status: deliveryStatus.optional() }),
    response: pageOf(deliveryRecord),
  },
  'GET /stores/:id/deliveries/:deliveryId': { summary: 'A delivery', response: deliveryRecord },
  'POST /orders/:id/post': {
    ...onOrder,
    summary: 'Hand a delivery order to a postal carrier, which fulfils it. Posting again replaces its parcels',
    body: orderAction.extend({ parcels: z.array(newParcel).min(1).max(LIMITS.parcels) }),
  },
  'POST /orders/:id/address': {
    ...onOrder,
    summary: 'Set the drop-off address, in place of any old one and its coordinates. A pickup order becomes a delivery order',
    body: newAddress,
  },
  'GET /stores/:id/orders/:orderId/delivery-check': {
    summary: 'What would stand in the way of delivering an order, also before it is accepted',
    response: deliveryCheck,
  },
  'POST /stores/:id/shipping-weights': {
    summary: 'Mark products shippable and give each its weight, all or none',
    body: z.object({
      lines: z
        .array(z.object({ productId: recordId, weightGrams: z.int().min(0).max(LIMITS.weightGrams) }))
        .min(1)
        .max(LIMITS.orderLines),
    }),
    response: z.object({ items: z.array(productRecord) }),
  },
} satisfies EndpointTable;

export type Trip = z.output<typeof trip>;
export type DeliveryQuote = z.output<typeof deliveryQuote>;
export type ShopDelivery = z.output<typeof deliveryRecord>;
export type DeliveryStatus = z.output<typeof deliveryStatus>;
export type DeliveryUpdate = z.output<typeof deliveryUpdate>;
export type DeliveryCheck = z.output<typeof deliveryCheck>;
export type DriverReport = z.output<typeof driverReport>;
export type NewAddress = z.output<typeof newAddress>;
