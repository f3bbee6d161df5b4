import { sql } from 'kysely';
import type { Page } from '@storefront/core/contract/common';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import type { BookedMove } from '@storefront/core/contract/takings';
import { readCursor, writeCursor } from '../../db/lists';
import { isOfStore } from '../../store/storeNumber';
import type { StoreScope } from '../../store/storeWriter';
import { toMove } from '../books/ledger';
import { totalsIn } from './takings';

/** One page of the ledger, in the order of its key, with what each move was for. */
export async function pageOfMoves(
  scope: StoreScope,
  { kind, tender, bookedLater, cursor, limit, ...days }: QueryOf<'GET /stores/:id/takings/moves'>,
  direction: 'asc' | 'desc'
): Promise<Page<BookedMove>> {
  const [, day, atMs, seq] = (cursor && /^(\S*) (-?\d{1,15}) (\d{1,15})$/.exec(String(readCursor(cursor, 'moveKey')))) || [];
  const [key, last] = [sql`(day, "atMs", seq)`, sql`(${day}, ${Number(atMs)}, ${Number(seq)})`];
  let moves = scope.db.selectFrom('moneyLedger').where(isOfStore(scope.storeId));
  // The cursor takes the place of one end of the days, so that no page reads the ones before it.
  moves = day && direction === 'asc' ? moves.where(key, '>', last) : moves.where('day', '>=', days.from);
  moves = day && direction === 'desc' && day <= days.to ? moves.where(key, '<', last) : moves.where('day', '<=', days.to);
  if (kind === 'received') moves = moves.where('kind', '!=', 'returned').where('tender', 'is not', null);
  else if (kind) moves = moves.where('kind', '=', kind);
  if (tender) moves = moves.where('tender', '=', tender);
  if (bookedLater !== undefined) moves = moves.where(sql`coalesce(substr("bookedLocal", 1, 10), day)`, bookedLater ? '>' : '<=', days.to);
  // The totals tell which days have such moves, so that looking for a rare one does not read a year's rows.
  const totals = totalsIn(scope, days).select('day');
  const ofKind = totals.where(eb => eb.and({ figure: kind, part: kind === 'giftCardSold' ? '' : tender }));
  if (bookedLater) moves = moves.where('day', 'in', totals.where('figure', '=', 'bookedOn').where('part', '>', days.to));
  else if (kind || tender) moves = moves.where('day', 'in', ofKind);

  const rows = await moves
    .leftJoin('orders', join => join.on('orders.storeId', '=', scope.storeId).onRef('number', '=', 'orderNumber'))
    .leftJoin('giftCards', 'giftCards.id', 'giftCardId')
    .leftJoin('customers', join => join.on('customers.id', '=', eb => eb.fn.coalesce('orders.customerId', 'giftCards.customerId')))
    .selectAll('moneyLedger')
    .select(['orders.id as orderId', 'code', 'name'])
    .orderBy('day', direction)
    .orderBy('atMs', direction)
    .orderBy('seq', direction)
    .limit(limit + 1)
    .execute();
  const end = rows.length > limit ? rows[limit - 1] : undefined;
  const items = rows.slice(0, limit).map(row => ({
    id: String(row.seq),
    ...toMove(row),
    day: row.day,
    time: row.time,
    bookedAt: new Date(row.bookedMs).toISOString(),
    bookedLocal: row.bookedLocal ?? `${row.day} ${row.time}`,
    isReversal: row.isReversal === 1,
    orderId: row.orderId,
    orderNumber: row.orderNumber,
    giftCardId: row.giftCardId,
    giftCardEnding: row.code?.slice(-4) ?? null,
    customerName: row.name,
  }));
  return { items, nextCursor: end ? writeCursor('moveKey', `${end.day} ${end.atMs} ${end.seq}`) : null };
}
