import { useEffect, useEffectEvent } from 'react';

const LONGEST_GAP_MS = 500;
const SHORTEST_CODE = 3;

/** Reads a scanner that types a code and Enter, while no field has the focus. */
export function useKeyboardScanner(onCode: (code: string) => void, enabled: boolean): void {
  const report = useEffectEvent(onCode);
  useEffect(() => {
    if (!enabled) return;
    let typed = '';
    let lastAt = 0;
    function onKey(event: KeyboardEvent): void {
      if (event.target instanceof HTMLInputElement) return;
      if (event.timeStamp - lastAt > LONGEST_GAP_MS) typed = '';
      lastAt = event.timeStamp;
      if (event.key.length === 1) typed += event.key;
      if (event.key !== 'Enter') return;
      const code = typed.trim();
      typed = '';
      if (code.length < SHORTEST_CODE) return;
      // Otherwise the Enter would also press what has the focus: the tile that was tapped last, or a sheet's Close.
      event.preventDefault();
      event.stopPropagation();
      report(code);
    }
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, [enabled]);
}
