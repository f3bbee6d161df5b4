import type { FastifyInstance } from 'fastify';
import type { Endpoint } from '@storefront/core/contract/common';
import { missing, Refusal } from '@storefront/core/rules/refusal';
import type { Caller } from './api';
import { isLoopback } from '../loopback';

const PROXY_HEADERS = ['forwarded', 'via', 'x-forwarded-for', 'x-forwarded-host', 'x-forwarded-proto', 'x-real-ip', 'cf-connecting-ip'];

/** Listening on loopback is not enough: a proxy or tunnel reaches it, and so does a web page whose name is pointed at 127.0.0.1. */
export function refuseOutsiders(app: FastifyInstance): void {
  app.addHook('onRequest', ({ headers, hostname }, _reply, done) => {
    if (isLoopback(hostname) && !PROXY_HEADERS.some(name => name in headers)) return done();
    done(new Refusal(403, 'local_only', 'This server is in a test mode, so it answers only direct requests from its own machine.'));
  });
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Only a store's owner may call a route, unless the route declares wider access. It runs before the body is read. */
export function guardAccess(app: FastifyInstance, identify: (authorization: string | undefined) => Promise<Caller>): void {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async request => {
    const { config, url } = request.routeOptions;
    const access = config.access ?? 'owner';
    if (request.is404 || access === 'open') return;
    const { storeId } = (request.caller = await identify(request.headers.authorization));
    if (access === 'account') return;
    const namesOtherStore = url?.startsWith('/stores/:id') && (request.params as { id: string }).id !== storeId;
    if (!storeId || namesOtherStore) throw missing('store');
  });
}
