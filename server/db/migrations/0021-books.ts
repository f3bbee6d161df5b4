import { sql, type Kysely } from 'kysely';
import { storeDay, storeTime } from '@storefront/core/rules/time/calendar';
import type { Db } from '../database';
import type { SchemaChange } from '../schema';

type Store = { storeId: string; storeNumber: number; timeZone: string; counters: string };
type OldMove = { id: string; at: string };

/** Each row keeps the day that it counts on now, and is taken as booked when it happened. */
async function copyMoves(db: Db, { storeId, storeNumber, timeZone, ...store }: Store): Promise<void> {
  const counters: { lastMove: number } = JSON.parse(store.counters);
  for (let last: OldMove | undefined = { at: '', id: '' }; last;) {
    const { rows }: { rows: OldMove[] } = await sql<OldMove>`
      select move.id, at, kind, tender, amount, number as "orderNumber", "giftCardId"
      from "moneyMoves" move left join orders on orders.id = "orderId"
      where move."storeId" = ${storeId} and (at, move.id) > (${last.at}, ${last.id}) order by at, move.id limit 200`.execute(db);
    const copies = rows.map(({ id, at, ...move }) => {
      const when = { day: storeDay(at, timeZone), time: storeTime(at, timeZone), atMs: Date.parse(at), bookedMs: Date.parse(at) };
      return { ...move, ...when, storeNumber, seq: ++counters.lastMove, isReversal: 0 };
    });
    last = rows.at(-1);
    if (last) await (db as unknown as Kysely<{ moneyLedger: object }>).insertInto('moneyLedger').values(copies).execute();
  }
  await sql`update "storeCounters" set counters = ${JSON.stringify(counters)} where "storeId" = ${storeId}`.execute(db);
}

export const keepBooks: SchemaChange = async (table, db) => {
  await db.schema.alterTable('orders').dropColumn('format').execute();
  await db.schema.alterTable('giftCards').addColumn('refund', 'text').execute();
  const ofDay = { storeNumber: 'int:storeNumbers', day: 'text' } as const;
  const when = { atMs: 'int', seq: 'int', time: 'text', bookedMs: 'int', bookedLocal: 'text?' } as const;
  const what = { kind: 'text', tender: 'text?', amount: 'int', taxes: 'text?', isReversal: 'int' } as const;
  await table(
    'moneyLedger',
    { ...ofDay, ...when, ...what, orderNumber: 'int?', giftCardId: 'text?' },
    { primaryKey: ['storeNumber', 'day', 'atMs', 'seq'], indexes: [['orderNumber', 'storeNumber']], storedByKey: true }
  );
  await table(
    'dayTotals',
    { ...ofDay, figure: 'text', part: 'text', amount: 'int' },
    { primaryKey: ['storeNumber', 'day', 'figure', 'part'], storedByKey: true }
  );

  const stores = await sql<Store>`
    select "storeId", "storeNumbers".id as "storeNumber", "timeZone", counters
    from "storeNumbers" join "storeCounters" using ("storeId") join stores on stores.id = "storeId"`.execute(db);
  for (const store of stores.rows) await copyMoves(db, store);
  await sql`
    insert into "dayTotals"
    select "storeNumber", day, kind, '', sum(amount) from "moneyLedger" where kind in ('sale', 'giftCardSold') group by 1, 2, 3
    union all
    select "storeNumber", day, replace(kind, 'giftCardSold', 'received'), tender, sum(amount)
    from "moneyLedger" where tender is not null group by 1, 2, 3, 4`.execute(db);
  for (const old of ['moneyMoves', 'salesByQuarterHour']) await db.schema.dropTable(old).execute();
};
