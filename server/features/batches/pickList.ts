import type { ReplyOf } from '@storefront/core/contract/endpoints';
import { compareCategories } from '@storefront/core/rules/catalog/families';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { dueIn, dueSpan } from '../orders/dueOrders';
import { loadOrder, ordersIn } from '../orders/queries';
import { productsById } from '../products/queries';
import type { StoreScope } from '../../store/storeWriter';
import { mapInTurns } from '../../turns';

type PickList = ReplyOf<'GET /stores/:id/pick-list'>;

export async function readPickList(scope: StoreScope, day: string | undefined, now: string): Promise<PickList> {
  const rows = dueIn(ordersIn(scope, 'accepted'), await dueSpan(scope, day, now));
  const orders = await rows.clearSelect().select('id').where('dueKey', 'is not', null).orderBy('dueKey').execute();
  const needs = new Map<string, PickList['items'][number]['orders']>();
  await mapInTurns(orders, async ({ id }) => {
    const { number, customer, note, lines, packedLineIds } = await loadOrder(scope, id);
    const ticked = new Set(packedLineIds);
    for (const line of lines) {
      const qty = remainingQty(line);
      if (!line.productId || qty === 0) continue;
      const wanting = needs.get(line.productId) ?? [];
      const last = wanting.at(-1);
      const need = last?.id === id ? last : { id, number, customerName: customer?.name ?? null, note, qty: 0, packed: true, lineIds: [] };
      need.qty += qty;
      need.packed &&= ticked.has(line.id);
      need.lineIds.push(line.id);
      if (need !== last) wanting.push(need);
      needs.set(line.productId, wanting);
    }
  });
  const products = await productsById(scope, [...needs.keys()]);
  const items = [...products.values()].map(({ id, name, sku, category }) => {
    const wanting = needs.get(id) ?? [];
    return { productId: id, name, sku, category, qty: sumOf(wanting, order => order.qty), orders: wanting };
  });
  return { orderCount: orders.length, items: items.sort((a, b) => compareCategories(a, b) || a.name.localeCompare(b.name)) };
}
