import { randomUUID } from 'node:crypto';
import type { ChargedCart } from '@storefront/core/contract/payments';
import type { Backend } from '../../backend';
import { preparedInsert } from '../../db/prepared';
import type { StoreTx } from '../../store/storeWriter';
import { checkoutUrlOf } from '../orders/buyerView';
import type { PaymentRow } from './queries';
import { Refusal } from '@storefront/core/rules/refusal';

/** For a gateway call that a request waits on. The error may quote keys or card details, so only its code is printed. */
export function answerOf<T>({ print }: Backend, call: Promise<T>): Promise<T> {
  return call.catch(({ code, name }: NodeJS.ErrnoException) => {
    print(`The payment gateway gave no answer (${code ?? name}).`);
    throw new Refusal(503, 'gateway_unavailable', 'The payment service did not answer. Try again in a moment.');
  });
}

type Purpose = { amount: number; paymentRef?: string } & ({ sale: ChargedCart } | { orderId: string });

export const newPaymentRef = (): string => randomUUID();

const insertPayments = preparedInsert('payments');

/** Saves the intent to take an amount. The gateway is not asked until someone opens the link. */
export async function openPayment(tx: StoreTx, purpose: Purpose): Promise<{ paymentRef: string; checkoutUrl: string }> {
  const { amount, paymentRef = newPaymentRef() } = purpose;
  const { name: gateway, tender } = tx.backend.gateway;
  const paysFor = 'sale' in purpose ? { sale: JSON.stringify(purpose.sale) } : { orderId: purpose.orderId };
  const payment = { id: paymentRef, storeId: tx.storeId, gateway, tender, amount, createdAt: tx.now, ...paysFor };
  await insertPayments(tx.db, [{ status: 'pending', refundAttempt: 0, ...payment }]);
  return { paymentRef, checkoutUrl: checkoutUrlOf(tx.backend, paymentRef) };
}

/** For a POS payment, whose every change the seller's phones are told of. */
export async function changePayment(tx: StoreTx, ref: string, fields: Partial<PaymentRow>): Promise<void> {
  await tx.db.updateTable('payments').set(fields).where('id', '=', ref).where('storeId', '=', tx.storeId).execute();
  tx.emit({ type: 'payment.changed' });
}

/** Ties a paid POS payment to the order that was saved for it. */
export const claimPayment = (tx: StoreTx, ref: string, orderId: string): Promise<void> =>
  changePayment(tx, ref, { orderId, unmatchedKey: null });
