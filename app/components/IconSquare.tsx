import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette, type Tone } from '../utils/theme';
import { Icon, type IconName } from './Icon';

export function IconSquare({ icon, tone = 'info', size = 40 }: { icon: IconName; tone?: Tone; size?: number }): ReactElement {
  const look = {
    width: size,
    height: size,
    borderRadius: size > 48 ? RADIUS.lg : RADIUS.md,
    backgroundColor: usePalette().tones[tone].tint,
  };
  return (
    <View style={[styles.square, look]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
