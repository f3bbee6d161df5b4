// In Chromium, NetInfo listens only to `navigator.connection`, which not every build of it updates.
export function watchNetwork(tell: (hasNetwork: boolean) => void): () => void {
  const watch = new AbortController();
  for (const event of ['online', 'offline']) addEventListener(event, () => tell(navigator.onLine), { signal: watch.signal });
  tell(navigator.onLine);
  return () => watch.abort();
}
