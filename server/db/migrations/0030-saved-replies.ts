import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

/** A key is random. Stored in its order, most replies split a page. Now only their short index entries are scattered. */
export const appendSavedReplies: SchemaChange = async (table, db) => {
  await sql`create table "oldKeys" as select * from "idempotencyKeys"`.execute(db);
  await db.schema.dropTable('idempotencyKeys').execute();
  await table(
    'idempotencyKeys',
    { accountId: 'ref:accounts', key: 'text', fingerprint: 'text', status: 'int', body: 'text', expiresMs: 'int' },
    { primaryKey: ['accountId', 'key'], indexes: [['expiresMs']] }
  );
  await sql`insert into "idempotencyKeys" select * from "oldKeys"`.execute(db);
  await db.schema.dropTable('oldKeys').execute();
};
