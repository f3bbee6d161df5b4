import { z } from 'zod';
import { recordId } from '@storefront/core/contract/common';
import { missing } from '@storefront/core/rules/refusal';
import { attachCustomer } from '@storefront/core/rules/till/sale';
import type { Api } from '../../http/api';
import { loadCustomer } from '../customers/queries';
import { handleOrderAction } from '../orders/actionRoute';
import { completePayment, openCharge, recordCardSale } from './cardSales';
import { recordSale } from './recordSale';
import { readTillCopy } from './tillCopy';
import { findSale } from '../orders/queries';

const saleId = z.object({ offlineId: recordId });

function requireOwnStore({ storeId, body }: { storeId: string; body: { storeId: string } }): void {
  if (body.storeId !== storeId) throw missing('store');
}

export function posRoutes(api: Api): void {
  api.handle(
    'POST /pos/orders',
    call => {
      requireOwnStore(call);
      return call.write(tx => (call.body.paymentMethod === 'card' ? recordCardSale : recordSale)(tx, call.body));
    },
    { findEarlier: call => findSale(call, saleId.safeParse(call.body).data?.offlineId ?? '') }
  );
  api.handle('POST /pos/charge', call => {
    requireOwnStore(call);
    return call.write(tx => openCharge(tx, call.body));
  });
  api.handle('POST /payments/:ref/complete', call => call.write(tx => completePayment(tx, call.params.ref)));
  api.handle('POST /stores/:id/till', call => readTillCopy(api.backend.database, call.storeId, call.body));

  handleOrderAction(api, 'POST /orders/:id/customer', async (order, { customerId }, tx) => {
    const { name, email, phone } = await loadCustomer(tx, customerId);
    return attachCustomer(order, { customerId, customer: { name, email, phone } }, tx);
  });
}
