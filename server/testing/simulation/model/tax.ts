import { halfUp, spread, sum, within } from './basics';

export type TaxRow = { percent: number; base: number; tax: number };

export const grossOf = (rows: TaxRow[]) => sum(rows.map(({ base, tax }) => base + tax));

export const negated = (rows: TaxRow[]) => rows.map(({ percent, base, tax }) => ({ percent, base: 0 - base, tax: 0 - tax }));

/** One row for each percent that has anything, the highest first. */
export function merged(rows: TaxRow[]) {
  const sums = new Map<number, TaxRow>();
  for (const { percent, base, tax } of rows) {
    const known = sums.get(percent) ?? { base: 0, tax: 0 };
    sums.set(percent, { percent, base: known.base + base, tax: known.tax + tax });
  }
  return [...sums.values()].filter(({ base, tax }) => base !== 0 || tax !== 0).sort((a, b) => b.percent - a.percent);
}

export const less = (rows: TaxRow[], taken: TaxRow[]) => merged([...rows, ...negated(taken)]);

/** The rows of lines, or of single units. */
export const taxRowsOf = (mode: string, parts) =>
  merged(parts.map(({ taxPercent, net, tax }) => ({ percent: taxPercent, base: mode === 'added' ? net : net - tax, tax })));

function taxOn(mode: string, net: number, percent: number) {
  const millionths = Math.round(percent * 10_000);
  return halfUp(net, millionths, mode === 'added' ? 1_000_000 : 1_000_000 + millionths);
}

/** Gives each line its `tax`. In an edit, the lines take over the rounding of the `removed` units. */
export function taxLines(mode: string, lines, removed = []) {
  for (const percent of new Set<number>(lines.map(line => line.taxPercent))) {
    const [coming, going] = [lines, removed].map(parts => parts.filter(part => part.taxPercent === percent));
    const nets = coming.map(line => line.net);
    const [netIn, netOut] = [sum(nets), sum(going.map(unit => unit.net))];
    const tax = taxOn(mode, netIn, percent) + sum(going.map(unit => unit.tax)) - taxOn(mode, netOut, percent);
    // Tax that is included can never pass the net, or the base would be below 0.
    const shares = spread(netIn === netOut && mode === 'added' ? tax : within(0, tax, netIn), nets);
    coming.forEach((line, index) => (line.tax = shares[index]));
  }
}

/** `gross` of a row, with the tax nearest to `wanted` that leaves no base or tax below 0. */
function partOf(row: TaxRow, gross: number, wanted: number) {
  const tax = within(Math.max(0, gross - row.base), wanted, Math.min(gross, row.tax));
  return { percent: row.percent, base: gross - tax, tax };
}

/** What a refund of an amount takes from the rows that are `left`. */
export function takenByAmount(left: TaxRow[], amount: number) {
  const grosses = left.map(row => grossOf([row]));
  return merged(spread(amount, grosses).map((share, index) => partOf(left[index], share, halfUp(share, left[index].tax, grosses[index]))));
}

/** What a refund of units takes. Where they are worth more than is left at their percent, the rest goes as an amount does. */
export function takenByUnits(left: TaxRow[], units: TaxRow[]) {
  const own = units.flatMap(wanted =>
    left.filter(row => row.percent === wanted.percent).map(row => partOf(row, Math.min(grossOf([row]), grossOf([wanted])), wanted.tax))
  );
  const rest = Math.min(grossOf(units), grossOf(left)) - grossOf(own);
  return merged([...own, ...takenByAmount(less(left, own), rest)]);
}
