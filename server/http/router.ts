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
import { earlierAnswer, keyOf, saveAnswer, saveProgress, takeProgress } from './idempotency';
import { sendJson } from './sendJson';

interface Outcome {
  status: number;
  body: unknown;
}

interface Served extends RouteOptions<Route> {
  route: Route;
  handler: (call: OwnerCall<Route>) => Promise<unknown>;
  records: Records;
}

function schemaOf(url: string, { summary, access, query, body, status, response, responseWith200 }: Endpoint): FastifySchema {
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

async function answer(backend: Backend, request: FastifyRequest, { route, handler, findEarlier, records }: Served): Promise<Outcome> {
  const endpoint: Endpoint = ENDPOINTS[route];
  const { database } = backend;
  const account = request.caller;
  // An invalid body may be nested too deeply to take a fingerprint of.
  const keyed = account && !request.validationError ? keyOf(request, account.id) : null;
  let status: number = endpoint.status ?? 200;
  let committed: { reply: unknown } | undefined;

  async function saved<T>(db: Db, reply: T): Promise<T> {
    committed = { reply };
    if (keyed) await saveAnswer(db, keyed, { status, body: records.packReply(reply) }, backend.now());
    return reply;
  }
  const writeInParts = <T>(work: (tx: StoreTx, earlier: unknown) => AsyncGenerator<unknown, T>): Promise<T> =>
    writeStoreInParts(
      backend,
      call.storeId,
      async function* (tx) {
        return yield* work(tx, keyed ? await takeProgress(tx.db, keyed) : undefined);
      },
      // Each part writes the key, so a twin that has ended meanwhile undoes this one's first part.
      async (db, step) => {
        if (keyed) await takeProgress(db, keyed);
        if (step.done) await saved(db, step.value);
        else if (keyed) await saveProgress(db, keyed, step.value, backend.now());
      }
    );
  const writeTo = <T>(storeId: string, work: (tx: StoreTx) => Promise<T>): Promise<T> =>
    writeStore(backend, storeId, async tx => saved(tx.db, await work(tx)));
  const call = {
    db: database.db,
    request,
    params: request.params,
    query: request.query,
    body: request.body,
    account,
    storeId: account?.storeId,
    writeTo,
    writeInParts,
    write: work => writeTo(call.storeId, work),
    writeAccount: work => database.write(async db => saved(db, await work(db))),
    answerWith: other => void (status = other),
  } as OwnerCall<Route>;

  async function repeated(): Promise<Outcome | undefined> {
    // The key is read last, so that a twin that commits between the two reads still gives its own answer.
    const made = await findEarlier?.(call);
    const byKey = keyed && (await earlierAnswer(database.db, keyed));
    if (byKey) return { status: byKey.status, body: await records.unpackReply(database.db, byKey.body) };
    return made === undefined ? undefined : { status: 200, body: made };
  }

  if (Object.values<string>(call.params).some(value => value.includes('\0'))) throw missing('record');
  const earlier = await repeated();
  if (earlier) return earlier;
  if (request.validationError) throw validationRefusal(request.validationError);
  try {
    const result = await withinRates(backend, request, () => handler(call));
    return { status, body: committed ? committed.reply : result };
  } catch (error) {
    // The same request, sent twice at once, fails here on a unique key. It gets the winner's answer.
    const twin = await repeated();
    if (twin) return twin;
    throw error;
  }
}

export function createApi(app: FastifyInstance, backend: Backend, records: Records): Api {
  return {
    app,
    records,
    backend,
    handle(route, handler, options) {
      const served = { route, handler, records, ...options } as Served;
      const endpoint: Endpoint = ENDPOINTS[route];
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
          const { status, body } = await answer(backend, request, served);
          reply.code(status).header('cache-control', 'no-store');
          return body === undefined ? reply.send() : sendJson(reply, JSON.stringify(body));
        },
      });
    },
  };
}
