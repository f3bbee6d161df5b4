import { useStore } from 'zustand';
import { useTill } from '../contexts/till';
import { hasNotArrived } from '../services/till/saleQueue';

/** How many of this store's sales only this device knows of. */
export const useQueuedSaleCount = (): number =>
  useStore(useTill().queue.state, ({ entries, unreadable }) => entries.filter(hasNotArrived).length + unreadable.length);
