// What the text of one cell means.
import { compile } from 'html-to-text';
import { DateTime } from 'luxon';
import { LIMITS } from '@storefront/core/rules/limits';
import { plainDigits, readAmount, readNumber, type AmountReading } from '@storefront/core/rules/money/amounts';
import { plainText } from '@storefront/core/rules/text/codes';
import { withoutInnerGuards } from '../../spreadsheet';

/** Why a cell cannot be read. The message is shown after the cell's own text. */
export class Unclear {
  constructor(readonly reason: string) {}
}

const NUMBER_PROBLEMS = {
  empty: 'is not a number',
  not_a_number: 'is not a number',
  negative: 'is below zero',
  ambiguous: 'could mean two numbers, so write it with no thousands mark and no third decimal',
  too_many_decimals: 'has too many decimals',
  too_large: 'is too large',
};

const numberOf = ({ amount, problem }: AmountReading): number | Unclear => (problem ? new Unclear(NUMBER_PROBLEMS[problem]) : amount);

const zeroPrices = new Map<string, string>();

function isSignOf(currency: string, sign: string): boolean {
  const zero = zeroPrices.get(currency) ?? (0).toLocaleString('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' });
  zeroPrices.set(currency, zero);
  return zero.includes(sign);
}

export function priceIn(cell: string, currency: string): number | Unclear {
  if (/^variable$/i.test(cell)) return new Unclear('is no fixed price, so sell this as a custom amount');
  const [sign] = /\p{Sc}/u.exec(plainText(cell)) ?? [];
  return sign && !isSignOf(currency, sign)
    ? new Unclear(`is not in ${currency}, the shop's currency`)
    : numberOf(readAmount(cell, currency));
}

/** A whole number, which may be below zero. */
export function unitsIn(cell: string): number | Unclear {
  const [, minus, digits = ''] = /^'?([-−(])?(.*?)\)?$/s.exec(cell) ?? [];
  const units = numberOf(/^[1-9]\d{0,2}\.000$/.test(digits) ? { problem: 'ambiguous' } : readNumber(digits, 0));
  if (units instanceof Unclear) return units;
  return units > LIMITS.stock ? new Unclear(NUMBER_PROBLEMS.too_large) : minus ? -units : units;
}

const GRAMS_IN: [unit: RegExp, grams: number][] = [
  [/(?<![a-z])(kgs?|kilo(gram)?s?)\b/i, 1000],
  [/(?<![a-z])gr?\b|grams?\b/i, 1],
  [/(?<![a-z])(lbs?|pounds?)\b/i, 453.59237],
  [/(?<![a-z])(oz|ounces?)\b/i, 28.349523125],
];

/** The unit is the cell's own, or else the one that `beside` names. */
export function gramsIn(cell: string, beside: string): number | Unclear {
  const [, number = '', unit] = /^([\d.,]+)\s*([a-z]*)\.?$/i.exec(plainDigits(cell)) ?? [];
  const perUnit = GRAMS_IN.find(([name]) => name.test(unit || beside))?.[1];
  if (!perUnit) return new Unclear('needs one of the units g, kg, lb and oz');
  // Before three digits, a comma parts thousands in grams (1,250 g) and decimals in kilos (1,250 kg).
  const isGrouped = perUnit === 1 && /^[1-9]\d?[.,]\d{3}$/.test(number);
  if (isGrouped && number.includes('.')) return new Unclear(NUMBER_PROBLEMS.ambiguous);
  const grams = Math.round(Number(number.replace(',', isGrouped ? '' : '.') || NaN) * perUnit);
  return grams <= LIMITS.weightGrams ? grams : new Unclear('is not a weight');
}

/** WooCommerce writes 0, -1 and 2 for private, draft and pending, and taxes `shipping` where it does not tax the goods. */
export function yesOrNoIn(cell: string): boolean | Unclear {
  if (/^(y|yes|true|1(\.0)?|x|active|published|taxable)$/i.test(cell)) return true;
  const isNo = /^'?(n|no|false|(0|[-−]1|2)(\.0)?|inactive|draft|archived|unlisted|private|none|shipping)$/i.test(cell);
  return isNo ? false : new Unclear('is neither yes nor no');
}

const within = (text: string, most: number): string | Unclear => (text.length > most ? new Unclear(`has over ${most} characters`) : text);

/** A leading apostrophe tells a spreadsheet that what follows is text and no formula. */
const GUARD = /^'(?=['=+\-@＝＋－＠])/;

export const textIn = (cell: string): string => withoutInnerGuards(cell).replace(GUARD, '');
export const textCell = (text: string | null): string | null => text && text.replace(GUARD, "''");

export const nameIn = (text: string): string | Unclear => within(text, LIMITS.name);

/** What people write for "none". Taken as a code, it would lead a row to an unrelated product. */
const NONE = /^([\p{Pd}?]+|#?n\/a|none|null)$/iu;

export function codeIn(cell: string): string | Unclear {
  if (NONE.test(cell)) return '';
  if (/^\d([.,]\d+)?E\+\d+$/i.test(cell)) return new Unclear('was rounded by a spreadsheet, so format that column as text');
  return within(withoutInnerGuards(cell).replace(/^'\s*|^="(.*)"$/, '$1'), LIMITS.code);
}

/** Without the apostrophe, a spreadsheet drops leading zeros, rounds a long number and takes 3-12 for a date. */
export const codeCell = (code: string | null): string | null =>
  code && /^'|^(?![1-9]\d{0,10}$)\d[\d\W_E]*$/i.test(code) ? `'${code}` : code;

const LOOKS_LIKE_HTML = /<\/[a-z]+\d?>|<(br|p|hr|li|div|img|meta)\b|&#?\w+;/i;

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['img', 'hr', 'script', 'style'].map(selector => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote'].map(selector => ({ selector, format: 'paragraph' })),
    ...['td', 'th'].map(selector => ({ selector, format: 'block' })),
  ],
});

export const withoutHtml = (text: string): string =>
  LOOKS_LIKE_HTML.test(text)
    ? htmlToText(text)
        .replace(/\n\s*\n/g, '\n\n')
        .trim()
    : text;

/** The last part of a path such as "Clothing > Shirts", without the id that Square puts after it. */
export function categoryIn(path: string): string {
  const last = path.slice(path.lastIndexOf('>') + 1).replace(/\([A-Z0-9]{24}\)$/, '');
  return NONE.test(last) || /^\s*uncategori[sz]ed$/i.test(last) ? '' : last.trim();
}

const DAY_FORMATS = ['yyyy M d', 'd M yyyy', 'M d yyyy', 'd M yy', 'M d yy', 'd MMM yyyy', 'd MMM yy', 'MMM d yyyy', 'MMMM d yyyy'];

/** Whether a day passes a test. 1/2/2030 can mean two days, which is a problem only if just one of them passes. */
export function isDay(cell: string, test: (day: string) => boolean): boolean | Unclear {
  const parts = plainText(cell).split(/[\s,./-]+|(?<=\d)T/, 3);
  const days = DAY_FORMATS.flatMap(format => DateTime.fromFormat(parts.join(' '), format, { locale: 'en', zone: 'utc' }).toISODate() ?? []);
  const answers = new Set(days.map(test));
  return answers.size === 1 ? answers.has(true) : new Unclear('is no clear date, so write it as 2030-01-31');
}
