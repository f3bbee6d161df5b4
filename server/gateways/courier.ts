import type { Trip } from '@storefront/core/contract/deliveries';
import type { ShopStore } from '@storefront/core/contract/stores';
import { priceTrip } from '@storefront/core/rules/delivery/deliveryQuote';
import { newSecret } from '../secrets';

/** Who carries parcels. */
export interface Courier {
  /** The seller's cost, in minor units. It runs outside any transaction. */
  quote(trip: Trip, store: ShopStore): Promise<number>;
  /** Names a confirmed run, and gives the secret in its driver's link. It runs in the transaction, so it waits for nothing. */
  dispatch(trips: Trip[]): { courierRef: string | null; driverKey: string };
}

/** The seller's own driver, at the store's own rates. */
export const ownDriver: Courier = {
  quote: async (trip, store) => priceTrip(trip, store.deliveryRates),
  dispatch: () => ({ courierRef: null, driverKey: newSecret() }),
};
