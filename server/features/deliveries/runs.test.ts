import { HOUR, later } from '@storefront/core/rules/time/durations';
import { driverOf, openDeliveringShop } from '../../testing/deliveries';
import { problemsIn, useTestServer } from '../../testing/server';

const server = useTestServer();
const refusal = (code: string, status = 409) => ({ status, body: { code } });
const BY_ADDRESS = { deliveryLat: null, deliveryLng: null };
const idsOf = orders => orders.map(order => order.id);
const visited = run => run.stops.map(stop => stop.orderId);
const inHours = (hours: number) => later(server.backend.now(), hours * HOUR);

async function openRunShop() {
  const shop = await openDeliveringShop(server);
  const at = (north: number, east: number, fields = {}) =>
    shop.accepted([[shop.loaf, 1]], { deliveryLat: 45.5152 + north / 100, deliveryLng: -122.6784 + east / 100, ...fields });
  const plan = (orders?) => shop.seller.post(`${shop.path}/runs/plan`, { orderIds: orders && idsOf(orders) });
  return { ...shop, at, plan };
}

test('a run visits its stops by the shortest round, each with its own delivery and quote, under one link', async () => {
  const shop = await openRunShop();
  const [west, east, north] = [await shop.at(1, -3), await shop.at(1, 3), await shop.at(4, 0)];
  await shop.act(north, 'payment', { method: 'card' });
  const quotes = await Promise.all([west, north, east].map(async order => (await shop.quote(order)).quote));
  const plan = await shop.plan([east, west, north]);
  expect(plan).toMatchObject({ orderedBy: 'distance', toCollect: 2000, heldBack: [], stops: quotes.map(quote => ({ quote })) });
  expect(await shop.reload(west)).toEqual(west);

  const { status, body: run } = await shop.tryRun([east, west, north, west]);
  expect({ status, run }).toMatchObject({ status: 201, run: { toCollect: 2000, quote: plan.quote, heldBack: [], stops: plan.stops } });
  expect(visited(run)).toEqual(idsOf([west, north, east]));
  for (const { orderId, deliveryId, quote } of run.stops) {
    expect(await shop.seller.get(`/deliveries/${deliveryId}`)).toMatchObject({ orderId, quote, runId: run.id, driverUrl: run.driverUrl });
    expect(await shop.reload({ id: orderId })).toMatchObject({ status: 'out_for_delivery', delivery: { id: deliveryId } });
  }
});

test('of its two directions, the round takes the one that keeps the soonest promise', async () => {
  const shop = await openRunShop();
  const orders = [await shop.at(1, -3), await shop.at(4, 0), await shop.at(1, 3, { wantedAt: inHours(1) })];
  expect(visited(await shop.plan(orders))).toEqual(idsOf(orders).reverse());
});

test('a stop that is due hours sooner comes first, however far it is', async () => {
  const shop = await openRunShop();
  const evening = { wantedAt: inHours(7) };
  const orders = [await shop.at(1, -3, evening), await shop.at(9, 0, { wantedAt: inHours(1) }), await shop.at(1, 3, evening)];
  expect(visited((await shop.tryRun(orders)).body)[0]).toBe(orders[1].id);
});

test("a match far away is questioned, with the shop's own town on offer", async () => {
  const shop = await openRunShop();
  const check = async fields =>
    shop.seller.get(`${shop.path}/orders/${(await shop.placeForDelivery(undefined, fields)).id}/delivery-check`);
  const inTown = { town: 'Portland, OR', address: '2 Oak St, Albany, Portland, OR' };
  expect(await check({ ...BY_ADDRESS, deliveryAddress: '2 Oak St, Albany' })).toMatchObject({
    blockers: [],
    farMatch: { name: 'Albany, OR', inTown },
  });
  expect(await check({ ...BY_ADDRESS, deliveryAddress: inTown.address })).not.toHaveProperty('farMatch');
  expect(await check({ deliveryLat: 47 })).not.toHaveProperty('farMatch');
});

test('where only a town is known, the stops come by time, and the town is named', async () => {
  const shop = await openRunShop();
  const last = await shop.at(1, 0, { wantedAt: inHours(3) });
  const middle = await shop.at(0, 0, { ...BY_ADDRESS, deliveryAddress: '2 Oak St, Beaverton', wantedAt: inHours(2) });
  const first = await shop.act(await shop.at(9, 0, { wantedAt: inHours(5) }), 'time', { readyBy: inHours(1) });
  const plan = await shop.plan([last, middle, first]);
  expect(visited(plan)).toEqual(idsOf([first, middle, last]));
  expect(plan).toMatchObject({ orderedBy: 'time', stops: [{ promisedAt: first.readyBy }, { match: { name: 'Beaverton, OR' } }, {}] });
  expect((await driverOf((await shop.tryRun([first])).body.driverUrl).open()).page).toMatch(/Promised by <strong>\d+:\d\d [AP]M/);
});

