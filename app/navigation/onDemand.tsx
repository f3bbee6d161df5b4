import { createElement, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ReadPending } from '../components/AwaitRead';
import HomeScreen from '../screens/home/HomeScreen';
import { Unreachable } from '../services/api/transport';
import type { screenIn } from './laterScreens';
import { TAB_SCREENS, type ScreenRow } from './routes';

let laterScreen: typeof screenIn | undefined;

const load = async (): Promise<void> => void (laterScreen ??= (await import('./laterScreens')).screenIn);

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
export function onDemand(file: ScreenRow['file']): ComponentType {
  return function OnDemandScreen(props): ReactElement {
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(laterScreen ? 'loaded' : 'loading');
    useEffect(() => {
      if (status !== 'loading') return;
      load().then(
        () => setStatus('loaded'),
        () => setStatus('failed')
      );
    }, [status]);

    if (laterScreen) return createElement(laterScreen(file), props);
    return <ReadPending error={status === 'failed' ? new Unreachable() : null} retry={() => setStatus('loading')} />;
  };
}

/** Each row's name and component. Only Home, which the app opens on, is in the script that loads at start. */
export const componentsOf = <Name extends string>(table: Record<Name, ScreenRow>): [Name, ComponentType][] =>
  Object.entries<ScreenRow>(table).map(([name, row]) => [name as Name, row === TAB_SCREENS.Home ? HomeScreen : onDemand(row.file)]);
