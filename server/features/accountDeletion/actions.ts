import { sql } from 'kysely';
import type { Account } from '@storefront/core/contract/accounts';
import { conflict } from '@storefront/core/rules/refusal';
import type { Db, Dialect } from '../../db/database';
import { eraseStore } from '../../db/eraseStore';
import { lockStore } from '../../store/counters';
import { deletionOutlook } from './queries';

/** A shop keeps its own books, but they no longer point to the account. */
async function untieBuyer(db: Db, storeId: string, buyerId: string): Promise<void> {
  await db.updateTable('customers').set({ buyerUserId: null }).where('storeId', '=', storeId).where('buyerUserId', '=', buyerId).execute();
  await db.updateTable('bookings').set({ buyerId: null }).where('storeId', '=', storeId).where('buyerId', '=', buyerId).execute();
  await db
    .updateTable('orders')
    .set({ buyerId: null, record: sql`replace(record, ${JSON.stringify(buyerId)}, 'null')` })
    .where('storeId', '=', storeId)
    .where('buyerId', '=', buyerId)
    .execute();
}

export async function deleteAccount(db: Db, dialect: Dialect, { id, email, storeId }: Account): Promise<void> {
  const boughtFrom = (await db.selectFrom('customers').select('storeId').where('buyerUserId', '=', id).execute()).map(row => row.storeId);
  // Stores are locked in order, so that two deletions cannot wait for each other.
  for (const shop of [...new Set(storeId ? [storeId, ...boughtFrom] : boughtFrom)].sort()) await lockStore(db, shop);

  const { blocked, openOrders, unfinishedRefunds } = await deletionOutlook(db, storeId);
  if (blocked) {
    throw conflict('account_in_use', `Finish these first. Open orders: ${openOrders}. Unfinished refunds: ${unfinishedRefunds}.`);
  }

  for (const shop of boughtFrom) await untieBuyer(db, shop, id);
  if (storeId) await eraseStore(db, dialect, storeId);
  await db.deleteFrom('idempotencyKeys').where('accountId', '=', id).execute();
  await db.deleteFrom('tokens').where('accountId', '=', id).execute();
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  await db.deleteFrom('accounts').where('id', '=', id).execute();
}
