import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { WriteProgress } from '../hooks/data/useWrite';
import { RADIUS, ROW, SIZE, SPACE, themedStyles, usePalette } from '../utils/theme';
import { Copy, inkColor, type Ink } from './Copy';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const INKS = {
  primary: 'onFill',
  pay: 'onFill',
  danger: 'onFill',
  secondary: 'primary',
  quiet: 'primary',
  quietDanger: 'danger',
} satisfies Record<string, Ink>;

export type ButtonKind = keyof typeof INKS;

interface Props {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  /** The write that this button starts. It shows a spinner, and becomes Retry when the write stalls. */
  progress?: WriteProgress;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Shares a row evenly with its neighbours. */
  grow?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({ label, onPress, kind = 'primary', icon, progress, disabled, compact, grow, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const stalled = progress?.stalled ?? false;
  const busy = !stalled && (rest.busy || progress?.busy || false);
  const off = disabled && !stalled && !busy;
  const ink = off ? 'muted' : INKS[kind];
  const shownIcon = stalled ? 'refresh' : icon;

  return (
    <Tappable
      fades
      aria-label={stalled ? t('common.retry') : (rest.spokenLabel ?? label)}
      aria-busy={busy}
      disabled={off || busy}
      onPress={() => (stalled ? progress?.retry() : onPress())}
      testID={rest.testID}
      style={[
        styles.button,
        styles[kind],
        compact && styles.compact,
        grow && styles.grow,
        off && !kind.startsWith('quiet') && styles.off,
        rest.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(colors, ink)} />
      ) : (
        shownIcon && <Icon name={shownIcon} size={20} color={ink} />
      )}
      <Copy bold center variant={compact ? 'small' : 'body'} color={ink} style={styles.label}>
        {stalled ? t('common.retry') : label}
      </Copy>
    </Tappable>
  );
}

/** For an action within a card or a notice, which should not compete with the screen's main button. */
export const SmallButton = (props: Props): ReactElement => <Button compact kind="secondary" {...props} />;

const useStyles = themedStyles(colors => ({
  button: {
    ...ROW,
    minHeight: SIZE.control,
    minWidth: SIZE.target,
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  primary: { backgroundColor: colors.primary },
  pay: { backgroundColor: colors.pay },
  danger: { backgroundColor: colors.danger },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.primary },
  quiet: { paddingHorizontal: SPACE.sm },
  quietDanger: { paddingHorizontal: SPACE.sm },
  compact: { minHeight: SIZE.target },
  grow: { flex: 1 },
  off: { backgroundColor: colors.tones.neutral.tint, borderColor: colors.divider },
  label: { flexShrink: 1 },
}));
