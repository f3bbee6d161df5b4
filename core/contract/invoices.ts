import { z } from 'zod';
import { amount, day, listQuery, pageOf, recordId, timestamp, type EndpointTable } from './common';
import { orderAction } from './orders';
import { taxMode, taxRow } from './tax';

const party = z.object({ name: z.string(), address: z.string().nullable(), taxNumber: z.string().nullable() });

const line = z.object({
  name: z.string(),
  qty: z.int(),
  unitPrice: z.int().describe('Negative on a line that takes an amount off'),
  net: z.int().describe("The line's total less its share of the discount"),
  taxPercent: z.number(),
});

const invoiceRecord = z
  .object({
    id: z.string(),
    kind: z.enum(['invoice', 'credit_note']),
    number: z.int().describe('Counts from 1 in each store, over both kinds. Only a restore leaves a gap'),
    issuedAt: timestamp,
    issuedOn: day.describe("In the store's time zone"),
    suppliedOn: day.nullable().describe('The day of handover, or null before it'),
    orderId: z.string(),
    orderNumber: z.int(),
    corrects: z.int().nullable().describe("The number of the order's first invoice. Null on that one"),
    seller: party,
    buyer: party,
    taxMode,
    lines: z.array(line),
    taxes: z.array(taxRow).describe('`base + tax` sums to `total`. Empty with no tax'),
    total: amount,
  })
  .meta({ id: 'Invoice' });

export const invoiceEndpoints = {
  'POST /orders/:id/invoice': {
    summary: 'Invoice the order as it stands. If it has an invoice, its first is answered, with 200',
    body: orderAction.extend({ reissue: z.boolean().optional().describe('Credits everything, and issues a new first invoice') }),
    status: 201,
    response: invoiceRecord,
    responseWith200: invoiceRecord,
  },
  'GET /stores/:id/invoices': {
    summary: 'List invoices and credit notes, newest first',
    query: listQuery.extend({ orderId: recordId.optional(), customerId: recordId.optional() }),
    response: pageOf(invoiceRecord),
  },
  'GET /stores/:id/invoices/:invoiceId': { summary: 'An invoice or a credit note. It never changes', response: invoiceRecord },
  'POST /stores/:id/invoices/:invoiceId/mail': {
    summary: 'Mail it to its customer. 409 `no_email` if they have no address',
    response: invoiceRecord,
  },
} satisfies EndpointTable;

export type ShopInvoice = z.output<typeof invoiceRecord>;
export type InvoiceLine = z.output<typeof line>;
export type InvoiceParty = z.output<typeof party>;
