import { useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer();

test('a batch accepts oldest first, and names each order that it held back', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct({ stock: 3 });
  const orders = [];
  for (const qty of [2, 2, 1, 1]) orders.push(await shop.place([[loaf, qty]]));
  await shop.act(orders[3], 'reject', { reason: 'Closed' });

  const chosen = orders.map(({ id, version }) => ({ id, version })).reverse();
  const { done, heldBack } = await shop.seller.post(`${shop.path}/orders/batch`, { action: 'accept', orders: [...chosen, chosen[3]] });

  expect(done.map(order => order.id)).toEqual([orders[0].id, orders[2].id]);
  expect(heldBack).toMatchObject([
    { order: { id: orders[1].id, status: 'new' }, refusal: { code: 'short_stock', lines: [{ needed: 2, available: 1 }] } },
    { order: { id: orders[3].id, status: 'rejected' }, refusal: { code: 'order_changed' } },
  ]);
  expect(await shop.stockOf(loaf)).toBe(0);
});

test('a batch with no list takes every order, 200 at a time', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct({ stock: 500 });
  await Promise.all(Array.from({ length: 202 }, () => shop.place([[loaf, 1]])));
  const delivery = await shop.place([[loaf, 1]], { fulfilment: 'delivery', deliveryAddress: '2 Elm Street' });
  const batch = (action, cursor?) => shop.seller.post(`${shop.path}/orders/batch`, { action, cursor });

  const first = await batch('accept');
  expect(first.done).toHaveLength(200);
  expect(await batch('accept', first.nextCursor)).toMatchObject({ done: { length: 3 }, nextCursor: null });

  const last = await batch('ready', (await batch('ready')).nextCursor);
  expect(last.heldBack).toMatchObject([{ order: { id: delivery.id }, refusal: { code: 'wrong_status' } }]);
});

test("a batch that names another store's order does nothing", async () => {
  const [shop, other] = await Promise.all([openShop(server), openShop(server)]);
  const own = await shop.place([[await shop.addProduct(), 1]]);
  const theirs = await other.place([[await other.addProduct(), 1]]);
  const reply = await shop.seller.send('POST', `${shop.path}/orders/batch`, {
    action: 'accept',
    orders: [{ id: own.id }, { id: theirs.id }],
  });
  expect(reply.status).toBe(404);
  expect([(await shop.reload(own)).status, (await other.reload(theirs)).status]).toEqual(['new', 'new']);
});

test('the pick list adds up what accepted orders still need', async () => {
  const shop = await openShop(server);
  const [loaf, jam] = [await shop.addProduct(), await shop.addProduct({ name: 'Jam', sku: 'J1' })];
  const first = await shop.act(
    await shop.place([
      [loaf, 2],
      [jam, 1],
      [loaf, 1],
    ]),
    'accept'
  );
  const second = await shop.act(
    await shop.place([
      [loaf, 3],
      [jam, 1],
    ]),
    'accept'
  );
  await shop.act(second, 'refund', { lines: [{ lineId: second.lines[1].id, qty: 1 }] });
  await shop.act(await shop.act(await shop.place([[jam, 1]]), 'accept'), 'ready');
  await shop.place([[jam, 1]]);

  expect(await shop.seller.get(`${shop.path}/pick-list`)).toMatchObject({
    orderCount: 2,
    items: [
      { name: 'Jam', sku: 'J1', qty: 1, orders: [{ number: first.number, qty: 1 }] },
      {
        name: 'Sourdough loaf',
        qty: 6,
        orders: [
          { id: first.id, qty: 3 },
          { id: second.id, qty: 3 },
        ],
      },
    ],
  });
});
