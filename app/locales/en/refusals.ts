import { COUPON_PROBLEMS } from '@storefront/core/rules/money/pricing';
import type { RefusalCode } from '@storefront/core/contract/refusalCodes';

/** Reasons by the server's refusal code. A code that is not here shows the server's own message. */
export const refusals = {
  wrong_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  order_changed: 'This order has just changed. Check it and try again.',
  short_stock: 'There is not enough stock.',
  over_refund: 'That is more than is left to refund.',
  stock_changed: 'The stock count changed while you were editing.',
  price_changed: 'A price, discount or balance has changed. Check the total and charge again.',
  ...COUPON_PROBLEMS,
  gift_card_unusable: 'That gift card is unknown, void or without enough balance.',
  booking_charged: 'That booking has already been charged.',
  payment_used: 'That card payment already has a sale or a refund.',
  no_email: 'This customer has no e-mail address. Add one under Customers.',
  quote_expired: 'That quote has expired. Get a new one.',
  slot_full: 'That time is fully booked.',
} as const satisfies Partial<Record<RefusalCode, string>>;
