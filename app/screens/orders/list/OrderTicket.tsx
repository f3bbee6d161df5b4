import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { nextStep } from '@storefront/core/rules/orders/transitions';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Copy } from '../../../components/Copy';
import { Icon } from '../../../components/Icon';
import { OrderStatusPill } from '../../../components/OrderStatusPill';
import { StatusPill } from '../../../components/StatusPill';
import { useFormats } from '../../../contexts/shop';
import { clockTime, itemsInBrief, orderName, paymentStanding, shownValue, wayOf, WAY_ICONS } from '../../../utils/orderWords';
import { RADIUS, SPACE, themedStyles } from '../../../utils/theme';
import { timeAgo } from '../../../utils/timeSpan';
import type { Ask } from '../sheets/sheetKinds';
import { shortProducts } from '../sheets/shortProducts';
import { NextStepButton } from '../sheets/NextStepButton';
import { ReadyByPill } from './ReadyByPill';

interface Props {
  order: ShopOrder;
  now: number;
  ask: Ask;
  onPress: (order: ShopOrder) => void;
  /** It is the order in the pane beside the list. */
  isOpen: boolean;
  /** False in the New tab, where the status goes without saying. */
  showsStatus: boolean;
  /** Set while orders are being selected. */
  check?: 'on' | 'off' | 'barred';
}

const CHECKS = { on: 'check-box', off: 'check-box-outline-blank', barred: 'block' } as const;

function Pills({ order, now, showsStatus }: Pick<Props, 'order' | 'now' | 'showsStatus'>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [short, ...alsoShort] = shortProducts(order);
  // The payment line already says that a refund failed.
  const flags = order.attention.filter(flag => flag.code !== 'refund_failed');
  if (!showsStatus && !short && flags.length === 0) return null;
  return (
    <View style={styles.pills}>
      {showsStatus && <OrderStatusPill order={order} />}
      <ReadyByPill order={order} now={now} />
      {short && (
        <StatusPill
          tone="danger"
          icon="error-outline"
          label={alsoShort.length > 0 ? t('orders.shortProducts', { count: alsoShort.length + 1 }) : t('orders.shortProduct', { ...short })}
        />
      )}
      {flags.map(({ code }) => (
        <StatusPill key={code} tone="danger" icon="flag" label={t(`orders.flags.${code}`)} />
      ))}
    </View>
  );
}

export const OrderTicket = memo(function OrderTicket({ order, now, ask, onPress, isOpen, showsStatus, check }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const payment = paymentStanding(order, formats.money);
  const way = wayOf(order);
  const isOver = isClosed(order) || order.status === 'fulfilled';
  const when = isOver ? clockTime(order.createdAt, formats, now) : timeAgo(order.createdAt, now);
  const hasStep = !check && nextStep(order) !== null;

  return (
    <View testID={`order-${order.number}`} style={[styles.card, (isOpen || check === 'on') && styles.marked]}>
      <Pressable
        role={check ? 'checkbox' : 'button'}
        aria-checked={check && check === 'on'}
        disabled={check === 'barred'}
        onPress={() => onPress(order)}
        style={({ pressed }) => [styles.body, hasStep && styles.aboveStep, pressed && styles.pressed]}
      >
        <View style={styles.line}>
          {check && <Icon name={CHECKS[check]} size={22} color={check === 'on' ? 'primary' : 'muted'} />}
          <Copy bold numberOfLines={1} style={styles.fill}>
            {orderName(order)}
          </Copy>
          <Copy bold style={styles.amount}>
            {formats.money(shownValue(order))}
          </Copy>
        </View>
        <View style={styles.line}>
          <Icon name={WAY_ICONS[way]} size={16} />
          <Copy variant="small" color="muted" style={styles.fill}>
            {t('orders.wayAndTime', { way: t(`orders.${way}`), when })}
          </Copy>
          <Copy bold variant="small" color={payment.tone}>
            {payment.label}
          </Copy>
        </View>
        <Copy variant="small" numberOfLines={2}>
          {itemsInBrief(order)}
        </Copy>
        {!!order.note && !isOver && (
          <Copy variant="small" color="muted" numberOfLines={1} style={styles.note}>
            {t('orders.quoted', { text: order.note })}
          </Copy>
        )}
        <Pills order={order} now={now} showsStatus={showsStatus} />
      </Pressable>
      {hasStep && (
        <View style={styles.step}>
          <NextStepButton compact order={order} ask={ask} />
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.lg, boxShadow: colors.shadow },
  marked: { boxShadow: `0 0 0 2px ${colors.primary}` },
  body: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: 12, borderRadius: RADIUS.lg },
  aboveStep: { paddingBottom: 10 },
  pressed: { backgroundColor: colors.pressed },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
  note: { fontStyle: 'italic' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: 2 },
  step: { paddingHorizontal: SPACE.md, paddingBottom: 12 },
}));
