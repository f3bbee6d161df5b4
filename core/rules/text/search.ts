// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ' };
// A number that was copied from an address book brings invisible direction marks and odd dashes with it.
const PHONE_LIKE = /^[\d\s+()./\p{Pd}\p{Cf}]+$/u;
const LOCAL_DIGITS = 7;
const NATIONAL_DIGITS = 9;
const KEY_LENGTH = 40;
const MOST_TERMS = 8;

/** A typed word. It matches where `joined` starts a key, or where each of its `parts` does. */
export interface SearchTerm {
  joined: string;
  parts: string[];
}

/** Text without case or accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđðþıς]/g, letter => PLAIN_LETTERS[letter] ?? letter);
}

function wordsOf(text: string): string[][] {
  return foldText(text)
    .split(/\s+/)
    .map(word => word.match(/[\p{L}\p{N}]+/gu) ?? [])
    .filter(parts => parts.length > 0);
}

const clip = (key: string): string => (key.length > KEY_LENGTH ? [...key].slice(0, KEY_LENGTH).join('') : key);

function longNumberIn(text: string): string | null {
  const digits = PHONE_LIKE.test(text) ? text.replace(/\D/g, '') : '';
  return digits.length >= LOCAL_DIGITS ? digits : null;
}

function keysOf(field: string): string[] {
  const keys = wordsOf(field).flatMap(parts => parts.map((_, start) => parts.slice(start).join('')));
  // A phone number is typed with or without its country and area codes, so each long tail is a key.
  const digits = longNumberIn(field) ?? '';
  for (let start = 0; start + LOCAL_DIGITS <= digits.length; start++) keys.push(digits.slice(start));
  return keys.map(clip);
}

/** What a record is found by: its keys, each after a space. */
export function searchTextOf(fields: (string | null | undefined)[]): string {
  const keys = new Set(fields.flatMap(field => keysOf(field ?? '')));
  return [...keys].map(key => ` ${key}`).join('');
}

export function searchTermsOf(query: string): SearchTerm[] {
  const words = wordsOf(query);
  const term = (joined: string, parts: string[]): SearchTerm => ({ joined: clip(joined), parts: parts.slice(0, MOST_TERMS).map(clip) });
  // Signs alone, such as "%" or an emoji, start no word. No key holds a dash, so this finds nothing rather than everything.
  if (words.length === 0 && query.trim() !== '') return [term('-', ['-'])];
  const digits = longNumberIn(query);
  if (digits) return [term(digits.slice(-NATIONAL_DIGITS).replace(/^0+(?=.)/, ''), words.flat())];
  return words.slice(0, MOST_TERMS).map(parts => term(parts.join(''), parts));
}

export function matchesSearch(searchText: string, terms: SearchTerm[]): boolean {
  const starts = (prefix: string): boolean => searchText.includes(` ${prefix}`);
  return terms.every(({ joined, parts }) => starts(joined) || parts.every(starts));
}
