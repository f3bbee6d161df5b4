// An order for a later day is confirmed and not accepted, since accepting would take today's goods off the shelf.
import type { ShopOrder } from '../../contract/orderRecord';
import { conflict } from '../refusal';
import { changed, type Moment } from './orderChange';
import { remainingQty, unitsByProduct } from './orderFacts';
import { isAfterToday, requireComingTime, type StoreClock } from './orderTimes';
import { canTake, statusAfter } from './transitions';

/** Confirmed and still to be accepted, whether or not its day has come. */
export const isConfirmed = ({ status, confirmedAt }: ShopOrder): boolean => status === 'new' && confirmedAt !== undefined;

/** What `scheduled` should be. */
export const waitsForItsDay = (order: ShopOrder, clock: StoreClock): boolean => isConfirmed(order) && isAfterToday(order.dueAt, clock);

/** Accepting it would take today's stock for a later day. */
export const isToConfirm = (order: ShopOrder, clock: StoreClock): boolean =>
  !!order.needsStock && !!(order.readyBy ?? order.wantedAt) && canTake(order, 'schedule') && isAfterToday(order.dueAt, clock);

export function confirmForLater(order: ShopOrder, choice: { readyBy?: string | null }, zone: string, moment: Moment): ShopOrder {
  const status = statusAfter(order, 'schedule');
  requireComingTime('readyBy', choice.readyBy, moment.now);
  if (!isAfterToday(choice.readyBy ?? order.dueAt, { now: moment.now, zone })) {
    throw conflict('due_today', 'This order is due today. Accept it, or promise it for a later day.');
  }
  const readyBy = choice.readyBy ?? order.readyBy;
  return changed(
    order,
    { status, readyBy, confirmedAt: moment.now, scheduled: true },
    { type: 'scheduled', readyBy: readyBy ?? undefined },
    moment
  );
}

/** By product, the units that an order will need on its day. */
export const unitsPromised = (order: ShopOrder | null): Map<string, number> =>
  unitsByProduct(order?.scheduled ? order.lines : [], remainingQty);
