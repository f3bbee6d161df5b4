import type { EndpointTable } from './common';
import { onOrder } from './orders';

export const paymentEndpoints = {
  'POST /orders/:id/refunds/:refundId/retry': { ...onOrder, summary: 'Send a failed card refund again' },
  'POST /orders/:id/refunds/:refundId/settle': { ...onOrder, summary: 'Mark a failed card refund as returned by hand' },
} satisfies EndpointTable;
