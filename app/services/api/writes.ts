import type { ReplyOf, Route } from '@storefront/core/contract/endpoints';
import { Refusal } from '@storefront/core/rules/refusal';
import { onlineManager } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import { forgetWrite, rememberedWrites, rememberWrite, type UnansweredWrite } from '../../repositories/unansweredWrites';
import { callLoosely, type Api, type LooseRequest } from './api';
import { Unreachable } from './transport';

/** How long the server remembers a key. */
const DOUBT_MS = 24 * 3_600_000;
const ASK_AGAIN_MS = 2000;
const ASK_TIMEOUT_MS = 5000;

/** The reply was lost, and the server cannot be asked yet whether the write happened. */
export class InDoubt extends Unreachable {}

/** The form or button that sends a write. It keeps its identity for as long as it is on screen. */
export interface Sender<Reply = unknown> {
  /** Called once an `InDoubt` write is cleared up: with its reply, or with null if it never happened. */
  onLateNews(news: { reply: Reply } | null): void;
}

export interface Written<Reply> {
  reply: Reply;
  /** An earlier try made the record, and what the form has changed since is not in it. */
  isOutdated: boolean;
}

export interface Writes {
  /** Acts at most once however often it is repeated. If the reply is lost, it asks the server what happened. */
  send<R extends Route>(route: R, request: LooseRequest, sender: Sender<ReplyOf<R>>): Promise<Written<ReplyOf<R>>>;
  /** Takes up the writes that were unanswered when the app last closed. `sender` stands in for their forms. */
  resume(sender: Sender): Promise<void>;
}

/** A write that may have happened. Its idempotency key is kept for the next try. */
interface Doubt extends UnansweredWrite {
  sender: Sender;
  /** The seller has been told what became of it. */
  isTold?: boolean;
  /** A try with this key got no answer. A later one that cannot be sent does not change that. */
  wasUnanswered?: boolean;
}

const CREATES = /^POST \/stores\/:id\/[\w-]+$/;

/** An action, unlike a form that creates or edits a record, has no later typing that its result could drop. */
export const isAction = (route: Route): boolean => route.startsWith('POST') && !CREATES.test(route);

/** Entered again after a restart, a POST acts twice unless it names a `version`. Sign-in, uploads and the till look after themselves. */
const wouldActTwice = (route: Route, content: string): boolean =>
  /^POST \/(?!auth|uploads|pos)/.test(route) && !content.includes('"version":');

/** The route that edits what a create made, and the name of its id. */
const EDITS: Partial<Record<Route, [Route, string]>> = {
  'POST /stores': ['PATCH /stores/:id', 'id'],
  'POST /stores/:id/products': ['PATCH /stores/:id/products/:productId', 'productId'],
  'POST /stores/:id/services': ['PATCH /stores/:id/services/:serviceId', 'serviceId'],
  'POST /stores/:id/customers': ['PATCH /stores/:id/customers/:customerId', 'customerId'],
  'POST /stores/:id/coupons': ['PATCH /stores/:id/coupons/:couponId', 'couponId'],
};

/** Bytes cannot be compared cheaply, so no two uploads have the same content. */
export const contentOf = ({ params, query, body, bytes }: LooseRequest): string => JSON.stringify([params, query, body, bytes && uuid()]);

/** Whether to reuse the last try's key. Changed content does so until the seller is told the outcome, and a create always does. */
function isRetry(doubt: Doubt, route: Route, content: string, sender: Sender): boolean {
  if (doubt.sender === sender) return doubt.content === content || !doubt.isTold || CREATES.test(route);
  return doubt.content === content && !doubt.isTold && Date.now() - doubt.triedAt < DOUBT_MS;
}

