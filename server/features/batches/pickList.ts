import type { ReplyOf } from '@storefront/core/contract/endpoints';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { ordersIn, toOrder } from '../orders/queries';
import { productsById } from '../products/queries';
import type { StoreScope } from '../../store/storeWriter';

type PickList = ReplyOf<'GET /stores/:id/pick-list'>;

export async function readPickList(scope: StoreScope): Promise<PickList> {
  const orders = (await ordersIn(scope, 'accepted').orderBy('position').execute()).map(toOrder);
  const needs = new Map<string, PickList['items'][number]['orders']>();
  for (const { id, number, lines } of orders) {
    for (const line of lines) {
      const qty = remainingQty(line);
      if (!line.productId || qty === 0) continue;
      const wanting = needs.get(line.productId) ?? [];
      const last = wanting.at(-1);
      if (last?.id === id) last.qty += qty;
      else wanting.push({ id, number, qty });
      needs.set(line.productId, wanting);
    }
  }
  const products = await productsById(scope, [...needs.keys()]);
  const items = [...products.values()].map(({ id, name, sku }) => {
    const wanting = needs.get(id) ?? [];
    return { productId: id, name, sku, qty: sumOf(wanting, order => order.qty), orders: wanting };
  });
  return { orderCount: orders.length, items: items.sort((a, b) => a.name.localeCompare(b.name)) };
}
