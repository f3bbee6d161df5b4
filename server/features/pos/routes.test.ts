import { useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';
import { madeOffline, openTill } from '../../testing/till';

const server = useTestServer();
const flagsOf = order => order.attention.map(flag => flag.code).sort();

describe('a connected sale', () => {
  test('is born fulfilled and paid, and takes stock, gift value and a coupon use', async () => {
    const till = await openTill(server);
    const [loaf, coupon, card] = await Promise.all([till.addProduct({ stock: 5 }), till.addCoupon(), till.addGiftCard(500)]);
    const { status, body } = await till.sell([[loaf, 2]], { couponCode: ' save', giftCardCode: card.code.toLowerCase() });

    expect(status).toBe(201);
    expect(body).toMatchObject({ channel: 'pos', status: 'fulfilled', paymentStatus: 'paid', paymentMethod: 'cash', attention: [] });
    expect(body).toMatchObject({ subtotal: 2000, discount: 200, giftCardApplied: 500, total: 1300, due: 0, paid: { cash: 1300 } });
    expect(body.timeline).toMatchObject([{ type: 'sold', status: 'fulfilled' }]);
    expect(await till.stockOf(loaf)).toBe(3);
    expect(await till.read(`gift-cards/${card.id}`)).toMatchObject({ balance: 0, status: 'depleted' });
    expect(await till.read(`coupons/${coupon.id}`)).toMatchObject({ used: 1 });
    expect(await till.read('summary')).toMatchObject({ salesToday: 1800, newOrders: 0 });

    expect((await till.act(body, 'refund')).refunds).toMatchObject([{ toPayment: 1300, toGiftCard: 500 }]);
    expect(await till.stockOf(loaf)).toBe(5);
  });

  test('is refused with its cause, and leaves nothing behind', async () => {
    const [till, other] = await Promise.all([openTill(server), openTill(server)]);
    const loaf = await till.addProduct({ stock: 1 });
    const hidden = await till.addProduct({ active: false });
    await till.addCoupon({ minSubtotal: 5000 });
    const stale = { ...loaf, price: 900 };
    const outcome = async (lines, fields?) => till.sell(lines, fields).then(({ status, body }) => `${status} ${body.code}`);

    expect(await outcome([[loaf, 1]], { storeId: other.store.id })).toBe('404 not_found');
    expect(await outcome([[await other.addProduct(), 1]])).toBe('404 not_found');
    expect(await outcome([[hidden, 1]], { couponCode: 'SAVE' })).toBe('404 not_found');
    expect(await outcome([[loaf, 0]])).toBe('422 invalid');
    expect(await outcome([[stale, 2]], { couponCode: 'SAVE' })).toBe('422 coupon_minimum');
    expect(await outcome([[loaf, 1]], { paymentMethod: 'gift_card' })).toBe('422 gift_card_unusable');
    expect(await outcome([[stale, 1]])).toBe('409 price_changed');
    expect(await outcome([[loaf, 1]], { expectedTotal: 999 })).toBe('409 price_changed');
    expect(await outcome([[loaf, 1]], { paymentMethod: 'card' })).toBe('409 payment_not_paid');
    const twice = [loaf, loaf].map(product => [product, 1]);
    expect((await till.sell(twice)).body).toMatchObject({ code: 'short_stock', lines: Array(2).fill({ needed: 2, available: 1 }) });
    expect((await till.read('orders')).items).toEqual([]);
    expect(await till.stockOf(loaf)).toBe(1);
  });

  test('charges a business customer wholesale, and attaching one afterwards does not reprice', async () => {
    const till = await openTill(server);
    const loaf = await till.addProduct({ wholesalePrice: 700 });
    const cafe = await till.seller.post(`${till.path}/customers`, { name: 'Harbour Café', isBusiness: true });
    expect((await till.sell([[loaf, 1]], { customerId: cafe.id })).body.code).toBe('price_changed');
    expect((await till.sell([[{ ...loaf, price: 700 }, 1]], { customerId: cafe.id })).body.total).toBe(700);

    const attached = await till.act((await till.sell([[loaf, 1]])).body, 'customer', { customerId: cafe.id });
    expect(attached).toMatchObject({ total: 1000, customerId: cafe.id, customer: { name: 'Harbour Café' } });
    expect((await till.read(`customers/${cafe.id}`)).totalSpent).toBe(1700);
    expect((await till.read('orders?q=harbour')).items).toHaveLength(2);
    expect((await till.tryTo(await till.place([[loaf, 1]]), 'customer', { customerId: cafe.id })).status).toBe(409);
  });
});

describe('a known offlineId', () => {
  test('makes one order when two syncs race', async () => {
    const till = await openTill(server);
    const loaf = await till.addProduct({ stock: 5 });
    const replies = await Promise.all([1, 2].map(() => till.sell([[loaf, 2]], { offlineId: 'sale-1', ...madeOffline() })));
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 201]);
    expect(replies[0].body.id).toBe(replies[1].body.id);
    expect(await till.stockOf(loaf)).toBe(3);
  });

  test('answers with its order whatever the rest says, in its own store only', async () => {
    const [till, other] = await Promise.all([openTill(server), openTill(server)]);
    const loaf = await till.addProduct();
    const first = await till.sell([[loaf, 1]], { offlineId: 'sale-1' });
    for (const body of [till.saleBody([[loaf, 99]]), { lines: 'none' }, {}]) {
      expect(await till.seller.send('POST', '/pos/orders', { ...body, offlineId: 'sale-1' })).toMatchObject({
        status: 200,
        body: first.body,
      });
    }
    expect((await other.seller.send('POST', '/pos/orders', { offlineId: 'sale-1' })).status).toBe(422);
    expect((await other.sell([[await other.addProduct(), 1]], { offlineId: 'sale-1' })).status).toBe(201);
  });
});

