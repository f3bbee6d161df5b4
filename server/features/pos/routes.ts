import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { missing } from '@storefront/core/rules/refusal';
import { attachCustomer } from '@storefront/core/rules/till/sale';
import type { Api, OwnerCall } from '../../http/api';
import { loadCustomer } from '../customers/queries';
import { handleOrderAction } from '../orders/actionRoute';
import { requireNamedBySeller } from '../orders/namedInBody';
import type { StoreScope } from '../../store/storeWriter';
import { completePayment, openCharge, recordCardSale } from './cardSales';
import { findSale, recordSale } from './recordSale';
import { readTillCopy } from './tillCopy';

type SaleCall = Pick<OwnerCall<'POST /pos/orders'>, 'request' | 'storeId' | 'answerWith'>;

/** A text field of a body that may not have passed validation. */
function textIn({ request }: SaleCall, field: 'storeId' | 'offlineId'): string | undefined {
  const value = (request.body as Record<string, unknown> | null)?.[field];
  return typeof value === 'string' && !value.includes('\0') ? value.trim() : undefined;
}

function hasHappened({ request }: SaleCall): boolean {
  const { offline, paymentRef } = request.body as Record<string, unknown>;
  return Boolean(offline ?? paymentRef);
}

function requireOwnStore(call: SaleCall): void {
  const named = textIn(call, 'storeId');
  if (named && named !== call.storeId) throw missing('store');
}

/** The order that an earlier try of this request made, if there was one. */
async function earlierSale(scope: StoreScope, call: SaleCall): Promise<ShopOrder | undefined> {
  const order = await findSale(scope, textIn(call, 'offlineId') ?? '');
  if (order) call.answerWith(200);
  else requireOwnStore(call);
  return order;
}

export function posRoutes(api: Api): void {
  api.handle(
    'POST /pos/orders',
    call =>
      call.write(
        async tx => (await earlierSale(tx, call)) ?? (call.body.paymentMethod === 'card' ? recordCardSale : recordSale)(tx, call.body)
      ),
    async call => (await earlierSale(call, call)) ?? requireNamedBySeller(call, hasHappened(call))
  );
  api.handle(
    'POST /pos/charge',
    call => {
      requireOwnStore(call);
      return call.write(tx => openCharge(tx, call.body));
    },
    async call => {
      requireOwnStore(call);
      await requireNamedBySeller(call);
    }
  );
  api.handle('POST /payments/:ref/complete', call => call.write(tx => completePayment(tx, call.params.ref)));
  api.handle('POST /stores/:id/till', call => readTillCopy(api.backend.database, call.storeId, call.body));

  handleOrderAction(api, 'POST /orders/:id/customer', async (order, { customerId }, tx) => {
    const { name, email, phone } = await loadCustomer(tx, customerId);
    return attachCustomer(order, { customerId, customer: { name, email, phone } }, tx);
  });
}
