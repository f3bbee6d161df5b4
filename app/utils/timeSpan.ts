import { t } from 'i18next';

const MINUTE = 60_000;

/** A length of time in its largest whole unit: "5 min", "3 h", "2 days". */
export function timeSpan(milliseconds: number): string {
  const minutes = Math.floor(Math.abs(milliseconds) / MINUTE);
  if (minutes < 60) return t('common.minutes', { count: minutes });
  if (minutes < 24 * 60) return t('common.hours', { count: Math.floor(minutes / 60) });
  return t('common.days', { count: Math.floor(minutes / (24 * 60)) });
}

/** "just now" or "5 min ago". A phone whose clock runs behind the server's also gets "just now". */
export function timeAgo(at: string, now: number): string {
  const elapsed = now - Date.parse(at);
  return elapsed < MINUTE ? t('common.justNow') : t('common.ago', { span: timeSpan(elapsed) });
}
