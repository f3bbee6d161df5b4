import type { ShopCustomer } from '@storefront/core/contract/customers';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useFormats } from '../../contexts/shop';
import { CardRow } from '../ListRow';
import { StatusPill } from '../StatusPill';

export function CustomerRow({ customer, onPress }: { customer: ShopCustomer; onPress: () => void }): ReactElement {
  const { name, phone, email, isBusiness, owes } = customer;
  const { money } = useFormats();
  return (
    <CardRow icon={isBusiness ? 'business' : 'person'} title={name} subtitle={phone ?? email ?? undefined} onPress={onPress}>
      {isBusiness && <StatusPill tone="info" label={t('customers.business')} />}
      {owes > 0 && <StatusPill tone="warning" label={t('takings.owesAmount', { amount: money(owes) })} />}
    </CardRow>
  );
}
