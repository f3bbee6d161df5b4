import { feeUnits } from '@storefront/core/rules/orders/deliveryFee';
import { planRefund } from '@storefront/core/rules/orders/refunds';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ActionSheet';
import { Copy } from '../../../components/Copy';
import { announce, useSheetAction } from './announce';
import { RefundPreview, useVia } from './RefundPreview';
import type { OrderSheetProps } from './sheetKinds';

export function PickupSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const pickup = useSheetAction('POST /orders/:id/pickup', onClose, after => announce('pickup', after));
  const payout = useVia();
  const fee = feeUnits(order);
  return (
    <ConfirmSheet
      title={t('orders.pickupTitle')}
      onClose={onClose}
      icon="storefront"
      label={t('orders.actions.pickup')}
      progress={pickup}
      onPress={() => pickup.run(order, { via: payout.via })}
    >
      <Copy color="muted">
        {t('orders.pickupMessage')} {fee.length > 0 && t('ordering.feeGoesBack')}
      </Copy>
      {fee.length > 0 && <RefundPreview {...payout} order={order} plan={planRefund(order, { lines: fee })} />}
    </ConfirmSheet>
  );
}
