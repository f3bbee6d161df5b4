import type { FastifyReply } from 'fastify';
import { isLoopback } from '../loopback';

/** A reply of type `T` that is already JSON, so that stored records need not be parsed and written again. */
export class Serialized<T> {
  declare private readonly type: T;

  constructor(readonly json: string) {}
}

export const toJson = (reply: unknown): string => (reply instanceof Serialized ? reply.json : (JSON.stringify(reply) ?? ''));

/** A list whose items are already JSON, with its other fields. */
export const serializedList = <T extends { items: unknown[]; nextCursor: unknown }>(
  items: string[],
  rest: Omit<T, 'items'>
): Serialized<T> => new Serialized(`{"items":[${items.join(',')}],${JSON.stringify(rest).slice(1)}`);

/** On loopback, compressing would only cost time. */
export function sendJson(reply: FastifyReply, json: string): FastifyReply {
  reply.type('application/json; charset=utf-8');
  if (isLoopback(reply.request.ip)) return reply.send(json);
  reply.compress(json);
  return reply;
}
