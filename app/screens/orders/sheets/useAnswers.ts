import { useState, type ComponentProps } from 'react';
import { Button } from '../../../components/Button';
import type { WriteProgress } from '../../../hooks/data/useWrite';

export type Answer = (label: string, send: () => void) => ComponentProps<typeof Button>;

/** Gives the props of buttons that each send the same write. Only the one that was tapped shows its progress. */
export function useAnswers(progress: WriteProgress): Answer {
  const [tapped, setTapped] = useState<string>();
  return (label, send) => ({
    label,
    progress: label === tapped ? progress : undefined,
    disabled: progress.busy,
    onPress() {
      setTapped(label);
      send();
    },
  });
}
