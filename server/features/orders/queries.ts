import type { QueryOf, ReplyOf } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { found } from '@storefront/core/rules/refusal';
import { shortLines } from '@storefront/core/rules/shortages';
import type { Db } from '../../db/database';
import { matching, pageThrough } from '../../db/lists';
import { stockFor } from '../products/queries';
import { readCounters } from '../stores/counters';
import type { StoreScope } from '../stores/storeWriter';

export const toOrder = (row: { record: string }): ShopOrder => JSON.parse(row.record);

/** Any order of the store, even one that has not reached the seller. */
export async function findOrder({ db, storeId }: StoreScope, id: string): Promise<ShopOrder | undefined> {
  const row = await db.selectFrom('orders').select('record').where('id', '=', id).where('storeId', '=', storeId).executeTakeFirst();
  return row && toOrder(row);
}

/** An order that the seller can see. */
export async function loadOrder(scope: StoreScope, id: string): Promise<ShopOrder> {
  const order = await findOrder(scope, id);
  return found(order?.unseen ? undefined : order, 'order');
}

export async function loadBuyerOrder(db: Db, buyerId: string, id: string): Promise<ShopOrder> {
  return toOrder(
    found(await db.selectFrom('orders').select('record').where('id', '=', id).where('buyerId', '=', buyerId).executeTakeFirst(), 'order')
  );
}

/** Adds to each new order the lines that stock cannot cover now. */
async function markShortages(scope: StoreScope, orders: ShopOrder[]): Promise<void> {
  const waiting = orders.filter(order => order.status === 'new');
  const stock = await stockFor(
    scope,
    waiting.flatMap(order => order.lines)
  );
  for (const order of waiting) order.shortages = shortLines(order.lines, stock);
}

export async function withShortages(scope: StoreScope, order: ShopOrder): Promise<ShopOrder> {
  const shown = { ...order };
  await markShortages(scope, [shown]);
  return shown;
}

export async function listOrders(scope: StoreScope, query: QueryOf<'GET /stores/:id/orders'>): Promise<ReplyOf<'GET /stores/:id/orders'>> {
  const { db, storeId } = scope;
  let rows = db
    .selectFrom('orders')
    .select(['position', 'record'])
    .where('storeId', '=', storeId)
    .where('position', '>', 0)
    .where(matching(query.q));
  if (query.tab) rows = rows.where('tab', '=', query.tab);
  if (query.customerId) rows = rows.where('customerId', '=', query.customerId);
  if (query.attention) rows = rows.where('flagged', '=', 1);
  if (query.unpaid) rows = rows.where('unpaid', '=', 1);
  const isQueue = query.tab === 'new' || query.tab === 'in_progress';
  const page = await pageThrough(rows, ['position', isQueue ? 'asc' : 'desc'], query, toOrder);
  await markShortages(scope, page.items);
  const counters = await readCounters(db, storeId);
  const counts = { new: counters.new, in_progress: counters.in_progress, done: counters.done, cancelled: counters.cancelled };
  return { ...page, counts, filterCounts: { attention: counters.attention, unpaid: counters.unpaid } };
}
