import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { alertEndpoints } from './alerts';
import { batchEndpoints } from './batches';
import { bookingEndpoints } from './bookings';
import { couponEndpoints } from './coupons';
import { customerEndpoints } from './customers';
import { deliveryEndpoints } from './deliveries';
import { giftCardEndpoints } from './giftCards';
import { invoiceEndpoints } from './invoices';
import { orderEndpoints } from './orders';
import { paymentEndpoints } from './payments';
import { placeEndpoints } from './places';
import { posEndpoints } from './pos';
import { productEndpoints } from './products';
import { runEndpoints } from './runs';
import { serviceEndpoints } from './services';
import { storeEndpoints } from './stores';
import { takingsEndpoints } from './takings';

/** The whole API. The server validates and documents from it, and the app's client takes its types from it. */
export const ENDPOINTS = {
  ...accountEndpoints,
  ...alertEndpoints,
  ...batchEndpoints,
  ...bookingEndpoints,
  ...couponEndpoints,
  ...customerEndpoints,
  ...deliveryEndpoints,
  ...giftCardEndpoints,
  ...invoiceEndpoints,
  ...orderEndpoints,
  ...paymentEndpoints,
  ...placeEndpoints,
  ...posEndpoints,
  ...productEndpoints,
  ...runEndpoints,
  ...serviceEndpoints,
  ...storeEndpoints,
  ...takingsEndpoints,
};

export type Route = keyof typeof ENDPOINTS;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type SchemaOf<R extends Route, Part extends string> = (typeof ENDPOINTS)[R] extends Record<Part, infer Schema> ? Schema : z.ZodUndefined;

export type AccessOf<R extends Route> = (typeof ENDPOINTS)[R] extends { access: infer Wider extends 'open' | 'account' } ? Wider : 'owner';
export type ParamsOf<R extends Route> = Record<ParamNames<R>, string>;
/** A body as a client sends it. */
export type InputOf<R extends Route> = z.input<SchemaOf<R, 'body'>>;
/** A body after validation and clean-up. */
export type BodyOf<R extends Route> = z.output<SchemaOf<R, 'body'>>;
export type QueryOf<R extends Route> = z.output<SchemaOf<R, 'query'>>;
export type ReplyOf<R extends Route> = (typeof ENDPOINTS)[R] extends { response: infer Schema }
  ? z.output<Schema | ((typeof ENDPOINTS)[R] extends { responseWith200: infer Other } ? Other : never)>
  : void;
