import { z } from 'zod';
import { day, flag, listQuery, pageOf, timestamp, type EndpointTable } from './common';

const byTender = z.object({ cash: z.int(), card: z.int(), transfer: z.int(), giftCard: z.int() });
const tender = byTender.keyof();
const kind = z.enum(['sale', 'received', 'returned', 'giftCardSold']);

const taxes = z.array(z.object({ percent: z.number(), base: z.int(), tax: z.int() }));

const days = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'That is before the first day.' });

const takings = z
  .object({
    sales: z.int().describe('The value of orders fulfilled, less refunds of fulfilled orders, plus what cancelled ones kept'),
    received: byTender,
    returned: byTender,
    giftCardsSold: z.int(),
    owed: z.int().describe('What is due on fulfilled orders now, whatever the days'),
    taxes: taxes.describe('The part of `sales` at each percent, highest first. Sales made with no tax are in none'),
    bookedLater: z.int().describe('How many of the moves were written after the last day had ended'),
  })
  .meta({ id: 'Takings' });

const salesChart = z.object({
  unit: z.enum(['hour', 'day', 'month']),
  sales: z.record(z.string(), z.int()).describe('By HH, YYYY-MM-DD or YYYY-MM. Those with no sale are left out'),
});

const bookedMove = z.object({
  id: z.string(),
  at: timestamp,
  day: day.describe('The day that it counts on, fixed when it was written'),
  time: z.string().describe("`at` on the store's clock of then, as HH:MM"),
  bookedAt: timestamp.describe('When it was written'),
  bookedLocal: z.string().describe("`bookedAt` on the store's clock of then, as YYYY-MM-DD HH:MM"),
  isReversal: z.boolean().describe('It takes back an earlier move with the same `at`, after an undo or a correction'),
  kind,
  tender: tender.nullable().describe('Null where no money moved: a sale, or what a refund takes off a gift card that was sold'),
  amount: z.int().describe('Negative where a sale was reduced, or a move is reversed'),
  taxes,
  orderId: z.string().nullable(),
  orderNumber: z.int().nullable(),
  giftCardId: z.string().nullable().describe('The card that was sold'),
  giftCardEnding: z.string().nullable(),
  customerName: z.string().nullable(),
});

export const takingsEndpoints = {
  'GET /stores/:id/takings': {
    summary: "Sales, and the money that came in and went back, on the store's days `from` and `to` and between them",
    query: days,
    response: takings,
  },
  'GET /stores/:id/takings/chart': {
    summary: 'Sales by hour for one day, by day for up to 62, and by month beyond',
    query: days,
    response: salesChart,
  },
  'GET /stores/:id/takings/moves': {
    summary: 'The moves of money behind the takings, newest first',
    query: days.safeExtend({
      ...listQuery.omit({ q: true }).shape,
      kind: kind.optional().describe('`received` includes gift cards sold'),
      tender: tender.optional(),
      bookedLater: flag.describe('Written after the day `to` had ended'),
    }),
    response: pageOf(bookedMove),
  },
  'GET /stores/:id/takings.csv': {
    summary: "The moves of money as a spreadsheet, oldest first, in major units and the store's times",
    query: days,
  },
} satisfies EndpointTable;

export type Takings = z.output<typeof takings>;
export type TakingsDays = z.output<typeof days>;
export type SalesChart = z.output<typeof salesChart>;
export type BookedMove = z.output<typeof bookedMove>;
