import { useStore } from 'zustand';
import { useTill } from '../../contexts/till';
import { hasNotArrived } from '../../services/till/saleQueue';

/** How many sales wait on this device to be sent. Counting stops at `most`, so further sales cause no render. */
export const useQueuedSaleCount = (most = Infinity): number =>
  useStore(useTill().queue.state, ({ entries, unreadable }) => Math.min(most, entries.filter(hasNotArrived).length + unreadable.length));
