import { matchesSearch, searchTermsOf, searchTextOf } from '@storefront/core/rules/text/search';
import type { TillCart } from '@storefront/core/rules/till/tillBill';
import { t } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { CustomerPickerSheet } from '../../components/customers/CustomerPickerSheet';
import { EmptyState } from '../../components/EmptyState';
import { LongList } from '../../components/LongList';
import { ListRow } from '../../components/ListRow';
import { SearchStrip } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useTill } from '../../contexts/till';
import { useOnline } from '../../hooks/data/useOnline';

interface Props {
  onPick: (customer: NonNullable<TillCart['customer']>) => void;
  onClose: () => void;
}

function SavedCustomerSheet({ onPick, onClose }: Props): ReactElement {
  const { catalog } = useTill();
  const [search, setSearch] = useState('');
  const everyone = useMemo(() => {
    const keyed = (catalog.state.getState().copy?.customers ?? []).map(customer => ({ ...customer, key: searchTextOf([customer.name]) }));
    return keyed.sort((a, b) => (a.key < b.key ? -1 : 1));
  }, [catalog]);
  const terms = searchTermsOf(search);
  const shown = everyone.filter(({ key }) => matchesSearch(key, terms));

  return (
    <Sheet title={t('customers.pick')} scroll={false} onClose={onClose}>
      <SearchStrip label={t('pos.searchByName')} onSearch={setSearch} />
      <LongList
        data={shown}
        renderItem={({ item }) => <ListRow icon={item.isBusiness ? 'business' : 'person'} title={item.name} onPress={() => onPick(item)} />}
        ListEmptyComponent={<EmptyState icon="people" title={search ? t('common.noMatches', { search }) : t('customers.emptyTitle')} />}
      />
    </Sheet>
  );
}

/** The usual picker, or with no signal the names that the till has saved. */
export function TillCustomerSheet({ onPick, onClose }: Props): ReactElement {
  // Decided when the sheet opens, so that a brief loss of signal does not swap the form while it is being typed in.
  const [wasOnline] = useState(useOnline());
  const Picker = wasOnline ? CustomerPickerSheet : SavedCustomerSheet;
  const pick: Props['onPick'] = ({ id, name }) => {
    onClose();
    onPick({ id, name });
  };
  return <Picker onPick={pick} onClose={onClose} />;
}
