import { MINUTE } from '@storefront/core/rules/time/durations';
import { sendOutcome } from '../../testing/cards';
import { useTestServer } from '../../testing/server';
import { openTill } from '../../testing/till';

const server = useTestServer();
const ownTerminal = useTestServer({ testPayments: false });

async function charge(site, outcome?) {
  const till = await openTill(site);
  const product = await till.addProduct();
  const sale = till.saleBody([[product, 2]], { paymentMethod: 'card' });
  const { paymentRef, checkoutUrl } = await till.seller.post('/pos/charge', sale);
  if (outcome) await sendOutcome({ checkoutUrl }, outcome);
  return {
    ...till,
    product,
    checkoutUrl,
    paymentRef,
    payment: () => till.seller.get(`/payments/${paymentRef}`),
    onPayment: action => till.seller.send('POST', `/payments/${paymentRef}/${action}`),
    recordSale: () => till.seller.send('POST', '/pos/orders', { ...sale, paymentRef }),
    waiting: async () => [(await till.read('payments')).items.length, (await till.read('summary')).needsAttention],
  };
}

test('a paid payment needs attention until it has its sale', async () => {
  const till = await charge(server);
  expect(await till.payment()).toMatchObject({ status: 'pending', amount: 2000 });
  expect((await till.onPayment('refund')).body.code).toBe('payment_not_paid');
  expect(await till.waiting()).toEqual([0, 0]);

  await sendOutcome(till);
  await sendOutcome(till, 'failed');
  expect(await till.payment()).toMatchObject({ status: 'paid' });
  expect(await till.waiting()).toEqual([1, 1]);

  const { body: order } = await till.recordSale();
  expect(await till.payment()).toMatchObject({ orderId: order.id });
  expect(await till.waiting()).toEqual([0, 0]);
  expect((await till.onPayment('refund')).body.code).toBe('payment_used');
  await till.act(order, 'refund');
  await server.runJobs();
  expect(await till.reload(order)).toMatchObject({ paymentStatus: 'refunded', refunds: [{ to: { gateway: 2000 } }] });
});

test('its refund alerts after 10 minutes with no answer, or once it is refused, until it is done', async () => {
  const till = await charge(server, 'paid');
  const refund = jest.spyOn(server.backend.gateway, 'refund').mockRejectedValue(Object.assign(new Error('No answer'), { code: 'down' }));
  const alertsAfter = async minutes => {
    server.advance(minutes * MINUTE);
    await server.runJobs();
    return (await till.read('alerts')).alerts.map(alert => alert.kind);
  };
  await till.onPayment('refund');
  expect([await alertsAfter(9), await alertsAfter(1)]).toEqual([[], ['refund_overdue']]);
  expect(await till.payment()).toMatchObject({ refundStatus: 'pending', refundOverdueAt: expect.any(String) });

  refund.mockResolvedValue('refused');
  expect(await alertsAfter(5)).toEqual(['refund_failed']);
  refund.mockRestore();
  await till.onPayment('refund');
  expect((await till.read('alerts')).alerts).toEqual([]);
  expect(await alertsAfter(10)).toEqual([]);
});

test('its refund can fail and be tried again, and it pays for no sale afterwards', async () => {
  const till = await charge(server, 'paid_refund_fails');
  expect((await till.onPayment('refund')).body).toMatchObject({ refundStatus: 'pending' });
  expect((await till.onPayment('settle')).status).toBe(409);
  await server.runJobs();
  expect(await till.payment()).toMatchObject({ refundStatus: 'failed' });
  expect(await till.waiting()).toEqual([1, 1]);

  await till.onPayment('refund');
  await server.runJobs();
  expect(await till.payment()).toMatchObject({ refundStatus: 'done' });
  expect(await till.waiting()).toEqual([0, 0]);
  expect((await till.recordSale()).body.code).toBe('payment_used');
});

test('a failed refund can be marked as returned by hand', async () => {
  const till = await charge(server, 'paid_refund_fails');
  await till.onPayment('refund');
  await server.runJobs();
  expect((await till.onPayment('settle')).body).toMatchObject({ refundStatus: 'done' });
  expect((await till.onPayment('refund')).status).toBe(409);
  expect(await till.waiting()).toEqual([0, 0]);
});

test('of five refunds and five sales at once, it gets one or the other', async () => {
  const till = await charge(server, 'paid');
  const refundCalls = jest.spyOn(server.backend.gateway, 'refund');
  await Promise.all(Array.from({ length: 10 }, (_, index) => (index % 2 ? till.recordSale() : till.onPayment('refund'))));
  await server.runJobs();
  expect(refundCalls.mock.calls.length + (await till.read('orders')).items.length).toBe(1);
  expect(await till.waiting()).toEqual([0, 0]);
});

test("another store's owner cannot read or refund it", async () => {
  const { paymentRef } = await charge(server, 'paid');
  const { seller } = await openTill(server);
  expect((await seller.send('GET', `/payments/${paymentRef}`)).status).toBe(404);
  expect((await seller.send('POST', `/payments/${paymentRef}/refund`)).status).toBe(404);
});

describe('on the own terminal', () => {
  test('the page asks the seller, and a refund is done at once', async () => {
    const till = await charge(ownTerminal);
    const page = await (await fetch(till.checkoutUrl)).text();
    expect(page).toMatch(/\$20\.00.*card terminal/s);
    expect(page).not.toContain('no money moves');
    expect((await sendOutcome(till, 'paid_refund_fails')).status).toBe(422);
    await sendOutcome(till);
    expect((await till.onPayment('refund')).body).toMatchObject({ tender: 'terminal', refundStatus: 'done' });
    expect(await till.waiting()).toEqual([0, 0]);
  });

  test('buyers are told that they cannot pay by card, and no payout is needed', async () => {
    const till = await charge(ownTerminal);
    expect(await till.buyer.get(`/buyer${till.path}`)).toMatchObject({ takesCardsOnline: false });
    const refused = await till.buyer.send('POST', '/buyer/orders', till.orderBody([[till.product, 1]], { paymentMethod: 'card' }));
    expect(refused).toMatchObject({ status: 409, body: { code: 'card_unavailable' } });
    expect(await till.read('payout')).toEqual({ needed: false, account: null });
    const payout = await till.seller.send('PUT', `${till.path}/payout`, { holder: 'Corner Pantry', number: '12345678' });
    expect(payout.body.code).toBe('payout_not_needed');
  });
});
