import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { amount, day, listQuery, pageOf, requiredText, text, type EndpointTable } from './common';

const fields = z.object({
  code: requiredText(LIMITS.code),
  type: z.enum(['percent', 'fixed']),
  value: amount,
  minSubtotal: amount.optional(),
  startsAt: day.optional(),
  endsAt: day.nullish(),
  maxUses: z.int().min(1).max(LIMITS.stock).nullish(),
  active: z.boolean().optional(),
});

export const couponRecord = z
  .object({ id: z.string(), storeId: z.string(), ...fields.required().shape, used: z.int() })
  .meta({ id: 'Coupon' });

export const couponEndpoints = {
  'GET /stores/:id/coupons': {
    summary: 'List coupons by code',
    query: listQuery.extend({ code: text(LIMITS.code).optional() }),
    response: pageOf(couponRecord),
  },
  'POST /stores/:id/coupons': { summary: 'Add a coupon', body: fields, status: 201, response: couponRecord },
  'GET /stores/:id/coupons/:couponId': { summary: 'A coupon', response: couponRecord },
  'PATCH /stores/:id/coupons/:couponId': { summary: 'Edit a coupon', body: fields.partial(), response: couponRecord },
  'DELETE /stores/:id/coupons/:couponId': { summary: 'Delete a coupon. Its orders keep their discount', status: 204 },
} satisfies EndpointTable;

export type ShopCoupon = z.output<typeof couponRecord>;
