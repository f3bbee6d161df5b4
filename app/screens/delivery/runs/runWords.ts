import type { DeliveryStatus } from '@storefront/core/contract/deliveries';
import type { ShopRun } from '@storefront/core/contract/runs';
import { t } from 'i18next';

/** "4 delivered · 1 failed · 1 to go" */
export function progressOf({ stops }: ShopRun): string {
  const kinds: Record<'delivered' | 'failed' | 'cancelled' | 'toGo', DeliveryStatus[]> = {
    delivered: ['delivered'],
    failed: ['failed'],
    cancelled: ['cancelled'],
    toGo: ['requested', 'assigned', 'picked_up'],
  };
  return (Object.keys(kinds) as (keyof typeof kinds)[])
    .map(kind => ({ kind, count: stops.filter(stop => kinds[kind].includes(stop.status)).length }))
    .flatMap(({ kind, count }) => (count > 0 ? t(`runs.progress.${kind}`, { count }) : []))
    .join(' · ');
}
