import { isTooFarAhead } from '@storefront/core/rules/orders/orderTimes';
import { storeDay, storeInstant } from '@storefront/core/rules/time/calendar';
import { readClockTime } from '@storefront/core/rules/time/clockTime';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../contexts/shop';
import { useStoreDay } from '../../hooks/ui/useClock';
import { dayAndTime } from '../../utils/dueWords';
import type { StoreFormats } from '../../utils/formats';
import { DateInput } from '../DateInput';
import { InputBox } from '../InputBox';
import { Stack } from '../Stack';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';

// A browser gives '' for half a date, and reads the year "27" as the year 27.
const FIRST_PLAUSIBLE_DAY = '1900-01-01';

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

/** What the form holds: the day as `DateInput` gives it, and the time as typed. */
export interface DayTime {
  day: string | null;
  time: string;
}

export const NO_DAY_TIME: DayTime = { day: null, time: '' };

const EXAMPLE_MINUTES = 14 * 60 + 30;

/** The instant that was meant on the store's clock, or what is wrong. A blank field gives neither. */
export function readDayTime({ day, time }: DayTime, formats: StoreFormats): { instant?: string; problem?: string } {
  const now = new Date().toISOString();
  const example = { time: formats.timeOfDay(EXAMPLE_MINUTES) };
  if (day !== null && day < FIRST_PLAUSIBLE_DAY) return { problem: t('common.field.notDate') };
  if (day !== null && isTooFarAhead(day, now)) return { problem: t('due.field.tooFar') };
  if (time.trim() === '') return day === null ? {} : { problem: t('due.field.noTime', example) };
  const clock = readClockTime(time);
  if (!clock) return { problem: t('due.field.notTime', example) };
  const instant = storeInstant(day ?? storeDay(now, formats.timeZone), clock, formats.timeZone);
  if (!instant) return { problem: t('due.field.skipped') };
  return instant < now ? { problem: t('due.field.passed', { time: dayAndTime(instant, formats) }) } : { instant };
}

/** A day and a time that is still to come. It says how it read them, so that "3" is not taken for the afternoon. */
export function DayTimeField<T extends FieldValues>({ control, name, label, optional }: Omit<FieldProps<T>, 'hint'>): ReactElement {
  const formats = useFormats();
  const { today } = useStoreDay();
  const validate = (typed: DayTime): string | undefined => {
    const { instant, problem } = readDayTime(typed, formats);
    return problem ?? (instant || optional ? undefined : t('common.field.required'));
  };
  const { field, fieldState, formState } = useController({ control, name, rules: { validate } });
  const value: DayTime = field.value;
  const { instant } = readDayTime(value, formats);

  const reading = instant && dayAndTime(instant, formats);
  const isElsewhere = Intl.DateTimeFormat().resolvedOptions().timeZone !== formats.timeZone;
  const understood = reading && isElsewhere ? t('due.field.elsewhere', { time: reading }) : reading;
  const hint = understood ?? (value.day === null ? t('due.field.hint') : undefined);
  return (
    <FieldFrame label={label} optional={optional} hint={hint} error={fieldState.error?.message} attempt={formState.submitCount}>
      <Stack row wrap>
        <View style={styles.day}>
          <DateInput
            clearable
            label={t('due.field.day', { label })}
            value={value.day}
            earliest={today}
            invalid={fieldState.invalid}
            onChange={day => field.onChange({ ...value, day })}
          />
        </View>
        <View style={styles.time}>
          <InputBox
            ref={field.ref}
            aria-label={t('due.field.time', { label })}
            placeholder={t('due.field.example', { time: formats.timeOfDay(EXAMPLE_MINUTES) })}
            autoCapitalize="none"
            autoCorrect={false}
            value={value.time}
            invalid={fieldState.invalid}
            onChangeText={time => field.onChange({ ...value, time })}
          />
        </View>
      </Stack>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ day: { flexGrow: 3, flexBasis: 176 }, time: { flexGrow: 2, flexBasis: 128 } });
