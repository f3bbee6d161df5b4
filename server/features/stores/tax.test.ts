import { daysAhead, offerService } from '../../testing/bookings';
import { placePaid, sendOutcome } from '../../testing/cards';
import { problemsIn, useTestServer } from '../../testing/server';
import { madeOffline, openTill } from '../../testing/till';

const server = useTestServer();
afterEach(async () => expect(await problemsIn(server.backend.database)).toEqual([]));

const refusal = async reply => [(await reply).status, (await reply).body.code];
const figures = ({ taxes }) => taxes.map(({ name, base, tax }) => `${name} ${base} ${tax}`);

/** A mug at 12.00 has the first rate, of 20%, and a book at 10.50 has 5%. */
async function taxedShop(mode = 'added') {
  const shop = await openTill(server);
  const setTax = (tax, more = {}) => shop.seller.send('PATCH', shop.path, { tax, ...more });
  const rates = [
    { name: 'Standard', percent: 20 },
    { name: 'Reduced', percent: 5 },
  ];
  const [standard, reduced] = (await setTax({ mode, rates })).body.tax.rates;
  const mug = await shop.addProduct({ name: 'Mug', price: 1200 });
  const book = await shop.addProduct({ name: 'Book', price: 1050, taxRateId: reduced.id });
  return {
    ...shop,
    setTax,
    standard,
    reduced,
    mug,
    book,
    both: [
      [mug, 1],
      [book, 1],
    ],
  };
}

test('a store has no tax at first, and settings that make no sense are refused', async () => {
  const { store, seller, path } = await openTill(server);
  expect(store.tax).toEqual({ mode: 'none', number: null, rates: [] });
  const rate = (percent, more = {}) => ({ name: 'Tax', percent, ...more });
  const wrongRates = [[rate(100.01)], [rate(-1)], [rate(8.87501)], [rate(5, { id: 'unknown' })], Array(11).fill(rate(5))];
  for (const tax of [{ mode: 'added' }, ...wrongRates.map(rates => ({ rates }))]) {
    expect(await refusal(seller.send('PATCH', path, { tax }))).toEqual([422, 'invalid']);
  }
  const { body } = await seller.send('PATCH', path, { tax: { number: ' GB123 ', rates: [rate(9.9751)] } });
  expect(body.tax).toEqual({ mode: 'none', number: 'GB123', rates: [{ id: expect.any(String), name: 'Tax', percent: 9.9751 }] });
});

test('nothing can name a rate that the store lacks, or lose the rate that it has', async () => {
  const { seller, path, setTax, standard, reduced, mug, book, place, tryTo } = await taxedShop();
  const taxRateId = (await taxedShop()).reduced.id;
  for (const reply of [
    seller.send('PATCH', `${path}/products/${mug.id}`, { taxRateId }),
    seller.send('POST', `${path}/services`, { name: 'Class', price: 1, durationMin: 60, capacity: 1, slots: [], taxRateId }),
    setTax({}, { ordering: { deliveryTaxRateId: taxRateId } }),
    tryTo(await place([[mug, 1]]), 'edit', { add: [{ name: 'Wrap', qty: 1, unitPrice: 1, taxRateId }] }),
  ]) {
    expect(await refusal(reply)).toEqual([422, 'invalid']);
  }

  const IN_USE = [409, 'rate_in_use'];
  for (const rates of [[standard], [reduced], [reduced, standard]]) expect(await refusal(setTax({ rates }))).toEqual(IN_USE);
  await seller.send('DELETE', `${path}/products/${book.id}`);
  await setTax({}, { ordering: { deliveryTaxRateId: reduced.id } });
  expect(await refusal(setTax({ rates: [standard] }))).toEqual(IN_USE);
  expect((await setTax({ rates: [standard] }, { ordering: { deliveryTaxRateId: null } })).body.tax.rates).toEqual([standard]);
});

