/** The two edits cannot both be kept. */
export const CLASH = Symbol('clash');

/** Joins two edits of a value that was `before`. */
export type Merge<T> = (before: T, mine: T, theirs: T) => T | typeof CLASH;

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null && !Array.isArray(value);

// JSON writes NaN, which is an unreadable number, as null, which is a blank one.
const textOf = (value: unknown): string => JSON.stringify(value, (_, part) => (Number.isNaN(part) ? 'NaN' : part));

export const same = (a: unknown, b: unknown): boolean => textOf(a) === textOf(b);

export const changedFields = <T extends object>(before: T, after: T): Partial<T> =>
  Object.fromEntries(Object.entries(after).filter(([field, value]) => !same(value, before[field as keyof T]))) as Partial<T>;

function mergeFields(before: Fields, mine: Fields, theirs: Fields): Fields | typeof CLASH {
  const merged = Object.keys({ ...theirs, ...mine }).map(key => [key, mergeEdits(before[key], mine[key], theirs[key])] as const);
  return merged.some(([, value]) => value === CLASH) ? CLASH : Object.fromEntries(merged.filter(([, value]) => value !== undefined));
}

/** An item is known by its id, or else by all that it holds. */
const byIdentity = (items: unknown[]): Fields => Object.fromEntries(items.map(item => [textOf((isFields(item) && item.id) || item), item]));

/** Keeps both edits where they touch different fields of an object, or different items of a list. */
export function mergeEdits<T>(before: T, mine: T, theirs: T): T | typeof CLASH {
  if (same(mine, before)) return theirs;
  if (same(theirs, before) || same(theirs, mine)) return mine;
  if (isFields(before) && isFields(mine) && isFields(theirs)) return mergeFields(before, mine, theirs) as T | typeof CLASH;
  if (!Array.isArray(before) || !Array.isArray(mine) || !Array.isArray(theirs)) return CLASH;

  const [old, my, their] = [byIdentity(before), byIdentity(mine), byIdentity(theirs)];
  // An item with no id that is gone from both lists may have been edited in two ways.
  const isInDoubt = Object.entries(old).some(([key, item]) => isFields(item) && !item.id && !(key in my) && !(key in their));
  const merged = isInDoubt ? CLASH : mergeFields(old, my, their);
  return merged === CLASH ? CLASH : (Object.values(merged) as T);
}
