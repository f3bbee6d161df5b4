import type { ShopProduct } from '@storefront/core/contract/products';
import { byFamily, type Family } from '@storefront/core/rules/catalog/families';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { t } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedRead } from '../../hooks/data/usePagedList';
import { SPACE } from '../../utils/theme';
import type { EmptyStateProps } from '../EmptyState';
import { CardRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { ProductThumb } from '../ProductThumb';

type Listed = Pick<ShopProduct, 'id' | 'family' | 'photos' | 'stock' | 'madeToOrder'>;
type Row<Item> = { id: string; family: Family<Item>; isOpen: boolean } | { id: string; product: Item; isVariant: boolean };

interface Props<Item> {
  list: PagedRead<Item>;
  /** A variant stands under its family's row. */
  renderProduct: (product: Item, isVariant: boolean) => ReactElement;
  empty: EmptyStateProps;
  startsOpen?: boolean;
}

function FamilyRow({ family, isOpen, onPress }: { family: Family<Listed>; isOpen: boolean; onPress: () => void }): ReactElement {
  const { name, variants } = family;
  const counted = variants.filter(variant => !variant.madeToOrder);
  const stock = counted.length > 0 ? t('catalog.inStock', { count: sumOf(counted, variant => variant.stock) }) : t('catalog.madeToOrder');
  return (
    <CardRow
      leading={<ProductThumb name={name} photo={variants.flatMap(variant => variant.photos)[0]} />}
      title={name}
      subtitle={`${t('catalog.variants.count', { count: variants.length })} · ${stock}`}
      expanded={isOpen}
      onPress={onPress}
    />
  );
}

/** Products, with each family as one row that opens its variants. */
export function ProductList<Item extends Listed>({ list, renderProduct, empty, startsOpen = false }: Props<Item>): ReactElement {
  const [opened, setOpened] = useState<Record<string, boolean>>({});
  const rows = useMemo(
    () =>
      list.data &&
      byFamily(list.data).flatMap((entry): Row<Item>[] => {
        if (!('variants' in entry)) return [{ id: entry.id, product: entry, isVariant: false }];
        const isOpen = opened[entry.id] ?? startsOpen;
        const variants = isOpen ? entry.variants.map(product => ({ id: product.id, product, isVariant: true })) : [];
        return [{ id: entry.id, family: entry, isOpen }, ...variants];
      }),
    [list.data, opened, startsOpen]
  );
  function renderRow(row: Row<Item>): ReactElement {
    if ('family' in row) return <FamilyRow {...row} onPress={() => setOpened({ ...opened, [row.id]: !row.isOpen })} />;
    const product = renderProduct(row.product, row.isVariant);
    return row.isVariant ? <View style={styles.variant}>{product}</View> : product;
  }
  return <PagedList list={{ ...list, data: rows }} empty={empty} renderRow={renderRow} />;
}

const styles = StyleSheet.create({ variant: { marginStart: SPACE.lg } });
