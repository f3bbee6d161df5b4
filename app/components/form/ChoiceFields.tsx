import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useShop } from '../../contexts/shop';
import { rateLabel } from '../../utils/sumWords';
import type { Choice } from '../Chip';
import { Dropdown } from '../Dropdown';
import { SwitchRow } from '../SwitchRow';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';
import { LabelledChips } from './LabelledChips';

export function SwitchField<T extends FieldValues>({ control, name, label, hint }: Omit<FieldProps<T>, 'optional'>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} hint={hint} value={Boolean(field.value)} onChange={field.onChange} />;
}

interface ChoiceProps<T extends FieldValues> extends FieldProps<T> {
  choices: readonly Choice<string>[];
}

/** One of a list. The form holds the choice's value, or '' while there is none. */
export function ChoiceField<T extends FieldValues>({ control, name, choices, ...frame }: ChoiceProps<T>): ReactElement {
  const { value, onChange, ...problem } = useField({ control, name, rules: { required: !frame.optional && t('common.field.unchosen') } });
  const offered = !value || frame.optional ? [{ value: '', label: t('common.choose') }, ...choices] : choices;
  return (
    <FieldFrame {...frame} {...problem}>
      <Dropdown label={frame.label} choices={offered} value={value ?? ''} onChange={onChange} invalid={!!problem.error} />
    </FieldFrame>
  );
}

type RateProps<T extends FieldValues> = Pick<FieldProps<T>, 'control' | 'name'> & { label?: string };

/** Shows only where the store has rates to choose from. The form holds null for the first. */
export function TaxRateField<T extends FieldValues>({ control, name, label = t('tax.rate') }: RateProps<T>): ReactElement | null {
  const { mode, rates } = useShop().tax;
  const field = useField({ control, name });
  // An error keeps it in view: the chosen rate may just have been removed on another phone.
  if ((mode === 'none' || rates.length < 2) && !field.error) return null;
  const choices = rates.map((rate, index) => ({ value: index === 0 ? null : rate.id, label: rateLabel(rate) }));
  const value: string | null = field.value === rates[0]?.id ? null : (field.value ?? null);
  return <LabelledChips {...field} label={label} choices={choices} value={value} />;
}

const HOUR = 60;
const DAY = 24 * HOUR;
const HOURS = [0, 0.25, 0.5, 0.75, 1, 2, 3, 4, 6, 12].map(hours => hours * HOUR);
const DAYS = [1, 2, 3, 4, 5, 7, 10, 14, 21, 28].map(days => days * DAY);

function noticeLabel(minutes: number): string {
  if (minutes === 0) return t('ordering.noNotice');
  if (minutes % DAY === 0) return t('common.days', { count: minutes / DAY });
  return minutes % HOUR === 0 ? t('common.hours', { count: minutes / HOUR }) : t('common.minutes', { count: minutes });
}

/** How far ahead buyers must order. The form holds minutes. A value that was set through the API is offered too. */
export function NoticeField<T extends FieldValues>({ control, name, hint }: Omit<FieldProps<T>, 'label'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const chosen: number = field.value ?? 0;
  const choices = [...new Set([...HOURS, ...DAYS, chosen])]
    .sort((a, b) => a - b)
    .map(minutes => ({ value: String(minutes), label: noticeLabel(minutes) }));
  return (
    <FieldFrame label={t('ordering.notice')} hint={hint} error={fieldState.error?.message}>
      <Dropdown label={t('ordering.notice')} choices={choices} value={String(chosen)} onChange={value => field.onChange(Number(value))} />
    </FieldFrame>
  );
}
