import type { ShopCoupon } from '../../contract/coupons';
import type { LineKind, OrderLine, ShopOrder } from '../../contract/orderRecord';
import type { ShopStore } from '../../contract/stores';
import type { TaxMode, TaxRow } from '../../contract/tax';
import { LIMITS } from '../limits';
import { sumOf } from './amounts';
import { spread } from './shares';
import { addedTax, baseOf, percentFor, rateName, sumTaxes, taxOn, type Taxable, type TaxTerms } from './tax';

/** A line before it is priced. Left out, its kind follows from its ids. */
export interface DraftLine extends Taxable, Pick<OrderLine, 'productId' | 'serviceId' | 'name' | 'unitPrice' | 'qty' | 'note'> {
  kind?: LineKind;
}

export type PricedLine = Omit<DraftLine, 'taxRateId'> & Pick<OrderLine, 'kind' | 'net' | 'taxPercent' | 'tax'>;

type Totals = Pick<ShopOrder, 'subtotal' | 'discount' | 'taxAdded' | 'giftCardApplied' | 'total'>;

export interface CartPrice extends Totals, Pick<ShopOrder, 'taxMode' | 'taxes'> {
  lines: PricedLine[];
}

type CouponRate = Pick<ShopCoupon, 'type' | 'value'>;

export interface Cart {
  lines: readonly DraftLine[];
  tax: TaxTerms;
  /** One that applies: see `couponProblem`. */
  coupon?: CouponRate | null;
  giftBalance?: number;
  /** A fee above 0 is a last line, unless the goods after their discount reach `freeFrom`. */
  delivery?: { fee: number; freeFrom?: number | null; taxRateId?: string | null } | null;
}

/** What a till keeps of a price that it has told the buyer. Releases before tax wrote no `taxMode`. */
export interface Receipt extends Omit<Totals, 'taxAdded'> {
  lines: DraftLine[];
  taxMode?: TaxMode;
}

export const subtotalOf = (lines: readonly Pick<DraftLine, 'unitPrice' | 'qty'>[]): number =>
  sumOf(lines, line => line.unitPrice * line.qty);

type Kinded = Partial<Pick<DraftLine, 'kind' | 'productId' | 'serviceId'>>;

const kindOf = ({ kind, productId, serviceId }: Kinded): LineKind => kind ?? (productId ? 'product' : serviceId ? 'service' : 'charge');

/** Products and services are the goods. A coupon sees nothing else. */
export const isGoods = (line: Kinded): boolean => kindOf(line) === 'product' || kindOf(line) === 'service';

export const goodsSubtotal = (lines: readonly DraftLine[]): number => subtotalOf(lines.filter(isGoods));

export const productLine = (
  { id, name, taxRateId }: { id: string; name: string; taxRateId: string | null },
  qty: number,
  unitPrice: number
): DraftLine => ({ productId: id, serviceId: null, name, unitPrice, qty, taxRateId });

export const deliveryLine = (fee: number, taxRateId?: string | null): DraftLine => ({
  kind: 'delivery',
  productId: null,
  serviceId: null,
  name: 'Delivery',
  unitPrice: fee,
  qty: 1,
  taxRateId,
});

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
export function couponProblem(coupon: CouponTerms | undefined, lines: readonly DraftLine[], today: string): CouponProblem | null {
  if (!coupon) return 'coupon_unknown';
  if (!coupon.active) return 'coupon_inactive';
  if (today < coupon.startsAt) return 'coupon_not_started';
  if (coupon.endsAt !== null && today > coupon.endsAt) return 'coupon_expired';
  if (coupon.maxUses !== null && coupon.used >= coupon.maxUses) return 'coupon_used_up';
  return goodsSubtotal(lines) < coupon.minSubtotal ? 'coupon_minimum' : null;
}

export function unitPriceFor(
  item: { price: number; wholesalePrice?: number | null },
  audience: ShopStore['audience'],
  customer: { isBusiness: boolean } | null | undefined
): number {
  return customer?.isBusiness && audience !== 'consumer' ? (item.wholesalePrice ?? item.price) : item.price;
}

export function discountOn(lines: readonly DraftLine[], coupon: CouponRate | null | undefined): number {
  if (!coupon) return 0;
  const goods = goodsSubtotal(lines);
  return coupon.type === 'percent' ? Math.floor((goods * coupon.value) / 100) : Math.min(coupon.value, goods);
}

