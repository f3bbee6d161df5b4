import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { createStore } from 'zustand/vanilla';
import { afterDrawing } from '../utils/afterDrawing';

export interface ToastNote {
  title: string;
  detail?: string;
  /** 'success' unless given. */
  tone?: 'success' | 'info' | 'danger';
  /** A record or a request, by which the toast can be withdrawn once it is no longer true. */
  about?: string;
  /** A button on the toast, such as Undo. It stays for 10 seconds. */
  action?: { label: string; onPress: () => void };
}

/** The buttons at either end of the header in front. A toast fills the room between them, so it hides all of the title. */
export const headerEnds = createStore(() => ({ start: 0, end: 0 }));

let showing: { note: ToastNote; until: number } | undefined;

function present(): void {
  const shown = showing;
  if (!shown || shown.until <= Date.now()) return;
  // The library stops a toast's timer only once the next is drawn. If it runs out before that, it hides the next.
  const onHide = (): void => void (showing !== shown && present());
  Toast.show({ props: shown.note, visibilityTime: shown.until - Date.now(), onHide });
}

export function showToast(note: ToastNote): void {
  showing = { note, until: Date.now() + (note.action ? 10_000 : note.tone === 'danger' ? 6000 : 3000) };
  // The step that a toast offers to undo is drawn first.
  if (note.action) afterDrawing(present);
  else present();
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility([note.title, note.detail].join(' '));
}

export function hideToast(): void {
  showing = undefined;
  Toast.hide();
}

export const withdrawToast = (about: string): void => void (showing?.note.about === about && hideToast());

/** A sheet draws its own toasts. When it closes, this shows the current one again on the screen below. */
export const handOverToast = present;
