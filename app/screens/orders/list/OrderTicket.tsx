import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { joinUnits } from '@storefront/core/rules/orders/orderItems';
import { nextStep } from '@storefront/core/rules/orders/transitions';
import { shownLines, statementOf } from '@storefront/core/rules/orders/statement';
import { t } from 'i18next';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Copy } from '../../../components/Copy';
import { Icon } from '../../../components/Icon';
import { OrderStatusPill } from '../../../components/OrderStatusPill';
import { StatusPill } from '../../../components/StatusPill';
import { useFormats } from '../../../contexts/shop';
import { useLargeText } from '../../../hooks/ui/useLargeText';
import { dueStanding } from '../../../utils/dueWords';
import { clockTime, orderName, paymentStanding, unitsLabel, wayOf, WAY_ICONS } from '../../../utils/orderWords';
import { RADIUS, SPACE, themedStyles } from '../../../utils/theme';
import { timeAgo } from '../../../utils/timeSpan';
import { RemindButton } from '../detail/RemindButton';
import { PackedPill } from '../picking/PackedPill';
import { DeliveryLine } from '../../delivery/DeliveryLine';
import type { Ask } from '../sheets/sheetKinds';
import { shortProducts, withTodaysShortages } from '../sheets/shortProducts';
import { NextStepButton } from '../sheets/NextStepButton';

interface Props {
  order: ShopOrder;
  now: number;
  ask: Ask;
  onPress: (order: ShopOrder) => void;
  /** It is the order in the pane beside the list. */
  isOpen: boolean;
  /** False where the tab and the button say it already. */
  showsStatus: boolean;
  /** Set while orders are being selected. */
  checked?: boolean;
}

const MOST_LINES = 4;
/** A longer note is cut, so that it cannot push the card's button off the screen. */
const WHOLE_NOTE = { characters: 300, lines: 6 };
/** The items' own notes share this many lines, for the same reason. */
const ITEM_NOTE_LINES = 4;

/** One to a line. A closed order has nothing left, so it shows what it was. */
function Items({ order }: { order: ShopOrder }): ReactElement {
  const { goods } = statementOf(order);
  // A sale at the till may be a charge alone.
  const lines = joinUnits(goods.length > 0 ? goods : shownLines(order));
  // "+1 more" would take the room of the line that it stands for.
  const shown = lines.length > MOST_LINES ? lines.slice(0, MOST_LINES - 1) : lines;
  const noted = shown.filter(line => line.note).length;
  return (
    <View>
      {shown.map((line, index) => (
        <View key={index}>
          <Copy variant="small" numberOfLines={2}>
            {unitsLabel(line)}
          </Copy>
          {!!line.note && (
            <Copy variant="small" color="info" numberOfLines={Math.floor(ITEM_NOTE_LINES / noted)}>
              {t('newOrder.quoted', { note: line.note })}
            </Copy>
          )}
        </View>
      ))}
      {lines.length > shown.length && (
        <Copy variant="small" color="muted">
          {t('packing.moreItems', { count: lines.length - shown.length })}
        </Copy>
      )}
    </View>
  );
}

