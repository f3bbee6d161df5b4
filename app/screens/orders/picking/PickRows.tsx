import { useNavigation } from '@react-navigation/native';
import { sumOf } from '@storefront/core/rules/money/amounts';
import type { PickNeed } from '@storefront/core/rules/orders/preparing';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Caption, Copy, Hint } from '../../../components/Copy';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { notesOf, stockWords, type PickItem } from '../../../utils/pickWords';
import { COLUMN, RADIUS, ROW, SPACE, themedStyles } from '../../../utils/theme';
import { PackBox } from './PackBox';

const QTY_WIDTH = 44;

/** One product, and how many to gather. */
export function ProductRow({ item, isOpen, onPress }: { item: PickItem; isOpen: boolean; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const packed = sumOf(item.orders, need => need.packedQty);
  const isDone = packed === item.qty;
  const notes = sumOf(item.orders, need => notesOf(need).length);
  const stock = stockWords(item);
  const progress = isDone ? t('packing.packed') : packed > 0 && t('packing.partPacked', { packed, all: item.qty });
  return (
    <Tappable testID="pick-item" aria-expanded={isOpen} onPress={onPress} style={[styles.row, styles.product]}>
      <Copy variant="title" color={isDone ? 'muted' : 'text'} style={styles.qty}>
        {item.qty}
      </Copy>
      <Stack grow gap="none">
        <Copy color={isDone ? 'muted' : 'text'}>{item.name}</Copy>
        {!!item.sku && <Caption>{item.sku}</Caption>}
        {!!stock && <Hint color={item.inStock !== null && item.missing > 0 ? 'warning' : 'muted'}>{stock}</Hint>}
      </Stack>
      {notes > 0 && (
        <View role="img" aria-label={t('packing.notes', { count: notes })}>
          <Icon name="chat-bubble-outline" size={18} color="info" />
        </View>
      )}
      <Copy variant="small" bold={isDone} color={isDone ? 'success' : 'muted'}>
        {progress || t('packing.orders', { count: item.orders.length })}
      </Copy>
      <Icon name={isOpen ? 'expand-less' : 'expand-more'} size={20} />
    </Tappable>
  );
}

/** One order's share of a product. */
export function NeedRow({ item, need }: { item: PickItem; need: PickNeed }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const order = t('orders.name', { number: need.number, customer: need.customerName ?? t('orders.walkIn') });
  const units = t('orders.units', { qty: need.qty, name: item.name });
  const standing = need.confirmed
    ? t('packing.notAccepted')
    : !need.packed && need.packedQty > 0 && t('packing.partPacked', { packed: need.packedQty, all: need.qty });
  const share = (
    <Stack gap="none" style={styles.share}>
      <Copy numberOfLines={1} color={need.packed ? 'muted' : 'text'}>
        {t('packing.unitsFor', { units: need.qty, order })}
      </Copy>
      {!!standing && <Hint>{standing}</Hint>}
    </Stack>
  );
  return (
    <View testID="pick-order" style={[styles.row, styles.need]}>
      <Stack grow gap="none">
        {need.confirmed ? (
          share
        ) : (
          <PackBox orderId={need.id} lineIds={need.lineIds} packed={need.packed} label={t('packing.unitsFor', { units, order })}>
            {share}
          </PackBox>
        )}
        {notesOf(need).map((note, index) => (
          <Copy key={index} variant="small" style={styles.note}>
            {note}
          </Copy>
        ))}
      </Stack>
      <IconButton
        icon="chevron-right"
        label={t('packing.open', { number: need.number })}
        onPress={() => navigation.navigate('OrderDetail', { orderId: need.id })}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { ...ROW, ...COLUMN, gap: 12, backgroundColor: colors.surface },
  product: { minHeight: 48, paddingVertical: SPACE.xs, paddingEnd: SPACE.md, borderTopWidth: 1, borderTopColor: colors.divider },
  need: { alignItems: 'flex-start', paddingStart: QTY_WIDTH + 12, paddingEnd: SPACE.xs },
  share: { paddingVertical: 6 },
  note: { marginBottom: SPACE.sm, padding: SPACE.sm, borderRadius: RADIUS.md, backgroundColor: colors.tones.info.tint },
  qty: { minWidth: QTY_WIDTH, paddingStart: SPACE.sm, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
