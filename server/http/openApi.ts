import Fastify, { type FastifyInstance, type RouteOptions } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject, validatorCompiler } from 'fastify-type-provider-zod';
import { sendJson } from './sendJson';

/** The swagger plugin has to be there before the routes are, so it gets an instance of its own that serves nothing. */
async function describe(routes: RouteOptions[]): Promise<string> {
  const copy = Fastify()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(() => JSON.stringify);
  await copy.register((await import('@fastify/swagger')).default, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Seller Storefront', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  for (const { method, url, schema, handler } of routes) copy.route({ method, url, schema, handler });
  await copy.ready();
  return JSON.stringify(copy.swagger());
}

/** Describes every route added after it. The work waits for the first reader, which keeps it out of start-up. */
export function serveOpenApi(app: FastifyInstance): void {
  const routes: RouteOptions[] = [];
  let document: Promise<string> | undefined;
  app.addHook('onRoute', route => void (route.method !== 'HEAD' && routes.push(route)));
  app.get('/openapi.json', { config: { access: 'open' }, schema: { summary: 'This document', security: [] } }, async (_request, reply) =>
    sendJson(reply, await (document ??= describe(routes)))
  );
}
