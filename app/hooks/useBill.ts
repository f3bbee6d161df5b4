import type { ShopStore } from '@storefront/core/contract/stores';
import { storeDay } from '@storefront/core/rules/calendar';
import { billFor, shelfOf, type Bill, type Shelf, type TillCart } from '@storefront/core/rules/tillBill';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShop } from '../contexts/shop';
import { useTill } from '../contexts/till';
import type { IndexedCopy } from '../services/till/catalogCopy';
import type { QueueEntry } from '../services/till/saleQueue';
import { useNow } from './useNow';

export interface PricedCart {
  cart: TillCart;
  shelf: Shelf;
  bill: Bill;
}

export function shelfAfter(copy: IndexedCopy, entries: QueueEntry[]): Shelf {
  const counted = new Set(copy.counted);
  const uncounted = entries.flatMap(({ stage, sale }) => (stage === 'offered' || counted.has(sale.offlineId) ? [] : sale));
  return shelfOf(copy, copy.itemsById, uncounted);
}

export const billNow = (cart: TillCart, shelf: Shelf, store: ShopStore, now = Date.now()): Bill =>
  billFor(cart, shelf, store.audience, storeDay(new Date(now).toISOString(), store.timeZone));

export function useBill(copy: IndexedCopy): PricedCart {
  const { queue, counter } = useTill();
  const store = useShop();
  const now = useNow();
  const entries = useStore(queue.state, state => state.entries);
  const cart = useStore(counter.state, state => state.cart);
  const shelf = useMemo(() => shelfAfter(copy, entries), [copy, entries]);
  return useMemo(() => ({ cart, shelf, bill: billNow(cart, shelf, store, now) }), [cart, shelf, store, now]);
}
