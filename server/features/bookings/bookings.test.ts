import { daysAhead, offerService } from '../../testing/bookings';
import { useTestServer } from '../../testing/server';
import { openShop, signIn } from '../../testing/shop';

const server = useTestServer();
const day = daysAhead(10);
const at = (time: string) => `${day}T${time}:00.000Z`;
const outcome = reply => reply.body.code ?? reply.body.status;

async function setUp(fields = {}, storeFields = {}) {
  const shop = await openShop(server, storeFields);
  return { shop, ...(await offerService(shop, fields)) };
}

test("a buyer's request reaches the seller's list, summary and feed", async () => {
  const { shop, service, request } = await setUp();
  const { cursor } = await shop.seller.get(`${shop.path}/events`);
  const booking = await request(`${day}T12:00:00+02:00`, 'Zoë Park');
  expect(booking).toMatchObject({ serviceId: service.id, start: at('10:00'), end: at('11:00'), status: 'pending', orderId: null });
  expect((await shop.seller.get(`${shop.path}/bookings?q=zoe%20brea`)).items).toEqual([
    {
      ...booking,
      customerName: 'Zoë Park',
      customerPhone: '+1 503 555 0100',
      customerEmail: shop.buyer.email,
      mailFailed: false,
      taxRateId: null,
    },
  ]);
  expect((await shop.seller.get(`${shop.path}/bookings?q=nobody`)).items).toEqual([]);
  expect(await shop.seller.get(`${shop.path}/summary`)).toMatchObject({ pendingBookings: 1, totalBookings: 1, catalogSize: 1 });
  expect((await shop.seller.get(`${shop.path}/events?after=${cursor}`)).events).toContainEqual({
    type: 'booking.placed',
    recordId: booking.id,
    customerName: 'Zoë Park',
    bySeller: false,
  });
});

test('with capacity 1, buffer 15 and 10:00 confirmed, 10:00 and 11:00 are refused and 11:15 is confirmed', async () => {
  const { request, book, tryTo } = await setUp({ bufferMin: 15 });
  await book(at('10:00'));
  const outcomes = [];
  for (const time of ['09:00', '10:00', '11:00', '11:15']) outcomes.push(outcome(await tryTo(await request(at(time)), 'confirm')));
  expect(outcomes).toEqual(['slot_full', 'slot_full', 'slot_full', 'confirmed']);
});

test('ten confirms at once fill the capacity and no more', async () => {
  const { request, tryTo } = await setUp({ capacity: 3 });
  const bookings = await Promise.all(Array.from({ length: 10 }, (_, index) => request(at(`10:0${index}`))));
  const replies = await Promise.all(bookings.map(booking => tryTo(booking, 'confirm')));
  expect(replies.map(outcome).sort()).toEqual([...Array(3).fill('confirmed'), ...Array(7).fill('slot_full')]);
});

test('a confirm, a reschedule and a new booking race for one place, and one wins', async () => {
  const { shop, service, request, book, tryTo } = await setUp();
  const [asked, other] = [await request(at('10:00')), await book(at('14:00'))];
  const replies = await Promise.all([
    tryTo(asked, 'confirm'),
    tryTo(other, 'reschedule', { start: at('10:30') }),
    shop.seller.send('POST', `${shop.path}/bookings`, { serviceId: service.id, start: at('10:15'), customerId: other.customerId }),
  ]);
  expect(replies.map(outcome).sort()).toEqual(['confirmed', 'slot_full', 'slot_full']);
});

test.each([
  ['pending', [], { confirm: 'confirmed', decline: 'declined', reschedule: 'pending', cancel: 'cancelled' }],
  ['confirmed', ['confirm'], { complete: 'completed', 'no-show': 'no_show', reschedule: 'confirmed', cancel: 'cancelled' }],
  ['declined', ['decline'], {}],
  ['completed', ['confirm', 'complete'], {}],
  ['no-show', ['confirm', 'no-show'], {}],
  ['cancelled', ['cancel'], {}],
])('a %s booking allows its own steps only', async (_status, steps, allowed) => {
  const { shop, request, tryTo } = await setUp({ capacity: 20 });
  const take = (booking, step) =>
    step === 'cancel' ? shop.buyer.send('POST', `/buyer/bookings/${booking.id}/cancel`) : tryTo(booking, step, { start: at('13:00') });
  for (const step of ['confirm', 'decline', 'complete', 'no-show', 'reschedule', 'cancel']) {
    const booking = await request(at('10:00'));
    for (const earlier of steps) await take(booking, earlier);
    expect([step, outcome(await take(booking, step))]).toEqual([step, allowed[step] ?? 'wrong_status']);
  }
});

