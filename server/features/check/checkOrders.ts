import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { Db } from '../../db/database';
import { toOrder } from '../orders/queries';
import { filingOf } from '../orders/saveOrder';
import type { OrderTables } from '../orders/tables';
import type { Audit } from './ledgerChecks';
import { orderProblems } from './orderProblems';

type Row = OrderTables['orders'];

const PAGE = 500;
const COPIED = ['id', 'storeId', 'number', 'status', 'customerId', 'buyerId', 'offlineId', 'tab', 'flagged', 'unpaid'] as const;

async function* everyRow(db: Db): AsyncGenerator<Row> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: Row[] = await db.selectFrom('orders').selectAll().where('id', '>', after).orderBy('id').limit(PAGE).execute();
    yield* rows;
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
  const expected = { ...order, ...filingOf(order) };
  for (const column of COPIED) {
    if (row[column] !== expected[column]) yield `it is filed with ${column} ${row[column]}, not ${expected[column]}`;
  }
  if ((row.position === null) !== order.unseen) yield `it is ${order.unseen ? 'in' : 'missing from'} the seller's lists`;
  for (const id of [order.couponId, order.giftCardId, ...order.lines.map(line => line.productId ?? line.serviceId)]) {
    if (id !== null && stores.get(id) !== row.storeId) yield `it points outside the store, to ${id}`;
  }
}

function count({ totals }: Audit, { storeId, position, searchText }: Row, order: ShopOrder): void {
  totals.add(order);
  const { tab, flagged, unpaid } = filingOf(order);
  if (!tab) return;
  const words = position ? searchText.split(' ').filter(Boolean).length : 0;
  for (const [name, amount] of Object.entries({ [tab]: 1, attention: flagged, unpaid, lastPosition: 1, words })) {
    totals.counts.add(`${storeId} ${name}`, amount);
  }
}

/** Reads every order once, a page at a time, and fills the totals that the other checks need. Returns how many there are. */
export async function checkOrders(audit: Audit): Promise<number> {
  const stores = await storesOfRecords(audit.db);
  let orders = 0;
  for await (const row of everyRow(audit.db)) {
    const subject = `Order #${row.number} (${row.id})`;
    orders++;
    try {
      const order = toOrder(row);
      for (const problem of [...orderProblems(order), ...filingProblems(row, order, stores)]) audit.report(subject, problem);
      count(audit, row, order);
    } catch (error) {
      if (!(error instanceof SyntaxError || error instanceof TypeError)) throw error;
      audit.report(subject, 'its record cannot be read');
    }
  }
  return orders;
}
