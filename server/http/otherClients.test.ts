import { daysAhead, offerService } from '../testing/bookings';
import { useTestServer } from '../testing/server';
import { madeOffline, openTill } from '../testing/till';

const server = useTestServer();

test('null in a POST means left out, but never "refund all"', async () => {
  const shop = await openTill(server);
  const loaf = await shop.addProduct({ description: null, photos: null, lowStockAt: null, active: null });
  expect(loaf).toMatchObject({ description: '', photos: [], lowStockAt: 0, active: true });
  const order = await shop.act(await shop.place([[loaf, 2]]), 'accept', { version: null, remove: null });
  await shop.act(order, 'payment', { method: 'cash' });
  await shop.act(order, 'refund', { lines: [{ lineId: order.lines[0].id, qty: 1, restock: null }], restock: null });
  expect((await shop.tryTo(order, 'refund', { lines: null })).status).toBe(422);
  expect((await shop.tryTo(order, 'refund', { lines: [null] })).status).toBe(422);
  expect(await shop.stockOf(loaf)).toBe(9);
});

test.each([
  ['an empty form', { 'content-type': 'application/x-www-form-urlencoded' }, ''],
  ['JSON called text', { 'content-type': 'text/plain' }, '{"version":1}'],
  ['JSON of no type', {}, Buffer.from('{"version":1}')],
  ['null', { 'content-type': 'application/json' }, 'null'],
])('an action takes %s as its body', async (_what, type, body) => {
  const shop = await openTill(server);
  const order = await shop.place([[await shop.addProduct(), 1]]);
  const headers = { authorization: `Bearer ${shop.seller.token}`, ...type };
  const response = await fetch(`${server.url}/orders/${order.id}/accept`, { method: 'POST', headers, body });
  expect(await response.json()).toMatchObject({ status: 'accepted' });
});

test('a time may leave out its seconds, but not its offset', async () => {
  const shop = await openTill(server);
  const loaf = await shop.addProduct();
  const sell = (soldAt: string) => shop.sell([[loaf, 1]], madeOffline({ soldAt }));
  expect((await sell('2020-01-06T04:00Z')).body.createdAt).toBe('2020-01-06T04:00:00.000Z');
  expect((await sell('2020-01-06T04:00+07:00')).body.createdAt).toBe('2020-01-05T21:00:00.000Z');
  expect((await sell('2020-01-06T04:00:00')).body.message).toContain('with its offset');
});

test('a limit above 200 gives a page of 200', async () => {
  const shop = await openTill(server);
  for (let count = 0; count < 201; count++) await shop.addGiftCard(100);
  const { items, nextCursor } = await shop.read('gift-cards?limit=1000');
  expect([items.length, nextCursor]).toEqual([200, expect.any(String)]);
}, 60_000);

test('an invalid body is 422 whatever it names, so it tells nothing of other stores', async () => {
  const [shop, other] = [await openTill(server), await openTill(server)];
  const { seller, buyer, path } = shop;
  const cart = product => shop.saleBody([[product, 0]]);
  const booking = ({ requestBody }) => ({ ...requestBody(daysAhead(1)), storeId: shop.store.id });
  const [own, foreign, inactive] = [await shop.addProduct(), await other.addProduct(), await shop.addProduct({ active: false })];
  const carts = [cart(own), cart(foreign), cart(inactive)];
  const bookings = [await offerService(shop), await offerService(other), await offerService(shop, { active: false })].map(booking);
  const orders = [await shop.place([[own, 1]]), await other.place([[foreign, 1]]), { id: 'unknown' }];
  for (const [client, route, bodies] of [
    [buyer, '/buyer/orders', carts],
    [seller, `${path}/orders`, carts],
    [seller, '/pos/orders', carts],
    [seller, '/pos/charge', carts],
    [buyer, '/buyer/bookings', bookings],
    [seller, `${path}/bookings`, bookings],
    [seller, '/deliveries', orders.map(({ id }) => ({ orderId: id, quoteId: 1 }))],
  ] as const) {
    const replies = await Promise.all(bodies.map(body => client.send('POST', route, body)));
    expect([route, replies.map(reply => reply.status)]).toEqual([route, [422, 422, 422]]);
  }
  expect((await shop.sell([[inactive, 0]], madeOffline())).status).toBe(422);
  await seller.patch(path, { published: false });
  expect((await buyer.send('POST', '/buyer/orders', cart(own))).status).toBe(422);
});
