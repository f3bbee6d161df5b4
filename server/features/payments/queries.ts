import type { ListQuery, Page } from '@storefront/core/contract/common';
import type { CardPayment } from '@storefront/core/contract/payments';
import { found } from '@storefront/core/rules/refusal';
import type { Db } from '../../db/database';
import { pageThrough } from '../../db/lists';
import { prepared } from '../../db/prepared';
import { countOf, rowsOf, type Rows } from '../../store/records';
import type { StoreScope } from '../../store/storeWriter';
import type { Tables } from '../../db/tables';

export type PaymentRow = Tables['payments'];
export type Payment = Omit<PaymentRow, 'sale'> & Pick<CardPayment, 'sale'>;
export type Checkout = Omit<PaymentRow, 'sale'> & { storeName: string; currency: string };

const toPayment = (row: PaymentRow): Payment => ({ ...row, sale: row.sale === null ? null : JSON.parse(row.sale) });

export function forSeller({ id, status, amount, tender, paidAt, orderId, sale, refundStatus, refundOverdueAt }: Payment): CardPayment {
  return { paymentRef: id, status, amount, tender, paidAt, orderId, sale, refundStatus, refundOverdueAt };
}

export async function findPayment({ db, storeId }: StoreScope, ref: string): Promise<Payment | undefined> {
  const row = await db.selectFrom('payments').selectAll().where('id', '=', ref).where('storeId', '=', storeId).executeTakeFirst();
  return row && toPayment(row);
}

export const loadPayment = async (scope: StoreScope, ref: string): Promise<Payment> => found(await findPayment(scope, ref), 'payment');

const checkoutRow = prepared((db, ref: string) =>
  db
    .selectFrom('payments')
    .innerJoin('stores', 'stores.id', 'payments.storeId')
    .selectAll('payments')
    .select(['stores.name as storeName', 'stores.currency'])
    .where('payments.id', '=', ref)
);

/** Looks in every store, because whoever holds a checkout link has no account. */
export async function findCheckout(db: Db, ref: string): Promise<Checkout | undefined> {
  if (ref.includes('\0')) return undefined;
  return (await checkoutRow(db, ref))[0];
}

const unmatchedPayments = (scope: StoreScope): Rows<'payments'> => rowsOf(scope, 'payments').selectAll().where('unmatchedKey', '>', '');

export const listUnmatchedPayments = (scope: StoreScope, query: ListQuery): Promise<Page<CardPayment>> =>
  pageThrough(unmatchedPayments(scope), ['unmatchedKey', 'asc'], query, row => forSeller(toPayment(row)));

/** Refunds of payments with no sale that were refused or have had no answer. */
export function stuckUnmatchedRefunds(scope: StoreScope, limit: number): Promise<PaymentRow[]> {
  const stuck = unmatchedPayments(scope).where(eb => eb('refundStatus', '=', 'failed').or('refundOverdueAt', 'is not', null));
  return stuck.limit(limit).execute();
}

export const countUnmatchedPayments = (scope: StoreScope): Promise<number> => countOf(unmatchedPayments(scope));
