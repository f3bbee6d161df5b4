import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ROW, SPACE } from '../utils/theme';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof SPACE | 'none';
  /** Side by side and centred on one line, not one above the other. */
  row?: boolean;
  wrap?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

/** Lays children out with an even gap. */
export function Stack({ gap = 'sm', row, wrap, spread, grow, style, ...rest }: Props): ReactElement {
  const spacing = gap !== 'none' && { gap: SPACE[gap] };
  return <View {...rest} style={[spacing, row && styles.row, wrap && styles.wrap, spread && styles.spread, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({
  row: ROW,
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1 },
});
