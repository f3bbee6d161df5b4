import { writeFileSync } from 'node:fs';
import { DAY, MINUTE } from '@storefront/core/rules/time/durations';
import { daysAhead } from '../../testing/bookings';
import { placePaid, sendOutcome } from '../../testing/cards';
import { until, useScratchPaths } from '../../testing/cluster';
import { startCommand } from '../../testing/process';
import { problemsIn, useTestServer } from '../../testing/server';
import { openShop, signIn } from '../../testing/shop';

const server = useTestServer();
const scratchPath = useScratchPaths();
afterEach(async () => expect(await problemsIn(server.backend.database)).toEqual([]));

// In Los Angeles it is 23:30 on Friday 8 March. The clocks go forward on Sunday.
const NOW = '2030-03-09T07:30:00.000Z';
const TONIGHT = '2030-03-09T07:55:00.000Z';
const SATURDAY = '2030-03-09T18:00:00.000Z';
const MONDAY = '2030-03-11T17:00:00.000Z';

async function bakery() {
  server.setTime(NOW);
  const shop = await openShop(server, { timeZone: 'America/Los_Angeles' });
  const loaf = await shop.addProduct({ stock: 5 });
  const read = path => shop.seller.get(`${shop.path}/${path}`);
  const order = (wantedAt?, qty = 2) => shop.place([[loaf, qty]], { wantedAt });
  return {
    ...shop,
    loaf,
    read,
    order,
    confirmed: async (wantedAt, qty?) => shop.act(await order(wantedAt, qty), 'schedule'),
    listed: async query => (await read(`orders?${query}`)).items.map(({ id }) => id),
    buyerCancels: async ({ id }) => (await shop.buyer.send('POST', `/buyer/orders/${id}/cancel`)).status,
    /** What each person has been mailed about the shop's orders, once the time to undo is over. */
    async mailed(person = shop.buyer) {
      server.advance(4 * MINUTE);
      await server.runJobs();
      return server.mails.filter(mail => mail.to === person.email && !mail.subject.includes('sign-in'));
    },
    /** Jobs run only once the clock is there, as on a server that was off meanwhile. */
    async skipTo(instant) {
      server.setTime(instant);
      for (const person of [shop.seller, shop.buyer]) Object.assign(person, await signIn(server, person.email));
      await server.runJobs();
    },
  };
}

const headlines = mails => mails.map(mail => mail.subject.split('Corner Pantry ')[1]);

test('a confirmed order takes no stock, and is in no tab, count, alert, waiting mail or Accept all', async () => {
  const shop = await bakery();
  const [monday, saturday] = [await shop.confirmed(MONDAY, 20), await shop.confirmed(SATURDAY)];
  expect(monday).toMatchObject({ status: 'new', scheduled: true, needsStock: true });
  expect(await shop.buyer.get(`/buyer/orders/${monday.id}`)).toMatchObject({ scheduled: true, confirmedAt: monday.confirmedAt });
  expect(await shop.read(`products/${shop.loaf.id}`)).toMatchObject({ stock: 5, held: 0, promised: 22 });

  expect(await shop.listed('scheduled=true')).toEqual([saturday.id, monday.id]);
  expect(await shop.listed('tab=in_progress&withScheduled=true&sort=due')).toEqual([saturday.id, monday.id]);
  expect(await shop.read('orders?tab=new')).toMatchObject({ items: [], counts: { new: 0, in_progress: 0 } });
  expect(await shop.read('summary')).toMatchObject({ newOrders: 0, toPrepare: 0 });
  expect((await shop.read('alerts')).alerts).toEqual([]);
  expect((await shop.seller.post(`${shop.path}/orders/batch`, { action: 'accept' })).done).toEqual([]);
  expect(await shop.mailed(shop.seller)).toEqual([]);
  expect(await shop.buyerCancels(monday)).toBe(409);
  expect((await shop.seller.send('DELETE', '/account')).body.code).toBe('account_in_use');
});

