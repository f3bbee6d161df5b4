import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { hasReachedSeller } from '@storefront/core/rules/orders/orderFacts';
import type { Db } from '../../db/database';
import { passesFixedFilters } from '@storefront/core/rules/orders/orderLists';
import { toOrder } from '../../features/orders/queries';
import { columnsOf, ORDER_COUNTS } from '../../features/orders/orderColumns';
import { indexedWordsOf } from '../../features/orders/wordIndex';
import type { Tables } from '../../db/tables';
import { moneyCheckFor } from './checkBooks';
import { invoiceCheckFor } from './invoiceChecks';
import type { Audit } from './ledgerChecks';
import { orderProblems } from './orderProblems';

type Row = Tables['orders'];

const PAGE = 500;

async function* pagesOfOrders(db: Db): AsyncGenerator<Row[]> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: Row[] = await db.selectFrom('orders').selectAll().where('id', '>', after).orderBy('id').limit(PAGE).execute();
    if (rows.length > 0) yield rows;
    after = rows.at(-1)?.id;
  }
}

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
async function deliveryCheckFor(db: Db, rows: Row[]): Promise<(order: ShopOrder) => Generator<string>> {
  const ids = rows.map(row => row.id);
  const deliveries = await db.selectFrom('deliveries').select(['id', 'orderId', 'status']).where('orderId', 'in', ids).execute();
  return function* (order) {
    const live = deliveries.filter(({ orderId, status }) => orderId === order.id && isLive(status));
    if (live.length !== Number(order.status === 'out_for_delivery')) yield `it is ${order.status} with ${live.length} live deliveries`;
    const latest = deliveries.find(({ id }) => id === order.delivery?.id);
    if (latest?.status !== order.delivery?.status) yield `it shows its delivery as ${order.delivery?.status}, not ${latest?.status}`;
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
  const stores = await storesOfRecords(audit.db);
  let orders = 0;
  for await (const rows of pagesOfOrders(audit.db)) {
    const deliveryProblems = await deliveryCheckFor(audit.db, rows);
    const ledgerProblems = await moneyCheckFor(audit.db, rows);
    const invoiceProblems = await invoiceCheckFor(audit.db, rows);
    orders += rows.length;
    for (const row of rows) {
      const report = (problem: string): void => audit.report(`Order #${row.number} (${row.id})`, problem);
      try {
        const order = toOrder(row);
        [
          ...orderProblems(order),
          ...filingProblems(row, order, stores),
          ...deliveryProblems(order),
          ...ledgerProblems(order),
          ...invoiceProblems(order),
        ].forEach(report);
        count(audit, row, order);
      } catch (error) {
        if (!(error instanceof SyntaxError || error instanceof TypeError)) throw error;
        report('its record cannot be read');
      }
    }
  }
  return orders;
}
