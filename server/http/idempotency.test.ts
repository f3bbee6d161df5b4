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
