import type { OrderPayment, PayMethod, ShopOrder } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { conflict, found } from '../refusal';
import { changed, type Moment } from './orderChange';
import { isClosed } from './orderFacts';
import { paymentOf, tenderOf } from './orderMoney';
import { canTake, statusAfter } from './transitions';

/** `paymentMethod` is that of the first cash or card payment. With none, it is what the order was placed with. */
export function paymentFields(order: ShopOrder, payments: OrderPayment[]): Pick<ShopOrder, 'payments' | 'paymentMethod'> {
  const placedWith = order.timeline.find(entry => entry.type === 'paid')?.formerMethod;
  const methods = [...payments.map(payment => payment.method), placedWith];
  return { payments, paymentMethod: methods.find(method => method !== 'transfer') ?? order.paymentMethod };
}

/** With no `amount`, all that is due. */
export function recordPayment(
  order: ShopOrder,
  { method, amount = order.due }: { method: PayMethod; amount?: number },
  moment: Moment
): ShopOrder {
  statusAfter(order, 'recordPayment');
  if (amount > order.due) throw conflict('over_payment', 'That is more than is due.');
  const payment = paymentOf(moment.newId(), moment.now, tenderOf(method), amount);
  const entry = { type: 'paid', amount, method, paymentId: payment.id, formerMethod: order.paymentMethod } as const;
  return changed(order, paymentFields(order, [...order.payments, payment]), entry, moment);
}

const paymentOn = (order: ShopOrder, paymentId: string): OrderPayment =>
  found(
    order.payments.find(payment => payment.id === paymentId),
    'payment'
  );

/** Refunds draw on a tender's payments in the order in which they joined it, by being recorded or corrected. */
function isDrawnOn({ payments, refunds, timeline }: ShopOrder, { id, tender }: OrderPayment): boolean {
  const joinedAt = new Map(timeline.map(({ type, paymentId }, index) => [type === 'fulfilled' ? undefined : paymentId, index]));
  const isEarlier = (other: OrderPayment): boolean => other.tender === tender && (joinedAt.get(other.id) ?? 0) < (joinedAt.get(id) ?? 0);
  const paidEarlier = sumOf(payments.filter(isEarlier), payment => payment.amount);
  return sumOf(refunds, refund => refund.to[tender]) > paidEarlier;
}

const CORRECTION_PROBLEMS = {
  closed: 'This order is closed, so its payments cannot be corrected.',
  gateway: 'The gateway took this payment, so it cannot be corrected. Refund it instead.',
  refunded: 'A refund has drawn on this payment, so it cannot be corrected.',
};

/** Why a payment cannot be corrected, or null if it can. */
export function correctionProblem(order: ShopOrder, payment: OrderPayment): keyof typeof CORRECTION_PROBLEMS | null {
  if (!canTake(order, 'correctPayment')) return 'closed';
  if (payment.tender === 'gateway') return 'gateway';
  return isDrawnOn(order, payment) ? 'refunded' : null;
}

/** Mends a payment that was recorded wrongly. No money moves, so it keeps its date. `none` makes it due again. */
export function correctPayment(order: ShopOrder, paymentId: string, method: PayMethod | 'none', moment: Moment): ShopOrder {
  const payment = paymentOn(order, paymentId);
  const problem = correctionProblem(order, payment);
  if (problem) throw conflict('wrong_status', CORRECTION_PROBLEMS[problem]);
  if (method === 'none' && isClosed(order)) throw conflict('wrong_status', 'Nothing can become due on a cancelled order.');
  if (method === payment.method) return order;
  const { at, amount } = payment;
  const corrected = method === 'none' ? [] : paymentOf(paymentId, at, tenderOf(method), amount);
  const payments = order.payments.flatMap(other => (other === payment ? corrected : other));
  const entry = { type: 'payment_corrected', paymentId, amount, formerMethod: payment.method } as const;
  return changed(order, paymentFields(order, payments), method === 'none' ? entry : { ...entry, method }, moment);
}
