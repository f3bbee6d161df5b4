import type { TillItem } from '@storefront/core/contract/pos';
import { isLowStock } from '@storefront/core/rules/orders/shortages';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Caption, Copy, Label } from '../../components/Copy';
import { IconButton } from '../../components/IconButton';
import { ProductThumb } from '../../components/ProductThumb';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { TapShield } from '../../components/TapShield';
import { useFormats } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { useTapPause } from '../../hooks/ui/useTapPause';
import { RADIUS, SIZE, SPACE, themedStyles } from '../../utils/theme';

interface Props {
  item: TillItem;
  price: number;
  /** Null for what has no count. */
  stock: number | null;
  qty: number;
  /** Given for a family, which `item` then stands for. `price` is its lowest. */
  family?: { size: number; hasOnePrice: boolean; onOpen: () => void };
}

export function supplyWords({ madeToOrder }: TillItem, stock: number | null): string {
  if (stock === null) return madeToOrder ? t('catalog.madeToOrder') : t('pos.service');
  return stock === 0 ? t('pos.soldOut') : t('catalog.left', { count: stock });
}

export const ItemTile = memo(function ItemTile({ item, price, stock, qty, family }: Props): ReactElement {
  const styles = useStyles();
  const { money } = useFormats();
  const { counter } = useTill();
  const supply = supplyWords(item, stock);
  const isLow = stock !== null && (isLowStock({ stock, lowStockAt: item.lowStockAt, madeToOrder: false, active: true }) || qty > stock);
  // The minus goes with the last unit, and the tile under it would add that unit again.
  const hasShifted = useTapPause(qty > 0);
  const priceWords = family && !family.hasOnePrice ? t('pos.from', { price: money(price) }) : money(price);
  const size = family && t('catalog.variants.count', { count: family.size });
  const spoken = [item.name, size, priceWords, supply, qty > 0 && t('pos.inCart', { count: qty })].filter(Boolean).join(', ');

  return (
    <View style={styles.cell}>
      <Tappable
        fades
        aria-label={spoken}
        onPress={() => (family ? family.onOpen() : counter.add(item))}
        style={[styles.tile, qty > 0 && styles.chosen]}
      >
        <Stack row spread>
          <ProductThumb name={item.name} photo={item.photo} />
          {!!size && <Caption>{size}</Caption>}
          {qty > 0 && (
            <Copy bold center color="onFill" style={styles.badge}>
              {qty}
            </Copy>
          )}
        </Stack>
        <Label style={styles.name}>{item.name}</Label>
        <Stack row wrap spread gap="none" style={styles.figures}>
          <Copy bold color="primary">
            {priceWords}
          </Copy>
          <Copy variant="caption" bold={isLow} color={isLow ? 'warning' : 'muted'}>
            {supply}
          </Copy>
        </Stack>
      </Tappable>
      {!family && (qty > 0 || hasShifted) && (
        <TapShield up={hasShifted} style={styles.less}>
          {qty > 0 && (
            <IconButton
              icon="remove-circle-outline"
              label={t('common.decrease', { name: item.name })}
              onPress={() => counter.setQty(item.id, qty - 1)}
            />
          )}
        </TapShield>
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  cell: { flex: 1, padding: SPACE.xs },
  tile: { flex: 1, padding: 12, gap: SPACE.xs, borderRadius: RADIUS.lg, backgroundColor: colors.surface, boxShadow: colors.shadow },
  chosen: { boxShadow: `0 0 0 2px ${colors.primary}` },
  badge: {
    position: 'absolute',
    top: -SPACE.xs,
    start: 30,
    minWidth: 28,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 3,
    overflow: 'hidden',
    borderRadius: 14,
    backgroundColor: colors.primary,
  },
  name: { flexGrow: 1, minHeight: 40, marginTop: SPACE.xs },
  figures: { columnGap: SPACE.sm },
  less: { position: 'absolute', top: SPACE.sm, end: SPACE.sm, width: SIZE.target, height: SIZE.target },
}));
