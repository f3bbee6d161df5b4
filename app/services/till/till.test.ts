import AsyncStorage from '@react-native-async-storage/async-storage';
import { conflict, Refusal } from '@storefront/core/rules/refusal';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { billNow } from '../../screens/pos/useBill';
import format1 from '../../testing/queuedSales.format1.json';
import savedBy010 from '../../testing/savedTill.0.1.0.json';
import { localPush } from '../push/localPush';
import { Unreachable } from '../api/transport';
import { shelfAfter } from './catalogCopy';
import { newTill } from './till';

const HONEY = { id: 'honey', name: 'Honey', price: 1000, stock: 5, searchText: ' honey' };
const { laterCustomer, ...SALE } = Object.values(format1)[0].sale;
const saleOf = (offlineId: string) => ({ ...SALE, offlineId });
const stops = [];
afterEach(() => stops.splice(0).forEach(stop => stop()));

/** A server that sells two jars for each new offline id. `around` can hold, fail or lose any call. */
function standIn(records = {}) {
  const sold = new Map();
  const replies = {
    'POST /pos/orders': ({ body }) => (sold.has(body.offlineId) || sold.set(body.offlineId, body)) && { id: 'order', ...body },
    'POST /pos/orders/batch': ({ body }) => ({
      recorded: body.sales.map(sale => replies['POST /pos/orders']({ body: sale })),
      refused: [],
    }),
    'GET /payments/:ref': () => server.payment,
    'POST /orders/:id/customer': ({ body }) => body,
    'POST /stores/:id/till': ({ body }) => ({
      ...{ items: [{ ...HONEY, stock: 5 - 2 * sold.size }], coupons: [], giftCards: [], customers: [], changedIds: null, ...records },
      cursor: sold.size,
      counted: body.offlineIds.filter(id => sold.has(id)),
    }),
  };
  const server = {
    sold,
    payment: { status: 'pending' } as object,
    around: (_route, answer, _request) => answer(),
    call: jest.fn(async (route, request) => server.around(route, () => replies[route](request), request)),
  };
  return server;
}

async function startTill(api, storeId = 'store-1') {
  const till = newTill({ api, push: localPush(), session: { state: createStore(() => ({ tokens: { storeId } })) } }, storeId);
  const stop = till.run();
  stops.push(stop);
  await waitFor(() => expect(till.catalog.state.getState().copy).not.toBeNull());
  await till.catalog.refresh();
  const entries = () => till.queue.state.getState().entries;
  const shownStock = () => {
    const { copy } = till.catalog.state.getState();
    return shelfAfter(copy, entries()).stockOf(copy.items[0]);
  };
  return { ...till, stop, shownStock, statuses: () => entries().map(entry => entry.status) };
}

const queuedKeys = async () => (await AsyncStorage.getAllKeys()).filter(key => key.startsWith('queued-sale'));
const storeFixture = () => AsyncStorage.multiSet(Object.entries(format1).map(([key, record]) => [key, JSON.stringify(record)]));
const noAnswer = () => Promise.reject(new Unreachable());

test('sends a queue in format 1, and keeps one that it cannot read', async () => {
  await storeFixture();
  await AsyncStorage.setItem('queued-sale:store-1:later', JSON.stringify({ format: 99, sale: SALE }));
  const server = standIn();
  const till = await startTill(server);
  await waitFor(async () => expect(await queuedKeys()).toEqual(['queued-sale:store-1:later']));

  expect([...server.sold.values()]).toMatchObject([
    {
      ...{ storeId: 'store-1', paymentMethod: 'cash', couponCode: 'SAVE', giftCardCode: 'AAAABBBBCCCCDDDD' },
      lines: [{ productId: 'honey', qty: 2, unitPrice: 1000 }],
      offline: { soldAt: '2027-01-06T04:00:00.000Z', discount: 200, giftCardApplied: 500 },
    },
    { paymentMethod: 'card', paymentRef: 'payment-1', bookingId: 'booking-1', customerId: 'customer-2', lines: [{ serviceId: 'lesson' }] },
  ]);
  expect(server.call).toHaveBeenCalledWith('POST /orders/:id/customer', {
    params: { id: 'order' },
    body: { customerId: laterCustomer.id },
  });
  expect(till.queue.state.getState().unreadable).toEqual(['later']);
});

