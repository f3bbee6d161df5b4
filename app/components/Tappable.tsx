import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressOnSpace } from '../utils/spaceKey';
import { themedStyles } from '../utils/theme';

interface Props extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => void;
  /** Fades under the finger, for one that has a ground of its own. Otherwise it is shaded. */
  fades?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Something to tap, which shows that it is pressed. It is a button unless it has another role. */
export function Tappable({ role = 'button', onPress, fades, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={() => onPress()}
      {...(role !== 'button' && role !== 'link' && pressOnSpace(onPress))}
      style={({ pressed }) => [style, pressed && (fades ? styles.faded : styles.shaded)]}
    />
  );
}

/** A `Tappable` where there is something to do, and otherwise a plain view. */
export function MaybeTappable({ onPress, ...rest }: Partial<Props> & { children: ReactNode }): ReactElement {
  const { style, testID, children } = rest;
  return onPress ? <Tappable {...rest} onPress={onPress} /> : <View {...{ style, testID, children }} />;
}

const useStyles = themedStyles(colors => ({ faded: { opacity: 0.7 }, shaded: { backgroundColor: colors.pressed } }));
