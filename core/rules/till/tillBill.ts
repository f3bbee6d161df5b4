import type { TillItem, TillRecords } from '../../contract/pos';
import type { ShopStore } from '../../contract/stores';
import { sumOf } from '../money/amounts';
import { cleanCouponCode, cleanGiftCardCode } from '../text/codes';
import { LIMITS } from '../limits';
import type { DraftLine } from '../orders/newOrder';
import { couponProblem, subtotalOf, totalsOf, unitPriceFor, type CouponProblem, type Totals } from '../money/pricing';

export interface TillCart {
  /** A line keeps its name, so that it can still be shown once its item is gone. */
  lines: { id: string; name: string; qty: number }[];
  customer: { id: string; name: string } | null;
  couponCode: string | null;
  giftCardCode: string | null;
  /** A cart that release 0.1.0 saved has no `price`. */
  booking: { id: string; serviceId: string; price?: number } | null;
}

/** What a sale takes from the shop. */
export interface SoldCart extends Totals, Pick<TillCart, 'couponCode' | 'giftCardCode'> {
  lines: DraftLine[];
}

/** The till's records, less the sales that they do not include yet. */
export interface Shelf {
  item(id: string): TillItem | undefined;
  /** Null for what has no count: a service, or a product that is made to order. */
  stockOf(item: TillItem): number | null;
  coupon(code: string): TillRecords['coupons'][number] | undefined;
  giftBalance(code: string): number;
  isBusiness(customerId: string): boolean;
}

export type BillProblem =
  | { code: 'item_gone'; id: string; name: string }
  | { code: 'short_stock'; id: string; name: string; available: number }
  | { code: 'coupon_minimum'; missing: number }
  | { code: Exclude<CouponProblem, 'coupon_minimum'> | 'gift_card_unusable' | 'too_large' };

export interface Bill extends SoldCart {
  isWholesale: boolean;
  problems: BillProblem[];
}

export function shelfOf(records: TillRecords, itemsById: ReadonlyMap<string, TillItem>, uncounted: readonly SoldCart[]): Shelf {
  const sold = new Map<string | null, number>();
  for (const { productId, qty } of uncounted.flatMap(sale => sale.lines)) sold.set(productId, (sold.get(productId) ?? 0) + qty);
  return {
    item: id => itemsById.get(id),
    stockOf: ({ id, stock, madeToOrder }) => (stock === null || madeToOrder ? null : Math.max(0, stock - (sold.get(id) ?? 0))),
    coupon(typed) {
      const isSame = (code: string | null): boolean => code !== null && cleanCouponCode(code) === cleanCouponCode(typed);
      const coupon = records.coupons.find(({ code }) => isSame(code));
      return coupon && { ...coupon, used: coupon.used + uncounted.filter(sale => isSame(sale.couponCode)).length };
    },
    giftBalance(typed) {
      const code = cleanGiftCardCode(typed);
      const spent = sumOf(uncounted, sale => (cleanGiftCardCode(sale.giftCardCode ?? '') === code ? sale.giftCardApplied : 0));
      return Math.max(0, (records.giftCards.find(card => card.code === code)?.balance ?? 0) - spent);
    },
    isBusiness: customerId => records.customers.some(({ id, isBusiness }) => isBusiness && id === customerId),
  };
}

/** Prices a cart as the server will, and lists what stands in the way of charging it. `today` is the store's date. */
export function billFor(cart: TillCart, shelf: Shelf, audience: ShopStore['audience'], today: string): Bill {
  const { couponCode, giftCardCode } = cart;
  const customer = cart.customer && { isBusiness: shelf.isBusiness(cart.customer.id) };
  const problems: BillProblem[] = [];
  let isWholesale = false;

  const lines = cart.lines.flatMap(({ id, name, qty }): DraftLine[] => {
    // A booking keeps its price, and outlives its service.
    const bookedAt = id === cart.booking?.serviceId ? cart.booking.price : undefined;
    if (bookedAt !== undefined) return [{ productId: null, serviceId: id, name, unitPrice: bookedAt, qty }];
    const item = shelf.item(id);
    if (!item) {
      problems.push({ code: 'item_gone', id, name });
      return [];
    }
    const available = shelf.stockOf(item);
    if (available !== null && qty > available) problems.push({ code: 'short_stock', id, name: item.name, available });
    const unitPrice = unitPriceFor(item, audience, customer);
    isWholesale ||= unitPrice !== item.price;
    const isService = item.stock === null;
    return [{ productId: isService ? null : id, serviceId: isService ? id : null, name: item.name, unitPrice, qty }];
  });

  const subtotal = subtotalOf(lines);
  if (subtotal > LIMITS.amount || lines.length > LIMITS.orderLines) problems.push({ code: 'too_large' });
  const coupon = couponCode === null ? undefined : shelf.coupon(couponCode);
  const refusal = couponCode === null ? null : couponProblem(coupon, subtotal, today);
  if (refusal === 'coupon_minimum') problems.push({ code: refusal, missing: (coupon?.minSubtotal ?? 0) - subtotal });
  else if (refusal) problems.push({ code: refusal });
  const giftBalance = giftCardCode === null ? 0 : shelf.giftBalance(giftCardCode);
  if (giftCardCode !== null && giftBalance === 0) problems.push({ code: 'gift_card_unusable' });

  return { ...totalsOf(subtotal, refusal ? null : coupon, giftBalance), lines, couponCode, giftCardCode, isWholesale, problems };
}

/** Offline, the goods on the counter count for more than the last stock figure. */
export const blocksCharge = ({ code }: BillProblem, isOnline: boolean): boolean => isOnline || code !== 'short_stock';
