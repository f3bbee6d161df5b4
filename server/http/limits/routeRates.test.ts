import { daysAhead, offerService } from '../../testing/bookings';
import { clientFor } from '../../testing/client';
import { useTestServer } from '../../testing/server';
import { signIn } from '../../testing/shop';
import { openTill } from '../../testing/till';
import { HOUR, MINUTE } from '../../time';

const direct = useTestServer({ rateLimit: true, testPayments: false });
const proxied = useTestServer({ rateLimit: true, testPayments: false, trustProxy: ['loopback'] });

beforeEach(() => direct.advance(2 * HOUR));

/** Sends them all at once, and counts the answers by status. */
async function burst(count: number, send: (index: number) => Promise<{ status: number }>) {
  const counts = {};
  for (const { status } of await Promise.all(Array.from({ length: count }, (_, index) => send(index))))
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

const askForMail = (server, email: string, from?: string) =>
  clientFor(server.url).send('POST', '/auth/email', { email }, from ? { 'x-forwarded-for': from } : {});

test('an address gets 5 sign-in mails in 15 minutes, however it is spelled', async () => {
  expect(await burst(8, index => askForMail(direct, index % 2 ? ' A@example.test' : 'a@example.test'))).toEqual({ 204: 5, 429: 3 });
  direct.advance(15 * MINUTE);
  expect((await askForMail(direct, 'a@example.test')).status).toBe(204);
});

test('a forged X-Forwarded-For does not make a new client', async () => {
  expect(await burst(205, index => askForMail(direct, `${index}@example.test`, `192.0.2.${index}`))).toEqual({ 204: 200, 429: 5 });
});

test('behind a trusted proxy, the client is the one that the proxy saw, and an IPv6 network is one client', async () => {
  const forged = (index: number) => askForMail(proxied, `${index}@example.test`, `192.0.2.${index}, 2001:db8:1:2::${index + 1}`);
  expect(await burst(205, forged)).toEqual({ 204: 200, 429: 5 });
  expect((await askForMail(proxied, 'other@example.test', '2001:db8:1:3::1')).status).toBe(204);
});

test('code guesses are limited across codes, even in a burst', async () => {
  const verify = (code: string) => clientFor(direct.url).send('POST', '/auth/verify', { email: 'b@example.test', code });
  expect(await burst(30, () => verify('wrong'))).toEqual({ 422: 20, 429: 10 });
  await askForMail(direct, 'b@example.test');
  expect((await verify(direct.codeFor('b@example.test'))).status).toBe(429);
});

test.each(['couponCode', 'giftCardCode'])('guesses of a %s are limited, and right codes are not', async field => {
  const shop = await openTill(direct);
  const [loaf, coupon, card] = await Promise.all([shop.addProduct(), shop.addCoupon(), shop.addGiftCard(10 ** 6)]);
  const order = (code?: string) => shop.buyer.send('POST', '/buyer/orders', shop.orderBody([[loaf, 1]], { [field]: code }));
  const { code } = field === 'couponCode' ? coupon : card;
  for (let count = 0; count < 25; count++) expect((await order(code)).status).toBe(201);
  expect(await burst(25, index => order(`GUESS${index}`))).toEqual({ 422: 20, 429: 5 });
  expect([(await order(code)).status, (await order()).status]).toEqual([429, 201]);
});

test("one buyer's orders and bookings are limited, but not a retry, another buyer or the seller", async () => {
  const shop = await openTill(direct);
  const [loaf, service] = await Promise.all([shop.addProduct({ stock: 1000 }), offerService(shop)]);
  const order = (buyer, key: string) => buyer.send('POST', '/buyer/orders', shop.orderBody([[loaf, 1]]), { 'idempotency-key': key });
  expect((await order(shop.buyer, 'first')).status).toBe(201);
  expect(await burst(64, index => order(shop.buyer, String(index)))).toEqual({ 201: 59, 429: 5 });
  expect((await order(shop.buyer, 'first')).status).toBe(201);
  expect((await order(await signIn(direct), 'first')).status).toBe(201);
  const booking = service.requestBody(`${daysAhead(5)}T10:00:00Z`);
  expect(await burst(32, () => shop.buyer.send('POST', '/buyer/bookings', booking))).toEqual({ 201: 30, 429: 2 });
  expect(await burst(250, () => shop.sell([[loaf, 1]]))).toEqual({ 201: 250 });
});
