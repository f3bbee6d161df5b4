import type { ReactElement } from 'react';
import { CENTRED, RADIUS, SIZE, themedStyles } from '../utils/theme';
import type { Ink } from './Copy';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: Ink;
  /** Draws it on a tinted square. */
  tinted?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'primary', tinted, disabled }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, tinted && styles.tinted, disabled && styles.off]}
    >
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

/** A quiet cross, which closes, clears or removes what is beside it. */
export const CloseButton = (props: Omit<Props, 'icon'>): ReactElement => <IconButton icon="close" color="muted" {...props} />;

const useStyles = themedStyles(colors => ({
  button: { ...CENTRED, width: SIZE.target, height: SIZE.target, borderRadius: RADIUS.md },
  tinted: { backgroundColor: colors.tones.info.tint },
  off: { opacity: 0.35 },
}));
