// Parsing a large body holds up every store. The counts are in memory, so a valid request costs no query.
import type { FastifyRequest } from 'fastify';
import { tooOften, type Refusal } from '@storefront/core/rules/refusal';
import { MINUTE, SECOND } from '@storefront/core/rules/time/durations';
import type { Backend } from '../../backend';
import { clientOf } from './routeRates';

const MOST_PER_MINUTE = 60;
/** A refused request counts once more for each time that its JSON holds this many bytes. */
const COSTLY_LENGTH = 2 ** 16;
const SMALL_BYTES = 2 ** 12;

export interface InvalidRequests {
  /** The 429 for a caller who is over the limit. */
  refusalOf(request: FastifyRequest): Refusal | undefined;
  noteJson(request: FastifyRequest, length: number): void;
  count(request: FastifyRequest, refusal: Refusal): void;
}

const callerOf = (request: FastifyRequest): string => request.caller?.id ?? clientOf(request);

/** Reads go on, so that no order is missed. So does signing in, since a stranger may share the seller's network. */
const isAlwaysServed = ({ method, caller, headers }: FastifyRequest): boolean =>
  method === 'GET' || method === 'HEAD' || (!caller && Number(headers['content-length']) <= SMALL_BYTES);

export function invalidRequests({ settings, now }: Backend): InvalidRequests {
  const lengths = new WeakMap<FastifyRequest, number>();
  let minute = { start: 0, counts: new Map<string, number>() };

  function timeLeft(): number {
    const passed = Date.parse(now()) - minute.start;
    // A clock that was set back ends the minute.
    return passed < 0 ? 0 : MINUTE - passed;
  }

  return {
    refusalOf(request) {
      if (isAlwaysServed(request) || (minute.counts.get(callerOf(request)) ?? 0) < MOST_PER_MINUTE) return undefined;
      const seconds = Math.ceil(timeLeft() / SECOND);
      return seconds > 0 ? tooOften('Too many invalid requests. Try again in a minute.', seconds) : undefined;
    },
    noteJson: (request, length) => void lengths.set(request, length),
    count(request, { status, code }) {
      const isInvalid = code === 'invalid' || code === 'unreadable' || code === 'too_large';
      const cost = Number(isInvalid) + Math.floor((lengths.get(request) ?? 0) / COSTLY_LENGTH);
      if (!settings.rateLimit || status >= 500 || cost === 0) return;
      if (timeLeft() <= 0) minute = { start: Date.parse(now()), counts: new Map() };
      minute.counts.set(callerOf(request), (minute.counts.get(callerOf(request)) ?? 0) + cost);
    },
  };
}
