import type { FastifyReply } from 'fastify';
import { isLoopback } from '../loopback';

/** Compresses the reply, except on loopback, where that would only cost time. */
export function sendJson(reply: FastifyReply, json: string): FastifyReply {
  reply.type('application/json; charset=utf-8');
  if (isLoopback(reply.request.ip)) return reply.send(json);
  reply.compress(json);
  return reply;
}
