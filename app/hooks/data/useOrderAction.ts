import type { InputOf, Route } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { Refusal } from '@storefront/core/rules/refusal';
import { useRef } from 'react';
import { useServices } from '../../contexts/services';
import { useFormats } from '../../contexts/shop';
import { keepOrders } from '../../services/orders/orderCache';
import { showToast } from '../../services/toasts';
import { failureReason } from '../../utils/failureReason';
import { orderName, whatHappened } from '../../utils/orderWords';
import { useOrderReload } from './useOrder';
import { useWrite, type Write } from './useWrite';

export type ActionRoute = Extract<Route, `POST /orders/:id/${string}`>;

export interface OrderActionOptions {
  /** As in `useWrite`. */
  busyAfterMs?: number;
  /** For an action that is right whatever else has happened to the order. */
  anyVersion?: boolean;
  onDone?: (order: ShopOrder) => void;
  /** Someone else changed the order first. The seller has been told what they did. */
  onOvertaken?: (present: ShopOrder) => void;
  /** Any other refusal. Return true if the reason is now shown in place. */
  onRefused?: (refusal: Refusal, order: ShopOrder) => boolean | void;
}

export interface OrderAction<R extends ActionRoute> extends Omit<Write<R>, 'run'> {
  run: (order: ShopOrder, body?: Omit<InputOf<R>, 'version'>, params?: Record<string, string>) => Promise<void>;
}

/** An action on an order as the seller sees it: it is refused if the order has changed since. */
export function useOrderAction<R extends ActionRoute>(route: R, options: OrderActionOptions = {}): OrderAction<R> {
  const { cache } = useServices();
  const reload = useOrderReload();
  const formats = useFormats();
  const sent = useRef<ShopOrder>(null);

  async function showPresent(seen: ShopOrder, refusal: Refusal): Promise<void> {
    const present = await reload(seen.id);
    const news = present && whatHappened(seen, present, formats);
    showToast({ tone: 'danger', title: news || failureReason(refusal), detail: orderName(seen) });
    if (present) options.onOvertaken?.(present);
  }

  function onDone(order: ShopOrder): void {
    keepOrders(cache, [order]);
    options.onDone?.(order);
  }

  // Every action route takes the order's id and `version`, and answers with the order, as this one does.
  const { run, ...progress } = useWrite(route as 'POST /orders/:id/ready', {
    busyAfterMs: options.busyAfterMs,
    onDone,
    onDoneLate: onDone,
    onRefused(refusal) {
      if (!sent.current) return false;
      if (refusal.code !== 'order_changed') return options.onRefused?.(refusal, sent.current);
      void showPresent(sent.current, refusal);
      return true;
    },
  });

  return {
    ...progress,
    async run(order, body, params) {
      if (!progress.isUnderWay()) sent.current = order;
      await run({ params: { id: order.id, ...params }, body: { ...body, version: options.anyVersion ? undefined : order.version } });
    },
  };
}
