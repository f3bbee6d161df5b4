import { sql } from 'kysely';
import { furnishShop, type FurnishedShop } from '../../testing/furnishedShop';
import { problemsIn, useTestServer } from '../../testing/server';

const server = useTestServer();
let shop: FurnishedShop;
let other: FurnishedShop;

beforeAll(async () => {
  [shop, other] = await Promise.all([furnishShop(server, 'Quince'), furnishShop(server, 'Medlar')]);
});

/** Damages the data inside a transaction that is then undone, and returns what the check says of it. */
async function problemsAfter(damage: (db) => Promise<unknown>) {
  const { database } = server.backend;
  let problems: string[];
  const undone = database.write(async db => {
    await damage(db);
    problems = await problemsIn({ ...database, snapshot: work => work(db) });
    throw new Error('Undo');
  });
  await expect(undone).rejects.toMatchObject({ message: 'Undo' });
  return problems.join('\n');
}

test('sound data has no problems', async () => {
  expect(await problemsIn(server.backend.database)).toEqual([]);
});

test.each([
  ['update products set stock = stock + 1', /Product "Quince jam" .* its stock is 95, and its ledger sums to 94/],
  [`update "stockMoves" set "orderId" = null`, /orders took 6 from stock, but its ledger shows 0/],
  ['update "giftCards" set balance = balance - 1', /Gift card .* its balance is 97999, and its ledger sums to 98000/],
  ['update "giftCards" set initial = initial + 1', /is 98000 of 100001, but orders used 2000/],
  ['update coupons set used = 2', /Coupon Quince .* it counts 2 uses, but orders hold 1/],
  ['update coupons set "maxUses" = 0', /1 online orders use it, past its limit of 0/],
  [`update deliveries set status = 'failed'`, /it is out_for_delivery with 0 live deliveries/],
  [`update deliveries set status = 'assigned'`, /shows its delivery as requested, not assigned/],
  ['update payments set amount = 1', /the gateway took 1 for it, but 2000 counts as paid/],
  ['update customers set "totalSpent" = 7', /Customer .* total spent is 7/],
  [`update "dayTotals" set amount = amount + 5 where figure = 'sale'`, /its total ".* sale" differs from the money ledger by 5/],
  [`update "moneyLedger" set day = '2001-01-01'`, /its total "2001-01-01 sale" differs from the money ledger by -2000/],
  [`delete from "moneyLedger" where kind = 'sale'`, /the money ledger lacks its move: sale 2000/],
  [`update "moneyLedger" set taxes = '[[20,1,1]]'`, /has a move that it never made: sale 2000 at .*, 1 \+ 1 at 20%/],
  ['update "moneyLedger" set "isReversal" = 1', /reverses a move that it does not have/],
  ['update "moneyLedger" set "orderNumber" = 7', /has a move of nothing in the store/],
  ['update "moneyLedger" set "orderNumber" = null', /keeps \d+ of payments with no sale/],
  [`update "giftCards" set "paidBy" = 'transfer'`, /Gift card .* lacks its move: giftCardSold 100000 by transfer/],
  [`update "storeCounters" set counters = replace(counters, '"new":1', '"new":2')`, /its "new" counter is 2, but its orders give 1/],
  [`update "storeCounters" set counters = replace(counters, '1005', '1004')`, /its next order number, 1005, is taken/],
  [`update orders set tab = 'done'`, /it is filed with tab done, not new/],
  ['update orders set flagged = 0', /it is filed with flagged 0, not 1/],
  ['update orders set position = null', /missing from the seller's lists/],
  [`update orders set record = '{'`, /its record cannot be read/],
  [`delete from "orderWords" where word = 'jam'`, /its search index has/],
  [`drop index "orders_storeId_offlineId"; update orders set "offlineId" = 'twice'`, /several orders have the offlineId twice/],
  [`update services set capacity = 1; update bookings set status = 'confirmed'`, /Service "Quince class" .* exceed its capacity of 1/],
  ['update bookings set "customerId" = (select min(id) from customers)', /a row of bookings points outside the store/],
  ['update "stockMoves" set "orderId" = (select min(id) from orders)', /a stock move points outside the store/],
])('names the damage of: %s', async (statements, named) => {
  const problems = await problemsAfter(async db => {
    for (const statement of statements.split('; ')) await sql.raw(statement).execute(db);
  });
  expect(problems).toMatch(named);
});

test.each([
  ['order', order => (order.lines[0].takenQty = 2), /it is new and holds 2 of "Quince jam"/],
  ['order', order => (order.due -= 1), /1799 is due and 0 is kept, but it is worth 1800/],
  ['order', order => (order.total += 1), /its lines, discount and total do not add up/],
  ['order', order => (order.paymentStatus = 'paid'), /its payment status is paid, not unpaid/],
  ['order', order => (order.status = 'ready'), /it is ready, but its timeline leads to new/],
  ['order', order => order.timeline.push({ type: 'ready', status: 'ready' }), /its timeline goes from new to ready/],
  ['order', order => (order.lines[0].productId = other.product.id), /it points outside the store/],
  ['refunded', order => (order.lines[0].takenQty = 1), /it is refunded and holds 1/],
  ['refunded', order => (order.refunds[0].to.cash = 5), /5 more went back to cash than it paid/],
  ['refunded', order => (order.refunds[0].toGiftCard = 5), /the parts of its refund of 2000 do not add up/],
  ['refunded', order => (order.paymentStatus = 'refunded'), /its payment status is refunded, not paid/],
  ['refunded', order => (order.refunds = []), /2 of 2 "Quince jam" count as refunded, and its refunds name 0/],
])('names the %s whose record was damaged by %s', async (which, damage, named) => {
  const order = await shop.reload(shop[which]);
  damage(order);
  const problems = await problemsAfter(db =>
    db
      .updateTable('orders')
      .set({ record: JSON.stringify(order) })
      .where('id', '=', order.id)
      .execute()
  );
  expect(problems).toMatch(new RegExp(`Order #${order.number} .*${named.source}`));
});
