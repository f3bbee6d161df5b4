import { asReceipt } from '@storefront/core/rules/money/pricing';
import { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/services';
import { useShop } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { useWrite, type WriteProgress } from '../../hooks/data/useWrite';
import type { TillSale } from '../../repositories/queuedSales';
import { closeCheckoutView, openCheckoutView } from '../../services/device/checkoutView';
import { saleRequest } from '../../services/till/saleQueue';
import { failureReason } from '../../utils/failureReason';
import type { BilledCart } from './useBill';

const POLL_MS = 1000;
const CARD_PATIENCE_MS = 120_000;
const OPENING_TIMEOUT_MS = 20_000;

export interface Checkout extends BilledCart {
  /** Why the last try made no sale. */
  failure: string | null;
  busy: boolean;
  /** The buyer is still expected to pay. Otherwise an open card payment's outcome is unknown. */
  isWaiting: boolean;
  cardProgress: WriteProgress;
  take(method: 'cash' | 'gift_card', tendered: number | null): Promise<void>;
  chargeCard(): Promise<void>;
  stopWaiting(): void;
}

export function useTendering(live: BilledCart): Checkout {
  const till = useTill();
  const { server } = useServices();
  const storeId = useShop().id;
  const { sellingAs, charge, chargeEnd } = useStore(till.counter.state);
  const [isSelling, hasCharge] = [sellingAs !== null, charge !== null];
  const [error, setError] = useState<unknown>(null);
  const [isWaiting, setIsWaiting] = useState(false);
  // The seller has told the buyer this total, so only a change of the cart may move it.
  const [priced, setPriced] = useState(live);
  if (priced.cart !== live.cart) setPriced(live);

  const reasonOf = (cause: unknown): string => (cause instanceof Refusal ? failureReason(cause) : t('pos.notSaved'));
  const cause = error ?? chargeEnd;
  const failure = cause === 'declined' || cause === 'refunded' ? t(`pos.card.${cause}`) : cause ? reasonOf(cause) : null;
  const opening = useWrite('POST /pos/charge', {
    onRefused(refusal) {
      void till.catalog.refresh(true);
      setError(refusal);
      return true;
    },
  });
  // After a refusal the fresh figures are shown as they come.
  if (failure && priced !== live && !isSelling) setPriced(live);

  function saleBy(paymentMethod: TillSale['paymentMethod'], tendered: number | null): TillSale {
    const { problems, isWholesale, ...sold } = asReceipt(priced.bill);
    const { customer, booking } = priced.cart;
    const names = { storeId, offlineId: uuid(), bookingId: booking?.id ?? null, paymentRef: null };
    setError(null);
    till.counter.state.setState({ chargeEnd: null });
    return { ...sold, ...names, customer, paymentMethod, tendered, soldAt: new Date().toISOString() };
  }

  useEffect(() => {
    if (!hasCharge) return;
    void till.checkCharges();
    const timers = [setInterval(() => void till.checkCharges(), POLL_MS), setTimeout(() => setIsWaiting(false), CARD_PATIENCE_MS)];
    return () => {
      timers.forEach(timer => clearTimeout(timer));
      if (!till.counter.state.getState().charge) closeCheckoutView();
    };
  }, [hasCharge, till]);

  return {
    ...priced,
    failure,
    isWaiting,
    busy: isSelling || opening.busy,
    cardProgress: opening,
    take: (method, tendered) => till.sell(saleBy(method, tendered)).catch(setError),
    async chargeCard() {
      const sale = saleBy('card', null);
      const opened = await opening.run({ body: saleRequest(sale), timeoutMs: OPENING_TIMEOUT_MS });
      if (!opened.ok) return;
      const { paymentRef } = opened.reply;
      // The phone may know the server by another address than the one that the server gives.
      const checkoutUrl = `${server.getState().url}/checkout/${paymentRef}`;
      setIsWaiting(true);
      till.counter.state.setState({ charge: { sale: { ...sale, paymentRef }, checkoutUrl } });
      openCheckoutView(checkoutUrl);
    },
    stopWaiting: () => setIsWaiting(false),
  };
}
