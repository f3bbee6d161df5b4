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
  if (method !== 'POST' || !key) return null;
  const content = Buffer.isBuffer(body) ? body.toString('base64') : JSON.stringify(body);
  return { accountId, key: hashOf(String(key)), fingerprint: hashOf(`${url} ${content}`) };
}

export async function earlierAnswer(db: Db, { accountId, key, fingerprint }: KeyedRequest): Promise<Answer | undefined> {
  const saved = await db
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (saved && saved.fingerprint !== fingerprint) throw invalid('key_reused', 'That Idempotency-Key was used for another request.');
  return saved;
}

/** Runs in the action's own transaction. If a twin got there first, the primary key undoes this one. */
export async function saveAnswer(db: Db, keyed: KeyedRequest, answer: Answer, now: string): Promise<void> {
  await db
    .insertInto('idempotencyKeys')
    .values({ ...keyed, ...answer, expiresAt: later(now, KEY_LIFE) })
    .execute();
}
