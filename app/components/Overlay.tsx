import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE, themedStyles } from '../utils/theme';
import { ToastHost } from './ToastHost';

interface Props {
  label: string;
  onClose: () => void;
  /** In the middle of the screen, not along its bottom edge. */
  centered: boolean;
  children: ReactNode;
}

/** The scrim and panel that sheets and dialogs share. */
export function Overlay({ label, onClose, centered, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const belowToasts = { marginTop: insets.top + SIZE.control + SPACE.sm };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, centered && styles.middle]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View style={[styles.panel, belowToasts, centered ? styles.dialog : { paddingBottom: insets.bottom }]}>{children}</View>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  middle: { justifyContent: 'center', paddingHorizontal: SPACE.md, paddingBottom: SIZE.control },
  panel: { width: '100%', flexShrink: 1, backgroundColor: colors.surface, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  dialog: { maxWidth: SIZE.dialog, borderRadius: RADIUS.lg },
}));
