import type { CardPayment } from '@storefront/core/contract/payments';

export interface PaymentTables {
  /** `id` is the `paymentRef`, and the secret in the checkout link. `status` is only ever what the gateway said. */
  payments: Omit<CardPayment, 'paymentRef' | 'sale'> & {
    id: string;
    storeId: string;
    gateway: string;
    chargeId: string | null;
    /** JSON. Null for an online order's payment. */
    sale: string | null;
    /** Set while the money is held with no sale, and sorts those payments by age. */
    unmatchedKey: string | null;
    refundAttempt: number;
    createdAt: string;
  };
  payoutAccounts: { storeId: string; gateway: string; holder: string; masked: string };
}