describe('an offline sale', () => {
  test('dated years ago is flagged, and keeps its date', async () => {
    const till = await openTill(server);
    const soldAt = '2001-01-01T00:00:00.000Z';
    const { body } = await till.sell([[await till.addProduct(), 1]], madeOffline({ soldAt }));
    expect([body.createdAt, flagsOf(body)]).toEqual([soldAt, ['date_doubtful']]);
  });

  test("takes and shows nothing of another store's product or customer", async () => {
    const [till, other] = [await openTill(server), await openTill(server)];
    const [theirs, customer] = [await other.addProduct(), await other.seller.post(`${other.path}/customers`, { name: 'Ana' })];
    const { body } = await till.sell([[theirs, 1]], { customerId: customer.id, ...madeOffline() });
    expect(body).toMatchObject({ customer: null, lines: [{ productId: null, name: 'Unknown item' }] });
    expect(await other.stockOf(theirs)).toBe(10);
    expect((await till.sell([[theirs, 1]])).status).toBe(404);
  });

  test('keeps its time, and counts on the day that it was made', async () => {
    const till = await openTill(server);
    const loaf = await till.addProduct();
    const soldAt = new Date(Date.now() - 3 * 86_400_000).toISOString();
    expect((await till.sell([[loaf, 1]], madeOffline({ soldAt }))).body).toMatchObject({
      createdAt: soldAt,
      fulfilledAt: soldAt,
      attention: [],
    });
    expect((await till.read('summary')).salesToday).toBe(0);
    const ahead = await till.sell([[loaf, 1]], madeOffline({ soldAt: '2999-01-01T00:00:00Z' }));
    expect(Date.parse(ahead.body.createdAt)).toBeLessThanOrEqual(Date.parse(server.backend.now()));
  });

  test('takes what exists, keeps its amounts and is flagged. Its refund returns only what was taken', async () => {
    const till = await openTill(server);
    const [loaf, jam, card] = await Promise.all([till.addProduct({ stock: 1 }), till.addProduct({ name: 'Jam' }), till.addGiftCard(300)]);
    await till.addCoupon({ active: false });
    await till.seller.delete(`${till.path}/products/${jam.id}`);
    const lines = [
      [{ ...loaf, price: 900 }, 3],
      [jam, 1],
    ];
    const codes = { couponCode: 'SAVE', giftCardCode: card.code };
    const { body: order } = await till.sell(lines, { ...codes, ...madeOffline({ discount: 370, giftCardApplied: 1000 }) });

    expect(order).toMatchObject({ subtotal: 3700, discount: 370, giftCardApplied: 1000, total: 2330, due: 700, paymentStatus: 'unpaid' });
    expect(order.paid).toEqual({ cash: 2330, terminal: 0, transfer: 0, gateway: 0, giftCard: 300 });
    expect(flagsOf(order)).toEqual(['coupon_invalid', 'gift_card_short', 'item_deleted', 'price_differs', 'stock_short']);
    expect(await till.stockOf(loaf)).toBe(0);

    expect((await till.act(order, 'refund')).refunds).toMatchObject([{ fromDue: 700, toPayment: 2330, toGiftCard: 300 }]);
    expect(await till.stockOf(loaf)).toBe(1);
  });

  test('takes nothing from a void card, and may take a coupon past its limit', async () => {
    const till = await openTill(server);
    const [loaf, coupon, card] = await Promise.all([till.addProduct(), till.addCoupon({ maxUses: 1 }), till.addGiftCard(900)]);
    await till.seller.patch(`${till.path}/gift-cards/${card.id}`, { status: 'void' });
    await till.sell([[loaf, 1]], { couponCode: 'SAVE' });
    const fields = { paymentMethod: 'gift_card', couponCode: 'SAVE', giftCardCode: card.code };
    const { body } = await till.sell([[loaf, 1]], { ...fields, ...madeOffline({ discount: 100, giftCardApplied: 900 }) });

    expect(body).toMatchObject({ total: 0, due: 900 });
    expect(flagsOf(body)).toEqual(['coupon_invalid', 'gift_card_short']);
    expect((await till.read(`gift-cards/${card.id}`)).balance).toBe(900);
    expect((await till.read(`coupons/${coupon.id}`)).used).toBe(2);
  });

  test('is flagged for missing gift value only while some is due', async () => {
    const till = await openTill(server);
    const [loaf, card] = await Promise.all([till.addProduct(), till.addGiftCard(1500)]);
    const { body: order } = await till.sell([[loaf, 3]], { giftCardCode: card.code, ...madeOffline({ giftCardApplied: 3000 }) });
    const refundOne = () => till.act(order, 'refund', { lines: [{ lineId: order.lines[0].id, qty: 1 }] });
    expect(await refundOne()).toMatchObject({ due: 500, attention: [{ code: 'gift_card_short', amount: 500 }] });
    expect(await refundOne()).toMatchObject({ due: 0, attention: [] });
  });

  test('is refused if its receipt does not add up', async () => {
    const till = await openTill(server);
    const reply = await till.sell([[await till.addProduct(), 1]], madeOffline({ discount: 600, giftCardApplied: 401 }));
    expect(reply).toMatchObject({ status: 422, body: { fields: { offline: expect.any(String) } } });
  });
});

