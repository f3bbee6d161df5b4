import type { FastifyInstance } from 'fastify';
import type { Endpoint } from '@storefront/core/contract/common';
import { missing } from '@storefront/core/rules/refusal';
import type { Caller } from './api';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Closes every route to all but a store's owner, unless it declares wider access. It runs before the body is read. */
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
