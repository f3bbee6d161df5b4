import type { RefusalBody } from '@storefront/core/contract/common';
import { Refusal } from '@storefront/core/rules/refusal';

/** No answer came from our server, so a write may or may not have happened. */
export class Unreachable extends Error {}

export interface Exchange {
  method: string;
  path: string;
  body?: unknown;
  /** Sent as they are, in place of a JSON body. */
  bytes?: { data: Blob | ArrayBuffer | Uint8Array<ArrayBuffer>; type: string };
  /** The reply is a file, and comes as an `ArrayBuffer`. */
  asFile?: boolean;
  key?: string;
  token?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Resolves with the reply's JSON. Rejects with a `Refusal` or `Unreachable`. */
export type Transport = (exchange: Exchange) => Promise<unknown>;

const isRefusal = (reply: unknown): reply is RefusalBody => typeof (reply as RefusalBody | undefined)?.code === 'string';

export function httpTransport(serverUrl: () => string, onOutcome: (reached: boolean) => void): Transport {
  return async ({ method, path, body, bytes, asFile, key, token, signal, timeoutMs = 60_000 }) => {
    const request = new AbortController();
    const abort = (): void => request.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
      const response = await fetch(serverUrl() + path, {
        method,
        signal: request.signal,
        body: bytes?.data ?? JSON.stringify(body),
        headers: {
          ...((bytes ?? body) !== undefined && { 'Content-Type': bytes?.type ?? 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(key && { 'Idempotency-Key': key }),
        },
      });
      const reply: unknown = response.status === 204 ? undefined : await (asFile && response.ok ? response.arrayBuffer() : response.json());
      // An error in another shape is from a proxy or a Wi-Fi login page, and says nothing of what our server did.
      if (!response.ok && !isRefusal(reply)) throw new Error(`Status ${response.status}`);
      onOutcome(true);
      if (response.ok) return reply;
      const { code, message, ...details } = reply as RefusalBody;
      throw new Refusal(response.status, code, message, details);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      if (!signal?.aborted) onOutcome(false);
      throw new Unreachable(`No answer to ${method} ${path.split('?')[0]}`, { cause: error });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  };
}
