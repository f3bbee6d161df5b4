import type { InputOf } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import { Refusal } from '@storefront/core/rules/refusal';
import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { eraseQueued, eraseSynced, readStoredSales, storeQueued, storeSynced, type TillSale } from '../../repositories/queuedSales';
import { log } from '../../utils/log';
import { Unreachable } from '../api/transport';
import { oneAtATime } from './oneAtATime';
import type { TillScope } from './scope';

/** A buyer is waiting, so a connected sale gets this long before it is treated as an offline one. */
const AT_COUNTER_TIMEOUT_MS = 8000;
const SYNC_TIMEOUT_MS = 30_000;
const TRIES_PER_ROUND = 3;
/** With the longest names, this many lines still fit in one request. */
const LINES_PER_REQUEST = 1500;

export interface QueueEntry {
  sale: TillSale;
  /** `offered` is a connected sale that the server may still refuse. Every later status is a sale that has happened. */
  status: 'offered' | 'waiting' | 'refused' | 'synced';
  failures: number;
  error?: unknown;
}

interface QueueState {
  entries: QueueEntry[];
  unreadable: string[];
}

export interface SaleQueue {
  state: StoreApi<QueueState>;
  load(): Promise<void>;
  /** Saves a sale, then sends it. Null if it has to wait. If this rejects, there is no sale. */
  sell(sale: TillSale): Promise<ShopOrder | null>;
  sendWaiting(): Promise<void>;
  /** Attaches a customer to a sale that is still queued or was refused. */
  nameCustomer(offlineId: string, customer: TillSale['customer']): Promise<void>;
  retry(offlineId: string): Promise<void>;
  discard(offlineId: string): Promise<void>;
  /** Forgets synced sales once the till's stock and balances include them. */
  release(sales: TillSale[]): Promise<void>;
}

const idsOf = (sales: TillSale[]): string[] => sales.map(sale => sale.offlineId);

export const hasNotArrived = ({ status }: QueueEntry): boolean => status === 'waiting' || status === 'refused';

export function saleRequest(sale: TillSale): InputOf<'POST /pos/orders'> {
  const { storeId, offlineId, lines, paymentMethod, paymentRef, couponCode, giftCardCode, bookingId, total: expectedTotal } = sale;
  const customerId = sale.customer?.id;
  return { storeId, offlineId, lines, paymentMethod, paymentRef, couponCode, giftCardCode, bookingId, customerId, expectedTotal };
}

function pastSaleRequest(sale: TillSale): InputOf<'POST /pos/orders'> {
  const { soldAt, discount, giftCardApplied, taxMode } = sale;
  return { ...saleRequest(sale), offline: { soldAt, discount, giftCardApplied, taxMode } };
}

function* groupsOf(sales: TillSale[]): Generator<TillSale[]> {
  let [group, lines]: [TillSale[], number] = [[], 0];
  for (const sale of sales) {
    if (group.length === LIMITS.bulkSales || lines + sale.lines.length > LINES_PER_REQUEST) {
      yield group;
      [group, lines] = [[], 0];
    }
    group.push(sale);
    lines += sale.lines.length;
  }
  yield group;
}

/** True only for a definite refusal. After any other error the sale may or may not have been recorded. */
const isFinal = (error: unknown): boolean => error instanceof Refusal && [400, 404, 409, 413, 422].includes(error.status);

