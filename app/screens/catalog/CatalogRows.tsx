import { useNavigation } from '@react-navigation/native';
import type { ShopService } from '@storefront/core/contract/services';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isLowStock } from '@storefront/core/rules/orders/shortages';
import { Label } from '../../components/Copy';
import { Icon } from '../../components/Icon';
import { CardRow } from '../../components/ListRow';
import { ProductThumb } from '../../components/ProductThumb';
import { StatusPill } from '../../components/StatusPill';
import { Tappable } from '../../components/Tappable';
import { useFormats } from '../../contexts/shop';
import { RADIUS, ROW, SIZE, SPACE, usePalette } from '../../utils/theme';
import type { ListedProduct } from './useCatalog';

interface ProductProps {
  product: ListedProduct;
  isVariant: boolean;
  onCount: (product: ListedProduct) => void;
}

function CountButton({ product, onCount }: Omit<ProductProps, 'isVariant'>): ReactElement {
  const { tones } = usePalette();
  const { stock } = product;
  const isLow = isLowStock(product);
  const tone = !isLow ? 'info' : stock > 0 ? 'warning' : 'danger';
  const label = !isLow ? t('catalog.inStock', { count: stock }) : stock > 0 ? t('catalog.left', { count: stock }) : t('catalog.soldOut');
  return (
    <Tappable
      fades
      aria-label={t('catalog.change.open', { stock: label })}
      onPress={() => onCount(product)}
      style={[styles.count, { backgroundColor: tones[tone].tint }]}
    >
      <Label color={tone} style={styles.label}>
        {label}
      </Label>
      <Icon name="unfold-more" size={16} color={tone} />
    </Tappable>
  );
}

export const ProductRow = memo(function ProductRow({ product, isVariant, onCount }: ProductProps): ReactElement {
  const navigation = useNavigation();
  const { money } = useFormats();
  const { name, photos, price, held, promised, madeToOrder, active } = product;
  const notes = [
    money(price),
    madeToOrder && t('catalog.madeToOrder'),
    held > 0 && t('catalog.held.short', { count: held }),
    promised > 0 && t('due.later.promised', { count: promised }),
  ];
  return (
    <CardRow
      leading={!isVariant && <ProductThumb name={name} photo={photos[0]} />}
      title={(isVariant && product.variant) || name}
      subtitle={notes.filter(Boolean).join(' · ')}
      action={madeToOrder ? undefined : <CountButton product={product} onCount={onCount} />}
      onPress={() => navigation.navigate('ProductEditor', { productId: product.id })}
    >
      {!active && <StatusPill tone="neutral" label={t('catalog.filters.inactive')} />}
    </CardRow>
  );
});

export function ServiceRow({ service, onPress }: { service: ShopService; onPress: () => void }): ReactElement {
  const { money } = useFormats();
  const { name, price, durationMin, active } = service;
  return (
    <CardRow
      icon="event-available"
      title={name}
      subtitle={t('common.minutes', { count: durationMin })}
      trailing={money(price)}
      onPress={onPress}
    >
      {!active && <StatusPill tone="neutral" label={t('catalog.filters.inactive')} />}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  count: { ...ROW, minHeight: SIZE.target, gap: 2, paddingStart: 12, paddingEnd: SPACE.sm, borderRadius: RADIUS.md },
  label: { flexShrink: 1 },
});
