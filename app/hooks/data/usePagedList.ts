import type { Page } from '@storefront/core/contract/common';
import type { ReplyOf } from '@storefront/core/contract/endpoints';
import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../contexts/services';
import { callLoosely, type LooseRequest, type OptionalIfEmpty, type Target } from '../../services/api/api';
import { readKey, type ReadRoute } from '../../services/api/reads';
import type { Read } from './useRead';

type ListRoute = { [R in ReadRoute]: ReplyOf<R> extends Page<unknown> ? R : never }[ReadRoute];
type ItemOf<R extends ListRoute> = ReplyOf<R> extends Page<infer Item> ? Item : never;

/** `data` is the rows of every page so far. */
export interface PagedRead<Item> extends Read<Item[]> {
  /** The search that was asked for, or ''. */
  search: string;
  hasMore: boolean;
  loadMore: () => void;
}

interface ListOptions {
  enabled?: boolean;
  /** Events patch this list row by row, so its age is no reason to read every page again. */
  patchedLive?: boolean;
}

const unsearched = ([route, params, query]: readonly unknown[]): string => hashKey([route, params, { ...(query as object), q: undefined }]);

export function usePagedList<R extends ListRoute>(
  route: R,
  ...[request]: OptionalIfEmpty<Target<R> & ListOptions>
): PagedRead<ItemOf<R>> & { firstPage: ReplyOf<R> | undefined } {
  const { api, cache } = useServices();
  const { enabled, patchedLive, params, query: asked } = (request ?? {}) as LooseRequest & ListOptions;
  const search = String(asked?.q ?? '').trim();
  const query = { ...asked, q: search || undefined };
  const queryKey = [...readKey(route, { params, query }), 'pages'];

  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam, signal }) =>
      (await callLoosely(api, route, { params, query: { ...query, cursor: pageParam }, signal })) as Page<ItemOf<R>>,
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    enabled,
    // The old rows stay on screen while a search loads, but not while another tab or filter loads.
    placeholderData: (previous, from) => (from && unsearched(from.queryKey) === unsearched(queryKey) ? previous : undefined),
    // Structural sharing matches rows by index, so it would copy every row that a patch has only moved.
    ...(patchedLive && { staleTime: Infinity, structuralSharing: false }),
    ...(search && { gcTime: 30_000, meta: { transient: true } }),
  });

  return {
    data: useMemo(() => data?.pages.flatMap(page => page.items), [data]),
    firstPage: data?.pages[0] as ReplyOf<R> | undefined,
    error,
    search,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    async retry() {
      await cache.cancelQueries({ queryKey, exact: true });
      await refetch();
    },
  };
}
