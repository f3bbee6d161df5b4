import type { AttentionCode, ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import { missingQty } from './orderFacts';
import { withMoney } from './orderMoney';
import { dueAtOf } from './orderTimes';

/** The clock and the id maker, which the rules are handed because they do no I/O. */
export interface Moment {
  now: string;
  newId: () => string;
}

/** The flags for missing gift value and missing units follow what is still missing, and go with the last of it. */
const flagsAfter = ({ attention, due, lines, status }: ShopOrder): ShopOrder['attention'] =>
  attention.flatMap(flag => {
    if (flag.code === 'gift_card_short') return due > 0 ? { ...flag, amount: Math.min(flag.amount ?? due, due) } : [];
    if (flag.code !== 'stock_missing') return flag;
    const short = status === 'new' || status === 'fulfilled' ? [] : lines.filter(line => missingQty(line) > 0);
    return short.length > 0 ? { ...flag, detail: short.map(line => `${missingQty(line)} × ${line.name}`).join(', ') } : [];
  });

/** The order with some fields changed, its money worked out again, and the change on its timeline. Every step ends here. */
export function changed(
  order: ShopOrder,
  fields: Partial<Omit<ShopOrder, 'paid' | 'due' | 'paymentStatus'>>,
  { type, ...details }: Omit<TimelineEntry, 'at' | 'status'>,
  { now }: Moment
): ShopOrder {
  const next = withMoney(order, fields);
  const forDriver = next.status === 'out_for_delivery' && { due: next.due };
  next.dueAt = dueAtOf(next);
  next.attention = flagsAfter(next);
  next.timeline = [...order.timeline, { type, ...details, ...forDriver, at: now, status: next.status }];
  return next;
}

export const withoutFlag = (order: ShopOrder, code: AttentionCode): ShopOrder => ({
  ...order,
  attention: order.attention.filter(flag => flag.code !== code),
});

export const withFlag = (order: ShopOrder, flag: ShopOrder['attention'][number]): ShopOrder => ({
  ...order,
  attention: [...withoutFlag(order, flag.code).attention, flag],
});
