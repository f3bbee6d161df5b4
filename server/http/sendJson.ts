import type { FastifyReply } from 'fastify';
import { isLoopback } from '../loopback';
import { mapInSlices } from '../timeSlices';

const USUAL_PAGE = 50;

/** A record that is JSON already, and is sent as it is. It must be an item of a list that is one of the reply's own fields. */
export class StoredJson {
  constructor(readonly json: string) {}
}

const jsonOf = (item: unknown): string => (item instanceof StoredJson ? item.json : JSON.stringify(item));

const isWrittenByItem = (value: unknown): value is unknown[] =>
  Array.isArray(value) && (value.length > USUAL_PAGE || value.some(item => item instanceof StoredJson));

/** As `JSON.stringify`, but a long list is written in slices of time: 200 orders of 500 lines would hold up every store. */
export async function toJson(body: unknown): Promise<string | Buffer> {
  if (!body || Array.isArray(body) || !Object.values(body).some(isWrittenByItem)) return JSON.stringify(body);
  const parts: Buffer[] = [];
  const add = (text: string): number => parts.push(Buffer.from(text));
  for (const [name, value] of Object.entries(body)) {
    const start = `${parts.length > 0 ? ',' : '{'}${JSON.stringify(name)}:`;
    if (isWrittenByItem(value)) {
      add(`${start}[${jsonOf(value[0])}`);
      await mapInSlices(value.slice(1), item => add(`,${jsonOf(item)}`));
      add(']');
    } else if (value !== undefined) add(start + JSON.stringify(value));
  }
  add('}');
  return Buffer.concat(parts);
}

/** Compresses the reply, except on loopback, where that would only cost time. */
export function sendJson(reply: FastifyReply, json: string | Buffer): FastifyReply {
  reply.type('application/json; charset=utf-8');
  if (isLoopback(reply.request.ip)) return reply.send(json);
  reply.compress(json);
  return reply;
}
