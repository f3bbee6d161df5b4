import type { Route } from '@storefront/core/contract/endpoints';
import { hashKey, QueryClient, type DehydrateOptions, type QueryKey } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import debounce from 'lodash.debounce';
import { savedReads } from '../../repositories/savedReads';
import { callLoosely, type Api, type LooseRequest } from './api';
import { log } from '../../utils/log';

export type ReadRoute = Extract<Route, `GET ${string}`>;

/** Part of a route's path. '/products' stands for every read of products, and '/' for every read. */
export type RoutePart = `/${string}`;

/** Raise it when a reply's shape changes, so that a new release drops what an older one saved. */
const SAVED_SHAPE = '3';
const SAVE_DELAY_MS = 500;
const DRAWING_MS = 100;
const READ_AHEAD_MS = 400;

/** Every cache key is `[route, params, query]`, and a paged list adds 'pages'. `[route]` alone matches all reads of a route. */
export const readKey = (route: ReadRoute, { params = {}, query = {} }: Pick<LooseRequest, 'params' | 'query'> = {}): QueryKey => [
  route,
  params,
  query,
];

export function newReadCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The event feed says when data is out of date, so age alone matters little.
      queries: { networkMode: 'always', retry: false, staleTime: 60_000, gcTime: 24 * 3_600_000, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Fills the cache from the device, and from then on saves it there. Reads with `meta.transient` are not saved. */
export async function restoreReads(queryClient: QueryClient): Promise<void> {
  const saved = { queryClient, persister: savedReads(), buster: SAVED_SHAPE };
  await persistQueryClientRestore({ ...saved, maxAge: Infinity }).catch(error => log.warn('The saved data could not be read', error));

  const dehydrateOptions: DehydrateOptions = { shouldDehydrateQuery: query => query.state.data !== undefined && !query.meta?.transient };
  const save = (): void =>
    void persistQueryClientSave({ ...saved, dehydrateOptions }).catch(error => log.warn('The data could not be saved', error));
  // The library's own subscription saves everything at once, in the middle of the tap that began a write or a read.
  const saveSoon = debounce(save, SAVE_DELAY_MS, { maxWait: 2 * SAVE_DELAY_MS });
  queryClient.getQueryCache().subscribe(({ type }) => (type === 'updated' || type === 'removed') && saveSoon());
}

/**
 * Fetches the reads that the device has not saved, and waits a moment for them.
 * They are marked as out of date, since a change may come before the event feed is followed.
 */
export async function readAhead(cache: QueryClient, api: Api, routes: ReadRoute[]): Promise<void> {
  async function read(route: ReadRoute): Promise<void> {
    const queryKey = readKey(route);
    if (cache.getQueryData(queryKey)) return;
    await cache.prefetchQuery({ queryKey, queryFn: ({ signal }) => callLoosely(api, route, { signal }) });
    refreshRead(cache, queryKey);
  }
  await Promise.race([Promise.all(routes.map(read)), new Promise(resolve => setTimeout(resolve, READ_AHEAD_MS))]);
}

/** Returns a test for whether a write is under way, or its reply may still be being drawn. */
export function watchWrites(cache: QueryClient): () => boolean {
  let changedAt = 0;
  cache.getMutationCache().subscribe(({ type }) => {
    if (type === 'updated') changedAt = Date.now();
  });
  return () => cache.isMutating() > 0 || Date.now() - changedAt < DRAWING_MS;
}

export const isFetching = (cache: QueryClient, queryKey: QueryKey): boolean => cache.getQueryState(queryKey)?.fetchStatus === 'fetching';

/** Runs once, when the request that is under way for a read has ended in any way. */
function afterFetch(cache: QueryClient, queryKey: QueryKey, run: () => void): void {
  const hash = hashKey(queryKey);
  const stop = cache.getQueryCache().subscribe(({ query }) => {
    if (query.queryHash !== hash || isFetching(cache, queryKey)) return;
    stop();
    void Promise.resolve().then(run);
  });
}

/** Marks a read as out of date, and fetches it again if it is on screen. */
export function refreshRead(cache: QueryClient, queryKey: QueryKey): void {
  const refresh = (): void => void cache.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
  // A read under way may have missed the change. Cancelling it instead would starve a slow phone in a busy shop.
  if (isFetching(cache, queryKey)) afterFetch(cache, queryKey, refresh);
  else refresh();
}

export const isPagedRead = (queryKey: QueryKey): boolean => queryKey[3] === 'pages';

export function refreshReads(cache: QueryClient, parts: readonly RoutePart[], { withPages = true } = {}): void {
  for (const [queryKey] of cache.getQueriesData({})) {
    if (parts.some(part => String(queryKey[0]).includes(part)) && (withPages || !isPagedRead(queryKey))) refreshRead(cache, queryKey);
  }
}

/** Changes what a read holds. Unlike `setQueryData` alone, it leaves a read that is out of date marked so. */
export function patchRead<T>(cache: QueryClient, queryKey: QueryKey, change: (data: T) => T): void {
  const state = cache.getQueryState<T>(queryKey);
  const changed = state?.data && change(state.data);
  if (!state || changed === state.data) return;
  cache.setQueryData(queryKey, changed, { updatedAt: state.dataUpdatedAt });
  // New data clears the error that offered a retry, so the retry happens now.
  const refetchType = state.error ? 'active' : 'none';
  if (state.isInvalidated || state.error) void cache.invalidateQueries({ queryKey, exact: true, refetchType }, { cancelRefetch: false });
}

/** An answer that is on its way may be older than the change, so it gets the change too. */
export function patchNowAndOnArrival<T>(cache: QueryClient, queryKey: QueryKey, change: (data: T) => T): void {
  const apply = (): void => patchRead(cache, queryKey, change);
  apply();
  if (isFetching(cache, queryKey)) afterFetch(cache, queryKey, apply);
}
