// What a list of orders holds and how it is sorted. The server stores these keys, and the app files changed orders by them.
import type { QueryOf } from '../../contract/endpoints';
import type { ShopOrder } from '../../contract/orderRecord';
import { storeDay } from '../time/calendar';
import { filingOf, owedOn } from './orderFacts';
import { isLate, workDayOf, type StoreClock } from './orderTimes';

export type OrderView = Partial<Omit<QueryOf<'GET /stores/:id/orders'>, 'cursor' | 'limit'>>;

export interface ListOrder {
  by: keyof typeof SORT_KEYS;
  direction: 'asc' | 'desc';
}

const placeInQueue = ({ position }: ShopOrder): string => String(position).padStart(10, '0');

/** Each is unique in a store, so that a page can end between two equal times. */
export const SORT_KEYS = {
  arrival: placeInQueue,
  due: (order: ShopOrder): string => order.dueAt + placeInQueue(order),
  finish: (order: ShopOrder): string => order.fulfilledAt + placeInQueue(order),
};

/** Work that waits is listed oldest first, and everything else newest first. */
export function listOrderOf({ tab, sort, late, q }: OrderView): ListOrder {
  if (sort === 'due' || late) return { by: 'due', direction: 'asc' };
  if (tab === 'new' || tab === 'in_progress') return { by: 'arrival', direction: 'asc' };
  return { by: tab === 'done' && !q ? 'finish' : 'arrival', direction: 'desc' };
}

export function inListOrder(orders: Iterable<ShopOrder>, { by, direction }: ListOrder): ShopOrder[] {
  const keyed = Array.from(orders, order => ({ order, key: SORT_KEYS[by](order) }));
  const sign = direction === 'asc' ? 1 : -1;
  return keyed.sort((a, b) => (a.key < b.key ? -sign : sign)).map(({ order }) => order);
}

/** Whether an order passes every filter of a view but its search. */
export function belongsIn(view: OrderView, order: ShopOrder, clock: StoreClock): boolean {
  const { tab, attention, unpaid } = filingOf(order);
  return (
    (!view.tab || view.tab === tab) &&
    (!view.attention || attention) &&
    (!view.unpaid || unpaid) &&
    (view.owed === undefined || view.owed === owedOn(order) > 0) &&
    (!view.status || view.status === order.status) &&
    (!view.fulfilment || view.fulfilment === order.fulfilment) &&
    (!view.late || isLate(order, clock.now)) &&
    (!view.day || view.day === workDayOf(order, clock) || view.day === storeDay(order.dueAt, clock.zone))
  );
}
