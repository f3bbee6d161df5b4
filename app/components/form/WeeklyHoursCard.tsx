import { LIMITS } from '@storefront/core/rules/limits';
import { clockTimeAt, minutesIntoDay, readClockTime, readClosingTime } from '@storefront/core/rules/time/clockTime';
import { addDays } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import { Fragment, type ReactElement } from 'react';
import { useController, useFieldArray, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormats, useShop } from '../../contexts/shop';
import { useLargeText } from '../../hooks/ui/useLayout';
import { SPACE } from '../../utils/theme';
import { zoneLabel } from '../../utils/timeZones';
import type { Hours } from '../../utils/weeklyHours';
import { Button } from '../Button';
import { Card, Divider } from '../Card';
import { Chip } from '../Chip';
import { Hint } from '../Copy';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { SELECT_ON_FOCUS } from '../selectOnFocus';
import { Stack } from '../Stack';
import { FieldFrame } from './FieldFrame';
import { NumericField } from './NumberFields';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const DAY = 24 * 60;
const BARE_HOUR = /^[1-9]([:.,h]\d\d)?$/;
const A_SUNDAY = '2023-01-01';
/** Each group of hours can hold a slot for every weekday. */
const MOST_GROUPS = Math.floor(LIMITS.slots / 7);

interface HoursValues {
  hours: Hours[];
  /** A service's length, which each stretch of hours must hold. */
  durationMin?: number | null;
}

interface GroupProps {
  form: UseFormReturn<HoursValues>;
  index: number;
  onRemove: () => void;
}

/** Some weekdays, and the times that they share. Each time is said back as it was understood. */
function HoursFields({ form: { control, getValues }, index, onRemove }: GroupProps): ReactElement {
  const { calendar, timeOfDay } = useFormats();
  const [start, end] = useWatch({ control, name: [`hours.${index}.start`, `hours.${index}.end`] });
  const sideBySide = !useLargeText();
  const validate = (chosen: number[]): string | undefined => (chosen.length > 0 ? undefined : t('services.hours.noDays'));
  const { field: days, fieldState, formState } = useController({ control, name: `hours.${index}.weekdays`, rules: { validate } });

  const toggle = (weekday: number): void =>
    days.onChange(days.value.includes(weekday) ? days.value.filter(other => other !== weekday) : [...days.value, weekday].sort());
  const minutesBy = (readTime: typeof readClockTime) => (text: string) => {
    const time = readTime(text);
    return time ? minutesIntoDay(time) : t('services.hours.notATime');
  };
  const understood = (minutes: number | null): string | undefined => (Number.isFinite(minutes) ? timeOfDay(Number(minutes)) : undefined);
  const checkEnd = (closes: number, typed: string): string | undefined => {
    const opens = getValues(`hours.${index}.start`) ?? NaN;
    const minutes = getValues('durationMin') ?? 0;
    if (closes === opens) return t('services.hours.noLength');
    // "9 to 5" means the afternoon far more often than the next morning, so it is never guessed.
    if (closes < opens && opens < closes + DAY / 2 && BARE_HOUR.test(typed.trim())) return t('services.hours.whichHalf');
    const length = closes - opens + (closes < opens ? DAY : 0);
    return length < minutes ? t('services.hours.tooShort', { minutes }) : undefined;
  };
  const timeField = { control, write: clockTimeAt, autoCapitalize: 'none', autoCorrect: false, ...SELECT_ON_FOCUS } as const;

  return (
    <Stack role="group" aria-label={t('services.hours.group', { number: index + 1 })} style={styles.group}>
      <FieldFrame label={t('services.hours.days')} error={fieldState.error?.message} attempt={formState.submitCount}>
        <Stack row wrap gap="none" style={styles.days}>
          {WEEKDAYS.map(weekday => (
            <Chip
              key={weekday}
              label={calendar.weekday(addDays(A_SUNDAY, weekday))}
              selected={days.value.includes(weekday)}
              onPress={() => toggle(weekday)}
            />
          ))}
        </Stack>
      </FieldFrame>
      <Stack row={sideBySide} style={sideBySide && styles.times}>
        <Stack grow={sideBySide}>
          <NumericField
            {...timeField}
            name={`hours.${index}.start`}
            label={t('services.hours.from')}
            hint={understood(start)}
            read={minutesBy(readClockTime)}
          />
        </Stack>
        <Stack grow={sideBySide}>
          <NumericField
            {...timeField}
            name={`hours.${index}.end`}
            label={t('services.hours.until')}
            hint={(end ?? NaN) < (start ?? NaN) ? t('services.hours.nextDay', { time: timeOfDay(Number(end)) }) : understood(end)}
            read={minutesBy(readClosingTime)}
            check={checkEnd}
          />
        </Stack>
        <Stack style={sideBySide && styles.remove}>
          <IconButton icon="delete-outline" color="muted" label={t('services.hours.remove', { number: index + 1 })} onPress={onRemove} />
        </Stack>
      </Stack>
    </Stack>
  );
}

interface Props<T extends HoursValues> {
  form: UseFormReturn<T>;
  title: string;
  /** Says what having no hours means. */
  whenEmpty: ReactElement;
}

export function WeeklyHoursCard<T extends HoursValues>({ form: wholeForm, title, whenEmpty }: Props<T>): ReactElement {
  // react-hook-form cannot type a part of a form.
  const form = wholeForm as unknown as UseFormReturn<HoursValues>;
  const { timeZone } = useShop();
  // `rules` registers the list itself, so that it follows the server even while it is empty.
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'hours', rules: {} });
  const problem = useFormState({ control: form.control, name: 'hours' }).errors.hours?.message;
  const add = (): void => append({ weekdays: [], start: null, end: null }, { shouldFocus: false });

  return (
    <Card title={title}>
      <Hint>{t('services.hours.zone', { zone: zoneLabel(timeZone) })}</Hint>
      {!!problem && <Notice tone="danger" message={problem} />}
      {fields.length === 0 && whenEmpty}
      {fields.map((field, index) => (
        <Fragment key={field.id}>
          <HoursFields form={form} index={index} onRemove={() => remove(index)} />
          <Divider />
        </Fragment>
      ))}
      {fields.length < MOST_GROUPS && <Button kind="quiet" icon="add" label={t('services.hours.add')} onPress={add} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: SPACE.sm },
  days: { columnGap: SPACE.sm },
  times: { alignItems: 'flex-start' },
  // Level with the boxes, below their labels.
  remove: { marginTop: 26 },
});
