import { plainText } from './codes';
import { readPhone, withoutCallingCode } from './phones';

// Letters that Unicode does not split into a base and an accent, and those that Arabic, Persian and Urdu keyboards type differently.
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ',
  ی: 'ي', ى: 'ي', ک: 'ك', ة: 'ه', ہ: 'ه', ھ: 'ه', ـ: '',
};
const ODD_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
/** Thai, Lao, Myanmar, Hangul, Khmer, kana and Han: scripts that do not space their words or their names. */
export const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1100-\u11ff\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\u{20000}-\u{323af}]/u;
const LAST_DIGITS = 4;
const LOCAL_DIGITS = 7;
const NATIONAL_DIGITS = 9;
const KEY_LENGTH = 40;
const MOST_TERMS = 8;

/** In a search text, this stands before each word that is also found by its inside. */
export const INSIDE = '|';

/** A typed word. It matches where `joined` is found, or where each of its `parts` is. */
export interface SearchTerm {
  joined: string;
  parts: string[];
}

/** Text without case, accents or invisible marks. */
export function foldText(text: string): string {
  return plainText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(ODD_LETTER, letter => PLAIN_LETTERS[letter] ?? letter);
}

function wordsOf(text: string): string[][] {
  return foldText(text)
    .split(/\s+/)
    .map(word => word.match(/[\p{L}\p{N}]+/gu) ?? [])
    .filter(parts => parts.length > 0);
}

const clip = (key: string): string => (key.length > KEY_LENGTH ? [...key].slice(0, KEY_LENGTH).join('') : key);

/** The number, where the text is a phone number or a long code and nothing else. */
function longNumberIn(text: string): string | null {
  const phone = readPhone(text);
  return phone?.isAlone && phone.number.replace('+', '').length >= LOCAL_DIGITS ? phone.number : null;
}

const nationalPart = (number: string): string =>
  withoutCallingCode(number)
    .slice(-NATIONAL_DIGITS)
    .replace(/^0+(?=.)/, '');

/** A phone number is typed with or without its country and area codes, or by its last digits. */
function numberKeys(number: string): string[] {
  const digits = number.replace('+', '');
  const keys = number === digits ? [] : [`0${withoutCallingCode(number)}`];
  for (let start = 0; start + LOCAL_DIGITS <= digits.length; start++) keys.push(digits.slice(start));
  return [...keys, digits.slice(-LAST_DIGITS)];
}

/**
 * What a record is found by: its keys, each after a space, and then the words that are found by their inside too.
 * Those are the words of `productNames`, and all words of unspaced scripts.
 */
export function searchTextOf(fields: (string | null | undefined)[], productNames: string[] = []): string {
  const keys = new Set<string>();
  const insides = new Set<string>();
  [...productNames, ...fields].forEach((field, index) => {
    if (!field) return;
    for (const parts of wordsOf(field)) {
      parts.forEach((_, start) => keys.add(clip(parts.slice(start, start + MOST_TERMS).join(''))));
      const word = parts.join('');
      if (index < productNames.length || UNSPACED.test(word)) insides.add(word);
    }
    const number = longNumberIn(field);
    if (number) for (const key of numberKeys(number)) keys.add(clip(key));
  });
  return [...keys].map(key => ` ${key}`).join('') + [...insides].map(word => INSIDE + word).join('');
}

export function searchTermsOf(query: string): SearchTerm[] {
  const words = wordsOf(query);
  const term = (joined: string, parts: string[]): SearchTerm => ({ joined: clip(joined), parts: parts.slice(0, MOST_TERMS).map(clip) });
  // Signs alone, such as "%" or an emoji, start no word. No key holds a dash, so this finds nothing rather than everything.
  if (words.length === 0 && plainText(query) !== '') return [term('-', ['-'])];
  const number = longNumberIn(query);
  if (number) return [term(nationalPart(number), words.flat())];
  // A tracking number is printed in groups, and stored whole.
  const isSpacedCode = words.every(parts => parts.length === 1) && query.replace(/\D/g, '').length >= LOCAL_DIGITS;
  if (isSpacedCode) return [term(words.flat().join(''), words.flat())];
  return words.slice(0, MOST_TERMS).map(parts => term(parts.join(''), parts));
}

/** One letter or a number inside a word would find nearly everything. */
export const looksInside = (typed: string): boolean => UNSPACED.test(typed) || (typed.length > 1 && /\p{L}/u.test(typed));

/** `insideFrom` is where in the search text a match may begin inside a word, or -1 for nowhere. */
export function matchesSearch(searchText: string, terms: SearchTerm[], insideFrom = searchText.indexOf(INSIDE)): boolean {
  const has = (typed: string): boolean =>
    searchText.includes(` ${typed}`) || (insideFrom >= 0 && searchText.includes(typed, insideFrom) && looksInside(typed));
  return terms.every(({ joined, parts }) => has(joined) || parts.every(has));
}
