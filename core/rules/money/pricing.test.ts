import { couponProblem, netsAfterDiscount, totalsOf, unitPriceFor } from './pricing';

test('a percent rounds down, a fixed discount stops at the subtotal, and a gift card takes what is left', () => {
  expect(totalsOf(999, { type: 'percent', value: 15 })).toEqual({ subtotal: 999, discount: 149, giftCardApplied: 0, total: 850 });
  expect(totalsOf(500, { type: 'fixed', value: 800 }, 100)).toEqual({ subtotal: 500, discount: 500, giftCardApplied: 0, total: 0 });
  expect(totalsOf(9000, { type: 'fixed', value: 2500 }, 6500)).toEqual({ subtotal: 9000, discount: 2500, giftCardApplied: 6500, total: 0 });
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
  expect(couponProblem(coupon, 5000, '2027-01-06')).toBe(problem);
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
  const lines = prices => prices.map(unitPrice => ({ unitPrice, qty: 1 }));
  expect(netsAfterDiscount(lines([100, 100, 100]), 100)).toEqual([66, 67, 67]);
  expect(netsAfterDiscount(lines([100, 0, 200]), 1)).toEqual([100, 0, 199]);
  expect(netsAfterDiscount(lines([333_333_333_333, 666_666_666_667]), 999_999_999_999)).toEqual([0, 1]);
});
