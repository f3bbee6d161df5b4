import fc from 'fast-check';
import { moment, orderOf } from '../../testing/orders';
import { sumOf } from '../money/amounts';
import { heldQty, remainingQty } from './orderFacts';
import { keptTotal } from './orderMoney';
import { acceptOrder, cancelOrder, refundOrder } from './orderSteps';
import { recordPayment } from './paymentSteps';
import { planRefund } from './refunds';

const paid = order => recordPayment(order, { method: 'cash' }, moment);
const percent = value => ({ type: 'percent', value });
const fixed = value => ({ type: 'fixed', value });
const refund = (order, index?, qty = 1, restock = true) =>
  refundOrder(order, index === undefined ? {} : { lines: [{ lineId: order.lines[index].id, qty, restock }] }, moment);
const refundEach = (order, indexes) => indexes.reduce((current, index) => refund(current, index), order);
const splits = order => order.refunds.map(({ fromDue, toPayment, toGiftCard }) => `${fromDue}/${toPayment}/${toGiftCard}`);

// prettier-ignore
test.each([
  ['3 × 100, 100 off', [[3, 100]], { coupon: fixed(100) }, [0, 0, 0], ['0/66/0', '0/67/0', '0/67/0']],
  ['3 × 1000, 100 off', [[3, 1000]], { coupon: fixed(100) }, [0, 0, 0], ['0/966/0', '0/967/0', '0/967/0']],
  ['600 and 400, 10% off', [[1, 600], [1, 400]], { coupon: percent(10) }, [0], ['0/540/0']],
  ['a gift card comes last', [[2, 1000], [1, 500]], { gift: 1000 }, [0, 0, 1], ['0/1000/0', '0/500/500', '0/0/500']],
  ['15% off and a gift card', [[3, 333], [2, 1250]], { coupon: percent(15), gift: 2000 }, [0, 1, undefined], ['0/283/0', '0/692/371', '0/0/1629']],
])('refunds of a paid order, as due/payment/gift card: %s', (_name, lines, terms, picks, expected) => {
  expect(splits(refundEach(paid(orderOf(lines, terms)), picks))).toEqual(expected);
});

test('a refund of an unpaid order lowers what is due first', () => {
  const reduced = refund(orderOf([[4, 350]], { coupon: percent(10), gift: 500 }), 0);
  expect(reduced.due).toBe(445);
  expect(splits(refund(paid(reduced)))).toEqual(['315/0/0', '0/445/500']);
});

test('a line cannot be refunded past its quantity, even when it is named twice', () => {
  const order = orderOf([[2, 100]]);
  const line = { lineId: order.lines[0].id, qty: 2 };
  expect(() => planRefund(order, { lines: [line, line] })).toThrow(expect.objectContaining({ code: 'over_refund' }));
});

test('a sale that took less than it sold returns no more than it took', () => {
  const sold = paid(orderOf([[5, 100]]));
  const order = { ...sold, status: 'fulfilled', lines: [{ ...sold.lines[0], takenQty: 3 }] };
  expect(refund(order).lines[0]).toMatchObject({ restockedQty: 3, writtenOffQty: 0 });
  expect(refund(refund(order, 0, 4, false)).lines[0]).toMatchObject({ restockedQty: 1, writtenOffQty: 2 });
});

test('any series of partial refunds sums to exactly what was paid, tender by tender', () => {
  const line = fc.tuple(fc.integer({ min: 1, max: 100_000 }), fc.oneof(fc.nat(2000), fc.nat(2_000_000)));
  const coupon = fc.option(fc.oneof(fc.integer({ min: 1, max: 100 }).map(percent), fc.maxSafeNat().map(fixed)));
  const step = fc.oneof(
    fc.constantFrom('cash', 'card'),
    fc.tuple(fc.nat(), fc.nat(), fc.boolean()),
    fc.tuple(fc.nat(), fc.nat(3), fc.boolean())
  );
  const property = fc.property(
    fc.array(line, { minLength: 1, maxLength: 5 }),
    coupon,
    fc.nat(),
    fc.array(step),
    (lines, coupon, gift, steps) => {
      const placed = orderOf(lines, { coupon, gift });
      let order = acceptOrder(placed, {}, new Map(placed.lines.map(({ productId, qty }) => [productId, qty])), moment);
      for (const step of steps) {
        if (typeof step === 'string') {
          if (order.due > 0) order = recordPayment(order, { method: step }, moment);
          continue;
        }
        const index = step[0] % lines.length;
        const qty = step[1] % remainingQty(order.lines[index]);
        if (qty > 0) order = refund(order, index, qty, step[2]);
        expect(order.due + keptTotal(order) + sumOf(order.refunds, each => each.amount)).toBe(order.subtotal - order.discount);
      }
      order = cancelOrder(order, {}, moment);
      for (const [tender, amount] of Object.entries(order.paid)) expect(sumOf(order.refunds, each => each.to[tender])).toBe(amount);
      expect(sumOf(order.refunds, each => each.amount)).toBe(order.subtotal - order.discount);
      expect([order.due, sumOf(order.lines, heldQty)]).toEqual([0, 0]);
    }
  );
  fc.assert(property, { seed: 1, numRuns: 400 });
});