test('a completed booking keeps its place, and a no-show frees it', async () => {
  const { request, book, tryTo } = await setUp();
  await tryTo(await book(at('10:00')), 'complete');
  await tryTo(await book(at('12:00')), 'no-show');
  expect(outcome(await tryTo(await request(at('10:00')), 'confirm'))).toBe('slot_full');
  expect(outcome(await tryTo(await request(at('12:00')), 'confirm'))).toBe('confirmed');
});

test('a reschedule checks hours and room, ignores its own place, and keeps its length', async () => {
  const { shop, path, request, book, tryTo } = await setUp();
  const [first, asked] = [await book(at('10:00')), await request(at('15:00'))];
  await shop.seller.patch(path, { durationMin: 30 });
  expect(outcome(await tryTo(asked, 'reschedule', { start: at('10:30') }))).toBe('slot_full');
  expect(outcome(await tryTo(first, 'reschedule', { start: at('16:30') }))).toBe('outside_hours');
  expect((await tryTo(first, 'reschedule', { start: 'soon' })).status).toBe(422);
  expect((await tryTo({ id: 'none' }, 'reschedule', { start: at('10:30') })).status).toBe(404);
  expect((await tryTo(first, 'reschedule', { start: at('10:30') })).body).toMatchObject({ start: at('10:30'), end: at('11:30') });
});

test("a request must be in the future, and fit a slot by the store's clock", async () => {
  const { shop, requestBody } = await setUp({}, { timeZone: 'Asia/Bangkok' });
  const ask = async start => outcome(await shop.buyer.send('POST', '/buyer/bookings', requestBody(start)));
  expect(await ask(at('10:00'))).toBe('outside_hours');
  expect(await ask(`${daysAhead(-2)}T02:00:00Z`)).toBe('outside_hours');
  expect(await ask('9999-12-31T23:59:00Z')).toBe('invalid');
  expect((await shop.seller.get(`${shop.path}/customers`)).items).toEqual([]);
  expect(await ask(at('02:00'))).toBe('pending');
});

test('a booking is not confirmed outside hours that changed, and outlives its service', async () => {
  const { shop, path, request, tryTo } = await setUp();
  const booking = await request(at('10:00'));
  await shop.seller.patch(path, { slots: [{ weekday: new Date(day).getUTCDay(), start: '13:00', end: '24:00' }] });
  await shop.seller.delete(path);
  expect(outcome(await tryTo(booking, 'confirm'))).toBe('outside_hours');
  expect((await shop.seller.get(`${path}/free-times?day=${day}&bookingId=${booking.id}`)).starts.at(-1)).toBe(at('23:00'));
  await tryTo(booking, 'reschedule', { start: at('23:00') });
  expect((await tryTo(booking, 'confirm')).body).toMatchObject({ status: 'confirmed', serviceName: 'Bread class' });
});

test("nobody else reads or changes a booking, or books another store's service or customer", async () => {
  const { shop, request, requestBody, reload } = await setUp();
  const rival = await setUp();
  const booking = await request(at('10:00'));
  const stranger = await signIn(server);
  const theirs = `${rival.shop.path}/bookings`;
  const replies = await Promise.all([
    stranger.send('GET', `/buyer/bookings/${booking.id}`),
    stranger.send('POST', `/buyer/bookings/${booking.id}/cancel`),
    rival.tryTo(booking, 'decline'),
    rival.shop.seller.send('GET', `${theirs}/${booking.id}`),
    rival.shop.seller.send('POST', theirs, { serviceId: rival.service.id, start: at('10:00'), customerId: booking.customerId }),
    stranger.send('POST', '/buyer/bookings', { ...requestBody(at('10:00')), storeId: rival.shop.store.id }),
  ]);
  expect(replies.map(reply => reply.status)).toEqual(Array(6).fill(404));
  expect(await shop.buyer.get(`/buyer/bookings/${booking.id}`)).toEqual(booking);
  expect((await reload(booking)).status).toBe('pending');
});
