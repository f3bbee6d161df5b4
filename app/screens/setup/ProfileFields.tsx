import { currencyChoices } from '@storefront/core/rules/money/amounts';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';

const AUDIENCES = ['consumer', 'business', 'both'] as const;

/** The store's name, category, currency and audience, in the form above it. */
export function ProfileFields(): ReactElement {
  const { control, formState } = useFormContext<Record<'name' | 'category' | 'currency' | 'audience', string>>();
  const offered: string[] = Object.values(t('setup.categories', { returnObjects: true }));
  // A category is free text in the API, so a store may have one that the list lacks.
  const categories = new Set([...offered, formState.defaultValues?.category ?? ''].filter(Boolean));
  const currencies = currencyChoices(formState.defaultValues?.currency).map(({ code, name }) => ({
    value: code,
    label: `${code} · ${name}`,
  }));

  return (
    <>
      <TextField control={control} name="name" label={t('setup.name')} autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="category"
        label={t('setup.category')}
        choices={[...categories].map(label => ({ value: label, label }))}
      />
      <ChoiceField control={control} name="currency" label={t('setup.currency')} hint={t('setup.currencyHint')} choices={currencies} />
      <ChoiceField
        control={control}
        name="audience"
        label={t('setup.audience')}
        hint={t('setup.audienceHint')}
        choices={AUDIENCES.map(value => ({ value, label: t(`setup.audiences.${value}`) }))}
      />
    </>
  );
}
