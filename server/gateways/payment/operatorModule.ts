import { once } from 'node:events';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { SECOND } from '@storefront/core/rules/time/durations';
import { OperatorError } from '../../operatorError';
import type { PaymentGateway } from './gateway';

type Hook = (request: object) => unknown;

const PATIENCE = 20 * SECOND;

const hook = z.custom<Hook>(value => typeof value === 'function');
const exported = z
  .object({
    name: z.string().min(1),
    checkout: hook,
    refund: hook,
    setPayoutAccount: hook,
    readReturn: hook.optional(),
    readWebhook: hook.optional(),
  })
  .refine(hooks => hooks.readReturn ?? hooks.readWebhook, { path: ['readReturn or readWebhook'] });

const verdict = z.enum(['done', 'refused']);
const report = z
  .discriminatedUnion('status', [
    z.object({ paymentRef: z.string(), status: z.literal('failed') }),
    z.object({ paymentRef: z.string(), status: z.literal('paid'), amount: z.int(), chargeId: z.string().optional() }),
  ])
  .nullable()
  .default(null);

/** A call that hangs, or answers with something else, counts as no answer. */
function checked<T>(call: Hook, answer: z.ZodType<T>): (request: object) => Promise<T> {
  return async request => {
    const signal = AbortSignal.timeout(PATIENCE);
    const gaveUp = once(signal, 'abort').then(() => Promise.reject(Object.assign(new Error('No answer.'), { code: 'ETIMEDOUT' })));
    return answer.parse(await Promise.race([Promise.resolve({ ...request, signal }).then(call), gaveUp]));
  };
}

export function gatewayFrom(moduleExports: unknown): PaymentGateway {
  const { data: hooks, error } = exported.safeParse(moduleExports);
  if (!hooks) throw new OperatorError(`PAYMENT_GATEWAY must export ${error.issues.map(issue => issue.path[0]).join(', ')}.`);
  return {
    // The prefix keeps a module from passing for a built-in gateway.
    name: `module:${hooks.name}`,
    tender: 'gateway',
    checkout: checked(hooks.checkout, z.url({ protocol: /^https?$/ })),
    refund: checked(hooks.refund, verdict),
    setPayoutAccount: checked(hooks.setPayoutAccount, verdict),
    readReturn: hooks.readReturn && checked(hooks.readReturn, report),
    readWebhook: hooks.readWebhook && checked(hooks.readWebhook, report),
  };
}

/** Loads an operator's processor: an ES module with the named exports that docs/payments.md describes. */
export const loadGatewayModule = (path: string): Promise<PaymentGateway> =>
  import(pathToFileURL(path).href).then(gatewayFrom, (error: Error) => {
    throw new OperatorError(`PAYMENT_GATEWAY could not be loaded: ${error.message}`);
  });
