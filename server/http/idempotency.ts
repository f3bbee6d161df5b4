import type { FastifyRequest } from 'fastify';
import { invalid } from '@storefront/core/rules/refusal';
import type { Db } from '../db/database';
import { hashOf } from '../secrets';
import { DAY, later } from '../time';

const KEY_LIFE = 2 * DAY;

export interface Answer {
  status: number;
  body: string;
}

export interface KeyedRequest {
  accountId: string;
  key: string;
  fingerprint: string;
}

export function keyOf({ method, url, headers, body }: FastifyRequest, accountId: string): KeyedRequest | null {
  const key = headers['idempotency-key'];
  if (method === 'GET' || !key) return null;
  const content = Buffer.isBuffer(body) ? body.toString('base64') : JSON.stringify(body);
  return { accountId, key: hashOf(String(key)), fingerprint: hashOf(`${url} ${content}`) };
}

const savedUnder = (db: Db, accountId: string, key: string): Promise<(Answer & KeyedRequest) | undefined> =>
  db.selectFrom('idempotencyKeys').selectAll().where('accountId', '=', accountId).where('key', '=', key).executeTakeFirst();

export async function earlierAnswer(db: Db, { accountId, key, fingerprint }: KeyedRequest): Promise<Answer | undefined> {
  const saved = await savedUnder(db, accountId, key);
  if (saved && saved.fingerprint !== fingerprint) throw invalid('key_reused', 'That Idempotency-Key was used for another request.');
  return saved;
}

/** For a client whose reply was lost, and which must know what happened without trying again. */
export async function outcomeOfKey(db: Db, accountId: string, key: string): Promise<{ done: boolean; reply?: unknown }> {
  const saved = await savedUnder(db, accountId, hashOf(key));
  return { done: saved !== undefined, reply: saved?.body ? JSON.parse(saved.body) : undefined };
}

/** Runs in the action's own transaction. If a twin got there first, the primary key undoes this one. */
export async function saveAnswer(db: Db, keyed: KeyedRequest, answer: Answer, now: string): Promise<void> {
  await db
    .insertInto('idempotencyKeys')
    .values({ ...keyed, ...answer, expiresAt: later(now, KEY_LIFE) })
    .execute();
}
