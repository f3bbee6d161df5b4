import { daysAhead, offerService } from '../../testing/bookings';
import { sendOutcome } from '../../testing/cards';
import { useTestServer } from '../../testing/server';
import { madeOffline, openTill } from '../../testing/till';

const server = useTestServer();
const ownTerminal = useTestServer({ testPayments: false });

async function charged(site = server, fields = {}) {
  const till = await openTill(site);
  const loaf = await till.addProduct({ stock: 5 });
  const body = till.saleBody([[loaf, 2]], { paymentMethod: 'card', ...fields });
  const charge = await till.seller.post('/pos/charge', body);
  const record = (changes = {}) => till.seller.send('POST', '/pos/orders', { ...body, paymentRef: charge.paymentRef, ...changes });
  return { till, loaf, body, charge, record };
}

test('one payment pays once, for the cart that it was made for', async () => {
  const { till, loaf, body, charge, record } = await charged();
  expect((await record()).body.code).toBe('payment_not_paid');
  await sendOutcome(charge);
  expect(await till.stockOf(loaf)).toBe(5);
  expect((await record({ lines: [{ ...body.lines[0], qty: 3 }] })).body.code).toBe('payment_mismatch');

  const sale = await record();
  expect(sale).toMatchObject({ status: 201, body: { paymentRef: charge.paymentRef, paid: { gateway: 2000 }, attention: [] } });
  expect((await record()).status).toBe(200);
  expect((await record({ offlineId: 'another' })).body.code).toBe('payment_used');
  expect((await till.seller.send('POST', '/pos/charge', body)).body.code).toBe('already_sold');
  expect(await till.stockOf(loaf)).toBe(3);

  await till.act(sale.body, 'refund');
  await server.runJobs();
  expect(await till.reload(sale.body)).toMatchObject({ paymentStatus: 'refunded', refunds: [{ status: 'done', toPayment: 2000 }] });
});

test("a declined payment, or another store's, makes no sale", async () => {
  const [declined, other] = await Promise.all([charged(), charged()]);
  await Promise.all([sendOutcome(declined.charge, 'failed'), sendOutcome(other.charge)]);
  expect((await declined.record()).body.code).toBe('payment_not_paid');
  expect((await declined.record({ paymentRef: other.charge.paymentRef })).body.code).toBe('payment_not_paid');
});

test('a charge is checked as a connected sale, even if it claims to be offline', async () => {
  const { till, loaf } = await charged();
  const refusal = async (lines, fields?) => (await till.seller.send('POST', '/pos/charge', till.saleBody(lines, fields))).body.code;
  expect(await refusal([[loaf, 6]], madeOffline())).toBe('short_stock');
  expect(await refusal([[{ ...loaf, price: 1 }, 1]])).toBe('price_changed');
  expect(await refusal([[loaf, 1]], { giftCardCode: (await till.addGiftCard(1000)).code })).toBe('nothing_due');
  expect(await refusal([[loaf, 1]], { storeId: 'another' })).toBe('not_found');
});

test('once paid, a sale stands at its amounts, whatever was sold or changed meanwhile', async () => {
  const till = await openTill(server);
  const [loaf, card] = await Promise.all([till.addProduct({ stock: 2 }), till.addGiftCard(500), till.addCoupon({ maxUses: 1 })]);
  const codes = { couponCode: 'SAVE', giftCardCode: card.code };
  const body = till.saleBody([[loaf, 2]], { paymentMethod: 'card', ...codes });
  const charge = await till.seller.post('/pos/charge', body);
  await sendOutcome(charge);
  await till.sell([[loaf, 1]], codes);
  await till.seller.delete(`${till.path}/products/${loaf.id}`);

  const order = await till.seller.post('/pos/orders', { ...body, paymentRef: charge.paymentRef });
  expect(order).toMatchObject({ discount: 200, giftCardApplied: 500, total: 1300, due: 500, lines: [{ qty: 2, takenQty: 1 }] });
  expect(order.attention.map(flag => flag.code).sort()).toEqual(['coupon_invalid', 'gift_card_short', 'item_deleted', 'stock_short']);
});

test('a paid payment with no sale can be completed, and its till then gets the same order', async () => {
  const { till, loaf, charge, record } = await charged(ownTerminal);
  await sendOutcome(charge);
  expect((await till.read('payments')).items).toHaveLength(1);
  const order = await till.seller.post(`/payments/${charge.paymentRef}/complete`);
  expect(order.paid).toMatchObject({ terminal: 2000, gateway: 0 });
  expect(await record()).toMatchObject({ status: 200, body: { id: order.id } });
  expect((await till.read('payments')).items).toEqual([]);
  expect(await till.stockOf(loaf)).toBe(3);
});

test('a payment is not completed once it is refunded, or once its cart was paid in cash', async () => {
  const { till, charge, record } = await charged();
  const complete = async () => (await till.seller.send('POST', `/payments/${charge.paymentRef}/complete`)).body.code;
  await record({ paymentMethod: 'cash', paymentRef: null });
  await sendOutcome(charge);
  expect(await complete()).toBe('already_sold');
  await till.seller.post(`/payments/${charge.paymentRef}/refund`);
  expect(await complete()).toBe('payment_used');
});

test('a booking is charged once, unless the second sale has already happened', async () => {
  const till = await openTill(server);
  const { service, book, reload } = await offerService(till);
  const booking = await book(`${daysAhead(2)}T10:00:00Z`);
  const sell = (fields = {}) => till.sell([[service, 1]], { bookingId: booking.id, customerId: booking.customerId, ...fields });

  const { body: order } = await sell();
  expect(order).toMatchObject({ total: 4500, attention: [], lines: [{ serviceId: service.id, productId: null, takenQty: 0 }] });
  expect((await sell()).body.code).toBe('booking_charged');
  expect((await sell(madeOffline())).status).toBe(201);
  expect((await reload(booking)).orderId).toBe(order.id);
  expect((await till.seller.post(`${till.path}/till`)).items).toMatchObject([{ id: service.id, stock: null }]);
});
