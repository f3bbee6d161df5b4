import { daysAhead, offerService } from '../../testing/bookings';
import { sendOutcome } from '../../testing/cards';
import { problemsIn, useTestServer } from '../../testing/server';
import { madeOffline, openTill } from '../../testing/till';

const server = useTestServer();
const day = daysAhead(3);
const at = (time: string) => `${day}T${time}:00.000Z`;
const freeTimes = async (shop, offer, query = '') =>
  (await shop.seller.get(`${offer.path}/free-times?day=${day}${query}`)).starts.map(start => start.slice(11, 16));

afterEach(async () => expect(await problemsIn(server.backend.database)).toEqual([]));

test("the store's capacity holds over all services, each with its own buffer", async () => {
  const shop = await openTill(server);
  const [cut, colour] = [await offerService(shop, { bufferMin: 20 }), await offerService(shop, { capacity: 3 })];
  expect(shop.store.bookingCapacity).toBeNull();
  await Promise.all([cut.book(at('15:00')), colour.book(at('15:00'))]);
  expect((await shop.seller.send('PATCH', shop.path, { bookingCapacity: 0 })).status).toBe(422);
  await shop.seller.patch(shop.path, { bookingCapacity: 1 });

  const first = await cut.book(at('10:00'));
  const second = await colour.request(at('11:15'));
  expect((await colour.tryTo(second, 'confirm')).body.code).toBe('slot_full');
  expect((await colour.tryTo(second, 'reschedule', { start: at('09:15') })).body.code).toBe('slot_full');
  expect((await freeTimes(shop, colour)).slice(0, 3)).toEqual(['09:00', '11:20', '11:30']);
  expect(await freeTimes(shop, cut, `&bookingId=${first.id}`)).toContain('10:15');

  expect((await shop.seller.patch(shop.path, { bookingCapacity: null })).bookingCapacity).toBeNull();
  expect((await colour.tryTo(second, 'confirm')).status).toBe(200);
});

test('of three services confirmed at once, as many win as the store has room for', async () => {
  const shop = await openTill(server);
  await shop.seller.patch(shop.path, { bookingCapacity: 2 });
  const offers = await Promise.all([1, 2, 3].map(() => offerService(shop)));
  const requests = await Promise.all(offers.map(offer => offer.request(at('10:00'))));
  const replies = await Promise.all(requests.map(request => offers[0].tryTo(request, 'confirm')));
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 200, 409]);
});

test("no part of a booking falls on a closed day, by the store's clock", async () => {
  const shop = await openTill(server);
  const offer = await offerService(shop, { slots: [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ weekday, start: '00:00', end: '24:00' })) });
  const asked = await offer.request(at('20:00'));
  // Tokyo's next day starts at 15:00 UTC.
  await shop.seller.patch(shop.path, { timeZone: 'Asia/Tokyo', closedDays: [daysAhead(4)] });
  const ask = async time => (await shop.buyer.send('POST', '/buyer/bookings', offer.requestBody(at(time)))).body;
  expect(await ask('14:00')).toMatchObject({ status: 'pending' });
  expect(await ask('14:01')).toMatchObject({ code: 'outside_hours', message: 'The shop is closed on that day.' });
  expect((await offer.tryTo(asked, 'confirm')).body.code).toBe('outside_hours');
  expect((await freeTimes(shop, offer)).at(-1)).toBe('14:00');
  expect(await shop.buyer.get(`/buyer${offer.path}/free-times?day=${daysAhead(4)}`)).toEqual({ starts: [] });
});

test('a booking that is called off leaves Upcoming and is not charged, unless the sale has already happened', async () => {
  const shop = await openTill(server);
  const offer = await offerService(shop);
  const [declined, cancelled, kept] = [await offer.request(at('09:00')), await offer.book(at('10:00')), await offer.book(at('11:00'))];
  const lines = [[offer.service, 1]];
  const cardSale = shop.saleBody(lines, { bookingId: cancelled.id, paymentMethod: 'card' });
  const charge = await shop.seller.post('/pos/charge', cardSale);
  await sendOutcome(charge);
  await Promise.all([offer.tryTo(declined, 'decline'), offer.tryTo(cancelled, 'cancel')]);

  const listed = async view => (await shop.read(`bookings?view=${view}`)).items.map(booking => booking.id);
  expect([await listed('upcoming'), await listed('cancelled')]).toEqual([[kept.id], [cancelled.id, declined.id]]);
  for (const { id: bookingId } of [declined, cancelled]) {
    expect((await shop.sell(lines, { bookingId })).body.code).toBe('wrong_status');
    const byCard = shop.saleBody(lines, { bookingId, paymentMethod: 'card' });
    expect((await shop.seller.send('POST', '/pos/charge', byCard)).body.code).toBe('wrong_status');
  }
  expect((await shop.sell(lines, { bookingId: declined.id, ...madeOffline() })).status).toBe(201);
  expect((await shop.sell(lines, { ...cardSale, paymentRef: charge.paymentRef })).status).toBe(201);
});
