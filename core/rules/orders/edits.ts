import type { OrderLine, ShopOrder } from '../../contract/orderRecord';
import type { TaxMode } from '../../contract/tax';
import { sumOf } from '../money/amounts';
import { goodsSubtotal, isGoods, passesAmountLimit, priceLines, spreadDiscount, subtotalOf, type DraftLine } from '../money/pricing';
import { addedTax, NO_TAX, percentFor, sumTaxes, taxOn, type TaxTerms } from '../money/tax';
import { LIMITS } from '../limits';
import { conflict, invalidField } from '../refusal';
import { openLine } from './newOrder';
import { changed, type Moment } from './orderChange';
import { remainingQty } from './orderFacts';
import { withMoney } from './orderMoney';
import { lacksGoods, planRefund, unitsOf, withRefund, type RefundChoice, type RefundPlan } from './refunds';
import { takeStock, type StockLevels } from './shortages';

/** Added lines take the rates of `tax`, which are today's, under the order's own mode. */
export type LineChanges = { remove?: RefundChoice['lines'] } & (
  { add: readonly DraftLine[]; tax: TaxTerms } | { add?: never; tax?: never }
);

export interface EditPlan {
  /** The new lines, each with its `net` and `tax`. */
  added: OrderLine[];
  /** The order with those lines, before any unit is removed. */
  grown: ShopOrder;
  /** What the removed units take off what is due or send back, and what they do to stock. Null if none is removed. */
  refund: RefundPlan | null;
  /** What is due afterwards. */
  due: number;
  /** No unit would be left, or only charges on an order that is not fulfilled. */
  leavesNothing: boolean;
}

const discountIn = (lines: readonly OrderLine[]): number => subtotalOf(lines) - sumOf(lines, line => line.net);

/** The units that an edit removes, as one line for each line that loses any. */
function removedUnits(order: ShopOrder, remove: LineChanges['remove'] = []): OrderLine[] {
  const { linesAfter } = planRefund(order, { lines: remove });
  return order.lines
    .map((line, index) => unitsOf(line, (linesAfter[index] ?? line).refundedQty - line.refundedQty))
    .filter(({ qty }) => qty > 0);
}

/** Added goods inherit the discount of the removed goods, so a swap at the same price moves no money. The coupon decides the rest. */
function discountOnAdded(order: ShopOrder, add: readonly DraftLine[], removed: readonly OrderLine[]): number {
  const [full, out] = [goodsSubtotal(add), goodsSubtotal(removed)];
  const inherited = discountIn(removed.filter(isGoods));
  if (order.couponPercent > 0) return Math.max(0, Math.min(full, inherited + Math.floor((order.couponPercent * (full - out)) / 100)));

  // A fixed discount belongs to the order, so added goods get the part of it that no remaining unit carries.
  const addedIds = new Set(order.timeline.flatMap(entry => entry.lineIds ?? []));
  const atPlacement = discountIn(order.lines.filter(line => !addedIds.has(line.id)));
  const carried = discountIn(order.lines.map(line => unitsOf(line, remainingQty(line)))) - discountIn(removed);
  return Math.max(0, Math.min(full, atPlacement - carried, inherited + Math.max(0, full - out)));
}

/** Goods that match the removed ones, one for one, take their discounts, so that no cent moves to another percent. Else null. */
function matchedDiscounts(add: readonly DraftLine[], removed: readonly OrderLine[], terms: TaxTerms): number[] | null {
  const unmatched = removed.filter(isGoods);
  if (terms.mode === 'none' || unmatched.length !== add.filter(isGoods).length) return null;
  const discounts = add.map(line => {
    const [price, percent] = [subtotalOf([line]), percentFor(line, terms)];
    const index = isGoods(line) ? unmatched.findIndex(units => units.taxPercent === percent && subtotalOf([units]) === price) : -1;
    return index < 0 ? 0 : discountIn(unmatched.splice(index, 1));
  });
  return unmatched.length === 0 ? discounts : null;
}

/** Added lines take over the rounding of the units removed at their percent, so a swap at the same price moves no tax. */
function taxOnAdded(net: number, percent: number, removed: readonly OrderLine[], mode: TaxMode): number {
  const out = removed.filter(line => line.taxPercent === percent);
  const [netOut, taxOut] = [sumOf(out, line => line.net), sumOf(out, line => line.tax)];
  // Included tax cannot pass its net even then, since that would make a base below 0.
  if (net === netOut && mode === 'added') return taxOut;
  return Math.max(0, Math.min(net, taxOn(net, percent, mode) + taxOut - taxOn(netOut, percent, mode)));
}

/** What an edit would do to money and stock. The app's preview and the server's action both run this. */
export function planEdit(order: ShopOrder, { add = [], remove = [], tax = NO_TAX }: LineChanges): EditPlan {
  if (order.lines.length + add.length > LIMITS.orderLines) throw invalidField('add', `An order holds ${LIMITS.orderLines} lines at most.`);
  const terms = { ...tax, mode: order.taxMode };
  const removed = removedUnits(order, remove);
  const discounts = matchedDiscounts(add, removed, terms) ?? spreadDiscount(add, discountOnAdded(order, add, removed));
  const priced = priceLines(add, discounts, terms, (net, percent) => taxOnAdded(net, percent, removed, terms.mode));
  // The ids follow from the lines' places, so a preview and a refusal name the same lines as the saved edit.
  const added = priced.lines.map((line, index) => openLine(line, `${order.id}-${order.lines.length + index + 1}`));

  const subtotal = order.subtotal + subtotalOf(added);
  const discount = order.discount + discountIn(added);
  const taxAdded = order.taxAdded + addedTax(added, terms.mode);
  const totals = { subtotal, discount, taxAdded, total: subtotal - discount + taxAdded - order.giftCardApplied };
  if (passesAmountLimit(totals)) throw invalidField('add', `An order cannot come to more than ${LIMITS.amount} minor units.`);
  const grown = withMoney(order, { ...totals, lines: [...order.lines, ...added], taxes: sumTaxes([...order.taxes, ...priced.taxes]) });
  const refund = remove.length > 0 ? planRefund(grown, { lines: remove }) : null;
  const leavesNothing = refund !== null && (refund.takesAll || lacksGoods(order, refund.linesAfter));
  return { added, grown, refund, due: grown.due - (refund?.fromDue ?? 0), leavesNothing };
}

/** Adds and removes units as one entry of the timeline. It takes no stock. */
export function withLinesChanged(order: ShopOrder, changes: LineChanges, moment: Moment): ShopOrder {
  const { added, grown, refund, leavesNothing } = planEdit(order, changes);
  if (leavesNothing) throw conflict('nothing_left', 'That would remove every item. Reject, cancel or refund the order instead.');
  const entry = { type: 'edited', lineIds: added.map(line => line.id), added: grown.total - order.total } as const;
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
