import { storeDay } from '@storefront/core/rules/time/calendar';
import { dayBounds } from '@storefront/core/rules/time/dayBounds';
import type { StoreClock } from '@storefront/core/rules/orders/orderTimes';
import type { StoreScope } from '../../store/storeWriter';
import { loadStore } from '../stores/queries';
import type { OrderRows } from './queries';

/** A range of `dueKey`. A key starts with its time, so it compares with a time alone. */
export type DueSpan = [from: string, to: string];

// '~' sorts after any time, and stands for the end of the year 9999.
const keyAt = (ms: number): string => new Date(ms).toISOString().replace(/^\+.*/, '~');

/** Today's span takes in every earlier day. */
function spanOf(day: string, { now, zone }: StoreClock): DueSpan {
  const [start, end] = dayBounds(day, zone);
  return [day === storeDay(now, zone) ? '' : keyAt(start), keyAt(end)];
}

export const dueSpan = async (scope: StoreScope, day: string | undefined, now: string): Promise<DueSpan | undefined> =>
  day ? spanOf(day, { now, zone: (await loadStore(scope)).timeZone }) : undefined;

export const dueIn = (rows: OrderRows, span: DueSpan | undefined): OrderRows =>
  span ? rows.where('dueKey', '>=', span[0]).where('dueKey', '<', span[1]) : rows;

/** The counts that the passing of time changes, and when it next does. */
export async function countDue(
  { db, storeId }: StoreScope,
  clock: StoreClock
): Promise<{ toPrepare: number; late: number; changesAt: string }> {
  const [, midnight] = spanOf(storeDay(clock.now, clock.zone), clock);
  const orders = db.selectFrom('orders').where('storeId', '=', storeId);
  const count = orders.select(eb => eb.fn.countAll<number>().as('count'));
  const { toPrepare, late, nextLate } = await db
    .selectNoFrom([
      count.where('tab', '=', 'in_progress').where('status', '=', 'accepted').where('dueKey', '<', midnight).as('toPrepare'),
      count.where('lateKey', '<', clock.now).as('late'),
      orders.select('lateKey').where('lateKey', '>=', clock.now).orderBy('lateKey').limit(1).as('nextLate'),
    ])
    .executeTakeFirstOrThrow();
  const changesAt = nextLate && nextLate < midnight ? nextLate.slice(0, midnight.length) : midnight;
  return { toPrepare: toPrepare ?? 0, late: late ?? 0, changesAt };
}
