import type { ShopOrder } from '../../contract/orderRecord';
import { awaitsDriver, heldQty, unitsByProduct } from '../orders/orderFacts';

/** By product, the units that an order has taken from stock and that are still in the shop. */
export function unitsOnHold(order: ShopOrder | null): Map<string, number> {
  const isInShop = order && (order.status === 'accepted' || order.status === 'ready' || awaitsDriver(order));
  return unitsByProduct(isInShop ? order.lines : [], heldQty);
}

/** The stock that a count of the shelf gives. Held units were taken from stock already, and would be sellable twice. */
export const stockFromCount = (count: number, heldInCount: number | undefined): number => Math.max(0, count - (heldInCount ?? 0));
