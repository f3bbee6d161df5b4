import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useOpenWindows } from '../../components/OverlayWindow';
import { useServices } from '../../contexts/services';
import { useShop } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { markSeen } from '../../repositories/alertMemory';
import { browserTab } from '../../services/device/browserTab';
import { ring } from '../../services/device/chime';
import { keepScreenOn } from '../../services/device/keepScreenOn';
import { AlertBanner } from './AlertBanner';
import { alertNews, isNewOrder } from './alertNews';
import { useFrontRoute, useIsAppInFront, useNavigationRoot, useUnseenAlerts } from './useUnseenAlerts';

/** An alert is seen when its order is open, or the seller goes to its list. A list that was already showing may have nobody at it. */
function useMarkingSeen(): void {
  const { alertMemory } = useServices();
  const { onScreen, elsewhere } = useUnseenAlerts();
  const list = useFrontRoute(({ name, params }) => (name === 'Orders' ? (params?.filter ?? params?.tab ?? 'new') : undefined));
  const see = useEffectEvent((alerts: typeof onScreen) =>
    markSeen(
      alertMemory,
      alerts.map(alert => alert.key)
    )
  );
  const seeList = useEffectEvent(() => see(elsewhere.filter(alert => list === (isNewOrder(alert) ? 'new' : 'attention'))));
  useEffect(() => see(onScreen), [onScreen]);
  useEffect(() => seeList(), [list]);
}

function useCalling(): void {
  const unseen = useUnseenAlerts().elsewhere;
  const isCalling = unseen.length > 0;
  useEffect(() => {
    if (!isCalling) return;
    const stopRinging = ring();
    return () => {
      stopRinging();
      void browserTab?.clearNotification();
    };
  }, [isCalling]);

  const told = useRef(new Set<string>());
  useEffect(() => {
    const arrivals = unseen.filter(alert => !told.current.has(alert.key));
    told.current = new Set(unseen.map(alert => alert.key));
    const news = arrivals.length > 0 && alertNews(arrivals.some(isNewOrder) ? unseen : arrivals);
    if (news) void browserTab?.notify(news.title, news.detail);
  }, [unseen]);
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

function ScreenKeptOn(): null {
  useEffect(() => keepScreenOn(), []);
  return null;
}

/** Everything that calls the seller to a new order, or to a refund or delivery that went wrong, whichever screen is open. */
export function Alerts(): ReactElement {
  useMarkingSeen();
  useCalling();
  const keepsScreenOn = useStore(useServices().alertMemory, memory => memory.keepsScreenOn);
  const isAtCounter = useFrontRoute(({ name }) => name === 'Orders' || name === 'Pos');
  // A browser lets go of the screen whenever its tab is hidden, so it is asked for again on each return.
  const isInFront = useIsAppInFront();
  // A sheet draws the banner itself, above its scrim.
  const isCovered = useOpenWindows(count => count > 0);
  return (
    <>
      <TabTitle />
      {keepsScreenOn && isAtCounter && isInFront && <ScreenKeptOn />}
      {!isCovered && <AlertBanner />}
    </>
  );
}
