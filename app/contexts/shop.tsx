import type { ShopStore } from '@storefront/core/contract/stores';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { deviceLanguage } from '../services/device/deviceLanguage';
import { storeFormats, type StoreFormats } from '../utils/formats';

interface OpenShop {
  store: ShopStore;
  formats: StoreFormats;
}

const ShopContext = createContext<OpenShop | null>(null);

export function ShopProvider({ store, children }: { store: ShopStore; children: ReactNode }): ReactElement {
  const shop = useMemo(() => ({ store, formats: storeFormats(store.currency, store.timeZone, deviceLanguage()) }), [store]);
  return <ShopContext value={shop}>{children}</ShopContext>;
}

function useOpenShop(): OpenShop {
  const shop = useContext(ShopContext);
  if (!shop) throw new Error('The store is known only after sign-in and setup');
  return shop;
}

export const useShop = (): ShopStore => useOpenShop().store;
export const useFormats = (): StoreFormats => useOpenShop().formats;
