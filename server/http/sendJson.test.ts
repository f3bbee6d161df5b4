import { gunzipSync } from 'node:zlib';
import { rawGet } from '../testing/rawRequest';
import { useTestServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { toJson } from './sendJson';

const server = useTestServer({ rateLimit: true, testPayments: false, trustProxy: ['loopback'] });
const REMOTE = { 'x-forwarded-for': '192.0.2.1' };

test('a large reply is compressed only for a remote client that asks', async () => {
  const get = (headers, path = '/openapi.json') => rawGet(server.url + path, headers);
  const plain = await get(REMOTE);
  expect(gunzipSync((await get({ ...REMOTE, 'accept-encoding': 'br, gzip;q=0.5' })).body).equals(plain.body)).toBe(true);
  const others = [
    get({ 'accept-encoding': 'gzip' }),
    get({ ...REMOTE, 'accept-encoding': 'gzip;q=0' }),
    get({ ...REMOTE, 'accept-encoding': 'gzip' }, '/health'),
  ];
  expect([plain, ...(await Promise.all(others))].map(reply => reply.headers['content-encoding'])).toEqual(Array(4).fill(undefined));
});

test('a reply of over a megabyte arrives whole, plain and compressed', async () => {
  const shop = await openShop(server);
  const lines = Array(500).fill({ productId: (await shop.addProduct()).id, qty: 1 });
  const order = { lines, fulfilment: 'pickup', paymentMethod: 'cash', customer: { name: 'Zoë 🍞' } };
  await Promise.all(Array.from({ length: 12 }, () => shop.seller.post(`${shop.path}/orders`, order)));

  const path = `${shop.path}/orders`;
  const plain = await shop.seller.get(path);
  expect(plain.items.map(({ customer, lines }) => [customer.name, lines.length])).toEqual(Array(12).fill(['Zoë 🍞', 500]));
  const zipped = await rawGet(server.url + path, { ...REMOTE, 'accept-encoding': 'gzip', authorization: `Bearer ${shop.seller.token}` });
  expect(JSON.parse(gunzipSync(zipped.body).toString())).toEqual(plain);
});

test('a reply that is written in slices reads as one that is written at once', async () => {
  const long = Array.from({ length: 60 }, (_, index) => ({ name: `Zoë "${index}" 🍞`, note: undefined }));
  for (const body of [null, long, { gone: undefined, done: long, heldBack: [], ids: long.map(String), nextCursor: null }]) {
    expect(String(await toJson(body))).toBe(JSON.stringify(body));
  }
});
