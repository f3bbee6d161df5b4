// One thread serves every store, and SQLite answers without giving it up. So long work is cut into turns.
import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 15;

/** Starts a turn, and returns a way to ask whether it is over. */
export function startTurn(ms = TURN_MS): () => boolean {
  const end = performance.now() + ms;
  return () => performance.now() > end;
}

/** Maps in order, and lets other requests in after each turn. Inside a write, they would still wait for the database. */
export async function mapInTurns<Item, Result>(items: readonly Item[], map: (item: Item) => Result | Promise<Result>): Promise<Result[]> {
  const results: Result[] = [];
  let isOver = startTurn();
  for (const item of items) {
    if (isOver()) isOver = await nextTurn().then(() => startTurn());
    results.push(await map(item));
  }
  return results;
}
