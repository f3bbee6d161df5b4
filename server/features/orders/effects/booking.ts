import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { remainingValue } from '@storefront/core/rules/orders/orderMoney';
import { untieBookingFromOrder } from '../../bookings/actions';
import type { OrderEffect } from './ledgers';

/** A booking stops being charged once its service, or all that its sale was worth, has been refunded. */
export const followBooking: OrderEffect = async (tx, before, order) => {
  if (!before || order.channel !== 'pos' || order.refunds.length === before.refunds.length) return;
  await untieBookingFromOrder(tx, order.id, serviceId => {
    const lines = order.lines.filter(line => line.serviceId === serviceId);
    const isAllReturned = order.status === 'refunded' || (remainingValue(before) > 0 && remainingValue(order) === 0);
    return isAllReturned || (lines.length > 0 && lines.every(line => remainingQty(line) === 0));
  });
};
