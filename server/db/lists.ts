import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { ListQuery, Page } from '@storefront/core/contract/common';
import { invalidField } from '@storefront/core/rules/refusal';
import { foldText, INSIDE, looksInside, searchTermsOf, searchTextOf } from '@storefront/core/rules/text/search';

// Folding can make a name many times longer, and its key must fit in a cursor.
const SORTED_LETTERS = 120;

/** The columns that let a table be searched and paged. */
export interface Listed {
  sortKey: string;
  searchText: string;
}

/** The id makes each key unique, so that a page can end between two equal names. */
export const listedAs = (id: string, sortBy: string, foundBy: (string | null)[], productNames: string[] = []): Listed => ({
  sortKey: `${[...foldText(sortBy)].slice(0, SORTED_LETTERS).join('')}\x01${id}`,
  searchText: searchTextOf(foundBy, productNames),
});

/** `matchesSearch` in SQL. Terms hold only letters and digits, so LIKE needs no escaping. */
export function matching(q: string | undefined): Expression<SqlBool> {
  const like = (pattern: string): Expression<SqlBool> => sql`"searchText" like ${pattern}`;
  const has = (typed: string): Expression<SqlBool> =>
    looksInside(typed) ? sql`(${like(`% ${typed}%`)} or ${like(`%${INSIDE}%${typed}%`)})` : like(`% ${typed}%`);
  const terms = searchTermsOf(q ?? '').map(({ joined, parts }) =>
    parts.length === 1 && parts[0] === joined ? has(joined) : sql`(${has(joined)} or (${sql.join(parts.map(has), sql` and `)}))`
  );
  return terms.length === 0 ? sql`true` : sql`${sql.join(terms, sql` and `)}`;
}

export const writeCursor = (column: string, value: unknown): string =>
  Buffer.from(`${column}:${typeof value}=${value}`).toString('base64url');

export function readCursor(cursor: string, column: string): string | number {
  const [from, value] = Buffer.from(cursor, 'base64url').toString().split(/=(.*)/s);
  if (from === `${column}:number` && Number.isSafeInteger(Number(value))) return Number(value);
  if (from === `${column}:string` && value !== undefined && !value.includes('\0') && column.endsWith('Key')) return value;
  throw invalidField('cursor', 'That cursor did not come from this list.');
}

/**
 * One page, in order of a column that is unique in the list: a whole number, or text whose name ends in `Key`.
 * The cursor is that column's last value, so rows that come or go meanwhile cause no gap or repeat.
 */
export async function pageThrough<DB, Table extends keyof DB, Row, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  [column, direction]: [column: keyof Row & string, direction: 'asc' | 'desc'],
  { cursor, limit }: ListQuery,
  toItem: (row: Row) => Item
): Promise<Page<Item>> {
  const rest = cursor ? query.where(sql.ref(column), direction === 'asc' ? '>' : '<', readCursor(cursor, column)) : query;
  const rows = (await rest
    .orderBy(sql.ref(column), direction)
    // SQLite would plan the query anew each time for a limit that is a parameter.
    .limit(sql.lit(limit + 1))
    .execute()) as Row[];
  const last = rows.length > limit ? rows[limit - 1]?.[column] : undefined;
  const nextCursor = last === undefined ? null : writeCursor(column, last);
  return { items: rows.slice(0, limit).map(toItem), nextCursor };
}

/** Every row, `size` at a time, in order of a key that is unique among them. */
export async function* pagesOf<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  key: (keyof Row & string)[],
  size: number
): AsyncGenerator<Row[]> {
  const columns = sql.join(key.map(sql.ref));
  const first = query.orderBy(columns).limit(size);
  for (let page = first; ;) {
    const rows = (await page.execute()) as Row[];
    if (rows.length > 0) yield rows;
    const last = rows[size - 1];
    if (!last) return;
    page = first.where(sql`(${columns})`, '>', sql`(${sql.join(key.map(column => last[column]))})`);
  }
}
