import { sql } from 'kysely';
import type { SchemaChange } from '../schema';

/** Release 0.2.0 stored these events as lists: the place of their form here, and then their values. */
const SHORT_FORMS = [
  ['product.changed', 'recordId'],
  ['customer.changed', 'recordId'],
  ['order.changed', 'orderId', 'version', 'packingVersion', 'number'],
  ['order.placed', 'orderId', 'version', 'packingVersion', 'number', 'customerName', 'bySeller'],
];

function spelledOut(stored: object): object {
  if (!Array.isArray(stored)) return stored;
  const [type, ...fields] = SHORT_FORMS[stored[0]] ?? [];
  return { type, ...Object.fromEntries(fields.map((field, place) => [field, stored[place + 1]])) };
}

export const spellOutEvents: SchemaChange = async (_table, db) => {
  let last: { storeNumber: number; seq: number } | undefined = { storeNumber: 0, seq: 0 };
  while (last) {
    const rows: { storeNumber: number; seq: number; events: string }[] = await db
      .selectFrom('storeEvents')
      .select(['storeNumber', 'seq', 'events'])
      .where(sql<boolean>`("storeNumber", seq) > (${last.storeNumber}, ${last.seq})`)
      .orderBy('storeNumber')
      .orderBy('seq')
      .limit(500)
      .execute();
    for (const { storeNumber, seq, events } of rows) {
      const spelled = JSON.stringify(JSON.parse(events).map(spelledOut));
      await sql`update "storeEvents" set events = ${spelled} where "storeNumber" = ${storeNumber} and seq = ${seq}`.execute(db);
    }
    last = rows.at(-1);
  }
};
