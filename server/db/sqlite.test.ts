import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { sql } from 'kysely';
import { useScratchPaths } from '../testing/cluster';
import { problemsIn, useTestServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { dataFileIn } from './open';
import { openSqlite } from './sqlite';

const scratchPath = useScratchPaths();
const server = useTestServer({ dataDir: scratchPath(), databaseUrl: undefined });

test('a full disk gives 503, keeps every acknowledged order and none other, and passes once there is room', async () => {
  const { database } = server.backend;
  const shop = await openShop(server);
  const [loaf, card] = await Promise.all([shop.addProduct({ price: 10 }), shop.addGiftCard(10_000)]);
  const body = shop.orderBody([[loaf, 1]], { giftCardCode: card.code, note: 'n'.repeat(2000) });
  const place = (_, index: number) => shop.buyer.send('POST', '/buyer/orders', body, { 'idempotency-key': `order-${index}` });
  const logged = jest.spyOn(process.stderr, 'write').mockReturnValue(true);

  // SQLite reports this cap as it does a full disk. Orders that share a commit must fail or stand together.
  const { rows } = await sql<{ page_count: number }>`pragma page_count`.execute(database.db);
  await sql.raw(`pragma max_page_count = ${rows[0].page_count + 40}`).execute(database.db);
  const replies = [await place(null, 60), ...(await Promise.all(Array.from({ length: 60 }, place)))];
  const [saved, refused] = [replies.filter(reply => reply.status === 201), replies.filter(reply => reply.status !== 201)];
  expect(new Set(refused.map(({ status, body }) => `${status} ${body.message}`))).toEqual(
    new Set(["503 The server's disk is full. Try again in a moment."])
  );
  expect(logged).toHaveBeenCalledWith(expect.stringContaining('disk is full'));
  logged.mockRestore();
  const listed = async () => (await shop.seller.get(`${shop.path}/orders?limit=200`)).items.map(order => order.id).sort();
  expect(await listed()).toEqual(saved.map(reply => reply.body.id).sort());

  await sql`pragma max_page_count = 1000000`.execute(database.db);
  await Promise.all(Array.from({ length: 61 }, place));
  expect(await listed()).toHaveLength(61);
  expect(await problemsIn(database)).toEqual([]);
});

test('a large file is cleared of deleted rows at once, and rebuilt at the next start', async () => {
  const file = dataFileIn(mkdirSync(scratchPath(), { recursive: true }));
  const running = openSqlite(file);
  await running.write(db => sql`create table notes as select 'Alder Lane' as address, zeroblob(9000000) as photo`.execute(db));
  await running.write(db => sql`delete from notes`.execute(db));
  await running.scrub({ rebuild: true });
  expect([statSync(file).size > 9_000_000, readFileSync(file).includes('Alder Lane')]).toEqual([true, false]);
  await running.close();

  const restarted = openSqlite(file);
  await restarted.finishScrub();
  expect(statSync(file).size).toBeLessThan(100_000);
  await restarted.close();
});
