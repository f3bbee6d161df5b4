import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { handOverToast, headerEnds, hideToast, type ToastNote } from '../services/toasts';
import { RADIUS, ROW, SIZE, SPACE, themedStyles } from '../utils/theme';
import { Copy, Label } from './Copy';
import { IconSquare } from './IconSquare';
import { Tappable } from './Tappable';

const ICONS = { success: 'check', info: 'notifications-none', danger: 'error-outline' } as const;

function ToastCard({ note: { title, detail, tone = 'success', action } }: { note: ToastNote }): ReactElement {
  const styles = useStyles();
  const act = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View style={[styles.card, !action && styles.untouchable]}>
      <IconSquare icon={ICONS[tone]} tone={tone} size={28} />
      <View style={styles.words}>
        <Label color="onInverse">{title}</Label>
        {!!detail && (
          <Copy variant="caption" color="onInverse" numberOfLines={2}>
            {detail}
          </Copy>
        )}
      </View>
      {action && (
        <Tappable fades onPress={act} style={styles.action}>
          <Label color="onInverse" style={styles.link}>
            {action.label}
          </Label>
        </Tappable>
      )}
    </View>
  );
}

// The live region is always there and the words come and go, which is what makes a screen reader speak.
function ToastRegion({ note }: { note?: ToastNote }): ReactElement {
  const { start, end } = useStore(headerEnds);
  const { left, right } = useSafeAreaInsets();
  const between = { paddingStart: left + SPACE.sm + start * SIZE.target, paddingEnd: right + SPACE.sm + end * SIZE.target };
  return (
    <View testID="toast" aria-live="polite" style={[useStyles().region, between]}>
      {note && <ToastCard note={note} />}
    </View>
  );
}

const CONFIG: ToastConfig = { note: ({ isVisible, props }) => <ToastRegion note={isVisible ? props : undefined} /> };

/** Draws toasts over the header's title, clear of its buttons and of the screen's own controls. */
export function ToastHost(): ReactElement {
  useEffect(() => handOverToast, []);
  return <Toast type="note" config={CONFIG} topOffset={useSafeAreaInsets().top + SPACE.xs} swipeable={false} />;
}

const useStyles = themedStyles(colors => ({
  region: { width: '100%', pointerEvents: 'box-none' },
  card: {
    ...ROW,
    minHeight: SIZE.control,
    gap: SPACE.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inverse,
    boxShadow: colors.shadow,
  },
  untouchable: { pointerEvents: 'none' },
  words: { flex: 1 },
  action: { minHeight: SIZE.target, justifyContent: 'center', marginVertical: -SPACE.xs, marginEnd: -SPACE.sm, paddingHorizontal: 12 },
  link: { textDecorationLine: 'underline' },
}));
