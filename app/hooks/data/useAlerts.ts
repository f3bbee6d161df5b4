// Which alerts this device has yet to show, and what counts as having shown one.
import { useIsFocused } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ShopAlert } from '@storefront/core/contract/alerts';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef, useSyncExternalStore, type Ref } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/services';
import { markSeen } from '../../repositories/alertMemory';
import { readKey } from '../../services/api/reads';
import type { AppServices } from '../../services/appServices';
import type { PagedRead } from './usePagedList';

const ROUTE = 'GET /stores/:id/alerts';
const RETRY_MS = 5000;
/** For this long after opening or scrolling a list, the seller is taken to be looking at it. */
const LOOK_MS = 3000;
const IN_VIEW = { itemVisiblePercentThreshold: 75 };

/** Stands for the card payments that have no sale, whose alerts name no record. */
export const NO_SALE = 'no sale';

const subjectOf = ({ order, booking }: ShopAlert): string => order?.id ?? booking?.id ?? NO_SALE;

function withoutSeen(alerts: ShopAlert[] = [], seen: string[]): ShopAlert[] {
  const seenKeys = new Set(seen);
  return alerts.filter(alert => !seenKeys.has(alert.key));
}

const alertsNow = ({ cache, alertMemory }: AppServices): ShopAlert[] =>
  withoutSeen(cache.getQueryData<{ alerts: ShopAlert[] }>(readKey(ROUTE))?.alerts, alertMemory.getState().seen);

export function endAlertsAbout(services: AppServices, ids: string[], alerts = alertsNow(services)): void {
  const keys = alerts.flatMap(alert => (ids.includes(subjectOf(alert)) ? alert.key : []));
  markSeen(services.alertMemory, keys);
}

export const useIsAppInFront = (): boolean => useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/**
 * The server's alerts, less those seen on this device. They are read and not gathered from events,
 * so one that began while the app was offline or closed is among them.
 */
export function useAlerts(): ShopAlert[] {
  const { api, alertMemory } = useServices();
  const { data } = useQuery({
    queryKey: readKey(ROUTE),
    queryFn: ({ signal }) => api.call(ROUTE, { signal, timeoutMs: 2 * RETRY_MS }),
    // No second event will prompt this read, so a failed one is repeated.
    refetchInterval: read => read.state.status === 'error' && RETRY_MS,
    refetchIntervalInBackground: true,
    meta: { transient: true },
  });
  const seen = useStore(alertMemory, memory => memory.seen);
  return useMemo(() => withoutSeen(data?.alerts, seen), [data, seen]);
}

/** Rendered with a record that the seller opened. It ends that record's alerts for as long as it is in front. */
export function SeenWhileOpen({ id }: { id: string }): null {
  const services = useServices();
  const alerts = useAlerts();
  const isInFront = [useIsFocused(), useIsAppInFront()].every(Boolean);
  useEffect(() => void (isInFront && endAlertsAbout(services, [id], alerts)), [services, id, alerts, isInFront]);
  return null;
}

interface ListWatch {
  /** Changes when the seller chooses another tab, filter or search. */
  listKey: string;
  /** Rows have just come or gone, which can scroll the list with nobody at it. */
  hasShifted: boolean;
  /** Set after a tap on the banner. The list goes to its first row that has an alert, and then calls this. */
  onAlertShown?: () => void;
}

type WatchProps<Item> = Pick<FlashListProps<Item>, 'onScroll' | 'onViewableItemsChanged' | 'viewabilityConfig'> & {
  ref: Ref<FlashListRef<Item>>;
};

/**
 * Props for a `PagedList`, which end the alerts of the rows in view once the seller opens or scrolls it.
 * A row that arrives in a list that is already showing keeps its alert, since nobody may be at the counter.
 */
export function useSeenInList<Item extends { id: string }>(
  list: PagedRead<Item>,
  { listKey, hasShifted, onAlertShown }: ListWatch
): WatchProps<Item> {
  const services = useServices();
  const ref = useRef<FlashListRef<Item>>(null);
  const lastLook = useRef({ at: 0, alerts: [] as ShopAlert[] });

  function look(): void {
    lastLook.current = { at: Date.now(), alerts: alertsNow(services) };
    if (lastLook.current.alerts.length > 0 && list.data?.length) ref.current?.recomputeViewableItems();
  }

  const isFocused = useIsFocused();
  const arrive = useEffectEvent(look);
  useEffect(() => void (isFocused && arrive()), [isFocused, listKey]);

  useEffect(() => {
    if (!onAlertShown || !list.data) return;
    const subjects = new Set(alertsNow(services).map(subjectOf));
    const index = list.data.findIndex(row => subjects.has(row.id));
    if (index < 0 && list.hasMore && !list.error) return list.loadMore();
    const scroll = async (): Promise<void> => ref.current?.scrollToIndex({ index });
    // The first scroll goes by sizes from before the banner took its room here, and may stop short.
    if (index >= 0) void scroll().then(scroll).then(look);
    look();
    onAlertShown();
  });

  return {
    ref,
    viewabilityConfig: IN_VIEW,
    onScroll: () => void (hasShifted || look()),
    onViewableItemsChanged({ viewableItems }) {
      const { at, alerts } = lastLook.current;
      // The list reports a moment late, by when a row may have gone.
      const ids = viewableItems.map(row => row.item?.id);
      if (isFocused && Date.now() - at < LOOK_MS) endAlertsAbout(services, ids, alerts);
    },
  };
}
