import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { useScratchPaths } from '../testing/cluster';
import { driverOf } from '../testing/deliveries';
import { startCommand } from '../testing/process';
import { problemsIn, scratchDatabase, startTestServer } from '../testing/server';
import { signIn } from '../testing/shop';
import { dataFileIn, openDatabase, openExistingDatabase } from './open';

const newPath = useScratchPaths();
const RELEASES = `${__dirname}/../testing/releases`;

function folderWith(statements: string) {
  const dataDir = newPath();
  mkdirSync(dataDir);
  new Sqlite(dataFileIn(dataDir)).exec(statements).close();
  return dataDir;
}

test('several processes that start together on no data all come up, or one on SQLite', async () => {
  const [database, dataDir] = [await scratchDatabase(), newPath()];
  const start = () => startCommand(['serve', '--port', '0', '--data', dataDir], { DATABASE_URL: database.url ?? '' });
  const started = await Promise.allSettled([start(), start(), start(), start()]);
  await Promise.all(started.map(result => result.status === 'fulfilled' && result.value.stop()));
  const migrated = await openExistingDatabase({ dataDir, databaseUrl: database.url });
  await migrated.close().then(database.drop);
  expect(started.filter(result => result.status === 'fulfilled')).toHaveLength(database.url ? 4 : 1);
});

test('a migration that fails undoes those before it', async () => {
  const dataDir = folderWith('create table orders (id)');
  await expect(openDatabase({ dataDir })).rejects.toMatchObject({ message: expect.stringContaining('already exists') });
  const sqlite = new Sqlite(dataFileIn(dataDir));
  expect(sqlite.prepare('select name from sqlite_schema').pluck().all()).toEqual(['orders']);
  sqlite.close();
});

test.each(readdirSync(RELEASES))('the data of release %s opens whole, and work goes on', async name => {
  const dataDir = folderWith(readFileSync(`${RELEASES}/${name}`, 'utf8'));
  const server = await startTestServer({ dataDir, databaseUrl: undefined });
  try {
    const { database } = server.backend;
    expect(await problemsIn(database)).toEqual([]);
    const { rows } = await sql<{ email: string }>`select email from accounts join stores on "ownerId" = accounts.id`.execute(database.db);
    const seller = await signIn(server, rows[0].email);
    const path = `/stores/${seller.tokens.storeId}`;

    // The client holds each reply to today's contract.
    const sizes = {
      products: 1,
      services: 1,
      customers: 3,
      coupons: 1,
      'gift-cards': 1,
      orders: 5,
      deliveries: 1,
      bookings: 2,
      payments: 1,
    };
    for (const [list, size] of Object.entries(sizes))
      expect([list, (await seller.get(`${path}/${list}`)).items.length]).toEqual([list, size]);
    const { events } = await seller.get(`${path}/events?after=0`);
    expect(events).toContainEqual(expect.objectContaining({ type: 'order.placed', number: 1002, customerName: 'Sample Buyer' }));
    const [product] = (await seller.get(`${path}/products`)).items;
    expect((await seller.send('GET', product.photos[0].replace(/^http:\/\/[^/]+/, ''))).status).toBe(200);
    expect(product).toMatchObject({ madeToOrder: false, held: 4 });
    expect((await seller.get(`${path}/products?q=am`)).items).toEqual([product]);
    const [waiting] = (await seller.get(`${path}/orders?tab=new&q=jam`)).items;
    await seller.post(`/orders/${waiting.id}/accept`);
    expect((await seller.get(`${path}/products/${product.id}`)).stock).toBe(product.stock - 2);

    // The link that a driver was given before the upgrade.
    const [, driverKey] = /insert into "(?:deliveries|runs)" values .*?'([\w-]{43})'/.exec(readFileSync(`${RELEASES}/${name}`, 'utf8'));
    const [delivery] = (await seller.get(`${path}/deliveries`)).items;
    const press = await driverOf(`${server.url}/driver/${driverKey}`).stop(delivery.id);
    await press({ status: 'delivered', collect: 'cash' });
    expect((await seller.get(`${path}/runs`)).items).toMatchObject([{ stops: [{ status: 'delivered' }] }]);
    await server.runJobs();
    expect(await problemsIn(database)).toEqual([]);
  } finally {
    await server.stop();
  }
});

test("orders of release 0.2.0 are still found where today's word index has them in another block", async () => {
  const dataDir = folderWith(`${readFileSync(`${RELEASES}/0.2.0.sql`, 'utf8')}
    update orders set position = position + 600, record = json_set(record, '$.position', position + 600);
    update "orderWords" set position = position + 600;
    update "storeCounters" set counters = json_set(counters, '$.lastPosition', 605);`);
  const server = await startTestServer({ dataDir, databaseUrl: undefined });
  try {
    const owners = sql<{ email: string }>`select email from accounts join stores on "ownerId" = accounts.id`;
    const seller = await signIn(server, (await owners.execute(server.backend.database.db)).rows[0].email);
    const { items } = await seller.get(`/stores/${seller.tokens.storeId}/orders?tab=new&q=jam`);
    expect(items[0].position).toBeGreaterThan(600);
  } finally {
    await server.stop();
  }
});
