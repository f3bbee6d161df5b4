import { useNavigation } from '@react-navigation/native';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { wasDeliveredAnyway } from '@storefront/core/rules/orders/orderFacts';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Copy';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { useFormats } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { failureReason } from '../../utils/failureReason';
import { DeliveryActions } from './DeliveryActions';
import { DeliverySteps } from './DeliverySteps';
import { DriverLink } from './DriverLink';
import { ParcelsCard } from './parcels/ParcelsCard';
import { distanceOf, weightOf } from './tripWords';

/** The order's latest delivery. Its status comes from the order, so it is as live as the order is. */
function TrackingCard({ order, id, status }: { order: ShopOrder } & NonNullable<ShopOrder['delivery']>): ReactElement {
  const navigation = useNavigation();
  const { money } = useFormats();
  const { data: record, error, retry } = useRead('GET /deliveries/:id', { params: { id } });

  return (
    <Card title={t('delivery.title')} testID="delivery-panel">
      <Stack gap="md">
        {record && (
          <Hint>
            {record.quote > 0
              ? t(record.weightGrams > 0 ? 'delivery.summary' : 'delivery.unweighedSummary', {
                  distance: distanceOf(record),
                  weight: weightOf(record),
                  amount: money(record.quote),
                })
              : distanceOf(record)}
          </Hint>
        )}
        <DeliverySteps order={order} status={status} />
        {isLive(status) && record?.driverUrl && <DriverLink url={record.driverUrl} />}
        {isLive(status) && !record && error && (
          <Notice tone="warning" title={t('delivery.noLink')} message={failureReason(error)}>
            <Button compact kind="secondary" label={t('common.retry')} onPress={retry} />
          </Notice>
        )}
        {isLive(status) && <DeliveryActions key={id} order={order} id={id} status={status} />}
        {!!record?.runId && (
          <Button
            compact
            kind="quiet"
            icon="route"
            label={t('runs.open')}
            onPress={() => navigation.navigate('Run', { runId: record.runId })}
          />
        )}
      </Stack>
    </Card>
  );
}

/** How the order went out, by post or with a driver. */
export function DeliveryPanel({ order }: { order: ShopOrder }): ReactElement {
  const navigation = useNavigation();
  const send = (): void => navigation.navigate('DeliveryRequest', { orderId: order.id });
  if (order.parcels.length > 0) return <ParcelsCard order={order} />;
  return (
    <>
      {order.status === 'ready' && wasDeliveredAnyway(order) && (
        <Notice tone="warning" message={t('delivery.deliveredAnyway')}>
          {canTake(order, 'requestDelivery') && <Button compact kind="secondary" label={t('orders.actions.sendAgain')} onPress={send} />}
        </Notice>
      )}
      {order.delivery && <TrackingCard order={order} {...order.delivery} />}
    </>
  );
}
