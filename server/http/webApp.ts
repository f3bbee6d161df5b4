import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the web build under /app. A path that is not a file is one of the app's own screens. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  app.addHook('onRoute', route => {
    route.config = { ...route.config, access: 'open' };
    route.schema = { ...route.schema, hide: true };
  });
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true, cacheControl: false });
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  app.get('/app', (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    const isHashed = /^(_expo|assets)\//.test(path);
    reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html');
  });
}
