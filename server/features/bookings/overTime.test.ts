import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { daysAhead, offerService } from '../../testing/bookings';
import { scratchDatabase, startTestServer, useTestServer } from '../../testing/server';
import { openShop, signIn } from '../../testing/shop';

const server = useTestServer();

/** Tokens last an hour, so the seller signs in again after the jump. */
function jumpTo(instant: string, shop) {
  server.setTime(instant);
  return signIn(server, shop.seller.email);
}

test('a request lapses after 24 hours, even while its job is late', async () => {
  server.setTime('2031-03-03T08:00:00Z');
  const shop = await openShop(server);
  const { request, tryTo } = await offerService(shop);
  const [left, answered] = [await request('2031-03-10T10:00:00Z'), await request('2031-03-10T12:00:00Z')];
  await tryTo(answered, 'confirm');

  let seller = await jumpTo('2031-03-04T07:55:00Z', shop);
  await server.runJobs();
  expect((await seller.get(`${shop.path}/bookings?view=pending`)).items.map(booking => booking.id)).toEqual([left.id]);

  seller = await jumpTo(left.expiresAt, shop);
  const statuses = async () => (await seller.get(`${shop.path}/bookings`)).items.map(booking => booking.status);
  expect(await statuses()).toEqual(['declined', 'confirmed']);
  expect((await seller.get(`${shop.path}/bookings?view=pending`)).items).toEqual([]);
  expect(await seller.get(`${shop.path}/summary`)).toMatchObject({ pendingBookings: 0, totalBookings: 2 });
  expect(await seller.send('POST', `/bookings/${left.id}/confirm`)).toMatchObject({ status: 409, body: { code: 'wrong_status' } });

  const { cursor } = await seller.get(`${shop.path}/events`);
  server.advance(5 * 60_000);
  await server.runJobs();
  expect((await seller.get(`${shop.path}/events?after=${cursor}`)).events).toEqual([{ type: 'booking.changed', recordId: left.id }]);
  expect(await statuses()).toEqual(['declined', 'confirmed']);
  const stored = await server.backend.database.db.selectFrom('bookings').select('status').where('id', '=', left.id).execute();
  expect(stored).toEqual([{ status: 'declined' }]);
});

test('a request that lapsed while the server was off is declined once it is back', async () => {
  const [dataDir, database] = [mkdtempSync(join(tmpdir(), 'storefront-booking-')), await scratchDatabase()];
  const start = () => startTestServer({ dataDir, databaseUrl: database.url });
  let running = await start();
  try {
    const { expiresAt } = await (await offerService(await openShop(running))).request(`${daysAhead(5)}T10:00:00Z`);
    await running.stop();
    running = await start();
    running.setTime(expiresAt);
    running.advance(1000);
    await running.runJobs();
    expect(await running.backend.database.db.selectFrom('bookings').select('status').execute()).toEqual([{ status: 'declined' }]);
  } finally {
    await running.stop();
    rmSync(dataDir, { recursive: true });
    await database.drop();
  }
});

test("upcoming and past part at the store's midnight, and page without gaps", async () => {
  server.setTime('2031-06-01T00:00:00Z');
  const shop = await openShop(server, { timeZone: 'America/Los_Angeles' });
  const { book } = await offerService(shop, { capacity: 3 });
  const ids = [];
  for (const day of ['02', '03', '04', '04', '04', '05']) ids.push((await book(`2031-06-${day}T09:00:00-07:00`)).id);

  const seller = await jumpTo('2031-06-04T23:30:00-07:00', shop);
  async function listed(view) {
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await seller.get(`${shop.path}/bookings?view=${view}&limit=2&cursor=${cursor}`);
      seen.push(...page.items.map(booking => booking.id));
      cursor = page.nextCursor;
    }
    return seen;
  }
  expect(await listed('upcoming')).toEqual(ids.slice(2));
  expect(await listed('past')).toEqual([ids[1], ids[0]]);
});

test('a request lapses at its start, wherever that is moved, and its buyer is told once', async () => {
  server.setTime('2031-07-01T08:00:00Z');
  const shop = await openShop(server);
  const { request, tryTo } = await offerService(shop);
  const [missed, moved] = [await request('2031-07-01T09:30:00Z'), await request('2031-07-01T09:30:00Z')];
  expect(missed.expiresAt).toBe(missed.start);
  expect((await tryTo(moved, 'reschedule', { start: '2031-07-01T14:00:00Z' })).body.expiresAt).toBe('2031-07-01T14:00:00.000Z');
  const declines = async () => {
    await server.runJobs();
    return server.mails.filter(mail => mail.to === shop.buyer.email && mail.text.includes('did not answer in time'));
  };

  const seller = await jumpTo('2031-07-01T09:31:00Z', shop);
  expect((await seller.send('POST', `/bookings/${missed.id}/confirm`)).body.code).toBe('wrong_status');
  expect(await declines()).toMatchObject([{ text: expect.stringContaining('Tuesday 1 July 2031 at 9:30 AM') }]);
  expect((await seller.get(`${shop.path}/bookings/${moved.id}`)).status).toBe('pending');
  server.setTime('2031-07-03T00:00:00Z');
  expect(await declines()).toHaveLength(2);
});
