import type { StoreSummary } from '@storefront/core/contract/stores';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { countOf, rowsOf } from '../../store/records';
import { pendingRequests } from '../bookings/queries';
import { countDue } from '../orders/dueOrders';
import { countUnmatchedPayments } from '../payments/queries';
import { countProducts } from '../products/queries';
import { readCounters } from '../../store/counters';
import type { StoreReader } from '../../store/storeWriter';
import { storeZone } from '../stores/queries';
import { salesOn } from './takings';

export async function readSummary(reader: StoreReader): Promise<StoreSummary> {
  const { db, storeId, now } = reader;
  const zone = await storeZone(reader);
  const counters = await readCounters(db, storeId);
  const products = await countProducts(reader);
  return {
    salesToday: await salesOn(reader, storeDay(now, zone)),
    newOrders: counters.new,
    ...(await countDue(reader, { now, zone })),
    awaitingPickup: counters.awaitingPickup,
    forDelivery: counters.forDelivery,
    pendingBookings: await countOf(pendingRequests(reader)),
    lowStock: products.low,
    needsAttention: counters.attention + (await countUnmatchedPayments(reader)),
    totalOrders: counters.lastPosition,
    totalBookings: await countOf(rowsOf(reader, 'bookings')),
    catalogSize: products.all + (await countOf(rowsOf(reader, 'services', { deleted: 0 }))),
  };
}
