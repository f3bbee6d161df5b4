import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

const keepEachSignInMail: SchemaChange = async (table, db) => {
  await sql`create table "oldCodes" as select * from "signInCodes"`.execute(db);
  await db.schema.dropTable('signInCodes').execute();
  await table(
    'signInCodes',
    { id: 'id', email: 'text', turn: 'int', codeHash: 'text', linkHash: 'text?', tries: 'int', codeExpiresAt: 'text', expiresAt: 'text' },
    { indexes: [['email', 'turn']] }
  );
  await sql`
    insert into "signInCodes" (id, email, turn, "codeHash", tries, "codeExpiresAt", "expiresAt")
    select "codeHash", email, 1, "codeHash", tries, "expiresAt", "expiresAt" from "oldCodes"`.execute(db);
  await db.schema.dropTable('oldCodes').execute();
};

/** Waiting order mail had a table of its own, and is now a queue in the outbox, ahead of any mail to come. */
const queueInTheOutbox: SchemaChange = async (table, db) => {
  await sql`create table "oldJobs" as select * from outbox where kind != 'orderMail'`.execute(db);
  await db.schema.dropTable('outbox').execute();
  await table(
    'outbox',
    {
      id: 'id',
      storeId: 'ref:stores',
      kind: 'text',
      payload: 'text',
      attempts: 'int',
      createdAt: 'text',
      dueAt: 'text',
      waitingSince: 'text?',
      queue: 'text?',
      turn: 'int',
    },
    { indexes: [['kind', 'dueAt'], ['storeId', 'kind', 'dueAt'], ['queue', 'turn'], ['waitingSince']] }
  );
  const now = sql.lit(new Date().toISOString());
  await sql`
    insert into outbox (id, "storeId", kind, payload, attempts, "createdAt", "dueAt", turn)
    select id, "storeId", kind, payload, attempts, ${now}, "dueAt", 0 from "oldJobs"`.execute(db);
  await sql`
    insert into outbox (id, "storeId", kind, payload, attempts, "createdAt", "dueAt", "waitingSince", queue, turn)
    select "orderId" || '-' || version, "storeId", 'orderMail', '{"orderId":"' || "orderId" || '","mail":' || mail || '}', 0,
      ${now}, ${now}, ${now}, "orderId", version - 1000000000
    from "orderMails"`.execute(db);
  await db.schema.dropTable('oldJobs').execute();
  await db.schema.dropTable('orderMails').execute();
};

export const guardSignInsAndOutbox: SchemaChange = async (...change) => {
  const [, db] = change;
  await keepEachSignInMail(...change);
  await db.schema.alterTable('tokens').addColumn('userAgent', 'text').execute();
  await queueInTheOutbox(...change);
};
