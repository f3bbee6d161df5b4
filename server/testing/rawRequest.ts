import { once } from 'node:events';
import { request, type IncomingMessage, type RequestOptions } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** For what `fetch` will not do: a foreign Host header, a body sent in parts, or a reply left compressed. */
export function startRequest(url: string, options: RequestOptions = {}) {
  const sending = request(url, options);
  const reply = once(sending, 'response').then(async ([response]: IncomingMessage[]) => ({
    status: response.statusCode,
    headers: response.headers,
    body: await buffer(response),
  }));
  return { sending, reply };
}

export function rawGet(url: string, headers: Record<string, string>) {
  const { sending, reply } = startRequest(url, { headers });
  sending.end();
  return reply;
}
