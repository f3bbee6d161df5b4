// What a list of orders holds and how it is sorted. The server stores these keys, and the app files changed orders by them.
import type { QueryOf } from '../../contract/endpoints';
import type { ShopOrder } from '../../contract/orderRecord';
import { storeDay } from '../time/calendar';
import { filingOf, owedOn } from './orderFacts';
import { isLate, workDayOf, type StoreClock } from './orderTimes';

export type OrderView = Partial<Omit<QueryOf<'GET /stores/:id/orders'>, 'cursor' | 'limit'>>;

export interface ListOrder {
  by: keyof typeof SORT_TIMES;
  direction: 'asc' | 'desc';
}

const SORT_TIMES = {
  arrival: (): string => '',
  due: (order: ShopOrder): string => order.dueAt,
  finish: (order: ShopOrder): string => String(order.fulfilledAt),
};

/** Unique in a store, so that a page can end between two equal times. */
export const sortKeyOf = (order: ShopOrder, by: ListOrder['by']): string =>
  SORT_TIMES[by](order) + String(order.position).padStart(10, '0');

/** Work that waits is listed oldest first, and everything else newest first. */
export function listOrderOf({ tab, sort, late, scheduled, q }: OrderView): ListOrder {
  if (sort === 'due' || late || scheduled) return { by: 'due', direction: 'asc' };
  if (tab === 'new' || tab === 'in_progress') return { by: 'arrival', direction: 'asc' };
  return { by: tab === 'done' && !q ? 'finish' : 'arrival', direction: 'desc' };
}

/** The order of `sortKeyOf`, without building a key for each row at each tap. */
export function inListOrder(orders: Iterable<ShopOrder>, { by, direction }: ListOrder): ShopOrder[] {
  const timeOf = SORT_TIMES[by];
  const sign = direction === 'asc' ? 1 : -1;
  return [...orders].sort((a, b) => {
    if (timeOf(a) === timeOf(b)) return sign * (Number(a.position) - Number(b.position));
    return timeOf(a) < timeOf(b) ? -sign : sign;
  });
}

/** The lists whose lengths the server keeps as counters. */
export const COUNTER_VIEWS = {
  new: { tab: 'new' },
  in_progress: { tab: 'in_progress' },
  done: { tab: 'done' },
  cancelled: { tab: 'cancelled' },
  awaitingPickup: { status: 'ready', fulfilment: 'pickup' },
  forDelivery: { tab: 'in_progress', fulfilment: 'delivery' },
  attention: { attention: true },
  unpaid: { unpaid: true },
  owed: { owed: true },
  scheduled: { scheduled: true },
} satisfies Record<string, OrderView>;

export type CountName = keyof typeof COUNTER_VIEWS | 'toPrepare' | 'late';

/** Every count is the length of one of these lists. Time alone changes the last two, so the server counts those when asked. */
export const countedViews = (today: string): Record<CountName, OrderView> => ({
  ...COUNTER_VIEWS,
  toPrepare: { status: 'accepted', day: today },
  late: { late: true },
});

/** Whether an order passes those filters of a view that do not depend on the time. */
export function passesFixedFilters(view: OrderView, order: ShopOrder): boolean {
  const { tab, attention, unpaid } = filingOf(order);
  return (
    (!view.tab || view.tab === tab || (!!view.withScheduled && order.scheduled)) &&
    (view.scheduled === undefined || view.scheduled === order.scheduled) &&
    (!view.attention || attention) &&
    (!view.unpaid || unpaid) &&
    (view.owed === undefined || view.owed === owedOn(order) > 0) &&
    (!view.status || view.status === order.status) &&
    (!view.fulfilment || view.fulfilment === order.fulfilment)
  );
}

/** Whether an order passes every filter of a view but its search. SQL repeats this, and `listRules.test.ts` holds the two equal. */
export const belongsIn = (view: OrderView, order: ShopOrder, clock: StoreClock): boolean =>
  passesFixedFilters(view, order) &&
  (!view.late || isLate(order, clock.now)) &&
  (!view.day || view.day === workDayOf(order, clock) || view.day === storeDay(order.dueAt, clock.zone));
