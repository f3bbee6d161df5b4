import { useNavigation } from '@react-navigation/native';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { dialString } from '@storefront/core/rules/text/phones';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { Copy, Hint } from '../../../components/Copy';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { OrderStatusPill } from '../../../components/OrderStatusPill';
import { Stack } from '../../../components/Stack';
import { StatusPill } from '../../../components/StatusPill';
import { Tappable } from '../../../components/Tappable';
import { useFormats, useShop } from '../../../contexts/shop';
import { useNow } from '../../../hooks/ui/useClock';
import { callNumber, textNumber, writeTo } from '../../../services/device/contactLinks';
import { dayAndTime, dueStanding } from '../../../utils/dueWords';
import { paymentStanding, WAY_ICONS, wayOf } from '../../../utils/orderWords';
import { SIZE } from '../../../utils/theme';
import { timeAgo } from '../../../utils/timeSpan';
import { AddressButtons } from '../../delivery/parcels/Addressee';
import { applies, type AboutOrder } from '../sheets/sheetKinds';
import { FactRow } from './FactRow';
import { RemindButton } from './RemindButton';

function Contact({ order: { customer, customerId } }: { order: ShopOrder }): ReactElement {
  const navigation = useNavigation();
  if (!customer) return <Copy variant="heading">{t('orders.walkIn')}</Copy>;

  const { name, phone, email } = customer;
  const dialled = dialString(phone);
  return (
    <Stack row wrap>
      <Tappable
        fades
        role="link"
        disabled={!customerId}
        onPress={() => customerId && navigation.navigate('CustomerDetail', { customerId })}
        style={styles.person}
      >
        <Copy variant="heading">{name}</Copy>
        {!!(phone ?? email) && <Hint numberOfLines={phone ? undefined : 1}>{phone ?? email}</Hint>}
      </Tappable>
      <Stack row gap="xs">
        {!!dialled && <IconButton tinted icon="call" label={t('orders.detail.call', { name })} onPress={() => callNumber(dialled)} />}
        {!!dialled && <IconButton tinted icon="sms" label={t('orders.detail.text', { name })} onPress={() => textNumber(dialled)} />}
        {!!email && <IconButton tinted icon="mail" label={t('orders.detail.write', { name })} onPress={() => writeTo(email)} />}
      </Stack>
    </Stack>
  );
}

/** When the order is for, until the buyer has it. */
function DueFact({ order, ask, now }: AboutOrder & { now: number }): ReactElement | null {
  const formats = useFormats();
  const standing = dueStanding(order, formats, now);
  const canChange = applies('time', order);
  if (!standing && !canChange) return null;
  const { label, tone } = standing ?? { label: t('due.soon'), tone: 'info' };
  const hasMoved = order.readyBy && order.readyBy !== order.wantedAt;
  return (
    <>
      <FactRow
        icon="schedule"
        title={label}
        color={tone === 'info' ? undefined : tone}
        detail={hasMoved && order.wantedAt ? t('due.wanted', { time: dayAndTime(order.wantedAt, formats, now) }) : undefined}
        change={canChange && { label: t('due.change'), onPress: () => ask('time', order) }}
      />
      {order.scheduled && <Notice icon="event-available" message={t('due.later.waits')} />}
      <RemindButton order={order} now={now} />
    </>
  );
}

/** Where the order stands, who it is for, and how it reaches them. */
export function OverviewCard({ order, ask }: AboutOrder): ReactElement {
  const { money } = useFormats();
  const now = useNow();
  const way = wayOf(order);
  const postsParcels = !!useShop().lastCarrier;

  return (
    <Card>
      <Stack row wrap spread>
        <Stack row wrap gap="xs" style={styles.pills}>
          <OrderStatusPill order={order} />
          {order.status !== 'refunded' && <StatusPill {...paymentStanding(order, money)} />}
        </Stack>
        <Hint>{t('orders.detail.age', { number: order.number, when: timeAgo(order.createdAt, now) })}</Hint>
      </Stack>
      <Contact order={order} />
      {!!order.note && <Notice icon="chat-bubble-outline" title={t('orders.detail.buyerNote')} message={order.note} />}
      <Divider />
      <DueFact order={order} ask={ask} now={now} />
      <FactRow
        icon={WAY_ICONS[way]}
        title={t(`orders.${way}`)}
        detail={way === 'delivery' ? order.deliveryAddress : undefined}
        change={applies('address', order) && { label: t('orders.actions.address'), onPress: () => ask('address', order) }}
      />
      {postsParcels && way === 'delivery' && !isClosed(order) && <AddressButtons order={order} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: { flexShrink: 1 },
  person: { flexGrow: 1, flexShrink: 1, flexBasis: 140, minHeight: SIZE.target, justifyContent: 'center' },
});
