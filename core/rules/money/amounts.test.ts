import fc from 'fast-check';
import { amountAsText, amountFormatter, currencyChoices, isKnownCurrency, readAmount } from './amounts';

// prettier-ignore
test.each([
  ['8,50', 'EUR', 850], ['8.50', 'EUR', 850], [' 8,5 ', 'EUR', 850], ['€ 8.5', 'EUR', 850], ['8,50 eur', 'EUR', 850],
  ['.5', 'USD', 50], ['8.', 'USD', 800], ['0.500', 'USD', 50], ['$1,234.50', 'USD', 123450], ['1.234,50', 'EUR', 123450],
  ['1\u202f234,50', 'EUR', 123450], ["1'234.50", 'CHF', 123450], ['1,234,567', 'USD', 123456700], ['1,23,456.50', 'INR', 12345650],
  ['1500', 'JPY', 1500], ['1,500', 'JPY', 1500], ['１５００', 'JPY', 1500], ['20', 'JOD', 20000], ['1.250', 'JOD', 1250],
  ['٨٫٥', 'EGP', 850], ['15000', 'IDR', 1500000],
])('%j in %s is %i', (typed, currency, amount) => expect(readAmount(typed, currency)).toEqual({ amount }));

// prettier-ignore
test.each([
  ['  ', 'EUR', 'empty'], ['1.234', 'EUR', 'ambiguous'], ['1,500', 'USD', 'ambiguous'], ['1,250', 'JOD', 'ambiguous'],
  ['-5', 'EUR', 'negative'], ['8.5.0', 'EUR', 'not_a_number'], ['8 50', 'EUR', 'not_a_number'], ['1e3', 'EUR', 'not_a_number'],
  ['.', 'EUR', 'not_a_number'], ['8.5055', 'EUR', 'too_many_decimals'], ['1.5', 'JPY', 'too_many_decimals'], ['99999999999', 'EUR', 'too_large'],
])('%j in %s is refused as %s', (typed, currency, problem) => expect(readAmount(typed, currency)).toEqual({ problem }));

test('an amount survives being shown in an editor and saved', () => {
  const amounts = fc.oneof(fc.nat(5000), fc.integer({ min: 0, max: 10 ** 12 }));
  const roundTrips = (amount, currency) => readAmount(amountAsText(amount, currency), currency).amount === amount;
  fc.assert(fc.property(amounts, fc.constantFrom('JPY', 'EUR', 'JOD', 'CLF'), roundTrips), { seed: 1, numRuns: 1000 });
  expect([amountAsText(1500, 'JPY'), amountAsText(20000, 'JOD'), amountAsText(850, 'EUR')]).toEqual(['1500', '20', '8.50']);
});

test('prices show the minor units of ISO 4217, which Intl drops for some currencies', () => {
  expect(amountFormatter('HUF')(123456)).toMatch(/1,234\.56$/);
  expect(amountFormatter('IQD')(1500)).toMatch(/1\.500$/);
  expect(amountFormatter('USD')(10 ** 12 - 1)).toBe('$9,999,999,999.99');
});

test('only currencies in use are offered, and a store keeps a withdrawn one', () => {
  const offered = current => currencyChoices(current).map(({ code }) => code);
  expect(offered()).toEqual(expect.arrayContaining(['XCG', 'XOF', 'MXN', 'EUR']));
  expect(offered().filter(code => ['ANG', 'BGN', 'XAU', 'CHW'].includes(code))).toEqual([]);
  expect(offered('ANG')).toContain('ANG');
  expect(['XCG', 'ANG'].every(isKnownCurrency)).toBe(true);
});
