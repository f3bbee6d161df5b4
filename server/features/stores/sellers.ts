import { sql } from 'kysely';
import type { Account } from '@storefront/core/contract/accounts';
import { Refusal } from '@storefront/core/rules/refusal';
import type { Backend } from '../../backend';
import type { Db } from '../../db/database';
import { isReachable } from '../../settings';

export async function mayOpenStore(db: Db, { settings, database }: Backend, { id, email }: Account): Promise<boolean> {
  const names = ['anyone', email, email.slice(email.indexOf('@'))];
  if (settings.sellers) return settings.sellers.some(seller => names.includes(seller));
  if (!isReachable(settings)) return true;
  // Without this lock, two people could each open the first store at once.
  if (database.dialect === 'postgres') await sql`select pg_advisory_xact_lock(hashtext('seller-storefront first store'))`.execute(db);
  return !(await db.selectFrom('stores').select('id').where('ownerId', '!=', id).limit(1).executeTakeFirst());
}

/** A store sends mail in the server's name, so a stranger may not open one. An owner passes here, and gets `store_exists` next. */
export async function requireSeller(db: Db, backend: Backend, account: Account): Promise<void> {
  if (account.storeId || (await mayOpenStore(db, backend, account))) return;
  throw new Refusal(
    403,
    'sellers_closed',
    `${account.email} may not open a store on this server. Ask whoever runs it to add you to SELLERS.`
  );
}
