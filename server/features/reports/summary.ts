import type { StoreSummary } from '@storefront/core/contract/stores';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { countBookings } from '../bookings/queries';
import { countDue } from '../orders/dueOrders';
import { countUnmatchedPayments } from '../payments/queries';
import { countProducts } from '../products/queries';
import { countServices } from '../services/queries';
import { readCounters } from '../../store/counters';
import type { StoreScope } from '../../store/storeWriter';
import { loadStore } from '../stores/queries';
import { salesOn } from './takings';

export async function readSummary(scope: StoreScope, now: string): Promise<StoreSummary> {
  const { db, storeId } = scope;
  const zone = (await loadStore(scope)).timeZone;
  const counters = await readCounters(db, storeId);
  const products = await countProducts(scope);
  const bookings = await countBookings(scope, now);
  return {
    salesToday: await salesOn(scope, storeDay(now, zone)),
    newOrders: counters.new,
    ...(await countDue(scope, { now, zone })),
    awaitingPickup: counters.awaitingPickup,
    forDelivery: counters.forDelivery,
    pendingBookings: bookings.pending,
    lowStock: products.low,
    needsAttention: counters.attention + (await countUnmatchedPayments(scope)),
    totalOrders: counters.lastPosition,
    totalBookings: bookings.all,
    catalogSize: products.all + (await countServices(scope)),
  };
}
