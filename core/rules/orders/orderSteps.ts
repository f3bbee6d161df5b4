import type { NewAddress } from '../../contract/deliveries';
import type { AttentionCode, OrderStatus, PayMethod, ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import { LIMITS } from '../limits';
import { conflict, invalidField } from '../refusal';
import { feeUnits } from './deliveryFee';
import { withAddedTaken, withLinesChanged, type LineChanges } from './edits';
import { changed, withoutFlag, type Moment } from './orderChange';
import { requireComingTime } from './orderTimes';
import { recordPayment } from './paymentSteps';
import { lacksGoods, planRefund, withRefund, type RefundChoice, type RefundPlan } from './refunds';
import { takeStock, type StockLevels } from './shortages';
import { statusAfter } from './transitions';

type Reasoned = { reason?: string | null };

/** A live delivery ends with its order. One that has already ended keeps its status. */
function deliveryEndedAs(order: ShopOrder, status: 'delivered' | 'cancelled'): ShopOrder['delivery'] {
  const isWithDriver = order.status === 'out_for_delivery' && order.parcels.length === 0;
  return isWithDriver && order.delivery ? { ...order.delivery, status } : order.delivery;
}

function closed(
  order: ShopOrder,
  plan: RefundPlan,
  status: OrderStatus,
  entry: Pick<TimelineEntry, 'type' | 'reason'>,
  moment: Moment
): ShopOrder {
  const ended = withoutFlag({ ...order, delivery: deliveryEndedAs(order, 'cancelled') }, 'delivery_failed');
  return withRefund(ended, plan, status, entry, moment);
}

function withoutUnits(order: ShopOrder, lines: RefundChoice['lines'], moment: Moment): ShopOrder {
  if (!lines?.length) return order;
  return withRefund(order, planRefund(order, { lines }), order.status, { type: 'items_refunded' }, moment);
}

/** `stock` covers the added products too. */
export function acceptOrder(
  order: ShopOrder,
  choice: LineChanges & { readyBy?: string | null; expectedStock?: readonly { productId: string; available: number }[] },
  stock: StockLevels,
  moment: Moment
): ShopOrder {
  const status = statusAfter(order, 'accept');
  requireComingTime('readyBy', choice.readyBy, moment.now);
  if (choice.expectedStock?.some(({ productId, available }) => stock.get(productId) !== available)) {
    throw conflict('stock_changed', 'The stock has changed since that shortage was seen.');
  }
  const agreed = choice.add?.length ? withLinesChanged(order, choice, moment) : withoutUnits(order, choice.remove, moment);
  if (lacksGoods(order, agreed.lines)) throw conflict('nothing_left', 'That would remove every item. Reject the order instead.');
  const fields = { status, lines: takeStock(agreed.lines, stock), readyBy: choice.readyBy ?? order.readyBy, packedLineIds: [] };
  return changed(agreed, fields, { type: 'accepted' }, moment);
}

export function rejectOrder(order: ShopOrder, reason: string, moment: Moment): ShopOrder {
  const status = statusAfter(order, 'reject');
  return closed({ ...order, rejectReason: reason }, planRefund(order), status, { type: 'rejected', reason }, moment);
}

export function cancelOrder(order: ShopOrder, { reason, ...choice }: Omit<RefundChoice, 'amount'> & Reasoned, moment: Moment): ShopOrder {
  const status = statusAfter(order, 'cancel');
  const plan = planRefund(order, choice);
  if (!plan.takesAll) throw invalidField('lines', 'Name every unit that is left, or leave `lines` out.');
  return closed(order, plan, status, { type: 'cancelled', reason: reason ?? undefined }, moment);
}

export function cancelAsBuyer(order: ShopOrder, moment: Moment): ShopOrder {
  const status = statusAfter(order, 'cancelAsBuyer');
  return closed(order, planRefund(order), status, { type: 'cancelled_by_buyer' }, moment);
}

export function refundOrder(order: ShopOrder, choice: Omit<RefundChoice, 'keep'> & Reasoned, moment: Moment): ShopOrder {
  const status = statusAfter(order, choice.amount === undefined ? 'refundSome' : 'refundAmount');
  const plan = planRefund(order, choice);
  const reason = choice.reason ?? undefined;
  if (plan.takesAll) return closed(order, plan, statusAfter(order, 'refundAll'), { type: 'refunded', reason }, moment);
  if (choice.lines && lacksGoods(order, plan.linesAfter)) {
    throw conflict('nothing_left', 'That would leave only charges. Refund or cancel the whole order instead.');
  }
  return withRefund(order, plan, status, { type: choice.amount === undefined ? 'items_refunded' : 'amount_refunded', reason }, moment);
}

export const markReady = (order: ShopOrder, moment: Moment): ShopOrder =>
  changed(order, { status: statusAfter(order, 'ready') }, { type: 'ready' }, moment);

export function switchToPickup(order: ShopOrder, moment: Moment, fee = feeUnits(order)): ShopOrder {
  const status = statusAfter(order, 'switchToPickup');
  const switched = withoutFlag({ ...order, fulfilment: 'pickup' }, 'delivery_failed');
  const entry = { type: 'switched_to_pickup' } as const;
  return fee.length > 0
    ? withRefund(switched, planRefund(order, { lines: fee }), status, entry, moment)
    : changed(switched, {}, entry, moment);
}

/** A pickup order becomes a delivery order. */
export function changeAddress(order: ShopOrder, address: NewAddress, moment: Moment): ShopOrder {
  const { deliveryAddress, deliveryLat = null, deliveryLng = null } = address;
  const fields = {
    status: statusAfter(order, 'changeAddress'),
    fulfilment: 'delivery',
    deliveryAddress,
    deliveryLat,
    deliveryLng,
  } as const;
  return changed(order, fields, { type: 'address_changed', text: deliveryAddress }, moment);
}

export type OrderEdit = LineChanges & Partial<Pick<ShopOrder, 'note' | 'fulfilment' | 'deliveryAddress' | 'deliveryLat' | 'deliveryLng'>>;

function rerouted(order: ShopOrder, edit: OrderEdit, moment: Moment): ShopOrder {
  const { fulfilment = edit.deliveryAddress ? 'delivery' : order.fulfilment } = edit;
  if (fulfilment === 'pickup') return order.fulfilment === 'pickup' ? order : switchToPickup(order, moment, []);
  const deliveryAddress = edit.deliveryAddress ?? order.deliveryAddress;
  if (!deliveryAddress) throw invalidField('deliveryAddress', 'A delivery needs an address.');
  const isSameAddress = deliveryAddress === order.deliveryAddress;
  const { deliveryLat, deliveryLng } = isSameAddress && typeof edit.deliveryLat !== 'number' ? order : edit;
  const isSamePlace = isSameAddress && deliveryLat === order.deliveryLat && deliveryLng === order.deliveryLng;
  return isSamePlace && order.fulfilment === 'delivery'
    ? order
    : changeAddress(order, { deliveryAddress, deliveryLat, deliveryLng }, moment);
}

/** An edit that switches to pickup removes the delivery fee along with its other units, in one refund. */
function removedByEdit(order: ShopOrder, { fulfilment, remove = [] }: OrderEdit): NonNullable<LineChanges['remove']> {
  const fee = fulfilment === 'pickup' ? feeUnits(order) : [];
  return [...remove, ...fee.filter(({ lineId }) => !remove.some(named => named.lineId === lineId))];
}

/** Changes lines, note and destination in one step. What is left out, or already so, stays. `stock` covers the added products. */
export function editOrder(order: ShopOrder, edit: OrderEdit, stock: StockLevels, moment: Moment): ShopOrder {
  const status = statusAfter(order, 'edit');
  const { add = [], note = order.note } = edit;
  const remove = removedByEdit(order, edit);
  const routed = rerouted(order, edit, moment);
  if (routed.fulfilment === 'pickup' && add.some(line => line.kind === 'delivery'))
    throw invalidField('deliveryFee', 'A pickup order has no delivery fee.');
  if (add.length + remove.length === 0 && note === order.note) return routed;
  const edited = withLinesChanged({ ...routed, note }, { ...edit, remove }, moment);
  return status === 'new' ? edited : withAddedTaken(order, edited, stock);
}

export function fulfilOrder(order: ShopOrder, collect: PayMethod | null | undefined, moment: Moment): ShopOrder {
  const status = statusAfter(order, 'fulfil');
  const settled = collect && order.due > 0 ? recordPayment(order, { method: collect }, moment) : order;
  const paymentId = settled.payments[order.payments.length]?.id;
  const delivery = deliveryEndedAs(order, 'delivered');
  const deliveryId = paymentId && order.status === 'out_for_delivery' ? delivery?.id : undefined;
  return changed(
    withoutFlag(settled, 'delivery_failed'),
    { status, delivery, fulfilledAt: moment.now },
    { type: 'fulfilled', paymentId, deliveryId },
    moment
  );
}

export function addNote(order: ShopOrder, text: string, moment: Moment): ShopOrder {
  if (order.timeline.filter(entry => entry.type === 'note').length >= LIMITS.orderNotes) {
    throw conflict('too_many_notes', `An order holds ${LIMITS.orderNotes} notes at most.`);
  }
  return changed(order, {}, { type: 'note', text }, moment);
}

/** A failed refund is money still owed, so its flag goes only when the money does. */
export const canDismiss = (code: AttentionCode): boolean => code !== 'refund_failed';

export function dismissFlag(order: ShopOrder, code: AttentionCode): ShopOrder {
  if (!canDismiss(code)) throw conflict('wrong_status', 'Retry the refund, or mark it as returned by hand.');
  return withoutFlag(order, code);
}
