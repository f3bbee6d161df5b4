import { z } from 'zod';
import { amount, shortLine, timestamp } from './common';
import { taxMode, taxRow } from './tax';

export const orderStatus = z.enum(['new', 'accepted', 'ready', 'out_for_delivery', 'fulfilled', 'rejected', 'cancelled', 'refunded']);
export const orderTab = z.enum(['new', 'in_progress', 'done', 'cancelled']);
export const paymentMethod = z.enum(['card', 'cash', 'gift_card']);
export const collectMethod = z.enum(['cash', 'card']);
export const payMethod = z.enum(['cash', 'card', 'transfer']);
export const fulfilment = z.enum(['pickup', 'delivery']);
export const deliveryStatus = z.enum(['requested', 'assigned', 'picked_up', 'delivered', 'failed', 'cancelled']);

export const attentionCode = z.enum([
  'refund_failed',
  'refund_overdue',
  'delivery_failed',
  'driver_overpaid',
  'mail_failed',
  'gift_card_void',
  'stock_short',
  'stock_missing',
  'gift_card_short',
  'coupon_invalid',
  'price_differs',
  'item_deleted',
  'customer_unknown',
  'date_doubtful',
  'card_unconfirmed',
]);

const byTender = z.object({
  cash: amount,
  terminal: amount.describe("A card on the shop's own terminal"),
  transfer: amount,
  gateway: amount.describe('A card charged through the payment gateway'),
  giftCard: amount,
});

const payment = z.object({
  id: z.string(),
  at: timestamp,
  method: payMethod,
  tender: byTender.keyof().exclude(['giftCard']).describe("As `method`, but tells the shop's own terminal from the gateway"),
  amount,
});

const line = z.object({
  id: z.string(),
  kind: z.enum(['product', 'service', 'charge', 'delivery']).describe('The first two are the goods. The others are never discounted'),
  productId: z.string().nullable(),
  serviceId: z.string().nullable(),
  name: z.string(),
  unitPrice: amount,
  qty: z.int(),
  note: z.string().optional().describe('What the buyer asks of this line, such as the words on a cake'),
  refundedQty: z.int(),
  net: amount.describe("The line's total less its share of the discount"),
  taxPercent: z.number(),
  tax: amount.describe("Inside `net` or on top of it, as the order's `taxMode` says"),
  takenQty: z.int().describe('Units taken from stock'),
  madeToOrder: z.literal(true).optional().describe('It took no stock, since its product was made to order then'),
  restockedQty: z.int(),
  writtenOffQty: z.int(),
});

const refund = z.object({
  id: z.string(),
  at: timestamp,
  amount,
  fromDue: amount,
  toPayment: amount,
  toGiftCard: amount,
  to: byTender.describe('What it drew on'),
  via: payMethod.optional().describe('How the seller handed back its cash, terminal and transfer parts. Left out, each went as it came'),
  byHandVia: payMethod.optional().describe("How the seller returned the gateway's part, after that was refused"),
  taxes: z.array(taxRow).describe('`base + tax` sums to `amount`. Empty with no tax'),
  status: z.enum(['pending', 'done', 'failed']),
  lines: z.array(z.object({ lineId: z.string(), qty: z.int(), amount, restocked: z.int(), writtenOff: z.int() })),
});

const parcel = z.object({ carrier: z.string(), trackingNumber: z.string().nullable(), trackingUrl: z.string().nullable() });

const timelineEntry = z.object({
  type: z.enum([
    'placed',
    'sold',
    'paid',
    'payment_corrected',
    'scheduled',
    'accepted',
    'rejected',
    'ready',
    'edited',
    'undone',
    'switched_to_pickup',
    'address_changed',
    'time_promised',
    'reminded',
    'delivery_requested',
    'delivery_assigned',
    'delivery_picked_up',
    'delivery_failed',
    'delivery_cancelled',
    'driver_overpaid',
    'driver_gave_back',
    'driver_collected',
    'driver_delivered',
    'driver_undone',
    'posted',
    'parcels_replaced',
    'fulfilled',
    'cancelled',
    'cancelled_by_buyer',
    'amount_refunded',
    'items_refunded',
    'refunded',
    'refund_done',
    'refund_failed',
    'refund_retried',
    'refund_overdue',
    'customer_attached',
    'stock_missing',
    'note',
  ]),
  at: timestamp,
  status: orderStatus.describe("The order's status afterwards"),
  amount: amount.optional(),
  method: payMethod.optional(),
  reason: z.string().optional(),
  text: z.string().optional(),
  readyBy: timestamp.optional(),
  refundId: z.string().optional(),
  deliveryId: z.string().optional().describe('The delivery that it started, or that it happened on'),
  reportVersion: z
    .int()
    .optional()
    .describe("On a driver's report, and on the entry that undoes it: the order's version after that report"),
  due: amount.optional().describe('While the order is out for delivery: what is due afterwards'),
  paymentId: z.string().optional().describe('The payment that the step recorded, corrected or took back'),
  formerMethod: z.union([paymentMethod, payMethod]).optional().describe("On `payment_corrected`, the payment's. On `paid`, the order's"),
  lineIds: z.array(z.string()).optional().describe('On `edited`: the lines that it added'),
  added: amount.optional().describe('On `edited`: what those lines are worth'),
  step: z.enum(['scheduled', 'accepted', 'ready', 'fulfilled']).optional().describe('On `undone`: the step that it took back'),
});

