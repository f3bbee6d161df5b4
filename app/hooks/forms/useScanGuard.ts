// A barcode scanner is a keyboard: it types its code and Enter into whichever field has the focus.
import { createContext, useContext, useRef } from 'react';

const SLOWEST_KEY_MS = 80;
const SHORTEST_CODE = 3;

/** Nobody types so many digits as a quantity or a price, so they are a scan however slowly they came. */
export const LOOKS_SCANNED = /^\d{8,}$/;

/** Takes the first of these codes that it knows, and returns it. Only a screen that listens for scans provides one. */
export const ScanTaker = createContext<((codes: string[], isSurelyScan: boolean) => string | undefined) | null>(null);

interface ScanGuard {
  /** For each change of the text. */
  noteKey(): void;
  /** For Enter. If the text ends in a scan, it passes that on and returns what stood before it. */
  withoutScan(text: string): string | undefined;
}

export function useScanGuard(isNumeric: boolean): ScanGuard | null {
  const take = useContext(ScanTaker);
  const keyTimes = useRef<number[]>([]);
  if (!take) return null;
  return {
    noteKey: () => void keyTimes.current.push(performance.now()),
    withoutScan(text) {
      const times = keyTimes.current.splice(0);
      const cameQuickly = ({ length }: string): boolean => performance.now() - (times.at(-length) ?? -Infinity) < length * SLOWEST_KEY_MS;
      const endings = Array.from(text, (_, start) => text.slice(start));
      const codes = endings.filter(code => LOOKS_SCANNED.test(code) || (code.length >= SHORTEST_CODE && cameQuickly(code)));
      const isSurelyScan = isNumeric && (LOOKS_SCANNED.test(text) || (codes.length > 0 && /\p{L}/u.test(text)));
      // The whole text is tried too, because a first key that replaces the same selected digit is not noted.
      const code = take(codes.length > 0 ? [text, ...codes] : [], isSurelyScan);
      return code && text.slice(0, -code.length);
    },
  };
}
