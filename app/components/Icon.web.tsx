import fontUrl from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import type { ComponentProps, ReactElement } from 'react';
import { usePalette } from '../utils/theme';
import { inkColor } from './Copy';
import type { Icon as PhoneIcon } from './Icon';

document.fonts.add(new FontFace('material', `url(${fontUrl})`, { display: 'block' }));

const BOX = { display: 'inline-block', flex: 'none', userSelect: 'none' } as const;

/** One element. The library's own is five components deep, and measures text again and again until its font has loaded. */
export function Icon({ name, size = 24, color = 'muted' }: ComponentProps<typeof PhoneIcon>): ReactElement {
  const style = { ...BOX, width: size, height: size, font: `${size}px/1 material`, color: inkColor(usePalette(), color) };
  return (
    <span aria-hidden style={style}>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
