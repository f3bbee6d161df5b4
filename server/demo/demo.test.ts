import { clientFor } from '../testing/client';
import { problemsIn, useTestServer } from '../testing/server';
import { bookSomething, drive, orderSomething } from './simulation';
import { startDemo } from './startDemo';

const ordinary = useTestServer();
let demo, owner, read;

beforeEach(async () => {
  demo = await startDemo({ ...ordinary.backend.settings, databaseUrl: undefined, demo: true });
  const { accessToken, storeId } = await clientFor(demo.url).post('/auth/demo');
  owner = clientFor(demo.url, accessToken);
  read = path => owner.get(`/stores/${storeId}/${path}`);
});

afterEach(async () => {
  const problems = await problemsIn(demo.backend.database);
  await demo.stop();
  expect(problems).toEqual([]);
});

test('only the demo signs in without a code', async () => {
  expect(await owner.get('/health')).toMatchObject({ demo: true });
  expect((await clientFor(ordinary.url).send('POST', '/auth/demo')).status).toBe(404);
});

test('the sample shop has something of everything', async () => {
  const { items, counts } = await read('orders');
  expect(Math.min(...Object.values<number>(counts))).toBeGreaterThan(1);
  const kinds = [
    { status: 'new', shortages: [expect.objectContaining({ needed: 2, available: 1 })] },
    { status: 'new', fulfilment: 'pickup', paymentStatus: 'paid', shortages: [] },
    { status: 'new', paymentStatus: 'unpaid' },
    { status: 'accepted', fulfilment: 'delivery' },
    { status: 'new', scheduled: true },
    { status: 'fulfilled', parcels: [expect.objectContaining({ carrier: 'USPS' })] },
    { attention: [expect.objectContaining({ code: 'refund_failed' })] },
  ];
  for (const kind of kinds) expect(items).toContainEqual(expect.objectContaining(kind));
  expect(items.filter(order => order.wantedAt > demo.backend.now()).map(order => order.status)).toEqual([
    'new',
    'accepted',
    'new',
    'accepted',
  ]);
  const products = (await read('products')).items;
  expect(products.filter(product => product.madeToOrder)).toMatchObject([{ name: 'Carrot cake', held: 0 }]);
  expect(new Set(products.flatMap(product => product.photos)).size).toBe(products.length);
  expect(await read('summary')).toMatchObject({ late: 1, lowStock: 3, pendingBookings: 1, catalogSize: 18 });
  expect((await read('customers')).items).toContainEqual(expect.objectContaining({ isBusiness: true }));
});

test('left alone, orders and bookings stop piling up', async () => {
  demo.backend.stopping.abort();
  for (let round = 0; round < 20; round++) {
    await orderSomething(demo.shop);
    await bookSomething(demo.shop);
  }
  expect(await read('summary')).toMatchObject({ newOrders: 15, pendingBookings: 4 });
});

test('a shop that has sold out is restocked', async () => {
  for (const { storeId, id, stock } of (await read('products')).items) {
    await owner.patch(`/stores/${storeId}/products/${id}`, { stock: 0, expectedStock: stock });
  }
  await orderSomething(demo.shop);
  expect((await read('products')).items.filter(product => product.stock === 0 && !product.madeToOrder)).toEqual([]);
});

test('the driver picks up, delivers and collects what is due', async () => {
  demo.backend.stopping.abort();
  const order = (await read('orders?tab=in_progress')).items.find(({ status, due }) => status === 'accepted' && due > 0);
  const { quoteId } = await owner.post('/deliveries', { orderId: order.id });
  await owner.post('/deliveries', { orderId: order.id, quoteId });
  const driveAt = async now => {
    await drive({ ...demo.shop, now: () => now });
    return read(`orders/${order.id}`);
  };
  expect(await driveAt(order.createdAt)).toMatchObject({ delivery: { status: 'requested' } });
  expect(await driveAt('2999-01-01T00:00:00.000Z')).toMatchObject({ delivery: { status: 'picked_up' } });
  expect(await driveAt('2999-01-01T00:00:00.000Z')).toMatchObject({ status: 'fulfilled', due: 0, paid: { cash: order.due } });
});
