import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AwaitRead } from '../../../components/AwaitRead';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { TapShield } from '../../../components/TapShield';
import { useOrder } from '../../../hooks/data/useOrder';
import { useTapPause } from '../../../hooks/ui/useTapPause';
import { SPACE } from '../../../utils/theme';
import { DeliveryPanel } from '../../delivery/DeliveryPanel';
import { InvoicesCard } from '../../invoices/InvoicesCard';
import type { AboutOrder, Ask } from '../sheets/sheetKinds';
import { useOrderSheets } from '../sheets/useOrderSheets';
import { AttentionNotices } from './AttentionNotices';
import { ItemsCard } from './ItemsCard';
import { OrderActions } from './OrderActions';
import { OverviewCard } from './OverviewCard';
import { PaymentCard } from './PaymentCard';
import { TimelineCard } from './TimelineCard';

function OrderBody({ order, ask }: AboutOrder): ReactElement {
  const paused = useTapPause(order.version);
  // A double tap on a card must not reach the button that the detail then puts in its place.
  const opening = useTapPause(null, { atFirst: true });
  const footer = (
    <TapShield up={paused || opening}>
      <OrderActions order={order} ask={ask} />
    </TapShield>
  );
  return (
    <Screen footer={footer}>
      <TapShield up={paused} style={styles.cards}>
        <AttentionNotices order={order} />
        <OverviewCard order={order} ask={ask} />
        <DeliveryPanel order={order} />
        <ItemsCard order={order} ask={ask} />
        <PaymentCard order={order} ask={ask} />
        {!!order.invoiceNumber && <InvoicesCard orderId={order.id} />}
        <TimelineCard order={order} ask={ask} />
      </TapShield>
    </Screen>
  );
}

function LoadedOrder({ orderId, ask }: { orderId: string; ask: Ask }): ReactElement {
  return (
    <View testID="order-detail" style={styles.fill}>
      <AwaitRead read={useOrder(orderId)}>{order => <OrderBody order={order} ask={ask} />}</AwaitRead>
    </View>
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

const styles = StyleSheet.create({ fill: { flex: 1 }, cards: { gap: SPACE.md } });
