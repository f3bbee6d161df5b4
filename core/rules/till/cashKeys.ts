import { LIMITS } from '../limits';

/** The minor units of what was keyed in, which is whole units and then, after a ".", their fraction. */
export function keyedAmount(keyed: string, digits: number): number {
  const [whole = '', fraction = ''] = keyed.split('.');
  return Number(whole + fraction.padEnd(digits, '0'));
}

/** What is keyed in after one more key: digits, "." or "erase". A key that would give no amount of the currency does nothing. */
export function afterKey(keyed: string, key: string, digits: number): string {
  if (key === 'erase') return keyed.slice(0, -1);
  const next = `0${keyed}${key}`.replace(/^0+(?=\d)/, '');
  const [, fraction, ...more] = next.split('.');
  const fits = fraction === undefined || (digits > 0 && fraction.length <= digits && more.length === 0);
  return fits && keyedAmount(next, digits) <= LIMITS.amount ? next : keyed;
}

/** The next few round sums that a buyer might hand over. `unit` is one whole unit of the currency, in minor units. */
export function roundTenders(total: number, unit: number): number[] {
  // Steps far below the total, such as one yen on ten thousand, are not what anyone rounds to.
  const scale = Math.max(unit, 10 ** (String(total).length - 2));
  const sums = [1, 5, 10, 20, 50, 100].map(step => Math.ceil(total / (step * scale)) * step * scale);
  return [...new Set(sums)]
    .filter(sum => sum > total && sum <= LIMITS.amount)
    .sort((a, b) => a - b)
    .slice(0, 3);
}
