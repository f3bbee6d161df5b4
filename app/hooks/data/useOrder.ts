import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { useMemo } from 'react';
import { useServices } from '../../contexts/services';
import { cachedOrders, fileOrders, newestById } from '../../services/orders/orderCache';
import { useRead, type Read } from './useRead';

/** An order, kept up to date. If a cached list has it, it shows at once, even with no connection. */
export function useOrder(orderId: string): Read<ShopOrder> {
  const { cache } = useServices();
  const placeholder = useMemo(() => newestById(cachedOrders(cache)).get(orderId), [cache, orderId]);
  return useRead('GET /stores/:id/orders/:orderId', { params: { orderId }, placeholder });
}

/** Returns a function that reads an order as it is now, after a refusal. It gives null if the server cannot be reached. */
export function useOrderReload(): (orderId: string) => Promise<ShopOrder | null> {
  const { api, cache } = useServices();
  return async orderId => {
    const order = await api.call('GET /stores/:id/orders/:orderId', { params: { orderId }, timeoutMs: 5000 }).catch(() => null);
    if (order) fileOrders(cache, [order]);
    return order;
  };
}
