import fc from 'fast-check';
import { later, MINUTE } from '@storefront/core/rules/time/durations';
import { daysAhead, offerService } from '../../testing/bookings';
import { placePaid } from '../../testing/cards';
import { rowReader } from '../../testing/sampleRequests';
import { problemsIn, startTestServer, useTestServer } from '../../testing/server';
import { openShop, signIn } from '../../testing/shop';

const server = useTestServer();
afterEach(async () => expect(await problemsIn(server.backend.database)).toEqual([]));

// 2.2 km and 70 km from the shop.
const NEAR = { fulfilment: 'delivery', deliveryAddress: '2 Hill Road', deliveryLat: 45.53, deliveryLng: -122.66 };
const FAR = { fulfilment: 'delivery', deliveryAddress: '9 State Street, Salem', deliveryLat: 44.94, deliveryLng: -123.03 };

const inMinutes = minutes => later(server.backend.now(), minutes * MINUTE);

async function shopWith(ordering, site = server) {
  const shop = await openShop(site, { ordering });
  const loaf = await shop.addProduct({ stock: 100 });
  const outcome = async (qty, fields?) => {
    const { status, body } = await shop.buyer.send('POST', '/buyer/orders', shop.orderBody([[loaf, qty]], fields));
    return body.code ?? status;
  };
  const enter = (qty, fields) => shop.seller.post(`${shop.path}/orders`, shop.orderBody([[loaf, qty]], fields));
  return { ...shop, loaf, outcome, enter };
}

describe('the settings', () => {
  test('change in part, and buyers read them', async () => {
    const { seller, buyer, path } = await shopWith({ deliveryFee: 300, noticeMinutes: 60 });
    await seller.patch(path, { ordering: { pickup: false, noticeMinutes: null }, closedDays: ['2030-12-26', '2030-12-25', '2030-12-26'] });
    expect(await buyer.get(`/buyer${path}`)).toMatchObject({
      ordering: { pickup: false, delivery: true, deliveryFee: 300, noticeMinutes: 0, hours: [] },
      closedDays: ['2030-12-25', '2030-12-26'],
    });
  });

  test.each([
    { ordering: { delivery: false } },
    { ordering: { deliveryFee: -1 } },
    { ordering: { deliveryRadiusKm: 0 } },
    { ordering: { hours: [{ weekday: 7, start: '09:00', end: '17:00' }] } },
    { closedDays: ['2030-02-30'] },
  ])('refuse %j', async edit => {
    const { seller, path } = await shopWith({ pickup: false });
    expect((await seller.send('PATCH', path, edit)).status).toBe(422);
  });

  test('lock the currency once they name an amount', async () => {
    const { seller, path } = await openShop(server, { ordering: { deliveryFee: 300 } });
    expect((await seller.send('PATCH', path, { currency: 'JPY' })).body.code).toBe('currency_locked');
  });
});

