import { z } from 'zod';
import type { EndpointTable } from './common';

const shopAlert = z.object({
  key: z.string().describe('The same for as long as the alert lasts, and new if the same thing goes wrong again'),
  kind: z.enum(['new_order', 'refund_failed', 'refund_overdue', 'delivery_failed', 'driver_overpaid']),
  order: z
    .object({ id: z.string(), number: z.int(), customerName: z.string().nullable() })
    .nullable()
    .describe('Null for the refund of a card payment that has no sale'),
});

export const alertEndpoints = {
  'GET /stores/:id/alerts': {
    summary: 'What the seller has yet to answer: the newest 100 waiting orders, then refunds and deliveries that went wrong',
    access: 'owner',
    response: z.object({ alerts: z.array(shopAlert) }),
  },
} satisfies EndpointTable;

export type ShopAlert = z.output<typeof shopAlert>;
