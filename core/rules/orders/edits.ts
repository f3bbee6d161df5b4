import type { OrderLine, ShopOrder } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { subtotalOf } from '../money/pricing';
import { LIMITS } from '../limits';
import { conflict, invalidField } from '../refusal';
import { openLines, type DraftLine } from './newOrder';
import { changed, type Moment } from './orderChange';
import { withMoney } from './orderMoney';
import { planRefund, withRefund, type RefundChoice, type RefundPlan } from './refunds';
import { takeStock, type StockLevels } from './shortages';

export interface LineChanges {
  add?: readonly DraftLine[];
  remove?: RefundChoice['lines'];
}

export interface EditPlan {
  /** The new lines, each with its `net`. */
  added: OrderLine[];
  /** The order with those lines, before any unit is removed. */
  grown: ShopOrder;
  /** What the removed units take off what is due or send back, and what they do to stock. Null if none is removed. */
  refund: RefundPlan | null;
  /** What is due afterwards. */
  due: number;
  leavesNothing: boolean;
}

/** Added lines inherit the discount of the removed units, so a swap at the same price moves no money. The rest gets the coupon's percent. */
function discountOnAdded(order: ShopOrder, { add = [], remove = [] }: LineChanges): number {
  const prices = new Map(order.lines.map(line => [line.id, line.unitPrice]));
  const removed = planRefund(order, { lines: remove }).lines;
  const out = sumOf(removed, ({ lineId, qty }) => qty * (prices.get(lineId) ?? 0));
  const inherited = out - sumOf(removed, line => line.amount);
  const full = subtotalOf(add);
  return Math.max(0, Math.min(full, inherited + Math.floor((order.couponPercent * (full - out)) / 100)));
}

/** What an edit would do to money and stock. The app's preview and the server's action both run this. */
export function planEdit(order: ShopOrder, changes: LineChanges): EditPlan {
  const { add = [], remove = [] } = changes;
  const subtotal = order.subtotal + subtotalOf(add);
  if (order.lines.length + add.length > LIMITS.orderLines) throw invalidField('add', `An order holds ${LIMITS.orderLines} lines at most.`);
  if (subtotal > LIMITS.amount) throw invalidField('add', `The subtotal cannot pass ${LIMITS.amount} minor units.`);

  const addedDiscount = discountOnAdded(order, changes);
  // The ids follow from the lines' places, so a preview and a refusal name the same lines as the saved edit.
  const added = openLines(add, addedDiscount, index => `${order.id}-${order.lines.length + index + 1}`);
  const discount = order.discount + addedDiscount;
  const total = subtotal - discount - order.giftCardApplied;
  const grown = withMoney({ ...order, lines: [...order.lines, ...added], subtotal, discount, total });
  const refund = remove.length > 0 ? planRefund(grown, { lines: remove }) : null;
  return { added, grown, refund, due: grown.due - (refund?.fromDue ?? 0), leavesNothing: refund?.takesAll ?? false };
}

/** Adds and removes units as one entry of the timeline. It takes no stock. */
export function withLinesChanged(order: ShopOrder, changes: LineChanges, moment: Moment): ShopOrder {
  const { added, grown, refund, leavesNothing } = planEdit(order, changes);
  if (leavesNothing) throw conflict('nothing_left', 'That would remove every item. Reject, cancel or refund the order instead.');
  const entry = { type: 'edited', lineIds: added.map(line => line.id), added: sumOf(added, line => line.net) } as const;
  return refund ? withRefund(grown, refund, order.status, entry, moment) : changed(grown, {}, entry, moment);
}

/** An order that holds stock gives back its removed units first, and then takes those that were added. */
export function withAddedTaken(before: ShopOrder, after: ShopOrder, stock: StockLevels): ShopOrder {
  const linesBefore = new Map(before.lines.map(line => [line.id, line]));
  const levels = new Map(stock);
  for (const { id, productId, restockedQty } of after.lines) {
    const back = restockedQty - (linesBefore.get(id)?.restockedQty ?? 0);
    if (productId) levels.set(productId, (levels.get(productId) ?? 0) + back);
  }
  const kept = after.lines.filter(line => linesBefore.has(line.id));
  return { ...after, lines: [...kept, ...takeStock(after.lines.slice(kept.length), levels)] };
}
