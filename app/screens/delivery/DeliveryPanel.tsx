import { useNavigation } from '@react-navigation/native';
import type { ShopDelivery } from '@storefront/core/contract/deliveries';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { wasDeliveredAnyway } from '@storefront/core/rules/orders/orderFacts';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button, SmallButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Copy';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { useFormats } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { failureReason } from '../../utils/failureReason';
import type { StoreFormats } from '../../utils/formats';
import { DeliveryActions } from './DeliveryActions';
import { DeliverySteps } from './DeliverySteps';
import { DriverLink } from './DriverLink';
import { ParcelsCard } from './parcels/ParcelsCard';
import { distanceOf, weightOf } from './tripWords';

/** "2.4 km · 800 g · costs you €5.00". A trip that costs nothing shows only its distance. */
function summaryOf(trip: ShopDelivery, money: StoreFormats['money']): string {
  const facts = { distance: distanceOf(trip), weight: weightOf(trip), amount: money(trip.quote) };
  return trip.quote > 0 ? t(trip.weightGrams > 0 ? 'delivery.summary' : 'delivery.unweighedSummary', facts) : facts.distance;
}

/** The order's latest delivery. Its status comes from the order, so it is as live as the order is. */
function TrackingCard({ order, id, status }: { order: ShopOrder } & NonNullable<ShopOrder['delivery']>): ReactElement {
  const navigation = useNavigation();
  const { money } = useFormats();
  const { data: record, error, retry } = useRead('GET /deliveries/:id', { params: { id } });
  const openRun = (runId: string): void => navigation.navigate('Run', { runId });

  return (
    <Card title={t('delivery.title')} testID="delivery-panel">
      <Stack gap="md">
        {record && <Hint>{summaryOf(record, money)}</Hint>}
        <DeliverySteps order={order} status={status} />
        {isLive(status) && record?.driverUrl && <DriverLink url={record.driverUrl} />}
        {isLive(status) && !record && error && (
          <Notice tone="warning" title={t('delivery.noLink')} message={failureReason(error)}>
            <SmallButton label={t('common.retry')} onPress={retry} />
          </Notice>
        )}
        {isLive(status) && <DeliveryActions key={id} order={order} id={id} status={status} />}
        {!!record?.runId && <Button compact kind="quiet" icon="route" label={t('runs.open')} onPress={() => openRun(record.runId)} />}
      </Stack>
    </Card>
  );
}

/** How the order went out, by post or with a driver. */
export function DeliveryPanel({ order }: { order: ShopOrder }): ReactElement {
  const navigation = useNavigation();
  const send = (): void => navigation.navigate('DeliveryRequest', { orderId: order.id });
  if (order.parcels.length > 0) return <ParcelsCard order={order} onChange={send} />;
  return (
    <>
      {order.status === 'ready' && wasDeliveredAnyway(order) && (
        <Notice tone="warning" message={t('delivery.deliveredAnyway')}>
          {canTake(order, 'requestDelivery') && <SmallButton label={t('orders.actions.sendAgain')} onPress={send} />}
        </Notice>
      )}
      {order.delivery && <TrackingCard order={order} {...order.delivery} />}
    </>
  );
}
