import { sql } from 'kysely';
import { TYPES, type SchemaChange } from '../schema';

const NO_LIMITS = {
  pickup: true,
  delivery: true,
  deliveryFee: 0,
  deliveryTaxRateId: null,
  freeDeliveryFrom: null,
  deliveryMinimum: null,
  deliveryRadiusKm: null,
  hours: [],
  noticeMinutes: 0,
};

/** Tax, invoices, ordering terms, categories and families, merged customers and buyers' cancels. */
export const addShopFeatures: SchemaChange = async (table, db, dialect) => {
  const { text, int } = TYPES[dialect];
  async function addTo(name: string, ...columns: string[]): Promise<void> {
    for (const column of columns) await sql.raw(`alter table ${name} add column ${column}`).execute(db);
  }

  await addTo('stores', `tax text not null default '{"mode":"none","number":null,"rates":[]}'`);
  await addTo('stores', '"legalName" text', '"invoiceNote" text');
  await addTo('stores', `"lastSentBy" text not null default 'driver'`, '"lastCarrier" text');
  await addTo('stores', '"bookingCapacity" integer', '"bookingCapacitySetAt" text');
  await addTo('stores', `ordering text not null default '${JSON.stringify(NO_LIMITS)}'`, `"closedDays" text not null default '[]'`);
  // The upgrade of the records fills these two.
  await addTo('stores', `"sortKey" ${text} not null default ''`, `"searchText" ${text} not null default ''`);
  await addTo('products', '"taxRateId" text');
  await addTo('products', ...['category', 'categoryKey', 'family', 'variant', 'skuKey', 'countedAt'].map(name => `"${name}" ${text}`));
  await addTo('products', `"noticeMinutes" ${int}`, `promised ${int} not null default 0`);
  await addTo('services', '"taxRateId" text');
  await addTo('customers', '"taxExempt" integer not null default 0', 'address text', '"taxNumber" text');

  await sql`create index "stores_published" on stores (published, "sortKey")`.execute(db);
  await sql`create index products_by_category on products ("storeId", "categoryKey", "sortKey", category, deleted)
    where "categoryKey" is not null`.execute(db);
  await sql`create index "orders_buyerId" on orders ("buyerId", id) where "buyerId" is not null`.execute(db);
  await sql`create index "bookings_buyerId" on bookings ("buyerId", id) where "buyerId" is not null`.execute(db);

  const ofStore = { id: 'id', storeId: 'ref:stores' } as const;
  await table('mergedCustomers', { ...ofStore, customerId: 'ref:customers' }, { indexes: [['storeId']] });
  await table(
    'invoices',
    { ...ofStore, number: 'int', orderId: 'ref:orders', customerId: 'ref:customers', searchText: 'text', record: 'text' },
    { unique: [['storeId', 'number']], indexes: ['orderId', 'customerId'].map(column => [column, 'storeId', 'number']) }
  );
  await table('buyerCancels', { storeId: 'ref:stores', at: 'text', alert: 'text' }, { indexes: [['storeId', 'at']] });
};
