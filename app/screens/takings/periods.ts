import type { TakingsDays } from '@storefront/core/contract/takings';
import { t } from 'i18next';
import { addDays } from '../../utils/days';
import type { StoreFormats } from '../../utils/formats';

/** A week starts on Monday. */
export const PERIODS = {
  today: today => ({ from: today, to: today }),
  yesterday: today => ({ from: addDays(today, -1), to: addDays(today, -1) }),
  week: today => ({ from: addDays(today, -((new Date(today).getUTCDay() + 6) % 7)), to: today }),
  month: today => ({ from: `${today.slice(0, 8)}01`, to: today }),
} satisfies Record<string, (today: string) => TakingsDays>;

export type Period = keyof typeof PERIODS;

export const daysName = ({ from, to }: TakingsDays, { day }: StoreFormats): string =>
  from === to ? day(from) : t('takings.days', { from: day(from), to: day(to) });
