import { readPercent, taxOn } from './tax';

test('a percent is read as people type it', () => {
  expect(['8,875', '8.875 %', ' 20% ', '%18', '.5', '7,', '0', '１９', '5.50000', '100'].map(readPercent)).toEqual([
    8.875, 8.875, 20, 18, 0.5, 7, 0, 19, 5.5, 100,
  ]);
  expect(['', '%', '.', '-5', '100.1', '8.87501', '1,000.5', '1e1', 'VAT'].map(readPercent)).toEqual(Array(9).fill(null));
});

test('tax is rounded half up in integers, also on the largest amount', () => {
  // In floating point, 3000 × 1.15 / 100 falls just short of 34.5.
  expect(taxOn(3000, 1.15, 'added')).toBe(35);
  expect(taxOn(3, 20, 'included')).toBe(1);
  expect(taxOn(999_999_500_000, 99.9999, 'added')).toBe(999_998_500_001);
});
