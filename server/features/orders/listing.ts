import { sql, type Expression } from 'kysely';
import type { Page } from '@storefront/core/contract/common';
import type { QueryOf, ReplyOf } from '@storefront/core/contract/endpoints';
import { orderTab, type OrderStatus, type ShopOrder } from '@storefront/core/contract/orderRecord';
import type { OrderPlace } from '@storefront/core/rules/orders/orderFacts';
import { listOrderOf, type ListOrder } from '@storefront/core/rules/orders/orderLists';
import { searchTermsOf } from '@storefront/core/rules/text/search';
import { matching, pageThrough, readCursor } from '../../db/lists';
import { StoredJson } from '../../http/sendJson';
import { readCounters } from '../../store/counters';
import type { StoreScope } from '../../store/storeWriter';
import { mapInSlices } from '../../timeSlices';
import { keptCustomerId } from '../customers/queries';
import { dueIn, dueSpan } from './dueOrders';
import { jsonOfColumns } from './orderColumns';
import { toOrder, withShortages, type OrderRows } from './queries';
import { candidateRuns } from './wordIndex';

type OrderQuery = QueryOf<'GET /stores/:id/orders'>;

const SORT_COLUMNS = { arrival: 'position', due: 'dueKey', finish: 'finishKey' } as const;
const TABS_OF: Record<OrderStatus, OrderPlace[]> = {
  new: ['new', 'scheduled'],
  accepted: ['in_progress'],
  ready: ['in_progress'],
  out_for_delivery: ['in_progress'],
  fulfilled: ['done'],
  rejected: ['cancelled'],
  cancelled: ['cancelled'],
  refunded: ['done', 'cancelled'],
};

/** Most indexes start with the tab, so a query that names none is given those that its orders can be in. */
function tabsFor({ tab, status, day, sort, late, scheduled, withScheduled }: OrderQuery): OrderPlace[] | undefined {
  if (tab) return withScheduled ? [tab, 'scheduled'] : [tab];
  if (late || scheduled) return undefined;
  if (status) return TABS_OF[status];
  return (day ?? sort) ? [...orderTab.options, 'scheduled'] : undefined;
}

function filtered(rows: OrderRows, query: OrderQuery, now: string): OrderRows {
  const tabs = tabsFor(query);
  if (tabs) rows = rows.where('tab', 'in', tabs);
  if (query.scheduled !== undefined) rows = rows.where('tab', query.scheduled ? '=' : '!=', 'scheduled');
  if (query.status) rows = rows.where('status', '=', query.status);
  if (query.fulfilment) rows = rows.where('fulfilment', '=', query.fulfilment);
  if (query.late) rows = rows.where('lateKey', '<', now);
  if (query.customerId) rows = rows.where('customerId', '=', keptCustomerId(query.customerId));
  if (query.attention) rows = rows.where('flagged', '=', sql.lit(1));
  if (query.unpaid) rows = rows.where('unpaid', '=', sql.lit(1));
  if (query.owed !== undefined) rows = rows.where('owed', query.owed ? '>' : '=', 0);
  return rows;
}

/** The positions of a page of matches, and of one more if there is one. */
async function searchPositions(
  scope: StoreScope,
  rows: OrderRows,
  query: OrderQuery,
  direction: ListOrder['direction'],
  newest: number
): Promise<number[]> {
  const [start, end] = direction === 'asc' ? [0, newest] : [newest, 0];
  const from = query.cursor ? Math.max(0, Math.min(newest, Number(readCursor(query.cursor, 'position')))) : start;
  const matches = rows.clearSelect().select('position').where(matching(query.q));
  const positions: number[] = [];
  for await (const run of candidateRuns(scope, searchTermsOf(query.q ?? ''), from, end)) {
    const rest = { cursor: query.cursor, limit: query.limit + 1 - positions.length };
    const page = await pageThrough(matches.where('position', 'in', run), ['position', direction], rest, row => row.position ?? 0);
    if (positions.push(...page.items) > query.limit) break;
  }
  return positions;
}

