import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { amount, day, flag, listQuery, name, pageOf, recordId, text, timestamp, type EndpointTable } from './common';
import { taxRateId } from './tax';

const clockTime = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Give a time as HH:MM, from 00:00 to 24:00.');

const weeklyHours = z.object({ weekday: z.int().min(0).max(6).describe('0 is Sunday'), start: clockTime, end: clockTime });

export const weeklySlots = z
  .array(
    weeklyHours
      .refine(slot => slot.start !== '24:00', { path: ['start'], error: 'Start at 00:00 on the next day.' })
      .refine(slot => slot.start !== slot.end, { path: ['end'], error: 'A slot must end after it starts.' })
  )
  .max(LIMITS.slots);

const fields = z.object({
  name,
  price: amount,
  durationMin: z.int().min(LIMITS.minDuration).max(LIMITS.maxDuration),
  capacity: z.int().min(1).max(LIMITS.quantity),
  slots: weeklySlots.describe("In the store's time zone. An `end` before its `start` is on the next day. An edit replaces them all"),
  description: text(LIMITS.note).optional(),
  bufferMin: z.int().min(0).max(LIMITS.bufferMin).optional(),
  taxRateId: taxRateId.optional(),
  active: z.boolean().optional(),
});

const serviceRecord = z
  .object({
    id: z.string(),
    storeId: z.string(),
    ...fields.required().shape,
    slots: z.array(weeklyHours.extend({ id: z.string(), serviceId: z.string() })),
  })
  .meta({ id: 'Service' });

const freeTimes = z.object({ starts: z.array(timestamp) });

export const serviceEndpoints = {
  'GET /stores/:id/services': {
    summary: 'List services by name',
    query: listQuery.extend({ active: flag }),
    response: pageOf(serviceRecord),
  },
  'POST /stores/:id/services': { summary: 'Add a service', body: fields, status: 201, response: serviceRecord },
  'GET /stores/:id/services/:serviceId': { summary: 'A service', response: serviceRecord },
  'PATCH /stores/:id/services/:serviceId': {
    summary: 'Edit a service. 409 `over_capacity` if its confirmed bookings would no longer fit',
    body: fields.partial(),
    response: serviceRecord,
  },
  'DELETE /stores/:id/services/:serviceId': { summary: 'Hide a service. Its bookings keep working', status: 204 },
  'GET /stores/:id/services/:serviceId/free-times': {
    summary: "The start times that are free on one of the store's days",
    query: z.object({ day, bookingId: recordId.optional().describe('A booking to move, whose own place counts as free') }),
    response: freeTimes,
  },
  'GET /buyer/stores/:id/services': {
    summary: 'What can be booked at a store',
    access: 'account',
    query: listQuery,
    response: pageOf(serviceRecord),
  },
  'GET /buyer/stores/:id/services/:serviceId/free-times': {
    summary: "The start times that are free on one of the store's days",
    access: 'account',
    query: z.object({ day }),
    response: freeTimes,
  },
} satisfies EndpointTable;

export type ShopService = z.output<typeof serviceRecord>;
export type WeeklyHours = z.output<typeof weeklyHours>;
