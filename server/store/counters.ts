import { sql } from 'kysely';
import type { PayMethod } from '@storefront/core/contract/orderRecord';
import type { COUNTER_VIEWS } from '@storefront/core/rules/orders/orderLists';
import { found } from '@storefront/core/rules/refusal';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { Stored } from '../db/tables';

/** Kept as orders change, so that no count reads the orders themselves. */
export type Counters = Record<keyof typeof COUNTER_VIEWS | 'lastNumber' | 'lastPosition' | 'lastMove', number> & {
  restoredAt?: string;
  /** A customer's payment that is being spread over their orders, and what is left of it. */
  settling?: Readonly<{ customerId: string; method: PayMethod; left: number }>;
  lastInvoice?: number;
  /** How many invoice numbers restores have skipped. */
  skippedInvoices?: number;
};

export const FIRST_COUNTERS: Counters = {
  new: 0,
  in_progress: 0,
  done: 0,
  cancelled: 0,
  awaitingPickup: 0,
  forDelivery: 0,
  attention: 0,
  unpaid: 0,
  owed: 0,
  scheduled: 0,
  lastNumber: 1000,
  lastPosition: 0,
  lastMove: 0,
};

export interface Tally {
  /** The number of the store's latest write, which is the feed's present cursor. */
  writes: number;
  counters: Counters;
}

const toTally = (row: Stored<Tally>): Tally => ({ writes: row.writes, counters: JSON.parse(row.counters) });

const readRow = prepared((db, storeId: string) => db.selectFrom('storeCounters').selectAll().where('storeId', '=', storeId));
const saveRow = prepared((db, storeId: string, row: Stored<Tally>) =>
  db.updateTable('storeCounters').set(row).where('storeId', '=', storeId)
);
const lockRow = prepared((db, storeId: string) =>
  db.updateTable('storeCounters').set('writes', sql.ref<number>('writes')).where('storeId', '=', storeId).returningAll()
);

const readTally = async (db: Db, storeId: string): Promise<Tally> => toTally(found((await readRow(db, storeId))[0], 'store'));
export const readCounters = async (db: Db, storeId: string): Promise<Counters> => (await readTally(db, storeId)).counters;
export const presentSeq = async (db: Db, storeId: string): Promise<number> => (await readTally(db, storeId)).writes;

/** Makes this transaction the store's only writer. Finds nothing if the store is gone. */
export const lockStore = async (db: Db, storeId: string): Promise<Tally | undefined> => (await lockRow(db, storeId)).map(toTally)[0];

export const saveTally = (db: Db, storeId: string, { writes, counters }: Tally): Promise<unknown> =>
  saveRow(db, storeId, { writes, counters: JSON.stringify(counters) });
