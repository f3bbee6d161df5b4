import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TapShield } from '../../components/TapShield';
import { useRead } from '../../hooks/data/useRead';
import { useTapPause } from '../../hooks/ui/useTapPause';
import { DeliveryPanel } from './DeliveryPanel';
import { TripCard } from './TripCard';

/** Shown once the request is confirmed, with the driver's link. */
export function TrackingView({ order, deliveryId, onDone }: { order: ShopOrder; deliveryId: string; onDone: () => void }): ReactElement {
  const { data: delivery } = useRead('GET /deliveries/:id', { params: { id: deliveryId } });
  const paused = useTapPause(order.version, { atFirst: true });
  return (
    <Screen
      footer={
        <TapShield up={paused}>
          <Button kind="secondary" label={t('common.done')} onPress={onDone} />
        </TapShield>
      }
    >
      <TapShield up={paused}>
        <DeliveryPanel order={order} />
      </TapShield>
      {delivery && <TripCard trip={delivery} />}
    </Screen>
  );
}
