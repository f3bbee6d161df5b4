import { sql, type SelectQueryBuilder } from 'kysely';
import type { SalesChart, Takings, TakingsDays } from '@storefront/core/contract/takings';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { daysBetween } from '@storefront/core/rules/time/days';
import type { Tables } from '../../db/tables';
import { isOfStore } from '../../store/storeNumber';
import type { StoreScope } from '../../store/storeWriter';
import { owedOnFulfilled } from '../orders/queries';

const MOST_DAY_BARS = 62;
const SUM = sql<number>`sum(amount)`.as('amount');

export const totalsIn = ({ db, storeId }: StoreScope, { from, to }: TakingsDays): SelectQueryBuilder<Tables, 'dayTotals', object> =>
  db.selectFrom('dayTotals').where(isOfStore(storeId)).where('day', '>=', from).where('day', '<=', to);

/** The percents that some days have rows at, highest first. */
export async function percentsIn(scope: StoreScope, days: TakingsDays): Promise<number[]> {
  const rows = await totalsIn(scope, days).select('part').distinct().where('figure', '=', 'tax').execute();
  return rows.map(({ part }) => Number(part)).sort((a, b) => b - a);
}

export const salesOn = async (scope: StoreScope, day: string): Promise<number> =>
  (await totalsIn(scope, { from: day, to: day }).select('amount').where('figure', '=', 'sale').executeTakeFirst())?.amount ?? 0;

export async function readTakings(scope: StoreScope, days: TakingsDays): Promise<Takings> {
  const totals = await totalsIn(scope, days).select(['figure', 'part', SUM]).groupBy(['figure', 'part']).execute();
  const total = (figure: Tables['dayTotals']['figure'], part: string | number = ''): number =>
    totals.find(row => row.figure === figure && row.part === String(part))?.amount ?? 0;
  const byTender = (figure: 'received' | 'returned'): Takings['received'] => ({
    cash: total(figure, 'cash'),
    card: total(figure, 'card'),
    transfer: total(figure, 'transfer'),
    giftCard: total(figure, 'giftCard'),
  });
  const taxes = (await percentsIn(scope, days)).map(percent => ({ percent, base: total('base', percent), tax: total('tax', percent) }));
  return {
    sales: total('sale'),
    received: byTender('received'),
    returned: byTender('returned'),
    giftCardsSold: total('giftCardSold'),
    owed: await owedOnFulfilled(scope),
    taxes: taxes.filter(({ base, tax }) => base !== 0 || tax !== 0),
    bookedLater: sumOf(totals, ({ figure, part, amount }) => (figure === 'bookedOn' && part > days.to ? amount : 0)),
  };
}

export async function readSalesChart(scope: StoreScope, days: TakingsDays): Promise<SalesChart> {
  const dayCount = daysBetween(days.from, days.to) + 1;
  const unit = dayCount === 1 ? 'hour' : dayCount <= MOST_DAY_BARS ? 'day' : 'month';
  const bar = { hour: sql<string>`substr(time, 1, 2)`, day: sql<string>`day`, month: sql<string>`substr(day, 1, 7)` }[unit].as('bar');
  const ofDay = scope.db.selectFrom('moneyLedger').where(isOfStore(scope.storeId)).where('day', '=', days.from);
  const bars = await (unit === 'hour'
    ? ofDay.where('kind', '=', 'sale').select([bar, SUM]).groupBy('bar').execute()
    : totalsIn(scope, days).where('figure', '=', 'sale').select([bar, SUM]).groupBy('bar').execute());
  return { unit, sales: Object.fromEntries(bars.map(({ bar, amount }) => [bar, amount])) };
}
