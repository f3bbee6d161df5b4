import { z } from 'zod';
import { timestamp, type EndpointTable } from './common';

const shopAlert = z.object({
  key: z.string().describe('The same for as long as the alert lasts, and new if the same thing goes wrong again'),
  kind: z.enum([
    'new_order',
    'refund_failed',
    'refund_overdue',
    'delivery_failed',
    'driver_overpaid',
    'new_booking',
    'order_cancelled',
    'booking_cancelled',
  ]),
  order: z
    .object({ id: z.string(), number: z.int(), customerName: z.string().nullable() })
    .nullable()
    .describe('Null for a booking, and for the refund of a card payment that has no sale'),
  booking: z.object({ id: z.string(), customerName: z.string(), serviceName: z.string(), start: timestamp }).optional(),
});

export const alertEndpoints = {
  'GET /stores/:id/alerts': {
    summary:
      'What calls the seller, up to 100 of each: waiting orders and bookings, refunds and deliveries that went wrong, and a week of buyers’ cancels',
    response: z.object({ alerts: z.array(shopAlert) }),
  },
} satisfies EndpointTable;

export type ShopAlert = z.output<typeof shopAlert>;
