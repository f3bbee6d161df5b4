// Orders are indexed by word within blocks of consecutive positions. A search reads blocks in list order
// and stops once its page is full, so a common word costs one block and a rare one a seek in each.
import { sql, type Expression } from 'kysely';
import type { SearchTerm } from '@storefront/core/rules/text/search';
import type { StoreScope } from '../../store/storeWriter';

const BLOCK_SIZE = 4096;
const WORDS_PER_INSERT = 1000;
/** A term that is this many times commoner than the rarest is cheaper to check on the orders than to look up. */
const COMMON_RATIO = 8;

const blockOf = (position: number): number => Math.floor(position / BLOCK_SIZE);

export async function indexWords({ db, storeId }: StoreScope, position: number, searchText: string): Promise<void> {
  const rows = searchText
    .split(' ')
    .filter(Boolean)
    .map(word => ({ storeId, block: blockOf(position), word, position }));
  while (rows.length > 0) await db.insertInto('orderWords').values(rows.splice(0, WORDS_PER_INSERT)).execute();
}

export async function dropWords({ db, storeId }: StoreScope, position: number): Promise<void> {
  await db
    .deleteFrom('orderWords')
    .where('storeId', '=', storeId)
    .where('block', '=', blockOf(position))
    .where('position', '=', position)
    .execute();
}

/** The positions that may match a term: every match has a word that starts with the joined form, or with its longest part. */
function candidates({ storeId }: StoreScope, blocks: number[], { joined, parts }: SearchTerm): Expression<number> {
  const longest = parts.reduce((best, part) => (part.length >= best.length ? part : best));
  const prefixes = joined.startsWith(longest) ? [longest] : [joined, longest];
  const lookups = prefixes.map(
    prefix => sql`select position from "orderWords" where "storeId" = ${storeId} and block in (${sql.join(blocks)})
      and word >= ${prefix} and word < ${`${prefix}\u{10FFFF}`}`
  );
  return sql`select position from (${sql.join(lookups, sql` union all `)}) as hits`;
}

async function rarestTerms(scope: StoreScope, terms: SearchTerm[], sampleBlock: number): Promise<SearchTerm[]> {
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
  const lookedUp = await rarestTerms(scope, terms, blocks[1] ?? first);
  for (let length = 1; blocks.length > 0; length *= 8) {
    const run = blocks.splice(0, length);
    yield sql`(${sql.join(
      lookedUp.map(term => candidates(scope, run, term)),
      sql` intersect `
    )})`;
  }
}
