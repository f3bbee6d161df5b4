import type { ShopCoupon } from '../../contract/coupons';
import type { PaymentTender, ShopOrder } from '../../contract/orderRecord';
import { openOrder, type OrderDraft } from '../orders/newOrder';
import { changed, type Moment } from '../orders/orderChange';
import { paymentOf } from '../orders/orderMoney';
import { couponProblem, discountOn, type DraftLine, type Receipt } from '../money/pricing';
import { conflict } from '../refusal';
import { coveredUnits, withUnitsTaken, type StockLevels } from '../orders/shortages';
import { DAY } from '../time/durations';

type Flag = ShopOrder['attention'][number];

const LONGEST_LIKELY_WAIT_MS = 90 * DAY;

export interface SaleFacts {
  soldAt: string;
  /** How the total was paid, or null if it was not. */
  tender: PaymentTender | null;
  stock: StockLevels;
  /** What can be taken from the sale's gift card now. */
  giftBalance: number;
}

function flagLines(code: Flag['code'], lead: string, lines: readonly { name: string }[]): Flag[] {
  const detail = [...new Set(lines.map(line => line.name))].join(', ');
  return lines.length === 0 ? [] : [{ code, detail, message: `${lead}: ${detail}.` }];
}

/** A draft as a finished sale. It takes the stock and gift value that exist, and flags what is missing. */
export function closeSale(draft: OrderDraft, { soldAt, tender, stock, giftBalance }: SaleFacts, { newId }: Moment): ShopOrder {
  const order = openOrder(draft, { now: soldAt, newId });
  const covered = coveredUnits(order.lines, stock);
  const lines = order.lines.map((line, index) => withUnitsTaken(line, covered[index] ?? 0, stock));
  const giftCard = Math.min(order.giftCardApplied, giftBalance);
  const due = order.giftCardApplied - giftCard + (tender ? 0 : order.total);

  const short = lines.filter(line => line.productId !== null && !line.madeToOrder && line.takenQty < line.qty);
  const attention = [...order.attention, ...flagLines('stock_short', 'More was sold than was in stock. Count these again', short)];
  if (due > 0) attention.push({ code: 'gift_card_short', amount: due, message: 'The gift card did not cover its part, which is now due.' });

  const payments = tender && order.total > 0 ? [paymentOf(newId(), soldAt, tender, order.total)] : [];
  const fields = { channel: 'pos', status: 'fulfilled', fulfilledAt: soldAt, lines, payments, attention } as const;
  const unsold = { ...order, paid: { ...order.paid, giftCard }, timeline: [] };
  return changed(unsold, fields, { type: 'sold', amount: order.total }, { now: soldAt, newId });
}

export interface ListedLine extends DraftLine {
  /** What the catalog asks of this customer now, or null if the item is no longer on sale. A charge has its own. */
  listPrice: number | null;
}

export function catalogFlags(lines: readonly ListedLine[]): Flag[] {
  const gone = lines.filter(line => line.listPrice === null);
  const repriced = lines.filter(line => line.listPrice !== null && line.listPrice !== line.unitPrice);
  return [
    ...flagLines('item_deleted', 'Sold, but no longer in the catalog', gone),
    ...flagLines('price_differs', "Sold at a price other than the catalog's", repriced),
  ];
}

/** Flags what a sale that waited on a till says of its buyer and its date, where that cannot be right. */
export function receiptFlags({ isCustomerLost, soldAt }: { isCustomerLost: boolean; soldAt: string }, now: string): Flag[] {
  const flags: Flag[] = [];
  if (isCustomerLost) flags.push({ code: 'customer_unknown', message: "The sale's customer is not in this store, so it has none." });
  if (Date.parse(now) - Date.parse(soldAt) > LONGEST_LIKELY_WAIT_MS) {
    flags.push({ code: 'date_doubtful', message: "The sale is dated more than 90 days ago. The till's clock may be wrong." });
  }
  return flags;
}

/** Flags a discount that the coupon, as it stands, would not have given on the store's day of the sale. */
export function couponFlags(receipt: Receipt & { couponCode: string | null }, coupon: ShopCoupon | undefined, day: string): Flag[] {
  const { lines, discount, couponCode } = receipt;
  const applies = couponCode === null || couponProblem(coupon, lines, day) === null;
  if (applies && discount === discountOn(lines, coupon)) return [];
  const message = 'The discount was given, but its coupon does not allow it.';
  return [{ code: 'coupon_invalid', amount: discount, detail: couponCode ?? undefined, message }];
}

export function attachCustomer(order: ShopOrder, fields: Pick<ShopOrder, 'customerId' | 'customer'>, moment: Moment): ShopOrder {
  if (order.channel !== 'pos') throw conflict('wrong_status', 'Only a sale at the till can be given another customer.');
  if (order.customerId === fields.customerId) return order;
  return changed(order, fields, { type: 'customer_attached', text: fields.customer?.name }, moment);
}
