import type { FastifyReply } from 'fastify';
import { isLoopback } from '../loopback';
import { mapInTurns } from '../turns';

/** A list that is longer than this may take long to write. */
const SHORT_LIST = 10;

/** A reply of type `T` that is already JSON, so that stored records need not be parsed and written again. */
export class Serialized<T> {
  declare private readonly type: T;

  constructor(readonly json: string) {}
}

const isLongList = (value: unknown): value is unknown[] => Array.isArray(value) && value.length > SHORT_LIST;

/** The items of a reply's long lists are written in turns. */
export async function toJson(reply: unknown): Promise<string> {
  if (reply instanceof Serialized) return reply.json;
  if (Array.isArray(reply) || !Object.values(reply ?? {}).some(isLongList)) return JSON.stringify(reply) ?? '';
  const fields = [];
  for (const [name, value] of Object.entries(reply ?? {})) {
    const json = isLongList(value) ? `[${(await mapInTurns(value, item => JSON.stringify(item))).join(',')}]` : JSON.stringify(value);
    if (value !== undefined) fields.push(`${JSON.stringify(name)}:${json}`);
  }
  return `{${fields.join(',')}}`;
}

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
