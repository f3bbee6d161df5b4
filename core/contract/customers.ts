import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { amount, email, listQuery, name, optionalText, pageOf, recordId, text, timestamp, type EndpointTable } from './common';
import { payMethod } from './orderRecord';

/** How a buyer or the seller names a customer on an order or a booking. */
export const contact = z.object({ name, phone: optionalText(LIMITS.phone) });

/** The seller types a contact or picks a record. */
export const namesCustomer = z.refine<{ customer?: object; customerId?: string | null }>(body => body.customer ?? body.customerId, {
  path: ['customer'],
  error: 'Name the customer.',
});

const fields = contact.extend({
  email: z
    .union([email, text(0)], 'That is not an e-mail address.')
    .nullable()
    .transform(value => value || null)
    .optional(),
  isBusiness: z.boolean().optional(),
  taxExempt: z.boolean().optional(),
  address: optionalText(LIMITS.address),
  taxNumber: optionalText(LIMITS.code),
});

export const customerRecord = z
  .object({
    id: z.string(),
    storeId: z.string(),
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    isBusiness: z.boolean(),
    taxExempt: z.boolean().describe('Pays no tax where it is added on top'),
    address: z.string().nullable().describe('For invoices'),
    taxNumber: z.string().nullable(),
    buyerUserId: z.string().nullable(),
    totalSpent: z.int().describe('Money and gift value paid, net of refunds'),
    owes: z.int().describe('What is due on their fulfilled orders'),
    createdAt: timestamp,
  })
  .meta({ id: 'Customer' });

export const customerEndpoints = {
  'GET /stores/:id/customers': { summary: 'List customers by name', query: listQuery, response: pageOf(customerRecord) },
  'POST /stores/:id/customers': {
    summary: 'Add a customer. If one has this name, phone and e-mail, that one is answered, with 200',
    body: fields,
    status: 201,
    response: customerRecord,
    responseWith200: customerRecord,
  },
  'GET /stores/:id/customers-like': {
    summary: 'A few customers who share a phone, an e-mail or a name with these',
    query: z.object({
      name: text(LIMITS.name).default(''),
      phone: text(LIMITS.phone).optional(),
      email: text(LIMITS.email).optional(),
      except: recordId.optional(),
    }),
    response: z.object({
      items: z.array(customerRecord),
      same: customerRecord.nullable().describe('Whom an order or a booking typed in with this name and phone would be for'),
    }),
  },
  'POST /stores/:id/customers/:customerId/merge': {
    summary: 'Give this customer the orders, bookings, gift cards and invoices of the one in the body, whose id then means this one',
    body: z.object({ customerId: recordId }),
    response: customerRecord,
  },
  'GET /stores/:id/customers/:customerId': { summary: 'A customer', response: customerRecord },
  'PATCH /stores/:id/customers/:customerId': { summary: 'Edit a customer', body: fields.partial(), response: customerRecord },
  'POST /stores/:id/customers/:customerId/settle': {
    summary: "Record a payment against the customer's fulfilled orders, oldest first",
    body: z.object({
      method: payMethod,
      amount: amount.min(1),
      expectedOwes: z.int().min(0).optional().describe('If it is stale, the answer is 409 `debt_changed`'),
    }),
    response: customerRecord,
  },
} satisfies EndpointTable;

export type CustomerContact = z.output<typeof contact>;
export type ShopCustomer = z.output<typeof customerRecord>;
