import type { TakingsDays } from '@storefront/core/contract/takings';
import { addDays } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import type { StoreFormats } from '../../utils/formats';

const quarterTo = (day: string): TakingsDays => {
  const month = Number(day.slice(5, 7));
  return { from: `${day.slice(0, 5)}${String(month - ((month - 1) % 3)).padStart(2, '0')}-01`, to: day };
};

/** A week starts on Monday. */
export const PERIODS = {
  today: today => ({ from: today, to: today }),
  yesterday: today => ({ from: addDays(today, -1), to: addDays(today, -1) }),
  week: today => ({ from: addDays(today, -((new Date(today).getUTCDay() + 6) % 7)), to: today }),
  month: today => ({ from: `${today.slice(0, 8)}01`, to: today }),
  quarter: quarterTo,
  lastQuarter: today => quarterTo(addDays(quarterTo(today).from, -1)),
} satisfies Record<string, (today: string) => TakingsDays>;

export type Period = keyof typeof PERIODS;

export const daysName = ({ from, to }: TakingsDays, { day }: StoreFormats): string =>
  from === to ? day(from) : t('takings.days', { from: day(from), to: day(to) });