describe('the limits', () => {
  test('refuse buyers, and never the seller', async () => {
    const shop = await shopWith({ pickup: false, deliveryMinimum: 2000, deliveryRadiusKm: 2.5 });
    await shop.addCoupon({ value: 50 });
    expect(await shop.outcome(2)).toBe('fulfilment_unavailable');
    expect(await shop.outcome(1, NEAR)).toBe('delivery_minimum');
    expect(await shop.outcome(2, FAR)).toBe('too_far');
    expect((await shop.seller.get(`${shop.path}/customers`)).items).toEqual([]);
    expect(await shop.outcome(2, { ...NEAR, couponCode: 'SAVE' })).toBe(201);
    expect(await shop.outcome(2, { fulfilment: 'delivery', deliveryAddress: FAR.deliveryAddress })).toBe(201);

    await shop.seller.patch(shop.path, { ordering: { noticeMinutes: 60 }, closedDays: [inMinutes(0).slice(0, 10)] });
    for (const fields of [{}, FAR]) expect((await shop.enter(1, fields)).status).toBe('new');
  });

  test('measure to an address that the geocoder knows exactly', async () => {
    const place = { address: 'Salem', lat: 44.94, lng: -123.03, approximate: false, source: 'openstreetmap' };
    const site = await startTestServer({}, { geocoder: { search: async () => place, reverse: async () => null } });
    const shop = await shopWith({ deliveryRadiusKm: 10 }, site);
    const outcome = await shop.outcome(1, { fulfilment: 'delivery', deliveryAddress: FAR.deliveryAddress });
    await site.stop();
    expect(outcome).toBe('too_far');
  });

  test("take the longest notice, the shop's or a product's", async () => {
    const shop = await shopWith({ noticeMinutes: 60 });
    const cake = await shop.addProduct({ name: 'Cake', madeToOrder: true, noticeMinutes: 2880 });
    expect((await shop.buyer.get(`/buyer${shop.path}/products`)).items).toMatchObject([{ noticeMinutes: 2880 }, { noticeMinutes: null }]);
    expect(await shop.outcome(1)).toBe('too_soon');
    expect(await shop.outcome(1, { wantedAt: inMinutes(61) })).toBe(201);

    // Just past a whole minute, so that the minute named does not lapse during the test.
    server.advance(MINUTE + 1 - (Date.parse(server.backend.now()) % MINUTE));
    const body = shop.orderBody(
      [
        [shop.loaf, 1],
        [cake, 1],
      ],
      { wantedAt: inMinutes(61) }
    );
    const { code, earliestAt } = (await shop.buyer.send('POST', '/buyer/orders', body)).body;
    expect([code, earliestAt.slice(0, 16)]).toEqual(['too_soon', inMinutes(2881).slice(0, 16)]);
    expect((await shop.buyer.post('/buyer/orders', { ...body, wantedAt: earliestAt })).dueAt).toBe(earliestAt);
  });
});

describe('the delivery fee', () => {
  const TERMS = { deliveryFee: 300, freeDeliveryFrom: 3000 };

  test('is a last line, unless the goods after discount reach the amount', async () => {
    const { place, loaf, addCoupon } = await shopWith(TERMS);
    await addCoupon();
    expect(await place([[loaf, 3]], { ...NEAR, couponCode: 'SAVE' })).toMatchObject({
      lines: [{ kind: 'product' }, { kind: 'delivery', unitPrice: 300, net: 300 }],
      subtotal: 3300,
      discount: 300,
    });
    expect((await place([[loaf, 3]], NEAR)).lines).toHaveLength(1);
    expect((await place([[loaf, 1]])).total).toBe(1000);
    expect((await place([[loaf, 1]], { ...NEAR, deliveryFee: 0 })).total).toBe(1300);
  });

  test("is on the seller's own order, unless they name another", async () => {
    const { enter } = await shopWith(TERMS);
    const orders = [
      enter(1, NEAR),
      enter(1, { ...NEAR, deliveryFee: 0 }),
      enter(5, { ...NEAR, deliveryFee: 700 }),
      enter(1, { deliveryFee: 700 }),
    ];
    expect((await Promise.all(orders)).map(order => order.total)).toEqual([1300, 1000, 5700, 1000]);
  });

  test('goes back on a switch to pickup, and comes again only when asked for', async () => {
    const shop = await shopWith(TERMS);
    const order = await placePaid(shop, [[shop.loaf, 1]], NEAR);
    expect(await shop.act(order, 'pickup')).toMatchObject({ status: 'new', refunds: [{ amount: 300, toPayment: 300 }] });
    await server.runJobs();
    expect((await shop.tryTo(order, 'edit', { deliveryFee: 300 })).status).toBe(422);
    expect(await shop.act(order, 'address', NEAR)).toMatchObject({ due: 0, refunds: [{ status: 'done' }] });
    const charged = await shop.act(order, 'edit', { deliveryFee: 450 });
    expect([charged.due, charged.lines[2].kind]).toEqual([450, 'delivery']);
  });

  test('leaves in one refund with what an edit to pickup removes', async () => {
    const { place, act, loaf } = await shopWith(TERMS);
    for (const named of [1, 2]) {
      const order = await place([[loaf, 2]], NEAR);
      const remove = order.lines.slice(0, named).map(line => ({ lineId: line.id, qty: 1 }));
      expect(await act(order, 'edit', { fulfilment: 'pickup', remove })).toMatchObject({ due: 1000, refunds: [{ amount: 1300 }] });
    }
  });
});

