import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { conflict } from '@storefront/core/rules/refusal';
import type { StoreTx } from '../../store/storeWriter';
import { loadOrder, withShortages } from './queries';
import { saveOrder } from './saveOrder';

export function requireVersion(order: ShopOrder, version: number | undefined): void {
  if (version !== undefined && version !== order.version) throw conflict('order_changed', 'This order has changed since you last saw it.');
}

/** A seller's action: loads the order, checks its version, applies one step of the rules and saves the result. */
export async function changeOrder(
  tx: StoreTx,
  id: string,
  version: number | undefined,
  step: (order: ShopOrder) => ShopOrder | Promise<ShopOrder>
): Promise<ShopOrder> {
  const order = await loadOrder(tx, id);
  requireVersion(order, version);
  return withShortages(tx, await saveOrder(tx, order, await step(order)));
}
