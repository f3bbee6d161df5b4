import { finishErasing } from '../db/eraseStore';
import { problemsIn, useTestServer } from '../testing/server';
import { openShop } from '../testing/shop';

// Long writes are cut into parts only on SQLite.
const server = useTestServer({ databaseUrl: undefined });
const KEY = { 'idempotency-key': 'long' };
afterEach(() => jest.restoreAllMocks());

/** Ends a part after every order, and runs `beforePart` before each. */
function inSmallParts(beforePart: (part: number) => void = () => {}) {
  const { database } = server.backend;
  const { writeInParts } = database;
  let parts = 0;
  return jest.spyOn(database, 'writeInParts').mockImplementation((part, queue) =>
    writeInParts(db => {
      beforePart(parts++);
      return part(db, () => true);
    }, queue)
  );
}

function failAtPart(failing: number) {
  jest.spyOn(process.stderr, 'write').mockReturnValue(true);
  inSmallParts(part => {
    if (part === failing) throw new Error('The disk failed.');
  });
}

async function shopWithOrders(count: number, steps: string[]) {
  const shop = await openShop(server);
  const loaf = await shop.addProduct({ price: 100, stock: 1000 });
  const orders = [];
  while (orders.length < count) orders.push(await shop.place([[loaf, 1]]));
  for (const step of steps) await Promise.all(orders.map(order => shop.act(order, step)));
  const all = async field => (await Promise.all(orders.map(shop.reload))).map(order => order[field]);
  return { ...shop, loaf, orders, all };
}

test('another store writes in the middle of a batch, and its own store only after it', async () => {
  const [shop, other] = [await shopWithOrders(100, []), await openShop(server)];
  const ended = [];
  const meanwhile = [];
  const writeTo = (name, { store }) => server.backend.database.write(async () => ended.push(name), store.id);
  inSmallParts(part => (part === 1 ? meanwhile.push(writeTo('own', shop), writeTo('other', other)) : part === 100 && ended.push('batch')));
  await shop.seller.post(`${shop.path}/orders/batch`, { action: 'accept' });
  await Promise.all(meanwhile);
  expect(ended).toEqual(['other', 'batch', 'own']);
});

test('a settlement that was cut short goes on under its key, and takes no cent twice', async () => {
  const shop = await shopWithOrders(4, ['accept', 'ready', 'fulfil']);
  const settle = () =>
    shop.seller.send('POST', `${shop.path}/customers/${shop.orders[0].customerId}/settle`, { method: 'cash', amount: 250 }, KEY);
  failAtPart(5);
  expect((await settle()).status).toBe(500);
  expect(await shop.all('due')).toEqual([0, 100, 100, 100]);

  const twins = await Promise.all([settle(), settle()]);
  expect(twins.map(reply => reply.body.owes)).toEqual([150, 150]);
  expect(await shop.all('due')).toEqual([0, 0, 50, 100]);
  expect(await problemsIn(server.backend.database)).toEqual([]);
});

test('a settlement that was cut short counts as done, lets no other begin, and is finished by the server', async () => {
  const shop = await shopWithOrders(4, ['accept', 'ready', 'fulfil']);
  const settle = (amount, headers?) =>
    shop.seller.send('POST', `${shop.path}/customers/${shop.orders[0].customerId}/settle`, { method: 'cash', amount }, headers);
  failAtPart(5);
  expect((await settle(250, KEY)).status).toBe(500);
  expect(await shop.seller.get('/account/writes?key=long')).toMatchObject({ done: true, reply: { owes: 150, totalSpent: 250 } });
  expect((await settle(250)).body.code).toBe('debt_changed');

  server.advance(2000);
  await server.runJobs();
  expect(await shop.all('due')).toEqual([0, 0, 50, 100]);
  expect((await settle(250, KEY)).body.owes).toBe(150);
  expect((await settle(100)).body.owes).toBe(50);
  expect(await problemsIn(server.backend.database)).toEqual([]);
});

test('an undo of several orders that was cut short takes each back one step', async () => {
  const shop = await shopWithOrders(3, ['accept', 'ready']);
  const undo = () =>
    shop.seller.send('POST', `${shop.path}/orders/batch`, { action: 'undo', orders: shop.orders.map(({ id }) => ({ id })) }, KEY);
  failAtPart(2);
  expect((await undo()).status).toBe(500);
  const twins = await Promise.all([undo(), undo()]);
  expect(twins[0].body).toMatchObject({ done: { length: 3 }, heldBack: [] });
  expect(twins[1].body).toEqual(twins[0].body);
  expect(await shop.all('status')).toEqual(['accepted', 'accepted', 'accepted']);
});

test('the deletion of a store that was cut short is finished at the next start', async () => {
  const shop = await shopWithOrders(3, ['accept', 'ready', 'fulfil']);
  const { database } = server.backend;
  failAtPart(8);
  expect((await shop.seller.send('DELETE', '/account')).status).toBe(500);
  expect((await shop.buyer.send('POST', '/buyer/orders', shop.orderBody([[shop.loaf, 1]]))).status).toBe(404);

  await finishErasing(database);
  expect(await database.db.selectFrom('stores').select('id').where('id', '=', shop.store.id).execute()).toEqual([]);
  expect(await problemsIn(database)).toEqual([]);
  expect((await shop.seller.send('DELETE', '/account')).status).toBe(204);
});
