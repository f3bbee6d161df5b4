import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ReadPending } from '../components/AwaitRead';
import { Unreachable } from '../services/transport';

export type OnDemand<Props> = ComponentType<Props> & { preload: () => Promise<unknown> };

/**
 * A screen whose code is fetched when first needed. Unlike `React.lazy`, it can try again after a failed fetch,
 * and once preloaded it renders at once, with no fallback held on screen.
 */
export function onDemand<Props extends object>(load: () => Promise<{ default: ComponentType<Props> }>): OnDemand<Props> {
  let Loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<ComponentType<Props>> => (Loaded ??= (await load()).default);

  function OnDemandScreen(props: Props): ReactElement {
    const [state, setState] = useState({ Screen: Loaded, failed: false });
    useEffect(() => {
      if (state.Screen || state.failed) return;
      preload().then(
        Screen => setState({ Screen, failed: false }),
        () => setState({ Screen: undefined, failed: true })
      );
    }, [state]);

    if (state.Screen) return <state.Screen {...props} />;
    return <ReadPending error={state.failed ? new Unreachable() : null} retry={() => setState({ Screen: Loaded, failed: false })} />;
  }
  return Object.assign(OnDemandScreen, { preload });
}
