import type { FastifyReply } from 'fastify';
import { isLoopback } from '../loopback';
import { mapInSlices } from '../timeSlices';

const USUAL_PAGE = 50;

const isLongList = (value: unknown): value is unknown[] => Array.isArray(value) && value.length > USUAL_PAGE;

/** As `JSON.stringify`, but a long list is written in slices of time: 200 orders of 500 lines would hold up every store. */
export async function toJson(body: unknown): Promise<string | Buffer> {
  if (!body || Array.isArray(body) || !Object.values(body).some(isLongList)) return JSON.stringify(body);
  const parts: Buffer[] = [];
  const add = (text: string): number => parts.push(Buffer.from(text));
  for (const [name, value] of Object.entries(body)) {
    const start = `${parts.length > 0 ? ',' : '{'}${JSON.stringify(name)}:`;
    if (isLongList(value)) {
      add(`${start}[${JSON.stringify(value[0])}`);
      await mapInSlices(value.slice(1), item => add(`,${JSON.stringify(item)}`));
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
