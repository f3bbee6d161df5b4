import type { Route } from '@storefront/core/contract/endpoints';
import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { savedReads } from '../repositories/savedReads';
import type { LooseRequest } from './api';
import { log } from './log';

export type ReadRoute = Extract<Route, `GET ${string}`>;

/** Part of a route's path. '/products' stands for every read of products, and '/' for every read. */
export type RoutePart = `/${string}`;

/** Raise it when a reply's shape changes, so that a new release drops what an older one saved. */
const SAVED_SHAPE = '1';

/** Every cache key is `[route, params, query]`, and a paged list adds 'pages'. `[route]` alone matches all reads of a route. */
export const readKey = (route: ReadRoute, { params = {}, query = {} }: Pick<LooseRequest, 'params' | 'query'> = {}): QueryKey => [
  route,
  params,
  query,
];

export const newReadCache = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // The event feed says when data is out of date, so age alone matters little.
      queries: { networkMode: 'always', retry: false, staleTime: 60_000, gcTime: 24 * 3_600_000, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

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
