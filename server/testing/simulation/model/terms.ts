import { MINUTE, need, needAll } from './basics';
import { discountOn, fullPrice, isGoods } from './lines';

export const NO_TERMS = {
  pickup: true,
  delivery: true,
  deliveryFee: 0,
  deliveryTaxRateId: null,
  freeDeliveryFrom: null,
  deliveryMinimum: null,
  deliveryRadiusKm: null,
  hours: [],
  noticeMinutes: 0,
};

export function usualFee({ ordering }, { drafts, coupon }) {
  return fullPrice(drafts) - discountOn(drafts, coupon) >= (ordering.freeDeliveryFrom ?? Infinity) ? 0 : ordering.deliveryFee;
}

/** The fee as a list of one item, or of none. */
export const feeItems = ({ ordering }, fee?: number) =>
  fee ? [{ kind: 'delivery', qty: 1, unitPrice: fee, taxRateId: ordering.deliveryTaxRateId }] : [];

/** Hours that end before they start run into the next day. */
function isOpenAt(shop, at: number) {
  const [day, time] = shop.localTime(at).split(' ');
  const today = new Date(day).getUTCDay();
  const covers = ({ weekday, start, end }) =>
    start < end
      ? weekday === today && start <= time && time < end
      : (weekday === today && start <= time) || ((weekday + 1) % 7 === today && time < end);
  const { hours } = shop.ordering;
  return !shop.closedDays.includes(day) && (hours.length === 0 || hours.some(covers));
}

/** For a buyer's order. `km` is undefined for an address that is not located exactly. */
export function needWithinTerms(shop, { lines }, { fulfilment, km, wantedAt }) {
  const { ordering, clock } = shop;
  const at = wantedAt ?? clock.now;
  const notice = Math.max(ordering.noticeMinutes, ...lines.map(line => line.product?.noticeMinutes ?? 0));
  const isPickup = fulfilment === 'pickup';
  needAll(
    () => need(Math.max(clock.now, at) >= shop.pausedUntil, 'store_paused'),
    () => need(ordering[fulfilment], 'fulfilment_unavailable'),
    () => need(isPickup || fullPrice(lines.filter(isGoods)) >= (ordering.deliveryMinimum ?? 0), 'delivery_minimum'),
    () => need(isPickup || (km ?? 0) <= (ordering.deliveryRadiusKm ?? Infinity), 'too_far'),
    () => need(isOpenAt(shop, at), 'store_closed'),
    () => need(notice === 0 || at >= clock.now + notice * MINUTE, 'too_soon')
  );
}
