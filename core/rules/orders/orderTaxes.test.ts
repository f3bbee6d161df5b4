import fc from 'fast-check';
import { orderLife, PLENTY, taxOf } from '../../testing/orderLives';
import { moment, orderOf } from '../../testing/orders';
import { sumOf } from '../money/amounts';
import { isGoods } from '../money/pricing';
import { grossOf, lessTaxes, sumTaxes } from '../money/tax';
import { planEdit } from './edits';
import { isClosed, remainingQty } from './orderFacts';
import { remainingValue } from './orderMoney';
import { cancelOrder, editOrder, refundOrder } from './orderSteps';
import { taxChangeOf } from './orderTaxes';
import { recordPayment } from './paymentSteps';

const paid = order => recordPayment(order, { method: 'cash' }, moment);
const one = (order, index = 0) => [{ lineId: order.lines[index].id, qty: 1 }];
const SECOND = { taxRateId: '1' };
const figures = taxes => taxes.map(({ percent, base, tax }) => [percent, base, tax]);
const mixed = () =>
  paid(
    orderOf(
      [
        [1, 1200],
        [1, 800, undefined, SECOND],
      ],
      { tax: taxOf('included', 20, 0), coupon: { type: 'percent', value: 10 } }
    )
  );

test('three lines of 105 at 10% are rounded once', () => {
  const order = orderOf(Array(3).fill([1, 105]), { tax: taxOf('added', 10) });
  expect(order).toMatchObject({ taxAdded: 32, total: 347, due: 347, taxes: [{ name: 'Rate 10', percent: 10, base: 315, tax: 32 }] });
  expect(order.lines.map(line => line.tax)).toEqual([11, 11, 10]);
});

test('3 × 333 at 8.875% goes back one at a time', () => {
  let order = paid(orderOf([[3, 333]], { tax: taxOf('added', 8.875) }));
  expect(order).toMatchObject({ taxAdded: 89, total: 1088 });
  for (let unit = 0; unit < 3; unit++) order = refundOrder(order, { lines: one(order) }, moment);
  expect(order.refunds.map(refund => refund.amount)).toEqual([362, 363, 363]);
  expect(order.taxes).toEqual([]);
});

test('a gift card lowers no tax', () => {
  expect(orderOf([[1, 2000]], { tax: taxOf('added', 10), gift: 500 })).toMatchObject({ taxAdded: 200, total: 1700 });
  expect(orderOf([[1, 2000]], { tax: taxOf('added', 10), gift: 5000 })).toMatchObject({ giftCardApplied: 2200, total: 0 });
});

test('an amount, or what a cancel gives back, carries included tax in proportion', () => {
  const order = mixed();
  expect([order.total, order.taxAdded, ...figures(order.taxes)]).toEqual([1800, 0, [20, 900, 180], [0, 720, 0]]);
  for (const after of [refundOrder(order, { amount: 450 }, moment), cancelOrder(order, { keep: 1350 }, moment)]) {
    expect(figures(after.refunds[0].taxes).flat()).toEqual([20, 225, 45, 0, 180, 0]);
  }
});

test('units that are worth more than is left at their percent take it all, and the rest as an amount does', () => {
  const lowered = refundOrder(mixed(), { amount: 450 }, moment);
  const { refunds, taxes } = refundOrder(lowered, { lines: one(lowered) }, moment);
  expect([refunds[1].amount, ...figures(refunds[1].taxes)]).toEqual([1080, [20, 675, 135], [0, 270, 0]]);
  expect(figures(taxes)).toEqual([[0, 270, 0]]);
});

test("an added line takes today's rate under the order's own mode", () => {
  const add = [{ productId: 'product-1', serviceId: null, name: 'Rye', unitPrice: 1000, qty: 1 }];
  const edited = tax => editOrder(orderOf([[1, 1000]], { tax }), { add, tax: taxOf('included', 25) }, PLENTY, moment);
  expect(edited(taxOf('added', 10))).toMatchObject({ taxAdded: 350, due: 2350, lines: [{ taxPercent: 10 }, { taxPercent: 25 }] });
  expect(edited(taxOf('none'))).toMatchObject({ taxes: [], due: 2000, lines: [{ tax: 0 }, { taxPercent: 0, tax: 0 }] });
});

test('an exempt buyer pays no added tax, and the same price where it is included', () => {
  const exempt = mode => orderOf([[1, 1200]], { tax: { ...taxOf(mode, 20), isExempt: true } });
  expect(exempt('added')).toMatchObject({ total: 1200, taxes: [{ percent: 0, base: 1200, tax: 0 }] });
  expect(exempt('included')).toMatchObject({ total: 1200, taxes: [{ percent: 20, base: 1000, tax: 200 }] });
});

test('through any edits, refunds, exchanges and undo, what is kept and what went back is exactly the tax that was charged', () => {
  const property = fc.property(orderLife, versions => {
    const last = versions.at(-1);
    expect(isClosed(last)).toBe(true);
    const parts = [...versions.map(order => ({ taxes: order.taxes, amount: remainingValue(order) })), ...last.refunds];
    expect(parts.map(({ taxes }) => sumOf(taxes, grossOf))).toEqual(parts.map(({ amount }) => (last.taxMode === 'none' ? 0 : amount)));
    expect(parts.flatMap(({ taxes }) => taxes).filter(({ name, base, tax }) => base < 0 || tax < 0 || !name)).toEqual([]);

    const accounted = [...last.taxes, ...last.refunds.flatMap(refund => refund.taxes)];
    for (const percent of new Set(last.lines.map(line => line.taxPercent))) {
      const charged = sumOf(last.lines, line => (line.taxPercent === percent ? line.tax : 0));
      expect(sumOf(accounted, row => (row.percent === percent ? row.tax : 0))).toBe(charged);
    }
    const changes = last.timeline.flatMap(entry => taxChangeOf(last, entry));
    expect(figures(sumTaxes([...versions[0].taxes, ...changes]))).toEqual(figures(last.taxes));
  });
  fc.assert(property, { seed: 1, numRuns: 600 });
});

test('a swap at the same prices and percents moves no money, whatever came before', () => {
  const property = fc.property(orderLife, fc.nat(), (versions, seed) => {
    const order = versions.at(-2);
    const goods = order.lines.filter(line => isGoods(line) && remainingQty(line) > 0);
    const remove = goods.map(line => ({ lineId: line.id, qty: 1 + (seed % remainingQty(line)) }));
    const add = goods.map((line, index) => ({ ...line, qty: remove[index].qty })).reverse();
    const { grown, refund, due } = planEdit(order, { add, remove, tax: taxOf('none') });
    expect([due, remainingValue(grown) - refund.amount]).toEqual([order.due, remainingValue(order)]);
    if (order.taxMode === 'added') expect(lessTaxes(grown.taxes, refund.taxes)).toEqual(order.taxes);
  });
  fc.assert(property, { seed: 2, numRuns: 300 });
});
