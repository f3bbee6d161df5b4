import { useEffect, useState } from 'react';

const PATIENCE_MS = 10_000;

/** True once a wait has lasted 10 seconds. The function that comes with it starts the count again. */
export function useStalled(waiting: boolean): [stalled: boolean, restart: () => void] {
  const [stalled, setStalled] = useState(false);
  useEffect(() => {
    if (!waiting) return setStalled(false);
    if (stalled) return;
    const timer = setTimeout(() => setStalled(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [waiting, stalled]);
  return [waiting && stalled, () => setStalled(false)];
}
