import type { ShopCoupon } from '@storefront/core/contract/coupons';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import { cleanCouponCode } from '@storefront/core/rules/text/codes';
import { conflict, invalidField } from '@storefront/core/rules/refusal';
import { listedAs, type Listed } from '../../db/lists';
import { asStored, changeRecord, saveRecord } from '../../store/records';
import { storeToday } from '../stores/queries';
import type { StoreTx } from '../../store/storeWriter';
import { findCoupon, loadCoupon } from './queries';

export const listedCoupon = ({ id, code }: Pick<ShopCoupon, 'id' | 'code'>): Listed => listedAs(id, code, [code]);

function requireDatesInOrder({ startsAt, endsAt }: ShopCoupon): void {
  if (endsAt !== null && endsAt < startsAt) throw invalidField('endsAt', 'The last day comes before the first.');
}

async function saveCoupon(tx: StoreTx, coupon: ShopCoupon): Promise<ShopCoupon> {
  const { id, code, type, value } = coupon;
  if (type === 'percent' && (value < 1 || value > 100)) throw invalidField('value', 'A percent is 1 to 100.');
  if (value === 0 && coupon.active) throw invalidField('value', 'A coupon must take something off.');
  const sameCode = await findCoupon(tx, code);
  if (sameCode && sameCode.id !== id) {
    const message = 'Another coupon has that code.';
    throw conflict('code_taken', message, { fields: { code: message } });
  }
  await saveRecord(tx, 'coupons', { ...asStored(coupon), ...listedCoupon(coupon), liveCode: cleanCouponCode(code) });
  return coupon;
}

export async function addCoupon(tx: StoreTx, body: BodyOf<'POST /stores/:id/coupons'>): Promise<ShopCoupon> {
  const defaults = { minSubtotal: 0, startsAt: await storeToday(tx), endsAt: null, maxUses: null, active: true };
  const coupon = { id: tx.newId(), storeId: tx.storeId, ...defaults, ...body, used: 0 };
  if (body.startsAt) requireDatesInOrder(coupon);
  return saveCoupon(tx, coupon);
}

export async function editCoupon(tx: StoreTx, id: string, body: BodyOf<'PATCH /stores/:id/coupons/:couponId'>): Promise<ShopCoupon> {
  const before = await loadCoupon(tx, id);
  const { maxUses } = body;
  if (maxUses && maxUses !== before.maxUses && maxUses < before.used) {
    throw invalidField('maxUses', `It has been used ${before.used} times already. To stop it, switch it off.`);
  }
  const coupon = { ...before, ...body };
  // A coupon that starts today can be ended at once, by a last day in the past.
  const movesEnd = coupon.endsAt !== before.endsAt && coupon.startsAt !== (await storeToday(tx));
  if (movesEnd || coupon.startsAt !== before.startsAt) requireDatesInOrder(coupon);
  return saveCoupon(tx, coupon);
}

export async function deleteCoupon(tx: StoreTx, id: string): Promise<void> {
  await loadCoupon(tx, id);
  await changeRecord(tx, 'coupons', id, { liveCode: null });
}

export const countCouponUse = (tx: StoreTx, id: string, change: number): Promise<void> =>
  changeRecord(tx, 'coupons', id, { used: eb => eb('used', '+', change) });
