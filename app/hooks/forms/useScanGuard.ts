// A barcode scanner is a keyboard: it types its code and Enter into whichever field has the focus.
import { createContext, useContext, useRef } from 'react';

const SLOWEST_KEY_MS = 80;
const SHORTEST_CODE = 3;

/** Nobody types so many digits as a quantity or a price, so they are a scan however slowly they came. */
export const LOOKS_SCANNED = /^\d{8,}$/;

export interface ScanListener {
  /** Returns the first candidate that the screen accepts as a code. */
  find(candidates: string[]): string | undefined;
  take(code: string): void;
}

/** Provided by a screen that takes scanned codes out of its fields. */
export const ScanContext = createContext<ScanListener | null>(null);

interface ScanGuard {
  /** Call it on each change of the text. */
  noteKey(): void;
  /** Call it on Enter. If the text ends in a scan, `restore` gets what stood before it, and the screen gets the scan. */
  passOn(text: string, restore?: (rest: string) => void): boolean;
}

export function useScanGuard(isNumeric: boolean): ScanGuard | null {
  const listener = useContext(ScanContext);
  const keyTimes = useRef<number[]>([]);
  if (!listener) return null;
  return {
    noteKey: () => void keyTimes.current.push(performance.now()),
    passOn(text, restore) {
      const times = keyTimes.current.splice(0);
      const cameQuickly = ({ length }: string): boolean => performance.now() - (times.at(-length) ?? -Infinity) < length * SLOWEST_KEY_MS;
      const endings = Array.from(text, (_, start) => text.slice(start));
      const codes = endings.filter(code => LOOKS_SCANNED.test(code) || (code.length >= SHORTEST_CODE && cameQuickly(code)));
      if (codes.length === 0) return false;
      const fitsNoNumber = isNumeric && (LOOKS_SCANNED.test(text) || /\p{L}/u.test(text));
      // The whole text is tried too, because a first key that replaces the same selected digit is not noted.
      const code = listener.find([text, ...codes]) ?? (fitsNoNumber && text);
      if (!code) return false;
      restore?.(text.slice(0, -code.length));
      listener.take(code);
      return true;
    },
  };
}
