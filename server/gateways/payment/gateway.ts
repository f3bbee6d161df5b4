import type { CardPayment } from '@storefront/core/contract/payments';

interface Charge {
  paymentRef: string;
  storeId: string;
  /** In minor units, by ISO 4217. */
  amount: number;
  currency: string;
  /** The same key must never move money twice. */
  idempotencyKey: string;
}

interface CheckoutRequest extends Charge {
  storeName: string;
  returnUrl: string;
}

interface RefundRequest extends Charge {
  chargeId: string | null;
  /** Starts at 1. It grows, and the key changes, only after a refusal. */
  attempt: number;
}

interface PayoutRequest {
  storeId: string;
  currency: string;
  holder: string;
  number: string;
}

/** What a processor says became of a payment. `chargeId` is its own name for it, which comes back with each refund. */
export type PaymentReport = { paymentRef: string } & ({ status: 'failed' } | { status: 'paid'; amount: number; chargeId?: string });

/** Buttons on our own checkout page. Whoever has the link decides the outcome, so no real processor has these. */
export interface CheckoutForm {
  title: string;
  warning?: string;
  instruction: string;
  buttons: { outcome: string; status: CardPayment['status']; label: string; look: 'pay' | 'danger' | 'plain' }[];
}

type Verdict = Promise<'done' | 'refused'>;

/** Every call runs outside any transaction. One that throws gave no answer. */
export interface PaymentGateway {
  /** Kept with each payment, so that no other gateway can finish or refund it. */
  name: string;
  tender: CardPayment['tender'];
  /** Our own form, or a function that returns the address of the processor's page. */
  checkout: CheckoutForm | ((request: CheckoutRequest) => Promise<string>);
  /** Left out where the money goes straight to the seller, as is `setPayoutAccount`. */
  refund?(request: RefundRequest): Verdict;
  setPayoutAccount?(request: PayoutRequest): Verdict;
  /** Null when the outcome is not known yet. */
  readReturn?(request: { paymentRef: string; query: unknown }): Promise<PaymentReport | null>;
  /** Null for a message that is not about an outcome, or is not the processor's. */
  readWebhook?(request: { headers: unknown; body: Buffer }): Promise<PaymentReport | null>;
}

export const takesCardsOnline = (gateway: PaymentGateway): boolean => gateway.tender === 'gateway';
