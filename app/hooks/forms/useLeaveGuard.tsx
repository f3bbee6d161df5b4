// Nothing that was typed is lost without a question.
import { CommonActions, useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { showToast } from '../../services/toasts';

export function DiscardDialog(props: Pick<ComponentProps<typeof ConfirmDialog>, 'visible' | 'onConfirm' | 'onCancel'>): ReactElement {
  return (
    <ConfirmDialog
      {...props}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
    />
  );
}

/** Has the browser ask before it closes or reloads a page with unsaved changes. */
export function useUnloadWarning(dirty: boolean): void {
  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);
}

export interface LeaveGuard {
  /** Render it anywhere in the screen. */
  dialog: ReactElement;
  /** Goes back, or takes another action, with no question. For after a save or a delete. */
  leave: (action?: NavigationAction) => void;
  /** Goes back with no question, and says what was done. */
  finish: (message: string) => void;
}

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(dirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const [blocked, setBlocked] = useState<NavigationAction>();

  useUnloadWarning(dirty);
  usePreventRemove(dirty, ({ data }) => (isSaved.current ? navigation.dispatch(data.action) : setBlocked(data.action)));

  const discard = (): void => {
    setBlocked(undefined);
    if (blocked) navigation.dispatch(blocked);
  };
  function leave(action: NavigationAction = CommonActions.goBack()): void {
    isSaved.current = true;
    // A slow save may end after the seller has left.
    if (navigation.isFocused()) navigation.dispatch(action);
  }
  function finish(title: string): void {
    showToast({ title });
    leave();
  }
  return { leave, finish, dialog: <DiscardDialog visible={!!blocked} onCancel={() => setBlocked(undefined)} onConfirm={discard} /> };
}
