import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { DiscardDialog } from '../../components/DiscardDialog';
import { useUnloadWarning } from './useUnloadWarning';

interface LeaveGuard {
  /** Render it anywhere in the screen. */
  dialog: ReactElement;
  /** Call it after a save or a delete, before leaving. */
  release: () => void;
}

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(dirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction>();

  useUnloadWarning(dirty);
  usePreventRemove(dirty, ({ data }) => (released.current ? navigation.dispatch(data.action) : setHeld(data.action)));

  const discard = (): void => {
    setHeld(undefined);
    if (held) navigation.dispatch(held);
  };
  return {
    dialog: <DiscardDialog visible={held !== undefined} onKeep={() => setHeld(undefined)} onDiscard={discard} />,
    release: () => void (released.current = true),
  };
}
