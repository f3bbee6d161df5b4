import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { cleanEmail, isEmail } from '../rules/text/email';
import type { RefusalCode } from './refusalCodes';

/** One route of the API. Its key in an endpoint table is the method and the path, such as `POST /orders/:id/accept`. */
export interface Endpoint {
  summary: string;
  /** `owner` unless given. `account` needs a token, and `owner` also needs that account to have a store. */
  access?: 'open' | 'account' | 'owner';
  query?: z.ZodType;
  body?: z.ZodType;
  /** A null field counts as left out, except these, where leaving it out would do more than was meant. */
  refusesNull?: readonly string[];
  /** 200 unless given. */
  status?: 201 | 204;
  response?: z.ZodType;
  /** For a route that usually answers 201: its reply when it creates nothing, and answers 200. */
  responseWith200?: z.ZodType;
}

export type EndpointTable = Record<string, Endpoint>;

// PostgreSQL cannot store NUL, and half a surrogate pair is no character in any encoding.
const STORABLE = /^[^\0\p{Cs}]*$/u;

export const text = (most: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(most, { error: `Use at most ${most} characters.`, abort: true })
    .regex(STORABLE, 'That holds a character that cannot be stored.');

export const requiredText = (most: number): z.ZodString => text(most).min(1, 'This cannot be empty.');

/** Text that may be left out. A blank is stored as null. */
export const optionalText = (most: number): z.ZodOptional<z.ZodType<string | null, string | null>> =>
  text(most)
    .nullable()
    .transform(value => value || null)
    .optional();

export const pageOf = <T extends z.ZodType>(item: T): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** Those fields of a record, to build another from. */
export const only = <Shape extends z.ZodRawShape, const Key extends keyof Shape>(
  { shape }: z.ZodObject<Shape>,
  ...keys: Key[][]
): Pick<Shape, Key> => Object.fromEntries(keys.flat().map(key => [key, shape[key]])) as Pick<Shape, Key>;

export const recordId = requiredText(LIMITS.code);
export const name = requiredText(LIMITS.name);
export const amount = z.int().min(0).max(LIMITS.amount);
export const quantity = z.int().min(1).max(LIMITS.quantity);
export const email = text(LIMITS.email).overwrite(cleanEmail).refine(isEmail, 'That is not an e-mail address.');
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });
export const dropoff = { deliveryAddress: optionalText(LIMITS.address), deliveryLat: latitude.nullish(), deliveryLng: longitude.nullish() };
export const wholeDropoffPoint = z.refine<{ deliveryLat?: number | null; deliveryLng?: number | null }>(
  body => (typeof body.deliveryLat === 'number') === (typeof body.deliveryLng === 'number'),
  { path: ['deliveryLng'], error: 'Give both coordinates or neither.' }
);
export const day = z.iso.date();
export const timestamp = z.iso.datetime();
export const flag = z.stringbool().optional();

/** A time in a request. Any offset is taken, and becomes UTC. The seconds may be left out. */
export const instant = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })],
    'Give a time with its offset, such as 2030-01-31T09:00:00Z.'
  )
  .transform(value => new Date(value).toISOString())
  .refine(value => /^\d{4}-/.test(value), 'That time is out of range.');

export const listQuery = z.object({
  cursor: text(1000).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .overwrite(asked => Math.min(asked, LIMITS.pageSize))
    .default(50)
    .describe(`A page holds ${LIMITS.pageSize} at most`),
  q: text(200).optional(),
});

export const shortLine = z.object({ lineId: z.string(), productId: z.string(), needed: z.int(), available: z.int() });

export const deliveryBlocker = z.object({
  problem: z.enum(['not_shippable', 'no_weight', 'dropoff_not_found', 'pickup_not_found']),
  name: z.string().describe("The product's name, or the address"),
  productId: z.string().optional(),
  weightGrams: z.int().optional().describe('For `not_shippable`: the weight that the product has'),
  inTown: z
    .object({ town: z.string(), address: z.string() })
    .optional()
    .describe("For `dropoff_not_found`: the address with the store's own town added, if that is found"),
});

export const refusalBody = z
  .object({
    code: z.string() as z.ZodType<RefusalCode>,
    message: z.string(),
    lines: z.array(shortLine).optional(),
    blockers: z.array(deliveryBlocker).optional().describe('For `not_deliverable`: all that is missing'),
    earliestAt: timestamp.nullish().describe('For `store_closed` and `too_soon`: the first minute from then that would be taken'),
    retryAfter: z.int().optional().describe('For a 429: the seconds to wait, as in the `Retry-After` header'),
    fields: z.record(z.string(), z.string()).optional().describe('For a 422: what is wrong with each field, by its dotted path'),
  })
  .meta({ id: 'Refusal' });

export type ListQuery = z.output<typeof listQuery>;
export type Point = z.output<typeof point>;
export type ShortLine = z.output<typeof shortLine>;
export type DeliveryBlocker = z.output<typeof deliveryBlocker>;
export type RefusalBody = z.output<typeof refusalBody>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}
