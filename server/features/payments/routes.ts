import type { PayMethod } from '@storefront/core/contract/orderRecord';
import { moneyMove } from '@storefront/core/rules/orders/moneyMoves';
import { retryRefund, settleRefund } from '@storefront/core/rules/orders/cardSteps';
import type { Api } from '../../http/api';
import { bookChange } from '../books/ledger';
import { handleOrderAction } from '../orders/actionRoute';
import { readPayout, setPayout } from './payout';
import { forSeller, listUnmatchedPayments, loadPayment, type Payment } from './queries';
import { conflict } from '@storefront/core/rules/refusal';
import type { StoreTx } from '../../store/storeWriter';
import { changePayment } from './actions';
import { queueRefund } from '../orders/effects/cardRefunds';

/** A payment with no sale is in no takings, unless it went back another way than it came: the drawer would then be short. */
async function markReturned(tx: StoreTx, { id, paidAt, amount }: Payment, via: PayMethod = 'card'): Promise<Payment> {
  await changePayment(tx, id, { refundStatus: 'done', unmatchedKey: null });
  const moves = [moneyMove(paidAt ?? tx.now, 'received', 'card', amount), moneyMove(tx.now, 'returned', via, amount)];
  if (via !== 'card') await bookChange(tx, {}, [], moves);
  return loadPayment(tx, id);
}

/** Gives back a paid POS payment that never became a sale. On the own terminal, the seller has just done so there. */
async function refundUnmatched(tx: StoreTx, ref: string, via?: PayMethod): Promise<Payment> {
  const payment = await loadPayment(tx, ref);
  const { status, unmatchedKey, refundStatus, refundAttempt, tender } = payment;
  if (status !== 'paid') throw conflict('payment_not_paid', 'That payment has not been paid.');
  if (!unmatchedKey || refundStatus === 'pending') throw conflict('payment_used', 'That payment already has a sale or a refund.');
  if (tender === 'terminal') return markReturned(tx, payment, via);
  const attempt = refundAttempt + 1;
  await changePayment(tx, ref, { refundStatus: 'pending', refundAttempt: attempt });
  queueRefund(tx, { paymentRef: ref, attempt });
  return loadPayment(tx, ref);
}

async function settleUnmatched(tx: StoreTx, ref: string, via?: PayMethod): Promise<Payment> {
  const payment = await loadPayment(tx, ref);
  if (payment.refundStatus !== 'failed') throw conflict('wrong_status', 'Only a failed refund can be marked as returned by hand.');
  return markReturned(tx, payment, via);
}

export function paymentRoutes(api: Api): void {
  const { handle, backend } = api;
  handleOrderAction(api, 'POST /orders/:id/refunds/:refundId/retry', (order, _body, tx, { params }) =>
    retryRefund(order, params.refundId, tx)
  );
  handleOrderAction(api, 'POST /orders/:id/refunds/:refundId/settle', (order, body, tx, { params }) =>
    settleRefund(order, params.refundId, tx, body.via)
  );

  handle('GET /payments/:ref', async call => forSeller(await loadPayment(call, call.params.ref)));
  handle('POST /payments/:ref/refund', call =>
    call.write(async tx => forSeller(await refundUnmatched(tx, call.params.ref, call.body.via)))
  );
  handle('POST /payments/:ref/settle', call =>
    call.write(async tx => forSeller(await settleUnmatched(tx, call.params.ref, call.body.via)))
  );
  handle('GET /stores/:id/payments', call => listUnmatchedPayments(call, call.query));

  handle('GET /stores/:id/payout', readPayout);
  handle('PUT /stores/:id/payout', call => setPayout(backend, call.storeId, call.body));
}
