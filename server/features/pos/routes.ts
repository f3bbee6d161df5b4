import { z } from 'zod';
import { recordId } from '@storefront/core/contract/common';
import type { ReplyOf } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { SaleBody } from '@storefront/core/contract/pos';
import { missing, onlyRefusal } from '@storefront/core/rules/refusal';
import { attachCustomer } from '@storefront/core/rules/till/sale';
import type { Backend } from '../../backend';
import type { Api } from '../../http/api';
import { writeStore, type StoreTx } from '../../store/storeWriter';
import { loadCustomer } from '../customers/queries';
import { handleOrderAction } from '../orders/actionRoute';
import { completePayment, openCharge, recordCardSale } from './cardSales';
import { recordSale } from './recordSale';
import { readTillCopy } from './tillCopy';
import { findSale } from '../orders/queries';

/** On SQLite, another store's write waits behind those that are queued. */
const SALES_AT_ONCE = 20;

const saleId = z.object({ offlineId: recordId });

function requireOwnStore({ storeId, body }: { storeId: string; body: { storeId: string } }): void {
  if (body.storeId !== storeId) throw missing('store');
}

const record = (tx: StoreTx, sale: SaleBody): Promise<ShopOrder> => (sale.paymentMethod === 'card' ? recordCardSale : recordSale)(tx, sale);

/** Each sale is a write of its own, so a refusal undoes no other. Queued together, they keep their order and share commits. */
async function recordEach(backend: Backend, storeId: string, sales: SaleBody[]): Promise<ReplyOf<'POST /pos/orders/batch'>> {
  const outcome: ReplyOf<'POST /pos/orders/batch'> = { recorded: [], refused: [] };
  const attempt = (sale: SaleBody): Promise<ShopOrder | never[]> =>
    writeStore(backend, storeId, async tx => (await findSale(tx, sale.offlineId)) ?? record(tx, sale)).catch((error: unknown) => {
      outcome.refused.push({ offlineId: sale.offlineId, refusal: onlyRefusal(error).body });
      return [];
    });
  for (let first = 0; first < sales.length; first += SALES_AT_ONCE) {
    outcome.recorded.push(...(await Promise.all(sales.slice(first, first + SALES_AT_ONCE).map(attempt))).flat());
  }
  return outcome;
}

export function posRoutes(api: Api): void {
  api.handle(
    'POST /pos/orders',
    call => {
      requireOwnStore(call);
      return call.write(tx => record(tx, call.body));
    },
    { findEarlier: call => findSale(call, saleId.safeParse(call.body).data?.offlineId ?? '') }
  );
  api.handle('POST /pos/orders/batch', async ({ storeId, body, write }) => {
    for (const sale of body.sales) requireOwnStore({ storeId, body: sale });
    const outcome = await recordEach(api.backend, storeId, body.sales);
    return write(async () => outcome);
  });
  api.handle('POST /pos/charge', call => {
    requireOwnStore(call);
    return call.write(tx => openCharge(tx, call.body));
  });
  api.handle('POST /payments/:ref/complete', call => call.write(tx => completePayment(tx, call.params.ref)));
  api.handle('POST /stores/:id/till', call => readTillCopy(api.backend.database, call.storeId, call.body));

  handleOrderAction(api, 'POST /orders/:id/customer', async (order, body, tx) => {
    const { id: customerId, name, email, phone } = await loadCustomer(tx, body.customerId);
    return attachCustomer(order, { customerId, customer: { name, email, phone } }, tx);
  });
}
