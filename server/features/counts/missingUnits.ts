import { loseHeldUnits } from '@storefront/core/rules/orders/missingUnits';
import { unitsOnHold } from '@storefront/core/rules/till/stockCounts';
import { rowsOf } from '../../store/records';
import type { StoreTx } from '../../store/storeWriter';
import { loadOrder } from '../orders/queries';
import { saveOrder } from '../orders/saveOrder';

/** Takes the held units that a count did not find, by product, from the orders that are due last. */
export async function writeOffMissing(tx: StoreTx, missing: [productId: string, units: number][]): Promise<void> {
  const open = rowsOf(tx, 'orders', { tab: 'in_progress' }).select('id');
  for (const [productId, units] of missing) {
    let left = units;
    for (const { id } of await open.where('record', 'like', `%${productId}%`).orderBy('dueKey', 'desc').execute()) {
      const order = await loadOrder(tx, id);
      const lost = Math.min(left, unitsOnHold(order).get(productId) ?? 0);
      if (lost > 0) await saveOrder(tx, order, loseHeldUnits(order, productId, lost, tx));
      if ((left -= lost) === 0) break;
    }
  }
}
