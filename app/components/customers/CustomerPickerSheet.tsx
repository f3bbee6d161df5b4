import type { ShopCustomer } from '@storefront/core/contract/customers';
import { t } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { usePagedList } from '../../hooks/data/usePagedList';
import { useWrite } from '../../hooks/data/useWrite';
import { showFieldErrors } from '../../utils/failureReason';
import { Button } from '../Button';
import { PagedList } from '../PagedList';
import { SearchStrip } from '../SearchField';
import { Sheet } from '../Sheet';
import { BLANK_CUSTOMER, CustomerFields, Lookalikes } from './CustomerFields';
import { CustomerRow } from './CustomerRow';

/** What was searched for and not found is most likely the new customer's e-mail, phone or name. */
function draftFromSearch(search: string): { email: string } | { phone: string } | { name: string } {
  if (search.includes('@')) return { email: search };
  return /\p{L}/u.test(search) ? { name: search } : { phone: search };
}

interface Props {
  /** Called with a customer who was found or has just been added. Close the sheet in it. */
  onPick: (customer: ShopCustomer) => void;
  onClose: () => void;
  /** For a merge: this record is left out, and no new one can be added. */
  otherThan?: string;
}

export function CustomerPickerSheet({ onPick, onClose, otherThan }: Props): ReactElement {
  const [q, setQ] = useState('');
  const [adding, setAdding] = useState(false);
  const list = usePagedList('GET /stores/:id/customers', { query: { q } });
  const others = useMemo(() => list.data?.filter(({ id }) => id !== otherThan), [list.data, otherThan]);
  const form = useForm({ defaultValues: BLANK_CUSTOMER });
  const { isDirty } = form.formState;
  const add = useWrite('POST /stores/:id/customers', {
    refresh: ['/customers'],
    onDone: onPick,
    onRefused: refusal => showFieldErrors(form, refusal),
  });

  const startAdding = (): void => {
    form.reset({ ...BLANK_CUSTOMER, ...draftFromSearch(q) });
    setAdding(true);
  };

  if (adding) {
    const save = <Button label={t('common.save')} progress={add} onPress={form.handleSubmit(body => add.run({ body }))} />;
    return (
      <Sheet title={t('customers.new')} dirty={isDirty} onClose={onClose} footer={save}>
        <CustomerFields control={form.control} />
        <Lookalikes control={form.control} action={t('customers.useThem')} onPick={onPick} />
      </Sheet>
    );
  }
  const footer = !otherThan && <Button kind="secondary" icon="person-add" label={t('customers.add')} onPress={startAdding} />;
  return (
    <Sheet title={t('customers.pick')} scroll={false} onClose={onClose} footer={footer}>
      <SearchStrip label={t('customers.search')} onSearch={setQ} />
      <PagedList
        list={{ ...list, data: others }}
        renderRow={customer => <CustomerRow customer={customer} onPress={() => onPick(customer)} />}
        empty={{ icon: 'people', title: t(otherThan ? 'customers.noOthers' : 'customers.emptyTitle') }}
      />
    </Sheet>
  );
}
