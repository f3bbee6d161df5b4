import type { RefusalBody } from '../contract/common';

type RefusalDetails = Omit<RefusalBody, 'code' | 'message'>;

/** A "no" with a reason that the caller can act on. Thrown inside a transaction, it undoes the whole action. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: RefusalDetails = {}
  ) {
    super(message);
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const missing = (what: string): Refusal => new Refusal(404, 'not_found', `That ${what} was not found.`);
export const conflict = (code: string, message: string, details?: RefusalDetails): Refusal => new Refusal(409, code, message, details);
export const invalid = (code: string, message: string, details?: RefusalDetails): Refusal => new Refusal(422, code, message, details);
export const invalidField = (field: string, message: string): Refusal =>
  invalid('invalid', `${field}: ${message}`, { fields: { [field]: message } });

export function found<T>(record: T | null | undefined, what: string): T {
  if (record === null || record === undefined) throw missing(what);
  return record;
}
