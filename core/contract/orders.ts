import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { buyerOrderRecord, orderQuote } from './buyerOrder';
import {
  amount,
  day,
  dropoff,
  flag,
  instant,
  listQuery,
  name,
  optionalText,
  pageOf,
  quantity,
  recordId,
  requiredText,
  text,
  wholeDropoffPoint,
  type EndpointTable,
} from './common';
import { contact, namesCustomer } from './customers';
import { attentionCode, fulfilment, orderRecord, orderTab, paymentMethod, payMethod, orderStatus } from './orderRecord';
import { taxRateId } from './tax';

const lineNote = optionalText(LIMITS.lineNote).describe('Such as the words on a cake');

const cart = z
  .object({
    lines: z
      .array(z.object({ productId: recordId, qty: quantity, note: lineNote }))
      .min(1)
      .max(LIMITS.orderLines),
    fulfilment,
    paymentMethod,
    ...dropoff,
    couponCode: optionalText(LIMITS.code),
    giftCardCode: optionalText(LIMITS.code),
    note: optionalText(LIMITS.note),
    wantedAt: instant.nullish().describe('From 15 minutes ago to a year ahead'),
    expectedTotal: amount.optional().describe('The total that was shown. At any other, the answer is 409 `price_changed`'),
  })
  .refine(body => body.fulfilment === 'pickup' || body.deliveryAddress, {
    path: ['deliveryAddress'],
    error: 'A delivery needs an address.',
  })
  .check(wholeDropoffPoint);

const takenOrder = cart
  .safeExtend({
    customer: contact.optional(),
    customerId: recordId.nullish(),
    deliveryFee: amount.optional().describe("In place of the store's own fee. 0 means none"),
  })
  .check(namesCustomer);

const units = z.object({ lineId: recordId, qty: quantity });
const removedUnits = z.array(units.extend({ restock: z.boolean().optional() })).max(2 * LIMITS.orderLines);
const addedItem = z
  .object({
    productId: recordId.optional(),
    name: name.optional(),
    qty: quantity,
    unitPrice: amount.optional(),
    note: lineNote,
    taxRateId: taxRateId.optional(),
  })
  .refine(item => item.productId || (item.name && item.unitPrice !== undefined), {
    path: ['productId'],
    error: 'Name a product, or give a name and a price.',
  })
  .describe("A product, at this customer's price today unless `unitPrice` is given, or a charge. Only a charge takes `taxRateId`");
const addedItems = z.array(addedItem).max(LIMITS.orderLines);
const reason = optionalText(LIMITS.note);

export const dueDay = day.optional().describe("Only orders due on that day in the store's zone. Today's includes all earlier ones");

/** The body that every order action starts from. */
export const orderAction = z.object({ version: z.int().optional().describe('If it is stale, the answer is 409 `order_changed`') });
export const via = payMethod
  .optional()
  .describe("How the seller handed back what is not the gateway's or the gift card's. Left out, as it came");
/** The body of an action that can give money back. */
export const refundingAction = orderAction.extend({ via });
export const onOrder = { body: orderAction, response: orderRecord } as const;

const orderFields = text(LIMITS.note)
  .transform(names => names.split(/[\s,]+/).filter(Boolean))
  .check(({ value, issues }) => {
    const unknown = value.find(field => !Object.hasOwn(orderRecord.shape, field));
    if (unknown) issues.push({ code: 'custom', input: value, message: `An order has no field "${unknown}".` });
  });

