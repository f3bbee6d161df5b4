import { request } from 'node:http';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { DAY, MINUTE } from '@storefront/core/rules/time/durations';
import { useTestServer } from '../../testing/server';
import { openShop, signIn } from '../../testing/shop';

const server = useTestServer();

const picture = (width = 40, height = 30) => sharp({ create: { width, height, channels: 3, background: 'tomato' } });

async function upload(shop, body, headers: Record<string, string> = { 'content-type': 'image/jpeg' }) {
  const reply = await fetch(`${server.url}/uploads`, {
    method: 'POST',
    headers: { authorization: `Bearer ${shop.seller.token}`, ...headers },
    body,
  });
  return { status: reply.status, ...(await reply.json()) };
}
const uploaded = async shop => (await upload(shop, await picture().png().toBuffer())).url;
const download = async url => Buffer.from(await (await fetch(url)).arrayBuffer());
const statusOf = async url => (await fetch(url, { method: 'HEAD' })).status;

test('a photo is turned upright, resized and stripped of its location', async () => {
  const located = picture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Model: 'Pocket camera' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 30/1 0/1' } });
  const original = await located.jpeg().toBuffer();
  expect(original.includes('Pocket camera')).toBe(true);
  const { status, url } = await upload(await openShop(server), original);
  expect(status).toBe(201);
  const { width, height, exif, xmp, icc, orientation } = await sharp(await download(url)).metadata();
  expect({ width, height, exif, xmp, icc, orientation }).toEqual({ width: 1200, height: 1600 });
  expect(await sharp(await download(`${url}?size=small`)).metadata()).toMatchObject({ format: 'jpeg', width: 300, height: 400 });
});

test.each(['png', 'webp', 'gif'] as const)('a transparent %s lands on white, whatever type it claims', async format => {
  const clear = await sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } })
    .toFormat(format)
    .toBuffer();
  const { url } = await upload(await openShop(server), clear, { 'content-type': 'application/octet-stream' });
  expect([
    ...(
      await sharp(await download(url))
        .raw()
        .toBuffer()
    ).subarray(0, 3),
  ]).toEqual([255, 255, 255]);
});

test('a form with one file is taken once, even when it is sent again', async () => {
  const shop = await openShop(server);
  const form = new FormData();
  form.set('caption', 'Front');
  form.set('file', new Blob([await picture().jpeg().toBuffer()]), 'front.jpg');
  const first = await upload(shop, form, { 'idempotency-key': 'front' });
  expect(first.status).toBe(201);
  expect(await upload(shop, form, { 'idempotency-key': 'front' })).toEqual(first);
  expect(await upload(shop, new FormData(), {})).toMatchObject({ status: 422, code: 'not_a_photo' });
  expect(await upload(shop, 'no parts', { 'content-type': 'multipart/form-data; boundary=x' })).toMatchObject({ status: 400 });
});

test('what is not a whole photo is refused with its reason', async () => {
  const shop = await openShop(server);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const body of [svg, 'hello', '', undefined, await picture().tiff().toBuffer()]) {
    expect(await upload(shop, body)).toMatchObject({ status: 422, code: 'not_a_photo' });
  }
  const whole = await picture(900, 900).jpeg().toBuffer();
  expect(await upload(shop, whole.subarray(0, whole.length / 2))).toMatchObject({ status: 422, code: 'photo_damaged' });
  expect((await upload(shop, whole)).status).toBe(201);
});

test.each([
  [30_000, 30_000],
  [9000, 9000],
  [1_000_000, 2],
])('a small file that claims %d by %d pixels is refused before it is decoded', async (width, height) => {
  const png = await picture().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  expect(await upload(await openShop(server), png)).toMatchObject({ status: 422, code: 'photo_too_many_pixels' });
});

/** Announces a body and never sends it. */
function startUpload(shop, bytes: number) {
  const headers = { authorization: `Bearer ${shop.seller.token}`, 'content-type': 'image/jpeg', 'content-length': bytes };
  const sending = request(`${server.url}/uploads`, { method: 'POST', headers }).on('error', () => {});
  sending.flushHeaders();
  return { status: new Promise(resolve => sending.on('response', reply => resolve(reply.statusCode))), end: () => sending.destroy() };
}

test('more than 20 MB is refused before it is sent', async () => {
  const { status, end } = startUpload(await openShop(server), 20 * 2 ** 20 + 1);
  expect(await status).toBe(413);
  end();
});

test('a store sends ten photos at once at most, and holds up no other store', async () => {
  const [shop, other] = [await openShop(server), await openShop(server)];
  const stalled = Array.from({ length: 11 }, () => startUpload(shop, 1000));
  expect(await Promise.race(stalled.map(each => each.status))).toBe(429);
  expect(await uploaded(other)).toMatch(/\.jpg$/);
  stalled.forEach(each => each.end());
});

test('a product names only its own store’s photos, five at most, and buyers see them', async () => {
  const [shop, other] = [await openShop(server), await openShop(server)];
  const url = await uploaded(shop);
  for (const photos of [[await uploaded(other)], ['https://example.test/loaf.jpg'], Array(6).fill(url)]) {
    const { status, body } = await shop.seller.send('POST', `${shop.path}/products`, { name: 'Loaf', price: 1, stock: 1, photos });
    expect([status, Object.keys(body.fields)]).toEqual([422, ['photos']]);
  }
  const underOldAddress = url.replace(server.url, 'https://old.example.test');
  expect((await shop.addProduct({ photos: [underOldAddress] })).photos).toEqual([url]);
  expect((await shop.buyer.get(`/buyer${shop.path}/products`)).items[0].photos).toEqual([url]);
});

test('an order’s products and weighed products name their photos by address too', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct({ photos: [await uploaded(shop)] });
  const order = await shop.place([[loaf, 1]]);
  expect((await shop.seller.get(`${shop.path}/orders/${order.id}/products`)).items).toEqual([loaf]);

  server.advance(MINUTE);
  const { items } = await shop.seller.post(`${shop.path}/shipping-weights`, { lines: [{ productId: loaf.id, weightGrams: 500 }] });
  expect(items).toEqual([await shop.seller.get(`${shop.path}/products/${loaf.id}`)]);
});

test('a photo that no product names is gone a day later', async () => {
  const shop = await openShop(server);
  const [kept, shared, dropped, ofDeleted, neverUsed] = await Promise.all(Array.from({ length: 5 }, () => uploaded(shop)));
  const loaf = await shop.addProduct({ photos: [kept, shared, dropped] });
  const bun = await shop.addProduct({ photos: [shared, ofDeleted] });
  await server.runJobs();
  expect(await statusOf(neverUsed)).toBe(200);
  server.advance(DAY);
  await server.runJobs();
  expect(await Promise.all([dropped, neverUsed].map(statusOf))).toEqual([200, 404]);

  const seller = await signIn(server, shop.seller.email);
  await seller.patch(`${shop.path}/products/${loaf.id}`, { photos: [shared, kept] });
  await seller.delete(`${shop.path}/products/${bun.id}`);
  server.advance(DAY);
  await server.runJobs();
  expect(await Promise.all([kept, shared, dropped, ofDeleted].map(statusOf))).toEqual([200, 200, 404, 404]);
});
