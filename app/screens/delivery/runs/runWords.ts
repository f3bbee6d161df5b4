import type { ShopRun } from '@storefront/core/contract/runs';
import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { t } from 'i18next';

/** "4 delivered · 1 failed · 1 to go" */
export function progressOf({ stops }: ShopRun): string {
  return (['delivered', 'failed', 'cancelled', 'toGo'] as const)
    .map(kind => ({ kind, count: stops.filter(({ status }) => (isLive(status) ? 'toGo' : status) === kind).length }))
    .flatMap(({ kind, count }) => (count > 0 ? t(`runs.progress.${kind}`, { count }) : []))
    .join(' · ');
}
