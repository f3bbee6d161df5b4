import { useTestServer } from '../../testing/server';
import { openShop, type Shop } from '../../testing/shop';
import { writeStore } from '../../store/storeWriter';

const server = useTestServer();

const list = (shop: Shop, query = {}) => shop.seller.get(`${shop.path}/orders?${new URLSearchParams(query)}`);
const numbers = page => page.items.map(order => order.number);

async function everyPage(shop: Shop, query, betweenPages = async () => {}) {
  const seen = [];
  for (let cursor = ''; cursor !== null; await betweenPages()) {
    const page = await list(shop, { ...query, cursor });
    seen.push(...numbers(page));
    cursor = page.nextCursor;
  }
  return seen;
}

test('each order is in one tab: queues oldest first, the rest newest first', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct({ stock: 50 });
  const after = async (...actions) => {
    const order = await shop.place([[loaf, 1]]);
    for (const action of actions) await shop.act(order, action, { reason: 'Closed', method: 'cash' });
    return order.number;
  };
  const tabs = {
    new: [await after(), await after('payment')],
    in_progress: [await after('accept', 'ready'), await after('accept')],
    done: [await after('accept', 'ready', 'fulfil'), await after('accept', 'ready', 'fulfil', 'refund')].reverse(),
    cancelled: [await after('reject'), await after('cancel'), await after('payment', 'refund')].reverse(),
  };
  for (const [tab, expected] of Object.entries(tabs)) expect(numbers(await list(shop, { tab }))).toEqual(expected);
  expect(await list(shop, { unpaid: 'true', limit: '1' })).toMatchObject({
    items: [{ number: tabs.done[1] }],
    counts: { new: 2, in_progress: 2, done: 2, cancelled: 3 },
    filterCounts: { attention: 0, unpaid: 4 },
  });
});

test('pages have no gap or repeat while orders arrive and leave', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct({ stock: 50 });
  const orders = [];
  for (let count = 0; count < 7; count++) orders.push(await shop.place([[loaf, 1]]));
  let step = 0;
  const seen = await everyPage(shop, { tab: 'new', limit: '3' }, async () => {
    if (step >= 2) return;
    await shop.act(orders[step++], 'accept');
    orders.push(await shop.place([[loaf, 1]]));
  });
  expect(seen).toEqual(orders.map(order => order.number));
});

describe('search', () => {
  let shop: Shop;
  let wanted;
  beforeAll(async () => {
    shop = await openShop(server);
    const tart = await shop.addProduct({ name: 'Crème brûlée (gluten-free)' });
    const customer = await shop.seller.post(`${shop.path}/customers`, {
      name: "Zoë O'Brien",
      phone: '+44 7700 900123',
      email: 'zoe.ob@mail.example',
    });
    await shop.place([[await shop.addProduct(), 1]]);
    wanted = await shop.seller.post(`${shop.path}/orders`, shop.orderBody([[tart, 1]], { customerId: customer.id }));
  });

  test.each([
    ...['#1002', ' 1002 ', 'zoe', 'ZOË', 'obrien', 'O’Brien', 'brien zo', 'creme', 'BRUL', 'gluten free', 'glutenfree', 'zoe creme'],
    ...['07700 900123', '+447700900123', '(7700) 900-123', '900123', 'zoe.ob@mail.example', 'Zoe.OB@'],
  ])('finds the order by %j', async q => expect(numbers(await list(shop, { q }))).toEqual([wanted.number]));

  test.each(['rien', 'zoe sourdough', '1003', "zoe%' or 1=1"])('finds nothing for %j', async q =>
    expect((await list(shop, { q })).items).toEqual([])
  );
});

test('a search pages across the blocks of the word index, in both directions', async () => {
  const shop = await openShop(server);
  const [loaf, jam] = [await shop.addProduct(), await shop.addProduct({ name: 'Jam' })];
  const expected = [];
  for (let count = 0; count < 7; count++) {
    expected.push((await shop.place([[loaf, 1]])).number);
    await shop.place([[jam, 1]]);
    await writeStore(server.backend, shop.store.id, async tx => void (tx.counters.lastPosition += 3000 * count));
  }
  expect(await everyPage(shop, { q: 'sample loaf', tab: 'new', limit: '2' })).toEqual(expected);
  expect(await everyPage(shop, { q: 'sour', limit: '3' })).toEqual(expected.toReversed());
});

test('a cursor from elsewhere is refused', async () => {
  const shop = await openShop(server);
  expect(await shop.seller.send('GET', `${shop.path}/orders?cursor=nonsense`)).toMatchObject({ status: 422, body: { code: 'invalid' } });
});

test('a number after # finds that order, and not a newer one whose phone ends so', async () => {
  const shop = await openShop(server);
  const lines = [[await shop.addProduct(), 1]];
  await shop.place(lines);
  await shop.seller.post(`${shop.path}/orders`, shop.orderBody(lines, { customer: { name: 'Maya', phone: '+1 503 555 1001' } }));
  for (const q of ['#1001', ' # 1001 ', '＃１００１']) expect(numbers(await list(shop, { q }))).toEqual([1001]);
  for (const q of ['1001', '#100']) expect(numbers(await list(shop, { q }))).toEqual([1002, 1001]);
});

test('`fields` cuts each order down, and leaves the rest of the page as it is', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct({ stock: 1 });
  for (const qty of [1, 2]) await shop.place([[loaf, qty]]);
  const whole = await list(shop, { limit: '1' });
  const [{ id, number, total, customer, shortages }] = whole.items;
  expect(shortages).toHaveLength(1);
  expect(await list(shop, { limit: '1', fields: 'number, total,customer,' })).toEqual({
    ...whole,
    items: [{ id, number, total, customer }],
  });
  for (const field of ['id', 'status', 'createdAt', 'fulfilment', 'customerId', 'needsStock', 'due']) {
    expect((await list(shop, { limit: '1', fields: field })).items).toEqual([{ id, [field]: whole.items[0][field] }]);
  }
  expect((await list(shop, { limit: '1', fields: 'shortages' })).items).toEqual([{ id, shortages }]);
  expect(await list(shop, { limit: '1', fields: '' })).toEqual(whole);
  await expect(list(shop, { fields: 'number,__proto__' })).rejects.toThrow(/422.*no field ..__proto__/);
});

test('a list of new and answered orders shows each as its own route does', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct({ name: 'Zoë\'s "rye" 🍞', stock: 2 });
  await shop.act(await shop.place([[loaf, 1]]), 'accept');
  await shop.place([[loaf, 5]]);
  await shop.act(await shop.place([[loaf, 1]]), 'accept');
  const { items } = await list(shop, {});
  expect(items.map(order => order.shortages?.length)).toEqual([undefined, 1, undefined]);
  expect(items).toEqual(await Promise.all(items.map(({ id }) => shop.seller.get(`${shop.path}/orders/${id}`))));
});