export const orderEndpoints = {
  'POST /buyer/orders': {
    summary: 'Place an order',
    access: 'account',
    body: cart.safeExtend({ storeId: recordId, customer: contact }),
    status: 201,
    response: buyerOrderRecord,
  },
  'POST /buyer/orders/quote': {
    summary: 'What an order would cost, or the refusal that placing it would get. It changes nothing',
    access: 'account',
    body: cart.safeExtend({ storeId: recordId, customer: contact.optional() }),
    response: orderQuote,
  },
  'GET /buyer/orders': {
    summary: "The account's orders in every store, newest first",
    access: 'account',
    query: listQuery,
    response: pageOf(buyerOrderRecord),
  },
  'GET /buyer/orders/:id': { summary: "The buyer's own order", access: 'account', response: buyerOrderRecord },
  'POST /buyer/orders/:id/cancel': {
    summary: 'Cancel an order that is still new',
    access: 'account',
    body: orderAction,
    response: buyerOrderRecord,
  },

  'POST /stores/:id/orders': { summary: 'Enter an order taken by phone', body: takenOrder, status: 201, response: orderRecord },
  'GET /stores/:id/orders': {
    summary: 'List orders. New and In progress come oldest first, Done by when they were fulfilled, the rest newest first',
    query: listQuery.extend({
      tab: orderTab.optional(),
      customerId: recordId.optional(),
      attention: flag,
      unpaid: flag,
      owed: flag.describe('True for fulfilled orders with something due, and false for all others'),
      late: flag.describe(
        'Not yet ready for pickup or not yet delivered, and past its `readyBy` or else its `wantedAt`. These come soonest first'
      ),
      scheduled: flag.describe('Confirmed orders that wait for their day, soonest first. They are in no tab'),
      withScheduled: flag.describe('Adds those orders to the `tab`'),
      status: orderStatus.optional(),
      fulfilment: fulfilment.optional(),
      day: dueDay,
      sort: z.literal('due').optional().describe('By `dueAt`, soonest first'),
      fields: orderFields
        .optional()
        .describe('Names of fields, parted by commas, such as `number,status,total`. Each order then has only those and its `id`'),
    }),
    response: pageOf(orderRecord).extend({
      counts: z.record(orderTab, z.int()),
      filterCounts: z.object({ attention: z.int(), unpaid: z.int(), owed: z.int(), scheduled: z.int() }),
    }),
  },
  'GET /stores/:id/orders/:orderId': { summary: 'An order', response: orderRecord },

  'POST /orders/:id/accept': {
    ...onOrder,
    summary: 'Accept and take the stock. `add` and `remove` edit the order first',
    body: refundingAction.extend({
      readyBy: instant.nullish(),
      add: addedItems.optional(),
      remove: z.array(units).max(LIMITS.orderLines).optional(),
      expectedStock: z
        .array(z.object({ productId: recordId, available: z.int() }))
        .max(LIMITS.orderLines)
        .optional()
        .describe('The `shortages` that `remove` was worked out from. If one is stale, the answer is 409 `stock_changed`'),
    }),
  },
  'POST /orders/:id/reject': {
    ...onOrder,
    summary: 'Reject a new order',
    body: refundingAction.extend({ reason: requiredText(LIMITS.note) }),
  },
  'POST /orders/:id/schedule': {
    ...onOrder,
    summary: 'Confirm a new order for a later day, with no stock taken. 409 `due_today` unless it is due after today',
    body: orderAction.extend({ readyBy: instant.nullish() }),
  },
  'POST /orders/:id/time': {
    ...onOrder,
    summary: 'Promise or move the time of a new, accepted or ready order, and tell the buyer',
    body: orderAction.extend({ readyBy: instant }),
  },
  'POST /orders/:id/remind': { ...onOrder, summary: 'Remind the buyer of an order that awaits pickup, at most once in 12 hours' },
  'POST /orders/:id/pack': {
    ...onOrder,
    summary: 'Tick lines off as packed, or untick them. `version` stays as it is, and `packingVersion` grows',
    body: orderAction.extend({ lineIds: z.array(recordId).min(1).max(LIMITS.orderLines), packed: z.boolean().default(true) }),
  },
  'POST /orders/:id/ready': { ...onOrder, summary: 'Mark ready for pickup' },
  'POST /orders/:id/pickup': {
    ...onOrder,
    body: refundingAction,
    summary: 'Switch a delivery order to pickup, and refund its delivery fee',
  },
  'POST /orders/:id/fulfil': {
    ...onOrder,
    summary: 'Mark fulfilled. `collect` records what is due as paid',
    body: orderAction.extend({ collect: payMethod.nullish() }),
  },
  'POST /orders/:id/undo': { ...onOrder, summary: 'Take back the last of accept, ready and fulfil' },
  'POST /orders/:id/edit': {
    ...onOrder,
    summary: 'Add and remove units, and change the note or the destination. On a fulfilled order it is an exchange',
    body: refundingAction
      .extend({
        add: addedItems.optional(),
        remove: removedUnits.optional(),
        note: optionalText(LIMITS.note).describe("The order's own note. An empty text clears it"),
        deliveryFee: amount.optional().describe('Adds a fee to an order that is, or becomes, a delivery'),
        fulfilment: fulfilment.optional(),
        ...dropoff,
      })
      .refine(
        body =>
          body.add?.length || body.remove?.length || body.deliveryFee || body.note !== undefined || body.fulfilment || body.deliveryAddress,
        {
          path: ['add'],
          error: 'Name something to change.',
        }
      )
      .check(wholeDropoffPoint),
  },
  'POST /orders/:id/payment': {
    ...onOrder,
    summary: 'Record a payment. With no `amount`, all that is due',
    body: orderAction.extend({ method: payMethod, amount: amount.min(1).optional() }),
  },
  'POST /orders/:id/payments/:paymentId/correct': {
    ...onOrder,
    summary: 'Mend a payment that was recorded wrongly. `none` makes it due again',
    body: orderAction.extend({ method: z.enum([...payMethod.options, 'none']) }),
  },
  'POST /orders/:id/cancel': {
    ...onOrder,
    summary: 'Cancel. `keep` is how much of what was paid the shop keeps',
    body: refundingAction.extend({
      reason,
      restock: z.boolean().optional(),
      keep: amount.optional(),
      lines: removedUnits.optional().describe('Every unit that is left, where only some go back in stock'),
    }),
  },
  'POST /orders/:id/refund': {
    ...onOrder,
    summary: 'Refund some units, an amount, or all that is left',
    refusesNull: ['lines', 'amount'],
    body: refundingAction
      .extend({ lines: removedUnits.min(1).optional(), restock: z.boolean().optional(), amount: amount.min(1).optional(), reason })
      .refine(body => body.amount === undefined || (body.lines === undefined && body.restock === undefined), {
        path: ['amount'],
        error: 'Refund an amount or units, not both.',
      }),
  },
  'POST /orders/:id/notes': { ...onOrder, summary: 'Add a private note', body: orderAction.extend({ text: requiredText(LIMITS.note) }) },
  'POST /orders/:id/dismiss': { ...onOrder, summary: 'Dismiss an attention flag', body: orderAction.extend({ code: attentionCode }) },
} satisfies EndpointTable;

export type OrderCart = z.output<typeof cart>;
export type AddedItem = z.output<typeof addedItem>;