test('sells offline from the cart, copy and queue that release 0.1.0 saved, and then catches up', async () => {
  await AsyncStorage.multiSet(Object.entries(savedBy010));
  const server = standIn();
  server.around = noAnswer;
  const till = await startTill(server, JSON.parse(savedBy010['till-copy']).storeId);
  const { cart, charge, earlierCharges } = till.counter.state.getState();
  const shelf = shelfAfter(till.catalog.state.getState().copy, till.queue.state.getState().entries);
  expect(
    billNow(cart, shelf, { audience: 'both', timeZone: 'UTC', tax: { mode: 'none', rates: [] } }, Date.parse('2027-02-01'))
  ).toMatchObject({ total: 900, problems: [] });
  expect([till.statuses(), till.shownStock()]).toEqual([['waiting'], 3]);
  // Its card payment was for two teas, which had been cleared from the cart.
  expect([charge, earlierCharges]).toMatchObject([null, [{ sale: { total: 1000 } }]]);

  const cursorsSent = [];
  server.around = (route, answer, { body }) => (route === 'POST /stores/:id/till' && cursorsSent.push(body.since), answer());
  server.payment = { status: 'paid' };
  await till.catalog.refresh();
  await till.queue.sendWaiting();
  await till.checkCharges();
  expect(cursorsSent.slice(0, 1)).toEqual([undefined]);
  expect([...server.sold.values()].map(sale => sale.paymentMethod)).toEqual(['cash', 'card']);
  expect(till.counter.state.getState()).toMatchObject({ cart, receipt: null, earlierCharges: [] });
});

describe('an open card payment for two jars', () => {
  async function charging() {
    const server = standIn();
    const till = await startTill(server);
    till.counter.add(HONEY);
    till.counter.setQty(HONEY.id, 2);
    till.counter.state.setState({ charge: { sale: { ...saleOf('card'), paymentMethod: 'card', paymentRef: 'ref' }, checkoutUrl: '' } });
    const answer = async payment => {
      server.payment = payment;
      await till.checkCharges();
      return { ...till.counter.state.getState(), sold: [...server.sold.keys()] };
    };
    return { counter: till.counter, answer };
  }
  const ended = { charge: null, earlierCharges: [] };

  test.each([null, 'completed-from-orders'])('takes only its own jars from a cart that grew, with order %s', async orderId => {
    const { counter, answer } = await charging();
    const customer = { id: 'cafe', name: 'Café' };
    counter.edit({ customer });
    counter.add(HONEY);
    const expected = { ...ended, cart: { lines: [{ qty: 1 }], customer }, receipt: { sale: { offlineId: 'card' } } };
    expect(await answer({ status: 'paid', orderId })).toMatchObject(expected);
  });

  test.each([
    [{ status: 'paid' }, ['card']],
    [{ status: 'paid', orderId: 'completed-from-orders' }, ['card']],
    [{ status: 'paid', refundStatus: 'done' }, []],
    [{ status: 'failed' }, []],
  ])('never touches a cart that lost one of them, when it ends as %j', async (payment, sold) => {
    const { counter, answer } = await charging();
    counter.setQty(HONEY.id, 1);
    counter.add(HONEY);
    expect(await answer({ status: 'pending' })).toMatchObject({ charge: null, earlierCharges: [{}] });
    expect(await answer(payment)).toMatchObject({ ...ended, sold, cart: { lines: [{ qty: 2 }] }, receipt: null, chargeEnd: null });
  });
});

test('sends a long queue in groups, and a sale that spoils its group blocks no other', async () => {
  const ids = Array.from({ length: 230 }, (_, index) => `sale-${index}`);
  await AsyncStorage.multiSet(ids.map(id => [`queued-sale:store-1:${id}`, JSON.stringify({ format: 1, sale: saleOf(id) })]));
  const server = standIn();
  server.around = (_route, answer, { body }) =>
    (body?.sales ?? [body]).some(sale => sale?.offlineId === 'sale-210')
      ? Promise.reject(new Refusal(422, 'invalid', 'Damaged'))
      : answer();
  const till = await startTill(server);
  await till.queue.sendWaiting();

  expect([...server.sold.keys()]).toEqual(ids.filter(id => id !== 'sale-210'));
  expect(await queuedKeys()).toEqual(['queued-sale:store-1:sale-210']);
  expect(till.statuses().filter(status => status !== 'synced')).toEqual(['refused']);
  const callsTo = route => server.call.mock.calls.filter(([called]) => called === route).length;
  expect([callsTo('POST /pos/orders/batch'), callsTo('POST /pos/orders')]).toEqual([3, 30]);
});

test("leaves another store's queue alone", async () => {
  await storeFixture();
  const server = standIn();
  await (await startTill(server, 'store-2')).queue.sendWaiting();
  expect(server.sold.size).toBe(0);
  expect(await queuedKeys()).toHaveLength(2);
});

test('saves a sale before sending it, and forgets it if it is refused', async () => {
  const server = standIn();
  const till = await startTill(server);
  let savedFirst;
  server.around = async (route, answer) => {
    if (route !== 'POST /pos/orders') return answer();
    savedFirst = await queuedKeys();
    throw conflict('short_stock', 'Short');
  };
  till.counter.add(HONEY);
  await expect(till.sell(saleOf('a'))).rejects.toThrow('Short');
  expect(savedFirst).toEqual(['queued-sale:store-1:a']);
  expect(await queuedKeys()).toEqual([]);
  expect(till.counter.state.getState()).toMatchObject({ cart: { lines: [{ qty: 1 }] }, receipt: null, sellingAs: null });
});

