import type { ReplyOf } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { needsOf } from '@storefront/core/rules/orders/preparing';
import type { QueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { useServices } from '../../../contexts/services';
import { useWrite } from '../../../hooks/data/useWrite';
import { patchNowAndOnArrival } from '../../../services/api/reads';
import { keepOrders } from '../../../services/orders/orderCache';
import { CENTRED, RADIUS, SIZE, SPACE, usePalette } from '../../../utils/theme';

export type PickList = ReplyOf<'GET /stores/:id/pick-list'>;

interface Props {
  orderId: string;
  lineIds: string[];
  packed: boolean;
  label: string;
  children: ReactNode;
}

/** The pick lists are read again soon after, but a tick must show with its reply. */
function keepTicks(cache: QueryClient, order: ShopOrder): void {
  keepOrders(cache, [order]);
  const needs = needsOf(order);
  for (const [read] of cache.getQueriesData({ queryKey: ['GET /stores/:id/pick-list'] })) {
    patchNowAndOnArrival<PickList>(cache, read, list => ({
      ...list,
      items: list.items.map(item => ({
        ...item,
        orders: item.orders.map(need => (need.id === order.id ? (needs.get(item.productId) ?? need) : need)),
      })),
    }));
  }
}

/** A row that ticks lines off. It sends no `version`, since a tick is right whatever else has happened to the order. */
export function PackBox({ orderId, lineIds, packed, label, children }: Props): ReactElement {
  const colors = usePalette();
  const { cache } = useServices();
  const pack = useWrite('POST /orders/:id/pack', { onDone: order => keepTicks(cache, order) });
  const toggle = (): void => (pack.stalled ? pack.retry() : void pack.run({ params: { id: orderId }, body: { lineIds, packed: !packed } }));
  const icon = pack.stalled ? 'refresh' : packed ? 'check-box' : 'check-box-outline-blank';
  return (
    <Tappable role="checkbox" aria-label={label} aria-checked={packed} aria-busy={pack.busy} onPress={toggle} style={styles.row}>
      <View style={styles.box}>
        {pack.busy && !pack.stalled ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name={icon} color={packed ? 'success' : 'muted'} />
        )}
      </View>
      <Stack grow>{children}</Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.target, flexDirection: 'row', gap: SPACE.sm, paddingTop: 5, borderRadius: RADIUS.md },
  // Level with the first line of the words.
  box: { ...CENTRED, width: 24, height: 34 },
});
