// The server finds a list's orders in SQL, and the app files changed orders by `belongsIn`. This holds the two equal.
import fc from 'fast-check';
import { orderTab } from '@storefront/core/contract/orderRecord';
import { belongsIn, countedViews, inListOrder, listOrderOf } from '@storefront/core/rules/orders/orderLists';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { later, MINUTE } from '@storefront/core/rules/time/durations';
import { diceFor } from '../../testing/dice';
import { useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer();
const zone = 'Asia/Kathmandu';
const STATUSES = ['new', 'accepted', 'ready', 'out_for_delivery', 'fulfilled', 'rejected', 'cancelled', 'refunded'];
const DELIVERY = { fulfilment: 'delivery', deliveryAddress: '3 Hill Road', deliveryLat: 45.5, deliveryLng: -122.6 };
const BODIES = { reject: { reason: 'Closed' }, payment: { method: 'cash' } };
const HISTORIES = [
  ...['', 'accept', 'reject', 'accept cancel', 'payment refund', 'accept undo', 'payment accept'],
  ...['accept ready', 'accept ready fulfil', 'payment accept ready fulfil', 'accept ready fulfil refund'],
  ...['accept requested', 'accept failed', 'accept delivered'],
];

const inHours = hours => later(server.backend.now(), hours * 60 * MINUTE);

async function takeStep(shop, order, step) {
  if (!['requested', 'failed', 'delivered'].includes(step)) return shop.act(order, step, BODIES[step]);
  const { quoteId } = await shop.seller.post('/deliveries', { orderId: order.id });
  const delivery = await shop.seller.post('/deliveries', { orderId: order.id, quoteId });
  if (step !== 'requested') await shop.seller.post(`/deliveries/${delivery.id}/status`, { status: step });
}

async function fill(shop) {
  const dice = diceFor('lists');
  const lines = [[await shop.addProduct({ stock: 500, shippable: true, weightGrams: 500 }), 1]];
  const orders = [];
  for (const hours of [undefined, -0.1, 2, 30]) {
    for (const history of [...HISTORIES, ...(hours > 24 ? ['schedule', 'payment schedule', 'schedule undo', 'schedule accept'] : [])]) {
      const isDelivered = /requested|failed|delivered/.test(history) || (!history.includes('ready') && dice.chance(0.4));
      const wantedAt = hours && inHours((hours * dice.between(10, 20)) / 10);
      const order = await shop.place(lines, { wantedAt, ...(isDelivered && DELIVERY) });
      for (const step of history.split(' ').filter(Boolean)) await takeStep(shop, order, step);
      orders.push(await shop.reload(order));
    }
  }
  // Until it is paid, this one is in no list.
  await shop.place(lines, { paymentMethod: 'card' });
  return orders;
}

test('each list and count of the server is what the app’s rule makes of the same orders', async () => {
  const shop = await openShop(server, { timeZone: zone });
  const orders = await fill(shop);
  const clock = { now: server.backend.now(), zone };
  const filed = view => orders.filter(order => belongsIn(view, order, clock));

  const { counts, filterCounts } = await shop.seller.get(`${shop.path}/orders`);
  const lengths = Object.entries(countedViews(storeDay(clock.now, zone))).map(([name, view]) => [name, filed(view).length]);
  expect({ ...(await shop.seller.get(`${shop.path}/summary`)), ...counts, ...filterCounts }).toMatchObject(Object.fromEntries(lengths));

  const filters = {
    tab: orderTab.options,
    status: STATUSES,
    fulfilment: ['pickup', 'delivery'],
    day: [-24, 0, 24, 48].map(hours => storeDay(inHours(hours), zone)),
    sort: ['due'],
    ...Object.fromEntries(['attention', 'unpaid', 'owed', 'late', 'scheduled', 'withScheduled'].map(flag => [flag, [true, false]])),
  };
  const filter = fc.oneof(...Object.entries(filters).map(([name, values]) => fc.tuple(fc.constant(name), fc.constantFrom(...values))));
  const agree = fc.asyncProperty(fc.array(filter, { maxLength: 4 }).map(Object.fromEntries), async view => {
    const { items } = await shop.seller.get(`${shop.path}/orders?${new URLSearchParams({ ...view, limit: 200 })}`);
    expect(items.map(order => order.number)).toEqual(inListOrder(filed(view), listOrderOf(view)).map(order => order.number));
  });
  await fc.assert(agree, { seed: 1, numRuns: 150 });
});
