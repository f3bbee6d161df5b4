import { problemsIn, useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer();
afterEach(async () => expect(await problemsIn(server.backend.database)).toEqual([]));

/** Fulfilled and unpaid orders of 1000 and 3000, and an accepted one of 2000. */
async function shopWithDebtor() {
  const shop = await openShop(server);
  const loaf = await shop.addProduct();
  const orders = [];
  for (const [qty, steps] of [
    [1, ['accept', 'ready', 'fulfil']],
    [2, ['accept']],
    [3, ['accept', 'ready', 'fulfil']],
  ] as const) {
    const order = await shop.place([[loaf, qty]]);
    for (const step of steps) await shop.act(order, step);
    orders.push(order);
  }
  const customer = `${shop.path}/customers/${orders[0].customerId}`;
  return {
    ...shop,
    orders,
    owes: async () => (await shop.seller.get(customer)).owes,
    settle: (amount, method = 'transfer', expectedOwes?) =>
      shop.seller.send('POST', `${customer}/settle`, { method, amount, expectedOwes }),
    dues: async () => (await Promise.all(orders.map(shop.reload))).map(order => order.due),
  };
}

test('settling pays fulfilled orders oldest first, and never more than is owed', async () => {
  const shop = await shopWithDebtor();
  expect((await shop.seller.get(`${shop.path}/customers`)).items).toMatchObject([{ owes: 4000 }]);
  expect(await shop.settle(4001)).toMatchObject({ status: 409, body: { code: 'over_payment' } });
  for (const amount of [0, null, undefined]) expect((await shop.settle(amount)).status).toBe(422);

  expect(await shop.settle(1500)).toMatchObject({ status: 200, body: { owes: 2500, totalSpent: 1500 } });
  expect(await shop.dues()).toEqual([0, 2000, 2500]);
  expect((await shop.settle(2500, 'cash')).body.owes).toBe(0);
  expect((await shop.reload(shop.orders[2])).payments).toMatchObject([
    { method: 'transfer', amount: 500 },
    { method: 'cash', amount: 2500 },
  ]);
});

test('the same payment from two phones is recorded once', async () => {
  const shop = await shopWithDebtor();
  const replies = await Promise.all([shop.settle(1500, 'cash', 4000), shop.settle(1500, 'cash', 4000)]);
  expect(replies.map(({ body }) => body.code ?? body.owes).sort()).toEqual([2500, 'debt_changed']);
  expect(await shop.owes()).toBe(2500);
});

test('a debt follows undo and discounts, and other phones hear of it', async () => {
  const shop = await shopWithDebtor();
  const { cursor } = await shop.seller.get(`${shop.path}/events`);
  await shop.act(shop.orders[0], 'undo');
  expect(await shop.owes()).toBe(3000);
  expect((await shop.seller.get(`${shop.path}/events?after=${cursor}`)).events).toContainEqual({
    type: 'customer.changed',
    recordId: shop.orders[0].customerId,
  });
  await shop.act(shop.orders[2], 'refund', { amount: 200 });
  expect(await shop.owes()).toBe(2800);
});

test('the unpaid orders split into debts and unfinished ones', async () => {
  const shop = await shopWithDebtor();
  const list = query => shop.seller.get(`${shop.path}/orders?unpaid=true${query}`);
  const dues = async query => (await list(query)).items.map(order => order.due);
  expect([await dues(''), await dues('&owed=true'), await dues('&owed=false')]).toEqual([[3000, 2000, 1000], [3000, 1000], [2000]]);
  expect((await list('')).filterCounts).toMatchObject({ unpaid: 3, owed: 2 });
});
