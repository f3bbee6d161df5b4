import type { ShopInvoice } from '@storefront/core/contract/invoices';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { lessTaxes } from '@storefront/core/rules/money/tax';
import { hasReachedSeller } from '@storefront/core/rules/orders/orderFacts';
import { remainingValue } from '@storefront/core/rules/orders/orderMoney';
import type { Db } from '../../db/database';
import { passesFixedFilters } from '@storefront/core/rules/orders/orderLists';
import { pagesOf } from '../../db/lists';
import { toOrder } from '../../features/orders/queries';
import { columnsOf, ORDER_COUNTS } from '../../features/orders/orderColumns';
import { indexedWordsOf } from '../../features/orders/wordIndex';
import type { Tables } from '../../db/tables';
import { moneyCheckFor } from './checkBooks';
import type { Audit } from './ledgerChecks';
import { orderProblems } from './orderProblems';

type Row = Tables['orders'];

const PAGE = 500;

/** The store of each record that an order's JSON can name. */
async function storesOfRecords(db: Db): Promise<Map<string, string>> {
  const stores = new Map<string, string>();
  for (const table of ['products', 'services', 'coupons', 'giftCards'] as const) {
    for (const { id, storeId } of await db.selectFrom(table).select(['id', 'storeId']).execute()) stores.set(id, storeId);
  }
  return stores;
}

function* filingProblems(row: Row, order: ShopOrder, stores: Map<string, string>): Generator<string> {
  for (const [column, expected] of Object.entries(columnsOf(order))) {
    const filed = row[column as keyof Row];
    if (filed !== expected) yield `it is filed with ${column} ${filed}, not ${expected}`;
  }
  const isListed = row.position !== null;
  if (isListed !== hasReachedSeller(order)) yield `it is ${isListed ? 'in' : 'missing from'} the seller's lists`;
  for (const id of [order.couponId, order.giftCardId, ...order.lines.map(line => line.productId ?? line.serviceId)]) {
    if (id !== null && stores.get(id) !== row.storeId) yield `it points outside the store, to ${id}`;
  }
}

/** Reads the deliveries of a page of orders, and returns a check for each of those orders. */
async function deliveryCheckFor(db: Db, ids: string[]): Promise<(order: ShopOrder) => Generator<string>> {
  const deliveries = await db.selectFrom('deliveries').select(['id', 'orderId', 'status']).where('orderId', 'in', ids).execute();
  return function* (order) {
    const live = deliveries.filter(({ orderId, status }) => orderId === order.id && isLive(status));
    if (live.length !== Number(order.status === 'out_for_delivery')) yield `it is ${order.status} with ${live.length} live deliveries`;
    const latest = deliveries.find(({ id }) => id === order.delivery?.id);
    if (latest?.status !== order.delivery?.status) yield `it shows its delivery as ${order.delivery?.status}, not ${latest?.status}`;
  };
}

/** Reads the invoices of a page of orders, and returns a check for each of those orders. */
async function invoiceCheckFor(db: Db, ids: string[]): Promise<(order: ShopOrder) => Generator<string>> {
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

function count({ totals }: Audit, { storeId, position, searchText }: Row, order: ShopOrder): void {
  totals.add(order);
  const columns = columnsOf(order);
  if (!columns.tab) return;
  for (const [name, view] of ORDER_COUNTS) totals.counts.add(`${storeId} ${name}`, Number(passesFixedFilters(view, order)));
  totals.counts.add(`${storeId} lastPosition`, 1);
  totals.counts.add(`${storeId} words`, position ? indexedWordsOf(searchText).length : 0);
}

/** Reads every order once, a page at a time, and fills the totals that the other checks need. Returns how many there are. */
export async function checkOrders(audit: Audit): Promise<number> {
  const { db } = audit;
  const stores = await storesOfRecords(db);
  let orders = 0;
  for await (const rows of pagesOf(db.selectFrom('orders').selectAll(), ['id'], PAGE)) {
    const ids = rows.map(row => row.id);
    const checks = [await deliveryCheckFor(db, ids), await moneyCheckFor(db, ids), await invoiceCheckFor(db, ids)];
    orders += rows.length;
    for (const row of rows) {
      const report = (problem: string): void => audit.report(`Order #${row.number} (${row.id})`, problem);
      try {
        const order = toOrder(row);
        [...orderProblems(order), ...filingProblems(row, order, stores), ...checks.flatMap(check => [...check(order)])].forEach(report);
        count(audit, row, order);
      } catch (error) {
        if (!(error instanceof SyntaxError || error instanceof TypeError)) throw error;
        report('its record cannot be read');
      }
    }
  }
  return orders;
}
