import type { DeliveryStatus, DeliveryUpdate } from '../../contract/deliveries';
import type { ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import { changed, withFlag, withoutFlag, type Moment } from '../orders/orderChange';
import { fulfilOrder } from '../orders/orderSteps';
import { conflict } from '../refusal';
import { statusAfter } from '../orders/transitions';

/** In order. Every other status ends a delivery. */
export const LIVE_STATUSES: readonly DeliveryStatus[] = ['requested', 'assigned', 'picked_up'];

export const isLive = (status: DeliveryStatus): boolean => LIVE_STATUSES.includes(status);

/** Statuses only move forward, and may skip. */
export const canMoveDelivery = (from: DeliveryStatus, to: DeliveryStatus): boolean =>
  isLive(from) && (!isLive(to) || LIVE_STATUSES.indexOf(to) > LIVE_STATUSES.indexOf(from));

/** The timeline from a delivery's start until the next one's. Before release 0.3.0, a start did not name its delivery. */
export function entriesDuring(timeline: TimelineEntry[], id: string): TimelineEntry[] {
  const start = timeline.findLastIndex(({ type, deliveryId = id }) => type === 'delivery_requested' && deliveryId === id);
  const next = timeline.findIndex(({ type }, index) => index > start && (type === 'delivery_requested' || type === 'posted'));
  return timeline.slice(start, next < 0 ? undefined : next);
}

export function startDelivery(order: ShopOrder, id: string, moment: Moment): ShopOrder {
  const fields = { status: statusAfter(order, 'requestDelivery'), delivery: { id, status: 'requested' } } as const;
  return changed(withoutFlag(order, 'delivery_failed'), fields, { type: 'delivery_requested', deliveryId: id }, moment);
}

/** Gives a delivery its next status. That is refused for one that has ended, even if the order is out again. */
export function moveDelivery(order: ShopOrder, id: string, update: DeliveryUpdate, moment: Moment): ShopOrder {
  const { status } = update;
  if (order.delivery?.id !== id || !isLive(order.delivery.status)) throw conflict('wrong_status', 'This delivery has ended.');
  if (status === 'requested' || !canMoveDelivery(order.delivery.status, status)) {
    throw conflict('wrong_status', `This delivery is already ${order.delivery.status.replace('_', ' ')}.`);
  }
  if (status === 'delivered') return fulfilOrder(order, update.collect, moment);

  const delivery = { id, status };
  const type = `delivery_${status}` as const;
  if (isLive(status)) return changed(order, { delivery }, { type }, moment);

  const reason = update.reason ?? undefined;
  const returned = changed(order, { status: statusAfter(order, 'endDelivery'), delivery }, { type, reason }, moment);
  if (status === 'cancelled') return returned;
  return withFlag(returned, {
    code: 'delivery_failed',
    message: 'The delivery failed. Send it again or switch to pickup.',
    detail: reason,
  });
}
