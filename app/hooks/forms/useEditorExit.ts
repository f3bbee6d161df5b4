import type { ReactElement } from 'react';
import { showToast } from '../../services/toasts';
import { useLeaveGuard } from './useLeaveGuard';

interface EditorExit {
  /** Asks before unsaved changes are dropped. Render it anywhere in the screen. */
  dialog: ReactElement;
  /** Goes back after a save or a delete, and says so. */
  finish: (message: string) => void;
}

export function useEditorExit(dirty: boolean): EditorExit {
  const { dialog, leave } = useLeaveGuard(dirty);
  return {
    dialog,
    finish(title) {
      showToast({ title });
      leave();
    },
  };
}
