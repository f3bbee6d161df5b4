import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

/** The upgrade of the records fills these columns. */
export const addOrderTimes: SchemaChange = async (_table, db, dialect) => {
  const text = sql.raw(dialect === 'sqlite' ? 'text' : 'text collate "C"');
  for (const column of ['fulfilment', 'dueKey', 'lateKey', 'finishKey']) {
    await sql`alter table orders add column ${sql.id(column)} ${text}`.execute(db);
  }
  // None is on `dueKey` alone: SQLite would prefer it for a day's accepted orders, and read every finished one.
  for (const key of [['tab', 'dueKey'], ['tab', 'fulfilment', 'dueKey'], ['status', 'dueKey'], ['tab', 'finishKey'], ['lateKey']]) {
    await db.schema
      .createIndex(['orders', 'storeId', ...key].join('_'))
      .on('orders')
      .columns(['storeId', ...key])
      .where(sql.ref(key.at(-1) ?? ''), 'is not', null)
      .execute();
  }
};