export function newSaleQueue({ api, storeId, isOpen }: TillScope, onSynced: (order: ShopOrder) => void): SaleQueue {
  const state = createStore<QueueState>(() => ({ entries: [], unreadable: [] }));
  const entryOf = (offlineId: string): QueueEntry | undefined => state.getState().entries.find(({ sale }) => sale.offlineId === offlineId);
  const update = (offlineIds: string[], fields: Partial<QueueEntry>): void =>
    state.setState(({ entries }) => ({
      entries: entries.map(entry => (offlineIds.includes(entry.sale.offlineId) ? { ...entry, ...fields } : entry)),
    }));
  const add = (sale: TillSale, status: QueueEntry['status']): void =>
    state.setState(({ entries }) => ({ entries: [...entries, { sale, status, failures: 0 }] }));
  const drop = (offlineIds: Set<string>): void =>
    state.setState(({ entries, unreadable }) => ({
      entries: entries.filter(({ sale }) => !offlineIds.has(sale.offlineId)),
      unreadable: unreadable.filter(offlineId => !offlineIds.has(offlineId)),
    }));

  async function withLaterCustomer(order: ShopOrder): Promise<ShopOrder> {
    // Read after the reply, since the receipt may have been given a customer meanwhile.
    const customerId = entryOf(order.offlineId ?? '')?.sale.laterCustomer?.id;
    if (!customerId || order.customerId) return order;
    return api.call('POST /orders/:id/customer', { params: { id: order.id }, body: { customerId } }).catch(error => {
      // The sale is recorded, even if the server no longer knows that customer.
      if (isFinal(error)) return order;
      throw error;
    });
  }

  async function markSynced(sales: TillSale[], orders: ShopOrder[]): Promise<void> {
    update(idsOf(sales), { status: 'synced', error: undefined });
    orders.forEach(onSynced);
    // If either fails, the sale is sent again after a restart, which the server answers with the same order.
    await Promise.all([isOpen() && storeSynced(sales), eraseQueued(sales)]).catch(error =>
      log.warn('A synced sale was not put away', error)
    );
  }

  async function send(sale: TillSale, hasHappened: boolean): Promise<ShopOrder> {
    const [body, timeoutMs] = hasHappened ? [pastSaleRequest(sale), SYNC_TIMEOUT_MS] : [saleRequest(sale), AT_COUNTER_TIMEOUT_MS];
    const order = await withLaterCustomer(await api.call('POST /pos/orders', { body, timeoutMs }));
    await markSynced([sale], [order]);
    return order;
  }

  const canSend = (): boolean => isOpen() && onlineManager.isOnline();
  const isWaiting = ({ offlineId }: TillSale): boolean => entryOf(offlineId)?.status === 'waiting';

  /** A sale that the batch does not record is then sent alone, so that the server says why. */
  async function sendTogether(sales: TillSale[]): Promise<void> {
    const { recorded } = await api.call('POST /pos/orders/batch', {
      body: { sales: sales.map(pastSaleRequest) },
      timeoutMs: SYNC_TIMEOUT_MS,
    });
    const orders = await Promise.all(recorded.map(withLaterCustomer));
    const arrived = sales.filter(sale => recorded.some(order => order.offlineId === sale.offlineId));
    if (arrived.length > 0) await markSynced(arrived, orders);
  }

  /** Browser tabs share one storage, and the tab that made a sale may be closed before it can send it. */
  async function takeUpOtherTabsSales(): Promise<void> {
    for (const sale of (await readStoredSales(storeId)).queued) {
      const known = entryOf(sale.offlineId)?.sale;
      if (!known && (sale.offeredUntil ?? 0) < Date.now()) add(sale, 'waiting');
      else if (known && sale.laterCustomer && !known.laterCustomer) update([sale.offlineId], { sale });
    }
  }

  const sendWaiting = oneAtATime(async () => {
    await takeUpOtherTabsSales().catch(error => log.warn('The saved sales could not be read', error));
    const failedRounds = (entry: QueueEntry): number => Math.floor(entry.failures / TRIES_PER_ROUND);
    // Oldest first, but one that keeps getting no answer goes to the back.
    const waiting = state.getState().entries.filter(({ status }) => status === 'waiting');
    for (const group of groupsOf(waiting.sort((a, b) => failedRounds(a) - failedRounds(b)).map(entry => entry.sale))) {
      const sales = group.filter(isWaiting);
      if (sales.length > 1 && canSend()) await sendTogether(sales).catch(error => log.warn('Sales were not synced together', error));
      for (const sale of sales) {
        const entry = entryOf(sale.offlineId);
        if (!canSend()) return;
        if (entry?.status !== 'waiting') continue;
        try {
          await send(sale, true);
        } catch (error) {
          update([sale.offlineId], { status: isFinal(error) ? 'refused' : 'waiting', failures: entry.failures + 1, error });
          if (error instanceof Unreachable) return;
        }
      }
    }
  });

  async function discard(offlineId: string): Promise<void> {
    await eraseQueued([{ storeId, offlineId }]);
    drop(new Set([offlineId]));
  }

  return {
    state,
    sendWaiting,
    discard,
    async load() {
      const { queued, synced, unreadable } = await readStoredSales(storeId);
      const at = (status: QueueEntry['status']) => (sale: TillSale) => [sale.offlineId, { sale, status, failures: 0 }] as const;
      const entries = new Map([...synced.map(at('synced')), ...queued.map(at('waiting'))]);
      state.setState({ entries: [...entries.values()].sort((a, b) => Date.parse(a.sale.soldAt) - Date.parse(b.sale.soldAt)), unreadable });
    },
    async sell(sale) {
      const status = onlineManager.isOnline() ? 'offered' : 'waiting';
      await storeQueued(status === 'offered' ? { ...sale, offeredUntil: Date.now() + SYNC_TIMEOUT_MS } : sale);
      drop(new Set([sale.offlineId]));
      add(sale, status);
      if (status === 'waiting') return null;
      try {
        return await send(sale, false);
      } catch (error) {
        if (isFinal(error)) {
          await discard(sale.offlineId);
          throw error;
        }
        update([sale.offlineId], { status: 'waiting' });
        void sendWaiting();
        return null;
      }
    },
    async nameCustomer(offlineId, laterCustomer) {
      const entry = entryOf(offlineId);
      if (!entry) return;
      const sale = { ...entry.sale, laterCustomer };
      update([offlineId], { sale });
      await storeQueued(sale);
    },
    retry(offlineId) {
      update([offlineId], { status: 'waiting', failures: 0, error: undefined });
      return sendWaiting();
    },
    async release(sales) {
      if (sales.length === 0) return;
      drop(new Set(idsOf(sales)));
      await eraseSynced(sales);
    },
  };
}
