import { Children, useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { FONT, themedStyles, type Palette, type Tone } from '../utils/theme';

const PLAIN_INKS = ['text', 'muted', 'primary', 'pay', 'onFill', 'onHeader', 'onInverse', 'onAlert'] as const;
export type Ink = (typeof PLAIN_INKS)[number] | Tone;

const isTone = (colors: Palette, ink: Ink): ink is Tone => ink in colors.tones;
export const inkColor = (colors: Palette, ink: Ink): string => (isTone(colors, ink) ? colors.tones[ink].ink : colors[ink]);

interface Props extends TextProps {
  'aria-live'?: never;
  variant?: keyof typeof FONT;
  color?: Ink;
  bold?: boolean;
  center?: boolean;
  /** Takes the free space of its row. */
  grow?: boolean;
  /** Has a screen reader say the text when it changes. */
  live?: boolean;
}

/** Text ignores `aria-live` on phones, and iOS has no live regions at all. */
function LiveText(props: TextProps): ReactElement {
  const words = Children.toArray(props.children).join('');
  const said = useRef(words);
  useEffect(() => {
    if (Platform.OS === 'ios' && words !== said.current) AccessibilityInfo.announceForAccessibility(words);
    said.current = words;
  }, [words]);
  return <Text accessibilityLiveRegion="polite" {...props} />;
}

/** All text in the app. */
export function Copy({ variant = 'body', color = 'text', bold, center, grow, live, style, ...rest }: Props): ReactElement {
  const look = [styles[variant], useInks()[color], bold && styles.bold, center && styles.center, grow && styles.grow, style];
  const Words = live ? LiveText : Text;
  return <Words maxFontSizeMultiplier={2} {...rest} style={look} />;
}

/** Small, quiet words that explain or add to what is beside them. */
export const Hint = (props: Props): ReactElement => <Copy variant="small" color="muted" {...props} />;

/** The smallest words, such as a SKU or a chart's axis. */
export const Caption = (props: Props): ReactElement => <Copy variant="caption" color="muted" {...props} />;

/** Small, bold words that name something, such as a field or a tab. */
export const Label = (props: Props): ReactElement => <Copy bold variant="small" {...props} />;

/** A title that a screen reader can jump to. */
export const Heading = (props: Props): ReactElement => <Copy role="heading" variant="heading" {...props} />;

const useInks = themedStyles(colors => {
  const inks = [...PLAIN_INKS, ...(Object.keys(colors.tones) as Tone[])];
  return Object.fromEntries(inks.map(ink => [ink, { color: inkColor(colors, ink) }]));
});

const styles = StyleSheet.create({
  caption: { fontSize: FONT.caption, lineHeight: 16 },
  small: { fontSize: FONT.small, lineHeight: 20 },
  body: { fontSize: FONT.body, lineHeight: 22 },
  heading: { fontSize: FONT.heading, lineHeight: 24, fontWeight: '600' },
  title: { fontSize: FONT.title, lineHeight: 26, fontWeight: '700' },
  figure: { fontSize: FONT.figure, lineHeight: 30, fontWeight: '700', fontVariant: ['tabular-nums'] },
  display: { fontSize: FONT.display, lineHeight: 36, fontWeight: '700', fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
