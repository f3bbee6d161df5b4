// Ways to divide an amount so that no minor unit is lost. Their products can pass 2^53, so they use BigInt.
import { sumOf } from './amounts';

/** `amount × part / whole`, rounded half up. */
export const roundedShare = (amount: number, part: number, whole: number): number =>
  amount === 0 || part === 0 ? 0 : Number((2n * BigInt(amount) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));

/** The share of a line's `amount` that `units` carry, once `before` of its `qty` have gone. Any series of them sums to `amount`. */
export function unitsShare(amount: number, qty: number, before: number, units: number): number {
  const upTo = (count: number): number => Number((BigInt(amount) * BigInt(count)) / BigInt(qty));
  return upTo(before + units) - upTo(before);
}

/** Divides an amount by weight. Leftover units go to the largest remainders, earlier one first. With no weight at all, the first takes it. */
export function spread(amount: number, weights: readonly number[]): number[] {
  const whole = sumOf(weights, weight => weight);
  if (amount === 0 || whole === 0) return weights.map((_, index) => (index === 0 ? amount : 0));
  const parts = weights.map(weight => {
    const scaled = BigInt(amount) * BigInt(weight);
    return { share: Number(scaled / BigInt(whole)), remainder: Number(scaled % BigInt(whole)) };
  });
  const leftover = amount - sumOf(parts, part => part.share);
  for (const part of [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, leftover)) part.share++;
  return parts.map(part => part.share);
}
