import type { Route } from '@storefront/core/contract/endpoints';
import { notifyManager, QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { savedReads } from '../../repositories/savedReads';
import type { LooseRequest } from './api';
import { log } from '../log';

export type ReadRoute = Extract<Route, `GET ${string}`>;

/** Part of a route's path. '/products' stands for every read of products, and '/' for every read. */
export type RoutePart = `/${string}`;

/** Raise it when a reply's shape changes, so that a new release drops what an older one saved. */
const SAVED_SHAPE = '1';
const DRAWING_MS = 100;

/** Every cache key is `[route, params, query]`, and a paged list adds 'pages'. `[route]` alone matches all reads of a route. */
export const readKey = (route: ReadRoute, { params = {}, query = {} }: Pick<LooseRequest, 'params' | 'query'> = {}): QueryKey => [
  route,
  params,
  query,
];

/** Left alone, each change to the cache gets a timer and a render of its own, and one reply changes several reads. */
function renderChangesTogether(): void {
  const waiting: (() => void)[] = [];
  notifyManager.setScheduler(notify => {
    if (waiting.push(notify) === 1) setTimeout(() => waiting.splice(0).forEach(run => run()));
  });
}

export function newReadCache(): QueryClient {
  renderChangesTogether();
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
  const [, restored] = persistQueryClient({
    queryClient,
    persister: savedReads(),
    maxAge: Infinity,
    buster: SAVED_SHAPE,
    dehydrateOptions: { shouldDehydrateQuery: query => query.state.data !== undefined && !query.meta?.transient },
  });
  await restored.catch(error => log.warn('The saved data could not be read', error));
}

/** Returns a test for whether a write is under way, or its reply may still be being drawn. */
export function watchWrites(cache: QueryClient): () => boolean {
  let changedAt = 0;
  cache.getMutationCache().subscribe(({ type }) => {
    if (type === 'updated') changedAt = Date.now();
  });
  return () => cache.isMutating() > 0 || Date.now() - changedAt < DRAWING_MS;
}

/** Marks a read as out of date, and fetches it again if it is on screen. */
export function refreshRead(cache: QueryClient, query: Query): void {
  const refresh = (): void => void cache.invalidateQueries({ predicate: other => other === query }, { cancelRefetch: false });
  // A read under way may have missed the change. Cancelling it instead would starve a slow phone in a busy shop.
  if (query.state.fetchStatus === 'fetching' && query.promise) query.promise.then(refresh, refresh);
  else refresh();
}

export function refreshReads(cache: QueryClient, parts: readonly RoutePart[]): void {
  for (const query of cache.getQueryCache().getAll()) {
    if (parts.some(part => String(query.queryKey[0]).includes(part))) refreshRead(cache, query);
  }
}
