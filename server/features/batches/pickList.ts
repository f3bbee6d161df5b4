import type { ReplyOf } from '@storefront/core/contract/endpoints';
import { compareCategories } from '@storefront/core/rules/catalog/families';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { isConfirmed } from '@storefront/core/rules/orders/laterDay';
import { needsOf, type PickNeed } from '@storefront/core/rules/orders/preparing';
import { dueIn, dueSpan } from '../orders/dueOrders';
import { loadOrder, ordersIn, ordersWith } from '../orders/queries';
import { productsById } from '../products/queries';
import type { StoreScope } from '../../store/storeWriter';
import { mapInSlices } from '../../timeSlices';

type PickList = ReplyOf<'GET /stores/:id/pick-list'>;
type Item = PickList['items'][number];

const PRODUCTS_PER_QUERY = 200;

export async function readPickList(scope: StoreScope, day: string | undefined, now: string): Promise<PickList> {
  const span = await dueSpan(scope, day, now);
  // Orders confirmed for earlier days are read too, since they will take their stock first.
  const waiting = span ? (['new', 'scheduled'] as const).map(tab => dueIn(ordersWith(scope, { tab }), ['', span[1]])) : [];
  const sources = [dueIn(ordersIn(scope, 'accepted'), span), ...waiting];
  const rows = await Promise.all(
    sources.map(source => source.clearSelect().select(['id', 'dueKey']).where('dueKey', 'is not', null).execute())
  );
  const soonestFirst = rows.flat().sort((a, b) => (String(a.dueKey) < String(b.dueKey) ? -1 : 1));

  const needs = new Map<string, PickNeed[]>();
  const neededEarlier = new Map<string, number>();
  let orderCount = 0;
  await mapInSlices(soonestFirst, async ({ id }) => {
    const order = await loadOrder(scope, id);
    if (order.status !== 'accepted' && !isConfirmed(order)) return;
    const isEarlier = span !== undefined && order.dueAt < span[0];
    if (!isEarlier) orderCount++;
    for (const [productId, need] of needsOf(order)) {
      if (isEarlier) neededEarlier.set(productId, (neededEarlier.get(productId) ?? 0) + need.qty);
      else if (needs.has(productId)) needs.get(productId)?.push(need);
      else needs.set(productId, [need]);
    }
  });

  const ids = [...needs.keys()];
  const batches: string[][] = [];
  while (ids.length > 0) batches.push(ids.splice(0, PRODUCTS_PER_QUERY));
  const products = await mapInSlices(batches, async batch => [...(await productsById(scope, batch)).values()]);
  const items = products.flat().map(({ id, name, sku, category, stock, madeToOrder }): Item => {
    const orders = needs.get(id) ?? [];
    const [qty, toTake] = [sumOf(orders, need => need.qty), sumOf(orders, need => (need.confirmed ? need.qty : 0))];
    const free = madeToOrder ? 0 : Math.max(0, stock - (neededEarlier.get(id) ?? 0));
    return {
      productId: id,
      name,
      sku,
      category,
      qty,
      inStock: madeToOrder ? null : qty - toTake + free,
      missing: Math.max(0, toTake - free),
      orders,
    };
  });
  return { orderCount, items: items.sort((a, b) => compareCategories(a, b) || a.name.localeCompare(b.name)) };
}
