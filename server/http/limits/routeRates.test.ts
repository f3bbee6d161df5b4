import { HOUR, MINUTE } from '@storefront/core/rules/time/durations';
import { daysAhead, offerService } from '../../testing/bookings';
import { clientFor } from '../../testing/client';
import { startRequest } from '../../testing/rawRequest';
import { useTestServer } from '../../testing/server';
import { signIn } from '../../testing/shop';
import { openTill } from '../../testing/till';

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

const verify = (email: string, code: string) => clientFor(direct.url).send('POST', '/auth/verify', { email, code });
const latestLinkOf = (email: string) => /&code=(\w+)/.exec(direct.mails.findLast(mail => mail.to === email).text)[1];

test('wrong codes while none is outstanding do not count against the address', async () => {
  expect(await burst(30, () => verify('b@example.test', '000000'))).toEqual({ 422: 30 });
  await askForMail(direct, 'b@example.test');
  expect((await verify('b@example.test', direct.codeFor('b@example.test'))).status).toBe(200);
});

test('an address takes 20 guesses an hour across its codes, and a stranger who uses up every limit leaves the link working', async () => {
  const { email } = (await openTill(direct)).seller;
  direct.advance(2 * HOUR);
  for (let round = 0; round < 4; round++) {
    await askForMail(direct, email);
    expect(await burst(8, () => verify(email, 'wrong'))).toEqual({ 422: 8 });
  }
  expect((await askForMail(direct, email)).status).toBe(204);
  expect(await verify(email, direct.codeFor(email))).toMatchObject({ status: 429, body: { message: expect.stringContaining('link') } });
  expect(await burst(100, () => verify('other@example.test', 'wrong'))).toEqual({ 422: 68, 429: 32 });

  direct.advance(12 * MINUTE);
  const refused = await askForMail(direct, email);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBe(refused.body.retryAfter);
  expect(refused.body.retryAfter).toBeGreaterThan(0);
  expect(refused.body.retryAfter).toBeLessThanOrEqual(180);
  expect((await verify(email, latestLinkOf(email))).status).toBe(200);
});

test("a client past its limit cannot tell a store's owner from anyone else, and the owner is still mailed a link", async () => {
  const { seller, buyer } = await openTill(direct);
  direct.advance(2 * HOUR);
  await askForMail(direct, seller.email);
  const code = direct.codeFor(seller.email);
  await burst(200, index => askForMail(direct, `${index}@example.test`));

  const { mailer } = direct.backend;
  const send = mailer.send.bind(mailer);
  const mailed = new Promise(resolve => jest.spyOn(mailer, 'send').mockImplementationOnce(mail => send(mail).then(() => resolve(mail))));
  const answers = [];
  for (const email of [buyer.email, 'nobody@example.test', seller.email]) answers.push(await askForMail(direct, email));
  expect(answers.map(({ status }) => status)).toEqual([429, 429, 429]);
  expect(new Set(answers.map(({ body }) => body.message)).size).toBe(1);

  expect(await mailed).toMatchObject({ to: seller.email, subject: 'Your sign-in link' });
  expect((await verify(seller.email, latestLinkOf(seller.email))).status).toBe(200);
  // Had the link's mail replaced the code, guesses at it would have shown that a mail was sent.
  expect((await verify(seller.email, code)).status).toBe(200);
});

test('tries while the mail server is down use up nothing, and leave the earlier code working', async () => {
  await askForMail(direct, 'c@example.test');
  const down = jest.spyOn(direct.backend.mailer, 'send').mockRejectedValue(new Error('down'));
  for (let tries = 0; tries < 6; tries++) expect((await askForMail(direct, 'c@example.test')).body.code).toBe('mail_unavailable');
  down.mockRestore();
  expect((await verify('c@example.test', direct.codeFor('c@example.test'))).status).toBe(200);
  expect((await askForMail(direct, 'c@example.test')).status).toBe(204);
});

