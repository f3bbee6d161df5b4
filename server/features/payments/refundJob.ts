import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { failRefund, finishRefund, markRefundOverdue, refundAttempt, refundOf } from '@storefront/core/rules/orders/cardSteps';
import type { Backend } from '../../backend';
import { findOrder } from '../orders/queries';
import { saveOrder } from '../orders/saveOrder';
import { TryLater, type CardRefundJob, type JobHandler } from '../../store/outbox/jobs';
import { readerOf, writeStore, type StoreScope, type StoreTx } from '../../store/storeWriter';
import { changePayment } from './actions';
import { findCheckout, type Checkout } from './queries';

interface OwedRefund {
  payment: Checkout;
  amount: number;
  order?: ShopOrder;
  record(tx: StoreTx, isDone: boolean): Promise<unknown>;
}

/** A job can run twice, so it acts only while the attempt that it was queued for is still pending. */
async function stillOwed(scope: StoreScope, { paymentRef, refundId, attempt }: CardRefundJob): Promise<OwedRefund | null> {
  const payment = await findCheckout(scope.db, paymentRef);
  if (!payment) return null;
  if (!refundId) {
    if (payment.refundStatus !== 'pending' || payment.refundAttempt !== attempt) return null;
    const record: OwedRefund['record'] = (tx, isDone) =>
      changePayment(tx, paymentRef, {
        refundOverdueAt: null,
        ...(isDone ? { refundStatus: 'done', unmatchedKey: null } : { refundStatus: 'failed' }),
      });
    return { payment, amount: payment.amount, record };
  }
  const order = payment.orderId && (await findOrder(scope, payment.orderId));
  if (!order) return null;
  const refund = refundOf(order, refundId);
  if (refund.status !== 'pending' || refundAttempt(order, refundId) !== attempt) return null;
  const record: OwedRefund['record'] = (tx, isDone) => saveOrder(tx, order, (isDone ? finishRefund : failRefund)(order, refundId, tx));
  return { payment, amount: refund.to.gateway, order, record };
}

async function askGateway({ gateway }: Backend, job: CardRefundJob, { payment, amount }: OwedRefund): Promise<boolean> {
  // Queued under another gateway, it was never sent, so the seller can safely return the money by hand.
  if (job.gateway !== payment.gateway) return false;
  // Otherwise the refund may have been sent and its answer lost. Only the gateway that took it can tell.
  if (gateway.name !== payment.gateway) throw new TryLater('gateway_changed');
  const { paymentRef, refundId = paymentRef, attempt } = job;
  const { storeId, currency, chargeId } = payment;
  const idempotencyKey = `refund-${refundId}-${attempt}`;
  try {
    return (await gateway.refund?.({ paymentRef, storeId, amount, currency, chargeId, attempt, idempotencyKey })) === 'done';
  } catch (error) {
    // The gateway's message may quote keys or card details.
    const { code, name } = error as NodeJS.ErrnoException;
    throw new TryLater(code ?? name);
  }
}

export const sendCardRefund: JobHandler<'cardRefund'> = async (backend, storeId, job) => {
  const owed = await stillOwed(readerOf(backend, storeId), job);
  if (!owed) return;
  const isDone = await askGateway(backend, job, owed);
  await writeStore(backend, storeId, async tx => (await stillOwed(tx, job))?.record(tx, isDone));
};

export const flagOverdueRefund: JobHandler<'overdueRefund'> = async (backend, storeId, job) => {
  if (!(await stillOwed(readerOf(backend, storeId), job))) return;
  await writeStore(backend, storeId, async tx => {
    const owed = await stillOwed(tx, job);
    if (!owed) return;
    if (!owed.order || !job.refundId) return changePayment(tx, job.paymentRef, { refundOverdueAt: tx.now });
    const flagged = markRefundOverdue(owed.order, job.refundId, tx);
    if (flagged !== owed.order) await saveOrder(tx, owed.order, flagged);
  });
};
