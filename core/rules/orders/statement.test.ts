import fc from 'fast-check';
import { orderLife, taxOf } from '../../testing/orderLives';
import { moment, orderOf } from '../../testing/orders';
import { sumOf } from '../money/amounts';
import { isClosed } from './orderFacts';
import { remainingValue } from './orderMoney';
import { cancelOrder, refundOrder } from './orderSteps';
import { statementOf, sumsOfCart } from './statement';

const total = rows => sumOf(rows, row => row.amount);
const rowsOf = order => statementOf(order).rows.map(({ kind, amount }) => `${kind} ${amount}`);

test('an order is stated as it stands, and once it is closed as it was ordered', () => {
  const placed = orderOf([[2, 1000]], { coupon: { type: 'percent', value: 10 }, fee: 500, tax: taxOf('added', 10), gift: 300 });
  const asOrdered = ['goods 2000', 'discount -200', 'delivery 500', 'tax 230'];
  expect(rowsOf(placed)).toEqual(asOrdered);
  const halved = refundOrder(placed, { lines: [{ lineId: placed.lines[0].id, qty: 1 }] }, moment);
  const lowered = refundOrder(halved, { amount: 110 }, moment);
  expect(rowsOf(lowered)).toEqual(['goods 1000', 'discount -100', 'delivery 500', 'lowered -100', 'tax 130']);
  expect(statementOf(lowered)).toMatchObject({ goods: [{ qty: 1, amount: 1000 }], value: 1430, giftCard: 300, total: 1130, due: 1130 });
  expect(rowsOf(cancelOrder(lowered, {}, moment))).toEqual(asOrdered);
});

test('a sale of a charge alone names it, with no subtotal of nothing', () => {
  const order = orderOf([[1, 500, undefined, { productId: null, name: 'Repair' }]]);
  expect(statementOf(order)).toMatchObject({ goods: [], needsRows: true, rows: [{ kind: 'charge', name: 'Repair', amount: 500 }] });
});

test('the rows of any statement add up, and so does its money', () => {
  const property = fc.property(orderLife, versions => {
    expect(statementOf(versions[0])).toMatchObject(sumsOfCart(versions[0]));
    for (const order of versions) {
      const { goods, rows, included, value, giftCard, total: rest, paid, returns, due, kept } = statementOf(order);
      const worth = isClosed(order) ? kept : value;
      const money = total(paid) - total(returns.flatMap(({ parts }) => parts)) + due;
      const wrongSigns = rows.filter(({ kind, amount }) => amount < 0 !== (kind === 'discount' || kind === 'lowered'));
      expect([total(goods), total(rows), giftCard + rest, money, remainingValue(order), wrongSigns]).toEqual([
        total(rows.filter(row => row.kind === 'goods')),
        value,
        value,
        worth,
        worth,
        [],
      ]);
      if (!isClosed(order))
        expect(total([...rows, ...included].filter(row => row.kind === 'tax'))).toBe(sumOf(order.taxes, row => row.tax));
    }
  });
  fc.assert(property, { seed: 3, numRuns: 400 });
});
