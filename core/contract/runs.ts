import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { amount, listQuery, pageOf, recordId, refusalBody, timestamp, type EndpointTable } from './common';
import { placeMatch } from './deliveries';
import { deliveryStatus } from './orderRecord';

const orderIds = z.array(recordId).min(1).max(LIMITS.runStops);
const total = z.int().min(0);
const named = z.object({ orderId: z.string(), number: z.int(), customerName: z.string() });

const plannedStop = named.extend({
  address: z.string(),
  match: placeMatch,
  distanceMeters: z.int().describe('From the shop, in a straight line'),
  promisedAt: timestamp.nullable().describe('The time that was promised, else the one that the buyer asked for'),
  quote: amount,
  due: amount.describe('What the driver is to collect. 0 once the stop has ended'),
});

const heldBack = z.array(named.extend(refusalBody.pick({ code: true, message: true, blockers: true }).shape));
const totals = { quote: total.describe("The seller's cost for all stops"), toCollect: total };

const runPlan = z
  .object({
    stops: z.array(plannedStop),
    orderedBy: z
      .enum(['distance', 'time'])
      .describe('`distance` keeps the promised times too. `time` is where only the town of some address is known'),
    ...totals,
    heldBack,
    leftOut: z.int().describe("How many more of today's orders wait for another run"),
  })
  .meta({ id: 'RunPlan' });

const runStop = plannedStop.extend({
  deliveryId: z.string(),
  status: deliveryStatus,
  reason: z.string().nullable(),
  cash: total.describe('What the driver holds from this stop'),
  overpaid: total.describe('What the driver took above what was due, and has not given back'),
  notCollected: amount.describe('What the buyer still owes for goods that the driver handed over'),
  toReturn: z.array(z.object({ name: z.string(), qty: z.int() })).describe('The goods that the driver must bring back'),
});

const runRecord = z
  .object({
    id: z.string(),
    driverUrl: z.string().nullable().describe('Null from a day after the last stop ended'),
    createdAt: timestamp,
    endedAt: timestamp.nullable(),
    stops: z.array(runStop),
    ...totals,
    cashToHandIn: total,
    notCollected: total,
  })
  .meta({ id: 'Run' });

export const runEndpoints = {
  'POST /stores/:id/runs/plan': {
    summary: 'What a run of these orders would be. It changes nothing',
    body: z.object({ orderIds: orderIds.optional().describe('Left out, it means those that wait to go out and are due today or earlier') }),
    response: runPlan,
  },
  'POST /stores/:id/runs': {
    summary: 'Send orders out with one driver and one link. One that is held back does not stop the others',
    body: z.object({
      orderIds,
      keepOrder: z.boolean().optional().describe('Visit the stops in the order given'),
      expected: z.object(totals).optional().describe('The plan that was shown. If it no longer holds, the answer is 409 `quote_expired`'),
    }),
    status: 201,
    response: runRecord.extend({ heldBack }),
  },
  'GET /stores/:id/runs': { summary: 'List runs, newest first', query: listQuery.omit({ q: true }), response: pageOf(runRecord) },
  'GET /stores/:id/runs/:runId': { summary: 'A run', response: runRecord },
  'PATCH /stores/:id/runs/:runId': {
    summary: "Reorder a run's stops. `orderIds` names each of them once",
    body: z.object({ orderIds }),
    response: runRecord,
  },
} satisfies EndpointTable;

export type ShopRun = z.output<typeof runRecord>;
export type RunStop = z.output<typeof runStop>;
export type RunPlan = z.output<typeof runPlan>;
export type PlannedStop = z.output<typeof plannedStop>;
export type HeldBackOrder = z.output<typeof heldBack>[number];