export function newWrites(api: Api): Writes {
  /** At most one for each route and record, so that an old key cannot answer for a switch that was flipped back and forth. */
  const doubts = new Map<string, Doubt>();

  /** Null if the write has not happened, and undefined if the server cannot say. */
  async function outcomeOf(key: string): Promise<{ reply: unknown } | null | undefined> {
    try {
      const { done, reply } = await api.call('GET /account/writes', { query: { key }, timeoutMs: ASK_TIMEOUT_MS });
      return done ? { reply } : null;
    } catch (error) {
      // Before sign-in there is no account to ask about.
      return error instanceof Refusal && error.status < 500 ? null : undefined;
    }
  }

  /** Only asks, and never sends the write again: an order action must not happen long after it was tapped. */
  async function keepAsking(doubt: Doubt): Promise<void> {
    doubt.wasUnanswered = true;
    const isOpen = (): boolean => doubts.get(doubt.target) === doubt && Date.now() - doubt.triedAt < DOUBT_MS;
    while (!doubt.isTold && isOpen()) {
      await new Promise(resolve => setTimeout(resolve, ASK_AGAIN_MS));
      const outcome = onlineManager.isOnline() && isOpen() ? await outcomeOf(doubt.key) : undefined;
      if (outcome === undefined || !isOpen()) continue;
      doubt.isTold = true;
      doubt.sender.onLateNews(outcome);
    }
    // A later try with the same key has taken its place in the storage.
    const latest = doubts.get(doubt.target);
    if (latest === doubt || latest?.key !== doubt.key) await forgetWrite(doubt);
  }

  /** Brings the record that an earlier try made up to what the form holds now. */
  async function amend(route: Route, { params, body }: LooseRequest, made: unknown): Promise<Written<unknown>> {
    const edit = EDITS[route];
    if (!edit) return { reply: made, isOutdated: true };
    const { id, stock: expectedStock } = made as { id: string; stock?: number };
    const { stock, ...fields } = body as { stock?: number };
    const changes = { ...fields, ...(stock !== expectedStock && { stock, expectedStock }) };
    return { reply: await callLoosely(api, edit[0], { params: { ...params, [edit[1]]: id }, body: changes }), isOutdated: false };
  }

  async function deliver(route: Route, request: LooseRequest, key: string): Promise<Written<unknown>> {
    const wasOnline = onlineManager.isOnline();
    try {
      return { reply: await callLoosely(api, route, { ...request, key }), isOutdated: false };
    } catch (error) {
      const isChanged = error instanceof Refusal && error.code === 'key_reused';
      const isRefused = error instanceof Refusal && error.status < 500 && !isChanged;
      if (isRefused || request.signal?.aborted) throw error;
      const outcome = await outcomeOf(key);
      if (!outcome) throw outcome === undefined && wasOnline ? new InDoubt() : error;
      return isChanged ? amend(route, request, outcome.reply) : { reply: outcome.reply, isOutdated: false };
    }
  }

  async function send(route: Route, request: LooseRequest, sender: Sender): Promise<Written<unknown>> {
    const target = JSON.stringify([route, request.params]);
    const content = contentOf(request);
    const last = doubts.get(target);
    const key = last && isRetry(last, route, content, sender) ? last.key : uuid();
    const doubt: Doubt = {
      target,
      key,
      content,
      sender,
      triedAt: Date.now(),
      wasUnanswered: key === last?.key && last.wasUnanswered && !last.isTold,
    };
    doubts.set(target, doubt);
    const isRemembered = !request.bytes && wouldActTwice(route, content);
    if (isRemembered) await rememberWrite(doubt);
    try {
      const written = await deliver(route, request, key);
      if (doubts.get(target) === doubt) doubts.delete(target);
      if (isRemembered) await forgetWrite(doubt);
      return written;
    } catch (error) {
      // The key is kept after a refusal too. The server remembers only successes, so it is still unused.
      if (error instanceof InDoubt || (doubt.wasUnanswered && error instanceof Unreachable)) void keepAsking(doubt);
      else if (isRemembered) await forgetWrite(doubt);
      throw error;
    }
  }

  async function resume(sender: Sender): Promise<void> {
    for (const write of await rememberedWrites()) {
      const doubt = { ...write, sender };
      if (!doubts.has(doubt.target)) doubts.set(doubt.target, doubt);
      void keepAsking(doubt);
    }
  }

  return { send, resume } as Writes;
}
