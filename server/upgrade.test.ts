import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { MINUTE } from '@storefront/core/rules/time/durations';
import { sendOutcome } from './testing/cards';
import { clientFor } from './testing/client';
import { useScratchPaths } from './testing/cluster';
import { driverOf } from './testing/deliveries';
import { problemsIn, scratchDatabase, startTestServer, type TestServer } from './testing/server';
import { signIn } from './testing/shop';
import { loadReleasedData, openAsItIs, RELEASED } from './testing/upgrade/releasedData';

async function using<T>(location, work: (database) => Promise<T>) {
  const opened = await openAsItIs(location);
  return work(opened).finally(() => opened.close());
}

async function everyRow({ db }) {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    tables[name] = (await sql`select * from ${sql.table(name)}`.execute(db)).rows.map(row => JSON.stringify(row)).sort();
  }
  return tables;
}

describe.each(Object.keys(RELEASED))('the data of release %s', release => {
  const { held, rows } = RELEASED[release];
  const { orderIds } = held;
  const store = rows.stores.at(-1);
  const path = `/stores/${store.id}`;
  const newPath = useScratchPaths();

  let database, server: TestServer, seller, buyer;
  let afterKill: { signal: string; before: unknown; after: unknown };

  // Every test below runs on data whose first upgrade was killed.
  beforeAll(async () => {
    database = await scratchDatabase();
    const location = { databaseUrl: database.url, dataDir: newPath() };
    await using(location, opened => loadReleasedData(opened, release));
    const before = await using(location, everyRow);
    const script = `${__dirname}/testing/upgrade/dieWhileUpgrading.ts`;
    const [, signal] = await once(
      spawn(process.execPath, ['--import', 'tsx', script, JSON.stringify(location)], { stdio: 'inherit' }),
      'exit'
    );
    afterKill = { signal, before, after: await using(location, everyRow) };

    server = await startTestServer(location);
    server.setTime(held.at);
    [seller, buyer] = [held.seller, held.buyer].map(({ accessToken }) => clientFor(server.url, accessToken));
  }, 180_000);
  afterEach(async () => expect(await problemsIn(server.backend.database)).toEqual([]));
  afterAll(() => server.stop().then(database.drop));

  const order = (name: string) => seller.get(`${path}/orders/${orderIds[name]}`);
  const act = (name: string, action: string, body?) => seller.post(`/orders/${orderIds[name]}/${action}`, body);
  const takings = (day: string) => seller.get(`${path}/takings?from=${day}&to=${day}`);

  test('an upgrade that is killed halfway leaves the data as the old release wrote it', () => {
    expect(afterKill.signal).toBe('SIGKILL');
    expect(afterKill.after).toEqual(afterKill.before);
  });

  test('every order keeps every field, and the lists keep their counts', async () => {
    const old = rows.orders.filter(row => row.tab && row.storeId === store.id).map(row => JSON.parse(row.record));
    for (const record of old) expect(await seller.get(`${path}/orders/${record.id}`)).toMatchObject(record);
    const { counts, filterCounts } = await seller.get(`${path}/orders`);
    expect(JSON.parse(rows.storeCounters.find(row => row.storeId === store.id).counters)).toMatchObject({
      ...counts,
      attention: filterCounts.attention,
      unpaid: filterCounts.unpaid,
    });
    expect((await seller.get(`${path}/orders?q=rye`)).items).toHaveLength(old.length - 1);
  });

  test('payments are dated from the timeline, and the takings of past days follow', async () => {
    const paymentsOf = async name => (await order(name)).payments.map(({ at, tender, amount }) => `${at.slice(5, 13)} ${tender} ${amount}`);
    expect(await paymentsOf('paidLater')).toEqual(['01-05T00 terminal 2700']);
    expect(await paymentsOf('paidOnline')).toEqual(['01-04T23 gateway 1500']);
    expect(await paymentsOf('shortOfGiftValue')).toEqual(['01-04T20 cash 600', '01-05T00 cash 100']);
    expect(await paymentsOf('cardSale')).toEqual(['01-04T23 gateway 1000']);
    expect(await takings('2027-01-04')).toMatchObject({
      sales: 6700,
      received: { cash: 600, card: 2500, transfer: 0, giftCard: 800 },
      returned: { cash: 0, card: 0, transfer: 0, giftCard: 0 },
    });
    expect(await takings('2027-01-05')).toMatchObject({
      sales: 4000,
      received: { cash: 2100, card: 8700, transfer: 0, giftCard: 0 },
      returned: { cash: 0, card: 1000, transfer: 0, giftCard: 0 },
      owed: 4000,
    });
  });

  test("customers owe what their fulfilled orders lack, and the owner's mail about waiting orders is on", async () => {
    const { items } = await seller.get(`${path}/orders?owed=true`);
    const owedBy = ({ id }) => items.reduce((sum, debt) => sum + (debt.customerId === id ? debt.due : 0), 0);
    const customers = (await seller.get(`${path}/customers`)).items;
    expect(customers.map(customer => customer.owes)).toEqual(customers.map(owedBy));
    expect(customers.some(customer => customer.owes > 0)).toBe(true);
    expect((await seller.get(path)).notifications).toEqual({ ...JSON.parse(store.notifications), waitingOrdersMail: true });
  });

  test('a request under a saved key does nothing again, and answers by the present contract', async () => {
    const before = await order('keyed');
    const replies = [];
    for (const { token, path, body, key } of held.keyed)
      replies.push(await clientFor(server.url, token).post(path, body, { 'idempotency-key': key }));
    expect(replies).toMatchObject([
      { id: before.id },
      before,
      { done: [before] },
      { id: orderIds.keyedCheckout, checkoutUrl: expect.stringContaining('/checkout/') },
    ]);
    expect(await order('keyed')).toEqual(before);
  });

  test("a driver's link, an open checkout and a charge at the till go on", async () => {
    const form = new URLSearchParams({ status: 'delivered', collect: 'cash', due: '2000' });
    expect((await fetch(server.url + held.driverPath)).status).toBe(200);
    await fetch(server.url + held.driverPath, { method: 'POST', body: form });
    expect(await order('onItsWay')).toMatchObject({ status: 'fulfilled', payments: [{ method: 'cash', amount: 2000 }] });

    await sendOutcome({ checkoutUrl: server.url + held.checkoutPath });
    expect(await order('atCheckout')).toMatchObject({ status: 'new', paymentStatus: 'paid' });

    await sendOutcome({ checkoutUrl: server.url + held.openCharge.path });
    expect((await seller.get(`${path}/payments`)).items).toMatchObject([{ sale: { total: 1000 } }]);
    expect(await seller.post('/pos/orders', held.openCharge.body)).toMatchObject({ payments: [{ tender: 'gateway', amount: 1000 }] });
  });

  test('old orders take the new actions', async () => {
    expect(await act('collected', 'undo')).toMatchObject({ status: 'ready', due: 1000, payments: [] });
    // The coupon gave 10% then, and gives 25% now.
    expect(await act('paidLater', 'edit', { add: [{ productId: held.loafId, qty: 1 }] })).toMatchObject({ due: 900 });
    const { payments } = await order('shortOfGiftValue');
    expect((await act('shortOfGiftValue', `payments/${payments[0].id}/correct`, { method: 'card' })).paid).toMatchObject({
      cash: 100,
      terminal: 600,
    });
    const { refunds } = await order('refundFailed');
    expect(await act('refundFailed', `refunds/${refunds[0].id}/settle`)).toMatchObject({ paymentStatus: 'refunded' });
  });

  test('sign-ins last: a mailed code, and a refresh token', async () => {
    expect(await seller.post('/auth/verify', held.signIn)).toMatchObject({ storeId: null });
    const renewed = async ({ refreshToken }) => clientFor(server.url, (await seller.post('/auth/refresh', { refreshToken })).accessToken);
    [seller, buyer] = [await renewed(held.seller), await renewed(held.buyer)];
    expect(await seller.get(path)).toMatchObject({ name: 'Corner Pantry' });
  });

  test('waiting jobs run: a card refund, an expiry, and the mails of each order in turn', async () => {
    server.advance(31 * MINUTE);
    await server.runJobs();
    server.advance(MINUTE);
    await server.runJobs();
    expect(await order('refundPending')).toMatchObject({ paymentStatus: 'refunded' });
    expect(await buyer.get(`/buyer/orders/${orderIds.abandoned}`)).toMatchObject({ status: 'cancelled' });
    const { number } = await order('onItsWay');
    const subjects = server.mails.map(mail => mail.subject).filter(subject => subject.includes(`#${number}`));
    expect(subjects).toEqual([expect.stringContaining('has been accepted'), expect.stringMatching(/on its way|waiting for its driver/)]);
  });

  if (held.second)
    describe('a shop that used edits, part payments, undo, a merge and a run', () => {
      const { email, path, reads, ids, driverPath } = held.second;
      let owner;
      beforeAll(async () => void (owner = await signIn(server, email)));

      test('every past day has the same takings, chart and spreadsheet, and customers and gift cards are as they were', async () => {
        const oldColumns = (csv: string) =>
          parse(csv)
            .map(row => row.slice(0, 12))
            .sort();
        for (const [url, then] of Object.entries(reads)) {
          if (typeof then === 'string') expect(oldColumns(await owner.get(url))).toEqual(oldColumns(then));
          else expect(await owner.get(url)).toMatchObject(then);
        }
        expect(await owner.get(`${path}/takings?from=2027-01-01&to=2027-01-01`)).toMatchObject({ sales: 2000, taxes: [], bookedLater: 0 });
        const { items } = await owner.get(`${path}/takings/moves?from=2027-01-01&to=2027-01-03`);
        expect(items.map(move => move.bookedAt)).toEqual(items.map(move => move.at));
      });

      test('a correction reverses a row from before the upgrade, on its own day', async () => {
        const read = () => owner.get(`${path}/takings?from=2027-01-02&to=2027-01-02`);
        const { received } = await read();
        const { payments } = await owner.get(`${path}/orders/${ids.corrected}`);
        await owner.post(`/orders/${ids.corrected}/payments/${payments[0].id}/correct`, { method: 'transfer' });
        await owner.patch(`${path}/gift-cards/${ids.card}`, { paidBy: 'transfer' });
        expect(await read()).toMatchObject({
          received: { cash: received.cash - 5000, card: received.card - 2000, transfer: received.transfer + 7000 },
          bookedLater: 4,
        });
      });

      test('a discounted charge keeps its amount, what a cancel kept can go back, and the run goes on', async () => {
        expect((await owner.get(`${path}/orders/${ids.charged}`)).lines).toMatchObject([{ kind: 'product' }, { kind: 'charge', net: 850 }]);
        expect(await owner.post(`/orders/${ids.kept}/refund`, { amount: 400 })).toMatchObject({ paymentStatus: 'refunded' });
        const { stops } = await owner.get(`${path}/runs/${ids.run}`);
        await (
          await driverOf(server.url + driverPath).stop(stops[1].deliveryId)
        )({ status: 'delivered', collect: 'cash' });
        expect(await owner.get(`${path}/orders/${stops[1].orderId}`)).toMatchObject({ status: 'fulfilled', due: 0 });
      });
    });
});
