import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import type { TillCart } from '@storefront/core/rules/till/tillBill';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TillSale } from '../../repositories/queuedSales';
import { log } from '../log';
import type { TillScope } from './scope';

export const EMPTY_CART: TillCart = { lines: [], customer: null, couponCode: null, giftCardCode: null, booking: null };

/** A card payment that was opened, and whose outcome is not known yet. */
export interface OpenCharge {
  sale: TillSale & { paymentRef: string };
  checkoutUrl: string;
}

export interface SaleReceipt {
  sale: TillSale;
  /** Null while the sale waits on the device. */
  order: ShopOrder | null;
}

interface CounterState {
  cart: TillCart;
  /** The offline id of the sale that is under way. After a crash it shows whether the cart became a sale. */
  sellingAs: string | null;
  charge: OpenCharge | null;
  receipt: SaleReceipt | null;
}

/** What lies on the counter. All but the receipt survives a restart. */
export interface Counter {
  state: StoreApi<CounterState>;
  load(): Promise<void>;
  edit(fields: Partial<TillCart>): void;
  add(item: { id: string; name: string }): void;
  setQty(id: string, qty: number): void;
  /** Takes a finished sale out of the cart and shows its receipt. */
  finish(receipt: SaleReceipt): void;
}

function withLines(cart: TillCart, counted: TillCart['lines']): TillCart {
  const lines = counted.filter(line => line.qty > 0).map(line => ({ ...line, qty: Math.min(line.qty, LIMITS.quantity) }));
  // Left on an empty cart, one buyer's gift card would pay for the next buyer.
  if (lines.length === 0) return { ...EMPTY_CART, customer: cart.customer };
  return { ...cart, lines, booking: lines.some(line => line.id === cart.booking?.serviceId) ? cart.booking : null };
}

export function newCounter({ storeId, isOpen }: TillScope): Counter {
  const setItem = async (key: string, text: string): Promise<void> => {
    if (isOpen()) await AsyncStorage.setItem(key, text).catch(error => log.warn('The cart could not be saved', error));
  };
  const state = createStore<CounterState>()(
    persist((): CounterState => ({ cart: EMPTY_CART, sellingAs: null, charge: null, receipt: null }), {
      name: `till-cart:${storeId}`,
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => ({ getItem: AsyncStorage.getItem, removeItem: AsyncStorage.removeItem, setItem })),
      partialize: ({ receipt, ...kept }) => kept,
    })
  );
  const changeLines = (change: (lines: TillCart['lines']) => TillCart['lines']): void =>
    void state.setState(({ cart }) => ({ cart: withLines(cart, change(cart.lines)) }));

  return {
    state,
    load: async () => state.persist.rehydrate(),
    edit: fields => void state.setState(({ cart }) => ({ cart: { ...cart, ...fields } })),
    setQty: (id, qty) => changeLines(lines => lines.map(line => (line.id === id ? { ...line, qty } : line))),
    add: ({ id, name }) =>
      changeLines(lines =>
        lines.some(line => line.id === id)
          ? lines.map(line => (line.id === id ? { ...line, qty: line.qty + 1 } : line))
          : [...lines, { id, name, qty: 1 }]
      ),
    finish(receipt) {
      const sold = new Map(receipt.sale.lines.map(line => [line.productId ?? line.serviceId, line.qty]));
      // A card payment can come through late, after more was put in the cart. That part stays.
      const rest = state.getState().cart.lines.map(line => ({ ...line, qty: line.qty - (sold.get(line.id) ?? 0) }));
      void state.setState({ cart: withLines(EMPTY_CART, rest), sellingAs: null, charge: null, receipt });
    },
  };
}
