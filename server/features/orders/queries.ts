import { sql, type SelectQueryBuilder } from 'kysely';
import type { ListQuery, Page } from '@storefront/core/contract/common';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { found } from '@storefront/core/rules/refusal';
import { hasReachedSeller, remainingQty, type OrderPlace } from '@storefront/core/rules/orders/orderFacts';
import { shortLines } from '@storefront/core/rules/orders/shortages';
import { TRANSITIONS } from '@storefront/core/rules/orders/transitions';
import type { Db } from '../../db/database';
import { matching, pageThrough } from '../../db/lists';
import { prepared } from '../../db/prepared';
import type { Tables } from '../../db/tables';
import { stockFor } from '../products/queries';
import type { StoreScope } from '../../store/storeWriter';

export type OrderRows = SelectQueryBuilder<Tables, 'orders', Pick<Tables['orders'], 'position' | 'record'>>;

export const toOrder = (row: { record: string }): ShopOrder => JSON.parse(row.record);

const recordById = prepared((db, id: string) => db.selectFrom('orders').select('record').where('id', '=', id));

/** Looks in every store, so the id must not be a caller's. */
export const findAnyOrder = async (db: Db, id: string): Promise<ShopOrder | undefined> => (await recordById(db, id)).map(toOrder)[0];

/** Any order of the store, even one that has not reached the seller. */
export async function findOrder({ db, storeId }: StoreScope, id: string): Promise<ShopOrder | undefined> {
  const order = await findAnyOrder(db, id);
  return order?.storeId === storeId ? order : undefined;
}

/** An order that the seller can see. */
export async function loadOrder(scope: StoreScope, id: string): Promise<ShopOrder> {
  const order = await findOrder(scope, id);
  return found(order && hasReachedSeller(order) ? order : undefined, 'order');
}

export async function loadBuyerOrder(db: Db, buyerId: string, id: string): Promise<ShopOrder> {
  return toOrder(
    found(await db.selectFrom('orders').select('record').where('id', '=', id).where('buyerId', '=', buyerId).executeTakeFirst(), 'order')
  );
}

/** Newest first, since an id starts with the time at which it was made. */
export function listBuyerOrders(db: Db, buyerId: string, query: ListQuery): Promise<Page<{ record: string }>> {
  const own = db.selectFrom('orders').select(['id as madeKey', 'record']).where('buyerId', '=', buyerId).where(matching(query.q));
  return pageThrough(db.selectFrom(own.as('own')).selectAll(), ['madeKey', 'desc'], query, row => row);
}

export const ordersIn = ({ db, storeId }: StoreScope, status: 'new' | 'accepted'): OrderRows =>
  db
    .selectFrom('orders')
    .select(['position', 'record'])
    .where('storeId', '=', storeId)
    .where('tab', '=', status === 'new' ? 'new' : 'in_progress')
    .where('status', '=', status);

/** The new orders that buyers placed, less those that the seller has confirmed. In a user's text the quotes would be escaped. */
export const buyersWaiting = (scope: StoreScope): OrderRows =>
  ordersIn(scope, 'new').where('buyerId', 'is not', null).where('record', 'not like', '%"confirmedAt":%');

export async function soonestScheduled({ db, storeId }: StoreScope): Promise<ShopOrder | undefined> {
  const waiting = db.selectFrom('orders').select('record').where('storeId', '=', storeId).where('tab', '=', 'scheduled');
  return (await waiting.where('dueKey', 'is not', null).orderBy('dueKey').limit(1).execute()).map(toOrder)[0];
}

export const flaggedOrders = ({ db, storeId }: StoreScope): OrderRows =>
  db.selectFrom('orders').select(['position', 'record']).where('storeId', '=', storeId).where('flagged', '=', sql.lit(1));

/** Delivery orders that can be sent. */
export const awaitingDriver = ({ db, storeId }: StoreScope): OrderRows =>
  db
    .selectFrom('orders')
    .select(['position', 'record'])
    .where('storeId', '=', storeId)
    .where('tab', '=', 'in_progress')
    .where('status', 'in', TRANSITIONS.requestDelivery.from)
    .where('fulfilment', '=', 'delivery');

