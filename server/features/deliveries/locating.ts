import type { DeliveryBlocker } from '@storefront/core/contract/common';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { farMatchOf, type Spot, type TripEnds } from '@storefront/core/rules/delivery/deliveryQuote';
import { LIMITS } from '@storefront/core/rules/limits';
import { gazetteer } from '../../gateways/geocoder/gazetteer';
import type { Geocoder } from '../../gateways/geocoder/geocoder';

export const givenPoint = (lat: number | null, lng: number | null): Spot | null => (lat === null || lng === null ? null : { lat, lng });

/** Returns a function that finds both ends of an order's trip. It may wait on other servers, so it runs outside any transaction. */
export async function locatorFor(geocoder: Geocoder, store: ShopStore): Promise<(order: ShopOrder) => Promise<TripEnds>> {
  const { pickupAddress, timeZone } = store;
  const pickup = givenPoint(store.lat, store.lng) ?? (await geocoder.search(pickupAddress, { timeZone }));
  const vicinity = { near: pickup, timeZone };

  const isNearby = (spot: Spot | null): boolean => spot !== null && !farMatchOf(pickup, spot);

  /** A buyer nearby often leaves out the town, or names only a district. The shop's town is offered if adding it helps. */
  async function inOwnTown(typed: string): Promise<DeliveryBlocker['inTown']> {
    const home = pickup && ((await gazetteer.search(pickupAddress, vicinity)) ?? (await gazetteer.reverse(pickup)));
    if (!home) return undefined;
    const address = `${typed.replace(/,$/, '')}, ${home.address}`;
    return address.length <= LIMITS.address && isNearby(await geocoder.search(address, vicinity))
      ? { town: home.address, address }
      : undefined;
  }

  return async ({ deliveryAddress, deliveryLat, deliveryLng }) => {
    const address = deliveryAddress ?? '';
    const dropoff = givenPoint(deliveryLat, deliveryLng) ?? (await geocoder.search(address, vicinity));
    return { pickupAddress, pickup, dropoff, inTown: isNearby(dropoff) ? undefined : await inOwnTown(address) };
  };
}
