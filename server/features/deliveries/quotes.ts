import type { DeliveryQuote, Trip } from '@storefront/core/contract/deliveries';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { Place } from '@storefront/core/contract/places';
import { planTrip, requireShippable } from '@storefront/core/rules/delivery/deliveryQuote';
import { conflict } from '@storefront/core/rules/refusal';
import { statusAfter } from '@storefront/core/rules/orders/transitions';
import type { Backend } from '../../backend';
import { later, MINUTE } from '../../time';
import { productsById } from '../products/queries';
import { loadStore } from '../stores/queries';
import type { StoreScope, StoreTx } from '../../store/storeWriter';

const QUOTE_LIFE = 15 * MINUTE;

interface PricedTrip {
  trip: Trip;
  quote: number;
}

const productsOf = (scope: StoreScope, { lines }: ShopOrder): ReturnType<typeof productsById> =>
  productsById(
    scope,
    lines.flatMap(line => line.productId ?? [])
  );

const givenPlace = (address: string, lat: number | null, lng: number | null): Place | null =>
  lat === null || lng === null ? null : { address, lat, lng, approximate: false, source: 'geonames' };

/** Locates both ends and asks the courier. It may wait on other servers, so it runs before the transaction. */
export async function priceDelivery({ geocoder, courier }: Backend, scope: StoreScope, order: ShopOrder): Promise<PricedTrip> {
  statusAfter(order, 'requestDelivery');
  const store = await loadStore(scope);
  const { pickupAddress, timeZone } = store;
  const address = order.deliveryAddress ?? '';
  const pickup = givenPlace(pickupAddress, store.lat, store.lng) ?? (await geocoder.search(pickupAddress, { timeZone }));
  const dropoff = givenPlace(address, order.deliveryLat, order.deliveryLng) ?? (await geocoder.search(address, { near: pickup, timeZone }));
  const trip = planTrip(order, await productsOf(scope, order), pickupAddress, pickup, dropoff);
  return { trip, quote: await courier.quote(trip, store) };
}

export async function saveQuote(tx: StoreTx, order: ShopOrder, { trip, quote }: PricedTrip): Promise<DeliveryQuote> {
  const { db, storeId, now } = tx;
  const id = tx.newId();
  const expiresAt = later(now, QUOTE_LIFE);
  await db.deleteFrom('deliveryQuotes').where('storeId', '=', storeId).where('expiresAt', '<=', now).execute();
  await db
    .insertInto('deliveryQuotes')
    .values({ id, storeId, orderId: order.id, orderVersion: order.version, quote, trip: JSON.stringify(trip), expiresAt })
    .execute();
  return { quoteId: id, quote, expiresAt, ...trip };
}

/** A quote that still holds: in time, for this order as it stands, and from where the store still is. */
export async function loadValidQuote(tx: StoreTx, order: ShopOrder, quoteId: string): Promise<PricedTrip> {
  const row = await tx.db
    .selectFrom('deliveryQuotes')
    .select(['quote', 'trip'])
    .where('id', '=', quoteId)
    .where('orderId', '=', order.id)
    .where('orderVersion', '=', order.version)
    .where('expiresAt', '>', tx.now)
    .executeTakeFirst();
  const trip: Trip | undefined = row && JSON.parse(row.trip);
  if (!row || trip?.pickupAddress !== (await loadStore(tx)).pickupAddress) {
    throw conflict('quote_expired', 'That quote is no longer valid. Ask for a new one.');
  }
  requireShippable(order, await productsOf(tx, order));
  return { trip, quote: row.quote };
}
