import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';
import type { Backend } from '../backend';

const WARNING = 40;

/** The route's pattern and never the path, which can hold a link's secret or a search for a name. */
export const routeOf = (request: FastifyRequest): string => `${request.method} ${request.routeOptions.url ?? '(no route)'}`;

class RouteLog extends LogController {
  override requestCompleted(_error: unknown, request: FastifyRequest, { statusCode, elapsedTime }: FastifyReply): void {
    const route = routeOf(request);
    if (statusCode !== 200 || !route.endsWith(' /health')) request.log.info(`${route} ${statusCode} ${Math.round(elapsedTime)}ms`);
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn(`${routeOf(request)} answered twice.`);
  }

  override serverListening(): void {}
}

/** Fastify's logger, in plain lines: requests on stdout, and faults on stderr. */
export function logOptions({ settings, print, now }: Backend): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  function write(entry: string): void {
    const { level, msg } = JSON.parse(entry) as { level: number; msg: string };
    if (level < WARNING) print(`${now()} ${msg}`);
    else process.stderr.write(`${now()} ${msg}\n`);
  }
  return {
    logger: { level: settings.logRequests ? 'info' : 'warn', stream: { write } },
    logController: new RouteLog({ disableRequestLogging: true }),
  };
}
