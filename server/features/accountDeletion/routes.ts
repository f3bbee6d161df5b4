import { sql } from 'kysely';
import type { Account, AccountDeletion } from '@storefront/core/contract/accounts';
import { conflict } from '@storefront/core/rules/refusal';
import type { Backend } from '../../backend';
import { deleteInParts } from '../../db/deleteInParts';
import { eraseStore } from '../../db/eraseStore';
import type { Api } from '../../http/api';
import type { Job } from '../../store/outbox/queries';
import { changeRecord, countOf, rowsOf, totalOf } from '../../store/records';
import { endWrites, writeStoreInParts, type StoreReader, type StoreTx } from '../../store/storeWriter';
import { stepBooking } from '../bookings/actions';
import { pendingRequests } from '../bookings/queries';
import { trySending } from '../mail/sending';
import { countUnfinished, ordersOfCustomer, owedOnFulfilled } from '../orders/queries';
import { saveOrder } from '../orders/saveOrder';
import { countUnmatchedPayments } from '../payments/queries';
import { changeStore } from '../stores/queries';

/** What stands between an account and its deletion. */
async function deletionOutlook(reader: StoreReader): Promise<AccountDeletion> {
  const { orders: openOrders, refunds } = await countUnfinished(reader);
  const unfinishedRefunds = refunds + (await countUnmatchedPayments(reader));
  const bookingsToCome = await countOf(rowsOf(reader, 'bookings', { status: 'confirmed' }).where('end', '>', reader.now));
  return {
    blocked: openOrders + bookingsToCome + unfinishedRefunds > 0,
    openOrders,
    bookingsToCome,
    unfinishedRefunds,
    bookingRequests: await countOf(pendingRequests(reader)),
    invoices: await countOf(rowsOf(reader, 'invoices')),
    giftValueOwed: await totalOf(rowsOf(reader, 'giftCards', { voided: 0 }), 'balance'),
    customersOwe: await owedOnFulfilled(reader),
  };
}

async function requireUnblocked(reader: StoreReader): Promise<void> {
  const { blocked, openOrders, bookingsToCome, unfinishedRefunds } = await deletionOutlook(reader);
  if (!blocked) return;
  throw conflict(
    'account_in_use',
    `Finish these first. Open orders: ${openOrders}. Bookings to come: ${bookingsToCome}. Unfinished refunds: ${unfinishedRefunds}.`
  );
}

async function* turnBuyersAway(tx: StoreTx): AsyncGenerator<null, void> {
  await requireUnblocked(tx);
  await changeStore(tx, { published: 0 });
  // One instant for them all, so that none expires between two parts and is refused.
  const { now } = tx;
  for (const { id } of await pendingRequests(tx).select('id').execute()) {
    await stepBooking({ ...tx, now }, id, 'decline');
    yield null;
  }
}

/** The outbox goes with the store, so each of these gets one try. */
async function sendLastMails(backend: Backend, jobs: Job[]): Promise<void> {
  for (const job of jobs) {
    await trySending(backend, job.storeId, JSON.parse(job.payload).mail, job).catch(() =>
      backend.print(`The mail of job ${job.id} failed, and its store has been deleted.`)
    );
  }
}

async function closeStore(backend: Backend, storeId: string): Promise<void> {
  // A store has lost its counters if an earlier deletion was cut short.
  const isOpen = await backend.database.db.selectFrom('storeCounters').select('storeId').where('storeId', '=', storeId).executeTakeFirst();
  if (isOpen) await writeStoreInParts(backend, storeId, turnBuyersAway);
  const unsent = await backend.database.write(async db => {
    // First, so that no other write comes between the check and the commit.
    await endWrites(db, storeId);
    await requireUnblocked({ backend, db, storeId, now: backend.now() });
    const mails = db.deleteFrom('outbox').where('storeId', '=', storeId).where('kind', 'in', ['bookingMail', 'orderMail']);
    return mails.where('attempts', '=', 0).returningAll().execute();
  }, storeId);
  void sendLastMails(backend, unsent);
  await eraseStore(backend.database, storeId);
}

/** A shop keeps its own books, but they no longer point to the account. */
async function* untieBuyer(tx: StoreTx, customerId: string, buyerId: string): AsyncGenerator<null, void> {
  for await (const order of ordersOfCustomer(tx, customerId)) {
    if (order.buyerId === buyerId) await saveOrder(tx, order, { ...order, buyerId: null });
    yield null;
  }
  const { db, storeId } = tx;
  await db.updateTable('bookings').set({ buyerId: null }).where('storeId', '=', storeId).where('buyerId', '=', buyerId).execute();
  await changeRecord(tx, 'customers', customerId, { buyerUserId: null });
}

/** The only step that can refuse comes first, and the account goes last, so that a deletion that was cut short can be asked for again. */
async function deleteAccount(backend: Backend, { id, email, storeId }: Account): Promise<void> {
  const { database } = backend;
  if (storeId) await closeStore(backend, storeId);
  const customers = await database.db.selectFrom('customers').select(['id', 'storeId']).where('buyerUserId', '=', id).execute();
  for (const customer of customers) await writeStoreInParts(backend, customer.storeId, tx => untieBuyer(tx, customer.id, id));
  await deleteInParts(database, 'idempotencyKeys', sql`"accountId" = ${id}`);
  await database.write(async db => {
    await db.deleteFrom('idempotencyKeys').where('accountId', '=', id).execute();
    await db.deleteFrom('tokens').where('accountId', '=', id).execute();
    await db.deleteFrom('signInCodes').where('email', '=', email).execute();
    await db.deleteFrom('accounts').where('id', '=', id).execute();
  });
  await database.scrub({ rebuild: storeId !== null }).catch(({ code }: NodeJS.ErrnoException) => {
    backend.print(`An account was deleted, but traces of it may remain in the data file (${code}).`);
  });
}

export function accountDeletionRoutes({ handle, backend }: Api): void {
  // An account with no store has no rows to count.
  handle('GET /account/deletion', call => deletionOutlook({ ...call, storeId: call.account.storeId ?? '' }));
  handle('DELETE /account', ({ account }) => deleteAccount(backend, account));
}
