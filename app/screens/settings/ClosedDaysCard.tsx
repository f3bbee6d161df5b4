import { LIMITS } from '@storefront/core/rules/limits';
import { addDays, daysBetween } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Copy, Hint } from '../../components/Copy';
import { DateField } from '../../components/form/DateFields';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { useFormats } from '../../contexts/shop';
import { useStoreDay } from '../../hooks/ui/useClock';

export interface ClosedDaysValues extends Record<'closedFrom' | 'closedUntil', string | null> {
  closedDays: string[];
}

/** The closed days, with those that are typed and not yet added. */
export function allClosedDays({ closedDays, closedFrom, closedUntil }: ClosedDaysValues): string[] {
  if (!closedFrom) return closedDays;
  const typed = Array.from({ length: daysBetween(closedFrom, closedUntil ?? closedFrom) + 1 }, (_, count) => addDays(closedFrom, count));
  return [...new Set([...closedDays, ...typed])].sort();
}

/** Days in a row are shown as one stretch, such as a holiday. */
function stretchesOf(days: string[]): { first: string; last: string }[] {
  const stretches: { first: string; last: string }[] = [];
  for (const day of [...days].sort()) {
    const latest = stretches.at(-1);
    if (latest?.last === addDays(day, -1)) latest.last = day;
    else stretches.push({ first: day, last: day });
  }
  return stretches;
}

/** It needs a `FormProvider` whose values hold `ClosedDaysValues`. */
export function ClosedDaysCard(): ReactElement {
  const formats = useFormats();
  const { today } = useStoreDay();
  const { control, getValues, setValue, setError, trigger } = useFormContext<ClosedDaysValues>();
  const { field } = useController({ control, name: 'closedDays' });

  function checkLastDay(last: string): string | undefined {
    const first = getValues('closedFrom');
    if (!first || last < first) return t('ordering.beforeFirstDay');
    if (field.value.length + daysBetween(first, last) >= LIMITS.closedDays) return t('ordering.tooManyDays', { most: LIMITS.closedDays });
  }
  const checkFirstDay = (first: string): string | undefined => (first < today ? t('ordering.dayPassed') : checkLastDay(first));
  async function add(): Promise<void> {
    if (!(await trigger(['closedFrom', 'closedUntil']))) return;
    if (!getValues('closedFrom')) return setError('closedFrom', { message: t('common.field.required') });
    field.onChange(allClosedDays(getValues()));
    for (const name of ['closedFrom', 'closedUntil'] as const) setValue(name, null, { shouldDirty: true });
  }

  return (
    <Card title={t('ordering.closedDays')}>
      <Hint>{t('ordering.closedDaysHint')}</Hint>
      {stretchesOf(field.value).map(({ first, last }) => {
        const days = first === last ? formats.day(first) : t('ordering.dayRange', { first: formats.day(first), last: formats.day(last) });
        const reopen = (): void => field.onChange(field.value.filter(day => day < first || day > last));
        return (
          <Stack row key={first}>
            <Copy grow>{days}</Copy>
            <IconButton icon="delete-outline" color="muted" label={t('ordering.reopen', { days })} onPress={reopen} />
          </Stack>
        );
      })}
      <DateField optional control={control} name="closedFrom" label={t('ordering.closedFrom')} earliest={today} check={checkFirstDay} />
      <DateField optional control={control} name="closedUntil" label={t('ordering.closedUntil')} earliest={today} check={checkLastDay} />
      <Button kind="quiet" icon="add" label={t('ordering.addClosed')} onPress={() => void add()} />
    </Card>
  );
}