test('only a new order that is due after today can be confirmed, and once', async () => {
  const shop = await bakery();
  const refusal = async (order, body?) => (await shop.tryTo(order, 'schedule', body)).body.code;
  expect(await refusal(await shop.order())).toBe('due_today');
  expect(await refusal(await shop.order(TONIGHT))).toBe('due_today');
  expect(await refusal(await shop.order(MONDAY), { readyBy: TONIGHT })).toBe('due_today');
  expect(await refusal(await shop.act(await shop.order(MONDAY), 'accept'))).toBe('wrong_status');
  expect(await refusal(await shop.confirmed(MONDAY))).toBe('wrong_status');
  expect(await shop.act(await shop.order(), 'schedule', { readyBy: MONDAY })).toMatchObject({ scheduled: true, dueAt: MONDAY });
});

test('a batch confirms the orders that it names, and holds back one for today', async () => {
  const shop = await bakery();
  const orders = [await shop.order(SATURDAY), await shop.order(), await shop.order(MONDAY)].map(({ id }) => ({ id }));
  const batch = body => shop.seller.send('POST', `${shop.path}/orders/batch`, body);
  expect((await batch({ action: 'schedule' })).status).toBe(422);
  expect((await batch({ action: 'schedule', orders })).body).toMatchObject({
    done: [orders[0], orders[2]],
    heldBack: [{ order: orders[1], refusal: { code: 'due_today' } }],
  });
  expect(await shop.read(`products/${shop.loaf.id}`)).toMatchObject({ stock: 5, promised: 4 });
  await shop.skipTo(SATURDAY);
  expect(await shop.listed('scheduled=true')).toEqual([orders[2].id]);
});

test.each(['accept', 'time', 'schedule'])('%s refuses a time that is long past or far ahead', async action => {
  const shop = await bakery();
  const order = await shop.order();
  for (const readyBy of ['1999-01-01T10:00:00Z', '2032-01-01T10:00:00Z']) {
    expect(await shop.tryTo(order, action, { readyBy })).toMatchObject({ status: 422, body: { fields: { readyBy: expect.any(String) } } });
  }
});

describe('it is back in New', () => {
  test('when its day starts, with no alert or mail, and Accept all takes it', async () => {
    const shop = await bakery();
    const [saturday, monday] = [await shop.confirmed(SATURDAY), await shop.confirmed(MONDAY, 1)];
    const mails = await shop.mailed();
    await shop.skipTo('2030-03-09T07:59:00Z');
    expect(await shop.listed('tab=new')).toEqual([]);

    const { cursor } = await shop.read('events');
    await shop.skipTo('2030-03-09T08:00:00Z');
    expect((await shop.read('orders?tab=new')).items).toMatchObject([
      { id: saturday.id, scheduled: false, confirmedAt: saturday.confirmedAt },
    ]);
    expect((await shop.read(`events?after=${cursor}`)).events.map(event => event.type).sort()).toEqual([
      'order.changed',
      'product.changed',
    ]);
    expect([(await shop.read('alerts')).alerts, await shop.mailed(), await shop.mailed(shop.seller)]).toEqual([[], mails, []]);
    expect(await shop.buyerCancels(saturday)).toBe(409);
    expect((await shop.seller.post(`${shop.path}/orders/batch`, { action: 'accept' })).done).toMatchObject([{ id: saturday.id }]);
    expect(await shop.read(`products/${shop.loaf.id}`)).toMatchObject({ stock: 3, held: 2, promised: 1 });

    await shop.skipTo('2030-03-11T06:59:00Z');
    expect(await shop.listed('tab=new')).toEqual([]);
    await shop.skipTo('2030-03-11T07:00:00Z');
    expect(await shop.listed('tab=new')).toEqual([monday.id]);
  });

  let running;
  afterAll(() => running?.stop());

  test('after the server was killed and stayed off over midnight', async () => {
    const serve = ['serve', '--port', '0', '--data', scratchPath()];
    running = await startCommand(serve);
    const shop = await openShop(running);
    const loaf = await shop.addProduct();
    for (const days of [2, 5]) await shop.act(await shop.place([[loaf, days]], { wantedAt: `${daysAhead(days)}T10:00:00Z` }), 'schedule');
    await running.stop('SIGKILL');

    const clock = `${scratchPath()}.cjs`;
    writeFileSync(
      clock,
      `Date = class extends Date {
        static now() { return super.now() + ${2 * DAY}; }
        constructor(...parts) { super(...(parts.length ? parts : [Date.now()])); }
      };`
    );
    running = await startCommand(serve, { NODE_OPTIONS: `--require ${JSON.stringify(clock)}` });
    const seller = await signIn(running, shop.seller.email);
    const back = await until(async () => (await seller.get(`${shop.path}/orders?tab=new`)).items[0]);
    expect(back).toMatchObject({ number: 1001, scheduled: false, confirmedAt: expect.any(String) });
    expect(await seller.get(`${shop.path}/products/${loaf.id}`)).toMatchObject({ stock: 10, promised: 5 });
  });

  test('at once where a new time zone makes its day today, and else at the new midnight', async () => {
    const shop = await bakery();
    const [saturday, monday] = [await shop.confirmed(SATURDAY), await shop.confirmed(MONDAY)];
    await shop.seller.patch(shop.path, { timeZone: 'Europe/Lisbon' });
    await server.runJobs();
    expect(await shop.listed('tab=new')).toEqual([saturday.id]);
    await shop.skipTo('2030-03-11T00:00:00Z');
    expect(await shop.listed('tab=new')).toEqual([saturday.id, monday.id]);
  });

  test('no sooner than midnight in a zone further west', async () => {
    const shop = await bakery();
    const order = await shop.confirmed(SATURDAY);
    await shop.seller.patch(shop.path, { timeZone: 'Pacific/Honolulu' });
    await shop.skipTo('2030-03-09T09:59:00Z');
    expect(await shop.listed('tab=new')).toEqual([]);
    await shop.skipTo('2030-03-09T10:00:00Z');
    expect(await shop.listed('tab=new')).toEqual([order.id]);
  });

  test('when its time is moved to today, or on the day that it is moved to', async () => {
    const shop = await bakery();
    const order = await shop.confirmed(MONDAY);
    expect((await shop.act(order, 'time', { readyBy: TONIGHT })).scheduled).toBe(false);
    expect((await shop.act(order, 'time', { readyBy: SATURDAY })).scheduled).toBe(true);
    await shop.skipTo('2030-03-09T08:00:00Z');
    expect(await shop.listed('tab=new')).toEqual([order.id]);
  });
});

