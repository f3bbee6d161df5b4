// All that a buyer may see of their order. A new field or timeline type stays the seller's until it is listed here.
import { z } from 'zod';
import { amount, only } from './common';
import { orderRecord } from './orderRecord';

const { customer, delivery, lines, payments, refunds, timeline } = orderRecord.shape;

export const buyerEntryType = timeline.element.shape.type.extract([
  ...(['placed', 'sold', 'accepted', 'rejected', 'ready', 'fulfilled', 'cancelled', 'cancelled_by_buyer', 'undone'] as const),
  ...(['edited', 'switched_to_pickup', 'address_changed', 'time_promised', 'scheduled', 'reminded', 'customer_attached'] as const),
  ...(['delivery_requested', 'delivery_assigned', 'delivery_picked_up', 'delivery_failed', 'delivery_cancelled'] as const),
  ...(['paid', 'payment_corrected', 'driver_overpaid', 'driver_gave_back', 'driver_undone', 'posted', 'parcels_replaced'] as const),
  ...(['amount_refunded', 'items_refunded', 'refunded', 'refund_done'] as const),
]);

export const buyerOrderRecord = z
  .object({
    ...only(
      orderRecord,
      ['id', 'storeId', 'number', 'version', 'channel', 'status', 'customerId', 'note', 'rejectReason', 'offlineId'],
      ['subtotal', 'discount', 'couponCode', 'couponPercent', 'taxMode', 'taxAdded', 'taxes', 'giftCardApplied', 'giftCardEnding'],
      ['total', 'due', 'paymentStatus', 'paymentMethod', 'paymentRef'],
      ['fulfilment', 'deliveryAddress', 'deliveryLat', 'deliveryLng', 'parcels'],
      ['wantedAt', 'readyBy', 'dueAt', 'confirmedAt', 'scheduled', 'createdAt', 'fulfilledAt']
    ),
    customer: z.object(only(customer.unwrap(), ['name', 'email', 'phone'])).nullable(),
    delivery: z.object(only(delivery.unwrap(), ['id', 'status'])).nullable(),
    lines: z.array(
      z.object(
        only(
          lines.element,
          ['id', 'kind', 'productId', 'serviceId', 'name', 'note'],
          ['unitPrice', 'qty', 'refundedQty', 'net', 'taxPercent', 'tax']
        )
      )
    ),
    payments: z.array(z.object(only(payments.element, ['id', 'at', 'method', 'amount']))),
    refunds: z.array(z.object(only(refunds.element, ['id', 'at', 'amount', 'fromDue', 'toPayment', 'toGiftCard', 'taxes', 'status']))),
    timeline: z.array(z.object({ type: buyerEntryType, ...only(timeline.element, ['at', 'status', 'amount', 'step']) })),
    statement: z
      .object({
        rows: z.array(
          z.object({
            kind: z.enum(['goods', 'discount', 'charge', 'delivery', 'lowered', 'tax']),
            amount: z.int(),
            name: z.string().optional().describe("A charge's or a tax's name, or the coupon's code"),
            qty: z.int().optional(),
            percent: z.number().optional(),
          })
        ),
        value: amount.describe('The sum of the rows, before any gift card'),
      })
      .describe('What the order comes to after its edits and refunds, ready to show. A closed order is shown as it was ordered'),
    checkoutUrl: z.string().optional().describe('Where the buyer pays, while a card payment is open'),
  })
  .meta({ id: 'BuyerOrder' });

export const orderQuote = z.object({
  lines: z.array(buyerOrderRecord.shape.lines.element.omit({ id: true, refundedQty: true })),
  ...only(buyerOrderRecord, ['subtotal', 'discount', 'taxMode', 'taxAdded', 'taxes', 'giftCardApplied', 'total', 'statement']),
});

export type BuyerOrder = z.output<typeof buyerOrderRecord>;
export type StatementRow = BuyerOrder['statement']['rows'][number];
