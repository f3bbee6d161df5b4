import type { OrderCart } from '@storefront/core/contract/orders';
import { isTownOnly } from '@storefront/core/rules/delivery/deliveryQuote';
import { metersBetween } from '@storefront/core/rules/delivery/distance';
import type { Backend } from '../../backend';
import { givenPoint } from '../deliveries/locating';
import { loadPublishedStore } from '../stores/queries';

/**
 * How far a delivery would go, if the store has a radius and both ends are located exactly.
 * It may wait on another server, so it runs before the transaction.
 */
export async function metersToDoor(
  { database: { db }, geocoder }: Backend,
  cart: OrderCart & { storeId: string }
): Promise<number | undefined> {
  const { storeId, fulfilment, deliveryAddress, deliveryLat = null, deliveryLng = null } = cart;
  if (fulfilment === 'pickup') return undefined;
  const { ordering, pickupAddress, timeZone, lat, lng } = await loadPublishedStore({ db, storeId });
  if (ordering.deliveryRadiusKm === null) return undefined;

  const shop = givenPoint(lat, lng) ?? (await geocoder.search(pickupAddress, { timeZone }));
  if (!shop || isTownOnly(shop)) return undefined;
  const door = givenPoint(deliveryLat, deliveryLng) ?? (await geocoder.search(deliveryAddress ?? '', { near: shop, timeZone }));
  return door && !isTownOnly(door) ? metersBetween(shop, door) : undefined;
}
