import { v4 as uuid } from 'uuid';

const REPEAT_WINDOW_MS = 10 * 60_000;

/** Idempotency keys. A write with an unknown outcome keeps its key, so that repeating it cannot act twice. */
export interface WriteKeys {
  keyFor(write: string): string;
  settle(write: string): void;
}

export function newWriteKeys(): WriteKeys {
  const unsettled = new Map<string, { key: string; triedAt: number }>();
  return {
    keyFor(write) {
      const last = unsettled.get(write);
      // Much later, the same words are a new wish, such as a second gift card of the same value.
      const key = last && Date.now() - last.triedAt < REPEAT_WINDOW_MS ? last.key : uuid();
      unsettled.set(write, { key, triedAt: Date.now() });
      return key;
    },
    settle: write => void unsettled.delete(write),
  };
}
