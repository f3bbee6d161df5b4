import { DAY, later } from '@storefront/core/rules/time/durations';
import { sweepExpired } from '../store/sweep';
import { useTestServer } from '../testing/server';
import { openShop } from '../testing/shop';

const server = useTestServer();
const KEY = { 'idempotency-key': 'one' };

test('a refund whose reply was lost is made once', async () => {
  const shop = await openShop(server);
  const order = await shop.act(await shop.place([[await shop.addProduct({ price: 400 }), 5]]), 'payment', { method: 'cash' });
  const body = { lines: [{ lineId: order.lines[0].id, qty: 1 }] };
  const first = await shop.tryTo(order, 'refund', body, KEY);
  expect((await shop.tryTo(order, 'refund', body, KEY)).body).toEqual(first.body);
  expect((await shop.reload(order)).refunds).toMatchObject([{ amount: 400 }]);
});

test('a key belongs to one account and one request, and a refusal does not spend it', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct();
  const place = () => shop.buyer.send('POST', '/buyer/orders', shop.orderBody([[loaf, 1]]), KEY);
  const { body: order } = await place();
  expect(await place()).toMatchObject({ status: 201, body: { id: order.id } });
  expect((await shop.tryTo(order, 'ready', {}, KEY)).status).toBe(409);
  expect((await shop.tryTo(order, 'accept', {}, KEY)).status).toBe(200);
  expect(await shop.tryTo(order, 'ready', {}, KEY)).toMatchObject({ status: 422, body: { code: 'key_reused' } });
  expect(await shop.tryTo(order, 'accept', { version: 2 }, KEY)).toMatchObject({ status: 422, body: { code: 'key_reused' } });
});

test('the outcome of a create, an edit and a delete can be asked for by its key, by its own account alone', async () => {
  const shop = await openShop(server);
  const ask = (key, client = shop.seller) => client.get(`/account/writes?key=${key}`);
  const send = (method, path, key, body?) => shop.seller.send(method, `${shop.path}/products${path}`, body, { 'idempotency-key': key });
  expect(await ask('add')).toEqual({ done: false });

  const { body: loaf } = await send('POST', '', 'add', { name: 'Loaf', price: 100, stock: 1 });
  const recount = () => send('PATCH', `/${loaf.id}`, 'count', { stock: 5, expectedStock: 1 });
  expect([(await recount()).status, (await recount()).status]).toEqual([200, 200]);
  await send('DELETE', `/${loaf.id}`, 'delete');

  expect(await ask('add')).toEqual({ done: true, reply: loaf });
  expect(await ask('count')).toMatchObject({ done: true, reply: { stock: 5 } });
  expect(await ask('delete')).toEqual({ done: true });
  expect(await ask('add', shop.buyer)).toEqual({ done: false });
});

test('an account is deleted by a request that carries a key, and the key goes with it', async () => {
  const { seller } = await openShop(server);
  expect((await seller.send('DELETE', '/account', undefined, KEY)).status).toBe(204);
  expect((await seller.send('GET', '/account/writes?key=one')).status).toBe(401);
});

test('a repeat gives the order as it stands, in the view that its caller had', async () => {
  const shop = await openShop(server);
  const body = shop.orderBody([[await shop.addProduct(), 1]]);
  const place = () => shop.buyer.send('POST', '/buyer/orders', body, KEY);
  const { body: order } = await place();
  await shop.tryTo(order, 'accept', {}, KEY);
  const noted = await shop.act(order, 'notes', { text: 'Pays late' });

  expect(await shop.tryTo(order, 'accept', {}, KEY)).toMatchObject({ status: 200, body: noted });
  const again = await place();
  expect(again).toMatchObject({ status: 201, body: { id: order.id, status: 'accepted' } });
  expect(JSON.stringify(again.body)).not.toContain('Pays late');
});

test('a key is kept for two days', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct();
  const place = async () => (await shop.buyer.send('POST', '/buyer/orders', shop.orderBody([[loaf, 1]]), KEY)).body.id;
  const sweepIn = days => sweepExpired({ ...server.backend, now: () => later(server.backend.now(), days * DAY) });
  const first = await place();
  await sweepIn(1.9);
  expect(await place()).toBe(first);
  await sweepIn(2.1);
  expect(await place()).not.toBe(first);
});
