import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import { ordersOfCustomer } from './queries';
import { saveOrder } from './saveOrder';
import type { StoreTx } from '../../store/storeWriter';
import { saveCustomer } from '../customers/actions';
import { loadCustomer } from '../customers/queries';

/** Only what the seller changed reaches an order, so the rest of what a buyer typed on it stays. */
async function refreshOpenOrders(tx: StoreTx, before: ShopCustomer, after: ShopCustomer): Promise<void> {
  const edited = (['name', 'phone', 'email'] as const).filter(field => before[field] !== after[field]);
  if (edited.length === 0) return;
  for (const order of await ordersOfCustomer(tx, after.id, ['new', 'in_progress'])) {
    const contact = order.customer;
    // A buyer reads their own order and its mail, so it keeps their verified address and never shows the seller's name for them.
    const fields = edited.filter(field => contact?.[field] !== after[field] && (field === 'phone' || !order.buyerId));
    if (!contact || fields.length === 0) continue;
    await saveOrder(tx, order, { ...order, customer: { ...contact, ...Object.fromEntries(fields.map(field => [field, after[field]])) } });
  }
}

export async function editCustomer(
  tx: StoreTx,
  id: string,
  body: BodyOf<'PATCH /stores/:id/customers/:customerId'>
): Promise<ShopCustomer> {
  const before = await loadCustomer(tx, id);
  const after = await saveCustomer(tx, { ...before, ...body });
  await refreshOpenOrders(tx, before, after);
  return after;
}
