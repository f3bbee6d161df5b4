import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useFormats } from '../contexts/shop';
import { ROW, SIZE, SPACE, usePalette } from '../utils/theme';
import { Button } from './Button';
import { Copy } from './Copy';
import { FieldBox } from './FieldBox';
import { Icon } from './Icon';
import { CloseButton } from './IconButton';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

export interface DateInputProps {
  label: string;
  /** YYYY-MM-DD. It is null while blank, and '' while a browser's field is half typed. */
  value: string | null;
  onChange: (day: string | null) => void;
  /** The first day on offer. */
  earliest?: string;
  clearable?: boolean;
  invalid?: boolean;
}

// The picker works on the phone's clock. Noon is on the same day whatever daylight saving does.
const noonOf = (day: string): Date => new Date(`${day}T12:00:00`);
const dayOf = (date: Date): string => new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

/** A calendar day, from the platform's own picker. */
export function DateInput({ label, value, onChange, earliest, clearable, invalid }: DateInputProps): ReactElement {
  const colors = usePalette();
  const formats = useFormats();
  /** The day that the iPhone's open picker shows. */
  const [shown, setShown] = useState<Date | null>(null);
  const text = value ? formats.day(value) : t('common.choose');

  const close = (): void => setShown(null);
  const choose = (date: Date): void => {
    close();
    onChange(dayOf(date));
  };
  const minimumDate = earliest ? new Date(`${earliest}T00:00:00`) : undefined;
  const open = (): void => {
    Keyboard.dismiss();
    const today = dayOf(new Date());
    const first = noonOf(value || (earliest && earliest > today ? earliest : today));
    // As a component, Android's dialog would be opened again at each render, and jump back to this day.
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ value: first, minimumDate, onValueChange: (_, date) => choose(date) });
    else setShown(first);
  };

  return (
    <FieldBox invalid={invalid}>
      <Tappable aria-label={label} aria-valuetext={text} onPress={open} style={styles.day}>
        <Icon name="event" size={20} />
        <Copy color={value ? 'text' : 'muted'}>{text}</Copy>
      </Tappable>
      {clearable && !!value && <CloseButton label={t('common.clear', { label })} onPress={() => onChange(null)} />}
      {shown && (
        <Sheet title={label} onClose={close} footer={<Button label={t('common.done')} onPress={() => choose(shown)} />}>
          <DateTimePicker
            display="inline"
            value={shown}
            minimumDate={minimumDate}
            accentColor={colors.primary}
            onValueChange={(_, date) => setShown(date)}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  day: { ...ROW, flex: 1, minHeight: SIZE.control - 2, gap: SPACE.sm, paddingHorizontal: 12 },
  calendar: { alignSelf: 'center' },
});
