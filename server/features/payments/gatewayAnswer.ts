import { Refusal } from '@storefront/core/rules/refusal';
import type { Backend } from '../../backend';

/** For a gateway call that a request waits on. The error may quote keys or card details, so only its code is printed. */
export function answerOf<T>({ print }: Backend, call: Promise<T>): Promise<T> {
  return call.catch(({ code, name }: NodeJS.ErrnoException) => {
    print(`The payment gateway gave no answer (${code ?? name}).`);
    throw new Refusal(503, 'gateway_unavailable', 'The payment service did not answer. Try again in a moment.');
  });
}
