// The steps between accepting an order and handing it over that leave its status alone.
import type { ReplyOf } from '../../contract/endpoints';
import type { ShopOrder } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { conflict, invalid } from '../refusal';
import { changed, type Moment } from './orderChange';
import { remainingQty } from './orderFacts';
import { itemsOf, type OrderItem } from './orderItems';
import { recentReminder, requireComingTime } from './orderTimes';
import { statusAfter } from './transitions';

export function promiseTime(order: ShopOrder, { readyBy }: { readyBy: string }, moment: Moment): ShopOrder {
  const status = statusAfter(order, 'setTime');
  requireComingTime('readyBy', readyBy, moment.now);
  return changed(order, { status, readyBy }, { type: 'time_promised', readyBy }, moment);
}

export function remindBuyer(order: ShopOrder, moment: Moment): ShopOrder {
  const status = statusAfter(order, 'remind');
  if (recentReminder(order, moment.now)) throw conflict('wrong_status', 'The buyer has been reminded in the last 12 hours.');
  return changed(order, { status }, { type: 'reminded' }, moment);
}

export function packLines(order: ShopOrder, { lineIds, packed }: { lineIds: string[]; packed: boolean }): ShopOrder {
  const known = new Set(order.lines.map(line => line.id));
  if (!lineIds.every(id => known.has(id))) throw invalid('unknown_line', 'That line is not on this order.');
  const [named, before] = [new Set(lineIds), new Set(order.packedLineIds)];
  const packedLineIds = [...known].filter(id => (named.has(id) ? packed : before.has(id)));
  return { ...order, status: statusAfter(order, 'pack'), packedLineIds, packingVersion: order.packingVersion + 1 };
}

/** Units that are added after an item was ticked are not packed yet. */
export const packedQty = ({ parts }: OrderItem, { packedLineIds }: ShopOrder): number =>
  sumOf(parts, line => (packedLineIds.includes(line.id) ? remainingQty(line) : 0));

/** How many of the products that are left have been ticked. A charge is on no pick list, so it holds nothing up. */
export function packingOf(order: ShopOrder): { packed: number; all: number } {
  const left = itemsOf(order).filter(item => item.productId !== null && remainingQty(item) > 0);
  return { packed: left.filter(item => packedQty(item, order) === remainingQty(item)).length, all: left.length };
}

export type PickNeed = ReplyOf<'GET /stores/:id/pick-list'>['items'][number]['orders'][number];

/** An order's rows on a pick list, by product. */
export function needsOf({ id, number, customer, note, status, lines, packedLineIds }: ShopOrder): Map<string, PickNeed> {
  const about = { id, number, customerName: customer?.name ?? null, note, confirmed: status === 'new' };
  // An accept that was undone leaves its ticks behind.
  const ticked = new Set(about.confirmed ? [] : packedLineIds);
  const needs = new Map<string, PickNeed>();
  for (const line of lines) {
    const qty = remainingQty(line);
    if (!line.productId || qty === 0) continue;
    const need: PickNeed = needs.get(line.productId) ?? { ...about, qty: 0, packedQty: 0, packed: false, lineIds: [], lineNotes: [] };
    need.qty += qty;
    need.packedQty += ticked.has(line.id) ? qty : 0;
    need.packed = need.packedQty === need.qty;
    need.lineIds.push(line.id);
    if (line.note) need.lineNotes.push({ qty, note: line.note });
    needs.set(line.productId, need);
  }
  return needs;
}
