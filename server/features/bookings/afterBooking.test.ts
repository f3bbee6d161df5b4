import { daysAhead, offerService } from '../../testing/bookings';
import { problemsIn, useTestServer } from '../../testing/server';
import { openTill } from '../../testing/till';

const server = useTestServer();
const at = (time: string) => `${daysAhead(3)}T${time}:00.000Z`;

afterEach(async () => expect(await problemsIn(server.backend.database)).toEqual([]));

async function studio() {
  const shop = await openTill(server);
  const offer = await offerService(shop, { price: 3000 });
  return {
    ...shop,
    ...offer,
    refund: (order, body?) => shop.act(order, 'refund', body),
    charge: (booking, price = booking.price, more = []) =>
      shop.sell([[{ ...offer.service, price }, 1], ...more], { bookingId: booking.id }),
    async mails() {
      await server.runJobs();
      return server.mails.filter(mail => mail.to === shop.buyer.email && mail.subject.includes('booking'));
    },
  };
}

test.each([
  ['costs more', ({ seller }, path) => seller.patch(path, { price: 4500 })],
  ['is switched off', ({ seller }, path) => seller.patch(path, { active: false })],
  ['is deleted', ({ seller }, path) => seller.delete(path)],
])('a booking is charged at its own price once its service %s', async (_what, change) => {
  const shop = await studio();
  const booking = await shop.book(at('10:00'));
  await change(shop, shop.path);
  expect((await shop.charge(booking, 4500)).body.code).toBe('price_changed');
  const sale = await shop.charge(booking);
  expect(sale).toMatchObject({ status: 201, body: { total: 3000, attention: [] } });
  expect(await shop.reload(booking)).toMatchObject({ price: 3000, orderId: sale.body.id });
});

test('a booking whose service is refunded can be charged again or cancelled', async () => {
  const shop = await studio();
  const [booking, tea] = [await shop.book(at('10:00')), await shop.addProduct()];
  const chargedBy = async () => (await shop.reload(booking)).orderId;
  const { body: first } = await shop.charge(booking, 3000, [[tea, 2]]);
  expect((await shop.tryTo(booking, 'cancel')).body.code).toBe('wrong_status');
  await shop.refund(first, { lines: [{ lineId: first.lines[1].id, qty: 1 }] });
  expect(await chargedBy()).toBe(first.id);
  await shop.refund(first, { lines: [{ lineId: first.lines[0].id, qty: 1 }] });
  expect(await chargedBy()).toBeNull();

  const { body: second } = await shop.charge(booking);
  await shop.refund(first);
  await shop.refund(second, { amount: 1000 });
  expect(await chargedBy()).toBe(second.id);
  await shop.refund(second, { amount: 2000 });
  expect((await shop.tryTo(booking, 'cancel')).body).toMatchObject({ status: 'cancelled', cancelledBy: 'seller', orderId: null });
  expect((await shop.tryTo(booking, 'cancel')).body.code).toBe('wrong_status');
  expect((await shop.book(at('10:00'))).status).toBe('confirmed');
});

test('the buyer is mailed, in order, when a booking is confirmed, moved, cancelled or declined', async () => {
  const shop = await studio();
  const [booking, other, attended] = [await shop.request(at('10:00')), await shop.request(at('14:00')), await shop.request(at('16:00'))];
  await shop.tryTo(booking, 'confirm');
  await shop.tryTo(booking, 'reschedule', { start: at('11:00') });
  await shop.tryTo(booking, 'cancel');
  const [confirmed, moved] = await shop.mails();
  expect(confirmed.text).toMatch(/Bread class\n.* at 10:00 AM\n\nAt 1 Market Street.*\nTo pay: \$30\.00/);
  expect(moved.text).toMatch(/at 11:00 AM\n\nIt was for .* at 10:00 AM/);
  await shop.tryTo(other, 'decline');

  await shop.seller.patch(`/stores/${shop.store.id}`, { notifications: { buyerMail: false } });
  await shop.tryTo(attended, 'confirm');
  const news = (await shop.mails()).map(mail => mail.subject.replace('Your booking at Corner Pantry has been ', ''));
  expect(news).toEqual(['confirmed', 'moved', 'cancelled', 'declined']);
});

test('the seller sees that a mail was given up, until a later one gets through', async () => {
  const shop = await studio();
  const booking = await shop.request(at('10:00'));
  await shop.tryTo(booking, 'confirm');
  jest.spyOn(server.backend.mailer, 'send').mockRejectedValueOnce({ command: 'RCPT TO', response: '550 5.1.1 No such user' });
  await server.runJobs();
  expect((await shop.reload(booking)).mailFailed).toBe(true);
  await shop.tryTo(booking, 'cancel');
  await server.runJobs();
  expect((await shop.reload(booking)).mailFailed).toBe(false);
});
