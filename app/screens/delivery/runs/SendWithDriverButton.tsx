import { useNavigation } from '@react-navigation/native';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';

/** Starts a run of those of the orders that wait to go out, as many as one run takes. */
export function SendWithDriverButton({ orders, onOpened }: { orders: ShopOrder[]; onOpened: () => void }): ReactElement | null {
  const navigation = useNavigation();
  const ids = orders.flatMap(order => (canTake(order, 'requestDelivery') ? order.id : [])).slice(0, LIMITS.runStops);
  if (ids.length === 0) return null;

  function open(): void {
    navigation.navigate('SendRun', { orders: ids.join(',') });
    onOpened();
  }

  return <Button grow compact label={t('runs.send', { count: ids.length })} onPress={open} />;
}
