import { sql } from 'kysely';
import { DAY } from '@storefront/core/rules/time/durations';
import type { SchemaChange } from '../schema';

const indexFewerOrders: SchemaChange = async (_table, db) => {
  for (const statement of [
    sql`drop index "orders_storeId_offlineId"`,
    sql`create unique index "orders_storeId_offlineId" on orders ("storeId", "offlineId") where "offlineId" is not null`,
    sql`drop index "orders_storeId_flagged_position"`,
    sql`create index "orders_flagged" on orders ("storeId", flagged, position) where flagged = 1`,
    sql`drop index "orders_storeId_unpaid_position"`,
    sql`create index "orders_unpaid" on orders ("storeId", unpaid, position) where unpaid = 1`,
    sql`create index "orders_openRefunds" on orders ("storeId", "openRefunds") where "openRefunds" > 0`,
  ]) {
    await statement.execute(db);
  }
};

const shortenKeys: SchemaChange = async (table, db) => {
  await sql`create table "oldKeys" as select * from "idempotencyKeys"`.execute(db);
  await db.schema.dropTable('idempotencyKeys').execute();
  await table(
    'idempotencyKeys',
    { accountId: 'ref:accounts', key: 'text', fingerprint: 'text', status: 'int', body: 'text', expiresMs: 'int' },
    { primaryKey: ['accountId', 'key'], indexes: [['expiresMs']], storedByKey: true }
  );
  // The keys so far count as new.
  await sql`
    insert into "idempotencyKeys"
    select "accountId", substr(key, 1, 16), substr(fingerprint, 1, 16), status, body, ${sql.lit(Date.now() + 2 * DAY)}
    from "oldKeys"`.execute(db);
  await db.schema.dropTable('oldKeys').execute();
};

const numberStores: SchemaChange = async (table, db) => {
  await table('storeNumbers', { id: 'serial', storeId: 'ref:stores' }, { unique: [['storeId']] });
  await sql`insert into "storeNumbers" ("storeId") select id from stores`.execute(db);

  await sql`
    create table "oldWords" as
    select id, block, word, position from "orderWords" join "storeNumbers" using ("storeId")`.execute(db);
  await db.schema.dropTable('orderWords').execute();
  await table(
    'orderWords',
    { storeNumber: 'int:storeNumbers', block: 'int', word: 'text', position: 'int' },
    { primaryKey: ['storeNumber', 'block', 'word', 'position'], storedByKey: true }
  );
  await sql`insert into "orderWords" select * from "oldWords"`.execute(db);
  await db.schema.dropTable('oldWords').execute();

  await sql`create table "oldEvents" as select id, seq, events from "storeEvents" join "storeNumbers" using ("storeId")`.execute(db);
  await db.schema.dropTable('storeEvents').execute();
  await table(
    'storeEvents',
    { storeNumber: 'int:storeNumbers', seq: 'int', day: 'int', events: 'text' },
    { primaryKey: ['storeNumber', 'seq'], storedByKey: true }
  );
  // The events so far count as today's.
  await sql`insert into "storeEvents" select id, seq, ${sql.lit(Math.floor(Date.now() / DAY))}, events from "oldEvents"`.execute(db);
  await db.schema.dropTable('oldEvents').execute();
};

export const useLessDisk: SchemaChange = async (...change) => {
  await indexFewerOrders(...change);
  await shortenKeys(...change);
  await numberStores(...change);
};
