import { z } from 'zod';
import { day, listQuery, pageOf, timestamp, type EndpointTable } from './common';

const byTender = z.object({ cash: z.int(), card: z.int(), transfer: z.int(), giftCard: z.int() });
const tender = byTender.keyof();
const kind = z.enum(['sale', 'received', 'returned', 'giftCardSold']);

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
  })
  .meta({ id: 'Takings' });

const salesChart = z.object({
  unit: z.enum(['hour', 'day', 'month']),
  sales: z.record(z.string(), z.int()).describe('By HH, YYYY-MM-DD or YYYY-MM. Those with no sale are left out'),
});

const bookedMove = z.object({
  id: z.string(),
  at: timestamp,
  kind,
  tender: tender.nullable().describe('Null for a sale'),
  amount: z.int().describe('Negative where a sale was reduced'),
  orderId: z.string().nullable(),
  orderNumber: z.int().nullable(),
  giftCardId: z.string().nullable().describe('The card that was sold'),
  giftCardEnding: z.string().nullable(),
  customerName: z.string().nullable(),
});

export const takingsEndpoints = {
  'GET /stores/:id/takings': {
    summary: "Sales, and the money that came in and went back, on the store's days `from` and `to` and between them",
    access: 'owner',
    query: days,
    response: takings,
  },
  'GET /stores/:id/takings/chart': {
    summary: 'Sales by hour for one day, by day for up to 62, and by month beyond',
    access: 'owner',
    query: days,
    response: salesChart,
  },
  'GET /stores/:id/takings/moves': {
    summary: 'The moves of money behind the takings, newest first',
    access: 'owner',
    query: days.safeExtend({
      ...listQuery.omit({ q: true }).shape,
      kind: kind.optional().describe('`received` includes gift cards sold'),
      tender: tender.optional(),
    }),
    response: pageOf(bookedMove),
  },
  'GET /stores/:id/takings.csv': {
    summary: "The moves of money as a spreadsheet, oldest first, in major units and the store's times",
    access: 'owner',
    query: days,
  },
} satisfies EndpointTable;

export type Takings = z.output<typeof takings>;
export type TakingsDays = z.output<typeof days>;
export type SalesChart = z.output<typeof salesChart>;
export type BookedMove = z.output<typeof bookedMove>;
