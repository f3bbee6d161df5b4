import { sql } from 'kysely';
import type { Account, AccountDeletion } from '@storefront/core/contract/accounts';
import { conflict } from '@storefront/core/rules/refusal';
import type { Backend } from '../../backend';
import type { Db } from '../../db/database';
import { deleteInParts } from '../../db/deleteInParts';
import { eraseStore } from '../../db/eraseStore';
import type { Api } from '../../http/api';
import { lockStore } from '../../store/counters';
import { writeStoreInParts, type StoreTx } from '../../store/storeWriter';
import { countBookingsToCome } from '../bookings/queries';
import { countUnfinished, ordersOfCustomer, owedOnFulfilled } from '../orders/queries';
import { saveOrder } from '../orders/saveOrder';
import { countUnmatchedPayments } from '../payments/queries';

/** What stands between an account and its deletion. */
async function deletionOutlook(db: Db, storeId: string | null, now: string): Promise<AccountDeletion> {
  if (!storeId) return { blocked: false, openOrders: 0, bookingsToCome: 0, unfinishedRefunds: 0, giftValueOwed: 0, customersOwe: 0 };
  const { orders: openOrders, refunds } = await countUnfinished({ db, storeId });
  const unfinishedRefunds = refunds + (await countUnmatchedPayments({ db, storeId }));
  const { owed } = await db
    .selectFrom('giftCards')
    .select(eb => eb.fn.sum<number | null>('balance').as('owed'))
    .where('storeId', '=', storeId)
    .where('voided', '=', 0)
    .executeTakeFirstOrThrow();
  const bookingsToCome = await countBookingsToCome({ db, storeId }, now);
  return {
    blocked: openOrders + bookingsToCome + unfinishedRefunds > 0,
    openOrders,
    bookingsToCome,
    unfinishedRefunds,
    giftValueOwed: owed ?? 0,
    customersOwe: await owedOnFulfilled({ db, storeId }),
  };
}

async function closeStore({ database, now }: Backend, storeId: string): Promise<void> {
  await database.write(async db => {
    await lockStore(db, storeId);
    const { blocked, openOrders, bookingsToCome, unfinishedRefunds } = await deletionOutlook(db, storeId, now());
    if (blocked) {
      throw conflict(
        'account_in_use',
        `Finish these first. Open orders: ${openOrders}. Bookings to come: ${bookingsToCome}. Unfinished refunds: ${unfinishedRefunds}.`
      );
    }
    await db.deleteFrom('storeCounters').where('storeId', '=', storeId).execute();
    await db.updateTable('stores').set({ published: 0 }).where('id', '=', storeId).execute();
  }, storeId);
  await eraseStore(database, storeId);
}

/** A shop keeps its own books, but they no longer point to the account. */
async function* untieBuyer(tx: StoreTx, customerId: string, buyerId: string): AsyncGenerator<null, void> {
  for await (const order of ordersOfCustomer(tx, customerId)) {
    if (order.buyerId === buyerId) await saveOrder(tx, order, { ...order, buyerId: null });
    yield null;
  }
  const { db, storeId } = tx;
  await db.updateTable('bookings').set({ buyerId: null }).where('storeId', '=', storeId).where('buyerId', '=', buyerId).execute();
  await db.updateTable('customers').set({ buyerUserId: null }).where('id', '=', customerId).execute();
  tx.emit({ type: 'customer.changed', recordId: customerId });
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
  handle('GET /account/deletion', ({ db, account }) => deletionOutlook(db, account.storeId, backend.now()));
  handle('DELETE /account', ({ account }) => deleteAccount(backend, account));
}
