import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, ROW, SIZE, SPACE, themedStyles } from '../utils/theme';
import { Copy } from './Copy';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that only acts, such as a quick amount. */
  selected?: boolean;
  icon?: IconName;
  /** A number after the label. With `urgent`, it is a red badge. */
  count?: number;
  urgent?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, selected, icon, count, urgent, role = selected === undefined ? 'button' : 'checkbox' } = props;
  const styles = useStyles();
  const ink = selected ? 'onFill' : 'text';
  const spoken = count ? `${label} ${count}` : label;
  return (
    <Tappable fades role={role} aria-label={spoken} aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Copy variant="small" color={ink} style={styles.label}>
          {label}
        </Copy>
        {!!count && <CountBadge count={count} fill={urgent && 'danger'} />}
      </View>
    </Tappable>
  );
}

export interface Choice<T> {
  value: T;
  label: string;
}

interface ChoicesProps<T> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
}

/** A wrapping row of chips of which one is chosen. */
export function ChipChoices<T>({ label, choices, value, onChange }: ChoicesProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {choices.map(choice => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: { minHeight: SIZE.target, minWidth: SIZE.target, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    ...ROW,
    minHeight: 36,
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1, fontWeight: '500' },
}));
