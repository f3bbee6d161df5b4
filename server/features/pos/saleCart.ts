import type { ChargedCart } from '@storefront/core/contract/payments';
import type { SaleBody } from '@storefront/core/contract/pos';
import type { ShopStore } from '@storefront/core/contract/stores';
import type { DraftLine } from '@storefront/core/rules/orders/newOrder';
import { unitPriceFor } from '@storefront/core/rules/money/pricing';
import { conflict, invalidField, missing, Refusal } from '@storefront/core/rules/refusal';
import type { ListedLine } from '@storefront/core/rules/till/sale';
import { shortLines } from '@storefront/core/rules/orders/shortages';
import { loadBooking } from '../bookings/queries';
import { findCoupon } from '../coupons/queries';
import { loadCustomer } from '../customers/queries';
import { findGiftCard } from '../giftCards/queries';
import { checkedSubtotal, codesOf, priceCart } from '../orders/priceCart';
import { productsById, stockFor } from '../products/queries';
import { servicesById } from '../services/queries';
import type { StoreTx } from '../../store/storeWriter';

/** A cart with its amounts settled. A card payment keeps one until its sale is recorded. */
export type SaleCart = Omit<ChargedCart, 'fingerprint'>;

export interface ListedSale extends Pick<SaleCart, 'offlineId' | 'bookingId' | 'customerId' | 'customer'> {
  lines: ListedLine[];
}

type NamedSale = Pick<SaleBody, 'offlineId' | 'bookingId' | 'customerId' | 'lines'>;

/**
 * Looks up what a sale names. Deleted and inactive items are found too, with no list price.
 * The cash of an offline sale has been taken, so it goes on without what is unknown, as after a restore.
 */
export async function listSale(tx: StoreTx, store: ShopStore, body: NamedSale, isOffline = false): Promise<ListedSale> {
  const forgive = (error: unknown): null => {
    if (isOffline && error instanceof Refusal && error.code === 'not_found') return null;
    throw error;
  };
  const booking = body.bookingId ? await loadBooking(tx, body.bookingId, tx.now).catch(forgive) : null;
  const customer = body.customerId ? await loadCustomer(tx, body.customerId).catch(forgive) : null;
  const idsOf = (field: 'productId' | 'serviceId'): string[] => body.lines.flatMap(line => line[field] ?? []);
  const products = await productsById(tx, idsOf('productId'));
  const services = await servicesById(tx, idsOf('serviceId'));
  // A booking keeps its price and outlives its service. Any further line of that service is an ordinary one.
  const ofService = body.lines.filter(line => booking && line.serviceId === booking.serviceId);
  const bookedLine = ofService.find(line => line.unitPrice === booking?.price) ?? ofService[0];
  const lines = body.lines.map(line => {
    const { productId = null, serviceId = null, qty, unitPrice, name } = line;
    const item = productId ? products.get(productId) : services.get(serviceId ?? '');
    if (!item && !isOffline) throw missing(productId ? 'product' : 'service');
    if (!item) return { productId: null, serviceId: null, name: name ?? 'Unknown item', qty, unitPrice, listPrice: null };
    if (booking && line === bookedLine) return { productId, serviceId, name: item.name, qty, unitPrice, listPrice: booking.price };
    const listPrice = item.active && !item.deleted ? unitPriceFor(item, store.audience, customer) : null;
    return { productId, serviceId, name: item.name, qty, unitPrice, listPrice };
  });
  return {
    offlineId: body.offlineId,
    bookingId: booking?.id ?? null,
    customerId: customer?.id ?? null,
    customer: customer && { name: customer.name, email: customer.email, phone: customer.phone },
    lines,
  };
}

const asSold = (lines: ListedLine[]): DraftLine[] => lines.map(({ listPrice, ...line }) => line);

/** Prices a sale that has not happened yet, and refuses it unless all of it holds. */
export async function checkedCart(tx: StoreTx, store: ShopStore, sale: ListedSale, body: SaleBody): Promise<SaleCart> {
  const atListPrices = sale.lines.map(({ listPrice, productId, qty }) => {
    if (listPrice === null) throw missing(productId ? 'product' : 'service');
    return { unitPrice: listPrice, qty };
  });
  const price = await priceCart(tx, store, atListPrices, body);

  const repriced = sale.lines.find(line => line.unitPrice !== line.listPrice);
  if (repriced) throw conflict('price_changed', `The price of ${repriced.name} has changed.`);
  if ((body.expectedTotal ?? price.total) !== price.total)
    throw conflict('price_changed', 'The discount or the gift card balance has changed.');
  const wanted = sale.lines.map((line, index) => ({ ...line, id: String(index), refundedQty: 0 }));
  const short = shortLines(wanted, await stockFor(tx, wanted));
  if (short.length > 0) throw conflict('short_stock', 'There is not enough stock for this sale.', { lines: short });
  if (sale.bookingId && (await loadBooking(tx, sale.bookingId, tx.now)).orderId) {
    throw conflict('booking_charged', 'That booking has already been charged.');
  }
  return { ...sale, ...price, lines: asSold(sale.lines) };
}

/** Takes the amounts of an offline sale from its receipt. Only a receipt that does not add up is refused. */
export async function receiptCart(
  tx: StoreTx,
  sale: ListedSale,
  { couponCode = null, giftCardCode }: SaleBody,
  { discount, giftCardApplied }: NonNullable<SaleBody['offline']>
): Promise<SaleCart> {
  const subtotal = checkedSubtotal(sale.lines);
  const total = subtotal - discount - giftCardApplied;
  if (total < 0) throw invalidField('offline', 'The discount and the gift card part come to more than the subtotal.');
  const coupon = couponCode ? await findCoupon(tx, couponCode) : undefined;
  const card = giftCardCode ? await findGiftCard(tx, giftCardCode) : undefined;
  return {
    ...sale,
    ...{ subtotal, discount, giftCardApplied, total },
    lines: asSold(sale.lines),
    ...codesOf(coupon, card),
    // A code that no coupon has any more stays on the order, for its flag to name.
    couponCode: coupon?.code ?? couponCode,
  };
}
