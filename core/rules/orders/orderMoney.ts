// An order's money has three sources: its payments, the gift value it took, and its refunds. All else follows from them here.
import type { OrderPayment, PaymentTender, PayMethod, ShopOrder, Tender } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { isClosed } from './orderFacts';

/** In the order in which a refund draws on them. Gift value is last, so that it never turns into cash. */
export const TENDERS: readonly Tender[] = ['cash', 'terminal', 'transfer', 'gateway', 'giftCard'];

export const byTender = (amountOf: (tender: Tender) => number): Record<Tender, number> =>
  Object.fromEntries(TENDERS.map(tender => [tender, amountOf(tender)])) as Record<Tender, number>;

export const methodOf = (tender: PaymentTender): PayMethod => (tender === 'terminal' || tender === 'gateway' ? 'card' : tender);

export const paymentOf = (id: string, at: string, tender: PaymentTender, amount: number): OrderPayment => ({
  id,
  at,
  method: methodOf(tender),
  tender,
  amount,
});

/** What the buyer paid in one tender, less what refunds have sent back to it. */
export const keptIn = (order: ShopOrder, tender: Tender): number => order.paid[tender] - sumOf(order.refunds, refund => refund.to[tender]);

/** All that the buyer paid and has not had back, gift value included. */
export const keptTotal = (order: ShopOrder): number => sumOf(TENDERS, tender => keptIn(order, tender));

/** What the order is worth now: its lines at their discounted prices with any tax on top, less its refunds. */
export const remainingValue = (order: ShopOrder): number =>
  order.subtotal - order.discount + order.taxAdded - sumOf(order.refunds, refund => refund.amount);

function paymentStatusOf(order: ShopOrder): ShopOrder['paymentStatus'] {
  if (!isClosed(order)) return order.due > 0 ? 'unpaid' : 'paid';
  if (keptTotal(order) > 0 || order.refunds.some(refund => refund.status !== 'done')) return 'paid';
  // The last refund is the one that closed the order.
  return order.refunds.at(-1)?.fromDue && order.payments.length === 0 ? 'unpaid' : 'refunded';
}

/** The order with `paid`, `due` and `paymentStatus` worked out. No step sets them. */
export function withMoney(order: ShopOrder): ShopOrder {
  const paidIn = (tender: Tender): number => sumOf(order.payments, payment => (payment.tender === tender ? payment.amount : 0));
  const next = { ...order, paid: { ...byTender(paidIn), giftCard: order.paid.giftCard } };
  next.due = remainingValue(next) - keptTotal(next);
  next.paymentStatus = paymentStatusOf(next);
  return next;
}
