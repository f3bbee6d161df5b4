import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { useCallback, useState } from 'react';
import { showToast } from '../../../services/toasts';

/** The orders as they were when they were ticked, so that one which changes afterwards is held back. */
type Ticked = ReadonlyMap<string, ShopOrder>;

export interface Selection {
  /** Null unless orders are being selected. */
  ticked: Ticked | null;
  replace: (orders: readonly ShopOrder[]) => void;
  toggle: (order: ShopOrder) => void;
  /** Unticks each order that has left the list, or that someone has moved on. */
  follow: (rows: readonly ShopOrder[]) => void;
  stop: () => void;
  startOrStop: () => void;
}

const byId = (orders: readonly ShopOrder[]): Ticked => new Map(orders.map(order => [order.id, order]));

function stillThere(ticked: Ticked, rows: readonly ShopOrder[]): Ticked {
  const present = byId(rows);
  const kept = [...ticked.values()].filter(order => present.get(order.id)?.status === order.status);
  return kept.length === ticked.size ? ticked : byId(kept);
}

export function useSelection(): Selection {
  const [ticked, setTicked] = useState<Ticked | null>(null);
  const toggle = useCallback(
    (order: ShopOrder) => {
      const next = new Map(ticked);
      if (!next.delete(order.id)) next.set(order.id, order);
      if (next.size <= LIMITS.bulkOrders) setTicked(next);
      else showToast({ tone: 'info', title: t('orders.batch.most', { count: LIMITS.bulkOrders }) });
    },
    [ticked]
  );
  return {
    ticked,
    toggle,
    replace: orders => setTicked(byId(orders)),
    follow: useCallback(rows => setTicked(last => last && stillThere(last, rows)), []),
    stop: useCallback(() => setTicked(null), []),
    startOrStop: useCallback(() => setTicked(last => (last ? null : new Map())), []),
  };
}
