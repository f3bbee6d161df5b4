import { storeDay } from '@storefront/core/rules/time/calendar';
import { useShop } from '../../contexts/shop';
import { useNow } from './useNow';

/** Dates on the store's calendar, as YYYY-MM-DD, wherever the phone is. */
export function useStoreDay(): { today: string; dayOf: (instant: string) => string } {
  const { timeZone } = useShop();
  const dayOf = (instant: string): string => storeDay(instant, timeZone);
  return { today: dayOf(new Date(useNow()).toISOString()), dayOf };
}
