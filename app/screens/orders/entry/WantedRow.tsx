import { LIMITS } from '@storefront/core/rules/limits';
import { supplyOf } from '@storefront/core/rules/orders/shortages';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Copy, Hint } from '../../../components/Copy';
import { IconSquare } from '../../../components/IconSquare';
import { ProductThumb } from '../../../components/ProductThumb';
import { Stack } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { Tappable } from '../../../components/Tappable';
import { useFormats } from '../../../contexts/shop';
import { ROW, SIZE, SPACE } from '../../../utils/theme';
import type { PricedLine } from './usePricedCart';

/** Below this width, a photo would leave the name no room beside the stepper. */
const ROOM_FOR_PHOTO = 380;

/** A product with its price and stock. One tap adds it, and from then on it has a stepper. */
export function WantedRow({ line, onQty }: { line: PricedLine; onQty: (qty: number) => void }): ReactElement {
  const { money } = useFormats();
  const { width, fontScale } = useWindowDimensions();
  const { product, qty, unitPrice, withdrawn } = line;
  const { name, madeToOrder } = product;
  const stock = supplyOf(product);

  const short = qty > stock;
  const inStock = madeToOrder ? t('catalog.madeToOrder') : stock === 0 ? t('catalog.soldOut') : t('catalog.inStock', { count: stock });
  const standing = short ? t('orders.shortLine', { needed: qty, available: stock }) : inStock;
  const facts = (
    <>
      {width / fontScale >= ROOM_FOR_PHOTO && <ProductThumb name={name} photo={product.photos[0]} style={styles.photo} />}
      <Stack grow gap="none">
        <Copy bold>{name}</Copy>
        <Stack row wrap gap="none" style={styles.figures}>
          <Copy variant="small">{money(unitPrice)}</Copy>
          <Hint color={withdrawn ? 'danger' : short || stock === 0 ? 'warning' : 'muted'}>
            {withdrawn ? t('newOrder.withdrawn') : standing}
          </Hint>
        </Stack>
      </Stack>
    </>
  );

  return qty > 0 ? (
    <View style={styles.row}>
      {facts}
      <Stepper typable removesAtZero name={name} value={qty} max={LIMITS.quantity} onChange={onQty} />
    </View>
  ) : (
    <Tappable
      aria-label={[t('newOrder.addProduct', { name }), money(unitPrice), inStock].join(', ')}
      onPress={() => onQty(1)}
      style={styles.row}
    >
      {facts}
      <IconSquare icon="add" size={SIZE.target} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW, gap: 12, paddingHorizontal: SPACE.md, paddingVertical: 12 },
  photo: { width: 40, height: 40 },
  figures: { columnGap: SPACE.sm },
});
