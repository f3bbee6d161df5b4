import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { amount, day, recordId } from './common';
import { weeklySlots } from './services';

export const noticeMinutes = z.int().min(0).max(LIMITS.noticeMinutes);

/** What a store asks of its buyers' orders. The seller's own orders get the fee, and none of the refusals. */
export const ordering = z.object({
  pickup: z.boolean(),
  delivery: z.boolean(),
  deliveryFee: amount,
  deliveryTaxRateId: recordId.nullable().describe('Null means the first rate'),
  freeDeliveryFrom: amount.nullable().describe('There is no fee once the goods, after discount, reach this'),
  deliveryMinimum: amount.nullable().describe('Of the goods, before discount'),
  deliveryRadiusKm: z.number().positive().max(LIMITS.radiusKm).nullable().describe('In a straight line'),
  hours: weeklySlots.describe("When an order can be for, in the store's time zone. Empty means always, and `end` is excluded"),
  noticeMinutes: noticeMinutes.describe('How far ahead an order must be placed'),
});

/** Null takes a fee or a notice away, as it does every other limit. */
export const orderingEdit = ordering
  .extend({
    deliveryFee: amount.nullable().transform(fee => fee ?? 0),
    noticeMinutes: noticeMinutes.nullable().transform(minutes => minutes ?? 0),
  })
  .partial();

export const closedDays = z
  .array(day)
  .max(LIMITS.closedDays)
  .overwrite(days => [...new Set(days)].sort())
  .describe("Dates in the store's time zone for which buyers can neither order nor book");

export type OrderingTerms = z.output<typeof ordering>;
