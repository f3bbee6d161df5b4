import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { clientFor } from '../testing/client';
import { useScratchPaths, usesPostgres } from '../testing/cluster';
import { runCommand, startCommand } from '../testing/process';
import { scratchDatabase } from '../testing/server';
import { signIn } from '../testing/shop';
import { madeOffline, openTill } from '../testing/till';

const newPath = useScratchPaths();
const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

/** An empty place for data, with the tools that the docs name for its database. */
async function newPlace() {
  const [folder, { url, drop }] = [newPath(), await scratchDatabase()];
  cleanUps.push(drop);
  const env = { DATABASE_URL: url ?? '' };
  const run = async (...args: string[]) => expect(await runCommand([...args, '--data', folder], env)).toMatchObject({ code: 0 });
  return {
    folder,
    run,
    backup: async (file: string) => (usesPostgres ? execFileSync('pg_dump', ['-Fc', '-f', file, url]) : run('backup', file)),
    restore: async (file: string) => (usesPostgres ? execFileSync('pg_restore', ['-d', url, file]) : run('restore', file)),
    async serve() {
      const server = await startCommand(['serve', '--port', '0', '--data', folder, '--no-rate-limit'], env);
      cleanUps.push(server.stop);
      return server;
    },
  };
}

test('after a restore no sign-in, cursor, order number or invoice number from the lost time is believed, and its sales are recorded', async () => {
  const [first, second, file] = [await newPlace(), await newPlace(), newPath()];
  const before = await first.serve();
  const till = await openTill(before);
  const loaf = await till.addProduct({ stock: 100 });
  const lostPhone = await signIn(before, till.seller.email);
  await first.backup(file);

  await lostPhone.post('/auth/sign-out');
  await till.seller.patch(`${till.path}/products/${loaf.id}`, { price: 1 });
  const jam = await till.addProduct({ name: 'Jam' });
  const customer = await till.seller.post(`${till.path}/customers`, { name: 'Ana' });
  const lostOrder = await till.place([[loaf, 1]]);
  const { cursor } = await till.seller.post(`${till.path}/till`, {});
  await before.stop();

  await second.restore(file);
  const after = await second.serve();
  expect((await clientFor(after.url, lostPhone.token).send('GET', '/account')).status).toBe(401);
  expect((await clientFor(after.url).send('POST', '/auth/refresh', { refreshToken: lostPhone.tokens.refreshToken })).status).toBe(401);

  const seller = await signIn(after, till.seller.email);
  const orders = [];
  for (let count = 0; count < 7; count++) orders.push(await seller.post(`${till.path}/orders`, till.orderBody([[loaf, 1]])));
  expect(orders[0].number).toBeGreaterThan(lostOrder.number + 10_000 - 1);
  const invoice = await seller.post(`/orders/${orders[0].id}/accept`).then(({ id }) => seller.post(`/orders/${id}/invoice`));
  expect(invoice.number).toBeGreaterThan(10_000);
  const { events } = await seller.get(`${till.path}/events?after=${cursor}`);
  expect(events[0]).toEqual({ type: 'feed.reset' });
  expect(events.filter(event => event.type === 'order.placed')).toHaveLength(7);
  expect(await seller.post(`${till.path}/till`, { since: cursor })).toMatchObject({ changedIds: null, items: [{ price: 1000 }] });

  const queued = till.saleBody(
    [
      [jam, 2],
      [loaf, 1],
    ],
    { customerId: customer.id, bookingId: 'lost', ...madeOffline() }
  );
  queued.lines[0].name = 'Jam';
  const sale = await seller.post('/pos/orders', queued);
  expect(sale).toMatchObject({ paid: { cash: 3000 }, customerId: null, lines: [{ name: 'Jam', productId: null }, { productId: loaf.id }] });
  expect(sale.attention.map(flag => flag.code)).toEqual(['item_deleted', 'customer_unknown']);
  expect((await seller.post(`/orders/${sale.id}/refund`)).status).toBe('refunded');
  await second.run('check');

  await after.stop();
  const restarted = await second.serve();
  expect((await clientFor(restarted.url, seller.token).send('GET', '/account')).status).toBe(200);
}, 120_000);

test('a queued card sale whose payment a restore lost is recorded and flagged, and a later unpaid one is not', async () => {
  const [first, second, file] = [await newPlace(), await newPlace(), newPath()];
  const before = await first.serve();
  const till = await openTill(before);
  const loaf = await till.addProduct();
  async function charge(seller, item) {
    const body = till.saleBody([[item, 2]], { paymentMethod: 'card' });
    return { ...body, paymentRef: (await seller.post('/pos/charge', body)).paymentRef, ...madeOffline() };
  }
  const openedBefore = await charge(till.seller, loaf);
  await first.backup(file);
  const openedAfter = await charge(till.seller, await till.addProduct({ name: 'Jam' }));
  expect((await till.seller.send('POST', '/pos/orders', { ...openedAfter, paymentRef: 'unknown' })).body.code).toBe('payment_not_paid');
  await before.stop();

  await second.restore(file);
  const seller = await signIn(await second.serve(), till.seller.email);
  const { recorded, refused } = await seller.post('/pos/orders/batch', { sales: [openedBefore, openedAfter, await charge(seller, loaf)] });
  expect(recorded).toMatchObject([
    { paymentRef: openedBefore.paymentRef, due: 0, paid: { terminal: 2000 }, attention: [{ code: 'card_unconfirmed' }] },
    { paymentRef: null, due: 0, paid: { terminal: 2000 }, attention: [{ code: 'card_unconfirmed' }, { code: 'item_deleted' }] },
  ]);
  expect(refused).toMatchObject([{ refusal: { code: 'payment_not_paid' } }]);
  expect((await seller.send('POST', '/pos/orders', { ...openedBefore, offlineId: 'again' })).body.code).toBe('payment_used');
  for (const { id } of recorded) expect((await seller.post(`/orders/${id}/refund`)).paymentStatus).toBe('refunded');
  await second.run('check');
}, 120_000);

test('a folder that is moved keeps its sign-ins, until the operator says that it was restored', async () => {
  const place = await newPlace();
  const server = await place.serve();
  const { token } = await signIn(server);
  await server.stop();
  const moved = usesPostgres ? place : await newPlace();
  if (!usesPostgres) cpSync(place.folder, moved.folder, { recursive: true });
  async function status() {
    const again = await moved.serve();
    return (await clientFor(again.url, token).send('GET', '/account').finally(again.stop)).status;
  }
  expect(await status()).toBe(200);
  await moved.run('restored');
  expect(await status()).toBe(401);
}, 120_000);
