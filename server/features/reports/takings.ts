import type { QueryOf } from '@storefront/core/contract/endpoints';
import type { Takings } from '@storefront/core/contract/takings';
import { DateTime } from 'luxon';
import type { StoreScope } from '../../store/storeWriter';
import { owedOnFulfilled } from '../orders/queries';
import { loadStore } from '../stores/queries';

type Days = QueryOf<'GET /stores/:id/takings'>;

// Later instants have a sign before their year, and would sort before all others.
const LAST_INSTANT = DateTime.utc(9999).endOf('year');

/** The first and last instants of some days on a store's calendar. */
function spanOf({ from, to }: Days, zone: string): [first: string, last: string] {
  const first = DateTime.fromISO(from, { zone });
  const last = DateTime.min(DateTime.fromISO(to, { zone }).endOf('day'), LAST_INSTANT);
  return [first.toJSDate().toISOString(), last.toJSDate().toISOString()];
}

export async function readTakings(scope: StoreScope, days: Days): Promise<Takings> {
  const [first, last] = spanOf(days, (await loadStore(scope)).timeZone);
  const sums = await scope.db
    .selectFrom('moneyMoves')
    .select(eb => ['kind', 'tender', eb.fn.sum<number>('amount').as('amount')])
    .where('storeId', '=', scope.storeId)
    .where('at', '>=', first)
    .where('at', '<=', last)
    .groupBy(['kind', 'tender'])
    .execute();
  const nothing = { cash: 0, card: 0, transfer: 0, giftCard: 0 };
  const takings = { sales: 0, received: { ...nothing }, returned: { ...nothing }, giftCardsSold: 0, owed: await owedOnFulfilled(scope) };
  for (const { kind, tender, amount } of sums) {
    if (kind === 'sale') takings.sales += amount;
    if (kind === 'giftCardSold') takings.giftCardsSold += amount;
    if (tender) takings[kind === 'returned' ? 'returned' : 'received'][tender] += amount;
  }
  return takings;
}
