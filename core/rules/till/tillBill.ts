import type { TillItem, TillRecords } from '../../contract/pos';
import type { ShopStore } from '../../contract/stores';
import { sumOf } from '../money/amounts';
import { cleanCouponCode, cleanGiftCardCode } from '../text/codes';
import { LIMITS } from '../limits';
import { couponProblem, goodsSubtotal, passesAmountLimit, priceCart, unitPriceFor } from '../money/pricing';
import type { CartPrice, CouponProblem, DraftLine, Receipt } from '../money/pricing';
import { taxTermsFor } from '../money/tax';

export interface TillCart {
  /** A line keeps its name, so that it can still be shown once its item is gone. A `charge` is in no catalog, and has any id. */
  lines: { id: string; name: string; qty: number; charge?: Pick<DraftLine, 'unitPrice' | 'taxRateId'> }[];
  customer: { id: string; name: string } | null;
  couponCode: string | null;
  giftCardCode: string | null;
  /** A cart that release 0.1.0 saved has no `price`. */
  booking: { id: string; serviceId: string; price?: number; taxRateId?: string | null } | null;
}

/** What a sale takes from the shop. */
export type SoldCart = Receipt & Pick<TillCart, 'couponCode' | 'giftCardCode'>;

/** The till's records, less the sales that they do not include yet. */
export interface Shelf {
  item(id: string): TillItem | undefined;
  /** Null for what has no count: a service, or a product that is made to order. */
  stockOf(item: TillItem): number | null;
  coupon(code: string): TillRecords['coupons'][number] | undefined;
  giftBalance(code: string): number;
  customer(id: string): TillRecords['customers'][number] | undefined;
}

export type BillProblem =
  | { code: 'item_gone'; id: string; name: string }
  | { code: 'short_stock'; id: string; name: string; available: number }
  | { code: 'coupon_minimum'; missing: number }
  | { code: Exclude<CouponProblem, 'coupon_minimum'> | 'gift_card_unusable' }
  | { code: 'too_large' };

export interface Bill extends CartPrice, Pick<TillCart, 'couponCode' | 'giftCardCode'> {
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
    customer: id => records.customers.find(customer => customer.id === id || customer.mergedIds?.includes(id)),
  };
}

/** Prices a cart as the server will, and lists what stands in the way of charging it. `today` is the store's date. */
export function billFor(cart: TillCart, shelf: Shelf, { audience, tax }: Pick<ShopStore, 'audience' | 'tax'>, today: string): Bill {
  const { couponCode, giftCardCode } = cart;
  const customer = cart.customer && shelf.customer(cart.customer.id);
  const problems: BillProblem[] = [];
  let isWholesale = false;

  const lines = cart.lines.flatMap(({ id, name, qty, charge }): DraftLine[] => {
    if (charge) return [{ productId: null, serviceId: null, name, qty, ...charge }];
    const item = shelf.item(id);
    const { taxRateId } = item ?? cart.booking ?? {};
    // A booking keeps its price, and outlives its service.
    const bookedAt = id === cart.booking?.serviceId ? cart.booking.price : undefined;
    if (bookedAt !== undefined) return [{ productId: null, serviceId: id, name, unitPrice: bookedAt, qty, taxRateId }];
    if (!item) {
      problems.push({ code: 'item_gone', id, name });
      return [];
    }
    const available = shelf.stockOf(item);
    if (available !== null && qty > available) problems.push({ code: 'short_stock', id, name: item.name, available });
    const unitPrice = unitPriceFor(item, audience, customer);
    isWholesale ||= unitPrice !== item.price;
    const isService = item.stock === null;
    return [{ productId: isService ? null : id, serviceId: isService ? id : null, name: item.name, unitPrice, qty, taxRateId }];
  });

  const coupon = couponCode === null ? undefined : shelf.coupon(couponCode);
  const refusal = couponCode === null ? null : couponProblem(coupon, lines, today);
  if (refusal === 'coupon_minimum') problems.push({ code: refusal, missing: (coupon?.minSubtotal ?? 0) - goodsSubtotal(lines) });
  else if (refusal) problems.push({ code: refusal });
  const giftBalance = giftCardCode === null ? 0 : shelf.giftBalance(giftCardCode);
  if (giftCardCode !== null && giftBalance === 0) problems.push({ code: 'gift_card_unusable' });

  const price = priceCart({ lines, tax: taxTermsFor(tax, customer), coupon: refusal ? null : coupon, giftBalance });
  if (passesAmountLimit(price) || lines.length > LIMITS.orderLines) problems.push({ code: 'too_large' });
  // The server knows the rate of an item, but must be told that of a charge.
  const billed = price.lines.map((line, index) => (line.kind === 'charge' ? { ...line, taxRateId: lines[index]?.taxRateId } : line));
  return { ...price, lines: billed, couponCode, giftCardCode, isWholesale, problems };
}

/** Offline, the goods on the counter count for more than the last stock figure. */
export const blocksCharge = ({ code }: BillProblem, isOnline: boolean): boolean => isOnline || code !== 'short_stock';
