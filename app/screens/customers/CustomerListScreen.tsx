import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { CustomerRow } from '../../components/customers/CustomerRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchStrip } from '../../components/SearchField';
import { useHeaderButtons } from '../../hooks/ui/useHeader';
import { usePagedList } from '../../hooks/data/usePagedList';
import type { StackProps } from '../../navigation/routes';
import { ImportContactButton } from './ImportContactButton';

export default function CustomerListScreen({ navigation }: StackProps<'Customers'>): ReactElement {
  const [q, setQ] = useState('');
  const list = usePagedList('GET /stores/:id/customers', { query: { q } });
  const add = { label: t('customers.add'), onPress: () => navigation.navigate('CustomerEditor') };
  useHeaderButtons([{ icon: 'add', ...add }]);

  return (
    <Screen scroll={false}>
      <SearchStrip label={t('customers.search')} onSearch={setQ}>
        <ImportContactButton onPick={contact => navigation.navigate('CustomerEditor', { contact })} />
      </SearchStrip>
      <PagedList
        list={list}
        renderRow={customer => (
          <CustomerRow customer={customer} onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })} />
        )}
        empty={{ icon: 'people', title: t('customers.emptyTitle'), message: t('customers.emptyMessage'), action: add }}
      />
    </Screen>
  );
}
