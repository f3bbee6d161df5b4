import { setImmediate as giveWay } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';
import { isLoopback } from '../loopback';

const USUAL_PAGE = 50;
const LETTERS_PER_TURN = 2 ** 19;

/** A record that is JSON already, and is sent as it is. It must be an item of a list that is one of the reply's own fields. */
export class StoredJson {
  constructor(readonly json: string) {}
}

const jsonOf = (item: unknown): string => (item instanceof StoredJson ? item.json : JSON.stringify(item));

const isWrittenByItem = (value: unknown): value is unknown[] =>
  Array.isArray(value) && (value.length > USUAL_PAGE || value.some(item => item instanceof StoredJson));

function* piecesOf(body: object): Generator<string> {
  const fields = Object.entries(body).filter(([, value]) => value !== undefined);
  for (const [index, [name, value]] of fields.entries()) {
    yield `${index > 0 ? ',' : '{'}${JSON.stringify(name)}:`;
    if (isWrittenByItem(value)) {
      for (const [place, item] of value.entries()) yield (place > 0 ? ',' : '[') + jsonOf(item);
      yield ']';
    } else yield JSON.stringify(value);
  }
  yield '}';
}

/** As `JSON.stringify`, but a long list gives way to other requests: 200 orders of 500 lines would hold up every store. */
export async function toJson(body: unknown): Promise<string | Buffer> {
  if (!body || Array.isArray(body) || !Object.values(body).some(isWrittenByItem)) return JSON.stringify(body);
  const parts: Buffer[] = [];
  let text = '';
  for (const piece of piecesOf(body)) {
    text += piece;
    if (text.length < LETTERS_PER_TURN) continue;
    parts.push(await giveWay(Buffer.from(text)));
    text = '';
  }
  return parts.length > 0 ? Buffer.concat([...parts, Buffer.from(text)]) : text;
}

/** Compresses the reply, except on loopback, where that would only cost time. */
export function sendJson(reply: FastifyReply, json: string | Buffer): FastifyReply {
  reply.type('application/json; charset=utf-8');
  if (isLoopback(reply.request.ip)) return reply.send(json);
  reply.compress(json);
  return reply;
}
