import { openDeliveringShop } from '../../testing/deliveries';
import { useTestServer } from '../../testing/server';

const server = useTestServer();
const WRONG_STATUS = { status: 409, body: { code: 'wrong_status' } };
const STAGES = ['requested', 'assigned', 'picked_up', 'delivered', 'failed', 'cancelled'];

const WAYS_TO = {
  new: shop => shop.placeForDelivery(),
  accepted: shop => shop.accepted(),
  ready: shop => afterDelivery(shop, 'failed'),
  out_for_delivery: async shop => (await shop.outForDelivery()).order,
  fulfilled: shop => afterDelivery(shop, 'delivered'),
  rejected: async shop => shop.act(await shop.placeForDelivery(), 'reject', { reason: 'Closed' }),
  cancelled: async shop => shop.act((await shop.outForDelivery()).order, 'cancel'),
  refunded: async shop => shop.act(await afterDelivery(shop, 'delivered'), 'refund'),
};

async function afterDelivery(shop, status: string) {
  const { order, delivery } = await shop.outForDelivery();
  await shop.move(delivery, status);
  return shop.reload(order);
}

async function request(shop, order) {
  const quoted = await shop.tryRequest(order);
  return quoted.status === 200 ? shop.tryRequest(order, { quoteId: quoted.body.quoteId }) : quoted;
}

const KEEPS = { new: 'new', accepted: 'accepted', ready: 'ready' };
const ROWS = [
  ['request delivery', request, { accepted: 'out_for_delivery', ready: 'out_for_delivery' }],
  ['change the address', (shop, order) => shop.tryTo(order, 'address', { deliveryAddress: 'Salem' }), KEEPS],
  ['switch to pickup', (shop, order) => shop.tryTo(order, 'pickup'), KEEPS],
  ['mark ready', (shop, order) => shop.tryTo(order, 'ready'), {}],
  ['mark fulfilled', (shop, order) => shop.tryTo(order, 'fulfil'), { out_for_delivery: 'fulfilled' }],
] as const;

describe.each(ROWS)('%s', (_action, attempt, outcomes) => {
  test.each(Object.keys(WAYS_TO))('on a delivery order that is %s', async from => {
    const shop = await openDeliveringShop(server);
    const order = await shop.reload(await WAYS_TO[from](shop));
    expect(order.status).toBe(from);
    const reply = await attempt(shop, order);
    if (from in outcomes) {
      expect(reply.status).toBeLessThan(300);
      expect((await shop.reload(order)).status).toBe(outcomes[from]);
    } else {
      expect(reply).toMatchObject(WRONG_STATUS);
      expect(await shop.reload(order)).toEqual(order);
    }
  });
});

test('a pickup order takes no delivery step, until an address makes it a delivery order', async () => {
  const shop = await openDeliveringShop(server);
  const order = await shop.act(await shop.place([[shop.loaf, 1]]), 'accept');
  expect(await shop.tryRequest(order)).toMatchObject(WRONG_STATUS);
  expect(await shop.act(order, 'address', { deliveryAddress: 'Salem' })).toMatchObject({ fulfilment: 'delivery' });
});

const ORDER_AFTER = {
  assigned: 'out_for_delivery',
  picked_up: 'out_for_delivery',
  delivered: 'fulfilled',
  failed: 'ready',
  cancelled: 'ready',
};

test.each(STAGES)('a delivery that is %s moves only forward, and only while it is live', async from => {
  const shop = await openDeliveringShop(server);
  await shop.seller.patch(`${shop.path}/products/${shop.loaf.id}`, { stock: 12, expectedStock: 10 });
  for (const to of STAGES) {
    const { order, delivery } = await shop.outForDelivery();
    if (from !== 'requested') await shop.move(delivery, from);
    const before = await shop.reload(order);
    const reply = await shop.tryMove(delivery, to);
    if (STAGES.indexOf(from) < 3 && STAGES.indexOf(to) > STAGES.indexOf(from)) {
      expect(reply).toMatchObject({ status: 200, body: { status: to } });
      expect(await shop.reload(order)).toMatchObject({ status: ORDER_AFTER[to], delivery: { status: to } });
    } else {
      expect(reply).toMatchObject(WRONG_STATUS);
      expect(await shop.reload(order)).toEqual(before);
    }
  }
  expect(await shop.stockOf(shop.loaf)).toBe(0);
});

test('the driver fails, the order goes out again and is cancelled, and the late word changes nothing', async () => {
  const shop = await openDeliveringShop(server);
  const { order, delivery: first } = await shop.outForDelivery();
  expect(await shop.move(first, 'failed', { reason: 'Nobody home' })).toMatchObject({ reason: 'Nobody home', driverUrl: null });
  expect(await shop.reload(order)).toMatchObject({ status: 'ready', attention: [{ code: 'delivery_failed', detail: 'Nobody home' }] });
  expect((await shop.seller.get(`${shop.path}/orders?attention=true`)).items).toHaveLength(1);

  const second = await shop.send(order);
  expect(await shop.tryMove(first, 'delivered')).toMatchObject(WRONG_STATUS);
  expect(await shop.reload(order)).toMatchObject({ status: 'out_for_delivery', attention: [] });

  const cancelled = await shop.act(order, 'cancel');
  for (const delivery of [first, second]) expect(await shop.tryMove(delivery, 'delivered')).toMatchObject(WRONG_STATUS);
  expect(await shop.reload(order)).toEqual(cancelled);
  expect(await shop.stockOf(shop.loaf)).toBe(10);
  const { items } = await shop.seller.get(`${shop.path}/deliveries?orderId=${order.id}`);
  expect(items.map(item => item.status)).toEqual(['cancelled', 'failed']);
});

