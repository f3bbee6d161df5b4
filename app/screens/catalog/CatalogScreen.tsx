import type { ShopProduct } from '@storefront/core/contract/products';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ChipChoices } from '../../components/Chip';
import type { EmptyStateProps } from '../../components/EmptyState';
import { FilterTabs } from '../../components/FilterTabs';
import { PagedList } from '../../components/PagedList';
import { Screen, Toolbar } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useHeaderButtons } from '../../hooks/ui/useHeaderButtons';
import { usePagedList } from '../../hooks/data/usePagedList';
import type { TabProps } from '../../navigation/routes';
import { ProductRow, ServiceRow } from './CatalogRows';
import { StockSheet } from './StockSheet';

const SEGMENTS = ['products', 'services'] as const;
const FILTERS = { products: ['all', 'lowStock', 'active', 'inactive'], services: ['all', 'active', 'inactive'] } as const;
const QUERIES = { all: {}, lowStock: { lowStock: true }, active: { active: true }, inactive: { active: false } };

type Filter = keyof typeof QUERIES;

function Segment({ navigation, route }: TabProps<'Catalog'>): ReactElement {
  const segment = route.params?.segment ?? 'products';
  const isProducts = segment === 'products';
  const [q, setQ] = useState('');
  const [chosen, setChosen] = useState<Exclude<Filter, 'lowStock'>>('all');
  const [counting, setCounting] = useState<ShopProduct | null>(null);
  // Low stock lives in the address, because Home leads to it.
  const filter: Filter = isProducts && route.params?.lowStock ? 'lowStock' : chosen;
  const choose = (next: Filter): void => {
    navigation.setParams({ lowStock: next === 'lowStock' || undefined });
    if (next !== 'lowStock') setChosen(next);
  };

  const query = { q, ...QUERIES[filter] };
  const products = usePagedList('GET /stores/:id/products', { query, enabled: isProducts });
  const services = usePagedList('GET /stores/:id/services', { query, enabled: !isProducts });

  const add = { label: t(`catalog.${segment}.add`), onPress: () => navigation.navigate(isProducts ? 'ProductEditor' : 'ServiceEditor') };
  useHeaderButtons([{ icon: 'add', ...add }]);
  const empty: EmptyStateProps = {
    icon: isProducts ? 'inventory-2' : 'event-available',
    title: filter === 'all' ? t(`catalog.${segment}.emptyTitle`) : t(`catalog.noneFor.${filter}`),
    message: filter === 'all' ? t(`catalog.${segment}.emptyMessage`) : undefined,
    action: add,
  };
  const choices = FILTERS[segment].map(value => ({ value, label: t(`catalog.filters.${value}`) }));

  return (
    <>
      <Toolbar>
        <SearchField label={t(`catalog.${segment}.search`)} onSearch={setQ} />
        <ChipChoices label={t('catalog.show')} choices={choices} value={filter} onChange={choose} />
      </Toolbar>
      {isProducts ? (
        <PagedList
          key={filter}
          list={products}
          empty={empty}
          renderRow={item => (
            <ProductRow
              product={item}
              onCount={() => setCounting(item)}
              onPress={() => navigation.navigate('ProductEditor', { productId: item.id })}
            />
          )}
        />
      ) : (
        <PagedList
          key={filter}
          list={services}
          empty={empty}
          renderRow={item => <ServiceRow service={item} onPress={() => navigation.navigate('ServiceEditor', { serviceId: item.id })} />}
        />
      )}
      {counting && <StockSheet listed={counting} onClose={() => setCounting(null)} />}
    </>
  );
}

export default function CatalogScreen(props: TabProps<'Catalog'>): ReactElement {
  const segment = props.route.params?.segment ?? 'products';
  const tabs = SEGMENTS.map(value => ({ value, label: t(`catalog.${value}.title`) }));
  const top = (
    <FilterTabs tabs={tabs} value={segment} onChange={next => props.navigation.setParams({ segment: next, lowStock: undefined })} />
  );
  return (
    <Screen scroll={false} top={top}>
      <Segment key={segment} {...props} />
    </Screen>
  );
}
