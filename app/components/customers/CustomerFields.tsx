import type { ShopCustomer } from '@storefront/core/contract/customers';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useShop } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useSettled } from '../../hooks/forms/useSettled';
import { SmallButton } from '../Button';
import { SwitchField } from '../form/ChoiceFields';
import { TextField } from '../form/TextField';
import { Notice } from '../Notice';

export const BLANK_CUSTOMER = { name: '', phone: '', email: '', address: '', taxNumber: '', isBusiness: false, taxExempt: false };
export type CustomerDraft = typeof BLANK_CUSTOMER;

export function CustomerFields({ control }: { control: Control<CustomerDraft> }): ReactElement {
  const { audience, tax, legalName } = useShop();
  // A shop with no tax has no use for these fields before its first invoice, which asks for its legal name.
  const saved = useFormState({ control }).defaultValues;
  const isInvoiced = Boolean(tax.mode !== 'none' || legalName || saved?.address || saved?.taxNumber);
  const hint = audience === 'consumer' ? t('customers.businessUnused') : t('customers.businessHint');
  return (
    <>
      <TextField control={control} name="name" label={t('customers.name')} autoCapitalize="words" autoComplete="off" />
      <TextField control={control} name="phone" kind="phone" optional label={t('customers.phone')} autoComplete="off" />
      <TextField control={control} name="email" kind="email" optional label={t('customers.email')} autoComplete="off" />
      {isInvoiced && (
        <>
          <TextField control={control} name="address" kind="note" most={LIMITS.address} optional label={t('invoices.buyerAddress')} />
          <TextField control={control} name="taxNumber" kind="code" optional label={t('invoices.page.taxNumber')} />
        </>
      )}
      <SwitchField control={control} name="isBusiness" label={t('customers.business')} hint={hint} />
      {tax.mode === 'added' && <SwitchField control={control} name="taxExempt" label={t('tax.exempt')} hint={t('tax.exemptHint')} />}
    </>
  );
}

const contactLine = ({ name, phone, email }: ShopCustomer): string => [name, phone, email].filter(Boolean).join(' · ');

interface LookalikesProps {
  control: Control<CustomerDraft>;
  /** The record that is being edited. */
  except?: string;
  action: string;
  onPick: (customer: ShopCustomer) => void;
}

/** Offers the saved customers who may be the one in the form. */
export function Lookalikes({ control, except, action, onPick }: LookalikesProps): ReactNode {
  const typed = useWatch({ control });
  const [name, phone, email] = [useSettled(typed.name ?? ''), useSettled(typed.phone ?? ''), useSettled(typed.email ?? '')];
  const { data } = useRead('GET /stores/:id/customers-like', {
    query: { name, phone, email, except },
    enabled: name + phone + email !== '',
    fresh: true,
  });
  const title = t(except ? 'customers.samePerson' : 'customers.lookalike');
  return data?.items.map(customer => (
    <Notice key={customer.id} icon="person" title={title} message={contactLine(customer)}>
      <SmallButton label={action} onPress={() => onPick(customer)} />
    </Notice>
  ));
}
