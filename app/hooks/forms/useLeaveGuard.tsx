import { CommonActions, useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { DiscardDialog } from '../../components/DiscardDialog';
import { useUnloadWarning } from './useUnloadWarning';

interface LeaveGuard {
  /** Render it anywhere in the screen. */
  dialog: ReactElement;
  /** Goes back, or takes another action, with no question. For after a save or a delete. */
  leave: (action?: NavigationAction) => void;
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
  return {
    dialog: <DiscardDialog visible={blocked !== undefined} onCancel={() => setBlocked(undefined)} onConfirm={discard} />,
    leave(action = CommonActions.goBack()) {
      isSaved.current = true;
      // A slow save may end after the seller has left.
      if (navigation.isFocused()) navigation.dispatch(action);
    },
  };
}
