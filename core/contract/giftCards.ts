import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { amount, listQuery, pageOf, recordId, text, timestamp, type EndpointTable } from './common';

const status = z.enum(['active', 'depleted', 'void']);

const giftCardRecord = z
  .object({
    id: z.string(),
    storeId: z.string(),
    code: z.string().length(16),
    initial: amount,
    balance: amount,
    customerId: z.string().nullable(),
    customerName: z.string().nullable(),
    status,
    issuedAt: timestamp,
  })
  .meta({ id: 'GiftCard' });

export const giftCardEndpoints = {
  'GET /stores/:id/gift-cards': {
    summary: 'List gift cards, newest first',
    access: 'owner',
    query: listQuery.extend({ code: text(LIMITS.code).optional() }),
    response: pageOf(giftCardRecord),
  },
  'POST /stores/:id/gift-cards': {
    summary: 'Issue a gift card',
    access: 'owner',
    body: z.object({ initial: amount.min(1), customerId: recordId.nullish() }),
    status: 201,
    response: giftCardRecord,
  },
  'GET /stores/:id/gift-cards/:giftCardId': { summary: 'A gift card', access: 'owner', response: giftCardRecord },
  'PATCH /stores/:id/gift-cards/:giftCardId': {
    summary: 'Void a gift card, or change its customer',
    access: 'owner',
    body: z.object({ status: status.optional().describe('It can only change to `void`'), customerId: recordId.nullish() }),
    response: giftCardRecord,
  },
} satisfies EndpointTable;

export type ShopGiftCard = z.output<typeof giftCardRecord>;
