import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CENTRED, RADIUS, usePalette, type Tone } from '../utils/theme';
import { Icon, type IconName } from './Icon';

export function IconSquare({ icon, tone = 'info', size = 40 }: { icon: IconName; tone?: Tone; size?: number }): ReactElement {
  const square = { width: size, height: size, borderRadius: size > 48 ? RADIUS.lg : RADIUS.md };
  return (
    <View style={[CENTRED, square, { backgroundColor: usePalette().tones[tone].tint }]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}
