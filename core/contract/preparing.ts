import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { instant, recordId, type EndpointTable } from './common';
import { onOrder, orderAction } from './orders';

export const preparingEndpoints = {
  'POST /orders/:id/schedule': {
    ...onOrder,
    summary: 'Confirm a new order for a later day, with no stock taken. 409 `due_today` unless it is due after today',
    body: orderAction.extend({ readyBy: instant.nullish() }),
  },
  'POST /orders/:id/time': {
    ...onOrder,
    summary: 'Promise or move the time of a new, accepted or ready order, and tell the buyer',
    body: orderAction.extend({ readyBy: instant }),
  },
  'POST /orders/:id/remind': { ...onOrder, summary: 'Remind the buyer of an order that awaits pickup, at most once in 12 hours' },
  'POST /orders/:id/pack': {
    ...onOrder,
    summary: 'Tick lines off as packed, or untick them. `version` stays as it is, and `packingVersion` grows',
    body: orderAction.extend({ lineIds: z.array(recordId).min(1).max(LIMITS.orderLines), packed: z.boolean().default(true) }),
  },
} satisfies EndpointTable;
