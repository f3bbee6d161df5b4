import type { DeliveryCheck } from '@storefront/core/contract/deliveries';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Copy } from '../../components/Copy';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { useServices } from '../../contexts/services';
import { useStoreEvents } from '../../hooks/data/useStoreEvents';
import { readKey } from '../../services/api/reads';

const ROUTE = 'GET /stores/:id/orders/:orderId/delivery-check';
const FAR_METERS = 20_000;

function useDeliveryCheck(order: ShopOrder): DeliveryCheck | undefined {
  const { api } = useServices();
  const params = { orderId: order.id };
  const productIds = order.lines.flatMap(line => (remainingQty(line) > 0 && line.productId) || []);
  const enabled = order.status !== 'out_for_delivery';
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

/** Where an order goes and, until it is sent, what is wrong with that. It stays one line, so that no button moves when the answer comes. */
export function DeliveryLine({ order }: { order: ShopOrder }): ReactElement {
  const check = useDeliveryCheck(order);
  const problem = check?.blockers.at(-1)?.problem;
  const meters = check?.distanceMeters ?? 0;
  return (
    <Stack row gap="none" style={styles.line}>
      <Icon name="place" size={16} />
      <Copy variant="small" color="muted" numberOfLines={1} style={styles.street}>
        {order.deliveryAddress}
      </Copy>
      {meters >= FAR_METERS && (
        <Copy bold variant="small" color="warning">
          {t('delivery.away', { value: meters / 1000 })}
        </Copy>
      )}
      {problem && <StatusPill tone="warning" icon="warning-amber" label={t(`delivery.problems.${problem}`)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 24, gap: 6 }, street: { flex: 1 } });
