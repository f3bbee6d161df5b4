import type { TimelineEntry } from '@storefront/core/contract/orderRecord';
import type { Backend } from '../../backend';
import type { Mail } from '../../gateways/mail';

export interface CardRefundJob {
  paymentRef: string;
  /** Left out for a payment that has no sale. */
  refundId?: string;
  attempt: number;
  /** The gateway in use when it was queued. */
  gateway: string;
}

/** Each kind of outbox job, with its payload. */
export interface Jobs {
  expireBooking: { bookingId: string };
  bookingMail: { bookingId: string; mail: Mail };
  mail: Mail;
  /** `entries` are those that the mail tells of. They are kept only while it waits for an undo. */
  orderMail: { orderId: string; mail: Mail; entries?: TimelineEntry[] };
  cardExpiry: { orderId: string };
  cardRefund: CardRefundJob;
  overdueRefund: CardRefundJob;
  dayStart: Record<string, never>;
  waitingOrders: Record<string, never>;
  finishSettling: Record<string, never>;
  unusedPhoto: { path: string };
}

/** What stays the same across a job's tries. */
export interface JobOrigin {
  id: string;
  createdAt: string;
}

/** Runs outside any transaction, at least once. If it throws, it runs again later. */
export type JobHandler<Kind extends keyof Jobs> = (
  backend: Backend,
  storeId: string,
  payload: Jobs[Kind],
  origin: JobOrigin
) => Promise<void>;

export type JobHandlers = { [Kind in keyof Jobs]: JobHandler<Kind> };

/** A service that a job needs has failed, which is no bug of ours. The message is printed, so it holds a code and no more. */
export class TryLater extends Error {}
