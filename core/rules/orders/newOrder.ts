import type { OrderLine, ShopOrder } from '../../contract/orderRecord';
import type { Moment } from './orderChange';
import { byTender, withMoney } from './orderMoney';
import { withDueAt } from './orderTimes';
import { netsAfterDiscount, type Totals } from '../money/pricing';

export type DraftLine = Pick<OrderLine, 'productId' | 'serviceId' | 'name' | 'unitPrice' | 'qty'>;

export type OrderDraft = Pick<ShopOrder, 'storeId' | 'number' | 'paymentMethod'> &
  Partial<Omit<ShopOrder, 'lines'>> &
  Totals & { lines: DraftLine[] };

/** Drafts as lines that share a discount and hold no stock. */
export function openLines(drafts: readonly DraftLine[], discount: number, idOf: (index: number) => string): OrderLine[] {
  const nets = netsAfterDiscount(drafts, discount);
  const untouched = { refundedQty: 0, takenQty: 0, restockedQty: 0, writtenOffQty: 0 };
  return drafts.map((line, index) => ({ id: idOf(index), ...line, net: nets[index] ?? 0, ...untouched }));
}

/** A priced draft as a new order: gift value paid, the total due, and no stock taken. */
export function openOrder(draft: OrderDraft, { now, newId }: Moment): ShopOrder {
  const order = withDueAt({
    id: newId(),
    version: 1,
    position: null,
    channel: 'online',
    status: 'new',
    unseen: false,
    customerId: null,
    customer: null,
    buyerId: null,
    note: null,
    couponId: null,
    couponCode: null,
    couponPercent: 0,
    giftCardId: null,
    giftCardEnding: null,
    payments: [],
    paid: byTender(tender => (tender === 'giftCard' ? draft.giftCardApplied : 0)),
    due: 0,
    paymentStatus: 'unpaid',
    paymentRef: null,
    fulfilment: 'pickup',
    deliveryAddress: null,
    deliveryLat: null,
    deliveryLng: null,
    delivery: null,
    wantedAt: null,
    readyBy: null,
    packedLineIds: [],
    packingVersion: 0,
    rejectReason: null,
    offlineId: null,
    createdAt: now,
    fulfilledAt: null,
    refunds: [],
    attention: [],
    timeline: [{ type: 'placed', at: now, status: 'new' }],
    ...draft,
    paymentMethod: draft.total === 0 && draft.giftCardApplied > 0 ? 'gift_card' : draft.paymentMethod,
    lines: openLines(draft.lines, draft.discount, () => newId()),
  });
  return withMoney(order);
}
