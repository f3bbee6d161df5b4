import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopProduct } from '@storefront/core/contract/products';
import { LIMITS } from '@storefront/core/rules/limits';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { supplyOf } from '@storefront/core/rules/orders/shortages';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { ProductThumb } from '../../../components/ProductThumb';
import { SearchStrip } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useFormats } from '../../../contexts/shop';
import { usePagedList } from '../../../hooks/data/usePagedList';
import { useRead } from '../../../hooks/data/useRead';
import { themedStyles } from '../../../utils/theme';
import type { ShortProduct } from './shortProducts';

interface Props {
  /** With the substitutes that are chosen so far, since they need stock too. */
  order: ShopOrder;
  short: ShortProduct;
  priceOf: (product: ShopProduct) => number;
  onPick: (product: ShopProduct) => void;
  onClose: () => void;
}

/** The products that could stand in for missing units, their own family first. One without enough stock cannot be picked. */
export function SubstituteSheet({ order, short: { productId, name, needed, available }, priceOf, onPick, onClose }: Props): ReactElement {
  const qty = needed - available;
  const styles = useStyles();
  const { money } = useFormats();
  const [q, setQ] = useState('');
  const list = usePagedList('GET /stores/:id/products', { query: { q, active: true } });
  const short = useRead('GET /stores/:id/products/:productId', { params: { productId } });
  const family = short.data?.family ?? undefined;
  const variants = usePagedList('GET /stores/:id/products', {
    query: { q, active: true, family, limit: LIMITS.pageSize },
    enabled: !!family,
  });
  // Rows wait for the family, or it would push them down under the finger.
  const isSettled = family ? variants.data || variants.error : short.data || short.error;
  const byId = new Map([...(variants.data ?? []), ...(list.data ?? [])].map(product => [product.id, product]));
  const data = isSettled && list.data ? [...byId.values()].filter(({ id }) => id !== productId) : undefined;

  function row(product: ShopProduct): ReactElement {
    const ordered = sumOf(order.lines, line => (line.productId === product.id ? remainingQty(line) : 0));
    const count = Math.max(0, supplyOf(product) - ordered);
    const inStock = product.madeToOrder ? t('catalog.madeToOrder') : t('catalog.inStock', { count });
    return (
      <CardRow
        leading={<ProductThumb name={product.name} photo={product.photos[0]} style={styles.photo} />}
        title={product.name}
        subtitle={count < qty ? t('orderChanges.replace.tooFew', { count }) : inStock}
        trailing={money(priceOf(product))}
        onPress={count < qty ? undefined : () => onPick(product)}
      />
    );
  }
  return (
    <Sheet title={t('orderChanges.replace.title', { qty, name })} scroll={false} onClose={onClose}>
      <View style={styles.ground}>
        <SearchStrip label={t('catalog.products.search')} onSearch={setQ} />
        <PagedList list={{ ...list, data }} renderRow={row} empty={{ icon: 'inventory-2', title: t('newOrder.noProducts') }} />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({ ground: { flex: 1, backgroundColor: colors.background }, photo: { width: 40, height: 40 } }));
