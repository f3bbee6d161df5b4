import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

export const createMoneyLedger: SchemaChange = async (table, db, dialect) => {
  await sql`alter table orders add column format integer not null default 1`.execute(db);
  await sql`alter table orders add column owed ${sql.raw(dialect === 'sqlite' ? 'integer' : 'bigint')} not null default 0`.execute(db);
  await sql`create index "orders_owed" on orders ("storeId", "customerId", owed) where owed > 0`.execute(db);
  await table(
    'moneyMoves',
    {
      storeId: 'ref:stores',
      at: 'text',
      id: 'text',
      kind: 'text',
      tender: 'text?',
      amount: 'int',
      orderId: 'ref:orders?',
      giftCardId: 'text?',
    },
    { primaryKey: ['storeId', 'at', 'id'], storedByKey: true }
  );
};
