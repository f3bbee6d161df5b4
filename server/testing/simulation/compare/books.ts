import { iso, sum } from '../model/basics';
import type { ModelOrder } from '../model/order';
import type { ModelShop } from '../model/shop';
import { merged, negated } from '../model/tax';
import type { World } from '../world';
import { expectLike } from './expectLike';

export const owedOn = (orders: ModelOrder[]) => sum(orders.map(order => (order.status === 'fulfilled' ? order.due : 0)));

export async function compareTakings(world: World, shop: ModelShop, from: string, to = from) {
  const expected = { ...shop.books.takings(from, to), owed: owedOn(shop.orders) };
  expectLike(
    await world.must(shop.seller, 'GET', `${shop.path}/takings?from=${from}&to=${to}`),
    expected,
    `the takings of ${from} to ${to}`
  );
  if (expected.bookedLater > 0) world.count('books: takings with rows booked later');
}

/** Reads the table itself. Every row that it has ever held must still be there, the same in every column. */
export async function expectLedgerOnlyGrew(world: World) {
  const rows = await world.server.backend.database.db.selectFrom('moneyLedger').selectAll().execute();
  const byKey = new Map(rows.map(row => [`${row.seq} of store ${row.storeNumber}`, row]));
  for (const [key, row] of world.ledger) expectLike(byKey.get(key), row, `ledger row ${key}, which may never change`);
  world.ledger = byKey;
}

/** The takings of each day and of all days, and the rows behind them. */
export async function compareAllBooks(world: World, shop: ModelShop) {
  const days = shop.books.days();
  if (days.length === 0) return;
  for (const day of days) await compareTakings(world, shop, day);
  await compareTakings(world, shop, days[0], days.at(-1));
  const asText = ({ day, at, bookedAt, kind, tender, amount, isReversal, taxes }) =>
    `${day} ${iso(at)} booked ${iso(bookedAt)}: ${kind} ${tender} ${amount} ${isReversal ? 'reversal' : ''} ${JSON.stringify(merged(taxes))}`;
  const moves = await world.readAll(shop, 'takings/moves', `&from=${days[0]}&to=${days.at(-1)}`);
  expectLike(moves.map(asText).sort(), shop.books.rows.map(asText).sort(), 'the ledger');
}

/** Every invoice, and that each order's invoices less its credit notes equal its value at each percent. */
export async function compareInvoices(world: World, shop: ModelShop) {
  const invoices = (await world.readAll(shop, 'invoices')).reverse();
  expectLike(invoices, shop.invoices, 'the invoices');
  for (const order of shop.orders.filter(({ firstInvoice }) => firstInvoice)) {
    const own = invoices.filter(({ orderId }) => orderId === order.shown.id);
    const invoiced = {
      total: sum(own.map(({ kind, total }) => (kind === 'invoice' ? total : -total))),
      taxes: merged(own.flatMap(({ kind, taxes }) => (kind === 'invoice' ? taxes : negated(taxes)))),
    };
    expectLike(invoiced, { total: order.value(), taxes: order.shownTaxes(order.left) }, `what is invoiced for order ${order.shown.number}`);
  }
}