test('an order at another total than the one shown is refused', async () => {
  const shop = await shopWith({ deliveryFee: 300 });
  expect(await shop.outcome(1, { ...NEAR, expectedTotal: 1000 })).toBe('price_changed');
  expect(await shop.outcome(1, { expectedTotal: 0 })).toBe('price_changed');
  await expect(shop.enter(1, { expectedTotal: 999 })).rejects.toThrow('price_changed');
  expect(await shop.enter(1, { ...NEAR, expectedTotal: 1300 })).toMatchObject({ number: 1001 });
});

test('a line keeps its note', async () => {
  const { buyer, orderBody, loaf, act } = await shopWith({});
  const withNotes = (...notes) => ({ ...orderBody([]), lines: notes.map(note => ({ productId: loaf.id, qty: 1, note })) });
  const order = await buyer.post('/buyer/orders', withNotes(' Sliced ', '', 'x'.repeat(200)));
  expect(order.lines.map(line => line.note)).toEqual(['Sliced', undefined, 'x'.repeat(200)]);
  expect((await act(order, 'edit', { add: [{ productId: loaf.id, qty: 1, note: 'Halved' }] })).lines[3].note).toBe('Halved');
  expect((await buyer.send('POST', '/buyer/orders', withNotes('x'.repeat(201)))).status).toBe(422);
});

describe('a quote', () => {
  test('equals the order then placed, or its refusal, and changes nothing', async () => {
    const shop = await shopWith({});
    await shop.seller.post(`${shop.path}/customers`, { name: 'Café', email: shop.buyer.email, isBusiness: true });
    const buyers = [shop.buyer, await signIn(server)];
    const { rates } = (
      await shop.seller.patch(shop.path, {
        tax: {
          mode: 'none',
          rates: [
            { name: 'Full', percent: 8.875 },
            { name: 'Low', percent: 5 },
          ],
        },
      })
    ).tax;
    const products = [
      shop.loaf,
      await shop.addProduct({ price: 333, wholesalePrice: 251, taxRateId: rates[1].id }),
      await shop.addProduct({ price: 2499, madeToOrder: true, noticeMinutes: 600 }),
    ];
    await shop.addCoupon({ code: 'SHARE', value: 15, minSubtotal: 1000 });
    await shop.addCoupon({ code: 'FIVE', type: 'fixed', value: 500, maxUses: 8 });
    const rowsOf = await rowReader(server.backend.database.db);
    const mostly = (usual, ...others) => fc.constantFrom(usual, usual, usual, ...others);
    const cases = fc.record({
      mode: fc.constantFrom('none', 'added', 'included'),
      ordering: fc.record({
        pickup: mostly(true, false),
        deliveryFee: mostly(350, 0),
        freeDeliveryFrom: fc.constantFrom(null, 4000),
        deliveryMinimum: mostly(null, 3000),
        deliveryRadiusKm: mostly(null, 5),
        hours: mostly([], [{ weekday: (new Date().getUTCDay() + 4) % 7, start: '22:00', end: '03:00' }]),
      }),
      buyer: fc.constantFrom(0, 1),
      lines: fc.array(fc.tuple(fc.constantFrom(0, 1, 2), fc.integer({ min: 1, max: 3 })), { minLength: 1, maxLength: 3 }),
      place: fc.constantFrom({}, NEAR, FAR),
      fields: fc.record({ couponCode: fc.constantFrom(null, 'SHARE', 'FIVE'), paymentMethod: mostly('cash', 'card', 'card', 'gift_card') }),
      minutesAhead: mostly(700, null),
      giftValue: fc.constantFrom(0, 500, 50_000),
    });

    const outcomes = new Set();
    const agrees = fc.asyncProperty(cases, async ({ mode, ordering, buyer, lines, place, fields, minutesAhead, giftValue }) => {
      await shop.seller.patch(shop.path, { ordering, tax: { mode, rates } });
      const body = shop.orderBody(
        lines.map(([index, qty]) => [products[index], qty]),
        {
          ...place,
          ...fields,
          wantedAt: minutesAhead && inMinutes(minutesAhead),
          giftCardCode: giftValue ? (await shop.addGiftCard(giftValue)).code : null,
        }
      );
      const before = await rowsOf(shop.store.id);
      // Both requests fall in one minute, so that they name the same `earliestAt`.
      server.advance(1 - (Date.parse(server.backend.now()) % MINUTE));
      const quote = await buyers[buyer].send('POST', '/buyer/orders/quote', body);
      expect(await rowsOf(shop.store.id)).toBe(before);
      const placed = await buyers[buyer].send('POST', '/buyer/orders', { ...body, expectedTotal: quote.body.total });
      expect(placed.status).toBe(quote.status === 200 ? 201 : quote.status);
      expect(placed.body).toMatchObject(quote.body);
      outcomes.add(quote.body.code ?? 'placed');
    });
    await fc.assert(agrees, { seed: 1, numRuns: 100, unbiased: true });
    const expected = ['placed', 'fulfilment_unavailable', 'delivery_minimum', 'too_far', 'too_soon', 'store_closed', 'gift_card_unusable'];
    expect([...outcomes]).toEqual(expect.arrayContaining(expected));
  });

  test('counts a wrong code against placing too, and knows when cards are not taken', async () => {
    const site = await startTestServer({ rateLimit: true, testPayments: false });
    const { buyer, orderBody, loaf, outcome } = await shopWith({}, site);
    const quote = async fields =>
      (await buyer.send('POST', '/buyer/orders/quote', orderBody([[loaf, 1]], { customer: null, ...fields }))).body.code;
    const codes = new Set([await quote({ paymentMethod: 'card' })]);
    for (let guess = 0; guess < 20; guess++) codes.add(await quote({ couponCode: `GUESS${guess}` }));
    codes.add(await outcome(1, { couponCode: 'GUESS' }));
    await site.stop();
    expect([...codes]).toEqual(['card_unavailable', 'coupon_unknown', 'too_often']);
  });
});

