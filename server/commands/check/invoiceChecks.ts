import type { ShopInvoice } from '@storefront/core/contract/invoices';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { lessTaxes } from '@storefront/core/rules/money/tax';
import { remainingValue } from '@storefront/core/rules/orders/orderMoney';
import type { Db } from '../../db/database';
import type { Counters } from '../../store/counters';
import type { Audit } from './ledgerChecks';

/** An index keeps numbers from repeating, so they have no gap if there are as many as the counter gave out. */
export async function checkInvoiceNumbers({ db, report }: Audit): Promise<void> {
  for (const { storeId, counters } of await db.selectFrom('storeCounters').selectAll().execute()) {
    const { lastInvoice = 0, skippedInvoices = 0 }: Counters = JSON.parse(counters);
    const { count, highest } = await db
      .selectFrom('invoices')
      .select(eb => [eb.fn.countAll<number>().as('count'), eb.fn.max('number').as('highest')])
      .where('storeId', '=', storeId)
      .where('number', '>', 0)
      .executeTakeFirstOrThrow();
    const given = lastInvoice - skippedInvoices;
    if (count !== given) report(`Store ${storeId}`, `it gave out ${given} invoice numbers, but has ${count} invoices and credit notes`);
    if (highest > lastInvoice) report(`Store ${storeId}`, `it has invoice ${highest}, but its numbers end at ${lastInvoice}`);
  }
}

/** Reads the invoices of a page of orders, and returns a check for each of those orders. */
export async function invoiceCheckFor(db: Db, orders: { id: string }[]): Promise<(order: ShopOrder) => Generator<string>> {
  const ids = orders.map(order => order.id);
  const rows = await db.selectFrom('invoices').select(['orderId', 'record']).where('orderId', 'in', ids).orderBy('number').execute();
  return function* (order) {
    const all = rows.flatMap(({ orderId, record }): ShopInvoice[] => (orderId === order.id ? [JSON.parse(record)] : []));
    const first = all.findLast(invoice => invoice.corrects === null)?.number;
    if (first !== order.invoiceNumber) yield `it names invoice ${order.invoiceNumber} as its first, not ${first}`;
    if (all.length === 0) return;
    const [billed, credited] = [all.filter(({ kind }) => kind === 'invoice'), all.filter(({ kind }) => kind === 'credit_note')];
    const total = sumOf(billed, invoice => invoice.total) - sumOf(credited, note => note.total);
    if (total !== remainingValue(order)) yield `its invoices less its credit notes come to ${total}, not ${remainingValue(order)}`;
    const taxesOf = (invoices: ShopInvoice[]): ShopInvoice['taxes'] => invoices.flatMap(invoice => invoice.taxes);
    for (const { percent, base, tax } of lessTaxes(taxesOf(billed), [...taxesOf(credited), ...order.taxes])) {
      yield `at ${percent}%, its invoices less its credit notes are off by ${base} in base and ${tax} in tax`;
    }
  };
}
