/** Runs `work` once at a time. Calls made during a run share the next one, so each caller gets a run that began after it asked. */
export function oneAtATime<T>(work: () => Promise<T>): () => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  let next: Promise<T> | undefined;
  const run = (): Promise<T> => {
    next = undefined;
    return work();
  };
  return () => (next ??= last = last.then(run, run));
}