test("the seller's own order holds, before the run and during it", async () => {
  const shop = await openRunShop();
  const [a, b, c] = [await shop.at(1, 0), await shop.at(2, 0), await shop.at(3, 1)];
  const { body: run } = await shop.tryRun([b, a, c], { keepOrder: true });
  expect(visited(run)).toEqual(idsOf([b, a, c]));
  const reorder = orders => shop.seller.send('PATCH', `${shop.path}/runs/${run.id}`, { orderIds: idsOf(orders) });
  expect(visited((await reorder([c, a, b])).body)).toEqual(idsOf([c, a, b]));
  expect((await driverOf(run.driverUrl).open()).page).toContain(`Stop 1 · Order #${c.number}`);
  for (const orders of [[a], [a, a, b], [a, b, c, a]]) expect(await reorder(orders)).toMatchObject(refusal('invalid', 422));
});

test('orders that cannot go are held back, and one save of weights frees them', async () => {
  const shop = await openRunShop();
  const [cake, pie] = [await shop.addProduct({ name: 'Cake' }), await shop.addProduct({ name: 'Pie', weightGrams: 400 })];
  const heavy = await shop.accepted([cake, pie].map(product => [product, 1]));
  const [waiting, good] = [await shop.placeForDelivery(), await shop.at(1, 1)];
  expect(await shop.tryRun([heavy, waiting])).toMatchObject(refusal('not_deliverable'));
  expect((await shop.seller.get(`${shop.path}/runs`)).items).toEqual([]);

  const { body: run } = await shop.tryRun([heavy, waiting, good]);
  expect(visited(run)).toEqual([good.id]);
  expect(run.heldBack).toMatchObject([
    { orderId: heavy.id, code: 'not_deliverable', blockers: [{ name: 'Cake' }, { name: 'Cake' }, { name: 'Pie', weightGrams: 400 }] },
    { orderId: waiting.id, code: 'wrong_status' },
  ]);

  const weigh = products =>
    shop.seller.send('POST', `${shop.path}/shipping-weights`, { lines: products.map(({ id }) => ({ productId: id, weightGrams: 500 })) });
  expect((await weigh([cake, { id: 'unknown' }])).status).toBe(404);
  expect((await shop.plan([heavy])).heldBack[0].blockers).toHaveLength(3);
  await weigh([cake, pie]);
  expect((await shop.tryRun([heavy])).status).toBe(201);
});

test.each([
  ['a rate', shop => shop.seller.patch(shop.path, { deliveryRates: { base: 1 } })],
  ['what is due', (shop, order) => shop.act(order, 'payment', { method: 'cash' })],
  ['a status', (shop, order) => shop.act(order, 'cancel')],
])('a plan that was shown is not sent once %s has changed', async (_what, change) => {
  const shop = await openRunShop();
  const orders = [await shop.at(1, 0), await shop.at(2, 0)];
  const { quote, toCollect } = await shop.plan(orders);
  await change(shop, orders[0]);
  expect(await shop.tryRun(orders, { expected: { quote, toCollect } })).toMatchObject(refusal('quote_expired'));
  expect(await shop.reload(orders[1])).toEqual(orders[1]);
});

test("today's are the delivery orders that wait to go out and are due by midnight", async () => {
  const shop = await openRunShop();
  const { order: failed, delivery } = await shop.outForDelivery();
  await shop.move(delivery, 'failed');
  const waiting = await shop.at(1, 0);
  await shop.at(2, 0, { wantedAt: inHours(48) });
  await shop.placeForDelivery();
  await shop.outForDelivery();
  await shop.act(await shop.place([[shop.loaf, 1]]), 'accept');
  const plan = await shop.plan();
  expect(plan).toMatchObject({ heldBack: [], leftOut: 0 });
  expect(visited(plan).sort()).toEqual(idsOf([failed, waiting]).sort());
});

test('a run takes 50 stops and no more', async () => {
  const shop = await openRunShop();
  await shop.seller.patch(`${shop.path}/products/${shop.loaf.id}`, { stock: 60, expectedStock: 10 });
  const orders = await Promise.all(Array.from({ length: 51 }, (_, n) => shop.at(n % 7, n % 11)));
  expect(await shop.tryRun(orders)).toMatchObject(refusal('invalid', 422));
  const plan = await shop.plan();
  expect(plan.leftOut).toBe(1);
  expect((await shop.seller.post(`${shop.path}/runs`, { orderIds: visited(plan) })).stops).toHaveLength(50);
});