export const orderRecord = z
  .object({
    id: z.string(),
    storeId: z.string(),
    number: z.int(),
    version: z.int(),
    position: z.int().nullable().describe('The order in which orders reached the seller'),
    channel: z.enum(['online', 'pos']),
    status: orderStatus,
    unseen: z.boolean().describe('An online card order that has not been paid, and so has not reached the seller'),
    customerId: z.string().nullable(),
    customer: z.object({ name: z.string(), email: z.string().nullable(), phone: z.string().nullable() }).nullable(),
    buyerId: z.string().nullable().describe('The account that placed it'),
    note: z.string().nullable(),
    lines: z.array(line),
    subtotal: amount,
    discount: amount,
    taxMode,
    taxAdded: amount.describe('The tax of all lines if it is added, else 0. It is part of `total`'),
    taxes: z.array(taxRow).describe('The order as it stands now: `base + tax` sums to its value. Empty with no tax'),
    giftCardApplied: amount,
    total: amount,
    couponId: z.string().nullable(),
    couponCode: z.string().nullable(),
    couponPercent: z.int().describe("The coupon's percent when the order was placed, which added lines get too. Else 0"),
    giftCardId: z.string().nullable(),
    giftCardEnding: z.string().nullable(),
    payments: z.array(payment).describe('All cash, card and transfer money that it took, oldest first'),
    due: amount,
    paid: byTender.describe('What was collected, before any refund'),
    paymentStatus: z.enum(['unpaid', 'paid', 'refunded']),
    paymentMethod,
    paymentRef: z.string().nullable(),
    fulfilment,
    deliveryAddress: z.string().nullable(),
    deliveryLat: z.number().nullable(),
    deliveryLng: z.number().nullable(),
    delivery: z.object({ id: z.string(), status: deliveryStatus }).nullable().describe('The latest delivery'),
    parcels: z.array(parcel).describe('Empty unless it was sent by post'),
    wantedAt: timestamp.nullable().describe('The time that the buyer asked for'),
    readyBy: timestamp.nullable().describe('The time that the seller promised'),
    dueAt: timestamp.describe('`readyBy`, else `wantedAt`, else `createdAt`'),
    confirmedAt: timestamp.optional().describe('When the seller confirmed it for a later day. It stays once that day has come'),
    scheduled: z.boolean().describe('It is confirmed, and waits for its day'),
    packedLineIds: z.array(z.string()),
    packingVersion: z.int().describe('Grows with each tick. `version` does not, so a tick makes no other action stale'),
    invoiceNumber: z.int().optional().describe('Its first invoice, once it has one'),
    rejectReason: z.string().nullable(),
    offlineId: z.string().nullable(),
    createdAt: timestamp,
    fulfilledAt: timestamp.nullable(),
    refunds: z.array(refund),
    attention: z.array(z.object({ code: attentionCode, message: z.string(), amount: amount.optional(), detail: z.string().optional() })),
    timeline: z.array(timelineEntry),
    shortages: z.array(shortLine).optional().describe('On a new order: the lines that stock cannot cover now'),
    needsStock: z.boolean().optional().describe('On a new order: whether accepting it takes any stock'),
  })
  .meta({ id: 'Order' });

export type ShopOrder = z.output<typeof orderRecord>;
export type OrderStatus = z.output<typeof orderStatus>;
export type OrderTab = z.output<typeof orderTab>;
export type OrderLine = z.output<typeof line>;
export type LineKind = OrderLine['kind'];
export type Parcel = z.output<typeof parcel>;
export type OrderRefund = z.output<typeof refund>;
export type TimelineEntry = z.output<typeof timelineEntry>;
export type AttentionCode = z.output<typeof attentionCode>;
export type CollectMethod = z.output<typeof collectMethod>;
export type PayMethod = z.output<typeof payMethod>;
export type OrderPayment = z.output<typeof payment>;
export type PaymentTender = OrderPayment['tender'];
export type Tender = keyof z.output<typeof byTender>;
