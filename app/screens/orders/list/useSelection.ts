import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import { useCallback, useState } from 'react';
import { showToast } from '../../../services/toasts';

export type BatchAction = 'accept' | 'ready';

/** The orders as they were when they were ticked, so that one which changes afterwards is held back. */
type Ticked = ReadonlyMap<string, ShopOrder>;

export interface Selection {
  /** Null unless orders are being selected. */
  ticked: Ticked | null;
  replace: (orders: readonly ShopOrder[]) => void;
  toggle: (order: ShopOrder) => void;
  stop: () => void;
}

export const eligibleFor = (action: BatchAction, orders: readonly ShopOrder[] = []): ShopOrder[] =>
  orders.filter(order => canTake(order, action));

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
    replace: orders => setTicked(new Map(orders.map(order => [order.id, order]))),
    stop: useCallback(() => setTicked(null), []),
  };
}
