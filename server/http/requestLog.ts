import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';
import type { Backend } from '../backend';

/** The route's pattern and never the path, which can hold a link's secret or a search for a name. */
export const routeOf = (request: FastifyRequest): string => `${request.method} ${request.routeOptions.url ?? '(no route)'}`;

class RouteLog extends LogController {
  constructor(private readonly backend: Backend) {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, { statusCode, elapsedTime }: FastifyReply): void {
    const { settings, print, now } = this.backend;
    const route = routeOf(request);
    const isWanted = settings.logRequests && (statusCode !== 200 || !route.endsWith(' /health'));
    if (isWanted) print(`${now()} ${route} ${statusCode} ${Math.round(elapsedTime)}ms`);
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn(`${routeOf(request)} answered twice.`);
  }

  override serverListening(): void {}
}

/** Fastify's logger, in plain lines: requests on stdout, and faults on stderr. */
export function logOptions(backend: Backend): Pick<FastifyServerOptions, 'logger' | 'logController' | 'childLoggerFactory'> {
  const write = (entry: string): void => void process.stderr.write(`${backend.now()} ${JSON.parse(entry).msg}\n`);
  return {
    logger: { level: 'warn', stream: { write } },
    logController: new RouteLog(backend),
    // No line shows a request's id, so no request needs a logger of its own.
    childLoggerFactory: logger => logger,
  };
}
