import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { TillItem } from '@storefront/core/contract/pos';
import { byFamily, categoriesOf, inCategory, type Family } from '@storefront/core/rules/catalog/families';
import { sumOf } from '@storefront/core/rules/money/amounts';
import type { DraftLine } from '@storefront/core/rules/money/pricing';
import { searchItems } from '@storefront/core/rules/till/tillSearch';
import { t } from 'i18next';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { ChargeSheet } from '../../components/ChargeSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LongList } from '../../components/LongList';
import { useCategoryChips } from '../../components/products/useCategoryChips';
import { SearchField } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import { useTill } from '../../contexts/till';
import { useLargeText } from '../../hooks/ui/useLayout';
import { cartIdOf } from '../../services/till/counter';
import { SPACE } from '../../utils/theme';
import { ItemChoices } from './ItemChoices';
import { ItemTile } from './ItemTile';
import type { BilledCart } from './useBill';
import type { Scanning } from './useScanning';

const LEAST_TILE_WIDTH = 180;
// The list lays out all that it is given, so it gets more only as it is scrolled.
const TILES_PER_PAGE = 120;

interface Props extends BilledCart {
  items: TillItem[];
  scanning: Scanning;
  footer: ReactNode;
}

export function ItemPane({ items, scanning, footer, ...priced }: Props): ReactElement {
  const { shelf, priceOf, qtyOf } = priced;
  const { counter } = useTill();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [{ search, pages }, setView] = useState({ search: '', pages: 1 });
  // Each sale starts with an empty search field.
  const soldId = useStore(counter.state, state => state.receipt?.sale.offlineId);
  const [lastSoldId, setLastSoldId] = useState(soldId);
  if (soldId && soldId !== lastSoldId) {
    setLastSoldId(soldId);
    setView({ search: '', pages: 1 });
  }
  const grid = useRef<FlashListRef<TillItem | Family<TillItem>>>(null);
  const [category, chips] = useCategoryChips(useMemo(() => categoriesOf(items), [items]));
  const [openId, setOpenId] = useState<string>();
  const [isCustomOpen, setIsCustomOpen] = useState(false);

  const found = useMemo(() => byFamily(searchItems(inCategory(items, category), search)), [items, category, search]);
  const open = openId && found.find(entry => entry.id === openId);
  const shown = useMemo(() => found.slice(0, pages * TILES_PER_PAGE), [found, pages]);
  const columns = Math.max(useLargeText() ? 1 : 2, Math.floor(width / (LEAST_TILE_WIDTH * fontScale)));
  useEffect(() => grid.current?.scrollToOffset({ offset: 0, animated: false }), [search, category]);

  function addCustom(line: DraftLine): void {
    counter.add({ id: cartIdOf(line), name: line.name, charge: { unitPrice: line.unitPrice, taxRateId: line.taxRateId } });
  }
  function tile({ item }: { item: TillItem | Family<TillItem> }): ReactElement {
    if (!('variants' in item)) return <ItemTile item={item} price={priceOf(item)} stock={shelf.stockOf(item)} qty={qtyOf(item)} />;
    const { id, name, variants } = item;
    const cover = variants.reduce((first, other) => (first.photo || !other.photo ? first : other));
    const prices = new Set(variants.map(priceOf));
    const counts = variants.map(variant => shelf.stockOf(variant));
    return (
      <ItemTile
        item={{ ...cover, name, madeToOrder: counts.includes(null) }}
        price={Math.min(...prices)}
        stock={counts.includes(null) ? null : sumOf(counts, Number)}
        qty={sumOf(variants, qtyOf)}
        family={{ size: variants.length, hasOnePrice: prices.size === 1, onOpen: () => setOpenId(id) }}
      />
    );
  }

  const empty = search ? (
    <EmptyState icon="search-off" title={t('common.noMatches', { search })} message={t('common.noMatchesHint')} />
  ) : (
    <EmptyState
      icon="point-of-sale"
      title={t('pos.emptyTitle')}
      message={t('pos.emptyMessage')}
      action={{ label: t('pos.addProduct'), onPress: () => navigation.navigate('ProductEditor') }}
    />
  );

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Stack row style={styles.toolbar}>
        <View style={styles.fill}>
          <SearchField
            key={lastSoldId}
            label={t('pos.search')}
            delayMs={0}
            onSearch={text => setView({ search: text, pages: 1 })}
            onSubmit={scanning.takeIfCode}
          />
        </View>
        <IconButton tinted icon="qr-code-scanner" label={t('catalog.scanner.title')} onPress={scanning.openCamera} />
        <IconButton tinted icon="dialpad" label={t('pos.custom.title')} onPress={() => setIsCustomOpen(true)} />
      </Stack>
      {chips && <View style={styles.chips}>{chips}</View>}
      <LongList
        ref={grid}
        key={columns}
        data={shown}
        numColumns={columns}
        renderItem={tile}
        ListEmptyComponent={empty}
        onEndReached={() => shown.length < found.length && setView({ search, pages: pages + 1 })}
        onEndReachedThreshold={2}
        contentContainerStyle={styles.grid}
      />
      {footer}
      {!!open && 'variants' in open && (
        <ItemChoices family={open.name} items={open.variants} {...priced} onPick={counter.add} onClose={() => setOpenId(undefined)} />
      )}
      {isCustomOpen && (
        <ChargeSheet words="pos.custom" unnamed={t('pos.custom.title')} onAdd={addCustom} onClose={() => setIsCustomOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { paddingHorizontal: SPACE.md, paddingTop: 12, paddingBottom: SPACE.xs },
  chips: { paddingHorizontal: SPACE.md },
  grid: { paddingHorizontal: 12, paddingTop: SPACE.xs, paddingBottom: 12 },
});
