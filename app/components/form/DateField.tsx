import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DateInput } from '../DateInput';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';

// A browser gives '' for half a date, and reads the year "27" as the year 27.
export const FIRST_PLAUSIBLE_DAY = '1900-01-01';

interface Props<T extends FieldValues> extends FieldProps<T> {
  earliest?: string;
  /** Returns what is wrong with the day, if anything. */
  check?: (day: string) => string | undefined;
}

/** The form holds YYYY-MM-DD, or null while the field is blank. */
export function DateField<T extends FieldValues>({ control, name, earliest, check, ...frame }: Props<T>): ReactElement {
  const validate = (day: string | null): string | undefined => {
    if (day === null) return frame.optional ? undefined : t('common.field.required');
    return day < FIRST_PLAUSIBLE_DAY ? t('common.field.notDate') : check?.(day);
  };
  const { error, attempt, ...field } = useField({ control, name, rules: { validate } });
  return (
    <FieldFrame {...frame} error={error} attempt={attempt}>
      <DateInput label={frame.label} {...field} earliest={earliest} clearable={frame.optional} invalid={!!error} />
    </FieldFrame>
  );
}
