// One thread serves every store, and SQLite answers without giving it up. So long work is cut into slices of time.
import { setImmediate as giveWay } from 'node:timers/promises';

const SLICE_MS = 15;

/** Starts a slice, and returns a way to ask whether it is over. */
export function startSlice(ms = SLICE_MS): () => boolean {
  const end = performance.now() + ms;
  return () => performance.now() > end;
}

/** Maps in order, and lets other requests in after each slice. Inside a write, they would still wait for the database. */
export async function mapInSlices<Item, Result>(items: readonly Item[], map: (item: Item) => Result | Promise<Result>): Promise<Result[]> {
  const results: Result[] = [];
  let isOver = startSlice();
  for (const item of items) {
    if (isOver()) isOver = await giveWay().then(() => startSlice());
    results.push(await map(item));
  }
  return results;
}
