import { z } from 'zod';
import { day, type EndpointTable } from './common';

const byTender = z.object({ cash: z.int(), card: z.int(), transfer: z.int(), giftCard: z.int() });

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

export const takingsEndpoints = {
  'GET /stores/:id/takings': {
    summary: "Sales, and the money that came in and went back, on the store's days `from` and `to` and between them",
    access: 'owner',
    query: days,
    response: takings,
  },
} satisfies EndpointTable;

export type Takings = z.output<typeof takings>;
