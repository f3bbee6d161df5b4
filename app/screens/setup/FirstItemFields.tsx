import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ChipChoices } from '../../components/Chip';
import { CurrencyAmountField } from '../../components/form/AmountField';
import { TextField } from '../../components/form/TextField';
import { DurationField, WholeNumberField } from '../../components/form/WholeNumberField';
import type { SetupValues } from './useStoreSetup';

const KINDS = ['product', 'service'] as const;

export function FirstItemFields(): ReactElement {
  const { control, setValue } = useFormContext<SetupValues>();
  const [kind, currency] = useWatch({ control, name: ['item.kind', 'currency'] });
  return (
    <>
      <ChipChoices
        label={t('setup.kind')}
        choices={KINDS.map(value => ({ value, label: t(`setup.${value}`) }))}
        value={kind}
        onChange={chosen => setValue('item.kind', chosen)}
      />
      <TextField control={control} name="item.name" label={t('setup.itemName')} />
      <CurrencyAmountField control={control} name="item.price" label={t('setup.price')} currency={currency} />
      {kind === 'product' ? (
        <WholeNumberField control={control} name="item.stock" label={t('setup.stock')} most={LIMITS.stock} />
      ) : (
        <DurationField control={control} name="item.durationMin" hint={t('setup.hoursHint')} />
      )}
    </>
  );
}
