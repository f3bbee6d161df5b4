import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AwaitRead } from '../../../components/AwaitRead';
import { PackingSlipButton } from './PackingSlipButton';
import { Screen } from '../../../components/Screen';
import { TapShield } from '../../../components/TapShield';
import { useOrder } from '../../../hooks/data/useOrder';
import { useTapPause } from '../../../hooks/ui/useTapPause';
import { SPACE } from '../../../utils/theme';
import { DeliveryPanel } from '../../delivery/DeliveryPanel';
import type { Ask } from '../sheets/sheetKinds';
import { useOrderSheets } from '../sheets/useOrderSheets';
import { AttentionNotices } from './AttentionNotices';
import { ItemsCard } from './ItemsCard';
import { OrderActions } from './OrderActions';
import { OverviewCard } from './OverviewCard';
import { PaymentCard } from './PaymentCard';
import { TimelineCard } from './TimelineCard';

function OrderBody({ order, ask }: { order: ShopOrder; ask: Ask }): ReactElement {
  const paused = useTapPause(order.version);
  // A double tap on a card must not reach the button that the detail then puts in its place.
  const opening = useTapPause(null, { atFirst: true });
  const footer = !isClosed(order) && (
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
        {order.channel === 'online' && <PackingSlipButton order={order} />}
        <TimelineCard order={order} ask={ask} />
      </TapShield>
    </Screen>
  );
}

/** An order in full: a screen of its own on a phone, and the pane beside the list on a tablet. */
export const OrderPane = memo(function OrderPane({ orderId }: { orderId: string }): ReactElement {
  const { ask, sheet } = useOrderSheets();
  return (
    <View testID="order-detail" style={styles.fill}>
      <AwaitRead read={useOrder(orderId)}>{order => <OrderBody order={order} ask={ask} />}</AwaitRead>
      {sheet}
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 }, cards: { gap: SPACE.md } });
