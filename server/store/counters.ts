import type { PayMethod } from '@storefront/core/contract/orderRecord';
import type { COUNTER_VIEWS } from '@storefront/core/rules/orders/orderLists';
import { found } from '@storefront/core/rules/refusal';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';

/** Kept as orders change, so that no count reads the orders themselves. */
export type Counters = Record<keyof typeof COUNTER_VIEWS | 'lastNumber' | 'lastPosition' | 'lastMove', number> & {
  restoredAt?: string;
  /** A customer's payment that is being spread over their orders, and what is left of it. */
  settling?: { customerId: string; method: PayMethod; left: number };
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

const countersRow = prepared((db, storeId: string) => db.selectFrom('storeCounters').selectAll().where('storeId', '=', storeId));

export async function readCounters(db: Db, storeId: string): Promise<Counters> {
  const [row] = await countersRow(db, storeId);
  return JSON.parse(found(row, 'store').counters);
}

/** The number of the store's latest write, which is the feed's present cursor. */
export async function presentSeq(db: Db, storeId: string): Promise<number> {
  const [row] = await countersRow(db, storeId);
  return found(row, 'store').writes;
}

const lockRow = prepared((db, storeId: string) =>
  db
    .updateTable('storeCounters')
    .set(eb => ({ writes: eb.ref('writes') }))
    .where('storeId', '=', storeId)
    .returning(['writes', 'counters'])
);

export interface Tally {
  /** The number of the latest write. */
  writes: number;
  counters: string;
}

/** Makes this transaction the store's only writer. Finds nothing if the store is gone. */
export const lockStore = async (db: Db, storeId: string): Promise<Tally | undefined> => (await lockRow(db, storeId))[0];

export const saveCounters = prepared((db, storeId: string, tally: Tally) =>
  db.updateTable('storeCounters').set(tally).where('storeId', '=', storeId)
);
