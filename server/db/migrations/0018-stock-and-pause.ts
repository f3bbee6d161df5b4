import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

interface StoredLine {
  productId: string | null;
  takenQty: number;
  restockedQty: number;
  writtenOffQty: number;
}

interface StoredOrder {
  lines: StoredLine[];
  delivery: { status: string } | null;
}

const OPEN = ['accepted', 'ready', 'out_for_delivery'] as const;
const PAGE = 500;

export const addStockAndPause: SchemaChange = async (_table, db, dialect) => {
  await sql`alter table stores add column "pausedUntil" text`.execute(db);
  await sql`alter table stores add column "pauseMessage" text`.execute(db);
  await sql`alter table products add column "madeToOrder" integer not null default 0`.execute(db);
  await sql`alter table products add column held ${sql.raw(dialect === 'sqlite' ? 'integer' : 'bigint')} not null default 0`.execute(db);

  const held = new Map<string, number>();
  const open = db.selectFrom('orders').select(['id', 'record']).where('status', 'in', OPEN).orderBy('id').limit(PAGE);
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: { id: string; record: string }[] = await open.where('id', '>', after).execute();
    const inShop = rows.map((row): StoredOrder => JSON.parse(row.record)).filter(order => order.delivery?.status !== 'picked_up');
    for (const { productId, takenQty, restockedQty, writtenOffQty } of inShop.flatMap(order => order.lines)) {
      if (productId) held.set(productId, (held.get(productId) ?? 0) + takenQty - restockedQty - writtenOffQty);
    }
    after = rows.at(-1)?.id;
  }
  for (const [id, units] of held) await sql`update products set held = ${units} where id = ${id}`.execute(db);
};
