import type { StoreEvent } from '@storefront/core/contract/stores';
import { Refusal } from '@storefront/core/rules/refusal';
import { focusManager, onlineManager } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import type { TillSale } from '../../repositories/queuedSales';
import { log } from '../../utils/log';
import type { AppServices } from '../appServices';
import { newCatalogCopy, type CatalogCopy } from './catalogCopy';
import { newChargeCheck, type ChargeCheck } from './chargeCheck';
import { newCounter, type Counter } from './counter';
import { newSaleQueue, type SaleQueue } from './saleQueue';

const RETRY_MS = 10_000;
const CHANGES_THE_COPY: StoreEvent['type'][] = [
  'product.changed',
  'service.changed',
  'coupon.changed',
  'gift_card.changed',
  'customer.changed',
];

/** One store's point of sale on this device. */
export interface Till {
  catalog: CatalogCopy;
  counter: Counter;
  queue: SaleQueue;
  /** Reads what the device has saved, and keeps in step with the server until the returned function is called. */
  run(): () => void;
  /** Records a sale and shows its receipt, unless one is under way. If this rejects, there is no sale and the cart stays. */
  sell(sale: TillSale): Promise<void>;
  checkCharges: ChargeCheck;
}

export function newTill({ api, push, session }: Pick<AppServices, 'api' | 'push' | 'session'>, storeId: string): Till {
  let isRunning = false;
  const scope = { api, storeId, isOpen: () => isRunning && session.state.getState().tokens?.storeId === storeId };
  const counter = newCounter(scope);
  const queue = newSaleQueue(scope, order => {
    const { receipt } = counter.state.getState();
    if (receipt && receipt.sale.offlineId === order.offlineId) counter.state.setState({ receipt: { ...receipt, order } });
    refreshSoon();
  });
  const catalog = newCatalogCopy(scope, queue);
  const checkCharges = newChargeCheck(scope, counter, queue, sell);
  const refreshSoon = debounce(() => void catalog.refresh(), 200, { maxWait: 2000 });

  async function load(): Promise<void> {
    await Promise.all([queue.load(), counter.load()]);
    // The app was closed between saving a sale and emptying its cart.
    const sold = queue.state.getState().entries.find(({ sale }) => sale.offlineId === counter.state.getState().sellingAs);
    if (sold) counter.finish({ sale: sold.sale, order: null });
    counter.state.setState({ sellingAs: null, ...(sold?.status === 'synced' && { receipt: null }) });
    await catalog.load();
  }

  function keepInStep(): () => void {
    function catchUp(needsCopy = true): void {
      void queue.sendWaiting();
      if (needsCopy) void catalog.refresh();
      void checkCharges();
    }
    const timer = setInterval(() => catchUp(catalog.state.getState().error !== null && onlineManager.isOnline()), RETRY_MS);
    const subscriptions = [
      onlineManager.subscribe(isOnline => isOnline && catchUp()),
      focusManager.subscribe(isInFront => isInFront && catchUp()),
      push.onMessage(events => {
        if (events.some(({ type }) => type === 'payment.changed')) void checkCharges();
        if (events.some(({ type }) => type === 'feed.reset')) void catalog.refresh(true);
        else if (events.some(({ type }) => CHANGES_THE_COPY.includes(type))) refreshSoon();
      }),
    ];
    catchUp();
    return () => {
      clearInterval(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  async function sell(sale: TillSale): Promise<void> {
    if (counter.state.getState().sellingAs) return;
    counter.state.setState({ sellingAs: sale.offlineId });
    try {
      counter.finish({ sale, order: await queue.sell(sale) });
    } catch (error) {
      counter.state.setState({ sellingAs: null });
      // The server refused a sale that the local catalog allowed, so that catalog is out of date.
      if (error instanceof Refusal) void catalog.refresh(true);
      throw error;
    }
  }

  return {
    sell,
    checkCharges,
    catalog,
    counter,
    queue,
    run() {
      isRunning = true;
      const started = load()
        .catch(error => log.error('The till could not read what it had saved', error))
        .then(keepInStep);
      return () => {
        isRunning = false;
        refreshSoon.cancel();
        void started.then(stop => stop());
      };
    },
  };
}
