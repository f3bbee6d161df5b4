import { afterKey, keyedAmount, roundTenders } from './cashKeys';

test.each([
  ['2 0', 2, 2000],
  ['1 0 0 0 0 0', 2, 10_000_000],
  ['8 . 5', 2, 850],
  ['. 0 5 9', 2, 5],
  ['1 . . 2 5 0', 3, 1250],
  ['0 0 7 erase 9', 2, 900],
  ['1 0 000', 0, 10_000],
  ['000 5 . 5', 0, 55],
  ['erase erase', 2, 0],
  ['9 '.repeat(20).trim(), 2, 999_999_999_900],
])('the keys %s, with %i decimals, give %i', (keys, digits, amount) => {
  const keyed = keys.split(' ').reduce((before, key) => afterKey(before, key, digits), '');
  expect(keyedAmount(keyed, digits)).toBe(amount);
});

test.each([
  [864, 100, [900, 1000, 2000]],
  [2000, 100, [5000, 10000]],
  [12350, 100, [13000, 15000, 20000]],
  [1480, 1, [1500, 2000, 5000]],
])('%i is rounded up to sums that people hand over', (total, unit, sums) => expect(roundTenders(total, unit)).toEqual(sums));
