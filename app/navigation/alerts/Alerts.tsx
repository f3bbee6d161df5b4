import { NavigationContainerRefContext, type NavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { use, useCallback, useEffect, useRef, useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/services';
import { useFormats, useShop } from '../../contexts/shop';
import { useAlerts, useIsAppInFront } from '../../hooks/data/useAlerts';
import { useRead } from '../../hooks/data/useRead';
import { browserTab } from '../../services/device/browserTab';
import { ring } from '../../services/device/chime';
import { keepScreenOn } from '../../services/device/keepScreenOn';
import { alertNews, topicOf } from './alertNews';

function useNavigationRoot(): NavigationContainerRef<ParamListBase> {
  const root = use(NavigationContainerRefContext);
  if (!root) throw new Error('Alerts need a NavigationContainer above them');
  return root;
}

function useIsAtCounter(): boolean {
  const root = useNavigationRoot();
  const subscribe = useCallback((onChange: () => void) => root.addListener('state', onChange), [root]);
  return useSyncExternalStore(subscribe, () => ['Orders', 'Pos'].includes(root.getCurrentRoute()?.name ?? ''));
}

function useRingAndNotify(): void {
  const alerts = useAlerts();
  const formats = useFormats();
  // A cancel needs no answer, so its banner waits in silence.
  const isRinging = alerts.some(alert => topicOf(alert) !== 'cancels');
  useEffect(() => (isRinging ? ring() : undefined), [isRinging]);

  const told = useRef(new Set<string>());
  useEffect(() => {
    const arrivedTopics = alerts.filter(alert => !told.current.has(alert.key)).map(topicOf);
    if (told.current.size > 0 && alerts.length === 0) void browserTab?.clearNotification();
    told.current = new Set(alerts.map(alert => alert.key));
    const ofThoseTopics = alerts.filter(alert => arrivedTopics.includes(topicOf(alert)));
    const news = alertNews(ofThoseTopics, formats);
    if (news) void browserTab?.notify(news.title, news.detail);
  }, [alerts, formats]);
}

/** A component of its own, so that each change of the figures redraws nothing else. */
function TabTitle(): null {
  const root = useNavigationRoot();
  const { name } = useShop();
  const waiting = useRead('GET /stores/:id/summary').data?.newOrders;
  useEffect(() => {
    const retitle = (screen?: { title?: string }): void =>
      browserTab?.setTitle((waiting ? `(${waiting}) ` : '') + [screen?.title, name].filter(Boolean).join(' · '));
    retitle(root.getCurrentOptions());
    return root.addListener('options', event => retitle(event.data.options));
  }, [root, name, waiting]);
  return null;
}

/** What alerts the seller besides the banner: the sound, a notification, the tab's title and a screen that stays on. */
export function Alerts(): ReactElement {
  useRingAndNotify();
  const keepsScreenOn = useStore(useServices().alertMemory, memory => memory.keepsScreenOn);
  const isAtCounter = useIsAtCounter();
  // A browser lets go of the screen whenever its tab is hidden, so it is asked for again on each return.
  const isInFront = useIsAppInFront();
  const staysOn = keepsScreenOn && isAtCounter && isInFront;
  useEffect(() => (staysOn ? keepScreenOn() : undefined), [staysOn]);
  return <TabTitle />;
}
