import type { OrderTab } from '@storefront/core/contract/orderRecord';
import type { Db } from '../../db/database';

/** Kept as orders change, so that no count reads the orders themselves. */
export type Counters = Record<OrderTab | 'attention' | 'unpaid' | 'lastNumber' | 'lastPosition' | 'lastMove', number>;

export const FIRST_COUNTERS: Counters = {
  new: 0,
  in_progress: 0,
  done: 0,
  cancelled: 0,
  attention: 0,
  unpaid: 0,
  lastNumber: 1000,
  lastPosition: 0,
  lastMove: 0,
};

export async function readCounters(db: Db, storeId: string): Promise<Counters> {
  const row = await db.selectFrom('storeCounters').select('counters').where('storeId', '=', storeId).executeTakeFirstOrThrow();
  return JSON.parse(row.counters);
}
