import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTapPause } from '../hooks/ui/useTapPause';

/** Covers its parent and swallows every tap. `pointerEvents` would have a browser restyle and repaint every child. */
export const TapCover = (): ReactElement => <View collapsable={false} style={StyleSheet.absoluteFill} />;

/** Lets no tap through to its children while it is up, and changes nothing in their look. See `useTapPause`. */
export function TapShield({ up, style, children }: { up: boolean; style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  return (
    <View collapsable={false} style={style}>
      {children}
      {up && <TapCover />}
    </View>
  );
}

/** For the buttons of a sheet or a dialog, which may open right under the finger that asked for it. */
export function OpeningShield({ children }: { children: ReactNode }): ReactElement {
  return <TapShield up={useTapPause(null, { atFirst: true })}>{children}</TapShield>;
}
