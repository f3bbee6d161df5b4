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

function ParcelRow({ carrier, trackingNumber: number, trackingUrl: url }: ShopOrder['parcels'][number]): ReactElement {
  const copy = (): Promise<void> => copyText(number ?? '', t('parcels.numberCopied'));
  const parcel = number ?? carrier;
  return (
    <Stack row gap="xs">
      <Stack grow gap="none">
        <Copy>{carrier}</Copy>
        <Hint selectable>{number ?? t('parcels.noNumber')}</Hint>
      </Stack>
      {!!number && <IconButton tinted icon="content-copy" label={t('parcels.copyNumber', { number })} onPress={copy} />}
      {!!url && <IconButton tinted icon="open-in-new" label={t('parcels.track', { parcel })} onPress={() => openLink(url)} />}
    </Stack>
  );
}

export function ParcelsCard({ order, onChange }: { order: ShopOrder; onChange: () => void }): ReactElement {
  return (
    <Card title={t('parcels.title')} testID="parcels">
      {order.parcels.map((parcel, index) => (
        <ParcelRow key={index} {...parcel} />
      ))}
      {canTake(order, 'replaceParcels') && <Button compact kind="quiet" icon="edit" label={t('parcels.change')} onPress={onChange} />}
    </Card>
  );
}
