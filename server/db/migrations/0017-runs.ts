import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

/** Each delivery so far becomes a run of one stop, and its link becomes the run's. */
export const createRuns: SchemaChange = async (table, db) => {
  await table(
    'runs',
    { id: 'id', storeId: 'ref:stores', driverKey: 'text?', createdAt: 'text', sortKey: 'text' },
    { unique: [['driverKey']], indexes: [['storeId', 'sortKey']] }
  );
  for (const statement of [
    sql`insert into runs (id, "storeId", "driverKey", "createdAt", "sortKey")
      select id, "storeId", "driverKey", "createdAt", "sortKey" from deliveries`,
    sql`drop index "deliveries_driverKey"`,
    sql`alter table deliveries drop column "driverKey"`,
    sql`alter table deliveries add column "runId" text references runs (id)`,
    sql`alter table deliveries add column place integer not null default 0`,
    sql`update deliveries set "runId" = id`,
    sql`create index "deliveries_runId" on deliveries ("runId")`,
  ]) {
    await statement.execute(db);
  }
};
