import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { LIMITS } from '@storefront/core/rules/limits';
import { missing } from '@storefront/core/rules/refusal';
import { MINUTE } from '@storefront/core/rules/time/durations';
import type { Backend } from './backend';
import { identify } from './features/accounts/tokens';
import { FEATURE_ROUTES, RECORDS } from './features/routes';
import { isLocalOnly } from './settings';
import { guardAccess, refuseOutsiders } from './http/access';
import { refusalFor, sendError } from './http/errors';
import { invalidRequests, type InvalidRequests } from './http/limits/invalidRequests';
import { serveOpenApi } from './http/openApi';
import { logOptions } from './http/requestLog';
import { createApi } from './http/router';
import { sendSecurityHeaders } from './http/securityHeaders';
import { serveWebApp } from './http/webApp';

/** Whatever type a body claims: many clients label JSON as text, and an empty body as a form. */
function readJsonBodies(app: FastifyInstance, invalid: InvalidRequests): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    // Asked again here, since a burst of requests is let in before the first of them is counted.
    const refusal = invalid.refusalOf(request);
    if (refusal || body === '') return done(refusal ?? null, undefined);
    invalid.noteJson(request, body.length);
    return parse(request, body, done);
  });
}

export function buildApp(backend: Backend): FastifyInstance {
  const { settings } = backend;
  const app = Fastify({
    ...logOptions(backend),
    bodyLimit: LIMITS.jsonBytes,
    // Long enough for the largest photo on a slow line.
    requestTimeout: 5 * MINUTE,
    trustProxy: settings.trustProxy,
    // The database closes last, so a request that slips in during shutdown can still be served.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Replies are typed by the contract and checked against it in tests, so they are not parsed again here.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => Promise.reject(missing('route')));
  const invalid = invalidRequests(backend);
  readJsonBodies(app, invalid);

  sendSecurityHeaders(app);
  if (isLocalOnly(settings)) refuseOutsiders(app);
  guardAccess(app, authorization => identify(backend, authorization));
  app.addHook('onRequest', (request, _reply, done) => done(invalid.refusalOf(request)));
  app.addHook('onError', async (request, _reply, error) => invalid.count(request, refusalFor(error)));

  app.register(compress, { global: false, encodings: ['gzip'], threshold: 2048 }).after(() => serveOpenApi(app));
  // Each feature has its own scope, so that a body parser or hook that it adds stays its own.
  for (const addRoutes of FEATURE_ROUTES) app.register(async scope => addRoutes(createApi(scope, backend, RECORDS)));
  const { webDir } = settings;
  if (webDir) app.register(scope => serveWebApp(scope, webDir));
  return app;
}
