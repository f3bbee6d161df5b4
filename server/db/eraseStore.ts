import { sql } from 'kysely';
import type { Db, Dialect } from './database';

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

/** Deletes a store and all its rows. It asks the database which tables hang from `stores`, so that no new table is forgotten. */
export async function eraseStore(db: Db, dialect: Dialect, storeId: string): Promise<void> {
  const { rows: links } = await FOREIGN_KEYS[dialect].execute(db);
  const seen = new Set(['stores']);
  async function emptyChildrenOf(table: string): Promise<void> {
    for (const { child, parent } of links) {
      if (parent !== table || seen.has(child)) continue;
      seen.add(child);
      await emptyChildrenOf(child);
      await sql`delete from ${sql.table(child)} where "storeId" = ${storeId}`.execute(db);
    }
  }
  await emptyChildrenOf('stores');
  await db.deleteFrom('stores').where('id', '=', storeId).execute();
}
