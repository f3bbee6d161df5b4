import { plainDigits } from '@storefront/core/rules/money/amounts';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { LOOKS_SCANNED, useScanGuard } from '../hooks/forms/useScanGuard';
import { FONT, RADIUS, SIZE, SPACE, themedStyles } from '../utils/theme';
import { Copy } from './Copy';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { SELECT_ON_FOCUS } from './selectOnFocus';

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

/** The count follows each key: blank is 0, and a number past `max` becomes `max`. */
function TypedCount({ name, value, min = 0, max = Infinity, removesAtZero, onChange }: Props): ReactElement {
  const styles = useStyles();
  const scans = useScanGuard(true);
  // What is being typed, with the count that it gave and the count before its first key.
  const [draft, setDraft] = useState<{ text: string; count: number; before: number }>();
  const { text, before } = draft?.count === value ? draft : { text: String(value), before: value };
  const width = Math.max(SIZE.target, SPACE.md + text.length * 11);

  const type = (typed: string): void => {
    const digits = plainDigits(typed);
    const isCount = /^\d*$/.test(digits) && !(scans && LOOKS_SCANNED.test(digits));
    if (!isCount && !scans) return;
    const count = isCount ? Math.min(Math.max(Number(digits), min), max) : before;
    const waits = count === 0 && removesAtZero;
    // Blank or 0 may be on the way to another number. Where a scanner may be typing, every key stays until Enter.
    const tidied = digits && String(Math.min(Number(digits), max));
    setDraft({ text: scans ? typed : tidied, count: waits ? value : count, before });
    if (!waits) onChange(count);
  };
  const leave = (): void => {
    if (draft && text === '0' && removesAtZero) onChange(0);
    setDraft(undefined);
  };
  return (
    <TextInput
      aria-label={t('common.quantity', { name })}
      inputMode="numeric"
      {...SELECT_ON_FOCUS}
      maxFontSizeMultiplier={1.2}
      value={text}
      onChangeText={type}
      onSubmitEditing={({ nativeEvent }) => scans?.passOn(nativeEvent.text, rest => type(rest || String(before)))}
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
