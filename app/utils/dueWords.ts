import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isLate, uncollectedSince } from '@storefront/core/rules/orders/orderTimes';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { daysBetween } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import type { StoreFormats } from './formats';
import type { Tone } from './theme';
import { timeSpan } from './timeSpan';

/** "Today", "Tomorrow" or "Sat, Jan 9" */
export function dayName(day: string, today: string, formats: StoreFormats): string {
  return [t('due.today'), t('due.tomorrow')][daysBetween(today, day)] ?? formats.calendar.date(day);
}

/** "Tomorrow, 10:00 AM", on the store's clock. */
export function dayAndTime(at: string, formats: StoreFormats, now = Date.now()): string {
  const day = dayName(storeDay(at, formats.timeZone), storeDay(new Date(now).toISOString(), formats.timeZone), formats);
  return t('due.dayAndTime', { day, time: formats.time(at) });
}

/** When an open order is due, or how long it has been late or uncollected. Undefined if nobody named a time. */
export function dueStanding(order: ShopOrder, formats: StoreFormats, now: number): { label: string; tone: Tone } | undefined {
  const clock = { now: new Date(now).toISOString(), zone: formats.timeZone };
  const since = uncollectedSince(order, clock);
  if (since) return { label: t('due.uncollected', { span: timeSpan(now - Date.parse(since)) }), tone: 'warning' };
  if (!(canTake(order, 'setTime') || order.status === 'out_for_delivery') || !(order.readyBy ?? order.wantedAt)) return undefined;

  const isToday = storeDay(order.dueAt, clock.zone) === storeDay(clock.now, clock.zone);
  const time = isToday ? formats.time(order.dueAt) : dayAndTime(order.dueAt, formats, now);
  const label = t(order.readyBy ? 'due.readyBy' : 'due.wanted', { time });
  if (!isLate(order, clock.now)) return { label, tone: 'info' };
  return { label: t('due.lateBy', { span: timeSpan(Math.max(60_000, now - Date.parse(order.dueAt))), due: label }), tone: 'danger' };
}
