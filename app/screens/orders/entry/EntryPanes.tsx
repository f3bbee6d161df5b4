import { useNavigation } from '@react-navigation/native';
import { subtotalOf } from '@storefront/core/rules/money/pricing';
import { t } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProductList } from '../../../components/products/ProductList';
import { Screen } from '../../../components/Screen';
import { SearchStrip } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useFormats } from '../../../contexts/shop';
import { usePagedList } from '../../../hooks/data/usePagedList';
import { useTwoPane } from '../../../hooks/ui/useLayout';
import { themedStyles } from '../../../utils/theme';
import type { ProductChoice } from './usePricedCart';
import { WantedRow } from './WantedRow';

/** `onLeave` is called before another screen opens. */
function ProductChooser({ cart, setQty, onLeave }: ProductChoice & { onLeave?: () => void }): ReactElement {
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

interface Props extends ProductChoice {
  footer: ReactNode;
  /** The form. It is given a way to open the products, unless they stand beside it. */
  children: (showProducts: (() => void) | undefined) => ReactNode;
}

/** An order's form with the products to add: beside it on a tablet, and in a sheet on a phone. */
export function EntryPanes({ footer, children, ...choice }: Props): ReactElement {
  const styles = useStyles();
  const { money } = useFormats();
  const twoPane = useTwoPane();
  const [choosing, setChoosing] = useState(false);
  const { lines } = choice.cart;
  const doneLabel = lines.length > 0 ? t('newOrder.itemsDone', { amount: money(subtotalOf(lines)) }) : t('common.done');
  const stopChoosing = (): void => setChoosing(false);

  return (
    <View style={styles.panes}>
      {twoPane && (
        <View style={styles.products}>
          <ProductChooser {...choice} />
        </View>
      )}
      <Screen footer={footer}>{children(twoPane ? undefined : () => setChoosing(true))}</Screen>
      {choosing && !twoPane && (
        <Sheet
          title={t('newOrder.addProducts')}
          scroll={false}
          onClose={stopChoosing}
          footer={<Button label={doneLabel} onPress={stopChoosing} />}
        >
          <ProductChooser {...choice} onLeave={stopChoosing} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  ground: { flex: 1, backgroundColor: colors.background },
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  products: { flex: 1, borderEndWidth: 1, borderEndColor: colors.divider },
}));
