import { sql } from 'kysely';
import { later, MINUTE } from '@storefront/core/rules/time/durations';
import type { SchemaChange } from '../schema';

export const addAlertsAndTakings: SchemaChange = async (table, db) => {
  await db.schema.alterTable('giftCards').addColumn('paidBy', 'text').execute();
  await db.schema.alterTable('payments').addColumn('refundOverdueAt', 'text').execute();
  await table('waitingMails', { storeId: 'ref:stores', sentAt: 'text', lastPosition: 'int' }, { primaryKey: ['storeId'] });
  await sql`update stores set notifications = '{"waitingOrdersMail":true,' || substr(notifications, 2)`.execute(db);

  // Orders and refunds that are already waiting get their timers now.
  const inMinutes = (minutes: number): string => later(new Date().toISOString(), minutes * MINUTE);
  await sql`
    insert into outbox (id, "storeId", kind, payload, attempts, "dueAt")
    select id || '-waiting', id, 'waitingOrders', '{}', 0, ${inMinutes(3)} from stores
    where exists (select 1 from orders where "storeId" = stores.id and tab = 'new')`.execute(db);
  await sql`
    insert into outbox (id, "storeId", kind, payload, attempts, "dueAt")
    select id || '-overdue', "storeId", 'overdueRefund', payload, 0, ${inMinutes(10)} from outbox where kind = 'cardRefund'`.execute(db);
};
