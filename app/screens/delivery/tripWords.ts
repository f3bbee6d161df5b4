import type { Trip } from '@storefront/core/contract/deliveries';
import type { HeldBackOrder, PlannedStop, ShopRun } from '@storefront/core/contract/runs';
import type { ShopStore } from '@storefront/core/contract/stores';
import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { t } from 'i18next';

export type TripEnd = 'pickup' | 'dropoff';

export const TRIP_ENDS: TripEnd[] = ['pickup', 'dropoff'];

/** With no rates, every quote is zero, so neither it nor the weight behind it is shown. */
export const hasRates = ({ deliveryRates }: ShopStore): boolean => Object.values(deliveryRates).some(rate => rate > 0);

export function distanceOf({ distanceMeters, pickupApproximate, dropoffApproximate }: Trip): string {
  const distance = t('delivery.km', { value: distanceMeters / 1000 });
  if (!pickupApproximate && !dropoffApproximate) return distance;
  return distanceMeters === 0 ? t('delivery.sameTown') : t('delivery.about', { distance });
}

export const weightOf = ({ weightGrams }: Trip): string =>
  weightGrams < 1000 ? t('delivery.grams', { value: weightGrams }) : t('delivery.kg', { value: weightGrams / 1000 });

export const stopName = ({ number, customerName }: PlannedStop | HeldBackOrder): string =>
  t('orders.name', { number, customer: customerName });

/** "4 delivered · 1 failed · 1 to go" */
export function progressOf({ stops }: ShopRun): string {
  return (['delivered', 'failed', 'cancelled', 'toGo'] as const)
    .map(kind => ({ kind, count: stops.filter(({ status }) => (isLive(status) ? 'toGo' : status) === kind).length }))
    .flatMap(({ kind, count }) => (count > 0 ? t(`runs.progress.${kind}`, { count }) : []))
    .join(' · ');
}
