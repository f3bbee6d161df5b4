import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useShop } from '../../contexts/shop';
import { rateLabel } from '../../utils/sumWords';
import { useField, type FieldProps } from './FieldFrame';
import { LabelledChips } from './LabelledChips';

type Props<T extends FieldValues> = Pick<FieldProps<T>, 'control' | 'name'> & { label?: string };

/** Shows only where the store has rates to choose from. The form holds null for the first. */
export function TaxRateField<T extends FieldValues>({ control, name, label = t('tax.rate') }: Props<T>): ReactElement | null {
  const { mode, rates } = useShop().tax;
  const field = useField({ control, name });
  // An error keeps it in view: the chosen rate may just have been removed on another phone.
  if ((mode === 'none' || rates.length < 2) && !field.error) return null;
  const choices = rates.map((rate, index) => ({ value: index === 0 ? null : rate.id, label: rateLabel(rate) }));
  const value: string | null = field.value === rates[0]?.id ? null : (field.value ?? null);
  return <LabelledChips {...field} label={label} choices={choices} value={value} />;
}
