import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, themedStyles } from '../utils/theme';

/** The edge that text boxes, dates and dropdowns share. */
export function FieldBox({ focused, invalid, style, ...rest }: ViewProps & { focused?: boolean; invalid?: boolean }): ReactElement {
  const styles = useStyles();
  const state = invalid ? [styles.invalid, focused && styles.focusedInvalid] : focused && styles.focused;
  return <View {...rest} style={[styles.box, state, style]} />;
}

const useStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 2px ${colors.danger}` },
}));
