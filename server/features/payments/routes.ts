import { retryRefund, settleRefund } from '@storefront/core/rules/orders/cardSteps';
import type { Api } from '../../http/api';
import { handleOrderAction } from '../orders/actionRoute';
import { readPayout, setPayout } from './payout';
import { forSeller, listUnmatchedPayments, loadPayment } from './queries';
import { refundUnmatched, settleUnmatched } from './unmatched';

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
