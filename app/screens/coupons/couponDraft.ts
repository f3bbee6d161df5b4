import type { ShopCoupon } from '@storefront/core/contract/coupons';
import type { InputOf } from '@storefront/core/contract/endpoints';
import { changedFields } from '../../utils/mergeEdits';

/** The percent and the amount are separate fields, so that switching kinds never turns 10% into ten cents. */
export interface CouponDraft extends Pick<ShopCoupon, 'code' | 'type' | 'startsAt' | 'endsAt' | 'maxUses' | 'active'> {
  percent: number | null;
  amount: number | null;
  minSubtotal: number | null;
}

export function blankCoupon(today: string): CouponDraft {
  return {
    code: '',
    type: 'percent',
    percent: null,
    amount: null,
    minSubtotal: null,
    startsAt: today,
    endsAt: null,
    maxUses: null,
    active: true,
  };
}

export function couponAsDraft({ id, storeId, used, value, ...coupon }: ShopCoupon): CouponDraft {
  const isPercent = coupon.type === 'percent';
  return { ...coupon, percent: isPercent ? value : null, amount: isPercent ? null : value, minSubtotal: coupon.minSubtotal || null };
}

export function couponBody({ percent, amount, ...draft }: CouponDraft): InputOf<'POST /stores/:id/coupons'> {
  return { ...draft, value: (draft.type === 'percent' ? percent : amount) ?? 0, minSubtotal: draft.minSubtotal ?? 0 };
}

/** Only what the seller changed. The kind and the value go together, since 10 means nothing without its kind. */
export function couponChanges(seen: CouponDraft, draft: CouponDraft): InputOf<'PATCH /stores/:id/coupons/:couponId'> {
  const body = couponBody(draft);
  const changes = changedFields(couponBody(seen), body);
  return 'type' in changes || 'value' in changes ? { ...changes, type: body.type, value: body.value } : changes;
}
