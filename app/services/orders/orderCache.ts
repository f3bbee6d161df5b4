import type { ReplyOf } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore, StoreSummary } from '@storefront/core/contract/stores';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { revisionOf } from '@storefront/core/rules/orders/orderFacts';
import { belongsIn, countedViews, listOrderOf, type CountName, type OrderView } from '@storefront/core/rules/orders/orderLists';
import type { StoreClock } from '@storefront/core/rules/orders/orderTimes';
import { storeDay } from '@storefront/core/rules/time/calendar';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { afterDrawing } from '../../utils/afterDrawing';
import { isPagedRead, patchNowAndOnArrival, patchRead, readKey } from '../api/reads';

type OrderPage = ReplyOf<'GET /stores/:id/orders'>;
export type OrderPages = InfiniteData<OrderPage>;

const LIST = 'GET /stores/:id/orders';
const DETAIL = 'GET /stores/:id/orders/:orderId';

/** The shortest page, which is read for the counts that come with it. */
export const COUNTS_QUERY = { limit: 1 };

/** For each order, the last revision that was put in the cache and the last that the feed told of. */
interface Versions {
  kept: Map<string, number>;
  heard: Map<string, number>;
}

const versionsByCache = new WeakMap<QueryClient, Versions>();

export function versionsIn(cache: QueryClient): Versions {
  const versions = versionsByCache.get(cache) ?? { kept: new Map(), heard: new Map() };
  versionsByCache.set(cache, versions);
  return versions;
}

/** After a restore from a backup, versions start lower. A restore also ends the sign-in. */
export function forgetVersions(cache: QueryClient): void {
  const { kept, heard } = versionsIn(cache);
  kept.clear();
  heard.clear();
}

const readsOf = (cache: QueryClient, route: string): QueryKey[] => cache.getQueriesData({ queryKey: [route] }).map(([key]) => key);
export const listReads = (cache: QueryClient): QueryKey[] => readsOf(cache, LIST);
export const detailReads = (cache: QueryClient): QueryKey[] => readsOf(cache, DETAIL);
export const viewOf = (read: QueryKey): OrderView => read[2] as OrderView;

/** Whether the app can tell which orders belong in a list. Only the server knows what a search or a customer's history holds. */
export const isFiledByApp = (view: OrderView): boolean => !view.q && !view.customerId;

const clockOf = (cache: QueryClient): StoreClock => ({
  now: new Date().toISOString(),
  zone: cache.getQueryData<ShopStore>(readKey('GET /stores/:id'))?.timeZone ?? 'UTC',
});

const sameItems = <T>(a: readonly T[], b: readonly T[]): boolean => a.length === b.length && a.every((item, index) => item === b[index]);

function withRows(data: OrderPages, change: (rows: ShopOrder[], pageIndex: number) => ShopOrder[]): OrderPages {
  const pages = data.pages.map((page, index) => {
    const items = change(page.items, index);
    return sameItems(items, page.items) ? page : { ...page, items };
  });
  return sameItems(pages, data.pages) ? data : { ...data, pages };
}

function refiled(data: OrderPages, view: OrderView, fresh: ReadonlyMap<string, ShopOrder>, clock: StoreClock): OrderPages {
  const unlisted = new Map(isFiledByApp(view) ? fresh : []);
  const replaced = withRows(data, rows => {
    if (!rows.some(row => fresh.has(row.id))) return rows;
    return rows.flatMap(row => {
      const order = fresh.get(row.id);
      unlisted.delete(row.id);
      if (!order || revisionOf(order) < revisionOf(row)) return row;
      return belongsIn(view, order, clock) ? order : [];
    });
  });
  const joining = [...unlisted.values()].filter(order => belongsIn(view, order, clock));
  if (listOrderOf(view).direction === 'asc')
    return withRows(replaced, (rows, index) => (index === data.pages.length - 1 ? [...rows, ...joining] : rows));
  return withRows(replaced, (rows, index) => (index === 0 ? [...joining, ...rows] : rows));
}

