import type { DeliveryStage, DeliveryUpdate } from '../../contract/deliveries';
import type { ShopOrder } from '../../contract/orderRecord';
import { changed, withFlag, withoutFlag, type Moment } from '../orders/orderChange';
import { fulfilOrder } from '../orders/orderSteps';
import { conflict } from '../refusal';
import { statusAfter } from '../orders/transitions';

/** In order. Every other status ends a delivery. */
const LIVE_STAGES: readonly DeliveryStage[] = ['requested', 'assigned', 'picked_up'];

export const isLive = (status: DeliveryStage): boolean => LIVE_STAGES.includes(status);

/** Statuses only move forward, and may skip. */
export const canMoveDelivery = (from: DeliveryStage, to: DeliveryStage): boolean =>
  isLive(from) && (!isLive(to) || LIVE_STAGES.indexOf(to) > LIVE_STAGES.indexOf(from));

export function startDelivery(order: ShopOrder, id: string, moment: Moment): ShopOrder {
  const fields = { status: statusAfter(order, 'requestDelivery'), delivery: { id, status: 'requested' } } as const;
  return changed(withoutFlag(order, 'delivery_failed'), fields, { type: 'delivery_requested' }, moment);
}

/** Applies word about one delivery. Word about one that has ended is refused, even if the order is out again. */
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
