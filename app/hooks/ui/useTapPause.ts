import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 400;

/** True for a moment after `layout` changes, so that the second half of a double tap cannot land on what moved under the finger. */
export function useTapPause(layout: unknown, { atFirst = false, ms = DOUBLE_TAP_MS } = {}): boolean {
  const [state, setState] = useState({ layout, paused: atFirst });
  if (state.layout !== layout) setState({ layout, paused: true });
  useEffect(() => {
    if (!state.paused) return;
    const timer = setTimeout(() => setState(last => (last === state ? { ...last, paused: false } : last)), ms);
    return () => clearTimeout(timer);
  }, [state, ms]);
  return state.paused;
}
