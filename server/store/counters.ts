import type { OrderTab } from '@storefront/core/contract/orderRecord';
import { found } from '@storefront/core/rules/refusal';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';

/** Kept as orders change, so that no count reads the orders themselves. */
export type Counters = Record<
  OrderTab | 'awaitingPickup' | 'forDelivery' | 'attention' | 'unpaid' | 'owed' | 'lastNumber' | 'lastPosition' | 'lastMove',
  number
> & { restoredAt?: string };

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

const countWrite = prepared((db, storeId: string) =>
  db
    .updateTable('storeCounters')
    .set(eb => ({ writes: eb('writes', '+', 1) }))
    .where('storeId', '=', storeId)
    .returning(['writes', 'counters'])
);

/** Makes this transaction the store's only writer, and numbers it. Finds nothing if the store is gone. */
export async function lockStore(db: Db, storeId: string): Promise<{ writes: number; counters: string } | undefined> {
  return (await countWrite(db, storeId))[0];
}

export const saveCounters = prepared((db, storeId: string, counters: string) =>
  db.updateTable('storeCounters').set({ counters }).where('storeId', '=', storeId)
);
