import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useScanGuard } from '../hooks/forms/useScanGuard';
import { FONT, SIZE, SPACE, themedStyles, usePalette } from '../utils/theme';
import { Copy } from './Copy';
import { FieldBox } from './FieldBox';
import { Icon, type IconName } from './Icon';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Shown after the text, such as "EUR" or "min". */
  unit?: string;
  /** An icon button inside the box. */
  trailing?: ReactNode;
  invalid?: boolean;
}

/** A bare text box. Forms use the fields in `form/`, which add a label and an error. */
export function InputBox({ icon, unit, trailing, invalid, onFocus, onBlur, style, ...input }: InputBoxProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const scans = useScanGuard(input.inputMode === 'numeric' || input.inputMode === 'decimal');
  return (
    <FieldBox focused={focused} invalid={invalid}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} />
        </View>
      )}
      <TextInput
        placeholderTextColor={usePalette().muted}
        maxFontSizeMultiplier={2}
        aria-invalid={invalid}
        {...input}
        onChangeText={text => {
          scans?.noteKey();
          input.onChangeText?.(text);
        }}
        onSubmitEditing={event => scans?.passOn(event.nativeEvent.text, input.onChangeText) || input.onSubmitEditing?.(event)}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, style]}
      />
      {!!unit && (
        <Copy color="muted" style={styles.unit}>
          {unit}
        </Copy>
      )}
      {trailing}
    </FieldBox>
  );
}

const useStyles = themedStyles(colors => ({
  icon: { marginStart: 12, marginEnd: -SPACE.xs },
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2,
    paddingHorizontal: 12,
    fontSize: FONT.body,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: 12, textAlignVertical: 'top' },
  unit: { paddingEnd: 12 },
}));
