import { sql } from 'kysely';
import { overbookedAt } from '../../features/bookings/schedule';
import { ORDER_COUNTS } from '../../features/orders/orderColumns';
import type { Counters } from '../../store/counters';
import { countOf, rowsOf } from '../../store/records';
import { isOfStore } from '../../store/storeNumber';
import type { StoreScope } from '../../store/storeWriter';
import type { Audit } from './ledgerChecks';

const COUNTED = [...ORDER_COUNTS.map(([name]) => name), 'lastPosition'] as const;

async function highestNumber(scope: StoreScope, table: 'orders' | 'invoices'): Promise<number> {
  return (await rowsOf(scope, table).select('number').orderBy('number', 'desc').limit(1).executeTakeFirst())?.number ?? 0;
}

async function checkCounters({ db, totals, report }: Audit): Promise<void> {
  for (const { storeId, ...row } of await db.selectFrom('storeCounters').selectAll().execute()) {
    const [scope, subject] = [{ db, storeId }, `Store ${storeId}`];
    const { lastNumber, lastInvoice = 0, skippedInvoices = 0, ...counters }: Counters = JSON.parse(row.counters);
    const counted = (name: string): number => totals.counts.of(`${storeId} ${name}`);
    for (const name of COUNTED) {
      if (counters[name] !== counted(name))
        report(subject, `its "${name}" counter is ${counters[name]}, but its orders give ${counted(name)}`);
    }
    if ((await highestNumber(scope, 'orders')) > lastNumber) report(subject, `its next order number, ${lastNumber + 1}, is taken`);
    const words = await countOf(db.selectFrom('orderWords').where(isOfStore(storeId)));
    if (words !== counted('words')) report(subject, `its search index has ${words} words, but its orders have ${counted('words')}`);

    // An index keeps numbers from repeating, so they have no gap if there are as many as the counter gave out.
    const [given, count] = [lastInvoice - skippedInvoices, await countOf(rowsOf(scope, 'invoices').where('number', '>', 0))];
    if (count !== given) report(subject, `it gave out ${given} invoice numbers, but has ${count} invoices and credit notes`);
    const highest = await highestNumber(scope, 'invoices');
    if (highest > lastInvoice) report(subject, `it has invoice ${highest}, but its numbers end at ${lastInvoice}`);
  }
}

async function checkOfflineIds({ db, report }: Audit): Promise<void> {
  const doubled = await db
    .selectFrom('orders')
    .select(['storeId', 'offlineId'])
    .where('offlineId', 'is not', null)
    .groupBy(['storeId', 'offlineId'])
    .having(eb => eb.fn.countAll(), '>', 1)
    .execute();
  for (const { storeId, offlineId } of doubled) report(`Store ${storeId}`, `several orders have the offlineId ${offlineId}`);
}

async function checkBookings({ db, report }: Audit): Promise<void> {
  for (const service of await db.selectFrom('services').select(['id', 'name', 'capacity', 'bufferMin']).execute()) {
    const at = await overbookedAt(db, service);
    if (at) report(`Service "${service.name}" (${service.id})`, `confirmed bookings exceed its capacity of ${service.capacity} at ${at}`);
  }
}

/** A column such as `orderId` points to `orders`. They are read from the schema, so a new table is covered too. */
async function checkPointers({ db, report }: Audit): Promise<void> {
  const tables = (await db.introspection.getTables()).filter(table => table.columns.some(column => column.name === 'storeId'));
  for (const { name, columns } of tables) {
    for (const column of columns) {
      const target = tables.find(table => table.name === column.name.replace(/Id$/, 's') && table.name !== column.name);
      if (!target) continue;
      const pointer = sql.ref(`source.${column.name}`);
      const { rows } = await sql<{ storeId: string; id: string }>`
        select source."storeId", ${pointer} as id from ${sql.table(name)} as source
        left join ${sql.table(target.name)} as target on target.id = ${pointer} and target."storeId" = source."storeId"
        where ${pointer} is not null and target.id is null`.execute(db);
      for (const { storeId, id } of rows) report(`Store ${storeId}`, `a row of ${name} points outside the store, to ${column.name} ${id}`);
    }
  }
}

/** A stock move has no `storeId`. It is in its product's store. */
async function checkStockMoves({ db, report }: Audit): Promise<void> {
  const strays = await db
    .selectFrom('stockMoves')
    .innerJoin('products', 'products.id', 'productId')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select(['products.storeId', 'orderId'])
    .whereRef('orders.storeId', '!=', 'products.storeId')
    .execute();
  for (const { storeId, orderId } of strays) report(`Store ${storeId}`, `a stock move points outside the store, to orderId ${orderId}`);
}

export const STORE_CHECKS = [checkCounters, checkOfflineIds, checkBookings, checkPointers, checkStockMoves];
