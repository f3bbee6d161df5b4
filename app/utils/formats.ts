import { amountFormatter } from '@storefront/core/rules/money/amounts';
import { zonedFormat } from '@storefront/core/rules/time/calendar';

type Instant = string | number | Date;

export interface StoreFormats {
  currency: string;
  timeZone: string;
  /** Minor units as a price: "€8.50". */
  money: (amount: number) => string;
  /** "2:05 PM" */
  time: (at: Instant) => string;
  /** "Wed, Jan 6" */
  date: (at: Instant) => string;
  /** "Jan 6, 2:05 PM" */
  dateTime: (at: Instant) => string;
  /** A calendar date such as 2027-01-06, which has no time zone: "Jan 6, 2027". */
  day: (day: string) => string;
  /** Parts of a calendar date: "Wed", "Wednesday", "6", "January 2027" and "Wed, Jan 6". */
  calendar: Record<'weekday' | 'fullWeekday' | 'dayOfMonth' | 'month' | 'date', (day: string) => string>;
  /** Minutes after midnight, on no day in particular: "2:05 PM". */
  timeOfDay: (minutes: number) => string;
}

/** Times are shown on the store's clock, wherever the phone is. */
export function storeFormats(currency: string, timeZone: string, locale: string): StoreFormats {
  const formatter = (options: Intl.DateTimeFormatOptions): ((at: Instant) => string) => {
    // Building one takes milliseconds, so it waits for its first use.
    let format: Intl.DateTimeFormat | undefined;
    return at => (format ??= zonedFormat(locale, { timeZone, ...options })).format(new Date(at));
  };
  const timeInUtc = formatter({ hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
  return {
    currency,
    timeZone,
    money: amountFormatter(currency, locale),
    time: formatter({ hour: 'numeric', minute: '2-digit' }),
    date: formatter({ weekday: 'short', month: 'short', day: 'numeric' }),
    dateTime: formatter({ month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' }),
    day: formatter({ year: 'numeric', month: 'short', day: 'numeric', timeZone: 'UTC' }),
    calendar: {
      weekday: formatter({ weekday: 'short', timeZone: 'UTC' }),
      fullWeekday: formatter({ weekday: 'long', timeZone: 'UTC' }),
      dayOfMonth: formatter({ day: 'numeric', timeZone: 'UTC' }),
      month: formatter({ month: 'long', year: 'numeric', timeZone: 'UTC' }),
      date: formatter({ weekday: 'short', month: 'short', day: 'numeric', timeZone: 'UTC' }),
    },
    timeOfDay: minutes => timeInUtc(minutes * 60_000),
  };
}