/** The percent that gave a discount, or 0 for a fixed one. If the coupon has been edited since, the amounts tell. */
export function percentBehind({ lines, discount }: Pick<Receipt, 'lines' | 'discount'>, coupon: CouponRate | undefined): number {
  if (coupon?.type !== 'percent') return 0;
  const gives = (value: number): boolean => discountOn(lines, { type: 'percent', value }) === discount;
  return [coupon.value, Math.ceil((100 * discount) / goodsSubtotal(lines))].find(gives) ?? 0;
}

/** Each line's share of a discount, by its full price. Only goods have one. */
export const spreadDiscount = (lines: readonly DraftLine[], discount: number): number[] =>
  spread(
    discount,
    lines.map(line => (isGoods(line) ? subtotalOf([line]) : 0))
  );

/** Takes each line's discount off it, then rounds tax once for each percent and spreads that over its lines. */
export function priceLines(
  drafts: readonly DraftLine[],
  discounts: readonly number[],
  terms: TaxTerms,
  taxAt = (net: number, percent: number): number => taxOn(net, percent, terms.mode)
): Pick<CartPrice, 'lines' | 'taxes'> {
  const byPercent = new Map<number, { name: string; members: PricedLine[] }>();
  const lines = drafts.map((draft, index) => {
    const { productId, serviceId, name, unitPrice, qty, note } = draft;
    const net = unitPrice * qty - (discounts[index] ?? 0);
    const taxPercent = percentFor(draft, terms);
    const line = { kind: kindOf(draft), productId, serviceId, name, unitPrice, qty, ...(note && { note }), net, taxPercent, tax: 0 };
    const group = byPercent.get(taxPercent) ?? { name: rateName(draft, taxPercent, terms), members: [] };
    group.members.push(line);
    byPercent.set(taxPercent, group);
    return line;
  });
  if (terms.mode === 'none') return { lines, taxes: [] };

  const taxes = [...byPercent].map(([percent, { name, members }]): TaxRow => {
    const net = sumOf(members, line => line.net);
    const tax = taxAt(net, percent);
    const shares = spread(
      tax,
      members.map(line => line.net)
    );
    members.forEach((line, index) => (line.tax = shares[index] ?? 0));
    return { name, percent, base: baseOf({ net, tax }, terms.mode), tax };
  });
  return { lines, taxes: sumTaxes(taxes) };
}

/** The one pricer. The server, the till and New order all run it. */
export function priceCart({ lines: drafts, tax, coupon, giftBalance = 0, delivery }: Cart): CartPrice {
  const discount = discountOn(drafts, coupon);
  const paysFee = delivery && delivery.fee > 0 && goodsSubtotal(drafts) - discount < (delivery.freeFrom ?? Infinity);
  const all = paysFee ? [...drafts, deliveryLine(delivery.fee, delivery.taxRateId)] : drafts;
  const { lines, taxes } = priceLines(all, spreadDiscount(all, discount), tax);
  const [subtotal, taxAdded] = [subtotalOf(lines), addedTax(taxes, tax.mode)];
  const value = subtotal - discount + taxAdded;
  const giftCardApplied = Math.min(giftBalance, value);
  return { lines, subtotal, discount, taxMode: tax.mode, taxAdded, taxes, giftCardApplied, total: value - giftCardApplied };
}

/** A receipt's price, at its own discount and percents. With no `taxMode` it charged no tax, so only tax that is included can apply. */
export function priceReceipt(
  { lines, discount, giftCardApplied, taxMode }: Omit<Receipt, 'subtotal' | 'total'>,
  terms: TaxTerms
): CartPrice {
  const tax = { ...terms, mode: taxMode ?? (terms.mode === 'included' ? 'included' : 'none') } as const;
  return priceCart({ lines, tax, coupon: { type: 'fixed', value: discount }, giftBalance: giftCardApplied });
}

/** The least that `priceReceipt` needs to give this price again. */
export function asReceipt<Price extends CartPrice>({
  lines,
  taxAdded,
  taxes,
  ...rest
}: Price): Omit<Price, 'lines' | 'taxAdded' | 'taxes'> & Pick<Receipt, 'lines'> {
  return { ...rest, lines: lines.map(({ net, tax, ...line }) => line) };
}

export const passesAmountLimit = ({ subtotal, discount, taxAdded }: Omit<Totals, 'giftCardApplied' | 'total'>): boolean =>
  Math.max(subtotal, subtotal - discount + taxAdded) > LIMITS.amount;
