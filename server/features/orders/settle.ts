import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import { recordPayment } from '@storefront/core/rules/orders/paymentSteps';
import { conflict } from '@storefront/core/rules/refusal';
import type { StoreTx } from '../../store/storeWriter';
import { loadCustomer } from '../customers/queries';
import { toOrder } from './queries';
import { saveOrder } from './saveOrder';

/** Spreads one payment over what a customer owes on fulfilled orders, oldest first. */
export async function settleDebt(
  tx: StoreTx,
  customerId: string,
  { method, amount }: BodyOf<'POST /stores/:id/customers/:customerId/settle'>
): Promise<ShopCustomer> {
  if (amount > (await loadCustomer(tx, customerId)).owes) throw conflict('over_payment', 'That is more than this customer owes.');
  const rows = await tx.db
    .selectFrom('orders')
    .select('record')
    .where('storeId', '=', tx.storeId)
    .where('customerId', '=', customerId)
    .where('owed', '>', 0)
    .orderBy('position')
    .execute();
  // An offline sale is older than its place in the list.
  const debts = rows.map(toOrder).sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  let left = amount;
  for (const order of debts) {
    if (left === 0) break;
    const share = Math.min(left, order.due);
    await saveOrder(tx, order, recordPayment(order, { method, amount: share }, tx));
    left -= share;
  }
  return loadCustomer(tx, customerId);
}
