// What a store asks of a buyer's order. The seller's own orders pass none of these checks.
import type { ShopOrder } from '../../contract/orderRecord';
import type { ShopProduct } from '../../contract/products';
import type { ShopStore } from '../../contract/stores';
import { conflict } from '../refusal';
import { storeDay } from '../time/calendar';
import { dayBounds } from '../time/dayBounds';
import { addDays } from '../time/days';
import { MINUTE } from '../time/durations';
import { slotSpans, weekdayOf } from '../time/weeklySlots';
import { isTooFarAhead } from './orderTimes';
import { isPausedAt } from './pause';

const DAYS_AHEAD = 367;

type Terms = Pick<ShopStore, 'ordering' | 'closedDays' | 'timeZone' | 'pausedUntil' | 'pauseMessage'>;

interface BuyerWish extends Pick<ShopOrder, 'fulfilment' | 'wantedAt'> {
  products: readonly Pick<ShopProduct, 'noticeMinutes'>[];
  /** Before discount. */
  goodsPrice: number;
  /** From the shop to the door, if both are located exactly. */
  meters: number | undefined;
}

/** The first instant, from this one on, that lies inside the hours and on no closed day. */
function firstOpenInstant({ ordering: { hours }, closedDays, timeZone }: Terms, from: number): number | undefined {
  if (hours.length + closedDays.length === 0) return from;
  const weekdays = new Set(
    hours.flatMap(({ weekday, start, end }) => (end < start && end !== '00:00' ? [weekday, (weekday + 1) % 7] : weekday))
  );
  const closed = new Set(closedDays);
  const firstDay = storeDay(new Date(from).toISOString(), timeZone);
  for (let ahead = 0; ahead <= DAYS_AHEAD; ahead++) {
    const day = addDays(firstDay, ahead);
    if (closed.has(day) || (hours.length > 0 && !weekdays.has(weekdayOf(day)))) continue;
    const wholeDay = dayBounds(day, timeZone);
    for (const [opens, closes] of hours.length > 0 ? slotSpans(hours, day, timeZone) : [wholeDay]) {
      const first = Math.max(opens, wholeDay[0], from);
      if (first < Math.min(closes, wholeDay[1])) return first;
    }
  }
  return undefined;
}

function requireTimely(store: Terms, { wantedAt, products }: BuyerWish, now: string): void {
  const wanted = Date.parse(wantedAt ?? now);
  const notice = Math.max(store.ordering.noticeMinutes, ...products.map(product => product.noticeMinutes ?? 0));
  // With no notice, a time that has only just passed is still taken.
  const soonest = notice > 0 ? Math.max(wanted, Date.parse(now) + notice * MINUTE) : wanted;
  if (soonest === wanted && firstOpenInstant(store, wanted) === wanted) return;

  const first = firstOpenInstant(store, Math.ceil(soonest / MINUTE) * MINUTE);
  const firstAt = first === undefined ? null : new Date(first).toISOString();
  const earliestAt = firstAt && !isTooFarAhead(firstAt, now) ? firstAt : null;
  if (soonest > wanted) throw conflict('too_soon', 'The shop needs more notice for this order. Choose a later time.', { earliestAt });
  throw conflict('store_closed', 'The shop is closed at that time. Choose another.', { earliestAt });
}

export function requireWithinTerms(store: Terms, wish: BuyerWish, now: string, money: (amount: number) => string): void {
  const { deliveryMinimum, deliveryRadiusKm } = store.ordering;
  if (isPausedAt(store, now) && isPausedAt(store, wish.wantedAt ?? now)) {
    throw conflict(
      'store_paused',
      store.pauseMessage ?? 'This shop has paused its online orders. Order for a later time, or try again then.'
    );
  }
  if (!store.ordering[wish.fulfilment]) throw conflict('fulfilment_unavailable', `This shop does not offer ${wish.fulfilment}.`);
  if (wish.fulfilment === 'delivery' && deliveryMinimum && wish.goodsPrice < deliveryMinimum) {
    throw conflict('delivery_minimum', `This shop delivers orders of ${money(deliveryMinimum)} or more.`);
  }
  if (deliveryRadiusKm && wish.meters !== undefined && wish.meters > Math.round(deliveryRadiusKm * 1000)) {
    throw conflict('too_far', `This shop delivers within ${deliveryRadiusKm} km, and that address is further away.`);
  }
  // Last, so that `earliestAt` is a time at which the order would be taken.
  requireTimely(store, wish, now);
}
