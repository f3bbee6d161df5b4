import type { DeliveryCheck } from '@storefront/core/contract/deliveries';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/services';
import { useStoreEvents } from '../../hooks/data/useStoreEvents';
import { readKey } from '../../services/api/reads';

const ROUTE = 'GET /stores/:id/orders/:orderId/delivery-check';

/** What would stand in a driver's way, until the order is sent. */
export function useDeliveryCheck(order: ShopOrder, isWanted = true): DeliveryCheck | undefined {
  const { api } = useServices();
  const params = { orderId: order.id };
  const productIds = order.lines.flatMap(line => (remainingQty(line) > 0 && line.productId) || []);
  const enabled = isWanted && order.status !== 'out_for_delivery';
  const { data, refetch } = useQuery({
    // Not by the order's version, or every step of a busy morning would ask again.
    queryKey: [...readKey(ROUTE, { params }), order.deliveryAddress, order.deliveryLat, order.deliveryLng, productIds],
    queryFn: ({ signal }) => api.call(ROUTE, { params, signal }),
    enabled,
    refetchOnMount: ({ state }) => (state.data?.blockers.length ? 'always' : true),
    gcTime: 10 * 60_000,
    meta: { transient: true },
  });
  useStoreEvents(events => {
    const mayBeFixed = data?.blockers.some(({ productId }) => productId && events.some(event => event.recordId === productId));
    if (enabled && mayBeFixed) void refetch();
  });
  return enabled ? data : undefined;
}
