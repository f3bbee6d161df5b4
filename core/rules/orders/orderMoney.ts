// An order's money has three sources: its payments, the gift value it took, and its refunds. All else follows from them here.
import type { OrderPayment, OrderRefund, PaymentTender, PayMethod, ShopOrder, Tender } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { isClosed } from './orderFacts';

/** In the order in which a refund draws on them. Gift value is last, so that it never turns into cash. */
export const TENDERS: readonly Tender[] = ['cash', 'terminal', 'transfer', 'gateway', 'giftCard'];

export const PAY_METHODS: readonly PayMethod[] = ['cash', 'card', 'transfer'];

export function byTender(amountOf: (tender: Tender) => number): Record<Tender, number> {
  const amounts = {} as Record<Tender, number>;
  for (const tender of TENDERS) amounts[tender] = amountOf(tender);
  return amounts;
}

export const methodOf = (tender: PaymentTender): PayMethod => (tender === 'terminal' || tender === 'gateway' ? 'card' : tender);

/** A card that the seller takes or refunds goes through the shop's own terminal, whatever the gateway. */
export const tenderOf = (method: PayMethod): PaymentTender => (method === 'card' ? 'terminal' : method);

/** The part of a refund that the seller gives back, as against the gateway and the gift card. */
const handedBack = ({ to }: Pick<OrderRefund, 'to'>): number => to.cash + to.terminal + to.transfer;

/** How a refund's money reached the buyer, which need not be how it came. */
export function wentBack({ to, via }: Pick<OrderRefund, 'to' | 'via'>): Record<Tender, number> {
  return via ? { ...to, cash: 0, terminal: 0, transfer: 0, [tenderOf(via)]: handedBack({ to }) } : to;
}

/** Notes how the seller handed back the refunds that an action has just made. */
export function withVia(before: ShopOrder, after: ShopOrder, via: PayMethod | undefined): ShopOrder {
  if (!via) return after;
  const refunds = after.refunds.map((refund, index) =>
    index >= before.refunds.length && handedBack(refund) > 0 ? { ...refund, via } : refund
  );
  return { ...after, refunds };
}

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
  // The last refund of units is the one that closed the order.
  return order.refunds.findLast(refund => refund.lines.length > 0)?.fromDue && order.payments.length === 0 ? 'unpaid' : 'refunded';
}

/** The order with these fields, and with `paid`, `due` and `paymentStatus` worked out. No step sets them. */
export function withMoney(order: ShopOrder, fields?: Partial<ShopOrder>): ShopOrder {
  const next = { ...order, ...fields };
  const paidIn = (tender: Tender): number => sumOf(next.payments, payment => (payment.tender === tender ? payment.amount : 0));
  next.paid = { ...byTender(paidIn), giftCard: order.paid.giftCard };
  next.due = remainingValue(next) - keptTotal(next);
  next.paymentStatus = paymentStatusOf(next);
  return next;
}