test('while it waits it can be paid, edited and rejected, and follows its customer', async () => {
  const shop = await bakery();
  const order = await shop.confirmed(MONDAY);
  const promised = async () => (await shop.read(`products/${shop.loaf.id}`)).promised;
  await shop.act(order, 'payment', { method: 'cash', amount: 500 });
  await shop.seller.patch(`${shop.path}/customers/${order.customerId}`, { phone: '+1 503 555 0199' });
  const edited = await shop.act(order, 'edit', { add: [{ productId: shop.loaf.id, qty: 9 }] });
  expect([edited.scheduled, edited.customer.phone, await promised()]).toEqual([true, '+1 503 555 0199', 11]);
  expect([(await shop.act(order, 'reject', { reason: 'Oven broke' })).scheduled, await promised()]).toEqual([false, 0]);
});

describe('undo', () => {
  test('takes back an early accept and then the confirmation, with the time that it promised', async () => {
    const shop = await bakery();
    const order = await shop.act(await shop.order(), 'schedule', { readyBy: MONDAY });
    expect(await shop.act(order, 'accept')).toMatchObject({ status: 'accepted', scheduled: false });
    expect(await shop.act(order, 'undo')).toMatchObject({ status: 'new', scheduled: true, readyBy: MONDAY });
    expect(await shop.act(order, 'undo')).toMatchObject({ status: 'new', scheduled: false, readyBy: null });
    expect((await shop.tryTo(order, 'undo')).body.code).toBe('wrong_status');
    expect(await shop.buyerCancels(order)).toBe(200);
  });

  test('leaves a time that was promised by itself', async () => {
    const shop = await bakery();
    const order = await shop.act(await shop.order(), 'time', { readyBy: SATURDAY });
    await shop.act(order, 'schedule', { readyBy: MONDAY });
    expect((await shop.act(order, 'undo')).readyBy).toBe(SATURDAY);
  });

  test('drops the mail if it is quick, and else corrects it', async () => {
    const shop = await bakery();
    const order = await shop.act(await shop.confirmed(SATURDAY), 'undo');
    expect(headlines(await shop.mailed())).toEqual(['has reached the shop']);
    await shop.act(order, 'schedule');
    expect((await shop.mailed()).at(-1).text).toContain('ready by 10:00 AM on Saturday 9 March');
    await shop.act(order, 'undo');
    expect(headlines(await shop.mailed())).toEqual(['has reached the shop', 'is confirmed', 'is not confirmed yet']);
  });
});

