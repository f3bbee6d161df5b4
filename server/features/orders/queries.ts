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
import { countOf, rowsOf, totalOf } from '../../store/records';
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

export const ordersWith = (scope: StoreScope, values?: Partial<Tables['orders']>): OrderRows =>
  rowsOf(scope, 'orders', values).select(['position', 'record']);

export const ordersIn = (scope: StoreScope, status: 'new' | 'accepted'): OrderRows =>
  ordersWith(scope, { tab: status === 'new' ? 'new' : 'in_progress', status });

/** The new orders that buyers placed, less those that the seller has confirmed. In a user's text the quotes would be escaped. */
export const buyersWaiting = (scope: StoreScope): OrderRows =>
  ordersIn(scope, 'new').where('buyerId', 'is not', null).where('record', 'not like', '%"confirmedAt":%');

export async function soonestScheduled(scope: StoreScope): Promise<ShopOrder | undefined> {
  const waiting = ordersWith(scope, { tab: 'scheduled' });
  return (await waiting.where('dueKey', 'is not', null).orderBy('dueKey').limit(1).execute()).map(toOrder)[0];
}

export const flaggedOrders = (scope: StoreScope): OrderRows => ordersWith(scope).where('flagged', '=', sql.lit(1));

/** Delivery orders that can be sent. */
export const awaitingDriver = (scope: StoreScope): OrderRows =>
  ordersWith(scope, { tab: 'in_progress', fulfilment: 'delivery' }).where('status', 'in', TRANSITIONS.requestDelivery.from);

const saleRecord = prepared((db, storeId: string, offlineId: string) =>
  db.selectFrom('orders').select('record').where('storeId', '=', storeId).where('offlineId', '=', offlineId)
);

export const findSale = async ({ db, storeId }: StoreScope, offlineId: string): Promise<ShopOrder | undefined> =>
  (await saleRecord(db, storeId, offlineId)).map(toOrder)[0];

/** Which of these till sales have an order. */
export async function recordedSales(scope: StoreScope, offlineIds: string[]): Promise<string[]> {
  if (offlineIds.length === 0) return [];
  const rows = await rowsOf(scope, 'orders').select('offlineId').where('offlineId', 'in', offlineIds).execute();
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
export const owedOnFulfilled = (scope: StoreScope): Promise<number> => totalOf(ordersWith(scope).where('owed', '>', sql.lit(0)), 'owed');

/** A customer's orders, for a change that has to reach them. Each is read only in the write that saves it. */
export async function* ordersOfCustomer(scope: StoreScope, customerId: string, tabs?: OrderPlace[]): AsyncGenerator<ShopOrder> {
  const rows = rowsOf(scope, 'orders', { customerId }).select('id');
  for (const { id } of await (tabs ? rows.where('tab', 'in', tabs) : rows).execute()) yield found(await findOrder(scope, id), 'order');
}

/** A buyer's new orders that have something due, or that still wait for their card. */
export const countUnansweredUnpaid = (scope: StoreScope, customerId: string, buyerId: string): Promise<number> =>
  countOf(ordersWith(scope, { customerId, buyerId, status: 'new' }).where(eb => eb('unpaid', '=', 1).or('tab', 'is', null)));

/** Counts orders that still wait for a card too. */
export async function countUnfinished(scope: StoreScope): Promise<{ orders: number; refunds: number }> {
  const open = ordersWith(scope)
    .where(eb => eb.or([eb('tab', '=', 'new'), eb('tab', '=', 'scheduled'), eb('tab', '=', 'in_progress'), eb('tab', 'is', null)]))
    .where('status', 'in', TRANSITIONS.cancel.from);
  return { orders: await countOf(open), refunds: await totalOf(ordersWith(scope).where('openRefunds', '>', sql.lit(0)), 'openRefunds') };
}

/** Adds to a new order what accepting it now would ask of stock. */
export async function withShortages(scope: StoreScope, order: ShopOrder): Promise<ShopOrder> {
  if (order.status !== 'new') return order;
  const stock = await stockFor(scope, order.lines);
  const needsStock = order.lines.some(line => line.productId && remainingQty(line) > 0 && stock.get(line.productId) !== Infinity);
  return { ...order, shortages: shortLines(order.lines, stock), needsStock };
}
