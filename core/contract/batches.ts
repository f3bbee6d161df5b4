import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { listQuery, recordId, refusalBody, type EndpointTable } from './common';
import { orderRecord } from './orderRecord';
import { dueDay } from './orders';

export const batchEndpoints = {
  'POST /stores/:id/orders/batch': {
    summary:
      'Accept or confirm several orders, mark them ready or undo their last step, oldest first. One that is held back does not stop the others',
    body: z
      .object({
        action: z.enum(['accept', 'schedule', 'ready', 'undo']),
        orders: z
          .array(z.object({ id: recordId, version: z.int().optional() }))
          .min(1)
          .max(LIMITS.bulkOrders)
          .optional()
          .describe('Left out, it means all new orders (or all accepted ones), 200 at a time: repeat with `nextCursor` as `cursor`'),
        day: dueDay,
        cursor: listQuery.shape.cursor,
      })
      .refine(body => body.action === 'accept' || body.action === 'ready' || body.orders, {
        path: ['orders'],
        error: 'Name the orders to confirm or undo.',
      }),
    response: z.object({
      done: z.array(orderRecord),
      heldBack: z.array(z.object({ order: orderRecord, refusal: refusalBody })),
      nextCursor: z.string().nullable(),
    }),
  },
  'GET /stores/:id/pick-list': {
    summary: "How many of each product the accepted orders need, by category. A day's list also has the orders confirmed for it",
    query: z.object({ day: dueDay }),
    response: z.object({
      orderCount: z.int(),
      items: z.array(
        z.object({
          productId: z.string(),
          name: z.string(),
          sku: z.string().nullable(),
          category: z.string().nullable().describe('Items come by category, and those with none last'),
          qty: z.int().describe('What is needed'),
          inStock: z
            .int()
            .nullable()
            .describe('What these orders hold, and the stock that earlier days leave. Null if it is made to order'),
          missing: z.int().describe('What is still to make or get, for the confirmed orders'),
          orders: z
            .array(
              z.object({
                id: z.string(),
                number: z.int(),
                customerName: z.string().nullable(),
                note: z.string().nullable().describe("The buyer's note on the order"),
                qty: z.int(),
                lineNotes: z.array(z.object({ qty: z.int(), note: z.string() })),
                confirmed: z.boolean().describe('It is not accepted yet, so it holds no stock and cannot be packed'),
                packed: z.boolean(),
                packedQty: z.int(),
                lineIds: z.array(z.string()),
              })
            )
            .describe('Soonest first'),
        })
      ),
    }),
  },
} satisfies EndpointTable;
