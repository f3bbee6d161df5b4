import type { ReplyOf } from '@storefront/core/contract/endpoints';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/services';
import { callLoosely, type LooseRequest, type OptionalIfEmpty, type Target } from '../../services/api/api';
import { readKey, type ReadRoute } from '../../services/api/reads';

export interface Read<T> {
  /** The last good answer. It stays when a refresh fails. */
  data: T | undefined;
  error: Error | null;
  /** Drops a request that is under way and asks again. */
  retry: () => Promise<void>;
}

interface ReadOptions<T> {
  enabled?: boolean;
  /** Shown until the first answer, such as the row that a list already holds. */
  placeholder?: T;
  /** Never shows an earlier answer, for figures that a decision rests on. */
  fresh?: boolean;
}

export function useRead<R extends ReadRoute>(
  route: R,
  ...[request]: OptionalIfEmpty<Target<R> & ReadOptions<ReplyOf<R>>>
): Read<ReplyOf<R>> {
  const { api, cache } = useServices();
  const { enabled, placeholder, fresh, ...target } = (request ?? {}) as LooseRequest & ReadOptions<ReplyOf<R>>;
  const queryKey = readKey(route, target);
  const read = useQuery({
    queryKey,
    enabled,
    ...(fresh && { gcTime: 0, staleTime: 0, meta: { transient: true } }),
    queryFn: ({ signal }) => callLoosely(api, route, { ...target, signal }),
  });
  // Another screen may still hold an earlier answer to the same read.
  const data = fresh && !read.isFetchedAfterMount ? undefined : read.data;
  return {
    data: data ?? placeholder,
    error: read.error,
    async retry() {
      await cache.cancelQueries({ queryKey, exact: true });
      await read.refetch();
    },
  };
}

const LATEST_TIMEOUT_MS = 3000;

/** A form's `latest`: asks the server for its record. A new record has no `target`. */
export function useLatest<R extends ReadRoute, T>(
  route: R,
  target: Target<R> | undefined,
  valuesOf: (record: ReplyOf<R>) => T
): (() => Promise<T>) | undefined {
  const { api } = useServices();
  return target && (() => callLoosely(api, route, { ...(target as LooseRequest), timeoutMs: LATEST_TIMEOUT_MS }).then(valuesOf));
}
