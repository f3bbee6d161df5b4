import { openOrder } from '../rules/orders/newOrder';
import { subtotalOf, totalsOf } from '../rules/money/pricing';

let lastId = 0;
export const moment = { now: '2027-01-06T10:00:00.000Z', newId: () => `id-${++lastId}` };

/** A new order. `lines` is a list of `[qty, unitPrice]`, each of its own product unless a third item names one. */
export function orderOf(lines, { coupon = null, gift = 0, ...fields } = {}) {
  const priced = lines.map(([qty, unitPrice, productId], index) => ({
    productId: productId ?? `product-${index}`,
    serviceId: null,
    name: `Item ${index}`,
    qty,
    unitPrice,
  }));
  return openOrder(
    {
      storeId: 'store',
      number: 1,
      paymentMethod: 'cash',
      lines: priced,
      couponPercent: coupon?.type === 'percent' ? coupon.value : 0,
      ...totalsOf(subtotalOf(priced), coupon, gift),
      ...fields,
    },
    moment
  );
}
