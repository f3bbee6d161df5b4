import { gunzipSync } from 'node:zlib';
import { rawGet } from '../testing/rawRequest';
import { useTestServer } from '../testing/server';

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
