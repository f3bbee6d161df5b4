import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { plainText } from '../rules/text/codes';
import { amount, listQuery, name, only, pageOf, text, timestamp, type EndpointTable } from './common';
import { orderRecord } from './orderRecord';
import { onOrder, refundingAction, via } from './orders';

const chargedLine = z
  .object(only(orderRecord.shape.lines.element, ['kind', 'productId', 'serviceId', 'name', 'unitPrice', 'qty', 'taxPercent']))
  .partial({ kind: true, taxPercent: true });

const chargedCart = z.object({
  ...only(orderRecord, ['subtotal', 'discount', 'giftCardApplied', 'total', 'customerId', 'customer']),
  ...only(orderRecord, ['couponId', 'couponCode', 'giftCardId', 'giftCardEnding']),
  ...only(orderRecord.partial(), ['couponPercent', 'taxMode']),
  lines: z.array(chargedLine),
  offlineId: z.string(),
  bookingId: z.string().nullable(),
  fingerprint: z.string().describe('All of the cart that decides what it costs'),
});

const paymentRecord = z
  .object({
    paymentRef: z.string(),
    status: z.enum(['pending', 'paid', 'failed']),
    amount,
    tender: z.enum(['terminal', 'gateway']).describe("The shop's own terminal, or a payment gateway"),
    paidAt: timestamp.nullable(),
    orderId: z.string().nullable(),
    sale: chargedCart.nullable().describe('The POS cart that it was opened for'),
    refundStatus: z.enum(['pending', 'done', 'failed']).nullable().describe('Only for a payment that was refunded with no sale'),
    refundOverdueAt: timestamp.nullable().describe('Set while that refund has had no answer for 10 minutes'),
  })
  .meta({ id: 'Payment' });

const payout = z
  .object({
    needed: z.boolean().describe("False with the shop's own terminal, whose money goes straight to the seller"),
    account: z.object({ holder: z.string(), masked: z.string() }).nullable(),
  })
  .meta({ id: 'Payout' });

const accountNumber = text(LIMITS.code)
  .transform(typed =>
    plainText(typed)
      .replace(/[\s.-]/g, '')
      .toUpperCase()
  )
  .pipe(z.string().regex(/^[A-Z\d]{6,34}$/, 'Enter the IBAN or account number: 6 to 34 letters and digits.'));

export const paymentEndpoints = {
  'POST /orders/:id/refunds/:refundId/retry': { ...onOrder, summary: 'Send a failed card refund again' },
  'POST /orders/:id/refunds/:refundId/settle': {
    ...onOrder,
    summary: 'Mark a failed card refund as returned by hand',
    body: refundingAction,
  },

  'GET /payments/:ref': { summary: 'A card payment', response: paymentRecord },
  'POST /payments/:ref/refund': {
    summary: 'Refund a card payment that has no sale, or try a failed refund of it again',
    body: z.object({ via }),
    response: paymentRecord,
  },
  'POST /payments/:ref/settle': {
    summary: 'Mark the failed refund of a payment with no sale as returned by hand',
    body: z.object({ via }),
    response: paymentRecord,
  },
  'GET /stores/:id/payments': {
    summary: 'List paid card payments that have no sale and have not gone back, oldest first',
    query: listQuery,
    response: pageOf(paymentRecord),
  },

  'GET /stores/:id/payout': { summary: 'The payout account, masked', response: payout },
  'PUT /stores/:id/payout': {
    summary: 'Hand a payout account to the gateway. 409 `payout_not_needed` with the own terminal',
    body: z.object({ holder: name, number: accountNumber }),
    response: payout,
  },
} satisfies EndpointTable;

export type CardPayment = z.output<typeof paymentRecord>;
export type ChargedCart = z.output<typeof chargedCart>;
export type Payout = z.output<typeof payout>;
