import type { ReactElement } from 'react';
import { ActivityIndicator, Platform, Pressable, StyleSheet, Switch } from 'react-native';
import { SIZE, SPACE, usePalette } from '../utils/theme';
import { Copy, Hint } from './Copy';
import { Stack } from './Stack';

interface Props {
  label: string;
  hint?: string;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Shows a spinner beside the switch while its change is saved. */
  busy?: boolean;
}

export function SwitchRow({ label, hint, spokenLabel, value, onChange, disabled, busy }: Props): ReactElement {
  const colors = usePalette();
  return (
    <Stack row gap="md">
      <Pressable accessible={false} tabIndex={-1} disabled={disabled} onPress={() => onChange(!value)} style={styles.words}>
        <Copy>{label}</Copy>
        {!!hint && <Hint>{hint}</Hint>}
      </Pressable>
      {busy && <ActivityIndicator aria-hidden color={colors.primary} />}
      <Switch
        aria-label={spokenLabel ?? label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.onHeader}
        {...(Platform.OS === 'web' && { activeThumbColor: colors.onHeader, style: styles.webSwitch })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: SIZE.target, justifyContent: 'center', paddingVertical: SPACE.xs },
  webSwitch: { height: 24 },
});
