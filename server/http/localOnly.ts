import type { FastifyInstance } from 'fastify';
import { Refusal } from '@storefront/core/rules/refusal';
import { isLoopback } from '../loopback';

const PROXY_HEADERS = ['forwarded', 'via', 'x-forwarded-for', 'x-forwarded-host', 'x-forwarded-proto', 'x-real-ip', 'cf-connecting-ip'];

/** Listening on loopback is not enough: a proxy or tunnel reaches it, and so does a web page whose name is pointed at 127.0.0.1. */
export function refuseOutsiders(app: FastifyInstance): void {
  app.addHook('onRequest', ({ headers, hostname }, _reply, done) => {
    if (isLoopback(hostname) && !PROXY_HEADERS.some(name => name in headers)) return done();
    done(new Refusal(403, 'local_only', 'This server is in a test mode, so it answers only direct requests from its own machine.'));
  });
}
