import { feeUnits } from '@storefront/core/rules/orders/deliveryFee';
import { planRefund } from '@storefront/core/rules/orders/refunds';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Copy } from '../../../components/Copy';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { ActionSheet } from '../../../components/ActionSheet';
import { closeAndAnnounce } from './announce';
import { RefundPreview, useVia } from './RefundPreview';
import type { OrderSheetProps } from './sheetKinds';

export function PickupSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const pickup = useOrderAction('POST /orders/:id/pickup', { onDone: closeAndAnnounce('pickup', onClose) });
  const handing = useVia();
  const fee = feeUnits(order);
  return (
    <ActionSheet
      title={t('orders.pickupTitle')}
      onClose={onClose}
      footer={
        <Button
          icon="storefront"
          label={t('orders.actions.pickup')}
          progress={pickup}
          onPress={() => pickup.run(order, { via: handing.via })}
        />
      }
    >
      <Copy color="muted">
        {t('orders.pickupMessage')} {fee.length > 0 && t('ordering.feeGoesBack')}
      </Copy>
      {fee.length > 0 && <RefundPreview {...handing} order={order} plan={planRefund(order, { lines: fee })} />}
    </ActionSheet>
  );
}
