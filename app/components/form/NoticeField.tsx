import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Dropdown } from '../Dropdown';
import { FieldFrame, type FieldProps } from './FieldFrame';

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
