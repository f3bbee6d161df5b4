import type { ListRenderItem } from '@shopify/flash-list';
import { t } from 'i18next';
import { useCallback, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useOnline } from '../hooks/data/useOnline';
import type { PagedRead } from '../hooks/data/usePagedList';
import { useBottomInset } from '../hooks/ui/useLayout';
import { COLUMN, SPACE } from '../utils/theme';
import { ReadPending } from './AwaitRead';
import { Banner } from './Banner';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { DRAW_DISTANCE, LongList, type LongListProps } from './LongList';
import { TapCover } from './TapShield';

export interface ListProps<Item> {
  list: PagedRead<Item>;
  /** Rows are recycled, so give a row that holds state a `key`. */
  renderRow: (item: Item, index: number) => ReactElement;
  /** What an empty list says. A search with no match has its own words, and keeps the button. */
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactElement;
  testID?: string;
}

type PassedOn = 'ref' | 'maxItemsInRecyclePool' | 'onScroll' | 'onViewableItemsChanged' | 'viewabilityConfig';

interface Props<Item> extends ListProps<Item>, Pick<LongListProps<Item>, PassedOn> {
  /** Rows have just come or gone. They still scroll but take no tap, and the row that has come near the screen is drawn later. */
  isShifting?: boolean;
}

export function PagedList<Item extends { id: string }>({ list, renderRow, empty, header, isShifting, ...rest }: Props<Item>): ReactElement {
  const online = useOnline();
  const padding = { paddingTop: SPACE.sm, paddingBottom: SPACE.md + useBottomInset() };
  const [pulled, setPulled] = useState(false);
  const { data, error, search } = list;
  // The spinner below the rows waits until it is near, since it costs every frame even out of sight.
  const [readToEnd, setReadToEnd] = useState<Item[]>();
  const spinner = list.hasMore && !error && readToEnd === data ? <ReadPending retry={() => list.retry().then(list.loadMore)} /> : null;

  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <View style={styles.row}>{renderRow(item, index)}</View>,
    [renderRow]
  );
  const noMatches = { icon: 'search-off', title: t('common.noMatches', { search }), message: t('common.noMatchesHint') } as const;
  const pull = (): void => {
    setPulled(true);
    void list.retry().finally(() => setPulled(false));
  };

  return (
    <View style={styles.fill}>
      {data && error && online && (
        <Banner icon="sync-problem" message={t('common.notRefreshed')} action={{ label: t('common.retry'), onPress: list.retry }} />
      )}
      <LongList
        data={data}
        renderItem={renderItem}
        ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
        ListEmptyComponent={data ? <EmptyState {...empty} {...(search && noMatches)} /> : <ReadPending error={error} retry={list.retry} />}
        // The cover lies inside what scrolls, so that a swipe still moves the rows.
        ListFooterComponent={isShifting ? <TapCover /> : spinner}
        ListFooterComponentStyle={isShifting && StyleSheet.absoluteFill}
        onEndReached={() => {
          if (list.hasMore) setReadToEnd(data);
          list.loadMore();
        }}
        onEndReachedThreshold={1.5}
        drawDistance={isShifting ? DRAW_DISTANCE / 2 : DRAW_DISTANCE}
        refreshing={pulled}
        onRefresh={pull}
        contentContainerStyle={padding}
        {...rest}
      />
    </View>
  );
}

/** A browser then moves a row without painting it again. */
const PAINTED_APART: object | undefined = Platform.select({ web: { contain: 'content' } });

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { ...COLUMN, ...PAINTED_APART, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
