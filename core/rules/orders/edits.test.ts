import { PLENTY } from '../../testing/orderLives';
import { moment, orderOf } from '../../testing/orders';
import { NO_TAX } from '../money/tax';
import { remainingValue } from './orderMoney';
import { acceptOrder, editOrder, fulfilOrder, markReady, refundOrder } from './orderSteps';

const product = unitPrice => ({ productId: 'product-1', serviceId: null, name: 'Rye', unitPrice, qty: 1 });
const charge = unitPrice => ({ ...product(unitPrice), productId: null, name: 'Gift wrap' });
const one = (order, index) => [{ lineId: order.lines[index].id, qty: 1 }];
const edit = (order, add, index?) =>
  editOrder(order, { add, tax: NO_TAX, remove: index === undefined ? [] : one(order, index) }, PLENTY, moment);
const NOTHING_LEFT = expect.objectContaining({ code: 'nothing_left' });

test('a charge is never discounted, and inherits no discount', () => {
  const order = orderOf([[2, 1000]], { coupon: { type: 'percent', value: 15 } });
  expect(edit(order, [charge(1000)]).lines[1]).toMatchObject({ kind: 'charge', net: 1000 });
  expect(edit(order, [charge(1000), product(1000)], 0).lines.map(line => line.net)).toEqual([1700, 1000, 850]);
  expect(edit(edit(order, [charge(1000)]), [product(1000)], 1).lines[2].net).toBe(850);
});

test("a fixed coupon's discount belongs to the order", () => {
  const order = orderOf([[1, 1000]], { coupon: { type: 'fixed', value: 500 } });
  const cheap = edit(order, [product(100)], 0);
  expect([cheap, edit(cheap, [product(1000)], 1), edit(cheap, [product(1000)])].map(remainingValue)).toEqual([0, 500, 600]);
  expect(remainingValue(edit(order, [product(1000)]))).toBe(1500);
});

test('only a fulfilled order can be left with nothing but a charge', () => {
  const order = orderOf([[1, 1000]], { fee: 500 });
  const lines = one(order, 0);
  expect(() => acceptOrder(order, { remove: lines }, PLENTY, moment)).toThrow(NOTHING_LEFT);
  expect(() => refundOrder(order, { lines }, moment)).toThrow(NOTHING_LEFT);
  expect(() => edit(order, [charge(100)], 0)).toThrow(NOTHING_LEFT);
  const fulfilled = fulfilOrder(markReady(acceptOrder(order, {}, PLENTY, moment), moment), 'cash', moment);
  expect(refundOrder(fulfilled, { lines }, moment)).toMatchObject({ status: 'fulfilled', refunds: [{ amount: 1000 }] });
});
