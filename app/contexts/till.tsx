import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { newTill, type Till } from '../services/till/till';
import { useServices } from './services';
import { useShop } from './shop';

const TillContext = createContext<Till | null>(null);

/** The till belongs to one sign-in of one store, so that nothing of it is left in memory for the next. */
export function TillProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const storeId = useShop().id;
  const till = useMemo(() => newTill(services, storeId), [services, storeId]);
  return <TillContext value={till}>{children}</TillContext>;
}

export function useTill(): Till {
  const till = useContext(TillContext);
  if (!till) throw new Error('useTill needs TillProvider above it');
  return till;
}