const saleRecord = prepared((db, storeId: string, offlineId: string) =>
  db.selectFrom('orders').select('record').where('storeId', '=', storeId).where('offlineId', '=', offlineId)
);

export const findSale = async ({ db, storeId }: StoreScope, offlineId: string): Promise<ShopOrder | undefined> =>
  (await saleRecord(db, storeId, offlineId)).map(toOrder)[0];

/** Which of these till sales have an order. */
export async function recordedSales({ db, storeId }: StoreScope, offlineIds: string[]): Promise<string[]> {
  if (offlineIds.length === 0) return [];
  const rows = await db
    .selectFrom('orders')
    .select('offlineId')
    .where('storeId', '=', storeId)
    .where('offlineId', 'in', offlineIds)
    .execute();
  return rows.flatMap(row => row.offlineId ?? []);
}

/** Those of the orders that the seller can see, oldest first. */
export async function visibleOrderIds({ db, storeId }: StoreScope, ids: string[]): Promise<string[]> {
  const rows = await db.selectFrom('orders').select(['id', 'storeId', 'tab']).where('id', 'in', ids).orderBy('position').execute();
  return rows.filter(row => row.storeId === storeId && row.tab !== null).map(row => row.id);
}

export async function ordersById(scope: StoreScope, ids: string[]): Promise<ShopOrder[]> {
  return Promise.all((await visibleOrderIds(scope, ids)).map(id => loadOrder(scope, id)));
}

/** What is due on all of a store's fulfilled orders. */
export async function owedOnFulfilled({ db, storeId }: StoreScope): Promise<number> {
  const { owed } = await db
    .selectFrom('orders')
    .select(eb => eb.fn.sum<number | null>('owed').as('owed'))
    .where('storeId', '=', storeId)
    .where('owed', '>', sql.lit(0))
    .executeTakeFirstOrThrow();
  return owed ?? 0;
}

/** A customer's orders, for a change that has to reach them. Each is read only in the write that saves it. */
export async function* ordersOfCustomer(scope: StoreScope, customerId: string, tabs?: OrderPlace[]): AsyncGenerator<ShopOrder> {
  const rows = scope.db.selectFrom('orders').select('id').where('storeId', '=', scope.storeId).where('customerId', '=', customerId);
  for (const { id } of await (tabs ? rows.where('tab', 'in', tabs) : rows).execute()) yield found(await findOrder(scope, id), 'order');
}

/** A buyer's new orders that have something due, or that still wait for their card. */
export async function countUnansweredUnpaid({ db, storeId }: StoreScope, customerId: string, buyerId: string): Promise<number> {
  const { count } = await db
    .selectFrom('orders')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('storeId', '=', storeId)
    .where('customerId', '=', customerId)
    .where('buyerId', '=', buyerId)
    .where('status', '=', 'new')
    .where(eb => eb('unpaid', '=', 1).or('tab', 'is', null))
    .executeTakeFirstOrThrow();
  return count;
}

/** Counts orders that still wait for a card too. */
export async function countUnfinished({ db, storeId }: StoreScope): Promise<{ orders: number; refunds: number }> {
  const inStore = db.selectFrom('orders').where('storeId', '=', storeId);
  const { orders } = await inStore
    .select(eb => eb.fn.countAll<number>().as('orders'))
    .where(eb => eb.or([eb('tab', '=', 'new'), eb('tab', '=', 'scheduled'), eb('tab', '=', 'in_progress'), eb('tab', 'is', null)]))
    .where('status', 'in', TRANSITIONS.cancel.from)
    .executeTakeFirstOrThrow();
  const { refunds } = await inStore
    .select(eb => eb.fn.sum<number | null>('openRefunds').as('refunds'))
    .where('openRefunds', '>', sql.lit(0))
    .executeTakeFirstOrThrow();
  return { orders, refunds: refunds ?? 0 };
}

/** Adds to a new order what accepting it now would ask of stock. */
export async function withShortages(scope: StoreScope, order: ShopOrder): Promise<ShopOrder> {
  if (order.status !== 'new') return order;
  const stock = await stockFor(scope, order.lines);
  const needsStock = order.lines.some(line => line.productId && remainingQty(line) > 0 && stock.get(line.productId) !== Infinity);
  return { ...order, shortages: shortLines(order.lines, stock), needsStock };
}
