import { plainDigits } from '@storefront/core/rules/money/amounts';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { LOOKS_SCANNED, useScanGuard } from '../hooks/forms/useScanGuard';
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
  /** 0 takes the row away, so a typed 0 counts only once the field is left, and a blank field changes nothing. */
  removesAtZero?: boolean;
}

/** What the field shows is what counts: blank is 0, and a number past `max` becomes `max`. */
function TypedCount({ name, value, min = 0, max = Infinity, removesAtZero, onChange }: Props): ReactElement {
  const styles = useStyles();
  // Blank or 0, typed on the way to another number, with the count that stood then.
  const [pending, setPending] = useState<{ text: string; at: number }>();
  const isPending = pending?.at === value;
  const scans = useScanGuard(true);
  // Where a scanner may be typing, every key stays in the field until Enter shows what they were.
  const [keys, setKeys] = useState<{ text: string; at: number; before: number }>();
  const held = keys?.at === value ? keys : undefined;
  const text = held?.text ?? (isPending ? pending.text : String(value));
  const width = Math.max(SIZE.target, SPACE.md + text.length * 11);

  /** Returns the count that then stands. */
  const type = (typed: string): number => {
    const digits = plainDigits(typed);
    if (!/^\d*$/.test(digits)) return value;
    const count = Math.min(Math.max(Number(digits), min), max);
    const waits = count === 0 && removesAtZero;
    setPending(Number(digits) < Math.max(min, 1) ? { text: digits && String(Number(digits)), at: waits ? value : count } : undefined);
    if (!waits) onChange(count);
    return waits ? value : count;
  };
  const holdKeys = (typed: string): void => {
    const before = held?.before ?? value;
    const isCount = /^\d*$/.test(plainDigits(typed)) && !LOOKS_SCANNED.test(typed);
    scans?.noteKey();
    setKeys({ text: typed, before, at: type(isCount ? typed : String(before)) });
  };
  const submit = (typed: string): void => {
    scans?.passOn(typed, rest => type(rest || String(held?.before ?? value)));
    setKeys(undefined);
  };
  const leave = (): void => {
    if (isPending && pending.text === '0' && removesAtZero) onChange(0);
    setPending(undefined);
    setKeys(undefined);
  };
  return (
    <TextInput
      aria-label={t('common.quantity', { name })}
      inputMode="numeric"
      selectTextOnFocus
      maxFontSizeMultiplier={1.2}
      value={text}
      onChangeText={scans ? holdKeys : type}
      onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      onBlur={leave}
      style={[styles.typed, { width }]}
    />
  );
}

export function Stepper(props: Props): ReactElement {
  const { name, value, onChange, min = 0, max = Infinity, typable } = props;
  const styles = useStyles();
  return (
    <Stack row gap={typable ? 'none' : 'xs'}>
      <IconButton tinted icon="remove" label={t('common.decrease', { name })} disabled={value <= min} onPress={() => onChange(value - 1)} />
      {typable ? (
        <TypedCount {...props} />
      ) : (
        <Copy bold center live style={styles.value}>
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
