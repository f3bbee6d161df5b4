import { sql } from 'kysely';
import type { Database } from './database';
import { deleteInParts } from './deleteInParts';

interface Link {
  child: string;
  parent: string;
}

const FOREIGN_KEYS = {
  sqlite: sql<Link>`select child.name as child, link."table" as parent from sqlite_schema child, pragma_foreign_key_list(child.name) link`,
  postgres: sql<Link>`
    select child.relname as child, parent.relname as parent from pg_constraint link
    join pg_class child on child.oid = link.conrelid join pg_class parent on parent.oid = link.confrelid
    where pg_table_is_visible(child.oid)`,
};

/** These have no index on `storeId`, so their rows are found through those of another table. */
const FOUND_THROUGH: Record<string, [column: string, table: string]> = {
  stockMoves: ['productId', 'products'],
  giftCardMoves: ['giftCardId', 'giftCards'],
  moneyLedger: ['storeNumber', 'storeNumbers'],
  dayTotals: ['storeNumber', 'storeNumbers'],
  orderWords: ['storeNumber', 'storeNumbers'],
  storeEvents: ['storeNumber', 'storeNumbers'],
};

/** The owners go in batches, or each part of the deletion would read all of them again. */
const OWNERS_AT_ONCE = 200;

async function emptyTable(database: Database, table: string, storeId: string): Promise<void> {
  const [column, owner] = FOUND_THROUGH[table] ?? [];
  if (!column || !owner) return deleteInParts(database, table, sql`"storeId" = ${storeId}`);
  const { rows } = await sql<{ id: unknown }>`select id from ${sql.table(owner)} where "storeId" = ${storeId}`.execute(database.db);
  while (rows.length > 0) {
    const ids = rows.splice(-OWNERS_AT_ONCE).map(row => row.id);
    await deleteInParts(database, table, sql`${sql.ref(column)} in (${sql.join(ids)})`);
  }
}

/**
 * Deletes a closed store, which is one that has lost its counters and so takes no more writes.
 * It asks the database which tables hang from `stores`, so that no new table is forgotten.
 */
export async function eraseStore(database: Database, storeId: string): Promise<void> {
  const { rows: links } = await FOREIGN_KEYS[database.dialect].execute(database.db);
  const seen = new Set(['stores']);
  async function emptyChildrenOf(table: string): Promise<void> {
    for (const { child, parent } of links) {
      if (parent !== table || seen.has(child)) continue;
      seen.add(child);
      await emptyChildrenOf(child);
      await emptyTable(database, child, storeId);
    }
  }
  await emptyChildrenOf('stores');
  await database.write(db => db.deleteFrom('stores').where('id', '=', storeId).execute());
}

/** Finishes the deletions that a crash cut short, and the rebuild that one put off. */
export async function finishErasing(database: Database): Promise<void> {
  const closed = await database.db
    .selectFrom('stores')
    .select('id')
    .where('id', 'not in', eb => eb.selectFrom('storeCounters').select('storeId'))
    .execute();
  for (const { id } of closed) await eraseStore(database, id);
  if (closed.length > 0) await database.scrub({ rebuild: true });
  await database.finishScrub();
}
