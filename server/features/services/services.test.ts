import { daysAhead, offerService } from '../../testing/bookings';
import { useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer();
const day = daysAhead(10);
const at = (time: string) => `${day}T${time}:00.000Z`;

test('a service is added, edited and hidden, and locks the currency', async () => {
  const shop = await openShop(server);
  const { service, path } = await offerService(shop, { name: ' Café tasting ' });
  expect(service).toMatchObject({ name: 'Café tasting', description: '', bufferMin: 0, active: true });
  expect(service.slots[1]).toEqual({ id: expect.any(String), serviceId: service.id, weekday: 1, start: '09:00', end: '17:00' });
  expect(await shop.seller.patch(path, { price: 0 })).toEqual({ ...service, price: 0 });
  expect((await shop.seller.get(`${shop.path}/services?q=cafe`)).items).toEqual([{ ...service, price: 0 }]);
  expect((await shop.seller.send('PATCH', shop.path, { currency: 'EUR' })).body.code).toBe('currency_locked');

  await shop.seller.delete(path);
  expect((await shop.seller.get(`${shop.path}/services`)).items).toEqual([]);
  expect((await shop.seller.send('PATCH', path, { price: 1 })).status).toBe(404);
  expect((await shop.seller.get(`${shop.path}/summary`)).catalogSize).toBe(0);
});

test.each([
  ['durationMin', { durationMin: 4 }],
  ['durationMin', { durationMin: 481 }],
  ['capacity', { capacity: 0 }],
  ['slots.0.weekday', { slots: [{ weekday: 7, start: '09:00', end: '17:00' }] }],
  ['slots.0.start', { slots: [{ weekday: 1, start: '9:00', end: '17:00' }] }],
  ['slots.0.end', { slots: [{ weekday: 1, start: '17:00', end: '17:00' }] }],
  ['slots.0.start', { slots: [{ weekday: 1, start: '24:00', end: '02:00' }] }],
])('a bad %s is named in the refusal', async (field, body) => {
  const shop = await openShop(server);
  const reply = await shop.seller.send('PATCH', (await offerService(shop)).path, body);
  expect(reply.status).toBe(422);
  expect(Object.keys(reply.body.fields)).toContain(field);
});

test('buyers see and book only the active services of a published store', async () => {
  const shop = await openShop(server);
  const [shown, paused] = [await offerService(shop), await offerService(shop, { active: false })];
  const ask = async ({ requestBody }) => (await shop.buyer.send('POST', '/buyer/bookings', requestBody(at('10:00')))).status;
  expect((await shop.buyer.get(`/buyer${shop.path}/services`)).items).toEqual([shown.service]);
  expect([await ask(shown), await ask(paused)]).toEqual([201, 404]);

  await shop.seller.patch(shop.path, { published: false });
  expect((await shop.buyer.send('GET', `/buyer${shop.path}/services`)).status).toBe(404);
  expect((await shop.buyer.send('GET', `/buyer${shown.path}/free-times?day=${day}`)).status).toBe(404);
  expect(await ask(shown)).toBe(404);
});

test('free times leave out confirmed bookings, but neither pending ones nor the one being moved', async () => {
  const shop = await openShop(server);
  const slots = [{ weekday: new Date(day).getUTCDay(), start: '09:00', end: '11:15' }];
  const { path, book, request } = await offerService(shop, { slots });
  const booking = await book(at('09:00'));
  await request(at('10:00'));
  expect(await shop.buyer.get(`/buyer${path}/free-times?day=${day}`)).toEqual({ starts: [at('10:00'), at('10:15')] });
  expect((await shop.seller.get(`${path}/free-times?day=${day}&bookingId=${booking.id}`)).starts).toHaveLength(6);
  for (const other of [daysAhead(11), '0000-01-01', '9999-12-31']) {
    expect((await shop.seller.send('GET', `${path}/free-times?day=${other}`)).status).toBe(200);
  }
});

test('an edit that would overbook confirmed bookings is refused until they are out of the way', async () => {
  const shop = await openShop(server);
  const { path, book, tryTo } = await offerService(shop, { capacity: 2 });
  const [first] = [await book(at('10:00')), await book(at('10:00')), await book(at('11:15'))];
  const edit = body => shop.seller.send('PATCH', path, body);
  expect((await edit({ capacity: 1 })).body).toEqual({
    code: 'over_capacity',
    message: expect.stringContaining(`day ${Number(day.slice(8))} `),
  });
  expect((await edit({ bufferMin: 16 })).status).toBe(409);
  expect((await edit({ bufferMin: 15 })).body).toMatchObject({ capacity: 2, bufferMin: 15 });
  await tryTo(first, 'reschedule', { start: at('14:00') });
  expect((await edit({ capacity: 1 })).status).toBe(200);
});

test('a lower capacity and a confirm that race never both win', async () => {
  const shop = await openShop(server);
  const { path, book, request, tryTo } = await offerService(shop, { capacity: 2 });
  await book(at('10:00'));
  const asked = await request(at('10:00'));
  const replies = await Promise.all([shop.seller.send('PATCH', path, { capacity: 1 }), tryTo(asked, 'confirm')]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
});
