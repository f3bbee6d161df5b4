import type { StoreClock } from '@storefront/core/rules/orders/orderTimes';
import { useMemo } from 'react';
import { useShop } from '../../contexts/shop';
import { useNow } from './useNow';

export function useStoreClock(): StoreClock {
  const [now, zone] = [useNow(), useShop().timeZone];
  return useMemo(() => ({ now: new Date(now).toISOString(), zone }), [now, zone]);
}
