import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

interface StoredSale {
  status: string;
  lines: { serviceId: string | null; unitPrice: number; qty: number; refundedQty: number }[];
}

const PAGE = 500;

/** No earlier price was kept, so a booking gets what it was charged, or else its service's price now. */
export const addBookingPrices: SchemaChange = async (_table, db, dialect) => {
  await sql`alter table bookings add column price ${sql.raw(dialect === 'sqlite' ? 'integer' : 'bigint')} not null default 0`.execute(db);
  await sql`alter table bookings add column "cancelledBy" text`.execute(db);
  await sql`alter table bookings add column "mailFailed" integer not null default 0`.execute(db);
  await sql`update bookings set price = (select price from services where services.id = bookings."serviceId")`.execute(db);
  await sql`update bookings set "cancelledBy" = 'buyer' where status = 'cancelled'`.execute(db);
  await sql`update bookings set "expiresAt" = start where status = 'pending' and start < "expiresAt"`.execute(db);

  const charged = db
    .selectFrom('bookings')
    .innerJoin('orders', 'orders.id', 'bookings.orderId')
    .select(['bookings.id', 'serviceId', 'record'])
    .orderBy('bookings.id')
    .limit(PAGE);
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: { id: string; serviceId: string; record: string }[] = await charged.where('bookings.id', '>', after).execute();
    for (const { id, serviceId, record } of rows) {
      const sale = JSON.parse(record) as StoredSale;
      const lines = sale.lines.filter(line => line.serviceId === serviceId);
      if (lines[0]) await sql`update bookings set price = ${lines[0].unitPrice} where id = ${id}`.execute(db);
      const isRefunded = sale.status === 'refunded' || (lines.length > 0 && lines.every(line => line.refundedQty === line.qty));
      if (isRefunded) await sql`update bookings set "orderId" = null where id = ${id}`.execute(db);
    }
    after = rows.at(-1)?.id;
  }
};
