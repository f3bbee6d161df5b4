import type { ShopStore } from '@storefront/core/contract/stores';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { billFor, shelfOf, type Bill, type Shelf, type TillCart } from '@storefront/core/rules/till/tillBill';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useShop } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { uncountedSales, type IndexedCopy } from '../../services/till/catalogCopy';
import { useNow } from '../../hooks/ui/useNow';

export interface BilledCart {
  cart: TillCart;
  shelf: Shelf;
  bill: Bill;
}

export const billNow = (cart: TillCart, shelf: Shelf, store: ShopStore, now = Date.now()): Bill =>
  billFor(cart, shelf, store, storeDay(new Date(now).toISOString(), store.timeZone));

export function useBill(copy: IndexedCopy): BilledCart {
  const { queue, counter } = useTill();
  const store = useShop();
  const now = useNow();
  // Compared one by one, so that a long queue syncs without drawing the grid again for each sale.
  const uncounted = useStore(
    queue.state,
    useShallow(({ entries }) => uncountedSales(copy, entries))
  );
  const cart = useStore(counter.state, state => state.cart);
  const shelf = useMemo(() => shelfOf(copy, copy.itemsById, uncounted), [copy, uncounted]);
  return useMemo(() => ({ cart, shelf, bill: billNow(cart, shelf, store, now) }), [cart, shelf, store, now]);
}
