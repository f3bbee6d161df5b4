import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTapPause } from '../hooks/ui/useTapPause';
import { RADIUS, SIZE, SPACE, themedStyles } from '../utils/theme';
import { AlertSlot } from './AlertSlot';
import { AboveScroll } from './FormScroll';
import { OverlayWindow, WindowBelow, WindowLayer } from './OverlayWindow';

interface Props {
  label: string;
  onClose: () => void;
  /** In the middle of the screen, not along its bottom edge. */
  centered: boolean;
  /** A short question leaves the alert banner where it is, so that its buttons do not move. */
  isQuestion?: boolean;
  children: ReactNode;
}

// Even a tab index of -1 would make the scrim the first thing that a browser focuses.
const NO_TAB_INDEX = null as never;

function Panel({ onClose, centered, isQuestion, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const justOpened = useTapPause(null, { atFirst: true });
  const belowToasts = { marginTop: insets.top + SIZE.control + SPACE.sm };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={[styles.area, centered && styles.middle]}>
        <Pressable aria-hidden tabIndex={NO_TAB_INDEX} onPress={() => justOpened || onClose()} style={StyleSheet.absoluteFill} />
        <View style={[styles.panel, belowToasts, centered ? styles.dialog : { paddingBottom: insets.bottom }]}>
          <View style={styles.content}>
            <AboveScroll>{children}</AboveScroll>
          </View>
          {!isQuestion && <AlertSlot place="sheet" />}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrim and panel that sheets and dialogs share. */
export function Overlay(props: Props): ReactElement {
  const below = use(WindowBelow);
  const panel = <Panel {...props} />;
  // Asked to close two stacked windows at once, iOS closes only the upper one, and the lower then blocks every tap.
  if (below && Platform.OS === 'ios') return <WindowLayer place={below} panel={panel} />;
  return (
    <>
      {below && <WindowLayer place={below} panel={null} />}
      <OverlayWindow label={props.label} onClose={props.onClose}>
        {panel}
      </OverlayWindow>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  middle: { justifyContent: 'center', paddingHorizontal: SPACE.md, paddingBottom: SIZE.control },
  // Reversed, so that the alert banner is at the top and yet does not take the first focus.
  panel: {
    flexDirection: 'column-reverse',
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  content: { flexShrink: 1 },
  dialog: { maxWidth: SIZE.dialog, borderRadius: RADIUS.lg },
}));
