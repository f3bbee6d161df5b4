import type { DeliveryBlocker } from '@storefront/core/contract/common';
import type { DeliveryQuote } from '@storefront/core/contract/deliveries';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { Refusal } from '@storefront/core/rules/refusal';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/services';
import { useShop } from '../../contexts/shop';
import type { Read } from '../../hooks/data/useRead';
import { useStoreEvents } from '../../hooks/data/useStoreEvents';

/** A minute short of a quote's life. It is counted here, because the phone's clock may not agree with the server's. */
const RENEW_MS = 14 * 60_000;

type QuoteAnswer = { quote?: DeliveryQuote; blockers?: DeliveryBlocker[] };

/** A quote for the order as it stands, or what stands in its way. It is asked for again whenever either may have changed. */
export function useDeliveryQuote(order: ShopOrder): Read<QuoteAnswer> & { asking: boolean } {
  const { api, cache } = useServices();
  const { pickupAddress, lat, lng, deliveryRates } = useShop();
  const queryKey = ['delivery quote', order.id, order.version, pickupAddress, lat, lng, deliveryRates];
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    async queryFn({ signal }): Promise<QuoteAnswer> {
      try {
        return { quote: (await api.call('POST /deliveries', { body: { orderId: order.id }, signal })) as DeliveryQuote };
      } catch (failure) {
        if (failure instanceof Refusal && failure.details.blockers) return { blockers: failure.details.blockers };
        throw failure;
      }
    },
    placeholderData: keepPreviousData,
    refetchInterval: RENEW_MS,
    staleTime: 0,
    gcTime: 0,
    meta: { transient: true },
  });

  async function retry(): Promise<void> {
    await cache.cancelQueries({ queryKey });
    await refetch();
  }

  useStoreEvents(events => {
    const isOnOrder = (id?: string): boolean => order.lines.some(line => line.productId === id);
    if (events.some(event => event.type === 'product.changed' && isOnOrder(event.recordId))) void retry();
  });

  // A quote that could not be renewed is not offered.
  return { data: error ? undefined : data, error: isFetching ? null : error, retry, asking: isFetching };
}
