import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import type { IconName } from '../../../components/Icon';
import { MenuItem } from '../../../components/MenuItem';
import { orderName } from '../../../utils/orderWords';
import { PackingSlipItem } from '../printing/PackingSlipItem';
import { mayRefund, onlyRemoves } from './RefundSheet';
import { applies, type OrderSheetProps, type SheetKind } from './sheetKinds';

/** All that can be done with an order besides its next step. A new order is rejected, so it offers no Cancel or Refund. */
export function OrderMenu({ order, ask, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const isAnswered = order.status !== 'new';
  const opens = (kind: SheetKind, icon: IconName, label: string, danger = false): ReactElement | false =>
    applies(kind, order) && <MenuItem icon={icon} label={label} danger={danger} onPress={() => ask(kind, order)} />;

  return (
    <ActionSheet title={orderName(order)} onClose={onClose}>
      <View>
        {opens('payment', 'payments', t('orders.actions.payment'))}
        {opens('pickup', 'storefront', t('orders.actions.pickup'))}
        <PackingSlipItem order={order} onDone={onClose} />
        {opens('note', 'edit-note', t('orders.actions.note'))}
        {isAnswered &&
          mayRefund(order) &&
          opens('refund', 'currency-exchange', t(onlyRemoves(order) ? 'orders.actions.remove' : 'orders.actions.refund'))}
        {isAnswered && opens('cancel', 'block', t('orders.actions.cancel'), true)}
      </View>
    </ActionSheet>
  );
}
