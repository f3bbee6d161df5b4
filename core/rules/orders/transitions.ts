import type { OrderStatus, ShopOrder } from '../../contract/orderRecord';
import { conflict } from '../refusal';
import { keptTotal } from './orderMoney';
import { wasDeliveredAnyway } from './orderFacts';

interface Transition {
  from: readonly OrderStatus[];
  /** Left out where the status stays. */
  to?: OrderStatus;
  when?: (order: ShopOrder) => boolean;
  /** For a refusal that someone other than the seller reads. */
  refusal?: string;
}

const BEFORE_FULFILLED = ['new', 'accepted', 'ready', 'out_for_delivery'] as const;
const NOT_CLOSED = [...BEFORE_FULFILLED, 'fulfilled'] as const;
const forPickup = (order: ShopOrder): boolean => order.fulfilment === 'pickup';
const forDelivery = (order: ShopOrder): boolean => order.fulfilment === 'delivery';

const TABLE = {
  accept: { from: ['new'], to: 'accepted' },
  schedule: { from: ['new'], when: order => !order.scheduled },
  reject: { from: ['new'], to: 'rejected' },
  ready: { from: ['accepted'], to: 'ready', when: forPickup },
  requestDelivery: { from: ['accepted', 'ready'], to: 'out_for_delivery', when: forDelivery },
  post: { from: ['accepted', 'ready'], to: 'out_for_delivery', when: forDelivery },
  replaceParcels: { from: ['fulfilled'], when: order => order.parcels.length > 0 },
  endDelivery: { from: ['out_for_delivery'], to: 'ready' },
  fulfil: {
    from: ['ready', 'out_for_delivery'],
    to: 'fulfilled',
    when: order => order.status !== 'ready' || forPickup(order) || wasDeliveredAnyway(order),
  },
  switchToPickup: { from: ['new', 'accepted', 'ready'], when: forDelivery },
  changeAddress: { from: ['new', 'accepted', 'ready'] },
  edit: { from: ['new', 'accepted', 'ready', 'fulfilled'] },
  setTime: { from: ['new', 'accepted', 'ready'] },
  pack: { from: ['accepted'] },
  remind: { from: ['ready'], when: forPickup },
  cancel: { from: BEFORE_FULFILLED, to: 'cancelled' },
  cancelAsBuyer: {
    from: ['new'],
    to: 'cancelled',
    when: order => !order.confirmedAt && order.payments.every(payment => payment.tender === 'gateway'),
    refusal: 'The shop has already handled this order. Contact the shop to cancel it.',
  },
  recordPayment: { from: NOT_CLOSED, when: order => order.due > 0 },
  correctPayment: { from: [...NOT_CLOSED, 'cancelled'] },
  refundAmount: { from: [...NOT_CLOSED, 'cancelled'], when: order => order.status !== 'cancelled' || keptTotal(order) > 0 },
  refundSome: { from: NOT_CLOSED },
  refundAll: { from: NOT_CLOSED, to: 'refunded', when: order => order.due === 0 || order.status === 'fulfilled' },
} satisfies Record<string, Transition>;

export type OrderStep = keyof typeof TABLE;

/** Which step is allowed from which status. The server enforces it and the app draws its buttons from it. */
export const TRANSITIONS: Record<OrderStep, Transition> = TABLE;

export function canTake(order: ShopOrder, step: OrderStep): boolean {
  const { from, when } = TRANSITIONS[step];
  return from.includes(order.status) && (when?.(order) ?? true);
}

/** The status after a step. Refuses a step that the table does not allow. */
export function statusAfter(order: ShopOrder, step: OrderStep): OrderStatus {
  if (canTake(order, step)) return TRANSITIONS[step].to ?? order.status;
  const standing = `${order.status.replaceAll('_', ' ')}, ${order.due > 0 ? 'unpaid' : 'with nothing due'}, for ${order.fulfilment}`;
  throw conflict('wrong_status', TRANSITIONS[step].refusal ?? `That step is not possible for this order: it is ${standing}.`);
}

const FORWARD_STEPS = ['accept', 'ready', 'fulfil', 'requestDelivery', 'recordPayment'] as const;

/** The one step that moves an order on, or null once it is finished. */
export const nextStep = (order: ShopOrder): (typeof FORWARD_STEPS)[number] | null =>
  FORWARD_STEPS.find(step => canTake(order, step)) ?? null;
