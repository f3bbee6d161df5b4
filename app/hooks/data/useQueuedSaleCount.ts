import { useStore } from 'zustand';
import { useTill } from '../../contexts/till';
import { hasNotArrived } from '../../services/till/saleQueue';

/** How many of this store's sales only this device knows of. A `most` spares the caller a render for each sale above it. */
export const useQueuedSaleCount = (most = Infinity): number =>
  useStore(useTill().queue.state, ({ entries, unreadable }) => Math.min(most, entries.filter(hasNotArrived).length + unreadable.length));
