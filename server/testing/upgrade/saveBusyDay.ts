// Has an earlier release serve a shop for two days and stop in mid-work, and saves its rows with what its clients hold.
// Give it a checkout of that release, with its packages installed: npx tsx server/testing/upgrade/saveBusyDay.ts ../0.1.0
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { tradeWithChanges } from './tradeWithChanges';

const checkout = resolve(process.argv[2]);
const fromRelease = (name: string) => import(`${checkout}/server/testing/${name}.ts`);
const [{ startTestServer }, { openTill, madeOffline }, { placePaid, sendOutcome }, { withDeliveries }, { signIn }] = await Promise.all(
  ['server', 'till', 'cards', 'deliveries', 'shop'].map(fromRelease)
);

const server = await startTestServer({ databaseUrl: undefined });
const { version } = JSON.parse(readFileSync(`${checkout}/package.json`, 'utf8'));
const second = version === '0.1.0' ? undefined : await tradeWithChanges(server, { openTill, madeOffline, placePaid, withDeliveries });
server.setTime('2027-01-04T23:30:00Z');
const shop = await withDeliveries(await openTill(server));
const { seller, buyer, act, place } = shop;
const loaf = await shop.addProduct({ name: 'Rye loaf', stock: 100 });
const [coupon, gift, smallGift] = [await shop.addCoupon(), await shop.addGiftCard(500), await shop.addGiftCard(300)];
const handOver = async (order, body?) => act(await act(await act(order, 'accept'), 'ready'), 'fulfil', body);
const sell = (qty: number, fields?) => seller.post('/pos/orders', shop.saleBody([[loaf, qty]], fields));
async function charge() {
  const body = shop.saleBody([[loaf, 1]], { paymentMethod: 'card' });
  const payment = await seller.post('/pos/charge', body);
  return { ...payment, body: { ...body, paymentRef: payment.paymentRef } };
}

const orders: Record<string, { id: string; lines: { id: string }[]; checkoutUrl?: string }> = {};
orders.paidLater = await handOver(await place([[loaf, 3]], { couponCode: coupon.code }));
orders.paidOnline = await handOver(await placePaid(shop, [[loaf, 2]], { giftCardCode: gift.code }));
orders.shortOfGiftValue = await sell(1, {
  giftCardCode: smallGift.code,
  ...madeOffline({ soldAt: '2027-01-04T20:00:00Z', giftCardApplied: 400 }),
});
const atTheTill = await charge();
await sendOutcome(atTheTill);
orders.cardSale = await seller.post('/pos/orders', atTheTill.body);
await seller.patch(`${shop.path}/coupons/${coupon.id}`, { value: 25 });

server.setTime('2027-01-05T00:05:00Z');
await act(orders.paidLater, 'payment', { method: 'card' });
await act(orders.shortOfGiftValue, 'payment', { method: 'cash' });
await act(orders.paidOnline, 'refund', { lines: [{ lineId: orders.paidOnline.lines[0].id, qty: 1 }] });
orders.collected = await handOver(await place([[loaf, 1]]), { collect: 'cash' });
orders.owed = await handOver(await place([[loaf, 4]]));
orders.rejected = await act(await place([[loaf, 1]]), 'reject', { reason: 'Sold out' });
orders.refundFailed = await act(await placePaid(shop, [[loaf, 1]], {}, 'paid_refund_fails'), 'cancel');
await server.runJobs();

// From here on, every job stays in the outbox.
orders.refundPending = await act(await placePaid(shop, [[loaf, 5]]), 'refund');
orders.atCheckout = await place([[loaf, 1]], { paymentMethod: 'card' });
orders.abandoned = await place([[loaf, 1]], { paymentMethod: 'card' });
const { order: onItsWay, delivery } = await shop.outForDelivery();
orders.onItsWay = onItsWay;
const openCharge = await charge();

const keyed = [];
async function underKey(client, path: string, body?: object) {
  const key = `key-${keyed.length}`;
  keyed.push({ token: client.token, path, body, key });
  return client.post(path, body, { 'idempotency-key': key });
}
orders.keyed = await underKey(buyer, '/buyer/orders', shop.orderBody([[loaf, 1]]));
await underKey(seller, `/orders/${orders.keyed.id}/payment`, { method: 'cash' });
await underKey(seller, `${shop.path}/orders/batch`, { action: 'accept', orders: [{ id: orders.keyed.id }] });
orders.keyedCheckout = await underKey(buyer, '/buyer/orders', shop.orderBody([[loaf, 1]], { paymentMethod: 'card' }));

const newcomer = (await signIn(server)).email;
await seller.post('/auth/email', { email: newcomer });

const { db } = server.backend.database;
const rows = {};
const tables = await db.selectFrom('sqlite_schema').select('name').where('type', '=', 'table').orderBy('rowid').execute();
for (const { name } of tables) rows[name] = await db.selectFrom(name).selectAll().execute();
const pathOf = (link: string) => new URL(link).pathname;
const held = {
  at: server.backend.now(),
  seller: seller.tokens,
  buyer: { ...buyer.tokens, email: buyer.email },
  signIn: { email: newcomer, code: server.codeFor(newcomer) },
  loafId: loaf.id,
  orderIds: Object.fromEntries(Object.entries(orders).map(([name, { id }]) => [name, id])),
  checkoutPath: pathOf(orders.atCheckout.checkoutUrl),
  driverPath: pathOf(delivery.driverUrl),
  openCharge: { path: pathOf(openCharge.checkoutUrl), body: openCharge.body },
  keyed,
  second,
};
await server.stop();

writeFileSync(`server/testing/upgrade/${version}.json`, JSON.stringify({ held, rows }));
