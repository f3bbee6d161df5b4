import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastNote {
  title: string;
  detail?: string;
  /** 'success' unless given. */
  tone?: 'success' | 'info' | 'danger';
  onPress?: () => void;
}

let showing: { note: ToastNote; until: number } | undefined;

function present(): void {
  if (showing && showing.until > Date.now()) Toast.show({ props: showing.note, visibilityTime: showing.until - Date.now() });
}

export function showToast(note: ToastNote): void {
  showing = { note, until: Date.now() + (note.tone === 'danger' || note.onPress ? 6000 : 3000) };
  present();
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility([note.title, note.detail].join(' '));
}

export function hideToast(): void {
  showing = undefined;
  Toast.hide();
}

/** A sheet draws its own toasts. When it closes, the screen below takes over the one on show. */
export const handOverToast = present;
