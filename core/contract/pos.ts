import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { amount, instant, only, optionalText, quantity, recordId, refusalBody, type EndpointTable } from './common';
import { couponRecord } from './coupons';
import { customerRecord } from './customers';
import { orderRecord, paymentMethod } from './orderRecord';
import { onOrder, orderAction } from './orders';
import { productRecord } from './products';
import { taxMode, taxPercent, taxRateId } from './tax';

const MOST_QUEUED_SALES = 20_000;

const soldLine = z
  .object({
    productId: recordId.nullish(),
    serviceId: recordId.nullish(),
    qty: quantity,
    unitPrice: amount,
    name: optionalText(LIMITS.name).describe('Names a charge, or an item of an offline sale that the server does not know'),
    taxRateId: taxRateId.optional().describe("For a charge. Null means the store's first rate"),
    taxPercent: taxPercent.optional().describe('As on the receipt. Used only with `offline.taxMode`'),
  })
  .refine(({ productId, serviceId, name }) => (productId ? !serviceId : serviceId || name), {
    path: ['productId'],
    error: 'Name a product or a service, not both, or give a charge a name.',
  });

const sale = z.object({
  storeId: recordId,
  offlineId: recordId,
  lines: z.array(soldLine).min(1).max(LIMITS.orderLines),
  paymentMethod,
  customerId: recordId.nullish(),
  couponCode: optionalText(LIMITS.code),
  giftCardCode: optionalText(LIMITS.code),
  bookingId: recordId.nullish(),
  paymentRef: recordId.nullish(),
  expectedTotal: amount.optional().describe('What the till asks of the buyer. A connected sale at another total is 409 `price_changed`'),
  offline: z
    .object({ soldAt: instant, discount: amount, giftCardApplied: amount, taxMode: taxMode.optional() })
    .nullish()
    .describe("Marks a sale that has already happened, with its receipt's amounts"),
});

const tillItem = z.object({
  ...only(productRecord, ['id', 'name', 'price', 'wholesalePrice', 'taxRateId', 'madeToOrder', 'lowStockAt']),
  ...only(productRecord, ['category', 'family', 'variant', 'sku']),
  stock: z.int().nullable().describe('Null for a service'),
  barcodeKey: z.string().nullable(),
  photo: z.string().nullable(),
  searchText: z.string(),
});

const tillRecords = z.object({
  items: z.array(tillItem).describe('Active products and services'),
  coupons: z.array(couponRecord.omit({ storeId: true })),
  giftCards: z.array(z.object({ id: z.string(), code: z.string(), balance: amount })).describe('Cards that can be spent'),
  customers: z.array(
    z.object({
      ...only(customerRecord, ['id', 'name', 'isBusiness', 'taxExempt']),
      mergedIds: z.array(z.string()).optional().describe('The ids of the records that were merged into this one'),
    })
  ),
});

export const posEndpoints = {
  'POST /pos/orders': {
    summary: 'Record a sale. A known `offlineId` answers 200 with its order, whatever the rest says',
    body: sale,
    status: 201,
    response: orderRecord,
    responseWith200: orderRecord,
  },
  'POST /pos/orders/batch': {
    summary: 'Record several sales in the order given, each as `POST /pos/orders` does. One that is refused does not stop the others',
    body: z.object({ sales: z.array(sale).min(1).max(LIMITS.bulkSales) }),
    response: z.object({
      recorded: z.array(orderRecord),
      refused: z.array(z.object({ offlineId: z.string(), refusal: refusalBody })),
    }),
  },
  'POST /pos/charge': {
    summary: 'Check a cart as a connected sale, and open a card payment for it',
    body: sale,
    status: 201,
    response: z.object({ paymentRef: z.string(), checkoutUrl: z.string() }),
  },
  'POST /payments/:ref/complete': { summary: 'Record the sale of a paid card payment that has none', response: orderRecord },
  'POST /orders/:id/customer': {
    ...onOrder,
    summary: 'Attach a customer to a sale, without repricing it',
    body: orderAction.extend({ customerId: recordId }),
  },
  'POST /stores/:id/till': {
    summary: 'Read what a till needs to sell offline: all of it, or what changed after `since`. It changes nothing',
    body: z.object({ since: z.int().min(0).optional(), offlineIds: z.array(recordId).max(MOST_QUEUED_SALES).default([]) }),
    response: tillRecords.extend({
      cursor: z.int().describe('The next `since`'),
      changedIds: z.array(z.string()).nullable().describe('The records to drop before adding these. Null means all'),
      counted: z.array(z.string()).describe('Those of `offlineIds` whose sales these figures include'),
    }),
  },
} satisfies EndpointTable;

export type SaleBody = z.output<typeof sale>;
export type TillItem = z.output<typeof tillItem>;
export type TillRecords = z.output<typeof tillRecords>;
