// From release 0.1.0 to 0.2.0, where only orders changed. A released step never changes, so it uses none of today's rules.
import { sumOf } from '../money/amounts';
import type { Entry2, Order2, Payment2, Refund2 } from './format2';

type Tenders1 = Omit<Order2['paid'], 'transfer'>;
type AddedIn2 = 'position' | 'wantedAt' | 'dueAt' | 'packedLineIds' | 'packingVersion' | 'payments' | 'couponPercent';
type Order1 = Omit<Order2, AddedIn2 | 'paid' | 'refunds'> & { paid: Tenders1; refunds: (Omit<Refund2, 'to'> & { to: Tenders1 })[] };

/** What format 1 kept outside an order's record. */
export interface OrderSurroundings {
  position?: number | null;
  /** The order's coupon, as it stands now. */
  coupon?: { type: 'percent' | 'fixed'; value: number };
}

const paymentOf = (id: string, at: string, tender: 'cash' | 'terminal' | 'gateway', amount: number): Payment2 => ({
  id,
  at,
  method: tender === 'cash' ? 'cash' : 'card',
  tender,
  amount,
});

/** Format 1 kept totals by tender. Each recorded payment is on the timeline, and the rest was paid at the till. */
function datedPayments(order: Order1): Pick<Order2, 'payments' | 'timeline'> {
  const cardTender = order.channel === 'online' && order.paid.gateway > 0 ? 'gateway' : 'terminal';
  const recorded: Payment2[] = [];
  const timeline = order.timeline.map((entry, index): Entry2 => {
    const last = recorded.at(-1);
    if (entry.type === 'fulfilled' && order.timeline[index - 1]?.type === 'paid' && last?.at === entry.at) {
      return { ...entry, paymentId: last.id };
    }
    if (entry.type !== 'paid') return entry;
    const paymentId = `${order.id}-${index}`;
    recorded.push(paymentOf(paymentId, entry.at, entry.method === 'cash' ? 'cash' : cardTender, entry.amount ?? 0));
    return { ...entry, paymentId };
  });
  const atTheTill = (['cash', 'terminal', 'gateway'] as const).flatMap(tender => {
    const amount = order.paid[tender] - sumOf(recorded, payment => (payment.tender === tender ? payment.amount : 0));
    return amount > 0 ? paymentOf(`${order.id}-${tender}`, order.createdAt, tender, amount) : [];
  });
  return { payments: [...atTheTill, ...recorded], timeline };
}

/** The coupon may have been edited since, and then the order's amounts tell which percent it gave. */
function couponPercent({ subtotal, discount }: Order1, coupon: OrderSurroundings['coupon']): number {
  if (coupon?.type !== 'percent') return 0;
  return [coupon.value, Math.ceil((100 * discount) / subtotal)].find(percent => Math.floor((subtotal * percent) / 100) === discount) ?? 0;
}

export const orderToFormat2 = (order: Order1, { position = null, coupon }: OrderSurroundings = {}): Order2 => ({
  ...order,
  ...datedPayments(order),
  position,
  wantedAt: null,
  dueAt: order.readyBy ?? order.createdAt,
  packedLineIds: [],
  packingVersion: 0,
  couponPercent: couponPercent(order, coupon),
  paid: { ...order.paid, transfer: 0 },
  refunds: order.refunds.map(refund => ({ ...refund, to: { ...refund.to, transfer: 0 } })),
});
