import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { SignInTokens } from '@storefront/core/contract/accounts';
import { Refusal } from '@storefront/core/rules/refusal';
import { DAY, HOUR, later } from '@storefront/core/rules/time/durations';
import type { Backend } from '../../backend';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { hashOf, newSecret } from '../../secrets';
import type { Tables } from '../../db/tables';
import type { Caller } from '../../http/api';

type Pair = Tables['tokens'];

export const ACCESS_LIFE = HOUR;
const REFRESH_LIFE = 180 * DAY;

const signedOut = (): Refusal => new Refusal(401, 'unauthorized', 'Sign in to continue.');

export async function issueTokens(
  db: Db,
  owner: Pick<Pair, 'accountId' | 'signInId' | 'replacesId' | 'userAgent'>,
  now: string
): Promise<SignInTokens> {
  const accessToken = newSecret();
  const refreshToken = newSecret();
  const secrets = { accessHash: hashOf(accessToken), refreshHash: hashOf(refreshToken) };
  await db
    .insertInto('tokens')
    .values({ id: newId(), ...owner, ...secrets, accessExpiresAt: later(now, ACCESS_LIFE), expiresAt: later(now, REFRESH_LIFE) })
    .execute();
  const store = await db.selectFrom('stores').select('id').where('ownerId', '=', owner.accountId).executeTakeFirst();
  return { accessToken, refreshToken, storeId: store?.id ?? null };
}

/** A refresh token dies only when its successor is first used, so a lost reply signs nobody out. */
async function retireReplaced(db: Db, { id, replacesId }: Pick<Pair, 'id' | 'replacesId'>): Promise<void> {
  if (!replacesId) return;
  await db
    .updateTable('tokens')
    .set(eb => ({ refreshHash: null, expiresAt: eb.ref('accessExpiresAt') }))
    .where('id', '=', replacesId)
    .execute();
  await db.updateTable('tokens').set({ replacesId: null }).where('id', '=', id).execute();
}

/** Without this, a refresh that runs beside the end of its sign-in would leave a new pair behind. */
export async function lockAccount(db: Db, id: string): Promise<void> {
  await db.updateTable('accounts').set('createdAt', sql.ref<string>('createdAt')).where('id', '=', id).execute();
}

export async function rotateTokens(db: Db, refreshToken: string, now: string): Promise<SignInTokens> {
  const withToken = db.selectFrom('tokens').where('refreshHash', '=', hashOf(refreshToken));
  const holder = await withToken.select('accountId').executeTakeFirst();
  if (holder) await lockAccount(db, holder.accountId);
  const pair = await withToken.selectAll().executeTakeFirst();
  if (!pair || pair.expiresAt <= now) throw signedOut();
  await retireReplaced(db, pair);
  return issueTokens(db, { accountId: pair.accountId, signInId: pair.signInId, replacesId: pair.id, userAgent: pair.userAgent }, now);
}

const pairsOfSignIn = prepared((db, accountId: string, signInId: string) =>
  db.selectFrom('tokens').select('id').where('accountId', '=', accountId).where('signInId', '=', signInId).limit(1)
);

/** For a request that has waited, whose sign-in may have ended meanwhile. */
export async function requireStillSignedIn(db: Db, { id, signInId }: Caller): Promise<void> {
  if ((await pairsOfSignIn(db, id, signInId)).length === 0) throw signedOut();
}

const pairWithOwner = prepared((db, accessHash: string) =>
  db
    .selectFrom('tokens')
    .innerJoin('accounts', 'accounts.id', 'tokens.accountId')
    .leftJoin('stores', 'stores.ownerId', 'tokens.accountId')
    .select(['tokens.id', 'accountId', 'signInId', 'replacesId', 'accessExpiresAt', 'email', 'stores.id as storeId'])
    .where('accessHash', '=', accessHash)
);

export async function identify({ database, now }: Backend, authorization: string | undefined): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw signedOut();
  const [pair] = await pairWithOwner(database.db, hashOf(token));
  if (!pair || pair.accessExpiresAt <= now()) throw signedOut();
  if (pair.replacesId) await database.write(db => retireReplaced(db, pair));
  return { id: pair.accountId, email: pair.email, storeId: pair.storeId, signInId: pair.signInId };
}
