import AsyncStorage from '@react-native-async-storage/async-storage';
import { invalid } from '@storefront/core/rules/refusal';
import { onlineManager } from '@tanstack/react-query';
import { Unreachable } from './transport';
import { InDoubt, newWrites } from './writes';

/** A server that makes one record for each key. While `isCut`, it acts but no answer gets out. */
function flakyServer() {
  const saved = new Map();
  const server = {
    isCut: false,
    edits: [],
    saved,
    async call(route, { key, body, params, query }) {
      const earlier = saved.get(key);
      if (route.startsWith('POST') && !earlier) saved.set(key, { ...body, id: `made-${saved.size}` });
      if (server.isCut) throw new Unreachable();
      if (route === 'GET /account/writes') return { done: saved.has(query.key), reply: saved.get(query.key) };
      if (route.startsWith('PATCH')) return (server.edits.push({ route, params, body }), body);
      if (earlier && JSON.stringify({ ...body, id: earlier.id }) !== JSON.stringify(earlier)) throw invalid('key_reused', '');
      return saved.get(key);
    },
  };
  return server;
}

async function afterLostReply(route, body) {
  const [server, form] = [flakyServer(), { onLateNews: jest.fn() }];
  const writes = newWrites(server);
  server.isCut = true;
  await expect(writes.send(route, { body }, form)).rejects.toBeInstanceOf(InDoubt);
  server.isCut = false;
  return { server, form, writes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());
afterEach(() => AsyncStorage.clear());

test.each([
  ['POST /stores', 'PATCH /stores/:id', { id: 'made-0' }],
  ['POST /stores/:id/customers', 'PATCH /stores/:id/customers/:customerId', { customerId: 'made-0' }],
])('%s, sent again with a change, edits what the first try made', async (route, edit, params) => {
  const { server, form, writes } = await afterLostReply(route, { name: 'Ann' });
  expect(await writes.send(route, { body: { name: 'Anna' } }, form)).toMatchObject({ isOutdated: false });
  expect([server.saved.size, server.edits]).toEqual([1, [{ route: edit, params, body: { name: 'Anna' } }]]);
});

test('a gift card is not issued twice from one form, but another form can issue the same value once the seller knows', async () => {
  const route = 'POST /stores/:id/gift-cards';
  const first = await afterLostReply(route, { initial: 500 });
  await jest.advanceTimersByTimeAsync(2000);
  expect(await first.writes.send(route, { body: { initial: 900 } }, first.form)).toMatchObject({
    reply: { initial: 500 },
    isOutdated: true,
  });
  expect(first.server.saved.size).toBe(1);

  const { server, form, writes } = await afterLostReply(route, { initial: 500 });
  await jest.advanceTimersByTimeAsync(2000);
  expect(form.onLateNews).toHaveBeenCalledWith({ reply: { id: 'made-0', initial: 500 } });
  await writes.send(route, { body: { initial: 500 } }, { onLateNews: jest.fn() });
  expect(server.saved.size).toBe(2);
});

test.each([
  'POST /stores/:id/gift-cards',
  'POST /stores/:id/customers/:customerId/settle',
  'POST /stores/:id/products/:productId/stock',
  'POST /orders/:id/notes',
])('after a restart, %s is not done twice, and the seller is told of it once', async route => {
  const body = { amount: 500 };
  async function restarted() {
    const { server } = await afterLostReply(route, body);
    jest.clearAllTimers();
    const [writes, app] = [newWrites(server), { onLateNews: jest.fn() }];
    await writes.resume(app);
    return { server, writes, app };
  }
  const hasty = await restarted();
  await hasty.writes.send(route, { body }, { onLateNews: jest.fn() });
  expect([hasty.server.saved.size, await AsyncStorage.getAllKeys()]).toEqual([1, []]);

  const { app } = await restarted();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(app.onLateNews.mock.calls).toEqual([[{ reply: { id: 'made-0', ...body } }]]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a write stays in doubt through a try made offline, and through hours with the app closed', async () => {
  const [route, body] = ['POST /stores/:id/products/:productId/stock', { cause: 'received', qty: 5 }];
  const { server, form, writes } = await afterLostReply(route, body);
  server.isCut = true;
  onlineManager.setOnline(false);
  await expect(writes.send(route, { body }, form)).rejects.toBeInstanceOf(Unreachable);
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + 3 * 3_600_000);
  onlineManager.setOnline(true);
  server.isCut = false;

  const restarted = newWrites(server);
  await restarted.resume({ onLateNews: jest.fn() });
  await restarted.send(route, { body }, { onLateNews: jest.fn() });
  expect(server.saved.size).toBe(1);
});
