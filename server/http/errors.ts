import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';
import { invalid, Refusal } from '@storefront/core/rules/refusal';

const MOST_FIELDS = 20;

export function validationRefusal({ validation = [] }: { validation?: FastifySchemaValidationError[] }): Refusal {
  const problems = validation
    .slice(0, MOST_FIELDS)
    .map(({ instancePath, message }) => [instancePath.slice(1).replaceAll('/', '.') || 'body', message ?? 'This is not valid.'] as const);
  const message = problems.map(([field, problem]) => `${field}: ${problem}`).join('; ');
  return invalid('invalid', message, { fields: Object.fromEntries(problems.reverse()) });
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return validationRefusal(error);
  if (error.statusCode === 413) return new Refusal(413, 'too_large', 'That request is too large.');
  if (error.statusCode && error.statusCode < 500) return new Refusal(400, 'unreadable', `That request could not be read. ${error.message}`);
  return new Refusal(500, 'server_error', 'Something went wrong on the server.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = refusalFor(error);
  if (status === 500) request.log.error(error);
  void reply.code(status).send(body);
}
