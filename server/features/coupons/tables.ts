import type { ShopCoupon } from '@storefront/core/contract/coupons';
import type { Listed } from '../../db/lists';

export interface CouponTables {
  /** `liveCode` is the code without case, and null once the coupon is deleted, which frees the code. */
  coupons: Omit<ShopCoupon, 'active'> & Listed & { active: number; liveCode: string | null };
}
