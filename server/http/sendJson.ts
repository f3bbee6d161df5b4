import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { isLoopback } from '../loopback';

const WORTH_COMPRESSING = 2048;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
const compress = promisify(gzip);

/** Compresses a large reply for a client on another machine. On loopback that would only cost time. */
export async function sendJson(reply: FastifyReply, json: string): Promise<FastifyReply> {
  const { request } = reply;
  reply.type('application/json; charset=utf-8');
  const isWanted =
    json.length >= WORTH_COMPRESSING && !isLoopback(request.ip) && ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '');
  return isWanted ? reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' }).send(await compress(json)) : reply.send(json);
}
