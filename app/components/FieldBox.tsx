import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';
import { RADIUS, ROW, SIZE, themedStyles } from '../utils/theme';
import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';

/** The edge that text boxes, dates and dropdowns share. */
export function FieldBox({ focused, invalid, style, ...rest }: ViewProps & { focused?: boolean; invalid?: boolean }): ReactElement {
  const styles = useStyles();
  const state = invalid ? [styles.invalid, focused && styles.focusedInvalid] : focused && styles.focused;
  return <View {...rest} style={[styles.box, state, style]} />;
}

type PickerProps = Omit<PressableProps, 'children'> & { text?: string; icon: IconName; invalid?: boolean };

/** A field that is not typed in. It shows what is chosen, and a tap opens the choices. */
export function PickerBox({ text, icon, invalid, ...press }: PickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable role="button" {...press}>
      {({ pressed }) => (
        <FieldBox focused={pressed} invalid={invalid} style={styles.picker}>
          <Copy grow>{text}</Copy>
          <Icon name={icon} size={20} />
        </FieldBox>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  box: { ...ROW, borderWidth: 1, borderColor: colors.outline, borderRadius: RADIUS.md, backgroundColor: colors.surface },
  picker: { minHeight: SIZE.control, paddingHorizontal: 12 },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 2px ${colors.danger}` },
}));
