import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import { recordPayment } from '@storefront/core/rules/orders/paymentSteps';
import { conflict } from '@storefront/core/rules/refusal';
import type { StoreTx } from '../../store/storeWriter';
import { keptCustomerId, loadCustomer } from '../customers/queries';
import { loadOrder } from './queries';
import { saveOrder } from './saveOrder';

/** Spreads one payment over what a customer owes on fulfilled orders, oldest first. Yields what is left to spread. */
export async function* settleDebt(
  tx: StoreTx,
  customerId: string,
  { method, amount }: BodyOf<'POST /stores/:id/customers/:customerId/settle'>
): AsyncGenerator<number, ShopCustomer> {
  if (amount > (await loadCustomer(tx, customerId)).owes) throw conflict('over_payment', 'That is more than this customer owes.');
  const debts = await tx.db
    .selectFrom('orders')
    .select('id')
    .where('storeId', '=', tx.storeId)
    .where('customerId', '=', keptCustomerId(customerId))
    .where('owed', '>', 0)
    .orderBy('position')
    .execute();
  // An offline sale is older than its place in the list.
  const dated = [];
  for (const { id } of debts) {
    dated.push({ id, madeAt: Date.parse((await loadOrder(tx, id)).createdAt) });
    yield amount;
  }
  let left = amount;
  for (const { id } of dated.sort((a, b) => a.madeAt - b.madeAt)) {
    if (left === 0) break;
    const order = await loadOrder(tx, id);
    const share = Math.min(left, order.due);
    await saveOrder(tx, order, recordPayment(order, { method, amount: share }, tx));
    yield (left -= share);
  }
  return loadCustomer(tx, customerId);
}
