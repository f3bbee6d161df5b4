import type { OrderRefund, PayMethod, ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { changed, withFlag, withoutFlag, type Moment } from './orderChange';
import { handedToSeller, hasReachedSeller, isClosed } from './orderFacts';
import { paymentOf } from './orderMoney';
import { conflict, found } from '../refusal';

export const awaitsCard = (order: ShopOrder): boolean => !hasReachedSeller(order) && !isClosed(order);

export const isLatePayment = (entry: TimelineEntry): boolean => entry.type === 'paid' && isClosed(entry);

/** Cancelling wrote the total off as no longer due. Now that the card has paid it, that same refund has to send it back. */
function asCardRefund(refund: OrderRefund): OrderRefund {
  return { ...refund, fromDue: 0, toPayment: refund.fromDue, to: { ...refund.to, gateway: refund.fromDue }, status: 'pending' };
}

/** The gateway took an online order's total. An open order reaches the seller; a cancelled one does not, and is refunded. */
export function payByCard(order: ShopOrder, moment: Moment): ShopOrder {
  const payment = paymentOf(moment.newId(), moment.now, 'gateway', order.total);
  const reached = isClosed(order) ? { ...order, refunds: order.refunds.map(asCardRefund) } : handedToSeller(order);
  return changed(reached, { payments: [payment] }, { type: 'paid', amount: payment.amount, method: 'card', paymentId: payment.id }, moment);
}

export function refundOf(order: ShopOrder, refundId: string): OrderRefund {
  return found(
    order.refunds.find(refund => refund.id === refundId),
    'refund'
  );
}

/** Starts at 1, and grows only when the seller retries after a refusal. */
export const refundAttempt = (order: ShopOrder, refundId: string): number =>
  1 + order.timeline.filter(entry => entry.type === 'refund_retried' && entry.refundId === refundId).length;

function flagFailedRefunds(order: ShopOrder): ShopOrder {
  const amount = sumOf(order.refunds, refund => (refund.status === 'failed' ? refund.to.gateway : 0));
  if (amount === 0) return withoutFlag(order, 'refund_failed');
  const message = 'A card refund was refused. Retry it, or return the money by hand.';
  // The seller owes this money, so they must see the order even if it never reached them.
  return withFlag(handedToSeller(order), { code: 'refund_failed', amount, message });
}

const isOverdue = (order: ShopOrder, refund: OrderRefund): boolean =>
  order.timeline.findLast(entry => entry.refundId === refund.id)?.type === 'refund_overdue';

function flagOverdueRefunds(order: ShopOrder): ShopOrder {
  const amount = sumOf(order.refunds, refund => (isOverdue(order, refund) ? refund.to.gateway : 0));
  if (amount === 0) return withoutFlag(order, 'refund_overdue');
  const message = 'The payment service has not answered a card refund. It is sent again until it does.';
  return withFlag(handedToSeller(order), { code: 'refund_overdue', amount, message });
}

/** A pending refund has waited too long for the gateway's answer. */
export function markRefundOverdue(order: ShopOrder, refundId: string, moment: Moment): ShopOrder {
  const refund = refundOf(order, refundId);
  if (isOverdue(order, refund)) return order;
  return flagOverdueRefunds(changed(order, {}, { type: 'refund_overdue', refundId, amount: refund.to.gateway }, moment));
}

function refundMove(from: OrderRefund['status'], status: OrderRefund['status'], entry: Pick<TimelineEntry, 'type' | 'method'>) {
  return (order: ShopOrder, refundId: string, moment: Moment, byHandVia?: PayMethod): ShopOrder => {
    const refund = refundOf(order, refundId);
    if (refund.status !== from) throw conflict('wrong_status', `That step is not possible for this refund: it is ${refund.status}.`);
    const refunds = order.refunds.map(other => (other === refund ? { ...refund, status, byHandVia } : other));
    return flagOverdueRefunds(flagFailedRefunds(changed(order, { refunds }, { ...entry, refundId, amount: refund.to.gateway }, moment)));
  };
}

export const finishRefund = refundMove('pending', 'done', { type: 'refund_done', method: 'card' });
export const failRefund = refundMove('pending', 'failed', { type: 'refund_failed' });
export const retryRefund = refundMove('failed', 'pending', { type: 'refund_retried' });
/** The seller returned the money some other way, so the entry names no method. */
export const settleRefund = refundMove('failed', 'done', { type: 'refund_done' });
