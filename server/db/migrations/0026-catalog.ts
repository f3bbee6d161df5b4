import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

export const addFamiliesAndCategories: SchemaChange = async (_table, db, dialect) => {
  for (const column of ['category', 'categoryKey', 'family', 'variant', 'skuKey', 'countedAt']) {
    await sql`alter table products add column ${sql.ref(column)} ${sql.raw(dialect === 'sqlite' ? 'text' : 'text collate "C"')}`.execute(
      db
    );
  }
  await sql`create index products_by_category on products ("storeId", "categoryKey", "sortKey", category, deleted)
    where "categoryKey" is not null`.execute(db);
};