test('a store mails 250 addresses that never signed in a day, and past that its seller is told', async () => {
  const shop = await openTill(direct);
  const loaf = await shop.addProduct();
  const rejectFor = async (email: string) => {
    const customer = await shop.seller.post(`${shop.path}/customers`, { name: email, email });
    const body = shop.orderBody([[loaf, 1]], { storeId: undefined, customer: undefined, customerId: customer.id });
    return shop.act(await shop.seller.post(`${shop.path}/orders`, body), 'reject', { reason: 'Visit my site' });
  };
  const mailsTo = (pattern: RegExp) => direct.mails.filter(mail => pattern.test(mail.to)).length;
  await Promise.all(Array.from({ length: 253 }, (_, index) => rejectFor(`${index}@stranger.test`)));
  await direct.runJobs();
  expect(mailsTo(/@stranger/)).toBe(250);
  const flagged = (await shop.seller.get(`${shop.path}/orders?attention=true`)).items;
  expect(flagged.map(order => order.attention[0].code)).toEqual(Array(3).fill('mail_failed'));

  await rejectFor(shop.buyer.email);
  await direct.runJobs();
  expect(direct.mails.at(-1)).toMatchObject({ to: shop.buyer.email, subject: expect.stringContaining('rejected') });
  await rejectFor('tomorrow@stranger.test');
  direct.advance(24 * HOUR);
  await direct.runJobs();
  expect(mailsTo(/@stranger/)).toBe(251);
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
  const [loaf, service] = await Promise.all([shop.addProduct({ stock: 1000, price: 0 }), offerService(shop)]);
  const order = (buyer, key: string) => buyer.send('POST', '/buyer/orders', shop.orderBody([[loaf, 1]]), { 'idempotency-key': key });
  expect((await order(shop.buyer, 'first')).status).toBe(201);
  expect(await burst(64, index => order(shop.buyer, String(index)))).toEqual({ 201: 59, 429: 5 });
  expect((await order(shop.buyer, 'first')).status).toBe(201);
  expect((await order(await signIn(direct), 'first')).status).toBe(201);
  const booking = service.requestBody(`${daysAhead(5)}T10:00:00Z`);
  expect(await burst(32, () => shop.buyer.send('POST', '/buyer/bookings', booking))).toEqual({ 201: 30, 429: 2 });
  expect(await burst(250, () => shop.sell([[loaf, 1]]))).toEqual({ 201: 250 });
});

test('a buyer has 30 unanswered unpaid orders in a store, and an answer or a payment makes room', async () => {
  const [shop, other] = [await openTill(direct), await openTill(direct)];
  const [loaf, tea, coupon] = await Promise.all([shop.addProduct(), other.addProduct(), shop.addCoupon({ maxUses: 50 })]);
  const order = (fields = {}) => shop.buyer.send('POST', '/buyer/orders', shop.orderBody([[loaf, 1]], fields));
  for (let count = 0; count < 25; count++) await order({ couponCode: coupon.code });
  expect(await burst(15, () => order({ couponCode: coupon.code }))).toEqual({ 201: 5, 429: 10 });
  expect((await shop.seller.get(`${shop.path}/coupons/${coupon.id}`)).used).toBe(30);
  expect((await order()).headers.get('retry-after')).toBe('600');
  expect((await order({ giftCardCode: (await shop.addGiftCard(10 ** 6)).code })).status).toBe(201);
  expect((await shop.buyer.send('POST', '/buyer/orders', other.orderBody([[tea, 1]]))).status).toBe(201);

  const [first, second] = (await shop.seller.get(`${shop.path}/orders?tab=new`)).items;
  await shop.act(first, 'accept');
  await shop.act(second, 'payment', { method: 'cash' });
  expect(await burst(3, () => order())).toEqual({ 201: 2, 429: 1 });
});

test('an order holds 100 notes', async () => {
  const shop = await openTill(direct);
  const order = await shop.place([[await shop.addProduct(), 1]]);
  expect(await burst(102, index => shop.tryTo(order, 'notes', { text: `Note ${index}` }))).toEqual({ 200: 100, 409: 2 });
  expect((await shop.act(order, 'accept')).status).toBe('accepted');
});

describe('invalid requests', () => {
  test('a burst of large ones is cut off after four, and the next is refused before its body is sent', async () => {
    const shop = await openTill(direct);
    const headers = { authorization: `Bearer ${shop.buyer.token}` };
    const body = `{"lines":[${Array(330_000).fill('{}')}]}`;
    expect(await burst(8, () => fetch(`${direct.url}/buyer/orders`, { method: 'POST', headers, body }))).toEqual({ 422: 4, 429: 4 });

    const { sending, reply } = startRequest(`${direct.url}/stores`, { method: 'POST', headers: { ...headers, 'content-length': 10 ** 6 } });
    sending.flushHeaders();
    expect(await reply).toMatchObject({ status: 429, headers: { 'retry-after': expect.any(String) } });
    sending.destroy();

    const loaf = await shop.addProduct();
    direct.advance(MINUTE);
    expect((await shop.place([[loaf, 1]])).status).toBe('new');
  });

  test.each(['driver', 'checkout'])('large forms for the %s page are refused unread, and counted', async page => {
    const send = () =>
      fetch(`${direct.url}/${page}/unknown`, { method: 'POST', body: new URLSearchParams({ reason: 'x'.repeat(40_000) }) });
    expect(await burst(60, send)).toEqual({ 413: 60 });
    expect((await send()).status).toBe(429);
    direct.advance(MINUTE);
  });

  test("a seller's count too, and their reads go on", async () => {
    const shop = await openTill(direct);
    const statuses = [];
    for (let count = 0; count < 61; count++) statuses.push((await shop.seller.send('POST', `${shop.path}/products`, {})).status);
    expect(statuses).toEqual([...Array(60).fill(422), 429]);
    expect((await shop.read('orders')).items).toEqual([]);
  });

  test("a stranger's do not stop anyone on that network from signing in", async () => {
    const send = () => fetch(`${direct.url}/auth/email`, { method: 'POST', body: 'x'.repeat(10 ** 6) });
    expect(await burst(6, send)).toEqual({ 400: 4, 429: 2 });
    expect((await signIn(direct)).token).toEqual(expect.any(String));
  });
});
