import fc from 'fast-check';
import { remainingQty } from '../rules/orders/orderFacts';
import { keptTotal, remainingValue } from '../rules/orders/orderMoney';
import { acceptOrder, cancelOrder, editOrder, fulfilOrder, markReady, refundOrder } from '../rules/orders/orderSteps';
import { recordPayment } from '../rules/orders/paymentSteps';
import { undoStep } from '../rules/orders/undo';
import { Refusal } from '../rules/refusal';
import { moment, orderOf } from './orders';

/** Each rate's id is its place in the list. */
export const taxOf = (mode, ...percents) => ({
  mode,
  rates: percents.map((percent, index) => ({ id: String(index), name: `Rate ${percent}`, percent })),
});

export const PLENTY = new Map(Array.from({ length: 5 }, (_, index) => [`product-${index}`, Infinity]));

// Prices of a few minor units are where rounding bites.
const price = fc.oneof(fc.nat(12), fc.nat(3000), fc.nat(10 ** 9));
const item = fc.record({ qty: fc.integer({ min: 1, max: 12 }), unitPrice: price, taxRateId: fc.constantFrom(null, '1', '2') });
const percents = fc.array(fc.constantFrom(0, 0.0001, 5.5, 8.875, 10, 20, 100), { minLength: 3, maxLength: 3 });
const picks = fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 1, maxLength: 3 });
const coupon = fc.oneof(
  fc.constant(null),
  fc.record({ type: fc.constant('percent'), value: fc.integer({ min: 1, max: 100 }) }),
  fc.record({ type: fc.constant('fixed'), value: price })
);

function unitsFrom(order, chosen) {
  const left = order.lines.filter(line => remainingQty(line) > 0);
  return chosen.flatMap(([which, count]) => {
    const line = left[which % left.length];
    return line ? { lineId: line.id, qty: 1 + (count % remainingQty(line)) } : [];
  });
}

const upTo = (most: number, seed: number) => 1 + (seed % Math.max(1, most));
const draftOf = ([fields, isCharge]) => ({ productId: isCharge ? null : 'product-0', serviceId: null, name: 'Added', ...fields });
const forward = order =>
  order.status === 'new'
    ? acceptOrder(order, {}, PLENTY, moment)
    : order.status === 'accepted'
      ? markReady(order, moment)
      : fulfilOrder(order, 'cash', moment);

const edit = fc
  .tuple(fc.array(fc.tuple(item, fc.constantFrom(false, false, true)), { maxLength: 3 }), fc.oneof(picks, fc.constant([])), percents)
  .map(([items, chosen, today]) => order => {
    return editOrder(order, { add: items.map(draftOf), remove: unitsFrom(order, chosen), tax: taxOf('added', ...today) }, PLENTY, moment);
  });

const step = fc.oneof(
  { weight: 3, arbitrary: edit },
  { weight: 3, arbitrary: fc.constant(forward) },
  fc.constant(order => undoStep(order, moment)),
  fc.nat().map(seed => order => recordPayment(order, { method: 'card', amount: upTo(order.due, seed) }, moment)),
  fc.nat().map(seed => order => refundOrder(order, { amount: upTo(remainingValue(order), seed) }, moment)),
  { weight: 2, arbitrary: picks.map(chosen => order => refundOrder(order, { lines: unitsFrom(order, chosen) }, moment)) }
);

/** Each version of a random order, from placed to closed. Rates change between its edits, and refused steps are skipped. */
export const orderLife = fc
  .record({
    items: fc.array(item, { minLength: 1, maxLength: 5 }),
    mode: fc.constantFrom('none', 'included', 'included', 'added', 'added'),
    steps: fc.array(step, { maxLength: 16, size: 'max' }),
    keep: fc.oneof(fc.constant(0), fc.constant(0), fc.nat()),
    ...{ percents, coupon, gift: price, fee: fc.constantFrom(0, 399) },
  })
  .map(({ items, mode, percents: placedAt, steps, keep, ...terms }) => {
    const lines = items.map(({ qty, unitPrice, taxRateId }) => [qty, unitPrice, undefined, { taxRateId }]);
    const versions = [orderOf(lines, { ...terms, tax: taxOf(mode, ...placedAt) })];
    const close = order =>
      order.fulfilledAt ? refundOrder(order, {}, moment) : cancelOrder(order, { keep: keep % (keptTotal(order) + 1) }, moment);
    for (const take of [...steps, close]) {
      try {
        versions.push(take(versions.at(-1)));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }
    return versions;
  });
