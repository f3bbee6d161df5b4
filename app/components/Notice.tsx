import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette, type Tone } from '../utils/theme';
import { Copy, Label } from './Copy';
import { useRevealed } from './FormScroll';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

const ICONS: Record<Tone, IconName> = {
  info: 'info-outline',
  neutral: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  danger: 'error-outline',
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Scrolls into view when it appears. A refusal always does, and a warning should if it answers what was just typed. */
  revealed?: boolean;
  /** The fix, as compact buttons. */
  children?: ReactNode;
}

/** A tinted box with a message, and perhaps buttons that deal with it. */
export function Notice({ message, title, tone = 'info', icon = ICONS[tone], revealed = tone === 'danger', children }: Props): ReactElement {
  return (
    <View
      ref={useRevealed(revealed && message)}
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: usePalette().tones[tone].tint }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <Stack grow gap="xs">
        {!!title && <Label color={tone}>{title}</Label>}
        <Copy variant="small">{message}</Copy>
        {!!children && (
          <Stack row wrap style={styles.fixes}>
            {children}
          </Stack>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.sm, padding: 12, borderRadius: RADIUS.md },
  fixes: { marginTop: SPACE.xs },
});