test('subtracts a sale once: while its replies are lost, once the copy includes it, and after a restart', async () => {
  const server = standIn();
  const till = await startTill(server);
  server.around = (route, answer) => (route === 'POST /pos/orders' ? answer() && noAnswer() : answer());
  await till.sell(saleOf('a'));
  expect([till.statuses(), till.shownStock()]).toEqual([['waiting'], 3]);
  await till.catalog.refresh();
  expect([till.statuses(), till.shownStock()]).toEqual([['waiting'], 3]);

  till.stop();
  server.around = noAnswer;
  expect((await startTill(server)).shownStock()).toBe(3);
});

test('still subtracts a synced sale that the copy lacks, and drops figures that a sale overtook', async () => {
  const server = standIn();
  const till = await startTill(server);
  server.around = (route, answer) => (route === 'POST /pos/orders' ? answer() : noAnswer());
  await till.sell(saleOf('a'));
  till.stop();
  const restarted = await startTill(server);
  expect([restarted.statuses(), restarted.shownStock()]).toEqual([['synced'], 3]);

  server.around = async (_route, answer) => {
    server.around = (_next, plain) => plain();
    await restarted.sell(saleOf('b'));
    return answer();
  };
  await restarted.catalog.refresh();
  expect(restarted.shownStock()).toBe(1);
});

test('after a crash in the middle of a sale, the sale stands and its cart is gone', async () => {
  const server = standIn();
  const till = await startTill(server);
  server.around = () => new Promise(() => {});
  till.counter.add(HONEY);
  void till.sell(saleOf('a'));
  await waitFor(() => expect(till.statuses()).toEqual(['offered']));
  till.stop();

  server.around = (_route, answer) => answer();
  const restarted = await startTill(server);
  await restarted.queue.sendWaiting();
  expect(restarted.counter.state.getState()).toMatchObject({ cart: { lines: [] }, receipt: { order: { offlineId: 'a' } } });
  expect([...server.sold.keys()]).toEqual(['a']);
});

test.each([
  ['fails on', () => Promise.reject(new Refusal(500, 'server_error', 'Broken'))],
  ['never answers', noAnswer],
])('a sale that the server %s keeps waiting, and blocks no other', async (_, failure) => {
  const server = standIn();
  const till = await startTill(server);
  onlineManager.setOnline(false);
  for (const id of ['bad', 'good']) await till.sell(saleOf(id));
  server.around = (_route, answer, { body }) => ((body.sales ?? [body]).some(sale => sale.offlineId === 'bad') ? failure() : answer());
  onlineManager.setOnline(true);
  for (let pass = 0; pass < 4; pass++) await till.queue.sendWaiting();
  expect([...server.sold.keys()]).toEqual(['good']);
  expect(await queuedKeys()).toEqual(['queued-sale:store-1:bad']);
});

test("10,000 products and customers fit Android's storage, and give way to a sale when it is full", async () => {
  const many = make => Array.from({ length: 10_000 }, (_, n) => ({ id: randomUUID(), ...make(n) }));
  const items = many(n => ({
    ...{ name: `Wildflower honey jar ${n}`, price: 1250, wholesalePrice: 900, stock: 120, lowStockAt: 5, sku: `HN-${n}` },
    ...{ barcodeKey: '00036000291452', photo: `/photos/${randomUUID()}.jpg`, searchText: ` wildflower honey jar ${n} hn${n}` },
  }));
  const till = await startTill(standIn({ items, customers: many(n => ({ name: `Noor Haddad ${n}`, isBusiness: false })) }));
  const sizes = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, text]) => Buffer.byteLength(text));
  expect(till.catalog.state.getState().isUnsaved).toBe(false);
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(3_000_000);

  onlineManager.setOnline(false);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await till.queue.sell(saleOf('a'));
  expect((await AsyncStorage.getAllKeys()).filter(key => !key.startsWith('till-cart'))).toEqual(['queued-sale:store-1:a']);
});

test('another tab takes up an offline sale, but not a connected one that the server may still refuse', async () => {
  const [silent, server] = [standIn(), standIn()];
  const [selling, other] = [await startTill(silent), await startTill(server)];
  silent.around = () => new Promise(() => {});
  void selling.queue.sell(saleOf('connected'));
  onlineManager.setOnline(false);
  await selling.queue.sell(saleOf('offline'));
  selling.stop();
  onlineManager.setOnline(true);
  await other.queue.sendWaiting();
  expect([...server.sold.keys()]).toEqual(['offline']);
});
