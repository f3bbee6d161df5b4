import type { SignIn } from '@storefront/core/contract/accounts';
import type { Page } from '@storefront/core/contract/common';
import { later } from '@storefront/core/rules/time/durations';
import type { Db } from '../../db/database';
import type { Call, Caller } from '../../http/api';
import { ACCESS_LIFE, lockAccount } from './tokens';

// The first match wins. React Native's requests say "okhttp" on Android and "CFNetwork" on iOS.
const SYSTEMS = {
  iPad: /iPad/,
  iPhone: /iPhone/,
  iOS: /CFNetwork/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};
const BROWSERS = { Edge: /Edg\w*\//, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };

const nameIn = (names: Record<string, RegExp>, userAgent: string | null): string | null =>
  Object.entries(names).find(([, sign]) => sign.test(userAgent ?? ''))?.[0] ?? null;

/** A version 7 UUID starts with the millisecond at which it was made. */
const timeOf = (uuid: string): string => new Date(parseInt(uuid.replace('-', '').slice(0, 12), 16)).toISOString();

export async function listSignIns(db: Db, caller: Caller, now: string): Promise<Page<SignIn>> {
  const rows = await db
    .selectFrom('tokens')
    .select(eb => ['signInId', eb.fn.max('userAgent').as('userAgent'), eb.fn.max('accessExpiresAt').as('accessExpiresAt')])
    .where('accountId', '=', caller.id)
    .where('expiresAt', '>', now)
    .groupBy('signInId')
    .execute();
  const items = rows.map(({ signInId, userAgent, accessExpiresAt }) => ({
    id: signInId,
    system: nameIn(SYSTEMS, userAgent),
    browser: nameIn(BROWSERS, userAgent),
    current: signInId === caller.signInId,
    signedInAt: timeOf(signInId),
    lastUsedAt: later(accessExpiresAt, -ACCESS_LIFE),
  }));
  return {
    items: items.sort((a, b) => Number(b.current) - Number(a.current) || b.lastUsedAt.localeCompare(a.lastUsedAt)),
    nextCursor: null,
  };
}

/** Also wakes every request that waits for events, in all processes, so that each checks its sign-in again. */
export async function endSignIns({ backend, account, writeAccount }: Call<'POST /auth/sign-out'>, which: 'this' | 'others'): Promise<void> {
  const { id, signInId, storeId } = account;
  await writeAccount(async db => {
    await lockAccount(db, id);
    const own = db.deleteFrom('tokens').where('accountId', '=', id);
    await own.where('signInId', which === 'this' ? '=' : '!=', signInId).execute();
    if (storeId) await backend.database.announce(db, storeId);
  });
  if (storeId) backend.database.changes.emit(storeId);
}
