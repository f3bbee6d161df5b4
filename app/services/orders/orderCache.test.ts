import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { numbered, pageOf, revised } from '../../testing/orderReplies';
import { afterDrawing } from '../../utils/afterDrawing';
import { COUNTS_QUERY, fileOrders, keepOrders } from './orderCache';
import { followOrderEvents } from './orderFeed';
import { readKey } from '../api/reads';

const listKey = query => [...readKey('GET /stores/:id/orders', { query }), 'pages'];
const countsKey = readKey('GET /stores/:id/orders', { query: COUNTS_QUERY });
const NEW = listKey({ tab: 'new' });
const IN_PROGRESS = listKey({ tab: 'in_progress' });
const paged = (...pages) => ({ pages: pages.map(items => pageOf(items)), pageParams: pages.map(String) });
const changed = order => ({ type: 'order.changed', orderId: order.id, version: order.version });

function cacheWith(...pages) {
  const cache = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  cache.setQueryData(NEW, paged(...pages));
  cache.setQueryData(IN_PROGRESS, paged([]));
  cache.setQueryData(countsKey, pageOf([], null, pages.flat()));
  const call = jest.fn();
  return {
    cache,
    call,
    hear: followOrderEvents({ call }, cache),
    rows: key => cache.getQueryData(key).pages.flatMap(page => page.items),
    counts: () => cache.getQueryData(countsKey).counts,
  };
}

test('a reply moves the order between lists and counts, once however often it comes', async () => {
  const [one, two] = [numbered(1), numbered(2)];
  const { cache, rows, counts } = cacheWith([one, two]);
  const accepted = revised(one, { status: 'accepted' });
  keepOrders(cache, [accepted]);
  keepOrders(cache, [accepted]);
  expect([rows(NEW), rows(IN_PROGRESS)]).toEqual([[two], [accepted]]);
  await new Promise(afterDrawing);
  expect(counts()).toMatchObject({ new: 1, in_progress: 1 });
});

test('an older copy is ignored, even when no loaded list holds the newer one', () => {
  const order = numbered(1);
  const { cache, rows } = cacheWith([order]);
  const accepted = revised(order, { status: 'accepted' });
  fileOrders(cache, [revised(accepted, { status: 'cancelled' })]);
  keepOrders(cache, [accepted]);
  expect([rows(NEW), rows(IN_PROGRESS)]).toEqual([[], []]);
});

test('a tick from another phone is read though the version stays, and an earlier tick never undoes it', async () => {
  const order = numbered(1, { status: 'accepted' });
  const { cache, call, hear, rows } = cacheWith([]);
  fileOrders(cache, [order]);
  const ticked = { ...order, packedLineIds: ['line'], packingVersion: 2 };
  call.mockResolvedValue(ticked);
  hear([{ ...changed(ticked), packingVersion: 2 }]);
  await waitFor(() => expect(rows(IN_PROGRESS)).toEqual([ticked]));
  keepOrders(cache, [{ ...order, packingVersion: 1 }]);
  expect(rows(IN_PROGRESS)).toEqual([ticked]);
});

test('a list that was read before an action and arrives after it does not undo it', async () => {
  const order = numbered(1);
  const { cache, rows } = cacheWith([order]);
  let answer;
  const reading = cache.fetchQuery({ queryKey: NEW, queryFn: () => new Promise(resolve => (answer = resolve)) });
  keepOrders(cache, [revised(order, { status: 'accepted' })]);
  answer(paged([order]));
  await reading;
  expect(rows(NEW)).toEqual([]);
});

test('patching a list that is out of date leaves it marked so', async () => {
  const { cache } = cacheWith([]);
  await cache.invalidateQueries({ queryKey: NEW });
  fileOrders(cache, [numbered(1)]);
  expect(cache.getQueryState(NEW).isInvalidated).toBe(true);
});

test.each(['before', 'just after'])('counts are left to the server when the feed tells of an action %s its reply', async when => {
  const order = numbered(1);
  const { cache, call, hear, counts } = cacheWith([order]);
  const accepted = revised(order, { status: 'accepted' });
  call.mockResolvedValue(accepted);
  if (when === 'just after') keepOrders(cache, [accepted]);
  hear([changed(accepted)]);
  cache.setQueryData(countsKey, pageOf([accepted]));
  if (when === 'before') keepOrders(cache, [accepted]);
  await new Promise(afterDrawing);
  expect(counts()).toMatchObject({ new: 0, in_progress: 1 });
});

test('with 100 pages loaded, an event costs one read for each record that changed elsewhere', async () => {
  const pages = Array.from({ length: 100 }, (_, page) => [numbered(page)]);
  const { cache, call, hear, rows } = cacheWith(...pages);
  const [own, other] = [pages[0][0], pages[70][0]].map(order => revised(order, { status: 'accepted' }));
  call.mockImplementation(async route => (route.includes('products') ? { id: 'loaf', stock: 1 } : other));
  keepOrders(cache, [own]);
  hear([changed(own), changed(other), changed(other), ...['loaf', 'unwanted'].map(recordId => ({ type: 'product.changed', recordId }))]);

  await waitFor(() => expect(rows(NEW).at(-1).shortages).toMatchObject([{ needed: 2, available: 1 }]));
  expect(rows(IN_PROGRESS)).toEqual([own, other]);
  expect(call.mock.calls.map(([, { params }]) => params)).toEqual([{ orderId: other.id }, { productId: 'loaf' }]);
  expect(cache.getQueryState(NEW).isInvalidated).toBe(false);
});

test.each([
  ['a flood of changes', 21],
  ['a read that fails', 1],
])('after %s, lists are cut short and read afresh', async (_name, count) => {
  const pages = Array.from({ length: 30 }, (_, page) => [numbered(page)]);
  const { cache, call, hear, rows } = cacheWith(...pages);
  call.mockRejectedValue(new Error('No answer'));
  hear(pages.slice(0, count).map(([order]) => changed(revised(order, {}))));
  await waitFor(() => expect(cache.getQueryState(NEW).isInvalidated).toBe(true));
  expect(rows(NEW)).toHaveLength(2);
  expect(call.mock.calls.length).toBeLessThanOrEqual(1);
});
