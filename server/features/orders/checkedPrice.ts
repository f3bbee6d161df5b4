import type { ShopCoupon } from '@storefront/core/contract/coupons';
import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { LIMITS } from '@storefront/core/rules/limits';
import { COUPON_PROBLEMS, couponProblem, passesAmountLimit, percentBehind, priceCart } from '@storefront/core/rules/money/pricing';
import type { Cart, CartPrice } from '@storefront/core/rules/money/pricing';
import { invalid, invalidField } from '@storefront/core/rules/refusal';
import { findCoupon } from '../coupons/queries';
import { findGiftCard } from '../giftCards/queries';
import type { StoreTx } from '../../store/storeWriter';

interface Payment {
  paymentMethod: ShopOrder['paymentMethod'];
  couponCode?: string | null;
  giftCardCode?: string | null;
}

type CartCodes = Pick<ShopOrder, 'couponId' | 'couponCode' | 'giftCardId' | 'giftCardEnding'>;
type CheckedPrice = CartPrice & CartCodes & Pick<ShopOrder, 'couponPercent'>;

/** What an order keeps of its coupon and its gift card. */
export const codesOf = (coupon: ShopCoupon | undefined, card: ShopGiftCard | undefined): CartCodes => ({
  couponId: coupon?.id ?? null,
  couponCode: coupon?.code ?? null,
  giftCardId: card?.id ?? null,
  giftCardEnding: card?.code.slice(-4) ?? null,
});

export function requireAmountLimit(price: CartPrice): void {
  if (passesAmountLimit(price)) throw invalidField('lines', `An order cannot come to more than ${LIMITS.amount} minor units.`);
}

/** Prices a connected order or sale, and refuses a coupon or gift card that does not apply. */
export async function checkedPrice(
  tx: Pick<StoreTx, 'db' | 'storeId' | 'now'>,
  store: ShopStore,
  cart: Pick<Cart, 'lines' | 'tax' | 'delivery'>,
  payment: Payment
): Promise<CheckedPrice> {
  const { couponCode, giftCardCode, paymentMethod } = payment;
  const coupon = couponCode ? await findCoupon(tx, couponCode) : undefined;
  const problem = couponCode ? couponProblem(coupon, cart.lines, storeDay(tx.now, store.timeZone)) : null;
  if (problem) throw invalid(problem, COUPON_PROBLEMS[problem]);

  const card = giftCardCode ? await findGiftCard(tx, giftCardCode) : undefined;
  if (giftCardCode && card?.status !== 'active') throw invalid('gift_card_unusable', 'That gift card is unknown, empty or void.');

  const price = priceCart({ coupon, giftBalance: card?.balance, ...cart });
  requireAmountLimit(price);
  if (paymentMethod === 'gift_card' && price.total > 0) {
    throw invalid('gift_card_unusable', 'A gift card does not cover the total. Choose cash or card for the rest.');
  }
  return { couponPercent: percentBehind(price, coupon), ...price, ...codesOf(coupon, card) };
}
