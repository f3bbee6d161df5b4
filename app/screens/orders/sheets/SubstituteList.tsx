import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopProduct } from '@storefront/core/contract/products';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { supplyOf } from '@storefront/core/rules/orders/shortages';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { ProductThumb } from '../../../components/ProductThumb';
import { Toolbar } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { useFormats } from '../../../contexts/shop';
import { usePagedList } from '../../../hooks/data/usePagedList';
import { themedStyles } from '../../../utils/theme';

interface Props {
  order: ShopOrder;
  /** How many units are missing. */
  qty: number;
  priceOf: (product: ShopProduct) => number;
  onPick: (product: ShopProduct) => void;
}

/** The products that could stand in for missing units. One without enough stock cannot be picked. */
export function SubstituteList({ order, qty, priceOf, onPick }: Props): ReactElement {
  const styles = useStyles();
  const { money } = useFormats();
  const [q, setQ] = useState('');
  const list = usePagedList('GET /stores/:id/products', { query: { q, active: true } });

  function row(product: ShopProduct): ReactElement {
    const ordered = sumOf(order.lines, line => (line.productId === product.id ? remainingQty(line) : 0));
    const count = Math.max(0, supplyOf(product) - ordered);
    const inStock = product.madeToOrder ? t('catalog.madeToOrder') : t('catalog.inStock', { count });
    return (
      <Card rows>
        <ListRow
          leading={<ProductThumb name={product.name} photo={product.photos[0]} style={styles.photo} />}
          title={product.name}
          subtitle={count < qty ? t('orderChanges.replace.tooFew', { count }) : inStock}
          trailing={money(priceOf(product))}
          onPress={count < qty ? undefined : () => onPick(product)}
        />
      </Card>
    );
  }
  return (
    <View style={styles.ground}>
      <Toolbar>
        <SearchField label={t('catalog.products.search')} onSearch={setQ} />
      </Toolbar>
      <PagedList list={list} extraData={order} renderRow={row} empty={{ icon: 'inventory-2', title: t('newOrder.noProducts') }} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({ ground: { flex: 1, backgroundColor: colors.background }, photo: { width: 40, height: 40 } }));
