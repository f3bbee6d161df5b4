import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Route } from '@storefront/core/contract/endpoints';
import type { RefusalCode } from '@storefront/core/contract/refusalCodes';
import { isLinkSecret } from '@storefront/core/rules/text/codes';
import { Refusal } from '@storefront/core/rules/refusal';
import { HOUR, MINUTE } from '@storefront/core/rules/time/durations';
import type { Backend } from '../../backend';
import { routeOf } from '../requestLog';
import { giveBack, spend, type Allowance } from './rateLimits';

interface Rate extends Omit<Allowance, 'who'> {
  /** Whom a request counts against. Nothing means that it does not count. */
  by: (request: FastifyRequest) => string | undefined;
  /** If given, only requests that end in one of these refusals count. */
  misses?: RefusalCode[];
  /** For a count that several routes share. */
  countsAs?: Route;
}

const field = (request: FastifyRequest, name: string): string | undefined => (request.body as Record<string, string | undefined>)[name];
const account: Rate['by'] = request => request.caller?.id;

/** One IPv6 subscriber holds a whole /64. */
export function clientOf({ ip }: FastifyRequest): string {
  const parsed = ipaddr.isValid(ip) ? ipaddr.process(ip) : ip;
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

const withCode =
  (by: Rate['by']): Rate['by'] =>
  request =>
    field(request, 'couponCode') || field(request, 'giftCardCode') ? by(request) : undefined;

// A stranger may share the owner's network or proxy, so a client's counts never stand between an owner and the mailed link.
const clientUnlessLink: Rate['by'] = request => (isLinkSecret(field(request, 'code') ?? '') ? undefined : clientOf(request));

const WRONG_CODE: RefusalCode[] = ['wrong_code'];
const UNKNOWN_CODE: RefusalCode[] = ['coupon_unknown', 'gift_card_unusable'];

const ORDERING: Rate[] = [
  { by: account, most: 60, per: 10 * MINUTE },
  { by: withCode(account), most: 20, per: HOUR, misses: UNKNOWN_CODE, countsAs: 'POST /buyer/orders' },
  { by: withCode(clientOf), most: 200, per: HOUR, misses: UNKNOWN_CODE, countsAs: 'POST /buyer/orders' },
];

/** Of what a seller does in their own store, only photos are limited, since they fill the disk. Sign-in limits its own mails. */
const RATES: Partial<Record<Route, Rate[]>> = {
  'POST /auth/verify': [
    { by: clientUnlessLink, most: 100, per: HOUR, misses: WRONG_CODE, reason: 'Too many wrong codes. The link in the mail still works.' },
  ],
  'POST /buyer/orders': ORDERING,
  'POST /buyer/orders/quote': ORDERING,
  'POST /buyer/bookings': [{ by: account, most: 30, per: 10 * MINUTE }],
  'GET /places/reverse': [{ by: account, most: 60, per: 10 * MINUTE }],
  'GET /places/search': [{ by: account, most: 60, per: 10 * MINUTE }],
  'POST /uploads': [{ by: account, most: 1000, per: HOUR }],
};

/** A guess is counted before it is tried and given back if it was right, so that a burst cannot outrun the count. */
export async function withinRates<T>(backend: Backend, request: FastifyRequest, work: () => Promise<T>): Promise<T> {
  const { database, now } = backend;
  const route = routeOf(request) as Route;
  const rates = backend.settings.rateLimit && RATES[route];
  if (!rates) return work();
  const spent: (Rate & Allowance)[] = [];
  let outcome: RefusalCode | undefined;
  try {
    for (const [index, rate] of rates.entries()) {
      const who = rate.by(request);
      if (who === undefined) continue;
      const allowance = { ...rate, who: `${rate.countsAs ?? route} ${index} ${who}` };
      await database.write(db => spend(db, now(), allowance));
      spent.push(allowance);
    }
    return await work();
  } catch (error) {
    if (error instanceof Refusal) outcome = error.code;
    throw error;
  } finally {
    // A count that stays too high must not turn a finished action into an error.
    await Promise.allSettled(
      spent.filter(({ misses }) => misses && !misses.some(code => code === outcome)).map(rate => database.write(db => giveBack(db, rate)))
    );
  }
}
