import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../contexts/shop';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';

export interface CustomerDraft {
  name: string;
  phone: string | null;
  email: string | null;
  isBusiness: boolean;
}

export const BLANK_CUSTOMER: CustomerDraft = { name: '', phone: '', email: '', isBusiness: false };

export function CustomerFields({ control }: { control: Control<CustomerDraft> }): ReactElement {
  const { t } = useTranslation();
  const hint = useShop().audience === 'consumer' ? t('customers.businessUnused') : t('customers.businessHint');
  return (
    <>
      <TextField control={control} name="name" label={t('customers.name')} autoCapitalize="words" autoComplete="off" />
      <TextField control={control} name="phone" kind="phone" optional label={t('customers.phone')} autoComplete="off" />
      <TextField control={control} name="email" kind="email" optional label={t('customers.email')} autoComplete="off" />
      <SwitchField control={control} name="isBusiness" label={t('customers.business')} hint={hint} />
    </>
  );
}
