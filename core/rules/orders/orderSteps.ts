import type { AttentionCode, CollectMethod, OrderStage, ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import { changed, withoutFlag, type Moment } from './orderChange';
import { isClosed, remainingQty } from './orderFacts';
import { paymentOf } from './orderMoney';
import { planRefund, type RefundChoice, type RefundPlan } from './refunds';
import { conflict } from '../refusal';
import { shortLines, withUnitsTaken, type StockLevels } from './shortages';
import { statusAfter } from './transitions';

type RefundEntry = Pick<TimelineEntry, 'type' | 'reason'>;

/** A live delivery ends with its order. One that has already ended keeps its status. */
const deliveryEndedAs = (order: ShopOrder, status: 'delivered' | 'cancelled'): ShopOrder['delivery'] =>
  order.status === 'out_for_delivery' && order.delivery ? { ...order.delivery, status } : order.delivery;

function withRefund(order: ShopOrder, plan: RefundPlan, status: OrderStage, entry: RefundEntry, moment: Moment): ShopOrder {
  const { linesAfter, takesAll, ...amounts } = plan;
  const refund = { id: moment.newId(), at: moment.now, ...amounts, status: plan.to.gateway > 0 ? 'pending' : 'done' } as const;
  const fields = { status, lines: linesAfter, refunds: [...order.refunds, refund] };
  const next = changed(order, fields, { ...entry, refundId: refund.id, amount: plan.amount }, moment);
  if (!isClosed(next)) return next;
  return withoutFlag({ ...next, delivery: deliveryEndedAs(order, 'cancelled') }, 'delivery_failed');
}

export function acceptOrder(
  order: ShopOrder,
  { readyBy, remove }: { readyBy?: string | null; remove?: RefundChoice['lines'] },
  stock: StockLevels,
  moment: Moment
): ShopOrder {
  const status = statusAfter(order, 'accept');
  const plan = remove?.length ? planRefund(order, { lines: remove }) : null;
  if (plan?.takesAll) throw conflict('nothing_left', 'That would remove every item. Reject the order instead.');
  const kept = plan ? withRefund(order, plan, order.status, { type: 'items_refunded' }, moment) : order;
  const short = shortLines(kept.lines, stock);
  if (short.length > 0) throw conflict('short_stock', 'There is not enough stock for this order.', { lines: short });
  const lines = kept.lines.map(line => withUnitsTaken(line, remainingQty(line), stock));
  return changed(kept, { status, lines, readyBy: readyBy ?? order.readyBy }, { type: 'accepted' }, moment);
}

export function rejectOrder(order: ShopOrder, reason: string, moment: Moment): ShopOrder {
  const status = statusAfter(order, 'reject');
  return withRefund({ ...order, rejectReason: reason }, planRefund(order), status, { type: 'rejected', reason }, moment);
}

export function cancelOrder(
  order: ShopOrder,
  { reason, restock }: { reason?: string | null; restock?: boolean },
  moment: Moment
): ShopOrder {
  const status = statusAfter(order, 'cancel');
  return withRefund(order, planRefund(order, { restock }), status, { type: 'cancelled', reason: reason ?? undefined }, moment);
}

export const cancelAsBuyer = (order: ShopOrder, moment: Moment): ShopOrder =>
  withRefund(order, planRefund(order), statusAfter(order, 'cancelAsBuyer'), { type: 'cancelled_by_buyer' }, moment);

export function refundOrder(order: ShopOrder, choice: RefundChoice & { reason?: string | null }, moment: Moment): ShopOrder {
  statusAfter(order, 'refundSome');
  const plan = planRefund(order, choice);
  const status = plan.takesAll ? statusAfter(order, 'refundAll') : order.status;
  return withRefund(
    order,
    plan,
    status,
    { type: plan.takesAll ? 'refunded' : 'items_refunded', reason: choice.reason ?? undefined },
    moment
  );
}

export const markReady = (order: ShopOrder, moment: Moment): ShopOrder =>
  changed(order, { status: statusAfter(order, 'ready') }, { type: 'ready' }, moment);

export function switchToPickup(order: ShopOrder, moment: Moment): ShopOrder {
  const fields = { status: statusAfter(order, 'switchToPickup'), fulfilment: 'pickup' } as const;
  return changed(withoutFlag(order, 'delivery_failed'), fields, { type: 'switched_to_pickup' }, moment);
}

export function recordPayment(order: ShopOrder, method: CollectMethod, moment: Moment): ShopOrder {
  const status = statusAfter(order, 'recordPayment');
  // A card that the seller records was taken on the shop's own terminal, whatever the gateway.
  const tender = method === 'cash' ? 'cash' : 'terminal';
  const payment = paymentOf(moment.newId(), moment.now, tender, order.due);
  const fields = {
    status,
    payments: [...order.payments, payment],
    paymentMethod: order.payments.length === 0 ? method : order.paymentMethod,
  };
  return changed(order, fields, { type: 'paid', amount: payment.amount, method, paymentId: payment.id }, moment);
}

export function fulfilOrder(order: ShopOrder, collect: CollectMethod | null | undefined, moment: Moment): ShopOrder {
  const status = statusAfter(order, 'fulfil');
  const settled = collect && order.due > 0 ? recordPayment(order, collect, moment) : order;
  const delivery = deliveryEndedAs(order, 'delivered');
  return changed(settled, { status, delivery, fulfilledAt: moment.now }, { type: 'fulfilled' }, moment);
}

export const addNote = (order: ShopOrder, text: string, moment: Moment): ShopOrder => changed(order, {}, { type: 'note', text }, moment);

/** A failed refund is money still owed, so its flag goes only when the money does. */
export const canDismiss = (code: AttentionCode): boolean => code !== 'refund_failed';

export function dismissFlag(order: ShopOrder, code: AttentionCode): ShopOrder {
  if (!canDismiss(code)) throw conflict('wrong_status', 'Retry the refund, or mark it as returned by hand.');
  return withoutFlag(order, code);
}
