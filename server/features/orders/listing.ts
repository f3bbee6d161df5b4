import type { QueryOf, ReplyOf } from '@storefront/core/contract/endpoints';
import { isOldestFirst } from '@storefront/core/rules/orders/orderFacts';
import { searchTermsOf } from '@storefront/core/rules/text/search';
import { matching, pageThrough, readCursor } from '../../db/lists';
import { serializedList, type Serialized } from '../../http/serialized';
import { readCounters } from '../../store/counters';
import type { StoreScope } from '../../store/storeWriter';
import { markShortages, toOrder, type OrderRows } from './queries';
import { candidateRuns } from './wordIndex';

type OrderQuery = QueryOf<'GET /stores/:id/orders'>;
type Direction = 'asc' | 'desc';

function filtered(rows: OrderRows, query: OrderQuery): OrderRows {
  if (query.tab) rows = rows.where('tab', '=', query.tab);
  if (query.customerId) rows = rows.where('customerId', '=', query.customerId);
  if (query.attention) rows = rows.where('flagged', '=', 1);
  if (query.unpaid) rows = rows.where('unpaid', '=', 1);
  return rows;
}

/** The positions of a page of matches, and of one more if there is one. */
async function searchPositions(
  scope: StoreScope,
  rows: OrderRows,
  query: OrderQuery,
  direction: Direction,
  newest: number
): Promise<number[]> {
  const [start, end] = direction === 'asc' ? [0, newest] : [newest, 0];
  const from = query.cursor ? Math.max(0, Math.min(newest, Number(readCursor(query.cursor, 'position')))) : start;
  const matches = filtered(rows, query).clearSelect().select('position').where(matching(query.q));
  const positions: number[] = [];
  for await (const run of candidateRuns(scope, searchTermsOf(query.q ?? ''), from, end)) {
    const rest = { cursor: query.cursor, limit: query.limit + 1 - positions.length };
    const page = await pageThrough(matches.where('position', 'in', run), ['position', direction], rest, row => row.position ?? 0);
    if (positions.push(...page.items) > query.limit) break;
  }
  return positions;
}

export async function listOrders(scope: StoreScope, query: OrderQuery): Promise<Serialized<ReplyOf<'GET /stores/:id/orders'>>> {
  const { db, storeId } = scope;
  const counters = await readCounters(db, storeId);
  const direction = isOldestFirst(query) ? 'asc' : 'desc';
  const all = db.selectFrom('orders').select(['position', 'record']).where('storeId', '=', storeId);

  let rows = filtered(all, query).where('position', 'is not', null);
  if (searchTermsOf(query.q ?? '').length > 0) {
    // No order is at position 0, which keeps the list from being empty.
    rows = all.where('position', 'in', [0, ...(await searchPositions(scope, all, query, direction, counters.lastPosition))]);
  }
  const { items, nextCursor } = await pageThrough(rows.select('status'), ['position', direction], query, row => row);
  // Only a new order is shown with more than is stored.
  const waiting = new Map(items.filter(row => row.status === 'new').map(row => [row, toOrder(row)]));
  await markShortages(scope, [...waiting.values()]);
  const records = items.map(row => (waiting.has(row) ? JSON.stringify(waiting.get(row)) : row.record));
  const counts = { new: counters.new, in_progress: counters.in_progress, done: counters.done, cancelled: counters.cancelled };
  return serializedList(records, { nextCursor, counts, filterCounts: { attention: counters.attention, unpaid: counters.unpaid } });
}
