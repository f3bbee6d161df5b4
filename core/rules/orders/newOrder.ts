import type { OrderLine, ShopOrder } from '../../contract/orderRecord';
import type { Moment } from './orderChange';
import { byTender, withMoney } from './orderMoney';
import { dueAtOf } from './orderTimes';
import type { CartPrice, PricedLine } from '../money/pricing';

export type OrderDraft = Pick<ShopOrder, 'storeId' | 'number' | 'paymentMethod'> & Partial<Omit<ShopOrder, 'lines'>> & CartPrice;

/** A priced line as part of an order, holding no stock yet. */
export const openLine = (line: PricedLine, id: string): OrderLine => ({
  id,
  ...line,
  refundedQty: 0,
  takenQty: 0,
  restockedQty: 0,
  writtenOffQty: 0,
});

/** A priced draft as a new order: gift value paid, the total due, and no stock taken. */
export function openOrder(draft: OrderDraft, { now, newId }: Moment): ShopOrder {
  const order = withMoney({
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
    parcels: [],
    wantedAt: null,
    readyBy: null,
    scheduled: false,
    packedLineIds: [],
    packingVersion: 0,
    rejectReason: null,
    offlineId: null,
    createdAt: now,
    dueAt: now,
    fulfilledAt: null,
    refunds: [],
    attention: [],
    timeline: [{ type: 'placed', at: now, status: 'new' }],
    ...draft,
    paymentMethod: draft.total === 0 && draft.giftCardApplied > 0 ? 'gift_card' : draft.paymentMethod,
    lines: draft.lines.map(line => openLine(line, newId())),
  });
  order.dueAt = dueAtOf(order);
  return order;
}
