import { useNavigation } from '@react-navigation/native';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { canTake, nextStep } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AwaitRead } from '../../../components/AwaitRead';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { TapPause } from '../../../components/TapShield';
import { useOrder } from '../../../hooks/data/useOrder';
import { DeliveryPanel } from '../../delivery/DeliveryPanel';
import { InvoicesCard } from '../../invoices/InvoicesCard';
import { NextStepButton } from '../sheets/NextStepButton';
import type { AboutOrder, Ask } from '../sheets/sheetKinds';
import { useOrderSheets } from '../sheets/useOrderSheets';
import { AttentionNotices } from './AttentionNotices';
import { ItemsCard } from './ItemsCard';
import { OverviewCard } from './OverviewCard';
import { PaymentCard } from './PaymentCard';
import { TimelineCard } from './TimelineCard';

/** The next step, the likeliest other action beside it, and the menu for the rest. */
function OrderActions({ order, ask }: AboutOrder): ReactElement {
  const hasStep = nextStep(order) !== null;
  const navigation = useNavigation();

  function likeliest(): { label: string; onPress: () => void } | undefined {
    if (order.status === 'new') return { label: t('orders.actions.reject'), onPress: () => ask('reject', order) };
    if (order.status === 'fulfilled') return { label: t('orders.actions.refund'), onPress: () => ask('refund', order) };
    if (isClosed(order)) return { label: t('orderChanges.again'), onPress: () => navigation.navigate('NewOrder', { again: order.id }) };
    const edit = (): void => navigation.navigate('EditOrder', { orderId: order.id });
    return canTake(order, 'edit') ? { label: t('orderChanges.edit.action'), onPress: edit } : undefined;
  }
  const beside = likeliest();

  return (
    <Stack row wrap>
      <IconButton tinted icon="more-horiz" label={t('orders.actions.more')} onPress={() => ask('menu', order)} />
      {beside && <Button kind="secondary" style={styles.beside} {...beside} />}
      {hasStep && (
        <View style={styles.step}>
          <NextStepButton order={order} ask={ask} />
        </View>
      )}
    </Stack>
  );
}

function OrderBody({ order, ask }: AboutOrder): ReactElement {
  return (
    <Screen figures={order.version} footer={<OrderActions order={order} ask={ask} />}>
      <TapPause after={order.version} gap="md">
        <AttentionNotices order={order} />
        <OverviewCard order={order} ask={ask} />
        <DeliveryPanel order={order} />
        <ItemsCard order={order} ask={ask} />
        <PaymentCard order={order} ask={ask} />
        {!!order.invoiceNumber && <InvoicesCard orderId={order.id} />}
        <TimelineCard order={order} ask={ask} />
      </TapPause>
    </Screen>
  );
}

function LoadedOrder({ orderId, ask }: { orderId: string; ask: Ask }): ReactElement {
  return (
    <Stack grow testID="order-detail">
      <AwaitRead read={useOrder(orderId)}>{order => <OrderBody order={order} ask={ask} />}</AwaitRead>
    </Stack>
  );
}

/** An order in full: a screen of its own on a phone, and the pane beside the list on a tablet. */
export const OrderPane = memo(function OrderPane({ orderId }: { orderId: string | undefined }): ReactElement {
  const { ask, sheet, askedId } = useOrderSheets();
  // The pane moves on only once its sheet has closed, so that no sheet lies over another order or loses what was typed.
  const shownId = askedId ?? orderId;
  return (
    <>
      {shownId ? (
        <LoadedOrder key={shownId} orderId={shownId} ask={ask} />
      ) : (
        <EmptyState icon="receipt-long" tone="neutral" title={t('orders.empty.detail')} />
      )}
      {sheet}
    </>
  );
});

// With large text or on a narrow phone, the step takes a row of its own. Only then is there room to spare beside it.
const styles = StyleSheet.create({ beside: { flexGrow: 1 }, step: { flexGrow: 1000, maxWidth: '100%', minWidth: 170 } });
