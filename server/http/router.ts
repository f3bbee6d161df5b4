import type { FastifyInstance, FastifyRequest, FastifySchema, HTTPMethods } from 'fastify';
import { z } from 'zod';
import { refusalBody, type Endpoint } from '@storefront/core/contract/common';
import { ENDPOINTS, type Route } from '@storefront/core/contract/endpoints';
import { missing } from '@storefront/core/rules/refusal';
import type { Backend } from '../backend';
import type { Db } from '../db/database';
import { withinRates } from './limits/routeRates';
import { writeStore, type StoreTx } from '../store/storeWriter';
import type { Api, OwnerCall } from './api';
import { validationRefusal } from './errors';
import { earlierAnswer, keyOf, saveAnswer, type Answer } from './idempotency';
import { sendJson } from './sendJson';
import { toJson } from './serialized';

type AnyHandler = (call: OwnerCall<Route>) => Promise<unknown>;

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

/**
 * Many clients write a field that they leave out as null. A body's fields lie at most three levels deep.
 * `lines` stays, to be refused: an empty list is null in some languages, and must never mean "refund all".
 */
function dropNulls(value: unknown, levels = 3): void {
  if (levels === 0 || typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return;
  if (Array.isArray(value)) return value.forEach(item => dropNulls(item, levels - 1));
  for (const [name, field] of Object.entries(value)) {
    if (field === null && name !== 'lines') Reflect.deleteProperty(value, name);
    else dropNulls(field, levels - 1);
  }
}

async function answer(
  backend: Backend,
  request: FastifyRequest,
  endpoint: Endpoint,
  handler: AnyHandler,
  subject?: AnyHandler
): Promise<Answer> {
  const { database } = backend;
  const account = request.caller;
  // An invalid body may be nested too deeply to take a fingerprint of.
  const keyed = account && !request.validationError ? keyOf(request, account.id) : null;
  let status: number = endpoint.status ?? 200;
  let committed: string | undefined;

  async function saved<T>(db: Db, result: T): Promise<T> {
    committed = toJson(result);
    if (keyed) await saveAnswer(db, keyed, { status, body: committed }, backend.now());
    return result;
  }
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
    write: work => writeTo(call.storeId, work),
    writeAccount: work => database.write(async db => saved(db, await work(db))),
    answerWith: other => void (status = other),
  } as OwnerCall<Route>;

  if (Object.values<string>(call.params).some(value => value.includes('\0'))) throw missing('record');
  if (request.validationError) {
    const named = await subject?.(call);
    // A subject that chose a status has answered: a sale that is already recorded is returned, whatever the rest says.
    if (status !== (endpoint.status ?? 200)) return { status, body: JSON.stringify(named) };
    throw validationRefusal(request.validationError);
  }
  const earlier = keyed && (await earlierAnswer(database.db, keyed));
  if (earlier) return earlier;
  try {
    const result = await withinRates(backend, request, () => handler(call));
    return { status, body: committed ?? toJson(result) };
  } catch (error) {
    // A twin with the same key may have won meanwhile, which is then why this one failed.
    const twin = keyed && (await earlierAnswer(database.db, keyed));
    if (twin) return twin;
    throw error;
  }
}

export function createApi(app: FastifyInstance, backend: Backend): Api {
  return {
    app,
    backend,
    handle(route, handler, subject) {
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
          if (method === 'POST') dropNulls(request.body);
          done();
        },
        handler: async (request, reply) => {
          const { status, body } = await answer(backend, request, endpoint, handler as AnyHandler, subject as AnyHandler | undefined);
          reply.code(status).header('cache-control', 'no-store');
          return body === '' ? reply.send() : sendJson(reply, body);
        },
      });
    },
  };
}
