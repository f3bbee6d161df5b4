import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { md: 8, lg: 16, full: 999 } as const;
export const FONT = { caption: 12, small: 14, body: 16, heading: 18, title: 20, figure: 24, display: 30 } as const;
export const SIZE = { target: 44, control: 48, dialog: 520, column: 720, twoPane: 768 } as const;

/** Side by side, and centred on one line. */
export const ROW = { flexDirection: 'row', alignItems: 'center' } as const;
export const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;
/** Centres content in a readable column on a tablet. */
export const COLUMN = { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' } as const;

const light = {
  background: '#F5F5F5',
  surface: '#FFFFFF',
  text: '#212121',
  muted: '#616161',
  divider: '#E0E0E0',
  outline: '#8A8A8A',
  primary: '#1565C0',
  pay: '#2E7D32',
  danger: '#B00020',
  onFill: '#FFFFFF',
  header: '#1565C0',
  onHeader: '#FFFFFF',
  inverse: '#263238',
  onInverse: '#FFFFFF',
  alert: '#FFD54F',
  onAlert: '#212121',
  pressed: 'rgba(0, 0, 0, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  tones: {
    info: { ink: '#1565C0', tint: '#E3F2FD' },
    success: { ink: '#2E7D32', tint: '#E8F5E9' },
    warning: { ink: '#BF360C', tint: '#FFF3E0' },
    danger: { ink: '#C62828', tint: '#FFEBEE' },
    neutral: { ink: '#616161', tint: '#EEEEEE' },
  },
};

export type Palette = typeof light;
export type Tone = keyof Palette['tones'];

const dark: Palette = {
  background: '#121212',
  surface: '#1E1E1E',
  text: '#F5F5F5',
  muted: '#B0B0B0',
  divider: '#363636',
  outline: '#808080',
  primary: '#90CAF9',
  pay: '#81C784',
  danger: '#FF8A80',
  onFill: '#101418',
  header: '#10304F',
  onHeader: '#FFFFFF',
  inverse: '#ECEFF1',
  onInverse: '#101418',
  alert: '#FFD54F',
  onAlert: '#212121',
  pressed: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 1px 3px rgba(0, 0, 0, 0.5)',
  tones: {
    info: { ink: '#90CAF9', tint: '#152C42' },
    success: { ink: '#A5D6A7', tint: '#1A3320' },
    warning: { ink: '#FFCC80', tint: '#3D2A12' },
    danger: { ink: '#FFAB9F', tint: '#431D1D' },
    neutral: { ink: '#BDBDBD', tint: '#2E2E2E' },
  },
};

export const PALETTES = { light, dark };
export const PaletteContext = createContext(light);
export const usePalette = (): Palette => useContext(PaletteContext);

/** Declares a file's styles once for both palettes, and returns the hook that picks the current ones. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(declare: (colors: Palette) => T): () => T {
  const sheets = new Map<Palette, T>();
  return function useStyles(): T {
    const colors = usePalette();
    const sheet = sheets.get(colors) ?? StyleSheet.create(declare(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
