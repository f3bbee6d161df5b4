import { LIMITS } from '@storefront/core/rules/limits';
import { plainDigits } from '@storefront/core/rules/money/amounts';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './FieldFrame';
import { NumericField, type NumericProps } from './NumericField';

type Props<T extends FieldValues> = NumericProps<T> & { least?: number; most: number };

/** The form holds a number, or null while the field is blank. */
export function WholeNumberField<T extends FieldValues>({ least = 0, most, ...field }: Props<T>): ReactElement {
  const read = (text: string): number | string => {
    const typed = plainDigits(text).replace(/\s/g, '').toLowerCase();
    // People type the unit too, as in "10%" or "500 g".
    const digits = field.unit && typed.endsWith(field.unit) ? typed.slice(0, -field.unit.length) : typed;
    if (digits === '') return t('common.field.required');
    if (field.unit && /^[\d.,]+\p{L}+$/u.test(digits)) return t('common.field.otherUnit', { unit: field.unit });
    if (!/^-?\d+$/.test(digits)) return t('common.field.notWhole');
    const value = Number(digits);
    if (value < least) return t('common.field.tooSmall', { least });
    return value > most ? t('common.field.tooLarge', { most }) : value;
  };
  return <NumericField inputMode="numeric" {...field} read={read} write={String} />;
}

/** How long a service takes, in minutes. */
export function DurationField<T extends FieldValues>(field: Omit<FieldProps<T>, 'label'>): ReactElement {
  const range = { least: LIMITS.minDuration, most: LIMITS.maxDuration };
  return <WholeNumberField label={t('services.duration')} unit={t('services.minutesUnit')} {...range} {...field} />;
}