test.each([
  ['cash', { paymentStatus: 'paid', due: 0, paid: { cash: 2000 } }],
  ['card', { paymentStatus: 'paid', due: 0, paid: { terminal: 2000 } }],
  [undefined, { paymentStatus: 'unpaid', due: 2000 }],
])('delivered with collect=%s', async (collect, money) => {
  const shop = await openDeliveringShop(server);
  const { order, delivery } = await shop.outForDelivery();
  await shop.move(delivery, 'delivered', { collect });
  expect(await shop.reload(order)).toMatchObject({ status: 'fulfilled', ...money });
});

test('calling off raises no flag, and a failure collects nothing', async () => {
  const shop = await openDeliveringShop(server);
  const { order, delivery } = await shop.outForDelivery();
  await shop.move(delivery, 'cancelled');
  expect(await shop.reload(order)).toMatchObject({ status: 'ready', attention: [] });
  await shop.move(await shop.send(order), 'failed', { collect: 'cash' });
  expect(await shop.act(order, 'pickup')).toMatchObject({ status: 'ready', due: 2000, attention: [] });
});

test.each([
  ['fulfil', {}, 'delivered', 8],
  ['refund', {}, 'cancelled', 10],
  ['cancel', { restock: false }, 'cancelled', 8],
])("the order's own %s ends its delivery and its stop on the driver's page", async (action, body, status, stock) => {
  const shop = await openDeliveringShop(server);
  const { order, delivery } = await shop.outForDelivery();
  await shop.act(order, 'payment', { method: 'cash' });
  await shop.move(delivery, 'picked_up');
  await shop.act(order, action, body);
  expect(await shop.seller.get(`/deliveries/${delivery.id}`)).toMatchObject({ status, driverUrl: null });
  expect(await (await fetch(delivery.driverUrl)).text()).toContain('The run is finished');
  expect(await shop.stockOf(shop.loaf)).toBe(stock);
});

test('of ten endings at once, one stands', async () => {
  const shop = await openDeliveringShop(server);
  const { order, delivery } = await shop.outForDelivery();
  const replies = await Promise.all(Array.from({ length: 10 }, (_, n) => shop.tryMove(delivery, STAGES[3 + (n % 3)], { collect: 'cash' })));
  const [winner, ...others] = replies.filter(reply => reply.status === 200);
  expect(others).toEqual([]);
  const { status } = winner.body;
  expect(await shop.reload(order)).toMatchObject({
    version: order.version + 1,
    status: ORDER_AFTER[status],
    paid: { cash: status === 'delivered' ? 2000 : 0 },
  });
});

test('a stale version is refused', async () => {
  const shop = await openDeliveringShop(server);
  const { order, delivery } = await shop.outForDelivery();
  await shop.act(order, 'notes', { text: 'Fragile' });
  expect((await shop.tryMove(delivery, 'delivered', { version: order.version })).body.code).toBe('order_changed');
});

test("another store's delivery is missing, and an invalid request cannot tell it from one's own", async () => {
  const [shop, rival] = await Promise.all([openDeliveringShop(server), openDeliveringShop(server)]);
  const { order, delivery } = await shop.outForDelivery();
  const replies = await Promise.all([
    rival.seller.send('GET', `/deliveries/${delivery.id}`),
    rival.seller.send('GET', `${rival.path}/deliveries/${delivery.id}`),
    rival.tryMove(delivery, 'failed'),
    rival.tryMove(delivery, 'lost'),
    rival.tryRequest(order),
    shop.tryMove(delivery, 'lost'),
  ]);
  expect(replies.map(reply => reply.status)).toEqual([404, 404, 404, 422, 404, 422]);
  expect((await rival.seller.get(`${rival.path}/deliveries?orderId=${order.id}`)).items).toEqual([]);
});

test('deliveries are paged, filtered and searched', async () => {
  const shop = await openDeliveringShop(server);
  const { delivery: first } = await shop.outForDelivery({ customer: { name: 'Zoë Park' } });
  const { delivery: second } = await shop.outForDelivery();
  await shop.move(second, 'picked_up');
  const list = query => shop.seller.get(`${shop.path}/deliveries?${query}`);
  const { items, nextCursor } = await list('limit=1');
  expect(items).toMatchObject([{ id: second.id }]);
  for (const query of [`cursor=${nextCursor}`, 'status=requested', 'q=zoe'])
    expect(await list(query)).toEqual({ items: [first], nextCursor: null });
});
