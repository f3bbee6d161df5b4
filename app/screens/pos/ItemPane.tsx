import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { TillItem } from '@storefront/core/contract/pos';
import { unitPriceFor } from '@storefront/core/rules/money/pricing';
import { itemsWithCode, searchItems } from '@storefront/core/rules/till/tillSearch';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ScannerSheet } from '../../components/ScannerSheet';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { useFormats, useShop } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import type { PricedCart } from './useBill';
import { useKeyboardScanner } from './useKeyboardScanner';
import { useLargeText } from '../../hooks/ui/useLargeText';
import { showToast } from '../../services/toasts';
import { SPACE } from '../../utils/theme';
import { ItemTile } from './ItemTile';

const LEAST_TILE_WIDTH = 180;
const LOOKS_SCANNED = /^\d{8,}$/;
const MOST_CHOICES = 20;
// The list lays out all that it is given, so it gets more only as it is scrolled.
const TILES_PER_PAGE = 120;

export function ItemPane({ items, cart, shelf, footer }: PricedCart & { items: TillItem[]; footer: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { audience } = useShop();
  const { counter } = useTill();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [{ search, pages }, setView] = useState({ search: '', pages: 1 });
  const [scanning, setScanning] = useState(false);
  const [choices, setChoices] = useState<TillItem[] | null>(null);
  const grid = useRef<FlashListRef<TillItem>>(null);

  const found = useMemo(() => searchItems(items, search), [items, search]);
  const shown = useMemo(() => found.slice(0, pages * TILES_PER_PAGE), [found, pages]);
  const columns = Math.max(useLargeText() ? 1 : 2, Math.floor(width / (LEAST_TILE_WIDTH * fontScale)));
  const inCart = new Map(cart.lines.map(line => [line.id, line.qty]));
  const customer = cart.customer && { isBusiness: shelf.isBusiness(cart.customer.id) };
  useEffect(() => grid.current?.scrollToOffset({ offset: 0, animated: false }), [search]);

  function add(item: TillItem): void {
    counter.add(item);
    setChoices(null);
    showToast({ title: t('pos.added', { name: item.name }) });
  }
  function addByCode(code: string): true {
    const [first, ...others] = itemsWithCode(items, code);
    setScanning(false);
    if (!first) showToast({ tone: 'danger', title: t('pos.noSuchCode', { code }) });
    else if (others.length > 0) setChoices([first, ...others].slice(0, MOST_CHOICES));
    else add(first);
    return true;
  }
  const submit = (text: string): boolean =>
    text !== '' && (LOOKS_SCANNED.test(text) || itemsWithCode(items, text).length > 0) && addByCode(text);
  useKeyboardScanner(addByCode, useIsFocused());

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
          <SearchField label={t('pos.search')} delayMs={0} onSearch={text => setView({ search: text, pages: 1 })} onSubmit={submit} />
        </View>
        <IconButton tinted icon="qr-code-scanner" label={t('pos.scan')} onPress={() => setScanning(true)} />
      </Stack>
      <FlashList
        ref={grid}
        key={columns}
        data={shown}
        numColumns={columns}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <ItemTile item={item} price={unitPriceFor(item, audience, customer)} stock={shelf.stockOf(item)} qty={inCart.get(item.id) ?? 0} />
        )}
        ListEmptyComponent={empty}
        onEndReached={() => shown.length < found.length && setView({ search, pages: pages + 1 })}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grid}
      />
      {footer}
      {scanning && <ScannerSheet onCode={addByCode} onClose={() => setScanning(false)} />}
      {choices && (
        <Sheet title={t('pos.whichOne')} onClose={() => setChoices(null)}>
          <Card rows>
            {choices.map(item => (
              <ListRow key={item.id} title={item.name} trailing={money(unitPriceFor(item, audience, customer))} onPress={() => add(item)} />
            ))}
          </Card>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { paddingHorizontal: SPACE.md, paddingTop: 12, paddingBottom: SPACE.xs },
  grid: { paddingHorizontal: 12, paddingTop: SPACE.xs, paddingBottom: 12 },
});
