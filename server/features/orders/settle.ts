import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import { recordPayment } from '@storefront/core/rules/orders/paymentSteps';
import { conflict } from '@storefront/core/rules/refusal';
import { later, SECOND } from '@storefront/core/rules/time/durations';
import type { Promised } from '../../http/idempotency';
import type { JobHandler } from '../../store/outbox/jobs';
import { writeStoreInParts, type StoreTx } from '../../store/storeWriter';
import { loadCustomer } from '../customers/queries';
import { loadOrder } from './queries';
import { saveOrder } from './saveOrder';

/** Spreads what is left of the store's `settling` payment over its customer's debts, oldest first. Yields `progress` after each order. */
async function* spreadPayment<Progress>(tx: StoreTx, progress: Progress): AsyncGenerator<Progress, void> {
  const { settling } = tx.counters;
  if (!settling) return;
  const debts = await tx.db
    .selectFrom('orders')
    .select('id')
    .where('storeId', '=', tx.storeId)
    .where('customerId', '=', (await loadCustomer(tx, settling.customerId)).id)
    .where('owed', '>', 0)
    .orderBy('position')
    .execute();
  // An offline sale is older than its place in the list.
  const dated = [];
  for (const { id } of debts) {
    dated.push({ id, madeAt: Date.parse((await loadOrder(tx, id)).createdAt) });
    yield progress;
  }
  let { left } = settling;
  for (const { id } of dated.sort((a, b) => a.madeAt - b.madeAt)) {
    if (left === 0) break;
    const order = await loadOrder(tx, id);
    const amount = Math.min(left, order.due);
    await saveOrder(tx, order, recordPayment(order, { method: settling.method, amount }, tx));
    tx.counters.settling = { ...settling, left: (left -= amount) };
    yield progress;
  }
  delete tx.counters.settling;
}

/** Many orders take several transactions. Once the first has committed the payment is taken, and a job finishes it if need be. */
export async function* settleDebt(
  tx: StoreTx,
  customerId: string,
  { method, amount, expectedOwes }: BodyOf<'POST /stores/:id/customers/:customerId/settle'>,
  begun?: Promised<ShopCustomer>
): AsyncGenerator<Promised<ShopCustomer>, ShopCustomer> {
  const customer = await loadCustomer(tx, customerId);
  const { owes, totalSpent } = customer;
  if (!begun) {
    if (tx.counters.settling) throw conflict('debt_changed', 'An earlier payment is still being recorded. Check again in a moment.');
    if ((expectedOwes ?? owes) !== owes) throw conflict('debt_changed', 'What this customer owes has changed.');
    if (amount > owes) throw conflict('over_payment', 'That is more than this customer owes.');
    tx.counters.settling = { customerId, method, left: amount };
    tx.enqueue('finishSettling', {}, later(tx.now, 2 * SECOND));
  }
  yield* spreadPayment(tx, begun ?? { promised: { ...customer, owes: owes - amount, totalSpent: totalSpent + amount } });
  return loadCustomer(tx, customerId);
}

export const finishSettling: JobHandler<'finishSettling'> = (backend, storeId) =>
  writeStoreInParts(backend, storeId, tx => spreadPayment(tx, null));
