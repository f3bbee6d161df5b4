import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { name, optionalText, recordId } from './common';

export const taxMode = z
  .enum(['none', 'included', 'added'])
  .describe('No tax, tax that is included in prices, or tax that is added on top');

export const taxPercent = z
  .number()
  .min(0)
  .max(100)
  .refine(percent => Number(percent.toFixed(LIMITS.taxDecimals)) === percent, `Use at most ${LIMITS.taxDecimals} decimals.`);

export const taxRateId = recordId.nullable().describe("One of the store's tax rates. Null means the first");

export const taxRow = z.object({ name: z.string(), percent: z.number(), base: z.int(), tax: z.int() });

const taxRate = z.object({ id: recordId, name, percent: taxPercent });

export const storeTax = z.object({
  mode: taxMode,
  number: z.string().nullable().describe("The shop's own tax number"),
  rates: z.array(taxRate),
});

export const storeTaxEdit = z
  .object({
    mode: taxMode,
    number: optionalText(LIMITS.code),
    rates: z
      .array(taxRate.partial({ id: true }))
      .max(LIMITS.taxRates)
      .describe('Replaces them all. A rate with no `id` is new. 409 `rate_in_use` if something would lose its rate'),
  })
  .partial();

export type TaxMode = z.output<typeof taxMode>;
export type TaxRow = z.output<typeof taxRow>;
export type StoreTax = z.output<typeof storeTax>;
export type StoreTaxEdit = z.output<typeof storeTaxEdit>;
