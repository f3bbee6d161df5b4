import AsyncStorage from '@react-native-async-storage/async-storage';
import { orderRecord } from '@storefront/core/contract/orderRecord';
import { hashKey, QueryClient } from '@tanstack/react-query';
import { readFileSync } from 'node:fs';
import { readKey, restoreReads } from '../services/api/reads';

const LIST = 'GET /stores/:id/orders';
const release = readFileSync(`${__dirname}/../../server/testing/releases/0.1.0.sql`, 'utf8');
const oldOrders = [...release.matchAll(/^insert into "orders" .*?'(\{.*\})'\);$/gm)].map(([, json]) =>
  JSON.parse(json.replaceAll("''", "'"))
);

test("the orders that 0.1.0 saved open whole, under today's key", async () => {
  const queryKey = [LIST, {}, { tab: 'in_progress' }, 'pages'];
  const state = { data: { pages: [{ items: oldOrders, nextCursor: null }], pageParams: [null] }, status: 'success', dataUpdatedAt: 1 };
  const clientState = { mutations: [], queries: [{ queryKey, queryHash: hashKey(queryKey), state }] };
  await AsyncStorage.setItem('saved-reads', JSON.stringify({ buster: '1', timestamp: 1, clientState }));

  const cache = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await restoreReads(cache);

  const { pages } = cache.getQueryData([...readKey(LIST, { query: { tab: 'in_progress', sort: 'due' } }), 'pages']);
  const opened = pages[0].items.map(order => orderRecord.parse(order));
  expect(opened.length).toBeGreaterThan(3);
  expect(opened).toMatchObject(oldOrders.map(({ id, due, paid, lines }) => ({ id, due, paid, lines })));
});
