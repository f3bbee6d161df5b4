import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WriteProgress } from '../hooks/data/useWrite';
import { ROW, SPACE, usePalette, type Tone } from '../utils/theme';
import { Button } from './Button';
import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';

interface Props {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void; progress?: WriteProgress };
}

/** A slim strip across the screen, for a state that lasts. */
export function Banner({ message, icon, tone = 'warning', action }: Props): ReactElement {
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: usePalette().tones[tone].tint }]}>
      <Icon name={icon} size={16} color={tone} />
      {/* Banners do not scroll away, so at full size two of them would fill a phone. */}
      <Copy variant="small" maxFontSizeMultiplier={1.3} color={tone} style={styles.message}>
        {message}
      </Copy>
      {action && <Button compact kind="quiet" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...ROW, gap: SPACE.sm, paddingHorizontal: SPACE.md },
  message: { flex: 1, paddingVertical: SPACE.xs, fontWeight: '500' },
});
