import { useServices } from '../contexts/services';
import { refreshReads } from '../services/reads';
import { useStoreEvents } from './useStoreEvents';

/** Keeps the orders on screen up to date. */
export function useOrderEvents(): void {
  const { cache } = useServices();
  useStoreEvents(events => {
    if (events.some(({ type }) => type.startsWith('order.') || type === 'product.changed')) refreshReads(cache, ['/orders']);
  });
}
