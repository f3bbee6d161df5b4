import type { OrderPayment, OrderStatus, ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import { conflict } from '../refusal';
import { changed, type Moment } from './orderChange';
import { changesValue, heldQty, standingEntries } from './orderFacts';
import { paymentFields } from './paymentSteps';

export type UndoableStep = NonNullable<TimelineEntry['step']>;

export const STATUS_BEFORE: Record<UndoableStep, OrderStatus> = {
  scheduled: 'new',
  accepted: 'new',
  ready: 'accepted',
  fulfilled: 'ready',
};

export interface UndoPlan {
  /** The step that is taken back, which is also the order's status now, unless it is a confirmation. */
  step: UndoableStep;
  /** It was collected in that same step, and will be due again. */
  payment?: OrderPayment;
  /** The units that go back in stock. */
  restocked: { lineId: string; qty: number }[];
}

/** What Undo would take back, or null where it is not possible. */
export function planUndo({ status: step, channel, lines, timeline, payments, confirmedAt }: ShopOrder): UndoPlan | null {
  if (step === 'new') return confirmedAt ? { step: 'scheduled', restocked: [] } : null;
  if (step === 'accepted') {
    return { step, restocked: lines.map(line => ({ lineId: line.id, qty: heldQty(line) })).filter(({ qty }) => qty > 0) };
  }
  if (step === 'ready') {
    const cause = timeline.findLast(({ type }) => type === 'ready' || type === 'delivery_requested' || type === 'posted');
    return cause?.type === 'ready' ? { step, restocked: [] } : null;
  }
  if (step !== 'fulfilled' || channel === 'pos') return null;
  const last = timeline.findLast(entry => entry.type === 'fulfilled' || changesValue(entry));
  if (last?.type !== 'fulfilled') return null;
  // Money that the driver has reported too was really paid.
  const isWithDriver = standingEntries({ timeline }).some(
    ({ type, deliveryId }) => type === 'driver_collected' && deliveryId === last.deliveryId
  );
  return { step, restocked: [], payment: isWithDriver ? undefined : payments.find(({ id }) => id === last.paymentId) };
}

/** The time that was last promised by itself, or that of a later entry which `replacesIt`. */
const lastPromise = ({ timeline }: ShopOrder, replacesIt: (entry: TimelineEntry) => boolean): string | null =>
  timeline.findLast(entry => entry.type === 'time_promised' || replacesIt(entry))?.readyBy ?? null;

function fieldsBefore(order: ShopOrder, { step, payment }: UndoPlan): Partial<ShopOrder> {
  if (step === 'scheduled') {
    // A time that was promised by itself stays, unless undoing an accept has cleared it since.
    return { confirmedAt: undefined, scheduled: false, readyBy: lastPromise(order, entry => entry.step === 'accepted') };
  }
  if (step === 'accepted') {
    const readyBy = order.confirmedAt ? lastPromise(order, entry => entry.type === 'scheduled') : null;
    return { readyBy, lines: order.lines.map(line => ({ ...line, takenQty: line.takenQty - heldQty(line) })) };
  }
  if (step === 'ready') return {};
  const payments = order.payments.filter(other => other !== payment);
  // A delivery never moves back, so one that was marked delivered by mistake is no longer this order's.
  const delivery = order.delivery?.status === 'delivered' ? null : order.delivery;
  return { ...paymentFields(order, payments), fulfilledAt: null, delivery, parcels: [] };
}

/** Takes back the last forward step. */
export function undoStep(order: ShopOrder, moment: Moment): ShopOrder {
  const plan = planUndo(order);
  if (!plan) throw conflict('wrong_status', 'This order has no step that can be undone.');
  const { step, payment } = plan;
  const takenBack = payment && { paymentId: payment.id, amount: payment.amount, method: payment.method };
  return changed(order, { ...fieldsBefore(order, plan), status: STATUS_BEFORE[step] }, { type: 'undone', step, ...takenBack }, moment);
}
