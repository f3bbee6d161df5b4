import type { StoreTax, TaxMode, TaxRow } from '../../contract/tax';
import { LIMITS } from '../limits';
import { invalidField } from '../refusal';
import { plainDigits, sumOf } from './amounts';
import { roundedShare, spread } from './shares';

/** The tax that one buyer pays at a store. */
export interface TaxTerms extends Pick<StoreTax, 'mode' | 'rates'> {
  isExempt?: boolean;
}

export interface Taxable {
  /** Null, or a rate that the store no longer has, means its first. */
  taxRateId?: string | null;
  /** Set where the percent is settled already, as on a receipt. */
  taxPercent?: number;
}

export const NO_TAX: TaxTerms = { mode: 'none', rates: [] };

export const taxTermsFor = ({ mode, rates }: StoreTax, customer: { taxExempt?: boolean } | null | undefined): TaxTerms => ({
  mode,
  rates,
  isExempt: customer?.taxExempt,
});

export function requireRate({ rates }: StoreTax, id: string | null | undefined, field = 'taxRateId'): void {
  if (id && !rates.some(rate => rate.id === id)) throw invalidField(field, 'The store has no such tax rate.');
}

const waivesTax = ({ mode, isExempt = false }: TaxTerms): boolean => mode === 'added' && isExempt;

export function percentFor({ taxRateId, taxPercent }: Taxable, terms: TaxTerms): number {
  if (terms.mode === 'none') return 0;
  const rate = waivesTax(terms) ? undefined : (terms.rates.find(({ id }) => id === taxRateId) ?? terms.rates[0]);
  return taxPercent ?? rate?.percent ?? 0;
}

/** An old receipt's percent may be that of no rate. */
export function rateName({ taxRateId }: Taxable, percent: number, terms: TaxTerms): string {
  if (percent === 0 && waivesTax(terms)) return 'Tax exempt';
  const matches = terms.rates.filter(rate => rate.percent === percent);
  return (matches.find(rate => rate.id === taxRateId) ?? matches[0])?.name ?? 'Tax';
}

const PERCENT_SCALE = 10 ** LIMITS.taxDecimals;

/** Reads a percent as people type it: "8,875" or "8.875 %". Null if it is no rate. */
export function readPercent(typed: string): number | null {
  const [, whole, decimals = ''] = /^%?\s*(\d*)(?:[.,](\d*))?\s*[%٪]?$/.exec(plainDigits(typed).trim()) ?? [];
  const percent = Number(`${whole}.${decimals}`);
  return percent <= 100 && decimals.replace(/0+$/, '').length <= LIMITS.taxDecimals ? percent : null;
}

/** The tax on top of a net amount, or inside it, rounded half up. */
export function taxOn(net: number, percent: number, mode: TaxMode): number {
  const rate = Math.round(percent * PERCENT_SCALE);
  return roundedShare(net, rate, 100 * PERCENT_SCALE + (mode === 'included' ? rate : 0));
}

export const baseOf = ({ net, tax }: { net: number; tax: number }, mode: TaxMode): number => (mode === 'included' ? net - tax : net);

/** The part of these taxes that comes on top of prices. */
export const addedTax = (taxed: readonly { tax: number }[], mode: TaxMode): number =>
  mode === 'added' ? sumOf(taxed, ({ tax }) => tax) : 0;

/** One row for each percent, highest first, under the first name given for it. Empty rows are left out. */
export function sumTaxes(rows: readonly TaxRow[]): TaxRow[] {
  const sums = new Map<number, TaxRow>();
  for (const row of rows) {
    const sum = sums.get(row.percent);
    sums.set(row.percent, sum ? { ...sum, base: sum.base + row.base, tax: sum.tax + row.tax } : row);
  }
  return [...sums.values()].filter(({ base, tax }) => base !== 0 || tax !== 0).sort((a, b) => b.percent - a.percent);
}

export const lessTaxes = (rows: readonly TaxRow[], taken: readonly TaxRow[]): TaxRow[] =>
  sumTaxes([...rows, ...taken.map(row => ({ ...row, base: 0 - row.base, tax: 0 - row.tax }))]);

export const grossOf = ({ base, tax }: TaxRow): number => base + tax;

/** Takes `gross` from what is left at a percent. Its tax moves just enough that no base or tax, taken or left, is below 0. */
function takenFrom(left: TaxRow, gross: number, wantedTax: number): TaxRow {
  const tax = Math.max(gross - left.base, Math.min(wantedTax, gross, left.tax));
  return { ...left, base: gross - tax, tax };
}

/**
 * The base and tax that a refund of `amount` takes from those that are `left`. Its `units` take their own, as far as that is left.
 * The rest is spread over the percents, and carries their tax in proportion.
 */
export function refundedTaxes(left: readonly TaxRow[], amount: number, units: readonly TaxRow[] = []): TaxRow[] {
  const ofUnits = left.flatMap(row => {
    const own = units.find(({ percent }) => percent === row.percent);
    return own ? takenFrom(row, Math.min(grossOf(own), grossOf(row)), own.tax) : [];
  });
  const rest = lessTaxes(left, ofUnits);
  const shares = spread(amount - sumOf(ofUnits, grossOf), rest.map(grossOf));
  const ofAmount = rest.map((row, index) => {
    const gross = shares[index] ?? 0;
    return takenFrom(row, gross, roundedShare(gross, row.tax, grossOf(row)));
  });
  return sumTaxes([...ofUnits, ...ofAmount]);
}
