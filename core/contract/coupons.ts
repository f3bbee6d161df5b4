import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { amount, day, listQuery, pageOf, requiredText, text, type EndpointTable } from './common';

const type = z.enum(['percent', 'fixed']);

const fields = z.object({
  code: requiredText(LIMITS.code),
  type,
  value: amount,
  minSubtotal: amount.optional(),
  startsAt: day.optional(),
  endsAt: day.nullish(),
  maxUses: z.int().min(1).max(LIMITS.stock).nullish(),
  active: z.boolean().optional(),
});

export const couponRecord = z
  .object({
    id: z.string(),
    storeId: z.string(),
    code: z.string(),
    type,
    value: amount,
    minSubtotal: amount,
    startsAt: day,
    endsAt: day.nullable(),
    maxUses: z.int().nullable(),
    used: z.int(),
    active: z.boolean(),
  })
  .meta({ id: 'Coupon' });

export const couponEndpoints = {
  'GET /stores/:id/coupons': {
    summary: 'List coupons by code',
    access: 'owner',
    query: listQuery.extend({ code: text(LIMITS.code).optional() }),
    response: pageOf(couponRecord),
  },
  'POST /stores/:id/coupons': { summary: 'Add a coupon', access: 'owner', body: fields, status: 201, response: couponRecord },
  'GET /stores/:id/coupons/:couponId': { summary: 'A coupon', access: 'owner', response: couponRecord },
  'PATCH /stores/:id/coupons/:couponId': { summary: 'Edit a coupon', access: 'owner', body: fields.partial(), response: couponRecord },
  'DELETE /stores/:id/coupons/:couponId': { summary: 'Delete a coupon. Its orders keep their discount', access: 'owner', status: 204 },
} satisfies EndpointTable;

export type ShopCoupon = z.output<typeof couponRecord>;
