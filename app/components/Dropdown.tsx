import { Picker } from '@react-native-picker/picker';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { FONT, RADIUS, SIZE, SPACE, themedStyles, usePalette } from '../utils/theme';
import { Button } from './Button';
import type { Choice } from './Chip';
import { FieldBox, PickerBox } from './FieldBox';
import { Sheet } from './Sheet';

interface Props {
  label: string;
  choices: readonly Choice<string>[];
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
}

/** The platform's own picker. On iOS that is a tall wheel, so there it opens in a sheet. */
export function Dropdown({ label, choices, value, onChange, invalid }: Props): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const [isOpen, setOpen] = useState(false);
  const picker = (
    <Picker
      // On phones the picker drops `aria-label`.
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={chosen => onChange(chosen)}
      dropdownIconColor={colors.muted}
      itemStyle={styles.item}
      style={[styles.picker, Platform.OS !== 'ios' && styles.inBox]}
    >
      {choices.map(choice => (
        <Picker.Item key={choice.value} {...choice} />
      ))}
    </Picker>
  );
  const box = { invalid, style: styles.box };
  if (Platform.OS !== 'ios') return <FieldBox {...box}>{picker}</FieldBox>;

  const chosen = choices.find(choice => choice.value === value)?.label;
  const open = (): void => setOpen(true);
  const close = (): void => setOpen(false);
  return (
    <>
      <PickerBox aria-label={label} aria-valuetext={chosen} text={chosen} icon="unfold-more" invalid={invalid} onPress={open} />
      {isOpen && (
        <Sheet title={label} onClose={close} footer={<Button label={t('common.done')} onPress={close} />}>
          {picker}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  box: { minHeight: SIZE.control, paddingEnd: SPACE.sm },
  picker: {
    minHeight: SIZE.control - 2,
    paddingHorizontal: SPACE.sm,
    borderWidth: 0,
    borderRadius: RADIUS.md,
    fontFamily: 'System',
    fontSize: FONT.body,
    color: colors.text,
    backgroundColor: colors.surface,
  },
  item: { color: colors.text },
  inBox: { flex: 1, minWidth: 0 },
}));
