import { t } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ChipChoices } from '../../components/Chip';
import type { EmptyStateProps } from '../../components/EmptyState';
import { FilterTabs } from '../../components/FilterTabs';
import { PagedList } from '../../components/PagedList';
import { ProductList } from '../../components/products/ProductList';
import { useCategoryChips } from '../../components/products/useCategoryChips';
import { Screen } from '../../components/Screen';
import { SearchStrip } from '../../components/SearchField';
import { useHeaderButtons } from '../../hooks/ui/useHeader';
import { usePagedList } from '../../hooks/data/usePagedList';
import type { TabProps } from '../../navigation/routes';
import { pickSpreadsheet, type PickedFile } from '../../services/device/pickSpreadsheet';
import { CatalogMenu } from './CatalogMenu';
import { ProductRow, ServiceRow } from './CatalogRows';
import { StockSheet } from './StockSheet';
import { useCatalogProducts, useCategoryNames, type ListedProduct } from './useCatalog';

const SEGMENTS = ['products', 'services'] as const;
const FILTERS = { products: ['all', 'lowStock', 'active', 'inactive'], services: ['all', 'active', 'inactive'] } as const;
const QUERIES = { all: {}, lowStock: { lowStock: true }, active: { active: true }, inactive: { active: false } };

type Segment = (typeof SEGMENTS)[number];
type Filter = keyof typeof QUERIES;

interface FinderProps {
  segment: Segment;
  filter: Filter;
  onFilter: (filter: Filter) => void;
  onSearch: (text: string) => void;
  children?: ReactNode;
}

function Finder({ segment, filter, onFilter, onSearch, children }: FinderProps): ReactElement {
  const choices = FILTERS[segment].map(value => ({ value, label: t(`catalog.filters.${value}`) }));
  return (
    <SearchStrip label={t(`catalog.${segment}.search`)} onSearch={onSearch}>
      <ChipChoices label={t('catalog.show')} choices={choices} value={filter} onChange={onFilter} />
      {children}
    </SearchStrip>
  );
}

const emptyWords = (segment: Segment, filter: Filter): Pick<EmptyStateProps, 'title' | 'message'> =>
  filter === 'all'
    ? { title: t(`catalog.${segment}.emptyTitle`), message: t(`catalog.${segment}.emptyMessage`) }
    : { title: t(`catalog.noneFor.${filter}`) };

function Products({ navigation, route }: TabProps<'Catalog'>): ReactElement {
  const [q, setQ] = useState('');
  const [chosen, setChosen] = useState<Filter>('all');
  const [category, chips] = useCategoryChips(useCategoryNames());
  const [counting, setCounting] = useState<ListedProduct | null>(null);
  const [menu, setMenu] = useState<{ file?: PickedFile } | null>(null);
  // The low stock filter is a route param, because Home leads to it. It is for the whole shop, as Home's count is.
  const filter = route.params?.lowStock ? 'lowStock' : chosen;
  const choose = (next: Filter): void => {
    navigation.setParams({ lowStock: next === 'lowStock' || undefined });
    if (next !== 'lowStock') setChosen(next);
  };
  const list = useCatalogProducts({ q, category: filter === 'lowStock' ? undefined : category, ...QUERIES[filter] });

  const add = { label: t('catalog.products.add'), onPress: () => navigation.navigate('ProductEditor') };
  const pickFile = (): void => void pickSpreadsheet().then(file => file && setMenu({ file }));
  const otherAction =
    filter === 'all' ? ({ icon: 'upload-file', label: t('catalog.import.action'), onPress: pickFile } as const) : undefined;
  useHeaderButtons([
    { icon: 'add', ...add },
    { icon: 'more-vert', label: t('catalog.menu'), onPress: () => setMenu({}) },
  ]);

  return (
    <>
      <Finder segment="products" filter={filter} onFilter={choose} onSearch={setQ}>
        {filter !== 'lowStock' && chips}
      </Finder>
      <ProductList
        key={`${filter} ${category}`}
        list={list}
        startsOpen={filter === 'lowStock'}
        empty={{ icon: 'inventory-2', ...emptyWords('products', filter), action: add, otherAction }}
        renderProduct={(product, isVariant) => <ProductRow product={product} isVariant={isVariant} onCount={setCounting} />}
      />
      {counting && <StockSheet listed={counting} onClose={() => setCounting(null)} />}
      {menu && <CatalogMenu file={menu.file} onPickFile={pickFile} onClose={() => setMenu(null)} />}
    </>
  );
}

function Services({ navigation }: TabProps<'Catalog'>): ReactElement {
  const [q, setQ] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const list = usePagedList('GET /stores/:id/services', { query: { q, ...QUERIES[filter] } });
  const add = { label: t('catalog.services.add'), onPress: () => navigation.navigate('ServiceEditor') };
  useHeaderButtons([{ icon: 'add', ...add }]);
  return (
    <>
      <Finder segment="services" filter={filter} onFilter={setFilter} onSearch={setQ} />
      <PagedList
        key={filter}
        list={list}
        empty={{ icon: 'event-available', ...emptyWords('services', filter), action: add }}
        renderRow={item => <ServiceRow service={item} onPress={() => navigation.navigate('ServiceEditor', { serviceId: item.id })} />}
      />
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
      {segment === 'products' ? <Products {...props} /> : <Services {...props} />}
    </Screen>
  );
}
