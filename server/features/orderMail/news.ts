import type { OrderRefund, ShopOrder, TimelineEntry } from '@storefront/core/contract/orderRecord';
import { isLatePayment } from '@storefront/core/rules/orders/cardSteps';
import { wasLastPosted } from '@storefront/core/rules/orders/orderFacts';
import { amountReturned } from '@storefront/core/rules/orders/refunds';

/** What a mail can be about, with the words that end its subject. */
export const HEADLINES = {
  arrived: 'has reached the shop',
  confirmed: 'is confirmed',
  notConfirmed: 'is not confirmed yet',
  accepted: 'has been accepted',
  notAccepted: 'has not been accepted yet',
  changed: 'has changed',
  ready: 'is ready for pickup',
  notReady: 'is not ready yet',
  awaitsDriver: 'is waiting for its driver',
  onItsWay: 'is on its way',
  delayed: 'is delayed',
  posted: 'has been posted',
  notPosted: 'has not been posted yet',
  newTracking: 'has new tracking details',
  retimed: 'has a new time',
  waiting: 'is still waiting for you',
  rejected: 'has been rejected',
  cancelled: 'has been cancelled',
  paidLate: 'was paid too late',
  refunded: 'has been refunded',
};

type Topic = keyof typeof HEADLINES;

/** What one action gives the buyer to read. */
export interface News {
  topic: Topic;
  refund?: OrderRefund;
  addedLineIds: string[];
  /** It is about the card's part of a refund, whose other parts an earlier mail has told of. */
  endsCardRefund: boolean;
}

const hasGoneBack = (refund?: OrderRefund): boolean => refund?.status === 'done' && amountReturned(refund) > 0;

function refundTopic(order: ShopOrder, { type }: TimelineEntry, refund?: OrderRefund): Topic {
  if (type === 'items_refunded' && !order.fulfilledAt) return 'changed';
  if (hasGoneBack(refund)) return 'refunded';
  return order.fulfilledAt ? 'changed' : 'cancelled';
}

// The buyer gets no mail when an order is handed to them, so there is none to correct.
const CORRECTIONS = { scheduled: 'notConfirmed', accepted: 'notAccepted', ready: 'notReady', fulfilled: null } as const;

function correction(order: ShopOrder, { step }: TimelineEntry): Topic | null {
  if (step === 'fulfilled' && wasLastPosted(order)) return 'notPosted';
  if (step === 'accepted' && order.confirmedAt) return 'confirmed';
  return step ? CORRECTIONS[step] : null;
}

/** Of a driver's reports, the buyer heard only of Picked up and Failed. */
function driverCorrection({ timeline, delivery }: ShopOrder): Topic | null {
  if (!timeline.at(-2)?.type.startsWith('delivery_')) return null;
  return delivery?.status === 'picked_up' ? 'onItsWay' : 'awaitsDriver';
}

/** What each kind of timeline entry tells the buyer. Null sends no mail. */
const TOPICS: Record<TimelineEntry['type'], Topic | ((...about: Parameters<typeof refundTopic>) => Topic | null) | null> = {
  placed: null,
  sold: null,
  paid: null,
  payment_corrected: null,
  edited: (_order, { lineIds }, refund) => (refund || lineIds?.length ? 'changed' : null),
  undone: correction,
  amount_refunded: (_order, _entry, refund) => (hasGoneBack(refund) ? 'refunded' : 'changed'),
  scheduled: 'confirmed',
  accepted: 'accepted',
  rejected: 'rejected',
  ready: 'ready',
  // An order that came back from a delivery is ready already, so no Mark ready will follow.
  switched_to_pickup: order => (order.status === 'ready' ? 'ready' : 'changed'),
  time_promised: 'retimed',
  reminded: 'waiting',
  address_changed: 'changed',
  delivery_requested: 'awaitsDriver',
  delivery_assigned: null,
  delivery_picked_up: 'onItsWay',
  delivery_failed: 'delayed',
  delivery_cancelled: 'delayed',
  driver_overpaid: null,
  driver_gave_back: null,
  driver_collected: null,
  driver_delivered: null,
  driver_undone: driverCorrection,
  posted: order => (order.parcels.length > 0 ? 'posted' : null),
  parcels_replaced: 'newTracking',
  fulfilled: null,
  cancelled: 'cancelled',
  cancelled_by_buyer: 'cancelled',
  items_refunded: refundTopic,
  refunded: refundTopic,
  refund_done: 'refunded',
  refund_failed: null,
  refund_retried: null,
  refund_overdue: null,
  customer_attached: null,
  stock_missing: null,
  note: null,
};

function topicOf(order: ShopOrder, entry: TimelineEntry, refund: OrderRefund | undefined): Topic | null {
  if (isLatePayment(entry)) return 'paidLate';
  const topic = TOPICS[entry.type];
  return typeof topic === 'function' ? topic(order, entry, refund) : topic;
}

/** An action may add several timeline entries. The last that concerns the buyer names the mail. */
export function newsIn(entries: TimelineEntry[], order: ShopOrder): News | undefined {
  const refund = order.refunds.find(({ id }) => entries.some(entry => entry.refundId === id));
  const topic = entries.map(entry => topicOf(order, entry, refund)).findLast(Boolean);
  if (!topic) return undefined;
  const endsCardRefund = entries.some(entry => entry.type === 'refund_done');
  return { topic, refund, addedLineIds: entries.flatMap(entry => entry.lineIds ?? []), endsCardRefund };
}
