import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { ChipChoices } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';

interface Reason {
  text: string;
  /** True for a reason that was typed, not picked. Only then does closing its sheet ask first. */
  isTyped: boolean;
  field: ReactElement;
}

type Input = { hint: string; optional?: boolean; multiline?: boolean };

/** A form's reason, which is picked from the usual ones or typed. */
export function useReasonField<T extends { reason: string }>(form: UseFormReturn<T>, usual: string[], input: Input): Reason {
  // react-hook-form cannot type a part of a form.
  const { control, setValue } = form as unknown as UseFormReturn<{ reason: string }>;
  const text = useWatch({ control, name: 'reason' }).trim();
  const choices = usual.map(label => ({ value: label, label }));
  const pick = (reason: string): void => setValue('reason', reason, { shouldValidate: true });
  const field = (
    <>
      <ChipChoices label={t('orders.close.commonReasons')} choices={choices} value={text} onChange={pick} />
      <TextField control={control} name="reason" kind="note" multiline={false} label={t('orders.close.reason')} {...input} />
    </>
  );
  return { text, isTyped: text !== '' && !usual.includes(text), field };
}
