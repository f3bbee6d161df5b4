import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { useMemo } from 'react';
import { useServices } from '../contexts/services';
import { cachedOrders, newestById } from '../services/orderCache';
import { useRead, type Read } from './useRead';

/** An order, kept up to date. One that a list holds shows at once, and also without a connection. */
export function useOrder(orderId: string): Read<ShopOrder> {
  const { cache } = useServices();
  const placeholder = useMemo(() => newestById(cachedOrders(cache)).get(orderId), [cache, orderId]);
  return useRead('GET /stores/:id/orders/:orderId', { params: { orderId }, placeholder });
}
