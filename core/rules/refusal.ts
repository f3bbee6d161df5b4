import type { RefusalBody } from '../contract/common';

/** 409: refused in this state. */
type ConflictCode =
  | 'account_in_use'
  | 'already_sold'
  | 'booking_charged'
  | 'card_unavailable'
  | 'code_taken'
  | 'currency_locked'
  | 'delivery_minimum'
  | 'due_today'
  | 'fulfilment_unavailable'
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
type InvalidCode =
  | 'coupon_expired'
  | 'coupon_inactive'
  | 'coupon_minimum'
  | 'coupon_not_started'
  | 'coupon_unknown'
  | 'coupon_used_up'
  | 'gift_card_unusable'
  | 'invalid'
  | 'key_reused'
  | 'not_a_photo'
  | 'photo_damaged'
  | 'photo_too_many_pixels'
  | 'unknown_line'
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

type RefusalDetails = Omit<RefusalBody, 'code' | 'message'>;

/** A "no" with a reason that the caller can act on. Thrown inside a transaction, it undoes the whole action. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: RefusalCode,
    message: string,
    readonly details: RefusalDetails = {}
  ) {
    super(message);
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const missing = (what: string): Refusal => new Refusal(404, 'not_found', `That ${what} was not found.`);
export const conflict = (code: ConflictCode, message: string, details?: RefusalDetails): Refusal =>
  new Refusal(409, code, message, details);
export const invalid = (code: InvalidCode, message: string, details?: RefusalDetails): Refusal => new Refusal(422, code, message, details);
export const tooOften = (message: string, retryAfter: number): Refusal => new Refusal(429, 'too_often', message, { retryAfter });
export const invalidField = (field: string, message: string): Refusal =>
  invalid('invalid', `${field}: ${message}`, { fields: { [field]: message } });

export function found<T>(record: T | null | undefined, what: string): T {
  if (record === null || record === undefined) throw missing(what);
  return record;
}
