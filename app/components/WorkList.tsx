import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { ShopAlert } from '@storefront/core/contract/alerts';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useServices } from '../contexts/services';
import { alertsNow, endAlertsAbout, subjectOf } from '../hooks/data/useAlerts';
import { useTapPause } from '../hooks/ui/useTapPause';
import { PagedList, type ListProps } from './PagedList';

/** For this long after opening or scrolling a list, the seller is taken to be looking at it. */
const LOOK_MS = 3000;
const IN_VIEW = { itemVisiblePercentThreshold: 75 };

/** An order or a booking, with what decides its button. */
interface Work {
  id: string;
  status: string;
  due?: number;
}

interface Props<Item> extends ListProps<Item> {
  /** Set after a tap on the banner. The list goes to its first row that has an alert, and then calls this. */
  onAlertShown?: () => void;
}

const hasShifted = (before: Work[] = [], after: Work[] = []): boolean =>
  before.some(({ id, status, due }, index) => {
    const now = after[index];
    return now?.id !== id || now.status !== status || now.due !== due;
  });

/**
 * Rows that wait for the seller. They ignore taps for a moment when they shift, and those in view lose their alerts once the
 * seller opens or scrolls the list. A row that arrives later keeps its alert, since nobody may be at the counter.
 */
export function WorkList<Item extends Work>({ list, onAlertShown, ...rest }: Props<Item>): ReactElement {
  const services = useServices();
  const [drawn, setDrawn] = useState({ rows: list.data, shifts: 0 });
  if (drawn.rows !== list.data) setDrawn({ rows: list.data, shifts: drawn.shifts + Number(hasShifted(drawn.rows, list.data)) });
  const isShifting = useTapPause(drawn.shifts);

  const ref = useRef<FlashListRef<Item>>(null);
  const lastLook = useRef({ at: 0, alerts: [] as ShopAlert[] });
  function look(): void {
    lastLook.current = { at: Date.now(), alerts: alertsNow(services) };
    if (lastLook.current.alerts.length > 0 && list.data?.length) ref.current?.recomputeViewableItems();
  }

  const isFocused = useIsFocused();
  const arrive = useEffectEvent(look);
  useEffect(() => void (isFocused && arrive()), [isFocused]);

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

  return (
    <PagedList
      {...rest}
      ref={ref}
      list={list}
      isShifting={isShifting}
      // A spare row would be drawn again at each shift, though it is out of sight.
      maxItemsInRecyclePool={0}
      // Rows that come or go can scroll the list with nobody at it.
      onScroll={() => isShifting || look()}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={({ viewableItems }) => {
        const { at, alerts } = lastLook.current;
        // The list reports a moment late, by when a row may have gone.
        const ids = viewableItems.map(row => row.item?.id);
        if (isFocused && Date.now() - at < LOOK_MS) endAlertsAbout(services, ids, alerts);
      }}
    />
  );
}
