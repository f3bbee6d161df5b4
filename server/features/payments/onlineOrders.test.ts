import { MINUTE } from '@storefront/core/rules/time/durations';
import { sendOutcome } from '../../testing/cards';
import { problemsIn, useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer();
afterEach(async () => expect(await problemsIn(server.backend.database)).toEqual([]));

/** 2 × 1000, less 10% and a gift card of 500, leaves 1300 for the card. */
async function unpaidOrder() {
  const shop = await openShop(server);
  const [product, coupon, gift] = await Promise.all([shop.addProduct(), shop.addCoupon(), shop.addGiftCard(500)]);
  const { cursor } = await shop.seller.get(`${shop.path}/events`);
  const order = await shop.place([[product, 2]], { paymentMethod: 'card', couponCode: coupon.code, giftCardCode: gift.code });
  return {
    shop,
    order,
    asBuyer: () => shop.buyer.get(`/buyer/orders/${order.id}`),
    held: async () => ({
      uses: (await shop.seller.get(`${shop.path}/coupons/${coupon.id}`)).used,
      balance: (await shop.seller.get(`${shop.path}/gift-cards/${gift.id}`)).balance,
    }),
    orderEvents: async () =>
      (await shop.seller.get(`${shop.path}/events?after=${cursor}`)).events.filter(event => event.orderId).map(event => event.type),
  };
}

async function expectUnseen({ shop, order, orderEvents }) {
  expect(await shop.seller.get(`${shop.path}/orders`)).toMatchObject({ items: [], counts: { new: 0, cancelled: 0 } });
  expect(await shop.seller.get(`${shop.path}/summary`)).toMatchObject({ newOrders: 0, needsAttention: 0, totalOrders: 0 });
  expect((await shop.tryTo(order, 'accept')).status).toBe(404);
  expect(await orderEvents()).toEqual([]);
}

test('a card order reaches the seller only once it is paid', async () => {
  const placed = await unpaidOrder();
  const { shop, order } = placed;
  expect(await shop.buyer.get(`/buyer${shop.path}`)).toMatchObject({ takesCardsOnline: true });
  expect(await placed.asBuyer()).toMatchObject({ paymentStatus: 'unpaid', due: 1300, checkoutUrl: order.checkoutUrl });
  await expectUnseen(placed);

  expect(await sendOutcome(order)).toMatchObject({ status: 200, page: expect.stringContaining('The shop has your order') });
  expect(await shop.reload(order)).toMatchObject({ status: 'new', paymentStatus: 'paid', due: 0, paid: { gateway: 1300, giftCard: 500 } });
  expect(await placed.orderEvents()).toEqual(['order.placed']);
  expect(await placed.asBuyer()).not.toHaveProperty('checkoutUrl');
  expect(await shop.seller.get(`${shop.path}/customers/${order.customerId}`)).toMatchObject({ totalSpent: 1800 });

  server.advance(31 * MINUTE);
  await server.runJobs();
  expect(await shop.reload(order)).toMatchObject({ status: 'new', version: 2 });
});

test('a decline cancels it unseen and returns the coupon use and gift value, and the first outcome stands', async () => {
  const placed = await unpaidOrder();
  expect(await placed.held()).toEqual({ uses: 1, balance: 0 });
  await sendOutcome(placed.order, 'failed');
  expect((await sendOutcome(placed.order, 'paid')).page).toContain('Nothing was charged');
  expect(await placed.asBuyer()).toMatchObject({ status: 'cancelled', paymentStatus: 'unpaid', due: 0 });
  expect(await placed.held()).toEqual({ uses: 0, balance: 500 });
  await expectUnseen(placed);
});

test('it stays open through a stall, and expires after 30 minutes', async () => {
  const placed = await unpaidOrder();
  expect((await sendOutcome(placed.order, 'stall')).page).toContain('<form');
  server.advance(29 * MINUTE);
  await server.runJobs();
  expect(await placed.asBuyer()).toMatchObject({ status: 'new' });
  server.advance(MINUTE);
  await server.runJobs();
  expect(await placed.asBuyer()).toMatchObject({ status: 'cancelled', paymentStatus: 'unpaid' });
  expect(await placed.held()).toEqual({ uses: 0, balance: 500 });
  expect(await (await fetch(placed.order.checkoutUrl)).text()).not.toContain('<form');
  await expectUnseen(placed);
});

const ENDINGS = {
  'the expiry job ran': async () => {
    server.advance(30 * MINUTE);
    await server.runJobs();
  },
  '30 minutes, before the expiry job ran': async () => server.advance(30 * MINUTE),
  'the buyer cancelled': ({ shop, order }) => shop.buyer.post(`/buyer/orders/${order.id}/cancel`),
};

test.each(Object.entries(ENDINGS))('a payment that comes after %s is refunded', async (_when, end) => {
  const placed = await unpaidOrder();
  await end(placed);
  expect((await sendOutcome(placed.order)).page).toContain('Paid too late');
  const refund = { amount: 1800, fromDue: 0, toPayment: 1300, toGiftCard: 500 };
  expect(await placed.asBuyer()).toMatchObject({ status: 'cancelled', paymentStatus: 'paid', refunds: [{ ...refund, status: 'pending' }] });
  await server.runJobs();
  expect(await placed.asBuyer()).toMatchObject({ paymentStatus: 'refunded', due: 0, refunds: [{ ...refund, status: 'done' }] });
  expect(await placed.held()).toEqual({ uses: 0, balance: 500 });
  await expectUnseen(placed);
});

test('a late payment whose refund fails reaches the seller, flagged', async () => {
  const { shop, order, orderEvents } = await unpaidOrder();
  await shop.buyer.post(`/buyer/orders/${order.id}/cancel`);
  await sendOutcome(order, 'paid_refund_fails');
  await server.runJobs();
  const { items, counts } = await shop.seller.get(`${shop.path}/orders?attention=true`);
  expect(items).toMatchObject([{ id: order.id, paymentStatus: 'paid', attention: [{ code: 'refund_failed', amount: 1300 }] }]);
  expect(counts).toMatchObject({ new: 0, cancelled: 1 });
  expect(await orderEvents()).toEqual(['order.changed']);
  expect(await (await fetch(order.checkoutUrl)).text()).toContain('Paid too late');
  await shop.act(order, `refunds/${items[0].refunds[0].id}/retry`);
  await server.runJobs();
  expect(await shop.reload(order)).toMatchObject({ paymentStatus: 'refunded', attention: [] });
});

test('ten payments at once count once', async () => {
  const { shop, order, orderEvents } = await unpaidOrder();
  const replies = await Promise.all(Array.from({ length: 10 }, () => sendOutcome(order)));
  expect(replies.filter(({ status, page }) => status === 200 && page.includes('The shop has your order'))).toHaveLength(10);
  expect(await shop.reload(order)).toMatchObject({ version: 2, paid: { gateway: 1300 } });
  expect(await orderEvents()).toEqual(['order.placed']);
});

test('of ten mixed outcomes at once, the order follows the one that stands', async () => {
  const { shop, order, asBuyer } = await unpaidOrder();
  await Promise.all(Array.from({ length: 10 }, (_, index) => sendOutcome(order, index % 2 ? 'paid' : 'failed')));
  const { status } = await shop.seller.get(`/payments/${order.paymentRef}`);
  const expected = { paid: { status: 'new', paymentStatus: 'paid' }, failed: { status: 'cancelled', paymentStatus: 'unpaid' } };
  expect(await asBuyer()).toMatchObject({ ...expected[status], version: 2 });
});

test("a payment that races the buyer's cancel goes back once, whichever wins", async () => {
  const { shop, order, asBuyer, held } = await unpaidOrder();
  const cancel = () => shop.buyer.send('POST', `/buyer/orders/${order.id}/cancel`);
  await Promise.all(Array.from({ length: 10 }, (_, index) => (index % 2 ? cancel() : sendOutcome(order))));
  await server.runJobs();
  expect(await asBuyer()).toMatchObject({ paymentStatus: 'refunded', refunds: [{ fromDue: 0, toPayment: 1300, toGiftCard: 500 }] });
  expect(await held()).toEqual({ uses: 0, balance: 500 });
});

test('an order that a coupon and a gift card cover needs no checkout', async () => {
  const shop = await openShop(server);
  const [product, gift] = await Promise.all([
    shop.addProduct({ price: 9000 }),
    shop.addGiftCard(6500),
    shop.addCoupon({ type: 'fixed', value: 2500 }),
  ]);
  const order = await shop.place([[product, 1]], { paymentMethod: 'card', couponCode: 'SAVE', giftCardCode: gift.code });
  expect(order).not.toHaveProperty('checkoutUrl');
  expect(await shop.reload(order)).toMatchObject({ giftCardApplied: 6500, total: 0, paymentMethod: 'gift_card', paymentStatus: 'paid' });
  expect(await shop.seller.get(`${shop.path}/gift-cards/${gift.id}`)).toMatchObject({ status: 'depleted' });
});

test('an unknown link or outcome changes nothing', async () => {
  const placed = await unpaidOrder();
  expect((await sendOutcome({ checkoutUrl: `${server.url}/checkout/none%00` })).status).toBe(404);
  expect((await sendOutcome(placed.order, 'PAID!')).status).toBe(422);
  expect((await fetch(placed.order.checkoutUrl, { method: 'POST' })).status).toBe(422);
  await expectUnseen(placed);
});
