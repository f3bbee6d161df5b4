import type { ShopAlert } from '@storefront/core/contract/alerts';
import { alertsOf, bookingAlert, MOST_ALERTS } from '@storefront/core/rules/orders/alerts';
import type { Api } from '../../http/api';
import { cancelAlerts } from '../../store/alerts';
import type { StoreReader } from '../../store/storeWriter';
import { waitingRequests } from '../bookings/queries';
import { buyersWaiting, flaggedOrders, toOrder, type OrderRows } from '../orders/queries';
import { stuckUnmatchedRefunds } from '../payments/queries';
import { loadStore } from '../stores/queries';

async function newestAlerts(rows: OrderRows): Promise<ShopAlert[]> {
  return (await rows.orderBy('position', 'desc').limit(MOST_ALERTS).execute()).map(toOrder).flatMap(alertsOf);
}

async function listAlerts(reader: StoreReader): Promise<ShopAlert[]> {
  const { notifications } = await loadStore(reader);
  const waiting = notifications.newOrderAlert ? await newestAlerts(buyersWaiting(reader)) : [];
  const flagged = await newestAlerts(flaggedOrders(reader));
  const stuck = await stuckUnmatchedRefunds(reader, MOST_ALERTS);
  const requests = notifications.newBookingAlert ? await waitingRequests(reader) : [];
  return [
    ...waiting.filter(alert => alert.kind === 'new_order'),
    ...flagged.filter(alert => alert.kind !== 'new_order'),
    ...stuck.map(({ id, refundStatus, refundAttempt }): ShopAlert => {
      const kind = refundStatus === 'failed' ? 'refund_failed' : 'refund_overdue';
      return { kind, key: `${kind} ${id} ${refundAttempt}`, order: null };
    }),
    ...requests.map(booking => bookingAlert(booking, 'new_booking')),
    ...(await cancelAlerts(reader)),
  ];
}

export function alertRoutes({ handle }: Api): void {
  handle('GET /stores/:id/alerts', async call => ({ alerts: await listAlerts(call) }));
}
