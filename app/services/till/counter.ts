import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { FORMAT, upgradeTillCart, upgradeTillSale } from '@storefront/core/rules/formats/upgrade';
import { LIMITS } from '@storefront/core/rules/limits';
import type { DraftLine } from '@storefront/core/rules/money/pricing';
import type { TillCart } from '@storefront/core/rules/till/tillBill';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TillSale } from '../../repositories/queuedSales';
import { log } from '../../utils/log';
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

export type CodeField = 'couponCode' | 'giftCardCode';

interface CounterState {
  cart: TillCart;
  /** Codes that are in their fields and not in the cart, with the reason where one was refused. */
  typedCodes: Partial<Record<CodeField, { text: string; refusal?: string }>>;
  /** The offline id of the sale that is under way. After a crash it shows whether the cart became a sale. */
  sellingAs: string | null;
  /** The open card payment for what is in the cart. */
  charge: OpenCharge | null;
  /** Why the cart's last card payment made no sale. */
  chargeEnd: 'declined' | 'refunded' | Error | null;
  /** Open card payments whose goods have left the cart. They never touch it again. */
  earlierCharges: OpenCharge[];
  receipt: SaleReceipt | null;
}

/** What lies on the counter. The cart and the open card payments survive a restart. */
export interface Counter {
  state: StoreApi<CounterState>;
  load(): Promise<void>;
  edit(fields: Partial<TillCart>): void;
  add(item: Omit<TillCart['lines'][number], 'qty'>): void;
  setQty(id: string, qty: number): void;
  /** Stops following a card payment. If it is paid after all, the server lists it to complete or refund. */
  dropCharge(charge: OpenCharge): void;
  /** Takes a finished sale out of the cart and shows its receipt. */
  finish(receipt: SaleReceipt): void;
}

function withLines(cart: TillCart, counted: TillCart['lines']): TillCart {
  const lines = counted.filter(line => line.qty > 0).map(line => ({ ...line, qty: Math.min(line.qty, LIMITS.quantity) }));
  // Left on an empty cart, one buyer's prices and gift card would serve the next buyer.
  if (lines.length === 0) return EMPTY_CART;
  return { ...cart, lines, booking: lines.some(line => line.id === cart.booking?.serviceId) ? cart.booking : null };
}

/** The id of a priced line in the cart. Custom amounts that are alike are one line. */
export const cartIdOf = ({ productId, serviceId, name, unitPrice, taxRateId }: Omit<DraftLine, 'qty'>): string =>
  productId ?? serviceId ?? `${unitPrice} ${taxRateId ?? ''} ${name}`;

const soldUnits = (sale: TillSale): Map<string, number> => new Map(sale.lines.map(line => [cartIdOf(line), line.qty]));

/** A card payment stays with the cart only while the cart holds all that it is for. */
function withCart(state: CounterState, cart: TillCart): CounterState {
  const { charge, earlierCharges } = state;
  const next = { ...state, cart, chargeEnd: null, typedCodes: cart.lines.length > 0 ? state.typedCodes : {} };
  if (!charge) return next;
  const inCart = new Map(cart.lines.map(line => [line.id, line.qty]));
  const holdsAll = [...soldUnits(charge.sale)].every(([id, qty]) => (inCart.get(id) ?? 0) >= qty);
  return holdsAll ? next : { ...next, charge: null, earlierCharges: [...earlierCharges, charge] };
}

const BARE_COUNTER: CounterState = {
  cart: EMPTY_CART,
  typedCodes: {},
  sellingAs: null,
  charge: null,
  chargeEnd: null,
  earlierCharges: [],
  receipt: null,
};

function upgraded({ cart, charge, earlierCharges, ...rest }: CounterState, format: number): CounterState {
  const upgrade = (open: OpenCharge): OpenCharge => ({
    ...open,
    sale: { ...upgradeTillSale(open.sale, format), paymentRef: open.sale.paymentRef },
  });
  return { ...rest, cart: upgradeTillCart(cart, format), charge: charge && upgrade(charge), earlierCharges: earlierCharges.map(upgrade) };
}

export function newCounter({ storeId, isOpen }: TillScope): Counter {
  const setItem = async (key: string, text: string): Promise<void> => {
    if (isOpen()) await AsyncStorage.setItem(key, text).catch(error => log.warn('The cart could not be saved', error));
  };
  const state = createStore<CounterState>()(
    persist(() => BARE_COUNTER, {
      name: `till-cart:${storeId}`,
      version: FORMAT,
      migrate: (saved, format) => upgraded({ ...BARE_COUNTER, ...(saved as object) }, format),
      skipHydration: true,
      storage: createJSONStorage(() => ({ getItem: AsyncStorage.getItem, removeItem: AsyncStorage.removeItem, setItem })),
      partialize: ({ receipt, typedCodes, chargeEnd, ...kept }) => kept,
    })
  );
  const changeCart = (change: (cart: TillCart) => TillCart): void => void state.setState(now => withCart(now, change(now.cart)));
  const changeLines = (change: (lines: TillCart['lines']) => TillCart['lines']): void =>
    changeCart(cart => withLines(cart, change(cart.lines)));

  return {
    state,
    async load() {
      await state.persist.rehydrate();
      // Release 0.1.0 kept a card payment with a cart that had been cleared.
      changeCart(cart => cart);
    },
    dropCharge: ended =>
      void state.setState(({ charge, earlierCharges }) => ({
        charge: charge === ended ? null : charge,
        earlierCharges: earlierCharges.filter(other => other !== ended),
      })),
    edit: fields => changeCart(cart => ({ ...cart, ...fields })),
    setQty: (id, qty) => changeLines(lines => lines.map(line => (line.id === id ? { ...line, qty } : line))),
    add: ({ id, name, charge }) =>
      changeLines(lines =>
        lines.some(line => line.id === id)
          ? lines.map(line => (line.id === id ? { ...line, qty: line.qty + 1 } : line))
          : [...lines, { id, name, charge, qty: 1 }]
      ),
    finish(receipt) {
      const sold = soldUnits(receipt.sale);
      // A card payment can come through late. Items added to the cart since then stay in it, at this customer's prices.
      const { lines, customer } = state.getState().cart;
      const rest = lines.map(line => ({ ...line, qty: line.qty - (sold.get(line.id) ?? 0) }));
      void state.setState({ cart: withLines({ ...EMPTY_CART, customer }, rest), typedCodes: {}, sellingAs: null, charge: null, receipt });
    },
  };
}
