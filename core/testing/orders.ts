import { openOrder } from '../rules/orders/newOrder';
import { priceCart } from '../rules/money/pricing';
import { NO_TAX } from '../rules/money/tax';

let lastId = 0;
export const moment = { now: '2027-01-06T10:00:00.000Z', newId: () => `id-${++lastId}` };

/** A new order. `lines` is a list of `[qty, unitPrice]`, each of its own product unless a third item names one. A fourth has more fields. */
export function orderOf(lines, { coupon = null, gift = 0, tax = NO_TAX, fee = 0, ...fields } = {}) {
  const priced = lines.map(([qty, unitPrice, productId, more], index) => ({
    productId: productId ?? `product-${index}`,
    serviceId: null,
    name: `Item ${index}`,
    qty,
    unitPrice,
    ...more,
  }));
  return openOrder(
    {
      storeId: 'store',
      number: 1,
      paymentMethod: 'cash',
      couponPercent: coupon?.type === 'percent' ? coupon.value : 0,
      ...priceCart({ lines: priced, tax, coupon, giftBalance: gift, delivery: { fee } }),
      ...fields,
    },
    moment
  );
}
