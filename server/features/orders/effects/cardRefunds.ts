import { refundAttempt } from '@storefront/core/rules/orders/cardSteps';
import { later, MINUTE } from '@storefront/core/rules/time/durations';
import type { OrderEffect } from './ledgers';
import type { CardRefundJob } from '../../../store/outbox/jobs';
import type { StoreTx } from '../../../store/storeWriter';

const OVERDUE_AFTER = 10 * MINUTE;

export function queueRefund(tx: StoreTx, refund: Omit<CardRefundJob, 'gateway'>): void {
  const job = { ...refund, gateway: tx.backend.gateway.name };
  tx.enqueue('cardRefund', job);
  tx.enqueue('overdueRefund', job, later(tx.now, OVERDUE_AFTER));
}

/** Each refund that has just become pending leaves through the outbox. */
export const queueCardRefunds: OrderEffect = async (tx, before, after) => {
  const werePending = new Set(before?.refunds.filter(refund => refund.status === 'pending').map(refund => refund.id));
  after.refunds.forEach(({ id: refundId, status }) => {
    if (status !== 'pending' || werePending.has(refundId) || !after.paymentRef) return;
    queueRefund(tx, { paymentRef: after.paymentRef, refundId, attempt: refundAttempt(after, refundId) });
  });
};
