import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTapPause } from '../hooks/ui/useTapPause';
import { SPACE } from '../utils/theme';

interface Props {
  gap?: keyof typeof SPACE;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Covers its parent and swallows every tap. `pointerEvents` would have a browser restyle and repaint every child. */
export const TapCover = (): ReactElement => <View collapsable={false} style={StyleSheet.absoluteFill} />;

/** Covers its parent for a moment when that comes back to the front, so that a double tap on what closed does not act here too. */
export const ReturnShield = ({ isInFront }: { isInFront: boolean }): ReactNode => useTapPause(isInFront) && isInFront && <TapCover />;

/** Lets no tap through to its children while it is up, and changes nothing in their look. See `useTapPause`. */
export function TapShield({ up, gap, style, children }: Props & { up: boolean }): ReactElement {
  return (
    <View collapsable={false} style={[gap && { gap: SPACE[gap] }, style]}>
      {children}
      {up && <TapCover />}
    </View>
  );
}

/** A shield that is up for a moment whenever `after` changes. `atFirst` is for buttons that may appear right under the finger. */
export function TapPause({ after, atFirst, ...shield }: Props & { after?: unknown; atFirst?: boolean }): ReactElement {
  return <TapShield up={useTapPause(after, { atFirst })} {...shield} />;
}
