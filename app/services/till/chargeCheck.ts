import type { CardPayment } from '@storefront/core/contract/payments';
import { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import type { TillSale } from '../../repositories/queuedSales';
import { log } from '../../utils/log';
import { showToast } from '../toasts';
import type { Counter, OpenCharge } from './counter';
import { oneAtATime } from './oneAtATime';
import type { SaleQueue } from './saleQueue';
import type { TillScope } from './scope';

const TIMEOUT_MS = 8000;

/** Asks what became of each open card payment, and records the sale of each that was paid. Never rejects. */
export type ChargeCheck = () => Promise<void>;

export function newChargeCheck(
  { api, isOpen }: TillScope,
  { state, dropCharge }: Counter,
  queue: SaleQueue,
  sellCart: (sale: TillSale) => Promise<void>
): ChargeCheck {
  /** With no receipt, since the buyer at the counter is someone else. */
  async function sellEarlier(charge: OpenCharge, sale: TillSale): Promise<void> {
    const order = await queue.sell(sale);
    dropCharge(charge);
    showToast({ title: t('pos.card.earlierPaid'), detail: order ? t('pos.unmatched.completed', { number: order.number }) : undefined });
  }

  async function settle(charge: OpenCharge, { status, refundStatus, paidAt }: CardPayment): Promise<void> {
    const isForCart = state.getState().charge === charge;
    if (!isForCart && !state.getState().earlierCharges.includes(charge)) return;
    if (status === 'failed' || refundStatus) {
      if (isForCart) state.setState({ chargeEnd: refundStatus ? 'refunded' : 'declined' });
      return dropCharge(charge);
    }
    const sale = { ...charge.sale, soldAt: paidAt ?? charge.sale.soldAt };
    try {
      await (isForCart ? sellCart(sale) : sellEarlier(charge, sale));
    } catch (error) {
      if (isForCart) state.setState({ chargeEnd: error as Error });
      // Safe to forget: if it is paid later, the server lists it as a payment without a sale.
      if (error instanceof Refusal) dropCharge(charge);
      else log.warn('A card sale could not be saved', error);
    }
  }

  return oneAtATime(async () => {
    const { charge, earlierCharges } = state.getState();
    for (const open of charge ? [charge, ...earlierCharges] : earlierCharges) {
      if (!isOpen()) return;
      const payment = await api
        .call('GET /payments/:ref', { params: { ref: open.sale.paymentRef }, timeoutMs: TIMEOUT_MS })
        .catch(() => null);
      if (payment && payment.status !== 'pending') await settle(open, payment);
    }
  });
}
