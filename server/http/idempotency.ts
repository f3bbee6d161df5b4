import { hash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { invalid } from '@storefront/core/rules/refusal';
import { DAY } from '@storefront/core/rules/time/durations';
import type { Db } from '../db/database';
import { prepared, preparedInsert } from '../db/prepared';
import { hashOf } from '../secrets';

const KEY_LIFE = 2 * DAY;
/** The status of a request that is written in parts and has not ended. Its body is how far it has come. */
const UNFINISHED = 0;

interface Answer {
  status: number;
  body: string;
}

/** The progress of work that the server finishes by itself if it is cut short. It counts as done, with this reply. */
export interface Promised<Reply> {
  promised: Reply;
}

export interface KeyedRequest {
  accountId: string;
  key: string;
  fingerprint: string;
}

/** 96 bits: plenty to tell one account's requests apart. Saved keys depend on this length. */
const digestOf = (text: string): string => hashOf(text).slice(0, 16);

export function keyOf({ method, url, headers, body }: FastifyRequest, accountId: string): KeyedRequest | null {
  const key = headers['idempotency-key'];
  if (method === 'GET' || !key) return null;
  const content = Buffer.isBuffer(body) ? hash('sha256', body) : JSON.stringify(body);
  return { accountId, key: digestOf(String(key)), fingerprint: digestOf(`${url} ${content}`) };
}

const savedUnder = prepared((db, accountId: string, key: string) =>
  db.selectFrom('idempotencyKeys').select(['fingerprint', 'status', 'body']).where('accountId', '=', accountId).where('key', '=', key)
);
const insertKeys = preparedInsert('idempotencyKeys');

export async function earlierAnswer(db: Db, { accountId, key, fingerprint }: KeyedRequest): Promise<Answer | undefined> {
  const [saved] = await savedUnder(db, accountId, key);
  if (saved && saved.fingerprint !== fingerprint) throw invalid('key_reused', 'That Idempotency-Key was used for another request.');
  return saved?.status === UNFINISHED ? undefined : saved;
}

/** For a client whose reply was lost, and which must know what happened without trying again. */
export async function answerUnderKey(db: Db, accountId: string, key: string): Promise<Answer | undefined> {
  const [saved] = await savedUnder(db, accountId, digestOf(key));
  if (saved?.status !== UNFINISHED) return saved;
  const promised = (JSON.parse(saved.body) as Partial<Promised<object>> | null)?.promised;
  return promised && { status: 200, body: JSON.stringify(promised) };
}

/** Runs in the action's own transaction. If a copy of the request was saved first, the primary key fails and undoes this one. */
export async function saveAnswer(db: Db, keyed: KeyedRequest, answer: Answer, now: string): Promise<void> {
  await insertKeys(db, [{ expiresMs: Date.parse(now) + KEY_LIFE, ...keyed, ...answer }]);
}

export const saveProgress = (db: Db, keyed: KeyedRequest, progress: unknown, now: string): Promise<void> =>
  saveAnswer(db, keyed, { status: UNFINISHED, body: JSON.stringify(progress) }, now);

/** Removes and returns how far this request has come, in its earlier parts or in a try that was cut short. */
export async function takeProgress(db: Db, { accountId, key, fingerprint }: KeyedRequest): Promise<unknown> {
  const saved = await db
    .deleteFrom('idempotencyKeys')
    .where(eb => eb.and({ accountId, key, fingerprint, status: UNFINISHED }))
    .returning('body')
    .executeTakeFirst();
  return saved && JSON.parse(saved.body);
}
