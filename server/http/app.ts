import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject, validatorCompiler } from 'fastify-type-provider-zod';
import { LIMITS } from '@storefront/core/rules/limits';
import { missing } from '@storefront/core/rules/refusal';
import type { Backend } from '../backend';
import { FEATURE_ROUTES } from '../features/routes';
import { guardAccess } from './access';
import { sendError } from './errors';
import { createApi } from './router';
import { serveWebApp } from './webApp';

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // The barcode reader is WebAssembly, and React Native for Web writes its styles at run time.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'blob:'],
  workerSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

function readJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done)
  );
}

export async function buildApp(backend: Backend): Promise<FastifyInstance> {
  const app = Fastify({ bodyLimit: LIMITS.jsonBytes, logger: { level: 'error' }, frameworkErrors: sendError });
  app.setValidatorCompiler(validatorCompiler);
  // Replies are typed by the contract and checked against it in tests, so they are not parsed again here.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => Promise.reject(missing('route')));
  readJsonBodies(app);

  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Seller Storefront', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  guardAccess(app, backend);

  app.get('/openapi.json', { config: { access: 'open' }, schema: { summary: 'This document', security: [] } }, async () => app.swagger());
  // Each feature has its own scope, so that a body parser or hook that it adds stays its own.
  for (const addRoutes of FEATURE_ROUTES) app.register(async scope => addRoutes(createApi(scope, backend)));
  const { webDir } = backend.settings;
  if (webDir) app.register(scope => serveWebApp(scope, webDir));
  return app;
}
