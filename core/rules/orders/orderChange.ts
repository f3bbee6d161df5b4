import type { AttentionCode, ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import { isClosed } from './orderFacts';

/** The clock and the id maker, which the rules are handed because they do no I/O. */
export interface Moment {
  now: string;
  newId: () => string;
}

function paymentStatusOf(order: ShopOrder): ShopOrder['paymentStatus'] {
  if (!isClosed(order)) return order.due > 0 ? 'unpaid' : 'paid';
  if (order.paymentStatus === 'unpaid') return 'unpaid';
  return order.refunds.every(refund => refund.status === 'done') ? 'refunded' : 'paid';
}

/** The order with some fields changed and the change on its timeline. Every step ends here. */
export function changed(
  order: ShopOrder,
  fields: Partial<ShopOrder>,
  entry: Omit<TimelineEntry, 'at' | 'status'>,
  { now }: Moment
): ShopOrder {
  const next = { ...order, ...fields };
  return { ...next, paymentStatus: paymentStatusOf(next), timeline: [...order.timeline, { ...entry, at: now, status: next.status }] };
}

export const withoutFlag = (order: ShopOrder, code: AttentionCode): ShopOrder => ({
  ...order,
  attention: order.attention.filter(flag => flag.code !== code),
});

export const withFlag = (order: ShopOrder, flag: ShopOrder['attention'][number]): ShopOrder => ({
  ...order,
  attention: [...withoutFlag(order, flag.code).attention, flag],
});