describe("a buyer's lists", () => {
  async function idsIn(client, path) {
    const ids = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await client.get(`${path}${path.includes('?') ? '&' : '?'}limit=2&cursor=${cursor}`);
      ids.push(...page.items.map(item => item.id));
      cursor = page.nextCursor;
    }
    return ids;
  }

  test('have the published stores by name', async () => {
    const fields = [
      { name: 'Zoë’s Crêpes' },
      { name: 'Crepes, closed', published: false },
      { name: 'Old name' },
      { name: 'Mo', category: 'Crêpes' },
    ];
    const [zoe, , renamed, mo] = await Promise.all(fields.map(store => openShop(server, store)));
    await renamed.seller.patch(renamed.path, { name: 'A crepe cart' });
    expect(await idsIn(zoe.buyer, '/buyer/stores?q=CREPE')).toEqual([renamed, mo, zoe].map(shop => shop.store.id));
  });

  test("have the account's own orders and bookings in every store, newest first", async () => {
    const shops = [await shopWith({}), await shopWith({})];
    const buyer = await signIn(server);
    const [orders, bookings] = [[], []];
    for (const shop of [...shops, shops[0]]) {
      const request = (await offerService(shop)).requestBody(`${daysAhead(5 - orders.length)}T10:00:00Z`);
      orders.unshift((await buyer.post('/buyer/orders', shop.orderBody([[shop.loaf, 1]], { paymentMethod: 'card' }))).id);
      bookings.unshift((await buyer.post('/buyer/bookings', request)).id);
      await shop.place([[shop.loaf, 1]]);
      await shop.buyer.post('/buyer/bookings', request);
    }
    expect([await idsIn(buyer, '/buyer/orders'), await idsIn(buyer, '/buyer/bookings')]).toEqual([orders, bookings]);
    expect((await buyer.get('/buyer/orders')).items[0]).toEqual(await buyer.get(`/buyer/orders/${orders[0]}`));
  });
});
