// The one place that knows how earlier releases stored an order. The server's data and a phone's cache both come through it.
import type { OrderPayment, PaymentTender, ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { percentBehind, type CouponRate } from '../money/pricing';
import { byTender, paymentOf, withMoney } from './orderMoney';
import { withDueAt } from './orderTimes';

/** 1 is release 0.1.0. A new format comes with a migration, which keeps older releases away from the data. */
export const ORDER_FORMAT = 2;

/** Format 1 kept totals by tender. Each recorded payment is on the timeline, and the rest was paid at the till. */
function withDatedPayments(order: ShopOrder): Pick<ShopOrder, 'payments' | 'timeline'> {
  const cardTender = order.channel === 'online' && order.paid.gateway > 0 ? 'gateway' : 'terminal';
  const recorded: OrderPayment[] = [];
  const timeline = order.timeline.map((entry, index): TimelineEntry => {
    const last = recorded.at(-1);
    if (entry.type === 'fulfilled' && order.timeline[index - 1]?.type === 'paid' && last?.at === entry.at) {
      return { ...entry, paymentId: last.id };
    }
    if (entry.type !== 'paid') return entry;
    const paymentId = `${order.id}-${index}`;
    recorded.push(paymentOf(paymentId, entry.at, entry.method === 'cash' ? 'cash' : cardTender, entry.amount ?? 0));
    return { ...entry, paymentId };
  });
  const atTheTill = (['cash', 'terminal', 'gateway'] satisfies PaymentTender[]).flatMap(tender => {
    const amount = order.paid[tender] - sumOf(recorded, payment => (payment.tender === tender ? payment.amount : 0));
    return amount > 0 ? paymentOf(`${order.id}-${tender}`, order.createdAt, tender, amount) : [];
  });
  return { payments: [...atTheTill, ...recorded], timeline };
}

/** An order as release 0.1.0 wrote it, in today's format. A new field gets its default here. `coupon` is the order's, as it stands now. */
export function upgradeOrder(old: ShopOrder, coupon?: CouponRate, position: number | null = old.number): ShopOrder {
  return withMoney({
    ...withDueAt({ ...old, position, wantedAt: null, packedLineIds: [], packingVersion: 0 }),
    ...withDatedPayments(old),
    couponPercent: percentBehind(old, coupon),
    refunds: old.refunds.map(refund => ({ ...refund, to: byTender(tender => refund.to[tender] ?? 0) })),
  });
}
