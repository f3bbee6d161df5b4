import type { Page } from '@storefront/core/contract/common';
import type { BodyOf, ReplyOf } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import { confirmForLater } from '@storefront/core/rules/orders/laterDay';
import { acceptOrder, markReady } from '@storefront/core/rules/orders/orderSteps';
import { undoStep } from '@storefront/core/rules/orders/undo';
import { missing, onlyRefusal, Refusal } from '@storefront/core/rules/refusal';
import { pageThrough } from '../../db/lists';
import { requireVersion } from '../orders/changeOrder';
import { dueIn, dueSpan } from '../orders/dueOrders';
import { loadOrder, ordersIn, visibleOrderIds, withShortages } from '../orders/queries';
import { saveOrder } from '../orders/saveOrder';
import { stockFor } from '../products/queries';
import { loadStore } from '../stores/queries';
import type { StoreTx } from '../../store/storeWriter';

type Batch = BodyOf<'POST /stores/:id/orders/batch'>;
type Outcome = ReplyOf<'POST /stores/:id/orders/batch'>;

async function oldestFirst(tx: StoreTx, { action, orders, day, cursor }: Batch): Promise<Page<string>> {
  if (!orders) {
    const waiting = dueIn(ordersIn(tx, action === 'accept' ? 'new' : 'accepted'), await dueSpan(tx, day, tx.now));
    const rows = waiting.clearSelect().select(['id', 'position']);
    return pageThrough(rows, ['position', 'asc'], { cursor, limit: LIMITS.bulkOrders }, row => row.id);
  }
  const ids = [...new Set(orders.map(order => order.id))];
  const items = await visibleOrderIds(tx, ids);
  if (items.length < ids.length) throw missing('order');
  return { items, nextCursor: null };
}

/** Yields the orders that are done. Given those of a try that was cut short, it does not take them a second time. */
export async function* runBatch(tx: StoreTx, batch: Batch, doneEarlier: string[] = []): AsyncGenerator<string[], Outcome> {
  const { items, nextCursor } = await oldestFirst(tx, batch);
  const versions = new Map(batch.orders?.map(({ id, version }) => [id, version]));
  const outcome: Outcome = { done: [], heldBack: [], nextCursor };
  const doneIds = new Set(doneEarlier);

  // The rules refuse before anything is written, so a held-back order leaves nothing to undo.
  async function decide(order: ShopOrder): Promise<ShopOrder> {
    requireVersion(order, versions.get(order.id));
    if (batch.action === 'undo') return undoStep(order, tx);
    if (batch.action === 'schedule') return confirmForLater(order, {}, (await loadStore(tx)).timeZone, tx);
    return batch.action === 'accept' ? acceptOrder(order, {}, await stockFor(tx, order.lines), tx) : markReady(order, tx);
  }

  for (const id of new Set([...doneEarlier, ...items])) {
    const order = await loadOrder(tx, id);
    const decision = doneIds.has(id) ? order : await decide(order).catch(onlyRefusal);
    if (decision instanceof Refusal) outcome.heldBack.push({ order, refusal: decision.body });
    else {
      outcome.done.push(doneIds.has(id) ? order : await saveOrder(tx, order, decision));
      doneIds.add(id);
    }
    yield [...doneIds];
  }
  // Last, because each order of the batch may change the stock that the others can have.
  for (const order of [...outcome.done, ...outcome.heldBack.map(held => held.order)]) {
    Object.assign(order, await withShortages(tx, order));
    yield [...doneIds];
  }
  return outcome;
}
