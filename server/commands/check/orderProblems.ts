import type { OrderStatus, ShopOrder, TimelineEntry } from '@storefront/core/contract/orderRecord';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { heldQty, isClosed, remainingQty, standingEntries, wasLastPosted } from '@storefront/core/rules/orders/orderFacts';
import { keptIn, keptTotal, remainingValue, TENDERS, withMoney } from '@storefront/core/rules/orders/orderMoney';
import { subtotalOf } from '@storefront/core/rules/money/pricing';
import { addedTax, grossOf, lessTaxes } from '@storefront/core/rules/money/tax';
import { taxesOfLines } from '@storefront/core/rules/orders/orderTaxes';
import { TRANSITIONS, type OrderStep } from '@storefront/core/rules/orders/transitions';
import { STATUS_BEFORE } from '@storefront/core/rules/orders/undo';

/** Timeline entries that are not listed here leave the status as it is. */
const STEP_OF_ENTRY: Partial<Record<TimelineEntry['type'], OrderStep>> = {
  accepted: 'accept',
  rejected: 'reject',
  ready: 'ready',
  switched_to_pickup: 'switchToPickup',
  delivery_requested: 'requestDelivery',
  posted: 'post',
  parcels_replaced: 'replaceParcels',
  delivery_failed: 'endDelivery',
  delivery_cancelled: 'endDelivery',
  fulfilled: 'fulfil',
  cancelled: 'cancel',
  cancelled_by_buyer: 'cancelAsBuyer',
  edited: 'edit',
  payment_corrected: 'correctPayment',
  amount_refunded: 'refundAmount',
  items_refunded: 'refundSome',
  refunded: 'refundAll',
};

function statusAfterEntry(before: OrderStatus | undefined, { type, step: undone }: TimelineEntry): OrderStatus | undefined {
  if (!before) return type === 'placed' ? 'new' : type === 'sold' ? 'fulfilled' : undefined;
  if (type === 'undone') return undone && (undone === 'scheduled' ? 'new' : undone) === before ? STATUS_BEFORE[undone] : undefined;
  const step = STEP_OF_ENTRY[type];
  if (!step) return before;
  const { from, to = before } = TRANSITIONS[step];
  return from.includes(before) ? to : undefined;
}

function* timelineProblems(order: ShopOrder): Generator<string> {
  const { status, fulfilledAt, parcels } = order;
  const timeline = standingEntries(order);
  let reached: OrderStatus | undefined;
  for (const entry of timeline) {
    if (statusAfterEntry(reached, entry) !== entry.status) yield `its timeline goes from ${reached} to ${entry.status} by "${entry.type}"`;
    reached = entry.status;
  }
  if (reached !== status) yield `it is ${status}, but its timeline leads to ${reached}`;
  const wasFulfilled = timeline.findLast(entry => entry.status !== 'refunded')?.status === 'fulfilled';
  if (wasFulfilled !== (fulfilledAt !== null)) yield 'its timeline and `fulfilledAt` disagree';
  if ((wasFulfilled && wasLastPosted(order)) !== parcels.length > 0) yield 'its timeline and its parcels disagree';
}

function* unitProblems(order: ShopOrder): Generator<string> {
  const refunded = new Map<string, number>();
  for (const { lineId, qty } of order.refunds.flatMap(refund => refund.lines)) refunded.set(lineId, (refunded.get(lineId) ?? 0) + qty);
  for (const line of order.lines) {
    const most = order.status === 'new' || isClosed(order) || !line.productId || line.madeToOrder ? 0 : remainingQty(line);
    // A sale at the till takes only the stock that exists, and a count may not find all that an order holds.
    const least = order.channel === 'pos' || order.timeline.some(({ type }) => type === 'stock_missing') ? 0 : most;
    const held = heldQty(line);
    if (held < least || held > most) yield `it is ${order.status} and holds ${held} of "${line.name}" from stock, not ${most}`;
    const inRefunds = refunded.get(line.id) ?? 0;
    if (inRefunds !== line.refundedQty || inRefunds > line.qty) {
      yield `${line.refundedQty} of ${line.qty} "${line.name}" count as refunded, and its refunds name ${inRefunds}`;
    }
  }
}

function* moneyProblems(order: ShopOrder): Generator<string> {
  const { subtotal, discount, taxAdded, giftCardApplied, total, due, lines, refunds, paymentStatus } = order;
  const addsUp = subtotalOf(lines) === subtotal && sumOf(lines, line => line.net) === subtotal - discount;
  if (!addsUp || total !== subtotal - discount + taxAdded - giftCardApplied) yield 'its lines, discount and total do not add up';
  const worth = remainingValue(order);
  if (due < 0 || due + keptTotal(order) !== worth) yield `${due} is due and ${keptTotal(order)} is kept, but it is worth ${worth}`;
  // Only a cancel can keep what was paid.
  const unsettled = order.status === 'cancelled' ? due : worth;
  if (isClosed(order) && unsettled !== 0) yield `it is ${order.status}, but ${unsettled} was never refunded`;
  for (const tender of TENDERS) if (keptIn(order, tender) < 0) yield `${-keptIn(order, tender)} more went back to ${tender} than it paid`;
  for (const { amount, fromDue, toPayment, toGiftCard, to } of refunds) {
    const isSplit = toPayment === to.cash + to.terminal + to.transfer + to.gateway && toGiftCard === to.giftCard;
    if (!isSplit || amount !== fromDue + toPayment + toGiftCard) yield `the parts of its refund of ${amount} do not add up`;
  }
  const derived = withMoney(order);
  for (const tender of TENDERS) {
    if (order.paid[tender] !== derived.paid[tender])
      yield `${order.paid[tender]} counts as paid by ${tender}, but its payments sum to ${derived.paid[tender]}`;
  }
  if (paymentStatus !== derived.paymentStatus) yield `its payment status is ${paymentStatus}, not ${derived.paymentStatus}`;
}

function* taxProblems(order: ShopOrder): Generator<string> {
  const { taxMode, taxAdded, taxes, lines, refunds } = order;
  if (taxAdded !== addedTax(lines, taxMode)) yield `its added tax of ${taxAdded} is not that of its lines`;
  const parts = [{ taxes, amount: remainingValue(order) }, ...refunds];
  for (const part of taxMode === 'none' ? [] : parts) {
    if (sumOf(part.taxes, grossOf) !== part.amount) yield `its bases and taxes do not add up to ${part.amount}`;
    if (part.taxes.some(({ base, tax }) => base < 0 || tax < 0)) yield 'it has a base or a tax below 0';
  }
  const accountedFor = parts.flatMap(part => part.taxes);
  if (lessTaxes(taxesOfLines(order, lines), accountedFor).length > 0) yield 'the tax that it kept and gave back is not that of its lines';
}

/** What is wrong with one order's record, taken alone. */
export const orderProblems = (order: ShopOrder): string[] => [
  ...unitProblems(order),
  ...moneyProblems(order),
  ...taxProblems(order),
  ...timelineProblems(order),
];
