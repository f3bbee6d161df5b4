import { MINUTE } from '@storefront/core/rules/time/durations';
import { openDeliveringShop } from '../../testing/deliveries';
import { useTestServer } from '../../testing/server';

const server = useTestServer();
const refusal = (code: string, status = 409) => ({ status, body: { code } });
const BY_ADDRESS = { deliveryLat: null, deliveryLng: null };

test('a quote is base + km + kg, and confirming it sends the order out at no cost to the buyer', async () => {
  const shop = await openDeliveringShop(server);
  const order = await shop.accepted();
  const quoted = await shop.tryRequest(order);
  expect(quoted).toMatchObject({ status: 200, body: { quote: 950, weightGrams: 1500, distanceMeters: 10_000, dropoffApproximate: false } });
  expect(quoted.body.pickup).toEqual({ lat: 45.5152, lng: -122.6784 });
  expect(await shop.reload(order)).toEqual(order);

  const { status, body: delivery } = await shop.tryRequest(order, { quoteId: quoted.body.quoteId });
  expect(status).toBe(201);
  expect(delivery).toMatchObject({ orderId: order.id, quote: 950, status: 'requested' });
  expect(await shop.seller.get(`/deliveries/${delivery.id}`)).toEqual(delivery);
  expect(await shop.reload(order)).toMatchObject({ status: 'out_for_delivery', total: 2000, due: 2000, delivery: { id: delivery.id } });
  expect(await shop.stockOf(shop.loaf)).toBe(8);
  expect(JSON.stringify(await shop.buyer.get(`/buyer/orders/${order.id}`))).not.toContain(delivery.driverUrl.split('/').at(-1));
});

test('a refusal names all that is missing, and fixing each makes the order deliverable', async () => {
  const shop = await openDeliveringShop(server, { pickupAddress: 'The old mill', lat: null, lng: null });
  const cake = await shop.addProduct({ name: 'Cake' });
  const lines = [cake, shop.loaf, cake].map(product => [product, 1]);
  const order = await shop.accepted(lines, { ...BY_ADDRESS, deliveryAddress: '40 London Road' });
  const refused = await shop.tryRequest(order);
  expect(refused).toMatchObject(refusal('not_deliverable'));
  expect(refused.body.message).toContain('Cake has no weight.');
  expect(refused.body.blockers).toEqual([
    { problem: 'not_shippable', productId: cake.id, name: 'Cake' },
    { problem: 'no_weight', productId: cake.id, name: 'Cake' },
    { problem: 'dropoff_not_found', name: '40 London Road' },
    { problem: 'pickup_not_found', name: 'The old mill' },
  ]);

  await shop.seller.patch(`${shop.path}/products/${cake.id}`, { shippable: true, weightGrams: 1000 });
  await shop.seller.patch(shop.path, { pickupAddress: 'The old mill, Beaverton, OR' });
  await shop.act(order, 'address', { deliveryAddress: '40 London Road, Vancouver' });
  expect(await shop.quote(order)).toMatchObject({
    weightGrams: 2750,
    pickupApproximate: true,
    dropoffApproximate: true,
    dropoff: { lat: expect.closeTo(45.64, 1) },
  });
});

test('refunded units are neither weighed nor checked, and a deleted product strands no order', async () => {
  const shop = await openDeliveringShop(server);
  const [cake, gone] = await Promise.all([shop.addProduct(), shop.addProduct()]);
  const order = await shop.accepted([shop.loaf, cake, gone].map(product => [product, 2]));
  const lines = [1, 2].map((qty, index) => ({ lineId: order.lines[index].id, qty }));
  await shop.act(order, 'refund', { lines });
  await shop.seller.delete(`${shop.path}/products/${gone.id}`);
  expect(await shop.send(order)).toMatchObject({ weightGrams: 750 });
});

test('a new address drops the old coordinates, and takes new ones only as a pair', async () => {
  const shop = await openDeliveringShop(server);
  const order = await shop.accepted();
  expect(await shop.act(order, 'address', { deliveryAddress: ' 2 Oak St, Salem ' })).toMatchObject({
    deliveryAddress: '2 Oak St, Salem',
    deliveryLat: null,
  });
  expect(await shop.tryTo(order, 'address', { deliveryAddress: 'Farm', deliveryLat: 45 })).toMatchObject(refusal('invalid', 422));
  await shop.act(order, 'address', { deliveryAddress: 'Farm', deliveryLat: 0, deliveryLng: 0 });
  expect(await shop.quote(order)).toMatchObject({ dropoff: { lat: 0, lng: 0 }, dropoffApproximate: false });
});

