// Which alerts this device has yet to show, and what counts as having shown one.
import { useIsFocused } from '@react-navigation/native';
import type { ShopAlert } from '@storefront/core/contract/alerts';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/services';
import { markSeen } from '../../repositories/alertMemory';
import { readKey } from '../../services/api/reads';
import type { AppServices } from '../../services/appServices';

const ROUTE = 'GET /stores/:id/alerts';
const RETRY_MS = 5000;

/** Stands for the card payments that have no sale, whose alerts name no record. */
export const NO_SALE = 'no sale';

export const subjectOf = ({ order, booking }: ShopAlert): string => order?.id ?? booking?.id ?? NO_SALE;

function withoutSeen(alerts: ShopAlert[] = [], seen: string[]): ShopAlert[] {
  const seenKeys = new Set(seen);
  return alerts.filter(alert => !seenKeys.has(alert.key));
}

export const alertsNow = ({ cache, alertMemory }: AppServices): ShopAlert[] =>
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
