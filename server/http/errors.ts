import { finished, PassThrough } from 'node:stream';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';
import { invalid, Refusal } from '@storefront/core/rules/refusal';
import { SECOND } from '@storefront/core/rules/time/durations';
import { storageProblem } from '../db/problems';
import { routeOf } from './requestLog';

const MOST_FIELDS = 20;
const LINGER = 10 * SECOND;

export function validationRefusal({ validation = [] }: { validation?: FastifySchemaValidationError[] }): Refusal {
  const problems = validation
    .slice(0, MOST_FIELDS)
    .map(({ instancePath, message }) => [instancePath.slice(1).replaceAll('/', '.') || 'body', message ?? 'This is not valid.'] as const);
  const message = problems.map(([field, problem]) => `${field}: ${problem}`).join('; ');
  return invalid('invalid', message, { fields: Object.fromEntries(problems.reverse()) });
}

export function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return validationRefusal(error);
  if (error.statusCode === 413) return new Refusal(413, 'too_large', 'That request is too large.');
  if (error.statusCode && error.statusCode < 500) return new Refusal(400, 'unreadable', `That request could not be read. ${error.message}`);
  const problem = storageProblem(error);
  if (problem) return new Refusal(503, 'storage_unavailable', `${problem} Try again in a moment.`);
  return new Refusal(500, 'server_error', 'Something went wrong on the server.');
}

const isStillSending = ({ raw, headers }: FastifyRequest): boolean =>
  raw.complete === false && ('transfer-encoding' in headers || Number(headers['content-length']) > 0);

/** Answers at once, but lets the rest of the body arrive before closing. A proxy that is cut off in mid-upload reports 502. */
function sendAndLinger({ raw }: FastifyRequest, reply: FastifyReply, json: string): void {
  const answer = new PassThrough();
  answer.write(json);
  finished(raw.resume(), { signal: AbortSignal.timeout(LINGER) }, () => answer.end());
  void reply.type('application/json; charset=utf-8').header('content-length', Buffer.byteLength(json)).send(answer);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, body } = refusalFor(error);
  // Only the stack: a database error's other fields quote the row.
  if (status === 500) request.log.error(`${routeOf(request)} failed. ${error.stack}`);
  if (code === 'storage_unavailable') request.log.error(`${routeOf(request)} failed. ${message} (${error.code ?? error.message})`);
  if (body.retryAfter) void reply.header('retry-after', body.retryAfter);
  reply.code(status);
  if (isStillSending(request)) sendAndLinger(request, reply, JSON.stringify(body));
  else void reply.send(body);
}
