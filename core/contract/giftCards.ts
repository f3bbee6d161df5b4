import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { amount, listQuery, pageOf, recordId, text, timestamp, type EndpointTable } from './common';
import { payMethod } from './orderRecord';

const paidBy = payMethod.nullable().describe('How the card was paid for, which puts its price in the takings. Null for a gift');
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
    paidBy,
    refund: z.object({ at: timestamp, amount, via: payMethod }).nullable().describe('The money that went back for a void card'),
    status,
    issuedAt: timestamp,
  })
  .meta({ id: 'GiftCard' });

export const giftCardEndpoints = {
  'GET /stores/:id/gift-cards': {
    summary: 'List gift cards, newest first',
    query: listQuery.extend({ code: text(LIMITS.code).optional(), customerId: recordId.optional() }),
    response: pageOf(giftCardRecord),
  },
  'POST /stores/:id/gift-cards': {
    summary: 'Issue a gift card',
    body: z.object({ initial: amount.min(1), customerId: recordId.nullish(), paidBy: paidBy.optional() }),
    status: 201,
    response: giftCardRecord,
  },
  'GET /stores/:id/gift-cards/:giftCardId': { summary: 'A gift card', response: giftCardRecord },
  'PATCH /stores/:id/gift-cards/:giftCardId': {
    summary: 'Void a gift card, change its customer, or correct how it was paid for',
    body: z
      .object({
        status: status.optional().describe('It can only change to `void`'),
        customerId: recordId.nullish(),
        paidBy: paidBy.optional(),
        via: payMethod.optional().describe('For a sold card that is void: how its money went back. Left out, none did'),
        amount: amount.min(1).optional().describe('With `via`: how much went back, which is the balance unless it is less'),
      })
      .refine(body => body.amount === undefined || body.via, { path: ['via'], error: 'Say how the money went back.' }),
    response: giftCardRecord,
  },
} satisfies EndpointTable;

export type ShopGiftCard = z.output<typeof giftCardRecord>;