function Note({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const isCut = text.length > WHOLE_NOTE.characters || text.split('\n').length > WHOLE_NOTE.lines;
  return (
    <View style={styles.note}>
      <View style={styles.noteIcon}>
        <Icon name="chat-bubble-outline" size={16} color="info" />
      </View>
      <View style={styles.fill}>
        <Copy variant="small" numberOfLines={isCut ? WHOLE_NOTE.lines - 1 : undefined}>
          {text}
        </Copy>
        {isCut && (
          <Copy bold variant="small" color="info">
            {t('orders.wholeNote')}
          </Copy>
        )}
      </View>
    </View>
  );
}

function Pills({ order, now, showsStatus }: Pick<Props, 'order' | 'now' | 'showsStatus'>): ReactElement | null {
  const styles = useStyles();
  const [short, ...alsoShort] = shortProducts(withTodaysShortages(order, now, useFormats()));
  // The payment line already says that a refund failed.
  const flags = order.attention.filter(flag => flag.code !== 'refund_failed');
  if (!showsStatus && !short && flags.length === 0 && !(order.status === 'accepted' && order.packedLineIds.length > 0)) return null;
  return (
    <View style={styles.pills}>
      {showsStatus && <OrderStatusPill order={order} />}
      <PackedPill order={order} />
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

export const OrderTicket = memo(function OrderTicket({ order, now, ask, onPress, isOpen, showsStatus, checked }: Props): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const { value } = statementOf(order);
  const isUnpaid = order.due > 0 && order.due === value;
  const payment = isUnpaid ? ({ label: t('orders.payment.unpaid'), tone: 'neutral' } as const) : paymentStanding(order, formats.money);
  const due = dueStanding(order, formats, now);
  const way = wayOf(order);
  const isOver = isClosed(order) || order.status === 'fulfilled';
  const when = isOver
    ? clockTime(order.fulfilledAt ?? order.createdAt, formats, now)
    : t('orders.placed', { ago: timeAgo(order.createdAt, now) });
  const isSelecting = checked !== undefined;
  const [isPressed, setIsPressed] = useState(false);
  // The card is tapped in two parts, since its button lies beside the items and cannot be inside another button.
  const press = { onPress: () => onPress(order), onPressIn: () => setIsPressed(true), onPressOut: () => setIsPressed(false) };
  const note = isOver ? null : order.note;
  // Beside the items there is room for one button only, and none for a note.
  const isStacked = useLargeText() || order.status === 'new' || due?.tone === 'warning' || !!note;
  const hasStep = !isSelecting && !order.scheduled && nextStep(order) !== null;

  return (
    <View testID={`order-${order.number}`} style={[styles.card, (isOpen || checked) && styles.marked, isPressed && styles.pressed]}>
      <Pressable role={isSelecting ? 'checkbox' : 'button'} aria-checked={checked} {...press} style={styles.facts}>
        <View style={styles.line}>
          {isSelecting && <Icon name={checked ? 'check-box' : 'check-box-outline-blank'} size={22} color={checked ? 'primary' : 'muted'} />}
          <Copy bold numberOfLines={1} style={styles.fill}>
            {orderName(order)}
          </Copy>
          <Copy bold style={styles.amount}>
            {formats.money(value)}
          </Copy>
        </View>
        <View style={styles.line}>
          <Icon name={WAY_ICONS[way]} size={16} />
          <View style={styles.wayAndTime}>
            {/* The address below says that it is a delivery, which leaves the line to its time. */}
            {!(due && way === 'delivery') && (
              <Copy variant="small" color="muted">
                {t('orders.wayAndTime', { way: t(`orders.${way}`), when: due ? '' : when })}
              </Copy>
            )}
            {due && (
              <Copy bold variant="small" color={due.tone}>
                {due.label}
              </Copy>
            )}
          </View>
          <Copy bold variant="small" color={payment.tone} style={styles.payment}>
            {payment.label}
          </Copy>
        </View>
        {way === 'delivery' && !isOver && <DeliveryLine order={order} />}
        <Pills order={order} now={now} showsStatus={showsStatus || !!order.confirmedAt} />
      </Pressable>
      <View style={!isStacked && styles.beside}>
        <Pressable accessible={false} tabIndex={-1} {...press} style={[styles.goods, !isStacked && styles.fill]}>
          <Items order={order} />
          {!!note && <Note text={note} />}
        </Pressable>
        {hasStep && (
          <View style={[styles.step, !isStacked && styles.narrowStep]}>
            <View style={styles.fill}>
              <NextStepButton compact order={order} ask={ask} />
            </View>
            <RemindButton order={order} now={now} />
          </View>
        )}
      </View>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.lg, boxShadow: colors.shadow },
  marked: { boxShadow: `0 0 0 2px ${colors.primary}` },
  facts: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingTop: 12, paddingBottom: 6, borderRadius: RADIUS.lg },
  pressed: { backgroundColor: colors.tones.neutral.tint },
  wayAndTime: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  payment: { maxWidth: '45%', textAlign: 'right' },
  goods: { justifyContent: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingBottom: 12 },
  beside: { flexDirection: 'row' },
  narrowStep: { width: 168, alignSelf: 'flex-end', paddingStart: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
  note: { flexDirection: 'row', gap: 6, padding: SPACE.sm, borderRadius: RADIUS.md, backgroundColor: colors.tones.info.tint },
  noteIcon: { paddingTop: 2 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: 2 },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: 12 },
}));
