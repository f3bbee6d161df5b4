import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { awaitsCard, payByCard } from '@storefront/core/rules/orders/cardSteps';
import { cancelOrder } from '@storefront/core/rules/orders/orderSteps';
import { found } from '@storefront/core/rules/refusal';
import { later, MINUTE } from '@storefront/core/rules/time/durations';
import type { Backend } from '../../backend';
import { prepared } from '../../db/prepared';
import { findOrder } from '../orders/queries';
import { saveOrder } from '../orders/saveOrder';
import type { JobHandler } from '../../store/outbox/jobs';
import { readerOf, writeStore, type StoreTx } from '../../store/storeWriter';
import type { Checkout, PaymentRow } from './queries';

const TIME_TO_PAY = 30 * MINUTE;

interface Outcome {
  status: 'paid' | 'failed';
  chargeId?: string;
  /** The statuses that this outcome may replace. */
  replaces: PaymentRow['status'][];
}

export const payBy = (order: ShopOrder): string => later(order.createdAt, TIME_TO_PAY);

const cancelUnpaid = async (tx: StoreTx, order: ShopOrder, reason: string): Promise<ShopOrder> =>
  awaitsCard(order) ? saveOrder(tx, order, cancelOrder(order, { reason }, tx)) : order;

const expire = (tx: StoreTx, order: ShopOrder): Promise<ShopOrder> => cancelUnpaid(tx, order, 'The card payment did not arrive in time.');

const dropExpiryJob = prepared((db, storeId: string, dueAt: string, payload: string) =>
  db.deleteFrom('outbox').where(eb => eb.and({ storeId, kind: 'cardExpiry', dueAt, payload }))
);

async function applyToOrder(tx: StoreTx, orderId: string, status: Outcome['status']): Promise<ShopOrder> {
  const order = found(await findOrder(tx, orderId), 'order');
  // Either outcome ends the wait for the card.
  await dropExpiryJob(tx.db, tx.storeId, payBy(order), JSON.stringify({ orderId }));
  if (status === 'failed') return cancelUnpaid(tx, order, 'The card was declined.');
  // The expiry job may be late, and the result must not depend on that.
  const current = tx.now >= payBy(order) ? await expire(tx, order) : order;
  return saveOrder(tx, current, payByCard(current, tx));
}

const replaceOutcome = prepared((db, id: string, replaces: Outcome['replaces'], fields: Partial<PaymentRow>) =>
  db.updateTable('payments').set(fields).where('id', '=', id).where('status', 'in', replaces).returning('id')
);

/** Saves what became of a payment, with all that follows for its order. Returns null if an earlier outcome stands. */
export function recordOutcome(
  backend: Backend,
  checkout: Checkout,
  { status, chargeId, replaces }: Outcome
): Promise<{ checkout: Checkout; order?: ShopOrder } | null> {
  const { id, storeId, orderId } = checkout;
  return writeStore(backend, storeId, async tx => {
    const paid = status === 'paid' && { chargeId: chargeId ?? null, paidAt: tx.now, unmatchedKey: orderId ? undefined : `${tx.now} ${id}` };
    const fields = { status, ...paid };
    if ((await replaceOutcome(tx.db, id, replaces, fields)).length === 0) return null;
    if (!orderId) tx.emit({ type: 'payment.changed' });
    return { checkout: { ...checkout, ...fields }, order: orderId ? await applyToOrder(tx, orderId, status) : undefined };
  });
}

export const expireUnpaidOrder: JobHandler<'cardExpiry'> = async (backend, storeId, { orderId }) => {
  // An order that was cancelled meanwhile needs no write.
  const seen = await findOrder(readerOf(backend, storeId), orderId);
  if (seen && awaitsCard(seen)) await writeStore(backend, storeId, async tx => expire(tx, found(await findOrder(tx, orderId), 'order')));
};
