import { sql, type SelectQueryBuilder } from 'kysely';
import { DateTime } from 'luxon';
import type { Page } from '@storefront/core/contract/common';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import type { BookedMove, TakingsDays } from '@storefront/core/contract/takings';
import { readCursor, writeCursor } from '../../db/lists';
import type { Tables } from '../../db/tables';
import type { StoreScope } from '../../store/storeWriter';

/** Both ends are included. */
export type Span = [first: string, last: string];

// Later instants have a sign before their year, and would sort before all others.
const LAST_INSTANT = DateTime.utc(9999).endOf('year');

/** The first and last instants of some days on a store's calendar. */
export function spanOf({ from, to }: TakingsDays, zone: string): Span {
  const first = DateTime.fromISO(from, { zone });
  const last = DateTime.min(DateTime.fromISO(to, { zone }).endOf('day'), LAST_INSTANT);
  return [first.toJSDate().toISOString(), last.toJSDate().toISOString()];
}

export const movesIn = ({ db, storeId }: StoreScope, [first, last]: Span): SelectQueryBuilder<Tables, 'moneyMoves', object> =>
  db.selectFrom('moneyMoves').where('moneyMoves.storeId', '=', storeId).where('at', '>=', first).where('at', '<=', last);

type MoveQuery = Omit<QueryOf<'GET /stores/:id/takings/moves'>, 'from' | 'to'>;

/** One page of the ledger, in the order of its key, with what each move was for. */
export async function pageOfMoves(scope: StoreScope, span: Span, query: MoveQuery, direction: 'asc' | 'desc'): Promise<Page<BookedMove>> {
  const { kind, tender, cursor, limit } = query;
  const [, at, id] = (cursor && /^(\S*) (.*)$/s.exec(String(readCursor(cursor, 'moveKey')))) || [];
  // The cursor narrows the span too, so that no page reads the ones before it.
  let moves = movesIn(scope, direction === 'asc' ? [at ?? span[0], span[1]] : [span[0], at && at < span[1] ? at : span[1]]);
  if (at) moves = moves.where(sql`(at, "moneyMoves".id)`, direction === 'asc' ? '>' : '<', sql`(${at}, ${id})`);
  if (kind) moves = moves.where('kind', 'in', kind === 'received' ? ['received', 'giftCardSold'] : [kind]);
  if (tender) moves = moves.where('tender', '=', tender);

  const rows = await moves
    .leftJoin('orders', 'orders.id', 'orderId')
    .leftJoin('giftCards', 'giftCards.id', 'giftCardId')
    .leftJoin('customers', join => join.on('customers.id', '=', eb => eb.fn.coalesce('orders.customerId', 'giftCards.customerId')))
    .select([
      'moneyMoves.id',
      'at',
      'kind',
      'tender',
      'amount',
      'orderId',
      'number as orderNumber',
      'giftCardId',
      'code',
      'name as customerName',
    ])
    .orderBy('at', direction)
    .orderBy('moneyMoves.id', direction)
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(({ code, ...move }) => ({ ...move, giftCardEnding: code?.slice(-4) ?? null })),
    nextCursor: last ? writeCursor('moveKey', `${last.at} ${last.id}`) : null,
  };
}
