import type { SchemaChange } from '../schema';

export const keepBooks: SchemaChange = async (_table, db) => {
  await db.schema.alterTable('orders').dropColumn('format').execute();
};
