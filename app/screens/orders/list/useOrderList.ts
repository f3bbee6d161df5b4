import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { belongsIn, inListOrder, listOrderOf, type OrderView } from '@storefront/core/rules/orders/orderLists';
import { isLate, type StoreClock } from '@storefront/core/rules/orders/orderTimes';
import { useEffect, useMemo } from 'react';
import { useServices } from '../../../contexts/services';
import { usePagedList, type PagedRead } from '../../../hooks/data/usePagedList';
import { useRead } from '../../../hooks/data/useRead';
import { refreshRead } from '../../../services/api/reads';
import { listReads, newestById, viewOf } from '../../../services/orders/orderCache';

/** Rows leave as they are dealt with, so a list that has run this low reads on without being scrolled. */
const LEAST_ROWS = 20;

/** The late orders, which head a list by due time even if they lie beyond its loaded pages. */
function useLateOrders(isWanted: boolean): ShopOrder[] | undefined {
  const { cache } = useServices();
  const { late = 0, changesAt } = useRead('GET /stores/:id/summary').data ?? {};
  // Time alone makes an order late, so no event brings it to these lists.
  useEffect(() => listReads(cache).forEach(read => viewOf(read).late && refreshRead(cache, read)), [cache, changesAt]);
  const enabled = isWanted && late > 0;
  const { data } = usePagedList('GET /stores/:id/orders', { query: { late: true }, patchedLive: true, enabled });
  return enabled ? data : undefined;
}

/** `view` and `clock` must keep their identity until they change. */
export function useOrderList(view: OrderView, clock: StoreClock, leastRows = LEAST_ROWS): PagedRead<ShopOrder> {
  const list = usePagedList('GET /stores/:id/orders', { query: view, patchedLive: true });
  const late = useLateOrders(view.sort === 'due' && list.hasMore);
  const rows = useMemo(() => {
    if (!list.data) return undefined;
    // An order that an event added may also arrive in a later page, so duplicates are dropped.
    const once = newestById([...list.data, ...(late ?? []).filter(order => belongsIn(view, order, clock))]);
    const sorted = inListOrder(once.values(), listOrderOf(view));
    const comesFirst = (order: ShopOrder): boolean => (view.sort === 'due' ? isLate(order, clock.now) : String(order.number) === view.q);
    return sorted.sort((a, b) => Number(comesFirst(b)) - Number(comesFirst(a)));
  }, [list.data, late, view, clock]);

  const isLow = list.hasMore && !list.error && (rows?.length ?? 0) < leastRows;
  useEffect(() => {
    if (isLow) list.loadMore();
  });

  return { ...list, data: list.hasMore && rows?.length === 0 ? undefined : rows };
}
