import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useShop } from '../../contexts/shop';
import { rateLabel } from '../../utils/sumWords';
import type { FieldProps } from './FieldFrame';
import { LabelledChips } from './LabelledChips';

type Props<T extends FieldValues> = Pick<FieldProps<T>, 'control' | 'name'> & { label?: string };

/** Shows only where the store has rates to choose from. The form holds null for the first. */
export function TaxRateField<T extends FieldValues>({ control, name, label = t('tax.rate') }: Props<T>): ReactElement | null {
  const { mode, rates } = useShop().tax;
  const { field, fieldState, formState } = useController({ control, name });
  // An error keeps it in view: the chosen rate may just have been removed on another phone.
  if ((mode === 'none' || rates.length < 2) && !fieldState.error) return null;
  const choices = rates.map((rate, index) => ({ value: index === 0 ? null : rate.id, label: rateLabel(rate) }));
  const value: string | null = field.value === rates[0]?.id ? null : (field.value ?? null);
  return (
    <LabelledChips
      label={label}
      error={fieldState.error?.message}
      attempt={formState.submitCount}
      choices={choices}
      value={value}
      onChange={field.onChange}
    />
  );
}
