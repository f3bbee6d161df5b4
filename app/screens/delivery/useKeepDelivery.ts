import type { ShopDelivery } from '@storefront/core/contract/deliveries';
import { failedDeliveryKey } from '@storefront/core/rules/orders/alerts';
import { useServices } from '../../contexts/services';
import { markSeen } from '../../repositories/alertMemory';
import { keepOrders } from '../../services/orders/orderCache';
import { readKey } from '../../services/api/reads';

/** Returns a function that shows the result of a delivery action. Its reply is the delivery, so the order is read again. */
export function useKeepDelivery(orderId: string): (delivery?: ShopDelivery) => Promise<void> {
  const { alertMemory, api, cache } = useServices();
  return async delivery => {
    if (delivery) cache.setQueryData(readKey('GET /deliveries/:id', { params: { id: delivery.id } }), delivery);
    // The seller needs no alert for a failure that they have just reported.
    if (delivery?.status === 'failed') markSeen(alertMemory, [failedDeliveryKey(delivery.id)]);
    // If this read fails, the event feed brings the order.
    const order = await api.call('GET /stores/:id/orders/:orderId', { params: { orderId }, timeoutMs: 5000 }).catch(() => null);
    if (order) keepOrders(cache, [order]);
  };
}