test('one tap picks up the whole run, and it ends with the cash to hand in', async () => {
  const shop = await openRunShop();
  const orders = [await shop.at(1, 0), await shop.at(2, 0), await shop.at(3, 0), await shop.at(4, 0)];
  const { id, driverUrl, stops } = (await shop.tryRun(orders, { keepOrder: true })).body;
  const driver = driverOf(driverUrl);
  const run = () => shop.seller.get(`${shop.path}/runs/${id}`);
  const report = async (index: number, form) => (await driver.stop(stops[index].deliveryId))(form);
  await shop.act(orders[3], 'cancel');
  await driver.send({ status: 'picked_up' });
  expect((await run()).stops.map(stop => stop.status)).toEqual(['picked_up', 'picked_up', 'picked_up', 'cancelled']);
  expect((await driver.send({ status: 'failed', reason: 'Names no stop' })).status).toBe(422);

  await report(0, { status: 'delivered', collect: 'cash' });
  await report(1, { status: 'delivered', collect: 'card' });
  expect(await run()).toMatchObject({ endedAt: null, toCollect: 1000, cashToHandIn: 1000 });
  // The link lasts for as long as a stop is open.
  server.advance(30 * HOUR);
  const { page } = await report(2, { status: 'failed', reason: 'Nobody home' });
  expect(page).toMatch(/Cash to hand in<\/h2>\s*<p class="amount">\$10\.00/);
  expect(await problemsIn(server.backend.database)).toEqual([]);
});

test('a run says what was not collected and which goods are still in the van', async () => {
  const shop = await openRunShop();
  const orders = await Promise.all([1, 2, 3, 4].map(() => shop.accepted()));
  const { id, driverUrl, stops } = (await shop.tryRun(orders, { keepOrder: true })).body;
  const report = async (index: number, form) => (await driverOf(driverUrl).stop(stops[index].deliveryId))(form);
  await shop.act(orders[3], 'cancel');
  await driverOf(driverUrl).send({ status: 'picked_up' });
  await shop.act(orders[2], 'cancel');
  await shop.act(orders[0], 'refund', { lines: [{ lineId: orders[0].lines[0].id, qty: 1 }] });
  await report(0, { status: 'delivered', collect: 'none' });
  const { page } = await report(1, { status: 'failed', reason: 'Nobody home' });
  expect(page).toContain(`Not collected for #${orders[0].number}: <strong>$10.00`);
  expect(page).toContain(`Bring back from #${orders[1].number}: <strong>2 × ${shop.loaf.name}`);

  await shop.act(orders[1], 'edit', { add: [{ productId: shop.loaf.id, qty: 1 }] });
  const toReturn = [[{ qty: 1 }], [{ qty: 2 }], [{ qty: 2 }], []].map(units => ({ toReturn: units }));
  expect(await shop.seller.get(`${shop.path}/runs/${id}`)).toMatchObject({ notCollected: 1000, cashToHandIn: 0, stops: toReturn });
});

test('a delivery order is late until the buyer has it', async () => {
  const shop = await openRunShop();
  const [out, failed, delivered] = await Promise.all([1, 2, 3].map(minutes => shop.outForDelivery({ wantedAt: inHours(minutes / 60) })));
  await shop.move(failed.delivery, 'failed');
  await shop.move(delivered.delivery, 'delivered');
  server.advance(HOUR / 10);
  expect(idsOf((await shop.seller.get(`${shop.path}/orders?late=true`)).items)).toEqual(idsOf([out.order, failed.order]));
  expect((await shop.seller.get(`${shop.path}/summary`)).late).toBe(2);
});

test('a new order says what would block it, and a neighbour is offered the town of the shop', async () => {
  const shop = await openRunShop();
  const check = order => shop.seller.get(`${shop.path}/orders/${order.id}/delivery-check`);
  expect(await check(await shop.placeForDelivery())).toEqual({ blockers: [], distanceMeters: 10_000 });
  const order = await shop.placeForDelivery(undefined, { ...BY_ADDRESS, deliveryAddress: '1200 NW Glisan, Pearl' });
  const inTown = { town: 'Portland, OR', address: '1200 NW Glisan, Pearl, Portland, OR' };
  expect(await check(order)).toMatchObject({ blockers: [{ problem: 'dropoff_not_found', inTown }], distanceMeters: null });
  await shop.act(order, 'address', { deliveryAddress: inTown.address });
  expect(await shop.quote(await shop.act(order, 'accept'))).toMatchObject({ dropoffMatch: { name: 'Portland, OR' }, pickupMatch: null });
});

test.each([
  ['1-1 Yukinoshita, Kamakura-shi, Kanagawa', 'Asia/Tokyo', '9-9-9 Komachi, Kamakura-shi, Kanagawa 248-0006', 'Kamakura, Japan'],
  ['1052 Budapest, Minta utca 1.', 'Europe/Budapest', '1051 Budapest, Példa utca 9.', 'Budapest, Hungary'],
])('a shop at %s delivers in its own town', async (pickupAddress, timeZone, deliveryAddress, name) => {
  const shop = await openDeliveringShop(server, { pickupAddress, timeZone, lat: null, lng: null });
  const order = await shop.accepted(undefined, { ...BY_ADDRESS, deliveryAddress });
  expect(await shop.quote(order)).toMatchObject({ pickupMatch: { name }, dropoffMatch: { name }, distanceMeters: 0 });
});
