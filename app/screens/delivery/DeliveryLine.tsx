import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Hint, Label } from '../../components/Copy';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { useShop } from '../../contexts/shop';
import { hasRates } from './tripWords';
import { useDeliveryCheck } from './useDeliveryCheck';

const SHOWN_FROM_METERS = 20_000;

/** Where an order goes and, until it is sent, what is wrong with that. It stays one line, so that no button moves when the answer comes. */
export function DeliveryLine({ order }: { order: ShopOrder }): ReactElement {
  const store = useShop();
  // The post needs no weight, and goes any distance.
  const check = useDeliveryCheck(order, store.lastSentBy !== 'post');
  const problem = check?.blockers.findLast(blocker => blocker.problem !== 'no_weight' || hasRates(store))?.problem;
  const meters = check?.distanceMeters ?? 0;
  return (
    <Stack row gap="none" style={styles.line}>
      <Icon name="place" size={16} />
      <Hint numberOfLines={1} style={styles.street}>
        {order.deliveryAddress}
      </Hint>
      {meters >= SHOWN_FROM_METERS && <Label color="warning">{t('delivery.away', { value: meters / 1000 })}</Label>}
      {problem && <StatusPill tone="warning" icon="warning-amber" label={t(`delivery.problems.${problem}`)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 24, gap: 6 }, street: { flex: 1 } });
