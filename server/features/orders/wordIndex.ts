// Orders are indexed by word within blocks of consecutive positions. A search reads blocks in list order
// and stops once its page is full, so a common word costs one block and a rare one a seek in each.
import { sql, type Expression } from 'kysely';
import { INSIDE, looksInside, UNSPACED, type SearchTerm } from '@storefront/core/rules/text/search';
import { prepared } from '../../db/prepared';
import { isOfStore, numberOfStore } from '../../store/storeNumber';
import type { StoreScope } from '../../store/storeWriter';
import { productWordsHolding } from '../products/queries';

/** A new order's words are scattered over its block, so a small block means few pages to write. */
const BLOCK_SIZE = 512;
const WORDS_PER_STATEMENT = 100;
/** A term that is this many times commoner than the rarest is cheaper to check on the orders than to look up. */
const COMMON_RATIO = 8;
/** Enough of an unspaced word to find few orders, and little enough that a long note stays cheap. */
const UNSPACED_LETTERS = 6;

/** Where to look for a term: under words that start so, and under whole words. */
interface Lookup {
  prefixes: string[];
  words: string[];
}

const blockOf = (position: number): number => Math.floor(position / BLOCK_SIZE);

/** An order's keys, and a word for each letter of its unspaced words, since a search may start at any of them. */
export function indexedWordsOf(searchText: string): string[] {
  const [keys = '', ...insides] = searchText.split(INSIDE);
  const tails = insides
    .filter(word => UNSPACED.test(word))
    .flatMap(word => [...word].map((_, start, letters) => letters.slice(start, start + UNSPACED_LETTERS).join('')));
  return [...new Set([...keys.split(' ').filter(Boolean), ...tails])];
}

const insertWords = prepared((db, storeId: string, block: number, position: number, words: string[]) =>
  db.insertInto('orderWords').columns(['storeNumber', 'block', 'word', 'position']).expression(sql`
    select ${numberOfStore(storeId)}, cast(${block} as bigint), column1, cast(${position} as bigint)
    from (values ${sql.join(words.map(word => sql`(${word})`))}) as words`)
);

/** Takes an order from one search text to the next. It writes only the words that come or go. */
export async function indexWords({ db, storeId }: StoreScope, position: number | null, was: string, is: string): Promise<void> {
  if (!position) return;
  const block = blockOf(position);
  const old = new Set(indexedWordsOf(was));
  const added = indexedWordsOf(is).filter(word => !old.delete(word));
  while (added.length > 0) await insertWords(db, storeId, block, position, added.splice(0, WORDS_PER_STATEMENT));
  for (const gone = [...old]; gone.length > 0;) {
    const own = db.deleteFrom('orderWords').where(eb => eb.and({ storeNumber: numberOfStore(storeId), block, position }));
    await own.where('word', 'in', gone.splice(0, WORDS_PER_STATEMENT)).execute();
  }
}

/** Every match holds the term's joined form or its longest part: at the start of a word, or inside a word of a product's name. */
async function lookupFor(scope: StoreScope, { joined, parts }: SearchTerm): Promise<Lookup> {
  const longest = parts.reduce((best, part) => (part.length >= best.length ? part : best));
  const forms = joined.startsWith(longest) ? [longest] : [joined, longest];
  return {
    prefixes: forms.map(form => (UNSPACED.test(form) ? [...form].slice(0, UNSPACED_LETTERS).join('') : form)),
    words: looksInside(longest) && !UNSPACED.test(longest) ? await productWordsHolding(scope, longest) : [],
  };
}

function candidates({ storeId }: StoreScope, blocks: number[], { prefixes, words }: Lookup): Expression<number> {
  const tests = prefixes.map(prefix => sql`word >= ${prefix} and word < ${`${prefix}\u{10FFFF}`}`);
  if (words.length > 0) tests.push(sql`word in (${sql.join(words)})`);
  const lookups = tests.map(
    test => sql`select position from "orderWords" where ${isOfStore(storeId)} and block in (${sql.join(blocks)}) and ${test}`
  );
  return sql`select position from (${sql.join(lookups, sql` union all `)}) as hits`;
}

async function rarestTerms(scope: StoreScope, terms: Lookup[], sampleBlock: number): Promise<Lookup[]> {
  if (terms.length === 1) return terms;
  const counted = [];
  for (const term of terms) {
    const { rows } = await sql<{
      hits: number;
    }>`select count(*) as hits from (${candidates(scope, [sampleBlock], term)}) as sample`.execute(scope.db);
    counted.push({ term, hits: rows[0]?.hits ?? 0 });
  }
  const fewest = Math.min(...counted.map(({ hits }) => hits));
  return counted.filter(({ hits }) => hits <= (fewest + 1) * COMMON_RATIO).map(({ term }) => term);
}

/** Yields subqueries of candidate positions, over ever longer runs of blocks from position `from` to `to`. */
export async function* candidateRuns(scope: StoreScope, terms: SearchTerm[], from: number, to: number): AsyncGenerator<Expression<number>> {
  const [first, last] = [blockOf(from), blockOf(to)];
  const blocks = Array.from({ length: Math.abs(last - first) + 1 }, (_, index) => first + index * Math.sign(last - first));
  // The newest block may be nearly empty, so the one beside it is the fairer sample.
  const lookedUp = await rarestTerms(scope, await Promise.all(terms.map(term => lookupFor(scope, term))), blocks[1] ?? first);
  for (let length = 1; blocks.length > 0; length *= 8) {
    const run = blocks.splice(0, length);
    yield sql`(${sql.join(
      lookedUp.map(term => candidates(scope, run, term)),
      sql` intersect `
    )})`;
  }
}