/** The index of words runs by position, so a search in any other order needs every match. */
async function allMatches(scope: StoreScope, rows: OrderRows, q: string, newest: number): Promise<OrderRows> {
  const runs: Expression<number>[] = [];
  for await (const run of candidateRuns(scope, searchTermsOf(q), 0, newest)) runs.push(run);
  return rows.where(eb => eb.or(runs.map(run => eb('position', 'in', run)))).where(matching(q));
}

/** "#1028" means that order alone, and no phone number or street. With no such order, it is searched for as any text is. */
async function orderNamedIn(rows: OrderRows, q = ''): Promise<OrderRows | undefined> {
  const digits = /^#\s*(\d{1,9})$/.exec(q.normalize('NFKC').trim())?.[1];
  const named = digits ? rows.where('number', '=', Number(digits)) : undefined;
  return (await named?.executeTakeFirst()) && named;
}

async function pageOf(scope: StoreScope, rows: OrderRows, query: OrderQuery): Promise<Page<Partial<ShopOrder> | StoredJson>> {
  const { by, direction } = listOrderOf(query);
  const column = query.late ? 'lateKey' : SORT_COLUMNS[by];
  const sorted = rows.clearSelect().select(column).where(column, 'is not', null);
  const fields = query.fields?.length ? [...new Set(['id', ...query.fields])] : undefined;
  const json = fields && jsonOfColumns(fields);
  if (json) return pageThrough(sorted.select(json.as('json')), [column, direction], query, row => new StoredJson(row.json));
  const { items, nextCursor } = await pageThrough(sorted.select(['status', 'record']), [column, direction], query, row => row);
  const showsStock = !fields || fields.includes('shortages') || fields.includes('needsStock');
  const orders = await mapInSlices(items, async row => {
    // Only a new order has more to show than its record holds.
    if (!fields && row.status !== 'new') return new StoredJson(row.record);
    const order = showsStock ? await withShortages(scope, toOrder(row)) : toOrder(row);
    return fields ? Object.fromEntries(fields.map(field => [field, order[field as keyof ShopOrder]])) : order;
  });
  return { items: orders, nextCursor };
}

export async function listOrders(scope: StoreScope, query: OrderQuery, now: string): Promise<ReplyOf<'GET /stores/:id/orders'>> {
  const { db, storeId } = scope;
  const counters = await readCounters(db, storeId);
  const { by, direction } = listOrderOf(query);
  const all = db.selectFrom('orders').select(['position', 'record']).where('storeId', '=', storeId);

  const span = await dueSpan(scope, query.day, now);
  let rows = dueIn(filtered(all, query, now), span);
  // A single day has few orders, so finding and then sorting them beats a walk through all orders as they arrived.
  if (span?.[0] && by === 'arrival') rows = all.where('position', 'in', rows.clearSelect().select('position'));
  const named = await orderNamedIn(rows, query.q);
  if (named) rows = named;
  else if (query.q && searchTermsOf(query.q).length > 0) {
    rows =
      by === 'arrival'
        ? // No order is at position 0, which keeps the list from being empty.
          all.where('position', 'in', [0, ...(await searchPositions(scope, rows, query, direction, counters.lastPosition))])
        : await allMatches(scope, rows, query.q, counters.lastPosition);
  }
  const { items, nextCursor } = await pageOf(scope, rows, query);
  const counts = { new: counters.new, in_progress: counters.in_progress, done: counters.done, cancelled: counters.cancelled };
  return {
    // The contract's type is that of the whole order, which is what a caller gets who names no fields.
    items: items as ShopOrder[],
    nextCursor,
    counts,
    filterCounts: { attention: counters.attention, unpaid: counters.unpaid, owed: counters.owed, scheduled: counters.scheduled },
  };
}
