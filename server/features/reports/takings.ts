import { setImmediate as nextTurn } from 'node:timers/promises';
import { DateTime } from 'luxon';
import type { BookedMove, SalesChart, Takings, TakingsDays } from '@storefront/core/contract/takings';
import type { StoreScope } from '../../store/storeWriter';
import { DAY, later } from '../../time';
import { owedOnFulfilled } from '../orders/queries';
import { loadStore } from '../stores/queries';
import { movesIn, spanOf, type Span } from './moneyMoves';

const MOVES_AT_ONCE = 5000;
const MOST_DAY_BARS = 62;
const BAR_NAMES = { hour: 'HH', day: 'yyyy-MM-dd', month: 'yyyy-MM' };

type MoveSum = Pick<BookedMove, 'kind' | 'tender' | 'amount'>;

/** Adds up a span in slices, between which other requests get their turn. */
async function sumsIn(scope: StoreScope, [first, last]: Span): Promise<MoveSum[]> {
  const cut = await movesIn(scope, [first, last]).select('at').orderBy('at').limit(1).offset(MOVES_AT_ONCE).executeTakeFirst();
  const sums = await movesIn(scope, [first, cut?.at ?? last])
    .select(eb => ['kind', 'tender', eb.fn.sum<number>('amount').as('amount')])
    .groupBy(['kind', 'tender'])
    .execute();
  if (!cut) return sums;
  await nextTurn();
  return [...sums, ...(await sumsIn(scope, [later(cut.at, 1), last]))];
}

export async function readTakings(scope: StoreScope, days: TakingsDays): Promise<Takings> {
  const sums = await sumsIn(scope, spanOf(days, (await loadStore(scope)).timeZone));
  const nothing = { cash: 0, card: 0, transfer: 0, giftCard: 0 };
  const takings = { sales: 0, received: { ...nothing }, returned: { ...nothing }, giftCardsSold: 0, owed: await owedOnFulfilled(scope) };
  for (const { kind, tender, amount } of sums) {
    if (kind === 'sale') takings.sales += amount;
    if (kind === 'giftCardSold') takings.giftCardsSold += amount;
    if (tender) takings[kind === 'returned' ? 'returned' : 'received'][tender] += amount;
  }
  return takings;
}

export async function readSalesChart(scope: StoreScope, days: TakingsDays): Promise<SalesChart> {
  const { timeZone: zone } = await loadStore(scope);
  const [first, last] = spanOf(days, zone);
  const dayCount = (Date.parse(days.to) - Date.parse(days.from)) / DAY + 1;
  const unit = dayCount === 1 ? 'hour' : dayCount <= MOST_DAY_BARS ? 'day' : 'month';
  const quarters = await scope.db
    .selectFrom('salesByQuarterHour')
    .select(['startMs', 'amount'])
    .where('storeId', '=', scope.storeId)
    .where(eb => eb.between('startMs', Date.parse(first), Date.parse(last)))
    .orderBy('startMs')
    .execute();

  const sales: SalesChart['sales'] = {};
  // Working out a local time is slow, so it is done once for each bar.
  let bar = { name: '', endMs: -Infinity };
  for (const { startMs, amount } of quarters) {
    if (startMs > bar.endMs) {
      const local = DateTime.fromMillis(startMs, { zone, locale: 'en-US' });
      bar = { name: local.toFormat(BAR_NAMES[unit]), endMs: local.endOf(unit).toMillis() };
    }
    sales[bar.name] = (sales[bar.name] ?? 0) + amount;
  }
  return { unit, sales };
}