test("the till's copy comes whole, then as changes, and names the sales that it includes", async () => {
  const [till, other] = await Promise.all([openTill(server), openTill(server)]);
  const [loaf, jam, card] = await Promise.all([till.addProduct({ stock: 5 }), till.addProduct({ name: 'Jam' }), till.addGiftCard(500)]);
  await Promise.all([till.addProduct({ active: false }), till.addCoupon(), other.addProduct(), other.addGiftCard(100)]);
  const copy = body => till.seller.post(`${till.path}/till`, body);

  const whole = await copy({});
  expect(whole).toMatchObject({ changedIds: null, coupons: [{ code: 'SAVE' }], giftCards: [{ code: card.code, balance: 500 }] });
  expect(whole.items.map(item => item.name).sort()).toEqual(['Jam', 'Sourdough loaf']);
  expect(await copy({ since: whole.cursor })).toMatchObject({ changedIds: [], items: [] });

  await till.sell([[loaf, 2]], { offlineId: 'sent', giftCardCode: card.code });
  await till.seller.delete(`${till.path}/products/${jam.id}`);
  const changes = await copy({ since: whole.cursor, offlineIds: ['sent', 'waiting'] });
  expect(changes).toMatchObject({ items: [{ id: loaf.id, stock: 3 }], coupons: [], giftCards: [], counted: ['sent'] });
  expect(changes.changedIds.sort()).toEqual([loaf.id, jam.id, card.id].sort());
  expect((await copy({ since: changes.cursor + 1 })).changedIds).toBeNull();
});

test('a batch records its sales in order and once each, and a refused one leaves no trace and stops no other', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct({ price: 100, stock: 10 });
  const saleOf = (offlineId, discount = 0) => ({
    storeId: shop.store.id,
    offlineId,
    lines: [{ productId: loaf.id, qty: 1, unitPrice: 100 }],
    paymentMethod: 'cash',
    offline: { soldAt: server.backend.now(), discount, giftCardApplied: 0 },
  });
  const known = await shop.seller.post('/pos/orders', saleOf('known'));
  const sales = [saleOf('a'), saleOf('bad', 101), saleOf('known'), saleOf('b'), saleOf('a')];
  const { recorded, refused } = await shop.seller.post('/pos/orders/batch', { sales });

  expect(recorded.map(order => order.number - known.number)).toEqual([1, 0, 2, 1]);
  expect(refused).toMatchObject([{ offlineId: 'bad', refusal: { code: 'invalid' } }]);
  expect(await shop.stockOf(loaf)).toBe(7);
});
