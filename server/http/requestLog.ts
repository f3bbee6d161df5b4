import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Backend } from '../backend';

const FLUSH_MS = 200;

/** The route's pattern and never the path, which can hold a link's secret or a search for a name. */
export const routeOf = (request: FastifyRequest): string => `${request.method} ${request.routeOptions.url ?? '(no route)'}`;

/** Lines go out in batches, so that a rush costs a few writes a second. */
export function logRequests(app: FastifyInstance, { print, now }: Backend): void {
  const lines: string[] = [];
  app.addHook('onResponse', (request, reply, done) => {
    const route = routeOf(request);
    const isRoutine = reply.statusCode === 200 && route.endsWith(' /health');
    if (!isRoutine && lines.push(`${now()} ${route} ${reply.statusCode} ${Math.round(reply.elapsedTime)}ms`) === 1) {
      setTimeout(() => print(lines.splice(0).join('\n')), FLUSH_MS);
    }
    done();
  });
}
