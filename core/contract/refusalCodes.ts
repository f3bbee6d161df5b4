import type { CouponProblem } from '../rules/money/pricing';

/** 409: refused in this state. */
export type ConflictCode =
  | 'account_in_use'
  | 'already_sold'
  | 'booking_charged'
  | 'card_unavailable'
  | 'code_taken'
  | 'currency_locked'
  | 'debt_changed'
  | 'delivery_minimum'
  | 'due_today'
  | 'fulfilment_unavailable'
  | 'no_customer'
  | 'no_email'
  | 'not_deliverable'
  | 'nothing_due'
  | 'nothing_left'
  | 'order_changed'
  | 'outside_hours'
  | 'over_capacity'
  | 'over_payment'
  | 'over_refund'
  | 'payment_mismatch'
  | 'payment_not_paid'
  | 'payment_used'
  | 'payout_not_needed'
  | 'price_changed'
  | 'quote_expired'
  | 'quote_too_large'
  | 'rate_in_use'
  | 'short_stock'
  | 'slot_full'
  | 'stock_changed'
  | 'store_closed'
  | 'store_exists'
  | 'store_paused'
  | 'too_far'
  | 'too_many_notes'
  | 'too_soon'
  | 'two_accounts'
  | 'wrong_gateway'
  | 'wrong_status';

/** 422: refused in any state. */
export type InvalidCode =
  | CouponProblem
  | 'gift_card_unusable'
  | 'invalid'
  | 'key_reused'
  | 'not_a_photo'
  | 'photo_damaged'
  | 'photo_too_many_pixels'
  | 'unknown_line'
  | 'unreadable_sheet'
  | 'wrong_code';

export type RefusalCode =
  | ConflictCode
  | InvalidCode
  | 'unreadable'
  | 'unauthorized'
  | 'local_only'
  | 'sellers_closed'
  | 'not_found'
  | 'too_large'
  | 'too_often'
  | 'server_error'
  | 'gateway_unavailable'
  | 'mail_unavailable'
  | 'storage_unavailable';