test.each([
  ['15 minutes pass', () => server.advance(15 * MINUTE)],
  ['the order changes', (shop, order) => shop.act(order, 'refund', { lines: [{ lineId: order.lines[0].id, qty: 1 }] })],
  ['the store moves', shop => shop.seller.patch(shop.path, { pickupAddress: '2 Oak St, Salem' })],
  ['it was used', async (shop, order, quoteId) => shop.move((await shop.tryRequest(order, { quoteId })).body, 'failed')],
])('a quote expires when %s', async (_when, spoil) => {
  const shop = await openDeliveringShop(server);
  const order = await shop.accepted();
  const { quoteId } = await shop.quote(order);
  await spoil(shop, order, quoteId);
  expect(await shop.tryRequest(order, { quoteId })).toMatchObject(refusal('quote_expired'));
  expect(await shop.send(order)).toMatchObject({ status: 'requested' });
});

test('a quote keeps its price for 14 minutes, but only for its own order and while the goods can be shipped', async () => {
  const shop = await openDeliveringShop(server);
  const [order, other] = [await shop.accepted(), await shop.accepted()];
  const { quoteId } = await shop.quote(order);
  server.advance(14 * MINUTE);
  await shop.seller.patch(shop.path, { deliveryRates: { base: 9000 } });
  expect(await shop.tryRequest(other, { quoteId })).toMatchObject(refusal('quote_expired'));
  await shop.seller.patch(`${shop.path}/products/${shop.loaf.id}`, { shippable: false });
  expect(await shop.tryRequest(order, { quoteId })).toMatchObject(refusal('not_deliverable'));
  await shop.seller.patch(`${shop.path}/products/${shop.loaf.id}`, { shippable: true });
  expect(await shop.tryRequest(order, { quoteId })).toMatchObject({ status: 201, body: { quote: 950 } });
});

test('a quote past the largest amount is refused', async () => {
  const shop = await openDeliveringShop(server);
  await shop.seller.patch(shop.path, { deliveryRates: { perKm: 10 ** 12 } });
  expect(await shop.tryRequest(await shop.accepted())).toMatchObject(refusal('quote_too_large'));
});

test('ten confirmations at once make one delivery, and one key gets one answer', async () => {
  const shop = await openDeliveringShop(server);
  const order = await shop.accepted();
  const quotes = await Promise.all(Array.from({ length: 10 }, () => shop.quote(order)));
  const replies = await Promise.all(quotes.map(({ quoteId }) => shop.tryRequest(order, { quoteId })));
  expect(replies.map(reply => reply.status).sort()).toEqual([201, ...Array(9).fill(409)]);

  const other = await shop.accepted();
  const { quoteId } = await shop.quote(other);
  const twins = await Promise.all(quotes.map(() => shop.tryRequest(other, { quoteId }, { 'idempotency-key': 'confirm' })));
  expect(new Set(twins.map(reply => `${reply.status} ${reply.body.id}`))).toEqual(new Set([`201 ${twins[0].body.id}`]));
  expect((await shop.seller.get(`${shop.path}/deliveries`)).items.map(item => item.orderId)).toEqual([other.id, order.id]);
});

test('a product that was shipped unweighed needs its weight once a kg has a price', async () => {
  const shop = await openDeliveringShop(server);
  const cake = await shop.addProduct({ shippable: true, weightGrams: 0 });
  const order = await shop.accepted([[cake, 1]]);
  await shop.seller.patch(shop.path, { deliveryRates: { perKg: 0 } });
  expect(await shop.quote(order)).toMatchObject({ quote: 800 });
  await shop.seller.patch(shop.path, { deliveryRates: { perKg: 100 } });
  expect((await shop.tryRequest(order)).body).toMatchObject({ blockers: [{ problem: 'no_weight', productId: cake.id }] });
});
