import { useNavigation } from '@react-navigation/native';
import type { OrderTab } from '@storefront/core/contract/orderRecord';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { FilterTabs } from '../../../components/FilterTabs';
import { IconButton } from '../../../components/IconButton';
import { Toolbar } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Stack } from '../../../components/Stack';
import { useRead } from '../../../hooks/data/useRead';
import { COUNTS_QUERY } from '../../../services/orders/orderCache';
import { SPACE } from '../../../utils/theme';

export const ORDER_TABS: OrderTab[] = ['new', 'in_progress', 'done', 'cancelled'];
export const ORDER_FILTERS = ['attention', 'unpaid'] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number];

interface Props {
  /** Null during a search or a filter, which span the tabs. */
  tab: OrderTab | null;
  filter?: OrderFilter;
  onTab: (tab: OrderTab) => void;
  onFilter: (filter: OrderFilter | undefined) => void;
  search: string;
  onSearch: (search: string) => void;
  /** Left out where no order can be selected. */
  onSelect?: () => void;
}

export function OrderFilters({ tab, filter, onTab, onFilter, search, onSearch, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tally = useRead('GET /stores/:id/orders', { query: COUNTS_QUERY }).data;
  const needsAttention = useRead('GET /stores/:id/summary').data?.needsAttention;

  // When the screen ends a search, as a change of tab does, a new field takes the place of the filled one.
  const [field, setField] = useState({ serial: 0, search });
  if (field.search !== search) setField({ serial: field.serial + 1, search });
  const searchFor = (text: string): void => {
    setField(last => ({ ...last, search: text }));
    onSearch(text);
  };

  const filterChip = (name: OrderFilter, count?: number): ReactElement => (
    <Chip
      label={t(`orders.filters.${name}`)}
      count={count}
      urgent={name === 'attention'}
      selected={filter === name}
      onPress={() => onFilter(filter === name ? undefined : name)}
    />
  );

  return (
    <View>
      <FilterTabs
        tabs={ORDER_TABS.map(value => ({ value, label: t(`orders.tabs.${value}`), count: tally?.counts[value] }))}
        value={tab}
        onChange={onTab}
      />
      <Toolbar>
        <Stack row>
          <Stack grow>
            <SearchField key={field.serial} label={t('orders.search')} onSearch={searchFor} />
          </Stack>
          {onSelect && <IconButton tinted icon="checklist" label={t('orders.batch.select')} onPress={onSelect} />}
        </Stack>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip} contentContainerStyle={styles.chips}>
          {tab === 'in_progress' && <Chip icon="list-alt" label={t('orders.pickList')} onPress={() => navigation.navigate('PickList')} />}
          {filterChip('attention', needsAttention)}
          {filterChip('unpaid', tally?.filterCounts.unpaid)}
        </ScrollView>
      </Toolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.md },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
