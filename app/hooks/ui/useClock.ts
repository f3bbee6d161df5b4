import type { StoreClock } from '@storefront/core/rules/orders/orderTimes';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { useEffect, useMemo, useState } from 'react';
import { useShop } from '../../contexts/shop';

/** The time, renewed twice a minute, for texts such as "5 min ago". */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 30_000);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export function useStoreClock(): StoreClock {
  const [now, zone] = [useNow(), useShop().timeZone];
  return useMemo(() => ({ now: new Date(now).toISOString(), zone }), [now, zone]);
}

/** Dates on the store's calendar, as YYYY-MM-DD, wherever the phone is. */
export function useStoreDay(): { today: string; dayOf: (instant: string) => string } {
  const { now, zone } = useStoreClock();
  const dayOf = (instant: string): string => storeDay(instant, zone);
  return { today: dayOf(now), dayOf };
}
