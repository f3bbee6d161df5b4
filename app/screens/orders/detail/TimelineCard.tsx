import type { ShopOrder, TimelineEntry } from '@storefront/core/contract/orderRecord';
import { amountReturned } from '@storefront/core/rules/orders/refunds';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Copy, Hint, Label } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import type { StoreFormats } from '../../../utils/formats';
import { clockTime, entryTitle, listOfUnits, refundedItems } from '../../../utils/orderWords';
import { RADIUS, SPACE, themedStyles } from '../../../utils/theme';
import type { AboutOrder } from '../sheets/sheetKinds';

/** The items and the money that an entry moved, and why. */
function detailOf(order: ShopOrder, entry: TimelineEntry, formats: StoreFormats): string {
  // The first entry that names a refund is the one that made it.
  const made = order.refunds.find(({ id }) => id === entry.refundId && entry === order.timeline.find(({ refundId }) => refundId === id));
  const amounts = made
    ? [
        amountReturned(made) > 0 && t('orders.detail.refundOf', { amount: formats.money(amountReturned(made)) }),
        made.fromDue > 0 && entry.type !== 'edited' && t('orders.detail.offDue', { amount: formats.money(made.fromDue) }),
      ]
    : [entry.amount && formats.money(entry.amount)];
  const was = entry.type === 'payment_corrected' && entry.formerMethod && t(`orderChanges.correction.was.${entry.formerMethod}`);
  const facts = [
    ...amounts,
    entry.method ? t(`orders.payment.method.${entry.method}`) : was && t('orderChanges.correction.neverMade'),
    was,
    entry.reason,
    entry.readyBy && t('due.readyBy', { time: formats.dateTime(entry.readyBy) }),
  ];
  const removed = entry.type === 'edited' && made && refundedItems(order, made, 'qty');
  const added = entry.type === 'edited' && listOfUnits(order.lines.filter(line => entry.lineIds?.includes(line.id)));
  const items = [removed && t('orderChanges.edit.removed', { items: removed }), added && t('orderChanges.edit.added', { items: added })];
  return [...items, facts.filter(Boolean).join(' · ')].filter(Boolean).join('\n');
}

function Entry({ order, entry }: { order: ShopOrder; entry: TimelineEntry }): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const isLast = entry === order.timeline.at(-1);
  const detail = detailOf(order, entry, formats);

  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, isLast && styles.latest]} />
        {!isLast && <View style={styles.thread} />}
      </View>
      <Stack grow gap="none" style={!isLast && styles.spaced}>
        <Stack row spread>
          <Label grow>{entry.type === 'note' ? t('orders.detail.private') : entryTitle(order, entry)}</Label>
          <Hint>{clockTime(entry.at, formats)}</Hint>
        </Stack>
        {!!detail && <Hint>{detail}</Hint>}
        {!!entry.text && (
          <Copy selectable variant="small">
            {entry.text}
          </Copy>
        )}
      </Stack>
    </View>
  );
}

export function TimelineCard({ order, ask }: AboutOrder): ReactElement {
  return (
    <Card title={t('orders.detail.timeline')}>
      <View role="list">
        {order.timeline.map((entry, index) => (
          <Entry key={index} order={order} entry={entry} />
        ))}
      </View>
      <Button compact kind="quiet" icon="edit-note" label={t('orders.actions.note')} onPress={() => ask('note', order)} />
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  entry: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center', paddingTop: 5, gap: SPACE.xs },
  dot: { width: 10, height: 10, borderRadius: RADIUS.full, backgroundColor: colors.outline },
  latest: { backgroundColor: colors.primary },
  thread: { flex: 1, width: 2, backgroundColor: colors.divider },
  spaced: { paddingBottom: 12 },
}));