/** Every copy of an order that the cache holds. */
export function cachedOrders(cache: QueryClient): ShopOrder[] {
  const lists = listReads(cache).filter(isPagedRead);
  const pages = lists.flatMap(read => cache.getQueryData<OrderPages>(read)?.pages ?? []);
  return [...detailReads(cache).flatMap(read => cache.getQueryData<ShopOrder>(read) ?? []), ...pages.flatMap(page => page.items)];
}

export function newestById(orders: readonly ShopOrder[]): Map<string, ShopOrder> {
  const newest = new Map<string, ShopOrder>();
  for (const order of orders) {
    const cached = newest.get(order.id);
    if (!cached || revisionOf(order) > revisionOf(cached)) newest.set(order.id, order);
  }
  return newest;
}

/** Changes every copy in place. For what is not part of an order's version, such as its shortages. */
export function reviseOrders(cache: QueryClient, revise: (order: ShopOrder) => ShopOrder): void {
  for (const read of detailReads(cache)) patchNowAndOnArrival(cache, read, revise);
  for (const read of listReads(cache).filter(isPagedRead)) {
    patchNowAndOnArrival<OrderPages>(cache, read, data => withRows(data, rows => rows.map(revise)));
  }
}

/** Puts orders into their details and moves them between lists. A copy older than the one cached is ignored. */
export function fileOrders(cache: QueryClient, orders: readonly ShopOrder[]): void {
  const { kept } = versionsIn(cache);
  const fresh = newestById(orders.filter(order => revisionOf(order) >= (kept.get(order.id) ?? 0)));
  if (fresh.size === 0) return;
  for (const order of fresh.values()) kept.set(order.id, revisionOf(order));

  for (const read of detailReads(cache)) {
    const order = fresh.get((read[1] as { orderId: string }).orderId);
    if (!order) continue;
    // A screen may be showing a list's copy while its own read is under way or has failed.
    if (!cache.getQueryData(read)) cache.setQueryData(read, order);
    patchNowAndOnArrival<ShopOrder>(cache, read, cached => (revisionOf(cached) > revisionOf(order) ? cached : order));
  }
  for (const read of listReads(cache).filter(isPagedRead)) {
    patchNowAndOnArrival<OrderPages>(cache, read, data => refiled(data, viewOf(read), fresh, clockOf(cache)));
  }
}

function shiftCounts(cache: QueryClient, moves: [before: ShopOrder, after: ShopOrder][]): void {
  const clock = clockOf(cache);
  const views = countedViews(storeDay(clock.now, clock.zone));
  const growth = (name: CountName): number =>
    sumOf(moves, ([before, after]) => Number(belongsIn(views[name], after, clock)) - Number(belongsIn(views[name], before, clock)));
  /** Moves each field that bears the name of a count. */
  const shifted = <Counts extends object>(counts: Counts): Counts =>
    Object.fromEntries(
      Object.entries(counts).map(([name, value]) => [name, name in views ? value + growth(name as CountName) : value])
    ) as Counts;

  patchRead<OrderPage>(cache, readKey(LIST, { query: COUNTS_QUERY }), page => ({
    ...page,
    counts: shifted(page.counts),
    filterCounts: shifted(page.filterCounts),
  }));
  patchRead<StoreSummary>(cache, readKey('GET /stores/:id/summary'), summary => ({
    ...shifted(summary),
    newOrders: summary.newOrders + growth('new'),
    needsAttention: summary.needsAttention + growth('attention'),
  }));
}

/** Takes in the reply to an action, so that details, lists, counts and badges show it with no further request. */
export function keepOrders(cache: QueryClient, orders: readonly ShopOrder[]): void {
  const { heard } = versionsIn(cache);
  const ids = new Set(orders.map(order => order.id));
  const cached = newestById(cachedOrders(cache).filter(order => ids.has(order.id)));
  fileOrders(cache, orders);
  afterDrawing(() => {
    // Where the feed was quicker, the counts are being read from the server already.
    const moves = orders.flatMap((after): [ShopOrder, ShopOrder][] => {
      const before = cached.get(after.id);
      return before && revisionOf(after) > Math.max(revisionOf(before), heard.get(after.id) ?? 0) ? [[before, after]] : [];
    });
    if (moves.length > 0) shiftCounts(cache, moves);
  });
}
