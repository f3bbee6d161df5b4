import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { SmallButton } from '../../../components/Button';
import { Copy } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { copyText } from '../../../services/device/clipboard';
import { addressLabels, addressLines } from '../../printing/addressLabels';
import { usePrinting } from '../../printing/usePrinting';

export const Addressee = ({ order }: { order: ShopOrder }): ReactElement => (
  <Stack gap="none" testID="addressee">
    <Copy live variant="heading">
      {order.customer?.name}
    </Copy>
    <Copy selectable>{order.deliveryAddress}</Copy>
  </Stack>
);

/** Copies one order's name and address, and prints its label or those of several `orders`. */
export function AddressButtons({ order, orders = order ? [order] : [] }: { order?: ShopOrder; orders?: ShopOrder[] }): ReactElement {
  const title = t('parcels.labels', { count: orders.length });
  const printing = usePrinting(title, store => addressLabels(orders, store));
  return (
    <Stack row wrap>
      {order && (
        <SmallButton
          icon="content-copy"
          label={t('parcels.copyAddress')}
          onPress={() => copyText(addressLines(order).join('\n'), t('parcels.addressCopied'))}
        />
      )}
      <SmallButton icon="print" label={title} busy={printing.busy} onPress={printing.start} />
      {printing.sheet}
    </Stack>
  );
}
