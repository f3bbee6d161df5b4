import { Refusal } from '@storefront/core/rules/refusal';
import type { TillSale } from '../../repositories/queuedSales';
import type { Counter } from './counter';
import { oneAtATime } from './oneAtATime';
import type { TillScope } from './scope';

const TIMEOUT_MS = 8000;

/** Asks what became of the open card payment, and records its sale if it was paid. Rejects if that sale could not be recorded. */
export type ChargeCheck = () => Promise<'paid' | 'declined' | 'refunded' | 'unknown'>;

export function newChargeCheck({ api }: TillScope, { state }: Counter, sell: (sale: TillSale) => Promise<void>): ChargeCheck {
  return oneAtATime(async () => {
    const { charge } = state.getState();
    if (!charge) return 'unknown';
    const payment = await api
      .call('GET /payments/:ref', { params: { ref: charge.sale.paymentRef }, timeoutMs: TIMEOUT_MS })
      .catch(() => null);
    if (!payment || payment.status === 'pending' || state.getState().charge !== charge) return 'unknown';
    if (payment.status === 'failed' || payment.refundStatus) {
      state.setState({ charge: null });
      return payment.refundStatus ? 'refunded' : 'declined';
    }
    try {
      await sell({ ...charge.sale, soldAt: payment.paidAt ?? charge.sale.soldAt });
      return 'paid';
    } catch (error) {
      // The server lists a paid payment that has no sale, so letting go of it here loses nothing.
      if (error instanceof Refusal) state.setState({ charge: null });
      throw error;
    }
  });
}
