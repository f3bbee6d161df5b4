// The parts of alerts that both orders and bookings write.
import type { ShopAlert } from '@storefront/core/contract/alerts';
import { MOST_ALERTS } from '@storefront/core/rules/orders/alerts';
import { DAY, later, MINUTE } from '@storefront/core/rules/time/durations';
import { asStored, insertRow, rowsOf } from './records';
import type { StoreReader, StoreTx } from './storeWriter';

/** After this long with no answer, the owner is mailed. */
export const UNANSWERED_AFTER = 3 * MINUTE;
const CANCELS_KEPT_FOR = 7 * DAY;

/** A cancel needs no answer, so nothing in its record says whether it is still news. Its alert is kept for a week instead. */
export async function keepCancelAlert(tx: StoreTx, alert: ShopAlert): Promise<void> {
  const { db, storeId, now } = tx;
  await db.deleteFrom('buyerCancels').where('storeId', '=', storeId).where('at', '<', later(now, -CANCELS_KEPT_FOR)).execute();
  await insertRow(tx, 'buyerCancels', asStored({ at: now, alert }));
}

export async function cancelAlerts(reader: StoreReader): Promise<ShopAlert[]> {
  const recent = rowsOf(reader, 'buyerCancels').select('alert').where('at', '>=', later(reader.now, -CANCELS_KEPT_FOR));
  return (await recent.orderBy('at', 'desc').limit(MOST_ALERTS).execute()).map(row => JSON.parse(row.alert));
}