test("a day's pick list says what is needed, in stock and missing, by category", async () => {
  const shop = await bakery();
  const cake = await shop.addProduct({ name: 'Walnut cake', madeToOrder: true, category: 'Cakes' });
  const lines = [{ productId: cake.id, qty: 1, note: 'For Mira' }];
  const cakeOrder = await shop.buyer.post('/buyer/orders', { ...shop.orderBody([], { wantedAt: MONDAY }), lines });
  expect((await shop.act(cakeOrder, 'schedule')).needsStock).toBe(false);
  await shop.act(await shop.order(MONDAY, 1), 'accept');
  await Promise.all([shop.confirmed(SATURDAY, 3), shop.confirmed(MONDAY, 6), shop.order(MONDAY, 50)]);

  // Of 5 loaves, Monday's accepted order holds 1 and Saturday will take 3.
  expect(await shop.read('pick-list?day=2030-03-11')).toMatchObject({
    orderCount: 3,
    items: [
      { category: 'Cakes', qty: 1, inStock: null, missing: 1, orders: [{ confirmed: true, lineNotes: [{ qty: 1, note: 'For Mira' }] }] },
      { category: null, qty: 7, inStock: 2, missing: 5 },
    ],
  });
  expect((await shop.read('pick-list?day=2030-03-08')).items).toEqual([]);
  await shop.skipTo('2030-03-09T15:00:00Z');
  expect((await shop.read('pick-list?day=2030-03-09')).items).toMatchObject([{ qty: 3, inStock: 4, missing: 0 }]);
});

test('the pick list keeps what was packed when more is added', async () => {
  const shop = await bakery();
  const order = await shop.act(await shop.order(undefined, 3), 'accept');
  await shop.act(order, 'pack', { lineIds: [order.lines[0].id] });
  await shop.act(order, 'edit', { add: [{ productId: shop.loaf.id, qty: 1 }] });
  expect((await shop.read('pick-list')).items[0].orders).toMatchObject([{ qty: 4, packedQty: 3, packed: false }]);
});

test('the buyer gets one mail with the statement when their order reaches the shop', async () => {
  const shop = await bakery();
  await shop.seller.patch(shop.path, { ordering: { deliveryFee: 300 } });
  const order = await shop.place([[shop.loaf, 2]], { paymentMethod: 'card', fulfilment: 'delivery', deliveryAddress: '2 Hill Road' });
  await shop.seller.post(`${shop.path}/orders`, shop.orderBody([[shop.loaf, 1]], { customerId: order.customerId }));
  expect(await shop.mailed()).toEqual([]);

  await sendOutcome(order);
  await sendOutcome(order);
  const mails = await shop.mailed();
  expect(headlines(mails)).toEqual(['has reached the shop']);
  expect(mails[0].text).toMatch(/has yet to accept it.*2 × Sourdough loaf.*\$20\.00.*Delivery.*\$3\.00.*Total.*\$23\.00/s);

  await shop.seller.patch(shop.path, { notifications: { buyerMail: false } });
  await placePaid(shop, [[shop.loaf, 1]]);
  expect(await shop.mailed()).toEqual(mails);
});

test('undoing a confirmation brings back no time that an earlier undo cleared', async () => {
  const { order, act } = await bakery();
  const placed = await order(SATURDAY);
  await act(placed, 'accept');
  await act(placed, 'time', { readyBy: MONDAY });
  expect(await act(placed, 'undo')).toMatchObject({ readyBy: null });
  await act(placed, 'schedule');
  expect(await act(placed, 'undo')).toMatchObject({ readyBy: null, dueAt: SATURDAY });
});
