import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { FilterTabs } from '../../../components/FilterTabs';
import { Toolbar } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Stack } from '../../../components/Stack';
import { useRead } from '../../../hooks/data/useRead';
import { useSummary } from '../../../hooks/data/useSummary';
import { COUNTS_QUERY } from '../../../services/orders/orderCache';
import { SPACE } from '../../../utils/theme';
import { ORDER_STAGES, ORDER_TABS, type OrderPlace } from './orderPlaces';

interface Props {
  place: OrderPlace;
  onShow: (place: OrderPlace) => void;
  search: string;
  onSearch: (search: string) => void;
  /** Left out where no order can be selected. */
  onSelect?: () => void;
}

export const OrderFilters = memo(function OrderFilters({ place, onShow, search, onSearch, onSelect }: Props): ReactElement {
  const navigation = useNavigation();
  const tally = useRead('GET /stores/:id/orders', { query: COUNTS_QUERY }).data;
  const summary = useSummary().data;
  const { filter, stage } = place;
  const tab = filter || search ? null : place.tab;
  const show = (next: Partial<OrderPlace>): void => onShow({ tab: place.tab, filter: undefined, stage: undefined, ...next });

  // When the screen ends a search, as a change of tab does, a new field takes the place of the filled one.
  const [field, setField] = useState({ serial: 0, search });
  if (field.search !== search) setField({ serial: field.serial + 1, search });
  const searchFor = (text: string): void => {
    setField(last => ({ ...last, search: text }));
    onSearch(text);
  };

  // A phone shows only three chips, so Needs attention goes first when it has orders.
  const isAttentionFirst = !!summary?.needsAttention;
  // Confirmed orders wait in In progress, so its number takes them in.
  const counts = tally && { ...tally.counts, in_progress: tally.counts.in_progress + (tally.filterCounts.scheduled ?? 0) };
  const filterChip = (name: NonNullable<OrderPlace['filter']>, count?: number): ReactElement => (
    <Chip
      label={t(`orders.filters.${name}`)}
      count={count}
      urgent={name === 'late' || name === 'attention'}
      selected={filter === name}
      onPress={() => show({ filter: filter === name ? undefined : name })}
    />
  );

  return (
    <View>
      <FilterTabs
        tabs={ORDER_TABS.map(value => ({ value, label: t(`orders.tabs.${value}`), count: counts?.[value] }))}
        value={tab}
        onChange={next => {
          onSearch('');
          show({ tab: next });
        }}
      />
      <Toolbar>
        <Stack row>
          <Stack grow>
            <SearchField key={field.serial} label={t('orders.search')} onSearch={searchFor} />
          </Stack>
          {tab === 'in_progress' && !!summary?.forDelivery && (
            <Button
              compact
              kind="quiet"
              label={t('orders.runs')}
              spokenLabel={t('titles.Runs')}
              onPress={() => navigation.navigate('Runs')}
            />
          )}
          {onSelect && (
            <Button compact kind="quiet" label={t('orders.batch.start')} spokenLabel={t('orders.batch.select')} onPress={onSelect} />
          )}
        </Stack>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip} contentContainerStyle={styles.chips}>
          {isAttentionFirst && filterChip('attention', summary?.needsAttention)}
          {tab === 'in_progress' &&
            ORDER_STAGES.filter(name => name !== 'forDelivery' || stage === name || summary?.forDelivery).map(name => (
              <Chip
                key={name}
                label={t(`due.stages.${name}`)}
                count={summary?.[name]}
                selected={stage === name}
                onPress={() => show({ stage: stage === name ? undefined : name })}
              />
            ))}
          {(filter === 'late' || !!summary?.late) && filterChip('late', summary?.late)}
          {!isAttentionFirst && filterChip('attention', summary?.needsAttention)}
          {filterChip('unpaid', tally?.filterCounts.unpaid)}
        </ScrollView>
        {(filter === 'unpaid' || filter === 'owed' || filter === 'unfinished') && (
          <Stack row wrap>
            {filterChip('owed', tally?.filterCounts.owed)}
            {filterChip('unfinished', tally && tally.filterCounts.unpaid - tally.filterCounts.owed)}
          </Stack>
        )}
      </Toolbar>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.md },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
