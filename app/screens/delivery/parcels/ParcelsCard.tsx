import { useNavigation } from '@react-navigation/native';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Copy, Hint } from '../../../components/Copy';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';
import { copyText } from '../../../services/device/clipboard';
import { openLink } from '../../../services/device/contactLinks';

export function ParcelsCard({ order }: { order: ShopOrder }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card title={t('parcels.title')} testID="parcels">
      {order.parcels.map(({ carrier, trackingNumber: number, trackingUrl }, index) => (
        <Stack key={index} row gap="xs">
          <Stack grow gap="none">
            <Copy>{carrier}</Copy>
            <Hint selectable>{number ?? t('parcels.noNumber')}</Hint>
          </Stack>
          {!!number && (
            <IconButton
              tinted
              icon="content-copy"
              label={t('parcels.copyNumber', { number })}
              onPress={() => copyText(number, t('parcels.numberCopied'))}
            />
          )}
          {!!trackingUrl && (
            <IconButton
              tinted
              icon="open-in-new"
              label={t('parcels.track', { parcel: number ?? carrier })}
              onPress={() => openLink(trackingUrl)}
            />
          )}
        </Stack>
      ))}
      {canTake(order, 'replaceParcels') && (
        <Button
          compact
          kind="quiet"
          icon="edit"
          label={t('parcels.change')}
          onPress={() => navigation.navigate('DeliveryRequest', { orderId: order.id })}
        />
      )}
    </Card>
  );
}
