import type { DeliveryCheck, DeliveryQuote, Trip } from '@storefront/core/contract/deliveries';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { checkTrip, planTrip, requireShippable } from '@storefront/core/rules/delivery/deliveryQuote';
import { conflict, type Refusal } from '@storefront/core/rules/refusal';
import { statusAfter } from '@storefront/core/rules/orders/transitions';
import { later, MINUTE } from '@storefront/core/rules/time/durations';
import { asStored, insertRow, rowsOf } from '../../store/records';
import { productsById } from '../products/queries';
import { loadStore } from '../stores/queries';
import type { StoreReader, StoreScope, StoreTx } from '../../store/storeWriter';
import { locatorFor } from './locating';
import { readTrip } from './queries';

const QUOTE_LIFE = 15 * MINUTE;

/** An order with its trip and what that costs the seller. */
export interface QuotedOrder {
  order: ShopOrder;
  trip: Trip;
  quote: number;
}

export const quoteExpired = (): Refusal => conflict('quote_expired', 'That quote is no longer valid. Ask for a new one.');

export const productsOn = (scope: StoreScope, orders: ShopOrder[]): ReturnType<typeof productsById> =>
  productsById(scope, [...new Set(orders.flatMap(order => order.lines.flatMap(line => line.productId ?? [])))]);

/** Returns a function that prices any of these orders. It may wait on other servers, so it runs before the transaction. */
export async function pricerFor(
  reader: StoreReader,
  store: ShopStore,
  orders: ShopOrder[]
): Promise<(order: ShopOrder) => Promise<QuotedOrder>> {
  const { geocoder, courier } = reader.backend;
  const locate = await locatorFor(geocoder, store);
  const catalog = await productsOn(reader, orders);
  return async order => {
    statusAfter(order, 'requestDelivery');
    const trip = planTrip(order, catalog, store.deliveryRates, await locate(order));
    return { order, trip, quote: await courier.quote(trip, store) };
  };
}

export async function checkDelivery(reader: StoreReader, order: ShopOrder): Promise<DeliveryCheck> {
  if (order.fulfilment !== 'delivery') throw conflict('wrong_status', 'This order is for pickup.');
  const store = await loadStore(reader);
  const locate = await locatorFor(reader.backend.geocoder, store);
  return checkTrip(order, await productsOn(reader, [order]), store.deliveryRates, await locate(order));
}

export async function saveQuote(tx: StoreTx, { order, trip, quote }: QuotedOrder): Promise<DeliveryQuote> {
  const { db, storeId, now } = tx;
  const id = tx.newId();
  const expiresAt = later(now, QUOTE_LIFE);
  await db.deleteFrom('deliveryQuotes').where('storeId', '=', storeId).where('expiresAt', '<=', now).execute();
  await insertRow(tx, 'deliveryQuotes', asStored({ id, orderId: order.id, orderVersion: order.version, quote, trip, expiresAt }));
  return { quoteId: id, quote, expiresAt, ...trip };
}

/** A quote that still holds: in time, for this order as it stands, and from where the store still is. */
export async function loadValidQuote(tx: StoreTx, order: ShopOrder, quoteId: string): Promise<QuotedOrder> {
  const quotes = rowsOf(tx, 'deliveryQuotes', { id: quoteId, orderId: order.id, orderVersion: order.version });
  const row = await quotes.select(['quote', 'trip']).where('expiresAt', '>', tx.now).executeTakeFirst();
  const trip = row && readTrip(row.trip);
  const { pickupAddress, deliveryRates } = await loadStore(tx);
  if (!row || trip?.pickupAddress !== pickupAddress) throw quoteExpired();
  requireShippable(order, await productsOn(tx, [order]), deliveryRates);
  return { order, trip, quote: row.quote };
}
