import { priceFor, recordOf, type ModelShop } from '../model/shop';
import type { World } from '../world';
import { itemBody } from './choices';

/** A few products at this customer's prices. */
export function someProducts({ dice }: World, shop: ModelShop, named) {
  const products = dice.chance(0.1) ? shop.products : shop.products.filter(product => !product.isDeleted);
  return Array.from({ length: dice.between(1, 3) }, () => {
    const product = dice.recent(products, 6);
    return { kind: 'product', product, qty: dice.between(1, 5), unitPrice: priceFor(recordOf(named), product) };
  });
}

/** The items under today's tax, perhaps with a coupon and a gift card. */
export function someChoice({ dice }: World, shop: ModelShop, named, items) {
  const [customer, taxMode] = [recordOf(named), shop.tax.mode];
  const coupon = dice.chance(0.4) ? dice.recent(shop.coupons, 2) : undefined;
  const giftCard = dice.chance(0.25) ? dice.recent(shop.giftCards, 3) : undefined;
  return { drafts: shop.withPercents(items, taxMode, customer), taxMode, customer, coupon, giftCard };
}

export const cartBody = (shop: ModelShop, named, { drafts, coupon, giftCard }, paymentMethod: string) => ({
  storeId: shop.id,
  lines: drafts.map(itemBody),
  customerId: named?.id,
  couponCode: coupon?.code.toLowerCase(),
  giftCardCode: giftCard?.code,
  paymentMethod,
});

/** Mostly none or the right one. */
export const someExpectedTotal = ({ dice }: World, { total }) => (dice.chance(0.05) ? total + 1 : dice.pick([total, undefined]));

export function countCart({ count }: World, named, { taxMode, taxes, customer, lines }) {
  count(`orders: tax ${taxMode}${taxes.length > 1 ? ', at several percents' : ''}`);
  if (taxMode === 'added' && customer?.taxExempt) count('orders: tax exempt');
  if (named?.mergedInto) count('merged ids: ordered');
  for (const kind of new Set(lines.map(line => line.kind))) count(`orders: with a ${kind} line`);
}
