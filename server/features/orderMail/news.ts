import type { OrderRefund, ShopOrder, TimelineEntry } from '@storefront/core/contract/orderRecord';
import { isLatePayment } from '@storefront/core/rules/orders/cardSteps';

export type Topic = 'accepted' | 'changed' | 'ready' | 'onItsWay' | 'delayed' | 'rejected' | 'cancelled' | 'paidLate' | 'refunded';

/** What one action gives the buyer to read. */
export interface News {
  topic: Topic;
  refund?: OrderRefund;
  /** The seller returned a failed card refund some other way. */
  byHand: boolean;
}

const TOPICS: Partial<Record<TimelineEntry['type'], Topic>> = {
  accepted: 'accepted',
  ready: 'ready',
  switched_to_pickup: 'changed',
  address_changed: 'changed',
  delivery_requested: 'onItsWay',
  delivery_failed: 'delayed',
  delivery_cancelled: 'delayed',
  rejected: 'rejected',
  cancelled: 'cancelled',
  cancelled_by_buyer: 'cancelled',
  refund_done: 'refunded',
};

function topicOf(order: ShopOrder, entry: TimelineEntry, refund: OrderRefund | undefined): Topic | undefined {
  if (isLatePayment(entry)) return 'paidLate';
  const { type } = entry;
  if (type !== 'refunded' && type !== 'items_refunded') return TOPICS[type];
  const wentBack = refund?.status === 'done' && refund.amount > refund.fromDue;
  if (type === 'items_refunded' && !order.fulfilledAt) return 'changed';
  if (wentBack) return 'refunded';
  return order.fulfilledAt ? 'changed' : 'cancelled';
}

/** An action may add several timeline entries. The last that concerns the buyer names the mail. */
export function newsFor(before: ShopOrder, after: ShopOrder): News | undefined {
  const entries = after.timeline.slice(before.timeline.length);
  const refund = after.refunds.find(({ id }) => entries.some(entry => entry.refundId === id));
  const topic = entries.map(entry => topicOf(after, entry, refund)).findLast(Boolean);
  return topic && { topic, refund, byHand: entries.some(entry => entry.type === 'refund_done' && !entry.method) };
}
