import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { handOverToast, hideToast, type ToastNote } from '../services/toasts';
import { RADIUS, SIZE, SPACE, themedStyles } from '../utils/theme';
import { Copy } from './Copy';
import { IconSquare } from './IconSquare';

const ICONS = { success: 'check', info: 'notifications-none', danger: 'error-outline' } as const;

function ToastCard({ note: { title, detail, tone = 'success', onPress } }: { note: ToastNote }): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <IconSquare icon={ICONS[tone]} tone={tone} size={28} />
      <View style={styles.words}>
        <Copy bold variant="small" color="onInverse">
          {title}
        </Copy>
        {!!detail && (
          <Copy variant="caption" color="onInverse" numberOfLines={2}>
            {detail}
          </Copy>
        )}
      </View>
    </>
  );
  const open = (): void => {
    hideToast();
    onPress?.();
  };
  return onPress ? (
    <Pressable role="button" onPress={open} style={styles.card}>
      {content}
    </Pressable>
  ) : (
    <View style={[styles.card, styles.untouchable]}>{content}</View>
  );
}

// The live region is always there and the words come and go, which is what makes a screen reader speak.
function ToastRegion({ note }: { note?: ToastNote }): ReactElement {
  return (
    <View testID="toast" aria-live="polite" style={useStyles().region}>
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
  region: { width: '100%', alignItems: 'center', paddingHorizontal: SIZE.control + SPACE.xs, pointerEvents: 'box-none' },
  card: {
    minHeight: SIZE.control,
    width: '100%',
    maxWidth: SIZE.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inverse,
    boxShadow: colors.shadow,
  },
  untouchable: { pointerEvents: 'none' },
  words: { flexShrink: 1 },
}));
