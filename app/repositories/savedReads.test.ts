import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, QueryClient } from '@tanstack/react-query';
import { restoreReads } from '../services/api/reads';
import queue from '../testing/queuedSales.format1.json';
import { readStoredSales } from './queuedSales';

test("an earlier release's cache is dropped, and its queued sales stay", async () => {
  const queryKey = ['GET /stores/:id/orders', {}, { tab: 'new' }, 'pages'];
  const state = { data: { pages: [{ items: [], nextCursor: null }], pageParams: [null] }, status: 'success', dataUpdatedAt: 1 };
  const clientState = { mutations: [], queries: [{ queryKey, queryHash: hashKey(queryKey), state }] };
  await AsyncStorage.setItem('saved-reads', JSON.stringify({ buster: '1', timestamp: 1, clientState }));
  await AsyncStorage.multiSet(Object.entries(queue).map(([key, record]) => [key, JSON.stringify(record)]));

  const cache = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await restoreReads(cache);

  expect(cache.getQueriesData({})).toEqual([]);
  expect(await readStoredSales('store-1')).toMatchObject({ queued: Object.values(queue).map(({ sale }) => sale), unreadable: [] });
});
