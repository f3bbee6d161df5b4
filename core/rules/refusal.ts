import type { RefusalBody } from '../contract/common';
import type { ConflictCode, InvalidCode, RefusalCode } from '../contract/refusalCodes';

type RefusalDetails = Omit<RefusalBody, 'code' | 'message'>;

/** A "no" with a reason that the caller can act on. Thrown inside a transaction, it undoes the whole action. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: RefusalCode,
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
export const conflict = (code: ConflictCode, message: string, details?: RefusalDetails): Refusal =>
  new Refusal(409, code, message, details);
export const invalid = (code: InvalidCode, message: string, details?: RefusalDetails): Refusal => new Refusal(422, code, message, details);
export const tooOften = (message: string, retryAfter: number): Refusal => new Refusal(429, 'too_often', message, { retryAfter });
export const invalidField = (field: string, message: string): Refusal =>
  invalid('invalid', `${field}: ${message}`, { fields: { [field]: message } });

/** For a `catch` that makes a refusal its result. Any other error goes on. */
export function onlyRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

export function found<T>(record: T | null | undefined, what: string): T {
  if (record === null || record === undefined) throw missing(what);
  return record;
}
