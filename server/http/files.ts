// Routes that take or give a file, and not JSON.
import type { Readable } from 'node:stream';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Endpoint } from '@storefront/core/contract/common';
import { ENDPOINTS, type QueryOf, type Route } from '@storefront/core/contract/endpoints';
import { Refusal, tooOften } from '@storefront/core/rules/refusal';
import type { StoreScope } from '../store/storeWriter';
import type { Api } from './api';

interface FileTerms {
  mostBytes: number;
  /** From one account. With `mostBytes`, it bounds memory. */
  mostAtOnce: number;
  refuse: (message: string) => Refusal;
}

/** Has the routes of this scope read any body as a file: the body itself, or the one file of a form. */
export function readFileBodies(app: FastifyInstance, { mostBytes, mostAtOnce, refuse }: FileTerms): void {
  async function onlyFileOf(request: FastifyRequest, body: Buffer<ArrayBuffer>): Promise<Buffer> {
    const form = await new Response(body, { headers: { 'content-type': request.headers['content-type'] ?? '' } }).formData().catch(() => {
      throw new Refusal(400, 'unreadable', 'That form could not be read.');
    });
    const [file, ...others] = [...form.values()].filter(part => typeof part !== 'string');
    if (!file || others.length > 0) throw refuse('Send a form with exactly one file.');
    return Buffer.from(await file.arrayBuffer());
  }
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, onlyFileOf);
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.addHook('onRoute', route => void (route.bodyLimit = mostBytes));

  const uploads = new Set<FastifyRequest>();
  app.addHook('preParsing', async (request, reply) => {
    const { caller } = request;
    if (!caller || request.method !== 'POST' || reply.raw.destroyed) return;
    if ([...uploads].filter(other => other.caller?.id === caller.id).length >= mostAtOnce) {
      throw tooOften('Too many files at once. Wait for the others to finish.', 1);
    }
    uploads.add(request);
    reply.raw.once('close', () => uploads.delete(request));
  });
}

export function serveSpreadsheet<R extends Extract<Route, `GET /stores/:id/${string}.csv`>>(
  { app, backend }: Api,
  route: R,
  make: (scope: StoreScope, query: QueryOf<R>) => Promise<{ name: string; csv: Readable }>
): void {
  const { summary, access, query }: Endpoint = ENDPOINTS[route];
  const schema = { summary, tags: ['seller'], security: [{ bearer: [] }], ...(query && { querystring: query }) };
  app.get<{ Params: { id: string } }>(route.replace('GET ', ''), { config: { access }, schema }, async (request, reply) => {
    const { name, csv } = await make({ db: backend.database.db, storeId: request.params.id }, request.query as QueryOf<R>);
    const headers = { 'cache-control': 'no-store', 'content-disposition': `attachment; filename="${name}.csv"` };
    return reply.type('text/csv; charset=utf-8').headers(headers).send(csv);
  });
}