test('a buyer pays the added tax, and the order keeps it when the settings change', async () => {
  const shop = await taxedShop();
  const order = await placePaid(shop, shop.both);
  expect(order).toMatchObject({ taxMode: 'added', taxAdded: 293, total: 2543, due: 0, payments: [{ amount: 2543 }] });

  await shop.setTax({ mode: 'included', rates: [{ ...shop.standard, percent: 25 }, shop.reduced] });
  const add = [
    { productId: shop.mug.id, qty: 1 },
    { name: 'Wrap', qty: 1, unitPrice: 200, taxRateId: shop.reduced.id },
  ];
  await shop.act(order, 'edit', { add, remove: [{ lineId: order.lines[0].id, qty: 1 }] });
  const seen = await shop.buyer.get(`/buyer/orders/${order.id}`);
  expect([seen.taxMode, seen.due, ...figures(seen)]).toEqual(['added', 270, 'Standard 1200 300', 'Reduced 1250 63']);
  expect(figures(seen.refunds[0])).toEqual(['Standard 1200 240']);
  expect(seen.statement.rows.map(({ kind, amount }) => `${kind} ${amount}`)).toEqual(['goods 2250', 'charge 200', 'tax 300', 'tax 63']);
  expect(seen.statement.value).toBe(2813);
});

test('only the owner can make a customer exempt, who then pays no added tax online, at the till or in an edit', async () => {
  const { place, both, seller, path, sell, act, mug } = await taxedShop();
  const { customerId, taxAdded } = await place(both, { customer: { name: 'School', taxExempt: true } });
  expect(taxAdded).toBe(293);
  await seller.send('PATCH', `${path}/customers/${customerId}`, { taxExempt: true });
  expect(await act(await place(both), 'edit', { add: [{ productId: mug.id, qty: 1 }] })).toMatchObject({ taxAdded: 0, due: 3450 });
  expect(figures((await sell(both, { customerId })).body)).toEqual(['Tax exempt 2250 0']);

  const lines = [20, 0].map(taxPercent => ({ productId: mug.id, qty: 1, unitPrice: 1200, taxPercent }));
  const { body } = await sell([], { lines, customerId, ...madeOffline({ taxMode: 'added' }) });
  expect(figures(body)).toEqual(['Standard 1200 240', 'Tax exempt 1200 0']);
});

test("a booking's mail names what the till then charges", async () => {
  const shop = await taxedShop();
  const { request, tryTo, service } = await offerService(shop, { price: 4510, taxRateId: shop.reduced.id });
  const booking = await request(`${daysAhead(2)}T10:00:00Z`);
  await tryTo(booking, 'confirm');
  await server.runJobs();
  expect(server.mails.findLast(({ to }) => to === shop.buyer.email).text).toContain('To pay: $47.36, with $2.26 of tax');
  expect((await shop.sell([[service, 1]], { bookingId: booking.id })).body.total).toBe(4736);
});

test("a sale that has happened keeps its receipt's tax, and one from before tax has only tax that is included", async () => {
  const { sell, both, mug, setTax } = await taxedShop();
  const lines = [{ productId: mug.id, qty: 1, unitPrice: 1200, taxPercent: 10 }];
  const kept = (await sell([], { lines, ...madeOffline({ taxMode: 'added', giftCardApplied: 0 }) })).body;
  expect([kept.total, ...figures(kept)]).toEqual([1320, 'Tax 1200 120']);
  expect((await sell([], { lines })).body.total).toBe(1440);
  expect(await refusal(sell([], { lines, expectedTotal: 1320 }))).toEqual([409, 'price_changed']);

  expect((await sell(both, madeOffline())).body).toMatchObject({ taxMode: 'none', taxes: [], total: 2250 });
  await setTax({ mode: 'included' });
  expect(figures((await sell(both, madeOffline())).body)).toEqual(['Standard 1000 200', 'Reduced 1000 50']);
});

test('a card sale, here of a charge alone, stands at the tax that was charged', async () => {
  const { seller, saleBody, setTax, reduced } = await taxedShop();
  const body = saleBody([], { paymentMethod: 'card', lines: [{ name: 'Repair', qty: 1, unitPrice: 1000, taxRateId: reduced.id }] });
  const charge = await seller.post('/pos/charge', body);
  await sendOutcome(charge);
  await setTax({ mode: 'none' });
  const sale = await seller.post('/pos/orders', { ...body, paymentRef: charge.paymentRef });
  expect(sale).toMatchObject({ total: 1050, due: 0, attention: [], lines: [{ kind: 'charge', taxPercent: 5, tax: 50 }] });
});
