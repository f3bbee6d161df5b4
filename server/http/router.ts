import type { FastifyInstance, FastifyRequest, FastifySchema, HTTPMethods } from 'fastify';
import { z } from 'zod';
import { refusalBody, type Endpoint } from '@storefront/core/contract/common';
import { ENDPOINTS, type Route } from '@storefront/core/contract/endpoints';
import { missing } from '@storefront/core/rules/refusal';
import type { Backend } from '../backend';
import type { Db } from '../db/database';
import { withinRates } from './limits/routeRates';
import { writeStore, writeStoreInParts, type StoreTx } from '../store/storeWriter';
import type { Api, OwnerCall, Records, RouteOptions } from './api';
import { validationRefusal } from './errors';
import { earlierAnswer, keyOf, saveAnswer, saveProgress, takeProgress, type KeyedRequest } from './idempotency';
import { sendJson, toJson } from './sendJson';

interface Outcome {
  status: number;
  body: unknown;
}

/** A route with its handler. */
interface Served extends RouteOptions<Route> {
  backend: Backend;
  records: Records;
  handler: (call: OwnerCall<Route>) => Promise<unknown>;
  status: number;
}

/** One request to a route, while it is being answered. */
interface Exchange extends Served {
  request: FastifyRequest;
  /** Null if it has no Idempotency-Key. */
  keyed: KeyedRequest | null;
  /** What its write returned. */
  written?: { reply: unknown };
}

function schemaOf(url: string, { summary, access = 'owner', query, body, status, response, responseWith200 }: Endpoint): FastifySchema {
  return {
    summary,
    tags: [url.startsWith('/buyer/') ? 'buyer' : access === 'owner' ? 'seller' : 'account'],
    security: access === 'open' ? [] : [{ bearer: [] }],
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { [status ?? 200]: response ?? z.null(), ...(responseWith200 && { 200: responseWith200 }), default: refusalBody },
  };
}

/** Many clients write a field that they leave out as null. A body's fields lie at most three levels deep. */
function dropNulls(value: unknown, kept: readonly string[] = [], levels = 3): void {
  if (levels === 0 || typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return;
  if (Array.isArray(value)) return value.forEach(item => dropNulls(item, kept, levels - 1));
  for (const [name, field] of Object.entries(value)) {
    if (field === null && !kept.includes(name)) Reflect.deleteProperty(value, name);
    else dropNulls(field, kept, levels - 1);
  }
}

/** Work in parts saves under the Idempotency-Key how far it has come, so that a retry goes on from there. */
function writeInParts(
  exchange: Exchange,
  storeId: string,
  work: (tx: StoreTx, earlier: unknown) => AsyncGenerator<unknown, unknown>
): Promise<unknown> {
  const { backend, keyed } = exchange;
  return writeStoreInParts(
    backend,
    storeId,
    async function* (tx) {
      return yield* work(tx, keyed ? await takeProgress(tx.db, keyed) : undefined);
    },
    // Each part writes the key. If a copy of this request has ended meanwhile, that fails and undoes the part.
    async (db, step) => {
      if (keyed) await takeProgress(db, keyed);
      if (step.done) await keepReply(exchange, db, step.value);
      else if (keyed) await saveProgress(db, keyed, step.value, backend.now());
    }
  );
}

/** Takes a write's result as the reply, and saves it under the Idempotency-Key in that same transaction. */
async function keepReply<T>(exchange: Exchange, db: Db, reply: T): Promise<T> {
  const { backend, records, keyed, status } = exchange;
  exchange.written = { reply };
  if (keyed) await saveAnswer(db, keyed, { status, body: records.packReply(reply) }, backend.now());
  return reply;
}

/** What a route's handler is given. */
function callOf(exchange: Exchange): OwnerCall<Route> {
  const { backend, request } = exchange;
  const call = {
    backend,
    db: backend.database.db,
    now: backend.now(),
    request,
    params: request.params,
    query: request.query,
    body: request.body,
    account: request.caller,
    storeId: request.caller?.storeId,
    write: work => call.writeTo(call.storeId, work),
    writeTo: (storeId, work) => writeStore(backend, storeId, async tx => keepReply(exchange, tx.db, await work(tx))),
    writeInParts: (work: Parameters<typeof writeInParts>[2]) => writeInParts(exchange, call.storeId, work),
    writeAccount: work => backend.database.write(async db => keepReply(exchange, db, await work(db))),
    answerWith: status => void (exchange.status = status),
  } as OwnerCall<Route>;
  return call;
}

/** The answer that an earlier try of this request got, if there was one. */
async function earlierOutcome({ keyed, records, findEarlier }: Exchange, call: OwnerCall<Route>): Promise<Outcome | undefined> {
  // The key is read last, so that a try that commits between the two reads is still answered with its own status.
  const made = await findEarlier?.(call);
  const byKey = keyed && (await earlierAnswer(call.db, keyed));
  if (byKey) return { status: byKey.status, body: await records.unpackReply(call.backend, byKey.body) };
  return made === undefined ? undefined : { status: 200, body: made };
}

async function runHandler(exchange: Exchange, call: OwnerCall<Route>): Promise<Outcome> {
  try {
    const result = await withinRates(exchange.backend, exchange.request, () => exchange.handler(call));
    return { status: exchange.status, body: exchange.written ? exchange.written.reply : result };
  } catch (error) {
    // The same request, sent twice at once, fails here on a unique key. It gets the winner's answer.
    const winner = await earlierOutcome(exchange, call);
    if (winner) return winner;
    throw error;
  }
}

async function answer(served: Served, request: FastifyRequest): Promise<Outcome> {
  const { caller, validationError } = request;
  // No id holds a NUL, and PostgreSQL fails on one.
  if (Object.values(request.params as Record<string, string>).some(value => value.includes('\0'))) throw missing('record');
  // An invalid body may be nested too deeply to take a fingerprint of.
  const exchange = { request, keyed: caller && !validationError ? keyOf(request, caller.id) : null, ...served };
  const call = callOf(exchange);
  const earlier = !served.onlyWrites && (await earlierOutcome(exchange, call));
  if (earlier) return earlier;
  if (validationError) throw validationRefusal(validationError);
  return runHandler(exchange, call);
}

export function createApi(app: FastifyInstance, backend: Backend, records: Records): Api {
  return {
    app,
    records,
    backend,
    handle(route, handler, options) {
      const endpoint: Endpoint = ENDPOINTS[route];
      const served = { backend, records, handler, status: endpoint.status ?? 200, ...options } as Served;
      const [method, url] = route.split(' ') as [HTTPMethods, string];
      app.route({
        method,
        url,
        config: { access: endpoint.access },
        schema: schemaOf(url, endpoint),
        attachValidation: true,
        preValidation: (request, _reply, done) => {
          request.body ??= {};
          if (method === 'POST') dropNulls(request.body, endpoint.refusesNull);
          done();
        },
        handler: async (request, reply) => {
          const { status, body } = await answer(served, request);
          reply.code(status).header('cache-control', 'no-store');
          return body === undefined ? reply.send() : sendJson(reply, await toJson(body));
        },
      });
    },
  };
}
