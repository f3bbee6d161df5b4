// What release 0.2.0 stored. These types never change, so they use none of today's.
type Status = 'new' | 'accepted' | 'ready' | 'out_for_delivery' | 'fulfilled' | 'rejected' | 'cancelled' | 'refunded';
type Method = 'cash' | 'card' | 'transfer';
type PaymentMethod = 'card' | 'cash' | 'gift_card';
type Tender = 'cash' | 'terminal' | 'transfer' | 'gateway';
type Numbers<Name extends string> = Record<Name, number>;
type TextsOrNull<Name extends string> = Record<Name, string | null>;
type Totals = Numbers<'subtotal' | 'discount' | 'giftCardApplied' | 'total'>;
type Buyer = TextsOrNull<'customerId' | 'couponId' | 'couponCode' | 'giftCardId' | 'giftCardEnding'> & {
  customer: { name: string; email: string | null; phone: string | null } | null;
};

type SoldLine2 = TextsOrNull<'productId' | 'serviceId'> & { name: string; unitPrice: number; qty: number };

export type Line2 = SoldLine2 &
  Numbers<'refundedQty' | 'net' | 'takenQty' | 'restockedQty' | 'writtenOffQty'> & { id: string; madeToOrder?: true };

export type Payment2 = { id: string; at: string; method: Method; tender: Tender; amount: number };

export interface Refund2 extends Numbers<'amount' | 'fromDue' | 'toPayment' | 'toGiftCard'> {
  id: string;
  at: string;
  to: Numbers<Tender | 'giftCard'>;
  status: 'pending' | 'done' | 'failed';
  lines: ({ lineId: string } & Numbers<'qty' | 'amount' | 'restocked' | 'writtenOff'>)[];
}

export interface Entry2 extends Partial<Record<'reason' | 'text' | 'readyBy' | 'refundId' | 'deliveryId' | 'paymentId', string>> {
  type:
    | ('placed' | 'sold' | 'paid' | 'payment_corrected' | 'accepted' | 'rejected' | 'ready' | 'edited' | 'undone' | 'fulfilled')
    | ('switched_to_pickup' | 'address_changed' | 'time_promised' | 'reminded' | 'customer_attached' | 'note')
    | ('driver_overpaid' | 'driver_gave_back' | 'cancelled' | 'cancelled_by_buyer' | 'amount_refunded' | 'items_refunded' | 'refunded')
    | `delivery_${'requested' | 'assigned' | 'picked_up' | 'failed' | 'cancelled'}`
    | `refund_${'done' | 'failed' | 'retried' | 'overdue'}`;
  at: string;
  status: Status;
  amount?: number;
  method?: Method;
  formerMethod?: Method | PaymentMethod;
  lineIds?: string[];
  added?: number;
  step?: 'accepted' | 'ready' | 'fulfilled';
}

type FlagCode =
  | ('refund_failed' | 'refund_overdue' | 'delivery_failed' | 'driver_overpaid' | 'mail_failed' | 'gift_card_void' | 'stock_short')
  | ('gift_card_short' | 'coupon_invalid' | 'price_differs' | 'item_deleted' | 'customer_unknown' | 'date_doubtful' | 'card_unconfirmed');

export type Order2 = Totals &
  Buyer &
  Record<'id' | 'storeId' | 'createdAt' | 'dueAt', string> &
  Numbers<'number' | 'version' | 'packingVersion' | 'couponPercent' | 'due'> &
  Record<'position' | 'deliveryLat' | 'deliveryLng', number | null> &
  TextsOrNull<
    'buyerId' | 'note' | 'paymentRef' | 'deliveryAddress' | 'wantedAt' | 'readyBy' | 'rejectReason' | 'offlineId' | 'fulfilledAt'
  > & {
    channel: 'online' | 'pos';
    status: Status;
    unseen: boolean;
    lines: Line2[];
    payments: Payment2[];
    paid: Refund2['to'];
    paymentStatus: 'unpaid' | 'paid' | 'refunded';
    paymentMethod: PaymentMethod;
    fulfilment: 'pickup' | 'delivery';
    delivery: { id: string; status: 'requested' | 'assigned' | 'picked_up' | 'delivered' | 'failed' | 'cancelled' } | null;
    packedLineIds: string[];
    refunds: Refund2[];
    attention: { code: FlagCode; message: string; amount?: number; detail?: string }[];
    timeline: Entry2[];
  };

/** The cart that the server keeps with a card payment at the till. */
export type ChargedCart2 = Totals &
  Buyer & { couponPercent?: number; lines: SoldLine2[]; offlineId: string; bookingId: string | null; fingerprint: string };

/** The cart on a phone's counter. */
export interface TillCart2 extends TextsOrNull<'couponCode' | 'giftCardCode'> {
  lines: { id: string; name: string; qty: number }[];
  customer: { id: string; name: string } | null;
  booking: { id: string; serviceId: string; price?: number } | null;
}

/** A sale on a phone, which is queued or waits for its card payment. */
export interface TillSale2 extends Totals, TextsOrNull<'couponCode' | 'giftCardCode' | 'paymentRef' | 'bookingId'> {
  storeId: string;
  offlineId: string;
  soldAt: string;
  lines: SoldLine2[];
  paymentMethod: PaymentMethod;
  tendered: number | null;
  customer: TillCart2['customer'];
  laterCustomer?: TillCart2['customer'];
}
