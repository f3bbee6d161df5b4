import { plainDigits } from '@storefront/core/rules/money/amounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { FONT, RADIUS, SIZE, SPACE, themedStyles } from '../utils/theme';
import { Copy } from './Copy';
import { IconButton } from './IconButton';
import { Stack } from './Stack';

interface Props {
  /** What is counted. The buttons are called "More of …" and "Less of …". */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  /** The number can be typed too, for one that would take many taps. */
  typable?: boolean;
}

/** Takes a whole number from 1 to `max`. It can be emptied on the way to another number, and the last good one then stands. */
function TypedCount({ name, value, max = Infinity, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [emptiedAt, setEmptiedAt] = useState<number>();
  const text = emptiedAt === value ? '' : String(value);
  const width = Math.max(SIZE.target, SPACE.md + text.length * 11);

  const type = (typed: string): void => {
    const digits = plainDigits(typed).trim();
    const count = Number(digits);
    if (!/^\d*$/.test(digits) || count > max) return;
    setEmptiedAt(count === 0 ? value : undefined);
    if (count > 0) onChange(count);
  };
  return (
    <TextInput
      aria-label={t('common.quantity', { name })}
      inputMode="numeric"
      selectTextOnFocus
      maxFontSizeMultiplier={1.2}
      value={text}
      onChangeText={type}
      onBlur={() => setEmptiedAt(undefined)}
      style={[styles.typed, { width }]}
    />
  );
}

export function Stepper(props: Props): ReactElement {
  const { name, value, onChange, min = 0, max = Infinity, typable } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack row gap={typable ? 'none' : 'xs'}>
      <IconButton tinted icon="remove" label={t('common.decrease', { name })} disabled={value <= min} onPress={() => onChange(value - 1)} />
      {typable ? (
        <TypedCount {...props} />
      ) : (
        <Copy bold center aria-live="polite" style={styles.value}>
          {value}
        </Copy>
      )}
      <IconButton tinted icon="add" label={t('common.increase', { name })} disabled={value >= max} onPress={() => onChange(value + 1)} />
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  value: { minWidth: SPACE.xl, fontVariant: ['tabular-nums'] },
  typed: {
    height: SIZE.target,
    padding: 0,
    borderRadius: RADIUS.md,
    color: colors.text,
    fontSize: FONT.body,
    fontWeight: '600',
    textAlign: 'center',
  },
}));
