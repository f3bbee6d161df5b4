import currencies from 'currency-codes';
import { LIMITS } from '../limits';
import { plainText } from '../text/codes';

export const sumOf = <T>(items: readonly T[], value: (item: T) => number): number => items.reduce((sum, item) => sum + value(item), 0);

// The package's list is from June 2024, before the Caribbean guilder.
const ISO_4217 = [...currencies.data, { code: 'XCG', currency: 'Caribbean Guilder', digits: 2 }];
const WITHDRAWN = /ANG|BGN|CUC/;
const FUNDS_AND_METALS = /BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|OF|PF|CD|CG)../;

// ISO 4217's digits, not Intl's: Intl drops the minor units of COP, HUF, IDR, IQD, PKR and others.
const DIGITS = new Map(ISO_4217.map(({ code, digits }) => [code, digits]));

export const isKnownCurrency = (code: string): boolean => DIGITS.has(code);
export const minorDigits = (currency: string): number => DIGITS.get(currency) ?? 2;

/** The currencies that shops take today, and the one that a store already has. */
export const currencyChoices = (current?: string): { code: string; name: string }[] =>
  ISO_4217.filter(({ code }) => code === current || !(WITHDRAWN.test(code) || FUNDS_AND_METALS.test(code)))
    .map(({ code, currency }) => ({ code, name: currency }))
    .sort((a, b) => (a.code < b.code ? -1 : 1));

/** Returns a function that shows minor units as a price, such as "€8.50". Build it once and reuse it. */
export function amountFormatter(currency: string, locale = 'en'): (amount: number) => string {
  const digits = minorDigits(currency);
  const format = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  return amount => format.format(amount / 10 ** digits);
}

/** The text that an editor starts from. `readAmount` reads it back exactly. */
export function amountAsText(amount: number, currency: string): string {
  const digits = minorDigits(currency);
  const unit = 10 ** digits;
  const whole = String(Math.floor(amount / unit));
  return amount % unit === 0 ? whole : `${whole}.${String(amount % unit).padStart(digits, '0')}`;
}

type AmountProblem = 'empty' | 'not_a_number' | 'negative' | 'ambiguous' | 'too_many_decimals' | 'too_large';
export type AmountReading = { amount: number; problem?: undefined } | { amount?: undefined; problem: AmountProblem };

const PLAIN_OR_GROUPED = /^\d*$|^[1-9]\d{0,2}([., '’])(\d{2,3}\1)*\d{3}$/;

/** Arabic keypads have a decimal mark of their own. */
export const plainDigits = (text: string): string => plainText(text).replace('٫', '.');

/** Reads a price as people type it, with or without its currency. */
export function readAmount(typed: string, currency: string): AmountReading {
  const sign = `(?:${currency}|[A-Z]{0,2}\\p{Sc})`;
  return readNumber(plainDigits(typed).replace(new RegExp(`^${sign}|${sign}$`, 'giu'), ''), minorDigits(currency));
}

/** Reads a number with up to `digits` decimals, in units of the last. Text that could mean two numbers is a problem, never a guess. */
export function readNumber(typed: string, digits: number): AmountReading {
  const text = plainDigits(typed);
  if (text === '') return { problem: 'empty' };
  if (/^[-−]/.test(text)) return { problem: 'negative' };
  if (!/^[\d., '’]+$/.test(text) || !/\d/.test(text)) return { problem: 'not_a_number' };

  const couldBeThousands = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  // Where three decimals are usual, "1.250" is how a price is written.
  if (couldBeThousands && digits > 0 && !(digits >= 3 && text.includes('.'))) return { problem: 'ambiguous' };

  const [, before = text, mark = '', after = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isDecimalMark = mark !== '' && !before.includes(mark) && !(couldBeThousands && digits === 0);
  const whole = isDecimalMark ? before : text;
  const fraction = isDecimalMark ? after.replace(/0+$/, '') : '';
  if (!PLAIN_OR_GROUPED.test(whole)) return { problem: 'not_a_number' };
  if (fraction.length > digits) return { problem: 'too_many_decimals' };

  const amount = Number(whole.replace(/\D/g, '') + fraction.padEnd(digits, '0'));
  return amount > LIMITS.amount ? { problem: 'too_large' } : { amount };
}
