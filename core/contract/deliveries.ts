import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import {
  amount,
  latitude,
  listQuery,
  longitude,
  optionalText,
  pageOf,
  point,
  recordId,
  requiredText,
  timestamp,
  wholeDropoffPoint,
  type EndpointTable,
} from './common';
import { collectMethod, deliveryStage } from './orderRecord';
import { onOrder, orderAction } from './orders';

const townOnly = z.boolean().describe('The point is the centre of the town, not the address');

const trip = z.object({
  pickup: point,
  pickupAddress: z.string(),
  pickupApproximate: townOnly,
  dropoff: point,
  dropoffAddress: z.string(),
  dropoffApproximate: townOnly,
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
    quote,
    status: deliveryStage,
    courierRef: z.string().nullable(),
    driverUrl: z.string().nullable().describe('Null once the delivery has ended'),
    reason: z.string().nullable().describe('Why it failed or was called off'),
    createdAt: timestamp,
    updatedAt: timestamp,
  })
  .meta({ id: 'Delivery' });

const deliveryUpdate = z.object({ status: deliveryStage, collect: collectMethod.nullish(), reason: optionalText(LIMITS.note) });

const newAddress = orderAction
  .extend({ deliveryAddress: requiredText(LIMITS.address), deliveryLat: latitude.nullish(), deliveryLng: longitude.nullish() })
  .check(wholeDropoffPoint);

export const deliveryEndpoints = {
  'POST /deliveries': {
    summary: 'Without `quoteId`, answers 200 with a quote. With one, confirms it and answers 201 with the delivery',
    access: 'owner',
    body: orderAction.extend({ orderId: recordId, quoteId: recordId.nullish() }),
    status: 201,
    response: deliveryRecord,
    responseWith200: deliveryQuote,
  },
  'GET /deliveries/:id': { summary: 'A delivery', access: 'owner', response: deliveryRecord },
  'POST /deliveries/:id/status': {
    summary: "Move a delivery forward. `collect` records what is due as paid, and `version` is the order's",
    access: 'owner',
    body: orderAction.extend(deliveryUpdate.shape),
    response: deliveryRecord,
  },
  'GET /stores/:id/deliveries': {
    summary: 'List deliveries, newest first',
    access: 'owner',
    query: listQuery.extend({ orderId: recordId.optional(), status: deliveryStage.optional() }),
    response: pageOf(deliveryRecord),
  },
  'GET /stores/:id/deliveries/:deliveryId': { summary: 'A delivery', access: 'owner', response: deliveryRecord },
  'POST /orders/:id/address': {
    ...onOrder,
    summary: 'Set the drop-off address, in place of any old one and its coordinates. A pickup order becomes a delivery order',
    body: newAddress,
  },
} satisfies EndpointTable;

export type Trip = z.output<typeof trip>;
export type DeliveryQuote = z.output<typeof deliveryQuote>;
export type ShopDelivery = z.output<typeof deliveryRecord>;
export type DeliveryStage = z.output<typeof deliveryStage>;
export type DeliveryUpdate = z.output<typeof deliveryUpdate>;
export type NewAddress = z.output<typeof newAddress>;
