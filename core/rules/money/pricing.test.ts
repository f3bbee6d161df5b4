import { couponProblem, priceCart, unitPriceFor } from './pricing';
import { NO_TAX } from './tax';

const goods = (...prices) => prices.map(unitPrice => ({ productId: 'product', unitPrice, qty: 1 }));
const charge = unitPrice => ({ productId: null, serviceId: null, unitPrice, qty: 1 });
const price = (lines, type, value, more = {}) => priceCart({ lines, tax: NO_TAX, coupon: { type, value }, ...more });

test('a percent rounds down, a fixed discount stops at the subtotal, and a gift card takes what is left', () => {
  expect(price(goods(999), 'percent', 15)).toMatchObject({ subtotal: 999, discount: 149, giftCardApplied: 0, total: 850 });
  expect(price(goods(500), 'fixed', 800, { giftBalance: 100 })).toMatchObject({ discount: 500, giftCardApplied: 0, total: 0 });
  expect(price(goods(9000), 'fixed', 2500, { giftBalance: 6500 })).toMatchObject({ discount: 2500, giftCardApplied: 6500, total: 0 });
});

test('a coupon sees only the goods', () => {
  const lines = [charge(1000), ...goods(600)];
  expect(price(lines, 'percent', 15).lines).toMatchObject([
    { kind: 'charge', net: 1000 },
    { kind: 'product', net: 510 },
  ]);
  expect(price(lines, 'fixed', 800)).toMatchObject({ discount: 600, total: 1000 });
  expect(couponProblem({ active: true, startsAt: '', endsAt: null, maxUses: null, minSubtotal: 601 }, lines, '2027-01-06')).toBe(
    'coupon_minimum'
  );
});

test('a delivery fee is a last line, unless the goods after their discount reach the amount for free delivery', () => {
  const withFee = freeFrom => price(goods(5000), 'percent', 10, { delivery: { fee: 400, freeFrom } });
  expect(withFee(4501)).toMatchObject({ total: 4900, lines: [{ net: 4500 }, { kind: 'delivery', net: 400 }] });
  expect(withFee(null).total).toBe(4900);
  expect(withFee(4500).lines).toHaveLength(1);
});

test.each([
  [{}, null],
  [{ active: false }, 'coupon_inactive'],
  [{ startsAt: '2027-01-07' }, 'coupon_not_started'],
  [{ endsAt: '2027-01-05' }, 'coupon_expired'],
  [{ used: 2 }, 'coupon_used_up'],
  [{ used: 2, maxUses: null }, null],
  [{ minSubtotal: 5001 }, 'coupon_minimum'],
])('a coupon at the edge of every limit, with %j, has the problem %s', (change, problem) => {
  const coupon = { active: true, startsAt: '2027-01-06', endsAt: '2027-01-06', maxUses: 2, used: 1, minSubtotal: 5000, ...change };
  expect(couponProblem(coupon, goods(5000), '2027-01-06')).toBe(problem);
});

test.each([
  ['both', true, 700, 700],
  ['business', true, 0, 0],
  ['both', true, null, 1000],
  ['both', false, 700, 1000],
  ['consumer', true, 700, 1000],
])('audience %s, business buyer %s and wholesale price %s give %s', (audience, isBusiness, wholesalePrice, expected) => {
  expect(unitPriceFor({ price: 1000, wholesalePrice }, audience, { isBusiness })).toBe(expected);
});

test('leftover units of a discount go to the largest remainders, earlier line first', () => {
  const nets = (prices, discount) => price(goods(...prices), 'fixed', discount).lines.map(line => line.net);
  expect(nets([100, 100, 100], 100)).toEqual([66, 67, 67]);
  expect(nets([100, 0, 200], 1)).toEqual([100, 0, 199]);
  expect(nets([333_333_333_333, 666_666_666_667], 999_999_999_999)).toEqual([0, 1]);
});
