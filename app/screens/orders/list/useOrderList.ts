import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { inListOrder, listOrderOf, type OrderView } from '@storefront/core/rules/orders/orderLists';
import { useEffect, useMemo, useState } from 'react';
import { newestById } from '../../../services/orders/orderCache';
import { usePagedList, type PagedRead } from '../../../hooks/data/usePagedList';

/** Rows leave as they are dealt with, so a list that has run this low reads on without being scrolled. */
const LEAST_ROWS = 20;

interface OrderList extends PagedRead<ShopOrder> {
  /** Grows each time a row is replaced by another, or its next step changes. */
  shifts: number;
}

const hasShifted = (before: readonly ShopOrder[], after: readonly ShopOrder[]): boolean =>
  before.some(({ id, status, due }, index) => {
    const now = after[index];
    return now?.id !== id || now.status !== status || now.due !== due;
  });

export function useOrderList(view: OrderView, leastRows = LEAST_ROWS): OrderList {
  const list = usePagedList('GET /stores/:id/orders', { query: view, patchedLive: true });
  const { by, direction } = listOrderOf(view);
  // An order that an event added to the list comes again with its page.
  const rows = useMemo(() => list.data && inListOrder(newestById(list.data).values(), { by, direction }), [list.data, by, direction]);

  const viewKey = JSON.stringify(view);
  const [seen, setSeen] = useState({ viewKey, rows, shifts: 0 });
  if (seen.rows !== rows) {
    const shifted = seen.viewKey === viewKey && hasShifted(seen.rows ?? [], rows ?? []);
    setSeen({ viewKey, rows, shifts: seen.shifts + Number(shifted) });
  }

  const isLow = list.hasMore && !list.error && (rows?.length ?? 0) < leastRows;
  useEffect(() => {
    if (isLow) list.loadMore();
  });

  return { ...list, data: list.hasMore && rows?.length === 0 ? undefined : rows, shifts: seen.shifts };
}
