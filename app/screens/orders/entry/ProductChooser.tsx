import { useNavigation } from '@react-navigation/native';
import type { ShopProduct } from '@storefront/core/contract/products';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ProductList } from '../../../components/products/ProductList';
import { SearchStrip } from '../../../components/SearchField';
import { usePagedList } from '../../../hooks/data/usePagedList';
import { themedStyles } from '../../../utils/theme';
import type { PricedProducts } from './usePricedCart';
import { WantedRow } from './WantedRow';

export interface ProductChoice {
  cart: PricedProducts;
  /** 0 removes the product. */
  setQty: (product: ShopProduct, qty: number) => void;
}

interface Props extends ProductChoice {
  /** Called before another screen opens. */
  onLeave?: () => void;
}

export function ProductChooser({ cart, setQty, onLeave }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const [q, setQ] = useState('');
  const list = usePagedList('GET /stores/:id/products', { query: { q, active: true } });
  const addProduct = (): void => {
    onLeave?.();
    navigation.navigate('ProductEditor');
  };

  return (
    <View style={styles.ground}>
      <SearchStrip label={t('catalog.products.search')} onSearch={setQ} />
      <ProductList
        list={list}
        empty={{ icon: 'inventory-2', title: t('newOrder.noProducts'), action: { label: t('catalog.products.add'), onPress: addProduct } }}
        renderProduct={product => {
          const qty = cart.lines.find(line => line.product.id === product.id)?.qty ?? 0;
          const line = { product, qty, unitPrice: cart.priceOf(product), withdrawn: false };
          return (
            <Card rows>
              <WantedRow key={product.id} line={line} onQty={count => setQty(product, count)} />
            </Card>
          );
        }}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({ ground: { flex: 1, backgroundColor: colors.background } }));
