import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refusal } from '@storefront/core/rules/refusal';
import { QUEUED_SALE_PREFIX, wipeDeviceStorage } from '../../repositories/deviceStorage';
import { signedApi } from './api';
import { loadSession } from './session';
import { httpTransport, Unreachable } from './transport';

const OLD = { accessToken: 'old', refreshToken: 'old-refresh', storeId: 'shop' };
const NEW = { accessToken: 'new', refreshToken: 'new-refresh', storeId: 'shop' };

const reply = (status, body) => ({ status, ok: status < 300, json: async () => (typeof body === 'string' ? JSON.parse(body) : body) });
const unauthorized = () => reply(401, { code: 'unauthorized', message: 'Sign in.' });

/** The server takes only the new token, and answers a refresh with `onRefresh`. */
async function connect(onRefresh = async () => reply(200, NEW)) {
  global.fetch = jest.fn(async (url, { headers }) => {
    if (url.endsWith('/auth/refresh')) return onRefresh();
    return headers.Authorization === 'Bearer new' ? reply(200, { url }) : unauthorized();
  });
  const send = httpTransport(() => 'https://shop.test', jest.fn());
  const session = await loadSession(send, wipeDeviceStorage);
  await session.keep(OLD);
  const refreshes = () => fetch.mock.calls.filter(([url]) => url.endsWith('/auth/refresh'));
  return { api: signedApi(send, session), session, refreshes, restart: () => loadSession(send, wipeDeviceStorage) };
}

test('calls that meet a 401 together share one refresh, and the new tokens outlive a restart', async () => {
  const { api, refreshes, restart } = await connect();
  const replies = await Promise.all([
    api.call('GET /stores/:id'),
    api.call('GET /stores/:id/products', { query: { q: 'a&b', cursor: '' } }),
  ]);
  expect(replies).toEqual([{ url: 'https://shop.test/stores/shop' }, { url: 'https://shop.test/stores/shop/products?q=a%26b' }]);
  expect(refreshes()).toHaveLength(1);
  expect((await restart()).state.getState().tokens).toEqual(NEW);
});

test('a refused refresh signs out, and wipes all but the queued sales', async () => {
  await AsyncStorage.multiSet([
    ['saved-reads', 'customers'],
    [`${QUEUED_SALE_PREFIX}:1`, 'sale'],
  ]);
  const { api, session, restart } = await connect(async () => unauthorized());
  await expect(api.call('GET /stores/:id')).rejects.toMatchObject({ status: 401 });
  expect(session.state.getState()).toEqual({ tokens: null, endedBy: 'server' });
  expect((await restart()).state.getState().tokens).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([`${QUEUED_SALE_PREFIX}:1`]);
});

test.each([
  ['no signal', () => Promise.reject(new TypeError('Network request failed')), Unreachable],
  ["a Wi-Fi login page's 401", async () => reply(401, '<html>'), Unreachable],
  ["a proxy's own JSON", async () => reply(401, { error: 'denied' }), Unreachable],
  ['a busy server', async () => reply(503, { code: 'busy', message: 'Busy.' }), Refusal],
])('a refresh that meets %s signs nobody out', async (_, onRefresh, failure) => {
  const { api, session } = await connect(onRefresh);
  await expect(api.call('GET /stores/:id')).rejects.toBeInstanceOf(failure);
  expect(session.state.getState().tokens).toEqual(OLD);
});

test('a refresh that is answered after a sign-out does not sign back in', async () => {
  const { api, session } = await connect(async () => (await session.end(), reply(200, NEW)));
  await expect(api.call('GET /stores/:id')).rejects.toMatchObject({ status: 401 });
  expect(session.state.getState().tokens).toBeNull();
});

test('tokens that another tab has rotated are used for the refresh', async () => {
  const { api, refreshes, restart } = await connect();
  await (await restart()).keep({ ...OLD, refreshToken: 'rotated' });
  await api.call('GET /stores/:id');
  expect(JSON.parse(refreshes()[0][1].body)).toEqual({ refreshToken: 'rotated' });
});
