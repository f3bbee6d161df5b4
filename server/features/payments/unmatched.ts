import { conflict } from '@storefront/core/rules/refusal';
import type { StoreTx } from '../../store/storeWriter';
import { changePayment } from './actions';
import { loadPayment, type Payment } from './queries';
import { queueRefund } from '../orders/effects/cardRefunds';

const RETURNED = { refundStatus: 'done', unmatchedKey: null } as const;

/** Gives back a paid POS payment that never became a sale. On the own terminal, the seller has just done so there. */
export async function refundUnmatched(tx: StoreTx, ref: string): Promise<Payment> {
  const { status, unmatchedKey, refundStatus, refundAttempt, tender } = await loadPayment(tx, ref);
  if (status !== 'paid') throw conflict('payment_not_paid', 'That payment has not been paid.');
  if (!unmatchedKey || refundStatus === 'pending') throw conflict('payment_used', 'That payment already has a sale or a refund.');
  const attempt = refundAttempt + 1;
  await changePayment(tx, ref, tender === 'terminal' ? RETURNED : { refundStatus: 'pending', refundAttempt: attempt });
  if (tender === 'gateway') queueRefund(tx, { paymentRef: ref, attempt });
  return loadPayment(tx, ref);
}

export async function settleUnmatched(tx: StoreTx, ref: string): Promise<Payment> {
  const { refundStatus } = await loadPayment(tx, ref);
  if (refundStatus !== 'failed') throw conflict('wrong_status', 'Only a failed refund can be marked as returned by hand.');
  await changePayment(tx, ref, RETURNED);
  return loadPayment(tx, ref);
}
