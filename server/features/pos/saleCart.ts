import type { ChargedCart } from '@storefront/core/contract/payments';
import type { SaleBody } from '@storefront/core/contract/pos';
import { requireChargeable } from '@storefront/core/rules/bookings/bookingSteps';
import { priceReceipt, unitPriceFor, type CartPrice } from '@storefront/core/rules/money/pricing';
import { requireRate, taxTermsFor, type TaxTerms } from '@storefront/core/rules/money/tax';
import { conflict, invalidField, missing, Refusal } from '@storefront/core/rules/refusal';
import type { ListedLine } from '@storefront/core/rules/till/sale';
import { shortLines } from '@storefront/core/rules/orders/shortages';
import { loadBooking } from '../bookings/queries';
import { findCoupon } from '../coupons/queries';
import { loadCustomer } from '../customers/queries';
import { findGiftCard } from '../giftCards/queries';
import { checkedPrice, codesOf, requireAmountLimit } from '../orders/checkedPrice';
import { productsById, stockFor } from '../products/queries';
import { servicesById } from '../services/queries';
import type { StoreTx } from '../../store/storeWriter';
import { loadStore } from '../stores/queries';

/** A cart with its amounts settled. */
export type SaleCart = Omit<ChargedCart, 'fingerprint' | 'lines'> & CartPrice;

export interface ListedSale {
  names: Pick<SaleCart, 'offlineId' | 'bookingId' | 'customerId' | 'customer'>;
  lines: ListedLine[];
  tax: TaxTerms;
}

export type NamedSale = Pick<SaleBody, 'offlineId' | 'bookingId' | 'customerId' | 'lines'>;
export type OfflineSale = SaleBody & { offline: object };

/**
 * Looks up what a sale names. Deleted and inactive items are found too, with no list price.
 * The cash of an offline sale has been taken, so it goes on without what is unknown, as after a restore.
 */
export async function listSale(tx: StoreTx, body: NamedSale, isOffline = false): Promise<ListedSale> {
  const store = await loadStore(tx);
  const forgive = (error: unknown): null => {
    if (isOffline && error instanceof Refusal && error.code === 'not_found') return null;
    throw error;
  };
  const booking = body.bookingId ? await loadBooking(tx, body.bookingId).catch(forgive) : null;
  const customer = body.customerId ? await loadCustomer(tx, body.customerId).catch(forgive) : null;
  const idsOf = (field: 'productId' | 'serviceId'): string[] => body.lines.flatMap(line => line[field] ?? []);
  const products = await productsById(tx, idsOf('productId'));
  const services = await servicesById(tx, idsOf('serviceId'));
  // A booking keeps its price and outlives its service. Any further line of that service is an ordinary one.
  const ofService = body.lines.filter(line => booking && line.serviceId === booking.serviceId);
  const bookedLine = ofService.find(line => line.unitPrice === booking?.price) ?? ofService[0];
  const lines = body.lines.map((line): ListedLine => {
    const { productId = null, serviceId = null, qty, unitPrice, name } = line;
    const unlisted = { productId: null, serviceId: null, name: name ?? 'Unknown item', qty, unitPrice };
    if (!productId && !serviceId) return { ...unlisted, taxRateId: line.taxRateId, listPrice: unitPrice };
    const kind = productId ? 'product' : 'service';
    const item = productId ? products.get(productId) : services.get(serviceId ?? '');
    if (!item && !isOffline) throw missing(kind);
    if (!item) return { ...unlisted, kind, listPrice: null };
    const listed = { productId, serviceId, name: item.name, qty, unitPrice, taxRateId: item.taxRateId };
    if (booking && line === bookedLine) return { ...listed, listPrice: booking.price };
    return { ...listed, listPrice: item.active && !item.deleted ? unitPriceFor(item, store.audience, customer) : null };
  });
  const names = {
    offlineId: body.offlineId,
    bookingId: booking?.id ?? null,
    customerId: customer?.id ?? null,
    customer: customer && { name: customer.name, email: customer.email, phone: customer.phone },
  };
  return { names, lines, tax: taxTermsFor(store.tax, customer) };
}

/** Prices a sale that has not happened yet, and refuses it unless all of it holds. */
export async function checkedCart(tx: StoreTx, body: SaleBody): Promise<SaleCart> {
  const [store, sale] = [await loadStore(tx), await listSale(tx, body)];
  const lines = sale.lines.map((line, index) => {
    if (line.listPrice === null) throw missing(line.productId ? 'product' : 'service');
    requireRate(store.tax, body.lines[index]?.taxRateId, `lines.${index}.taxRateId`);
    return { ...line, unitPrice: line.listPrice };
  });
  const price = await checkedPrice(tx, store, { lines, tax: sale.tax }, body);

  const repriced = sale.lines.find(line => line.unitPrice !== line.listPrice);
  if (repriced) throw conflict('price_changed', `The price of ${repriced.name} has changed.`);
  if ((body.expectedTotal ?? price.total) !== price.total)
    throw conflict('price_changed', 'The discount, the tax or the gift card balance has changed.');
  const wanted = sale.lines.map((line, index) => ({ ...line, id: String(index), refundedQty: 0 }));
  const short = shortLines(wanted, await stockFor(tx, wanted));
  if (short.length > 0) throw conflict('short_stock', 'There is not enough stock for this sale.', { lines: short });
  if (body.bookingId) requireChargeable(await loadBooking(tx, body.bookingId));
  return { ...sale.names, ...price };
}

/** Takes the amounts of an offline sale from its receipt. Only a receipt that does not add up is refused. */
export async function receiptCart(tx: StoreTx, sale: ListedSale, body: OfflineSale): Promise<SaleCart> {
  const { offline, couponCode = null, giftCardCode, lines: sold } = body;
  const lines = sale.lines.map((line, index) => ({ ...line, taxPercent: offline.taxMode && sold[index]?.taxPercent }));
  const price = priceReceipt({ ...offline, lines }, sale.tax);
  requireAmountLimit(price);
  if (price.discount !== offline.discount || price.giftCardApplied !== offline.giftCardApplied) {
    throw invalidField('offline', 'The discount and the gift card part come to more than the sale.');
  }
  const coupon = couponCode ? await findCoupon(tx, couponCode) : undefined;
  const card = giftCardCode ? await findGiftCard(tx, giftCardCode) : undefined;
  return {
    ...sale.names,
    ...price,
    ...codesOf(coupon, card),
    // A code that no coupon has any more stays on the order, for its flag to name.
    couponCode: coupon?.code ?? couponCode,
  };
}
