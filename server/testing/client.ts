import { ENDPOINTS } from '@storefront/core/contract/endpoints';

export interface Reply {
  status: number;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
  headers: Headers;
}

const ROUTES = Object.entries(ENDPOINTS).map(([route, endpoint]) => ({
  pattern: new RegExp(`^${route.replace(/:\w+/g, '[^/?]+')}(\\?|$)`),
  endpoint,
}));

const sortedJson = value =>
  JSON.stringify(value, (_key, part) => (part?.constructor?.name === 'Object' ? Object.fromEntries(Object.entries(part).sort()) : part));

/** The server does not parse its own replies, so every test holds them to the contract: nothing missing and nothing extra. */
function holdToContract(request: string, { status, body }: Reply) {
  const endpoint = ROUTES.find(({ pattern }) => pattern.test(request))?.endpoint;
  // A reply that is cut down to chosen fields is held to them by its own test.
  if (!endpoint || /[?&]fields=/.test(request)) return;
  const response = { 200: endpoint.responseWith200, [endpoint.status ?? 200]: endpoint.response }[status];
  if (!response) throw new Error(`The contract does not name a ${status} reply to ${request}.`);
  if (sortedJson(response.parse(body)) !== sortedJson(body)) {
    throw new Error(`The reply to ${request} has fields that the contract does not name: ${JSON.stringify(body)}`);
  }
}

export type Client = ReturnType<typeof clientFor>;

/** `send` returns any reply. `get`, `post`, `patch`, `put` and `delete` return the body, and throw on a refusal. */
export function clientFor(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}): Promise<Reply> {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    const reply = { status: response.status, body: isJson ? JSON.parse(text) : text, headers: response.headers };
    if (response.ok && isJson) holdToContract(`${method} ${path}`, reply);
    return reply;
  }
  const succeeding = (method: string) => async (path: string, body?: unknown, headers?: Record<string, string>) => {
    const reply = await send(method, path, body, headers);
    if (reply.status >= 300) throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  return {
    url,
    token,
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    patch: succeeding('PATCH'),
    put: succeeding('PUT'),
    delete: succeeding('DELETE'),
  };
}
