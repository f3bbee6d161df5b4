import type { ShopCoupon } from '../../contract/coupons';
import type { ShopStore } from '../../contract/stores';
import { sumOf } from './amounts';

export interface PricedUnits {
  unitPrice: number;
  qty: number;
}

export interface Totals {
  subtotal: number;
  discount: number;
  giftCardApplied: number;
  total: number;
}

type CouponTerms = Pick<ShopCoupon, 'active' | 'startsAt' | 'endsAt' | 'maxUses' | 'used' | 'minSubtotal'>;

export const COUPON_PROBLEMS = {
  coupon_unknown: 'There is no coupon with that code.',
  coupon_inactive: 'That coupon is switched off.',
  coupon_not_started: 'That coupon is not valid yet.',
  coupon_expired: 'That coupon has expired.',
  coupon_used_up: 'That coupon is used up.',
  coupon_minimum: 'minimum not met',
} as const;

export type CouponProblem = keyof typeof COUPON_PROBLEMS;

/** Why a coupon does not apply, or null if it does. `today` is the store's date. */
export function couponProblem(coupon: CouponTerms | undefined, subtotal: number, today: string): CouponProblem | null {
  if (!coupon) return 'coupon_unknown';
  if (!coupon.active) return 'coupon_inactive';
  if (today < coupon.startsAt) return 'coupon_not_started';
  if (coupon.endsAt !== null && today > coupon.endsAt) return 'coupon_expired';
  if (coupon.maxUses !== null && coupon.used >= coupon.maxUses) return 'coupon_used_up';
  return subtotal < coupon.minSubtotal ? 'coupon_minimum' : null;
}

export function unitPriceFor(
  item: { price: number; wholesalePrice?: number | null },
  audience: ShopStore['audience'],
  customer: { isBusiness: boolean } | null | undefined
): number {
  return customer?.isBusiness && audience !== 'consumer' ? (item.wholesalePrice ?? item.price) : item.price;
}

export const subtotalOf = (lines: readonly PricedUnits[]): number => sumOf(lines, line => line.unitPrice * line.qty);

export type CouponRate = Pick<ShopCoupon, 'type' | 'value'>;

export function totalsOf(subtotal: number, coupon: CouponRate | null | undefined, giftBalance = 0): Totals {
  let discount = 0;
  if (coupon) discount = coupon.type === 'percent' ? Math.floor((subtotal * coupon.value) / 100) : Math.min(coupon.value, subtotal);
  const giftCardApplied = Math.min(giftBalance, subtotal - discount);
  return { subtotal, discount, giftCardApplied, total: subtotal - discount - giftCardApplied };
}

/** The percent that gave a discount, or 0 for a fixed one. If the coupon has been edited since, the amounts tell. */
export function percentBehind({ subtotal, discount }: Totals, coupon: CouponRate | undefined): number {
  if (coupon?.type !== 'percent') return 0;
  const gives = (value: number): boolean => totalsOf(subtotal, { type: 'percent', value }).discount === discount;
  return [coupon.value, Math.ceil((100 * discount) / subtotal)].find(gives) ?? 0;
}

/** Each line's total less its share of the discount. Leftover units go to the largest remainders, earlier line first. */
export function netsAfterDiscount(lines: readonly PricedUnits[], discount: number): number[] {
  const totals = lines.map(line => line.unitPrice * line.qty);
  if (discount === 0) return totals;
  const subtotal = BigInt(subtotalOf(lines));
  const shares = totals.map(total => {
    // This product can pass 2^53.
    const scaled = BigInt(discount) * BigInt(total);
    return { total, share: Number(scaled / subtotal), remainder: Number(scaled % subtotal) };
  });
  const leftover = discount - sumOf(shares, line => line.share);
  for (const line of [...shares].sort((a, b) => b.remainder - a.remainder).slice(0, leftover)) line.share++;
  return shares.map(line => line.total - line.share);
}
