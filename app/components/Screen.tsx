import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/ui/useLayout';
import { COLUMN, SPACE, themedStyles } from '../utils/theme';
import { AlertSlot } from './AlertSlot';
import { FormScroll } from './FormScroll';
import { TapPause } from './TapShield';

interface Props {
  children: ReactNode;
  /** Pinned above the content, edge to edge, such as filter tabs. */
  top?: ReactNode;
  /** Pinned below the content and above the keyboard, for the main action. */
  footer?: ReactNode;
  /** What the footer acts on, such as an order's version. The footer ignores taps for a moment after each change. */
  figures?: unknown;
  /** False when the content scrolls by itself, as a list does. It then has no padding and the full width. */
  scroll?: boolean;
}

/** Pinned at the foot of a screen or a pane. It pauses at first, so that a double tap on what opened it takes no step here. */
export function FooterBar({ figures, children }: Pick<Props, 'figures' | 'children'>): ReactElement {
  const styles = useStyles();
  return (
    <>
      <AlertSlot place="aboveFooter" />
      <TapPause atFirst after={figures} style={[styles.footer, { paddingBottom: useBottomInset() }]}>
        <View style={styles.actions}>{children}</View>
      </TapPause>
    </>
  );
}

export function Screen({ children, top, footer, figures, scroll = true }: Props): ReactElement {
  const styles = useStyles();
  const clearOfHomeBar = { paddingBottom: useBottomInset() };
  const frame = useRef<View>(null);
  // The keyboard is measured from the top of the window, and this view starts below a header and perhaps a banner.
  const [offset, setOffset] = useState(0);

  return (
    <View ref={frame} style={styles.screen} onLayout={() => frame.current?.measureInWindow((_, y) => setOffset(y))}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} style={styles.fill}>
        {top}
        {scroll ? (
          <FormScroll contentContainerStyle={[styles.scrolled, !footer && clearOfHomeBar]}>
            <View style={styles.content}>{children}</View>
          </FormScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && <FooterBar figures={figures}>{footer}</FooterBar>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen with no header above it, as before the shop is open. */
export function HeaderlessScreen(props: Props): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={useStyles().fill}>
      <Screen {...props} />
    </SafeAreaView>
  );
}

/** A padded strip for a search field and filters, as wide as the list below it. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().toolbar}>{children}</View>;
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1 },
  content: { ...COLUMN, flexGrow: 1, padding: SPACE.md, gap: SPACE.md },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  actions: { ...COLUMN, paddingHorizontal: SPACE.md, paddingVertical: 12, gap: SPACE.sm },
  toolbar: { ...COLUMN, paddingHorizontal: SPACE.md, paddingTop: 12, gap: SPACE.xs },
}));
