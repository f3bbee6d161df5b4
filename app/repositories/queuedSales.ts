import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { FORMAT, upgradeTillSale } from '@storefront/core/rules/formats/upgrade';
import type { SoldCart, TillCart } from '@storefront/core/rules/till/tillBill';
import { QUEUED_SALE_PREFIX } from './deviceStorage';
import { forgetSavedTill } from './savedTill';

/** A sale that the server has, kept until the till's figures include it. Sign-out wipes these. */
const SYNCED_PREFIX = 'synced-sale';

export interface TillSale extends SoldCart, Pick<ShopOrder, 'storeId' | 'paymentMethod' | 'paymentRef'>, Pick<TillCart, 'customer'> {
  offlineId: string;
  soldAt: string;
  bookingId: string | null;
  /** The cash that was handed over. */
  tendered: number | null;
  /** Attached on the receipt, after the sale was priced. */
  laterCustomer?: TillCart['customer'];
  /** Until this time the server may still refuse it, so another browser tab must not send it as a sale that has happened. */
  offeredUntil?: number;
}

type SaleName = Pick<TillSale, 'storeId' | 'offlineId'>;

export interface StoredSales {
  queued: TillSale[];
  synced: TillSale[];
  /** The offline ids of queued sales that are damaged, or in a later release's format. They stay on the device. */
  unreadable: string[];
}

const keyOf = (prefix: string, { storeId, offlineId }: SaleName): string => `${prefix}:${storeId}:${offlineId}`;
const encode = (sale: TillSale): string => JSON.stringify({ format: FORMAT, sale });

/** A phone can be updated while sales wait, so every earlier format is read. */
function decode(text: string | null): TillSale | null {
  try {
    const { format, sale } = JSON.parse(text ?? '') as { format: number; sale: TillSale };
    return format <= FORMAT && sale.lines.every(line => line.name) && Date.parse(sale.soldAt) ? upgradeTillSale(sale, format) : null;
  } catch {
    return null;
  }
}

export async function readStoredSales(storeId: string): Promise<StoredSales> {
  const keys = await AsyncStorage.getAllKeys();
  const read = async (prefix: string): Promise<{ offlineId: string; sale: TillSale | null }[]> => {
    const start = keyOf(prefix, { storeId, offlineId: '' });
    const entries = await AsyncStorage.multiGet(keys.filter(key => key.startsWith(start)));
    return entries.map(([key, text]) => ({ offlineId: key.slice(start.length), sale: decode(text) }));
  };
  const [queued, synced] = await Promise.all([read(QUEUED_SALE_PREFIX), read(SYNCED_PREFIX)]);
  return {
    queued: queued.flatMap(({ sale }) => sale ?? []),
    synced: synced.flatMap(({ sale }) => sale ?? []),
    unreadable: queued.flatMap(({ offlineId, sale }) => (sale ? [] : offlineId)),
  };
}

/** On a full device the saved catalog is deleted to make room, since it can be fetched again and a sale cannot. */
export async function storeQueued(sale: TillSale): Promise<void> {
  const write = (): Promise<void> => AsyncStorage.setItem(keyOf(QUEUED_SALE_PREFIX, sale), encode(sale));
  await write().catch(() => forgetSavedTill().then(write));
}

export const storeSynced = (sales: TillSale[]): Promise<void> =>
  AsyncStorage.multiSet(sales.map(sale => [keyOf(SYNCED_PREFIX, sale), encode(sale)]));
export const eraseQueued = (sales: SaleName[]): Promise<void> =>
  AsyncStorage.multiRemove(sales.map(sale => keyOf(QUEUED_SALE_PREFIX, sale)));
export const eraseSynced = (sales: SaleName[]): Promise<void> => AsyncStorage.multiRemove(sales.map(sale => keyOf(SYNCED_PREFIX, sale)));
