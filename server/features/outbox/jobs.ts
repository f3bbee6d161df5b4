import type { Backend } from '../../backend';
import type { Mail } from '../../gateways/mail';

/** Each kind of outbox job, with its payload. */
export interface Jobs {
  expireBooking: { bookingId: string };
  mail: Mail;
}

/** Runs outside any transaction, at least once. If it throws, it runs again later. */
export type JobHandler<Kind extends keyof Jobs> = (backend: Backend, storeId: string, payload: Jobs[Kind]) => Promise<void>;
