// With TEST_DATABASE_URL, each request here meets a different process from the one before. On SQLite there is one.
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { dataFileIn } from './db/open';
import { startCluster, until, useCluster, usesPostgres } from './testing/cluster';
import { uploadPhoto } from './testing/furnishedShop';
import { openShop, signIn } from './testing/shop';

const cluster = useCluster([]);

async function expectWakeAcross() {
  const [shop, quiet] = await Promise.all([openShop(cluster), openShop(cluster)]);
  const loaf = await shop.addProduct();
  const phone = cluster.via(1, shop.seller);
  const { cursor } = await phone.get(`${shop.path}/events`);
  const waiting = phone.get(`${shop.path}/events?after=${cursor}&wait=25`);
  // A phone that was never woken would find the order when its wait ran out, which is after this one's does.
  const timedOut = quiet.seller.get(`${quiet.path}/events?after=0&wait=20`);
  await phone.get(shop.path);
  const order = await shop.place([[loaf, 1]]);
  const { events } = await Promise.race([waiting, timedOut]);
  expect(events).toContainEqual(expect.objectContaining({ type: 'order.placed', orderId: order.id }));
}

test('an order wakes a phone that waits on another process', expectWakeAcross);

test('a waiting phone that is signed out from another process is told at once', async () => {
  const [shop, quiet] = await Promise.all([openShop(cluster), openShop(cluster)]);
  const kept = await signIn(cluster, shop.seller.email);
  const lost = cluster.via(1, shop.seller);
  const { cursor } = await lost.get(`${shop.path}/events`);
  const waiting = lost.send('GET', `${shop.path}/events?after=${cursor}&wait=25`);
  const timedOut = quiet.seller.get(`${quiet.path}/events?after=0&wait=20`);
  await lost.get(shop.path);
  await kept.post('/auth/sign-out-others');
  expect(await Promise.race([waiting, timedOut])).toMatchObject({ status: 401 });
  expect((await lost.send('GET', shop.path)).status).toBe(401);
});

test('the limit on sign-in mail holds across processes', async () => {
  const ask = (_, turn: number) => cluster.via(turn).send('POST', '/auth/email', { email: 'eager@example.test' });
  const replies = await Promise.all(Array.from({ length: 12 }, ask));
  expect(replies.map(reply => reply.status).sort()).toEqual([...Array(5).fill(204), ...Array(7).fill(429)]);
});

test('a photo uploaded to one process is served by another', async () => {
  const { pathname } = new URL(await uploadPhoto((await openShop(cluster)).seller));
  expect((await cluster.via(1).send('GET', pathname)).headers.get('content-type')).toBe('image/jpeg');
});

test('each mail leaves the outbox once', async () => {
  const subjects: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) =>
      simpleParser(stream).then(mail => done(null, void subjects.push(`${mail.to.text} ${mail.subject}`))),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mailing = await startCluster(undefined, { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
  try {
    const codeFor = (email: string) => subjects.find(subject => subject.includes(email)).match(/ (\d{6}) /)[1];
    const shop = await openShop({ url: mailing.url, codeFor });
    const loaf = await shop.addProduct({ stock: 40 });
    const orders = await Promise.all(Array.from({ length: 40 }, () => shop.place([[loaf, 1]])));
    await Promise.all(orders.map((order, turn) => mailing.via(turn, shop.seller).post(`/orders/${order.id}/reject`, { reason: 'Closed' })));
    await until(() => orders.every(order => subjects.some(subject => subject.includes(`#${order.number}`))));
  } finally {
    await mailing.stop();
    smtp.close();
  }
  expect(subjects).toEqual([...new Set(subjects)]);
});

// These come last, since they take the database away.
const UNAVAILABLE = { status: 503, body: { code: 'storage_unavailable' } };

(usesPostgres ? test : test.skip)('a lost PostgreSQL gives 503 and loses nothing, and all works again once it is back', async () => {
  const shop = await openShop(cluster);
  const loaf = await shop.addProduct({ stock: 100 });
  const orders = await Promise.all(Array.from({ length: 30 }, () => shop.place([[loaf, 1]])));
  const accept = (order, turn: number) =>
    cluster.via(turn, shop.seller).send('POST', `/orders/${order.id}/accept`, {}, { 'idempotency-key': order.id });

  const inFlight = orders.map(accept);
  await Promise.race(inFlight);
  await cluster.database.setReachable(false);
  for (const { status } of await Promise.all(inFlight)) expect([200, 503]).toContain(status);
  await until(async () => (await cluster.via(0).send('GET', '/health')).status === 503);
  expect(await accept(orders[0], 0)).toMatchObject(UNAVAILABLE);

  await cluster.database.setReachable(true);
  for (const [turn, order] of orders.entries()) await until(async () => (await accept(order, turn)).status === 200);
  expect(await shop.stockOf(loaf)).toBe(70);
  await expectWakeAcross();
  expect(await cluster.check()).toMatchObject({ code: 0 });
});

(usesPostgres ? test.skip : test)('a deleted SQLite file gives 503 in place of writes that would vanish', async () => {
  const shop = await openShop(cluster);
  rmSync(dataFileIn(cluster.folder));
  expect(await shop.seller.send('POST', `${shop.path}/customers`, { name: 'Lost' })).toMatchObject(UNAVAILABLE);
});
