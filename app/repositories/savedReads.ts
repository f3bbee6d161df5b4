import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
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

export const savedReads = (): ReturnType<typeof createAsyncStoragePersister> =>
  createAsyncStoragePersister({ storage: AsyncStorage, key: 'saved-reads', throttleTime: 0, serialize: serializeWithinCap });
