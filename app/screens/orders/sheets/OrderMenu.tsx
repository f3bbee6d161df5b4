import { useNavigation } from '@react-navigation/native';
import { keptTotal, remainingValue } from '@storefront/core/rules/orders/orderMoney';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { planUndo } from '@storefront/core/rules/orders/undo';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { MenuItem } from '../../../components/MenuItem';
import { orderName } from '../../../utils/orderWords';
import { PackingSlipItem, ReceiptMenuItem } from '../../printing/printMenuItems';
import { useAccept, useConfirmLabel } from './accepting';
import { applies, type Carried, type OrderSheetProps, type SheetKind } from './sheetKinds';
import { undoLabel } from './undo';

/** All that can be done with an order besides its next step. A new order is rejected, so it offers no Cancel or Refund. */
export function OrderMenu({ order, ask, onClose }: OrderSheetProps): ReactElement {
  const navigation = useNavigation();
  const isForLater = !!useConfirmLabel(order);
  const accept = useAccept({ ask, onClose });
  const isAnswered = order.status !== 'new';
  const undoable = planUndo(order)?.step;
  const isPaidFor = keptTotal(order) > 0;
  // Units that nothing was paid for are taken off in Edit, where there is one.
  const refundsItems = isAnswered && canTake(order, 'refundSome') && (isPaidFor || !canTake(order, 'edit') || order.status === 'fulfilled');
  const lowerLabel = t(isPaidFor ? 'orderChanges.refund.amount' : 'orderChanges.refund.discount');
  const leaves = (icon: IconName, label: string, go: () => void): ReactElement => (
    <MenuItem
      icon={icon}
      label={label}
      onPress={() => {
        onClose();
        go();
      }}
    />
  );
  const opens = (kind: SheetKind, icon: IconName, label: string, carried?: Carried): ReactElement | false =>
    applies(kind, order) && <MenuItem icon={icon} label={label} danger={kind === 'cancel'} onPress={() => ask(kind, order, carried)} />;

  return (
    <ActionSheet title={orderName(order)} onClose={onClose}>
      {isForLater && (
        <Button kind="secondary" icon="inventory-2" label={t('due.later.acceptNow')} progress={accept} onPress={() => accept.run(order)} />
      )}
      <View>
        {undoable && opens('undo', 'undo', undoLabel(order, undoable))}
        {canTake(order, 'edit') &&
          leaves('edit', t(order.status === 'fulfilled' ? 'orderChanges.edit.exchange' : 'titles.EditOrder'), () =>
            navigation.navigate('EditOrder', { orderId: order.id })
          )}
        {opens('payment', 'payments', t('orders.actions.payment'))}
        {opens('pickup', 'storefront', t('orders.actions.pickup'))}
        <PackingSlipItem order={order} onDone={onClose} />
        <ReceiptMenuItem order={order} onDone={onClose} />
        {opens('invoice', 'request-quote', t('invoices.page.invoice'))}
        {opens('note', 'edit-note', t('orders.actions.note'))}
        {leaves('replay', t('orderChanges.again'), () => navigation.navigate('NewOrder', { again: order.id }))}
        {refundsItems && opens('refund', 'currency-exchange', t('orders.actions.refund'))}
        {isAnswered && remainingValue(order) > 0 && opens('refund', 'price-change', lowerLabel, { refundBy: 'amount' })}
        {isAnswered && opens('cancel', 'block', t('orders.actions.cancel'))}
      </View>
    </ActionSheet>
  );
}
