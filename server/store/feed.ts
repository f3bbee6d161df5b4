// A store's events. Each write that has any keeps them in one row, under its number, which is the feed's cursor.
import { sql } from 'kysely';
import type { ReplyOf } from '@storefront/core/contract/endpoints';
import type { StoreEvent } from '@storefront/core/contract/stores';
import { DAY } from '@storefront/core/rules/time/durations';
import type { Database, Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { mapInSlices } from '../timeSlices';
import { isOfStore, numberOfStore } from './storeNumber';

export type Feed = ReplyOf<'GET /stores/:id/events'>;

const KEPT_DAYS = 7;
const WRITES_AT_ONCE = 200;
/** An answer stops once it has this many events, but never in the middle of one write's. */
const MOST_EVENTS = 5000;

/** Stands for events that are lost, and has a phone read everything again. */
export const RESET: StoreEvent = { type: 'feed.reset' };

const dayOf = (instant: string): number => Math.floor(Date.parse(instant) / DAY);

/**
 * The events that every order makes are stored as lists: the place of their form here, and then their values.
 * Stored rows depend on this table, so it may only grow at its end.
 */
const SHORT_FORMS: [type: StoreEvent['type'], ...fields: (keyof StoreEvent)[]][] = [
  ['product.changed', 'recordId'],
  ['customer.changed', 'recordId'],
  ['order.changed', 'orderId', 'version', 'packingVersion', 'number'],
  ['order.placed', 'orderId', 'version', 'packingVersion', 'number', 'customerName', 'bySeller'],
];

type StoredEvent = StoreEvent | [form: number, ...values: unknown[]];

function pack(event: StoreEvent): StoredEvent {
  const form = SHORT_FORMS.findIndex(([type]) => type === event.type);
  const values = (SHORT_FORMS[form] ?? []).slice(1).map(field => event[field as keyof StoreEvent]);
  const fits = form >= 0 && Object.keys(event).length === values.length + 1 && !values.includes(undefined);
  return fits ? [form, ...values] : event;
}

function unpack(stored: StoredEvent): StoreEvent {
  if (!Array.isArray(stored)) return stored;
  const [form, ...values] = stored;
  const [type, ...fields] = SHORT_FORMS[form] ?? [RESET.type];
  return { type, ...Object.fromEntries(fields.map((field, place) => [field, values[place]])) };
}

export type FeedRow = Omit<Tables['storeEvents'], 'storeNumber'>;

/** An event that a write emitted twice is kept once. */
export function feedRowOf(seq: number, events: StoreEvent[], now: string): FeedRow {
  const distinct = new Set(events.map(event => JSON.stringify(pack(event))));
  return { seq, day: dayOf(now), events: `[${[...distinct].join(',')}]` };
}

export const saveFeed = prepared((db, storeId: string, rows: FeedRow[]) =>
  db.insertInto('storeEvents').values(rows.map(row => ({ ...row, storeNumber: numberOfStore(storeId) })))
);
const writesAfter = prepared((db, storeId: string, after: number) =>
  db
    .selectFrom('storeEvents')
    .select(['seq', 'events'])
    .where(isOfStore(storeId))
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(sql.lit(WRITES_AT_ONCE))
);

export async function eventsAfter({ db, storeId }: { db: Db; storeId: string }, after: number): Promise<Feed> {
  let feed: Feed = { events: [], cursor: String(after) };
  for (const { seq, events } of await writesAfter(db, storeId, after)) {
    const stored: StoredEvent[] = JSON.parse(events);
    feed = { events: feed.events.concat(stored.map(unpack)), cursor: String(seq) };
    if (feed.events.length > MOST_EVENTS) break;
  }
  return feed;
}

/** The newest of the deleted writes becomes a reset event, so a phone with an older cursor learns that it missed some. */
async function pruneStore(database: Database, storeId: string, firstKeptDay: number): Promise<void> {
  const oldest = database.db.selectFrom('storeEvents').select(['seq', 'day']).where(isOfStore(storeId)).orderBy('seq');
  for (;;) {
    const rows = await oldest.limit(WRITES_AT_ONCE).execute();
    const firstKept = rows.findIndex(row => row.day >= firstKeptDay);
    const last = rows.slice(1, firstKept < 0 ? undefined : firstKept).at(-1);
    if (!last) return;
    await database.write(async db => {
      await db.deleteFrom('storeEvents').where(isOfStore(storeId)).where('seq', '<', last.seq).execute();
      await db
        .updateTable('storeEvents')
        .set({ events: JSON.stringify([RESET]) })
        .where(isOfStore(storeId))
        .where('seq', '=', last.seq)
        .execute();
    }, storeId);
  }
}

export async function pruneEvents(database: Database, now: string): Promise<void> {
  const stores = await database.db.selectFrom('stores').select('id').execute();
  await mapInSlices(stores, ({ id }) => pruneStore(database, id, dayOf(now) - KEPT_DAYS));
}
