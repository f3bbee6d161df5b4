import { isPausedAt } from '@storefront/core/rules/orders/pause';
import { storeDay, storeInstant } from '@storefront/core/rules/time/calendar';
import { addDays } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Hint } from '../../../components/Copy';
import { DateField } from '../../../components/form/DateFields';
import { LabelledChips } from '../../../components/form/LabelledChips';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import { useFormats, useShop } from '../../../contexts/shop';
import { useStoreEdit } from '../../../hooks/data/useStoreEdit';
import { useStoreForm } from '../../../hooks/forms/useStoreForm';
import { useStoreDay } from '../../../hooks/ui/useClock';
import { dayAndTime } from '../../../utils/dueWords';

const MINUTES = { halfHour: 30, hour: 60 };
const LENGTHS = ['asItIs', 'halfHour', 'hour', 'today', 'untilDay'] as const;

// Where the clocks go forward at midnight, that day starts at one.
const startOf = (day: string, zone: string): string | null => storeInstant(day, '00:00', zone) ?? storeInstant(day, '01:00', zone);

export function PauseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const formats = useFormats();
  const store = useShop();
  const { today } = useStoreDay();
  const edit = useStoreEdit();
  const [running] = useState(() => (isPausedAt(store, new Date().toISOString()) ? store : null));
  const [length, setLength] = useState<(typeof LENGTHS)[number]>(running ? 'asItIs' : 'halfHour');
  const { form } = useStoreForm(({ pauseMessage }) => ({ day: null as string | null, message: pauseMessage ?? '' }));
  const { control } = form;
  const day = useWatch({ control, name: 'day' });

  function end(now = new Date()): string | null {
    if (length === 'asItIs') return store.pausedUntil;
    if (length === 'halfHour' || length === 'hour') return new Date(now.getTime() + MINUTES[length] * 60_000).toISOString();
    if (length === 'today') return startOf(addDays(storeDay(now.toISOString(), store.timeZone), 1), store.timeZone);
    return day && day > today ? startOf(day, store.timeZone) : null;
  }
  const save = form.handleSubmit(async ({ message }) => {
    if ((await edit.run({ body: { pausedUntil: end(), pauseMessage: message } })).ok) onClose();
  });

  const ending = end();
  const resumes = ending ? t('pause.resumes', { time: dayAndTime(ending, formats) }) : undefined;
  const choices = LENGTHS.slice(running ? 0 : 1).map(value => ({ value, label: t(`pause.lengths.${value}`) }));
  return (
    <Sheet
      title={t('pause.title')}
      dirty={!!form.formState.dirtyFields.message}
      onClose={onClose}
      footer={form.clash ?? <Button label={running ? t('common.save') : t('pause.start')} progress={edit} onPress={() => void save()} />}
    >
      <LabelledChips
        label={t('pause.length')}
        hint={length === 'untilDay' ? undefined : resumes}
        choices={choices}
        value={length}
        onChange={setLength}
      />
      {length === 'untilDay' && (
        <DateField
          control={control}
          name="day"
          label={t('pause.day')}
          hint={resumes}
          earliest={addDays(today, 1)}
          check={chosen => (chosen > today ? undefined : t('pause.dayPassed'))}
        />
      )}
      <TextField control={control} name="message" kind="note" optional label={t('pause.message')} />
      <Hint>{t('pause.effect')}</Hint>
    </Sheet>
  );
}
