import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { RADIUS, SIZE, themedStyles } from '../utils/theme';
import type { Ink } from './Copy';
import { Icon, type IconName } from './Icon';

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
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, tinted && styles.tinted, pressed && styles.pressed, disabled && styles.off]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  button: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
  tinted: { backgroundColor: colors.tones.info.tint },
  pressed: { backgroundColor: colors.pressed },
  off: { opacity: 0.35 },
}));
