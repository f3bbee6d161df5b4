import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import { useEffect, useRef, type ReactElement } from 'react';
import { AwaitRead } from '../../../components/AwaitRead';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useOrder } from '../../../hooks/data/useOrder';
import { useScreenTitle } from '../../../hooks/ui/useScreenTitle';
import type { StackProps } from '../../../navigation/routes';
import { RequestView } from './RequestView';
import { TrackingView } from '../../delivery/TrackingView';

function whyNotSendable(order: ShopOrder): 'forPickup' | 'acceptFirst' | 'finished' {
  if (order.fulfilment === 'pickup') return 'forPickup';
  return order.status === 'new' ? 'acceptFirst' : 'finished';
}

export default function DeliveryRequestScreen({ navigation, route }: StackProps<'DeliveryRequest'>): ReactElement {
  const { orderId } = route.params;
  const read = useOrder(orderId);
  const number = read.data?.number;
  const openOrder = (): void => navigation.popTo('OrderDetail', { orderId });
  const wasForDelivery = useRef(false);
  const way = read.data?.fulfilment;

  useScreenTitle(number ? t('delivery.titleFor', { number }) : undefined);

  // After a switch to pickup there is no delivery left to request.
  useEffect(() => {
    if (way === 'pickup' && wasForDelivery.current && navigation.isFocused()) navigation.goBack();
    wasForDelivery.current = way === 'delivery';
  }, [navigation, way]);

  return (
    <AwaitRead read={read}>
      {order => {
        if (canTake(order, 'requestDelivery')) return <RequestView order={order} />;
        if (order.delivery && order.fulfilment === 'delivery')
          return <TrackingView order={order} deliveryId={order.delivery.id} onDone={navigation.goBack} />;
        return (
          <Screen>
            <EmptyState
              icon="local-shipping"
              title={t('delivery.notNow')}
              message={t(`delivery.${whyNotSendable(order)}`)}
              action={{ label: t('delivery.openOrder'), icon: 'receipt-long', onPress: openOrder }}
            />
          </Screen>
        );
      }}
    </AwaitRead>
  );
}
