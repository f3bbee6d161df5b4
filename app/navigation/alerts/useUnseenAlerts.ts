import { NavigationContainerRefContext, type NavigationContainerRef, type ParamListBase, type Route } from '@react-navigation/native';
import type { ShopAlert } from '@storefront/core/contract/alerts';
import { focusManager, useQuery } from '@tanstack/react-query';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/services';
import { readKey } from '../../services/api/reads';

const ROUTE = 'GET /stores/:id/alerts';
const RETRY_MS = 5000;

export const useIsAppInFront = (): boolean => useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

export function useNavigationRoot(): NavigationContainerRef<ParamListBase> {
  const root = use(NavigationContainerRefContext);
  if (!root) throw new Error('Alerts need a NavigationContainer above them');
  return root;
}

type FrontRoute = Route<string, { orderId?: string; tab?: string; filter?: string } | undefined>;

/** One fact about the screen that is showing, for code that is outside every screen. */
export function useFrontRoute<T extends string | boolean | undefined>(pick: (route: FrontRoute) => T): T | undefined {
  const root = useNavigationRoot();
  const subscribe = useCallback((onChange: () => void) => root.addListener('state', onChange), [root]);
  return useSyncExternalStore(subscribe, () => {
    const route = root.getCurrentRoute();
    return route && pick(route as FrontRoute);
  });
}

/**
 * The server's alerts, less those seen on this device. They are read and not gathered from events,
 * so one that began while the app was offline or closed is among them.
 */
export function useUnseenAlerts(): { onScreen: ShopAlert[]; elsewhere: ShopAlert[] } {
  const { api, alertMemory } = useServices();
  const { data } = useQuery({
    queryKey: readKey(ROUTE),
    queryFn: ({ signal }) => api.call(ROUTE, { signal, timeoutMs: 2 * RETRY_MS }),
    // The event that asked for this read does not come again.
    refetchInterval: read => read.state.status === 'error' && RETRY_MS,
    refetchIntervalInBackground: true,
    meta: { transient: true },
  });
  const seen = useStore(alertMemory, memory => memory.seen);
  const openOrderId = useFrontRoute(route => route.params?.orderId);
  const isInFront = useIsAppInFront();

  return useMemo(() => {
    const seenKeys = new Set(seen);
    const unseen = data?.alerts.filter(alert => !seenKeys.has(alert.key)) ?? [];
    const isOpen = ({ order }: ShopAlert): boolean => isInFront && order !== null && order.id === openOrderId;
    return { onScreen: unseen.filter(isOpen), elsewhere: unseen.filter(alert => !isOpen(alert)) };
  }, [data, seen, openOrderId, isInFront]);
}
