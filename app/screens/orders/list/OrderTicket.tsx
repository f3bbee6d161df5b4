import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { joinUnits } from '@storefront/core/rules/orders/orderItems';
import { shownLines, statementOf } from '@storefront/core/rules/orders/statement';
import { nextStep } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Copy, Hint, Label } from '../../../components/Copy';
import { Icon } from '../../../components/Icon';
import { OrderStatusPill } from '../../../components/OrderStatusPill';
import { StatusPill } from '../../../components/StatusPill';
import { useFormats } from '../../../contexts/shop';
import { useLargeText } from '../../../hooks/ui/useLayout';
import { dueStanding } from '../../../utils/dueWords';
import { clockTime, orderName, paymentStanding, unitsLabel, WAY_ICONS, wayOf } from '../../../utils/orderWords';
import { RADIUS, SPACE, themedStyles } from '../../../utils/theme';
import { timeAgo } from '../../../utils/timeSpan';
import { DeliveryLine } from '../../delivery/DeliveryLine';
import { RemindButton } from '../detail/RemindButton';
import { PackedPill } from '../picking/PackedPill';
import { NextStepButton } from '../sheets/NextStepButton';
import type { Ask } from '../sheets/sheetKinds';
import { shortProducts, withTodaysShortages } from '../sheets/shortProducts';
import { cardLines } from './cardLines';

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

const MOST_ITEMS = 4;
/** A longer name is cut in its pill, so that the pill stays small and still shows its numbers. */
const PILL_NAME_LENGTH = 60;

/** The items, one to a line, and the buyer's note. A closed order has nothing left, so it shows what it was. */
function Goods({ order, note }: { order: ShopOrder; note: string | null }): ReactElement {
  const styles = useStyles();
  const { goods } = statementOf(order);
  // A sale at the till may be a charge alone.
  const items = joinUnits(goods.length > 0 ? goods : shownLines(order)).map(line => ({ label: unitsLabel(line), note: line.note }));
  // "+1 more" would take the room of the line that it stands for.
  const shown = items.length > MOST_ITEMS ? items.slice(0, MOST_ITEMS - 1) : items;
  const more = items.length > shown.length && t('packing.moreItems', { count: items.length - shown.length });
  const most = cardLines(more ? [...shown, { label: more }] : shown, note);
  return (
    <>
      <View>
        {shown.map((item, index) => (
          <View key={index}>
            <Copy variant="small" numberOfLines={most.label}>
              {item.label}
            </Copy>
            {!!item.note && (
              <Hint color="info" numberOfLines={most.itemNote}>
                {t('newOrder.quoted', { note: item.note })}
              </Hint>
            )}
          </View>
        ))}
        {!!more && <Hint>{more}</Hint>}
      </View>
      {!!note && (
        <View style={styles.note}>
          <View style={styles.noteIcon}>
            <Icon name="chat-bubble-outline" size={16} color="info" />
          </View>
          <View style={styles.fill}>
            <Copy variant="small" numberOfLines={most.note}>
              {note}
            </Copy>
            {most.isNoteCut && <Label color="info">{t('orders.wholeNote')}</Label>}
          </View>
        </View>
      )}
    </>
  );
}

function Pills({ order, now, showsStatus }: Pick<Props, 'order' | 'now' | 'showsStatus'>): ReactElement | null {
  const styles = useStyles();
  const [short, ...alsoShort] = shortProducts(withTodaysShortages(order, now, useFormats()));
  // The payment line already says that a refund failed.
  const flags = order.attention.filter(flag => flag.code !== 'refund_failed');
  if (!showsStatus && !short && flags.length === 0 && !(order.status === 'accepted' && order.packedLineIds.length > 0)) return null;
  const letters = [...(short?.name ?? '')];
  const name = letters.slice(0, PILL_NAME_LENGTH).join('') + (letters.length > PILL_NAME_LENGTH ? '…' : '');
  return (
    <View style={styles.pills}>
      {showsStatus && <OrderStatusPill order={order} />}
      <PackedPill order={order} />
      {short && (
        <StatusPill
          tone="danger"
          icon="error-outline"
          label={
            alsoShort.length > 0 ? t('orders.shortProducts', { count: alsoShort.length + 1 }) : t('orders.shortProduct', { ...short, name })
          }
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
            {!(due && way === 'delivery') && <Hint>{t('orders.wayAndTime', { way: t(`orders.${way}`), when: due ? '' : when })}</Hint>}
            {due && <Label color={due.tone}>{due.label}</Label>}
          </View>
          <Label color={payment.tone} style={styles.payment}>
            {payment.label}
          </Label>
        </View>
        {way === 'delivery' && !isOver && <DeliveryLine order={order} />}
        <Pills order={order} now={now} showsStatus={showsStatus || !!order.confirmedAt} />
      </Pressable>
      <View style={!isStacked && styles.beside}>
        <Pressable accessible={false} tabIndex={-1} {...press} style={[styles.goods, !isStacked && styles.fill]}>
          <Goods order={order} note={note} />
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
