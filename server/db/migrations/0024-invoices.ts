import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

export const createInvoices: SchemaChange = async (table, db) => {
  for (const statement of [
    sql`alter table stores add column "legalName" text`,
    sql`alter table stores add column "invoiceNote" text`,
    sql`alter table customers add column address text`,
    sql`alter table customers add column "taxNumber" text`,
  ]) {
    await statement.execute(db);
  }
  await table(
    'invoices',
    {
      id: 'id',
      storeId: 'ref:stores',
      number: 'int',
      orderId: 'ref:orders',
      customerId: 'ref:customers',
      searchText: 'text',
      record: 'text',
    },
    {
      unique: [['storeId', 'number']],
      indexes: [
        ['orderId', 'storeId', 'number'],
        ['customerId', 'storeId', 'number'],
      ],
    }
  );
};
