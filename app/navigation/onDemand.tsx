import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ReadPending } from '../components/AwaitRead';
import { Unreachable } from '../services/api/transport';
import type { LATER_SCREENS } from './laterScreens';

let screens: typeof LATER_SCREENS | undefined;

const load = async (): Promise<void> => void (screens ??= (await import('./laterScreens')).LATER_SCREENS);

/** Fetches the other screens once the app is idle, so that they open at once and still open after the signal is lost. */
export async function preloadScreens(): Promise<void> {
  // Safari has no idle callback.
  await new Promise(resolve => (globalThis.requestIdleCallback ?? setTimeout)(resolve));
  // A screen that cannot be fetched now says so when it is opened.
  await load().catch(() => undefined);
}

/**
 * A screen whose code is not needed at start. Unlike `React.lazy`, it can try again after a failed fetch,
 * and once preloaded it renders at once, with no fallback held on screen.
 */
export function onDemand(name: keyof typeof LATER_SCREENS): ComponentType {
  return function OnDemandScreen(props): ReactElement {
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(screens ? 'loaded' : 'loading');
    useEffect(() => {
      if (status !== 'loading') return;
      load().then(
        () => setStatus('loaded'),
        () => setStatus('failed')
      );
    }, [status]);

    const Screen = screens?.[name] as ComponentType | undefined;
    if (Screen) return <Screen {...props} />;
    return <ReadPending error={status === 'failed' ? new Unreachable() : null} retry={() => setStatus('loading')} />;
  };
}
