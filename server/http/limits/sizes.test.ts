import { once } from 'node:events';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { useCluster } from '../../testing/cluster';
import { startRequest } from '../../testing/rawRequest';
import { openTill } from '../../testing/till';

// Past this heap, the server dies and every later test here fails.
const cluster = useCluster(undefined, { NODE_OPTIONS: '--max-old-space-size=128' });
let shop: Awaited<ReturnType<typeof openTill>>;
let loaf;

beforeAll(async () => {
  shop = await openTill(cluster);
  loaf = await shop.addProduct({ price: 10 ** 7 });
});

const order = (lines, fields?) => shop.buyer.send('POST', '/buyer/orders', shop.orderBody(lines, fields));

test.each([
  ['500 lines', over => order(Array(500 + over).fill([loaf, 1]))],
  ['a quantity of 100,000', async over => order([[await shop.addProduct({ price: 1 }), 100_000 + over]])],
  ['a subtotal of 10^12', over => order([[loaf, 100_000], ...Array(over).fill([loaf, 1])])],
  ['an amount of 10^12', over => shop.seller.send('POST', `${shop.path}/gift-cards`, { initial: 10 ** 12 + over })],
  ['a note of 2,000 characters', over => order([[loaf, 1]], { note: 'n'.repeat(2000 + over) })],
])('%s is taken, and one more is 422', async (_limit, send) => {
  expect([(await send(0)).status, (await send(1)).status]).toEqual([201, 422]);
});

test.each([
  ['/buyer/orders', 2 ** 20],
  ['/uploads', 20 * 2 ** 20],
])('%s refuses a body over %d bytes before any of it is sent', async (path, most) => {
  const headers = { authorization: `Bearer ${shop.seller.token}`, 'content-type': 'application/json', 'content-length': most + 1 };
  const { sending, reply } = startRequest(cluster.url + path, { method: 'POST', headers });
  sending.flushHeaders();
  expect((await reply).status).toBe(413);
  sending.destroy();
});

test('JSON with no stated length is cut off at the limit', async () => {
  const { sending, reply } = startRequest(`${cluster.url}/auth/email`, { method: 'POST', headers: { 'content-type': 'application/json' } });
  sending.write(' '.repeat(2 ** 20 + 1));
  expect((await reply).status).toBe(413);
  await once(sending.destroy(), 'close');
});

test.each([
  ['/buyer/orders', 'lines', '{}'],
  ['/pos/orders', 'lines', '0'],
  ['/stores/:id/till', 'offlineIds', '0'],
  ['/stores/:id/services', 'slots', '{}'],
])('%s refuses a megabyte of wrong %s, several at once', async (path, field, item) => {
  const body = `{"${field}":[${Array(Math.floor(10 ** 6 / (item.length + 1))).fill(item)}]}`;
  const headers = { authorization: `Bearer ${shop.seller.token}`, 'content-type': 'application/json' };
  const send = () => fetch(cluster.url + path.replace(':id', shop.store.id), { method: 'POST', headers, body });
  for (const response of await Promise.all([send(), send(), send()])) {
    expect(response.status).toBe(422);
    expect((await response.text()).length).toBeLessThan(10_000);
  }
});

test('deeply nested JSON is refused', async () => {
  const headers = { authorization: `Bearer ${shop.seller.token}`, 'content-type': 'application/json', 'idempotency-key': 'deep' };
  const body = `{"name":${'['.repeat(200_000)}${']'.repeat(200_000)}}`;
  expect((await fetch(`${cluster.url}${shop.path}/customers`, { method: 'POST', headers, body })).status).toBe(422);
});

test('a small file that claims a huge picture is refused undecoded', async () => {
  const body = await sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  for (const offset of [16, 20]) body.writeUInt32BE(19_000, offset);
  body.writeUInt32BE(crc32(body.subarray(12, 29)), 29);
  const headers = { authorization: `Bearer ${shop.seller.token}`, 'content-type': 'image/png' };
  const response = await fetch(`${cluster.url}/uploads`, { method: 'POST', headers, body });
  expect((await response.json()).code).toBe('photo_too_many_pixels');
});
