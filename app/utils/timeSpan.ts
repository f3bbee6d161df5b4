import { DAY, HOUR, MINUTE } from '@storefront/core/rules/time/durations';
import { t } from 'i18next';

/** A length of time in its largest whole unit: "5 min", "3 h", "2 days". */
export function timeSpan(milliseconds: number): string {
  const span = Math.abs(milliseconds);
  if (span < HOUR) return t('common.minutes', { count: Math.floor(span / MINUTE) });
  return span < DAY ? t('common.hours', { count: Math.floor(span / HOUR) }) : t('common.days', { count: Math.floor(span / DAY) });
}

/** "just now" or "5 min ago". A phone whose clock runs behind the server's also gets "just now". */
export function timeAgo(at: string, now: number): string {
  const elapsed = now - Date.parse(at);
  return elapsed < MINUTE ? t('common.justNow') : t('common.ago', { span: timeSpan(elapsed) });
}
