import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ReadPending } from '../../../components/AwaitRead';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FilterTabs } from '../../../components/FilterTabs';
import { Screen } from '../../../components/Screen';
import { TapPause } from '../../../components/TapShield';
import { useShop } from '../../../contexts/shop';
import { useOrder } from '../../../hooks/data/useOrder';
import { useRead } from '../../../hooks/data/useRead';
import { useScreenTitle } from '../../../hooks/ui/useHeader';
import type { StackProps } from '../../../navigation/routes';
import { DeliveryPanel } from '../../delivery/DeliveryPanel';
import { TripCard } from '../../delivery/TripCard';
import { PostView } from './PostView';
import { RequestView } from './RequestView';

const WAYS = ['driver', 'post'] as const;

function whyNotSendable(order: ShopOrder): 'forPickup' | 'acceptFirst' | 'finished' {
  if (order.fulfilment === 'pickup') return 'forPickup';
  return order.status === 'new' ? 'acceptFirst' : 'finished';
}

/** Shown once the request is confirmed, with the driver's link. */
function TrackingView({ order, deliveryId, onDone }: { order: ShopOrder; deliveryId: string; onDone: () => void }): ReactElement {
  const { data: delivery } = useRead('GET /deliveries/:id', { params: { id: deliveryId } });
  return (
    <Screen figures={order.version} footer={<Button kind="secondary" label={t('common.done')} onPress={onDone} />}>
      <TapPause atFirst after={order.version}>
        <DeliveryPanel order={order} />
      </TapPause>
      {delivery && <TripCard trip={delivery} />}
    </Screen>
  );
}

export default function DeliveryRequestScreen({ navigation, route }: StackProps<'DeliveryRequest'>): ReactElement {
  const { orderId } = route.params;
  const { data: order, ...read } = useOrder(orderId);
  const openOrder = (): void => navigation.popTo('OrderDetail', { orderId });
  const wasForDelivery = useRef(false);
  const fulfilment = order?.fulfilment;
  const [way, setWay] = useState<(typeof WAYS)[number]>(useShop().lastSentBy === 'post' ? 'post' : 'driver');
  const ways = <FilterTabs tabs={WAYS.map(value => ({ value, label: t(`parcels.ways.${value}`) }))} value={way} onChange={setWay} />;

  useScreenTitle(order && t('delivery.titleFor', { number: order.number }));

  // After a switch to pickup there is no delivery left to request.
  useEffect(() => {
    if (fulfilment === 'pickup' && wasForDelivery.current && navigation.isFocused()) navigation.goBack();
    wasForDelivery.current = fulfilment === 'delivery';
  }, [navigation, fulfilment]);

  if (!order) return <ReadPending {...read} />;
  // The key starts the form again when another phone posts the order, so that its tracking is not replaced unseen.
  if (canTake(order, 'replaceParcels')) return <PostView key={JSON.stringify(order.parcels)} order={order} />;
  if (way === 'post' && canTake(order, 'post')) return <PostView order={order} ways={ways} />;
  if (canTake(order, 'requestDelivery')) return <RequestView order={order} ways={ways} />;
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
}
