import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../utils/theme';
import { inkColor, type Ink } from './Copy';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'muted' }: { name: IconName; size?: number; color?: Ink }): ReactElement {
  // The box holds the icon's place while its font loads.
  const box = { width: size, height: size };
  return (
    <View aria-hidden style={box}>
      <MaterialIcons name={name} size={size} color={inkColor(usePalette(), color)} />
    </View>
  );
}
