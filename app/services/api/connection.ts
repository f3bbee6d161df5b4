import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchNetwork } from '../device/network';
import { httpTransport } from './transport';

const ASK_AGAIN_MS = { online: 60_000, offline: 2000 };
const PATIENCE_MS = 10_000;

/**
 * Makes react-query's `onlineManager` mean "our server answers", and its `focusManager` "the app is in front".
 * Returns a function that is told whether each call reached the server.
 */
export function watchConnection(serverUrl: () => string): (reached: boolean) => void {
  const send = httpTransport(serverUrl, () => {});
  let hasNetwork = true;
  let latest = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function askServer(): Promise<void> {
    clearTimeout(timer);
    latest.abort();
    const { signal } = (latest = new AbortController());
    if (!hasNetwork) return onlineManager.setOnline(false);
    const answers = await send({ method: 'GET', path: '/health', signal, timeoutMs: PATIENCE_MS }).then(
      () => true,
      () => false
    );
    if (signal.aborted) return;
    onlineManager.setOnline(answers);
    timer = setTimeout(() => void askServer(), ASK_AGAIN_MS[answers ? 'online' : 'offline']);
  }

  onlineManager.setEventListener(() =>
    watchNetwork(isConnected => {
      hasNetwork = isConnected;
      void askServer();
    })
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', status => setFocused(status === 'active'));
    return () => subscription.remove();
  });

  return reached => {
    if (reached !== onlineManager.isOnline()) void askServer();
  };
}
