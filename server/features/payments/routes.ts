import { retryRefund, settleRefund } from '@storefront/core/rules/orders/cardSteps';
import type { Api } from '../../http/api';
import { handleOrderAction } from '../orders/actionRoute';
import { readPayout, setPayout } from './payout';
import { forSeller, listUnmatchedPayments, loadPayment, type Payment } from './queries';
import { conflict } from '@storefront/core/rules/refusal';
import type { StoreTx } from '../../store/storeWriter';
import { changePayment } from './actions';
import { queueRefund } from '../orders/effects/cardRefunds';

const RETURNED = { refundStatus: 'done', unmatchedKey: null } as const;

/** Gives back a paid POS payment that never became a sale. On the own terminal, the seller has just done so there. */
async function refundUnmatched(tx: StoreTx, ref: string): Promise<Payment> {
  const { status, unmatchedKey, refundStatus, refundAttempt, tender } = await loadPayment(tx, ref);
  if (status !== 'paid') throw conflict('payment_not_paid', 'That payment has not been paid.');
  if (!unmatchedKey || refundStatus === 'pending') throw conflict('payment_used', 'That payment already has a sale or a refund.');
  const attempt = refundAttempt + 1;
  await changePayment(tx, ref, tender === 'terminal' ? RETURNED : { refundStatus: 'pending', refundAttempt: attempt });
  if (tender === 'gateway') queueRefund(tx, { paymentRef: ref, attempt });
  return loadPayment(tx, ref);
}

async function settleUnmatched(tx: StoreTx, ref: string): Promise<Payment> {
  const { refundStatus } = await loadPayment(tx, ref);
  if (refundStatus !== 'failed') throw conflict('wrong_status', 'Only a failed refund can be marked as returned by hand.');
  await changePayment(tx, ref, RETURNED);
  return loadPayment(tx, ref);
}

export function paymentRoutes(api: Api): void {
  const { handle, backend } = api;
  handleOrderAction(api, 'POST /orders/:id/refunds/:refundId/retry', (order, _body, tx, { params }) =>
    retryRefund(order, params.refundId, tx)
  );
  handleOrderAction(api, 'POST /orders/:id/refunds/:refundId/settle', (order, _body, tx, { params }) =>
    settleRefund(order, params.refundId, tx)
  );

  handle('GET /payments/:ref', async call => forSeller(await loadPayment(call, call.params.ref)));
  handle('POST /payments/:ref/refund', call => call.write(async tx => forSeller(await refundUnmatched(tx, call.params.ref))));
  handle('POST /payments/:ref/settle', call => call.write(async tx => forSeller(await settleUnmatched(tx, call.params.ref))));
  handle('GET /stores/:id/payments', call => listUnmatchedPayments(call, call.query));

  handle('GET /stores/:id/payout', call => readPayout(backend, call.storeId));
  handle('PUT /stores/:id/payout', call => setPayout(backend, call.storeId, call.body));
}
