import type { ShopCustomer } from '@storefront/core/contract/customers';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { usePagedList } from '../../hooks/data/usePagedList';
import { useSettled } from '../../hooks/forms/useSettled';
import { NO_CUSTOMER, type CustomerValues } from '../../utils/customerValues';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { TextField } from '../form/TextField';
import { CloseButton, IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Stack } from '../Stack';
import { StatusPill } from '../StatusPill';
import { CustomerPickerSheet } from './CustomerPickerSheet';

const SUGGESTIONS = 3;

const reachedBy = ({ phone, email }: ShopCustomer): string | undefined => phone ?? email ?? undefined;

/** Offers the saved customers that match what is typed, so that a regular is not entered twice. */
function Suggestions({ typed, onPick }: { typed: string; onPick: (customer: ShopCustomer) => void }): ReactElement | null {
  const q = useSettled(typed.trim().slice(0, 60));
  const enabled = q.length >= 2;
  const { data } = usePagedList('GET /stores/:id/customers', { query: { q, limit: SUGGESTIONS }, enabled });
  if (!enabled || !data?.length) return null;
  return (
    <Stack row wrap gap="xs" role="group" aria-label={t('newOrder.savedCustomers')}>
      {data.map(customer => (
        <Chip
          key={customer.id}
          icon={customer.isBusiness ? 'business' : 'person'}
          label={[customer.name, reachedBy(customer)].filter(Boolean).join(' · ')}
          onPress={() => onPick(customer)}
        />
      ))}
    </Stack>
  );
}

/** A saved customer, or a new one's name and phone. It needs a `FormProvider` whose values hold `CustomerValues`. */
export function CustomerEntry(): ReactElement {
  const { control, setValue, clearErrors } = useFormContext<CustomerValues>();
  const { saved, name, phone } = useWatch({ control, name: 'customer' });
  const [browsing, setBrowsing] = useState(false);

  const pick = (customer: ShopCustomer | null): void => {
    setValue('customer', { ...NO_CUSTOMER, saved: customer }, { shouldDirty: true });
    clearErrors('customer');
    setBrowsing(false);
  };

  if (saved) {
    const clear = <CloseButton label={t('newOrder.otherCustomer')} onPress={() => pick(null)} />;
    return (
      <Card rows title={t('newOrder.customer')}>
        <ListRow icon={saved.isBusiness ? 'business' : 'person'} title={saved.name} subtitle={reachedBy(saved)} trailing={clear}>
          {saved.isBusiness && <StatusPill tone="info" label={t('customers.business')} />}
        </ListRow>
      </Card>
    );
  }
  const browse = <IconButton icon="person-search" label={t('newOrder.findCustomer')} onPress={() => setBrowsing(true)} />;
  return (
    <Card title={t('newOrder.customer')}>
      <TextField control={control} name="customer.name" label={t('customers.name')} autoCapitalize="words" trailing={browse} />
      <Suggestions typed={name} onPick={pick} />
      <TextField control={control} name="customer.phone" label={t('customers.phone')} kind="phone" optional />
      <Suggestions typed={phone} onPick={pick} />
      {browsing && <CustomerPickerSheet onPick={pick} onClose={() => setBrowsing(false)} />}
    </Card>
  );
}
