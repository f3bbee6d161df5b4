import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';
import { isLoopback } from '../loopback';
import { mapInTurns } from '../turns';

/** A list that is longer than this may take long to write. */
const SHORT_LIST = 10;
/** A longer reply is sent a part of this size at a time. */
const PART_LENGTH = 2 ** 20;

/** In pieces, because a reply can run to tens of megabytes. */
export type Json = string[];

/** A reply of type `T` that is already JSON, so that stored records need not be parsed and written again. */
export class Serialized<T> {
  declare private readonly type: T;

  constructor(readonly json: Json) {}
}

const listOf = (items: string[]): Json => ['[', ...items.map((item, index) => (index > 0 ? `,${item}` : item)), ']'];
const isLongList = (value: unknown): value is unknown[] => Array.isArray(value) && value.length > SHORT_LIST;

/** The items of a reply's long lists are written in turns. */
export async function toJson(reply: unknown): Promise<Json> {
  if (reply instanceof Serialized) return reply.json;
  if (reply === undefined) return [];
  if (Array.isArray(reply) || !Object.values(reply ?? {}).some(isLongList)) return [JSON.stringify(reply)];
  let json: Json = [];
  for (const [name, value] of Object.entries(reply ?? {})) {
    if (value === undefined) continue;
    const field = isLongList(value) ? listOf(await mapInTurns(value, item => JSON.stringify(item))) : JSON.stringify(value);
    json = json.concat(`${json.length > 0 ? ',' : '{'}${JSON.stringify(name)}:`, field);
  }
  return [...json, '}'];
}

/** A list whose items are already JSON, with its other fields. */
export const serializedList = <T extends { items: unknown[]; nextCursor: unknown }>(
  items: string[],
  rest: Omit<T, 'items'>
): Serialized<T> => new Serialized(['{"items":', ...listOf(items), `,${JSON.stringify(rest).slice(1)}`]);

async function* inParts(json: Json): AsyncGenerator<string> {
  let part = '';
  for (const piece of json) {
    if (part.length > PART_LENGTH) {
      yield part;
      part = await nextTurn('');
    }
    part += piece;
  }
  yield part;
}

/** On loopback, compressing would only cost time. */
export function sendJson(reply: FastifyReply, json: Json): FastifyReply {
  const length = json.reduce((sum, piece) => sum + piece.length, 0);
  const payload = length > PART_LENGTH ? Readable.from(inParts(json), { objectMode: false }) : json.join('');
  reply.type('application/json; charset=utf-8');
  if (isLoopback(reply.request.ip)) return reply.send(payload);
  reply.compress(payload);
  return reply;
}
