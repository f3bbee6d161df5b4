import type { TillItem } from '@storefront/core/contract/pos';
import type { ShopStore } from '@storefront/core/contract/stores';
import { unitPriceFor } from '@storefront/core/rules/money/pricing';
import { billFor, shelfOf, type Bill, type Shelf, type TillCart } from '@storefront/core/rules/till/tillBill';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useShop } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { useNow } from '../../hooks/ui/useClock';
import { uncountedSales, type IndexedCopy } from '../../services/till/catalogCopy';

export interface BilledCart {
  cart: TillCart;
  shelf: Shelf;
  bill: Bill;
  /** What the cart's customer pays for an item. */
  priceOf: (item: TillItem) => number;
  /** How many of an item are in the cart. */
  qtyOf: (item: TillItem) => number;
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
  return useMemo(() => {
    const customer = cart.customer && shelf.customer(cart.customer.id);
    const priceOf = (item: TillItem): number => unitPriceFor(item, store.audience, customer);
    const qtyOf = (item: TillItem): number => cart.lines.find(line => line.id === item.id)?.qty ?? 0;
    return { cart, shelf, bill: billNow(cart, shelf, store, now), priceOf, qtyOf };
  }, [cart, shelf, store, now]);
}
