import AsyncStorage from '@react-native-async-storage/async-storage';
import { upgradeOrder } from '@storefront/core/rules/orders/orderFormat';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type SavedQuery = PersistedClient['clientState']['queries'][number];

// At most 1.2 MB as UTF-8: under Android's 2 MB an entry, with most of its 6 MB left for queued sales.
const MOST_CHARACTERS = 400_000;
const MOST_QUERIES = 80;

const isPaged = (data: unknown): data is InfiniteData<unknown> => typeof data === 'object' && data !== null && 'pageParams' in data;

function trimmed(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  const kept = isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
  // A refresh that failed leaves the last good data, which is what a restart with no signal needs.
  return { ...query, state: { ...query.state, data: kept, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true } };
}

// The app cannot open without the store. Lists come next, since one holds many records.
const rank = (query: SavedQuery): number => (query.queryKey[0] === 'GET /stores/:id' ? 2 : Number(isPaged(query.state.data)));

/** The reads most worth keeping, with only the first page of each list, up to a fixed size. */
export function serializeWithinCap(client: PersistedClient): string {
  const byWorth = [...client.clientState.queries].sort((a, b) => rank(b) - rank(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries: SavedQuery[] = [];
  let room = MOST_CHARACTERS;
  for (const query of byWorth.slice(0, MOST_QUERIES).map(trimmed)) {
    const size = JSON.stringify(query).length;
    if (size > room) continue;
    room -= size;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Release 0.1.0 read In progress with no `sort`. The screen sorts the rows itself. */
function underTodaysKey(query: SavedQuery): SavedQuery {
  const [route, params, view, pages] = query.queryKey as [string, object, { tab?: string; sort?: string }, string?];
  if (route !== 'GET /stores/:id/orders' || view.tab !== 'in_progress') return query;
  const queryKey = [route, params, { ...view, sort: 'due' }, pages];
  return { ...query, queryKey, queryHash: hashKey(queryKey) };
}

/** Orders that release 0.1.0 saved have no `payments`. They are upgraded, so that they still open with no signal. */
function readSaved(text: string): PersistedClient {
  if (text.includes('"payments":')) return JSON.parse(text);
  const client: PersistedClient = JSON.parse(text, (_name, value) => (value?.timeline && value.paid ? upgradeOrder(value) : value));
  return { ...client, clientState: { ...client.clientState, queries: client.clientState.queries.map(underTodaysKey) } };
}

export const savedReads = (): ReturnType<typeof createAsyncStoragePersister> =>
  createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'saved-reads',
    throttleTime: 0,
    serialize: serializeWithinCap,
    deserialize: readSaved,
  });
