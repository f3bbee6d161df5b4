import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Copy } from '../../../components/Copy';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { ActionSheet } from '../../../components/ActionSheet';
import { closeAndAnnounce } from './announce';
import type { OrderSheetProps } from './sheetKinds';

export function PickupSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const pickup = useOrderAction('POST /orders/:id/pickup', { onDone: closeAndAnnounce('pickup', onClose) });
  return (
    <ActionSheet
      title={t('orders.pickupTitle')}
      onClose={onClose}
      footer={<Button icon="storefront" label={t('orders.actions.pickup')} progress={pickup} onPress={() => pickup.run(order)} />}
    >
      <Copy color="muted">{t('orders.pickupMessage')}</Copy>
    </ActionSheet>
  );
}
