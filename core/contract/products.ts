import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { amount, flag, listQuery, name, only, optionalText, pageOf, requiredText, text, timestamp, type EndpointTable } from './common';
import { taxRateId } from './tax';
import { noticeMinutes } from './terms';

const count = z.int().min(0).max(LIMITS.stock);

const fields = z.object({
  name,
  price: amount,
  stock: count.optional().describe('Needed for a new product, unless it is made to order'),
  madeToOrder: z.boolean().optional(),
  noticeMinutes: noticeMinutes.nullish(),
  description: text(LIMITS.note).optional(),
  photos: z.array(requiredText(500)).max(LIMITS.photos).optional().describe('Addresses that `POST /uploads` gave this store'),
  wholesalePrice: amount.nullish(),
  taxRateId: taxRateId.optional(),
  category: optionalText(LIMITS.name),
  family: optionalText(LIMITS.name),
  variant: optionalText(LIMITS.name),
  sku: optionalText(LIMITS.code),
  barcode: optionalText(LIMITS.code),
  lowStockAt: count.optional(),
  shippable: z.boolean().optional(),
  weightGrams: z.int().min(0).max(LIMITS.weightGrams).nullish(),
  active: z.boolean().optional(),
});

const addition = fields.refine(body => body.stock !== undefined || body.madeToOrder, {
  path: ['stock'],
  error: 'Give the stock, or mark the product as made to order.',
});

const edit = fields
  .partial()
  .extend({
    expectedStock: z.int().min(0).optional().describe('The count that `stock` replaces'),
    heldInCount: count
      .optional()
      .describe('How many held units `stock` includes. If `stock` is less, the orders that are due last lose the rest, and are flagged'),
  })
  .refine(body => body.stock === undefined || body.expectedStock !== undefined, {
    path: ['expectedStock'],
    error: 'Name the count that the new stock replaces.',
  });

export const productRecord = z
  .object({
    id: z.string(),
    storeId: z.string(),
    name: z.string(),
    description: z.string(),
    photos: z.array(z.string()),
    price: amount,
    wholesalePrice: amount.nullable(),
    taxRateId,
    category: z.string().nullable(),
    family: z.string().nullable().describe('What its variants share, such as "Linen shirt"'),
    variant: z.string().nullable().describe('What tells it from the rest of its family, such as "Red / M"'),
    sku: z.string().nullable(),
    barcode: z.string().nullable(),
    stock: z.int().describe('What can still be sold'),
    held: z.int().describe('Units that open orders have taken from `stock`, and that are still in the shop'),
    promised: z.int().describe('Units of orders that are confirmed for a later day, and hold no stock yet'),
    noticeMinutes: z.int().nullable().describe("How far ahead a buyer must order it. The store's own notice applies if it is longer"),
    madeToOrder: z.boolean().describe('It is never short or low, and its sales move no stock'),
    lowStockAt: z.int(),
    shippable: z.boolean(),
    weightGrams: z.int().nullable(),
    active: z.boolean(),
    updatedAt: timestamp,
  })
  .meta({ id: 'Product' });

export const buyerProductRecord = z.object({
  ...only(productRecord, ['id', 'storeId', 'name', 'description', 'photos', 'price', 'shippable', 'madeToOrder', 'noticeMinutes']),
  ...only(productRecord, ['category', 'family', 'variant']),
  inStock: z.boolean(),
});

const stockMove = z.object({
  id: z.string(),
  at: timestamp,
  cause: z.enum([
    'opening',
    'imported',
    'count',
    'found',
    'sold_before_count',
    'received',
    'wasted',
    'accept',
    'handover',
    'sale',
    'refund',
    'cancel',
    'edit',
    'undo',
  ]),
  change: z.int(),
  writtenOff: z.int().describe('Units that an order held and that did not come back'),
  stockAfter: z.int(),
  orderId: z.string().nullable(),
  orderNumber: z.int().nullable(),
});

const variant = fields
  .pick({ price: true, stock: true, sku: true, barcode: true })
  .partial()
  .extend({
    variant: name,
    originalVariant: optionalText(LIMITS.name).describe('For the product that is copied, if it has no `variant` yet'),
  });

const importReport = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
  counted: z.int().describe('The products whose stock `stock=replace` replaces'),
  problems: z.array(z.object({ row: z.int(), message: z.string() })).describe('Rows that are skipped, and cells that are left out'),
  preview: z
    .array(
      productRecord.pick({ name: true, price: true, category: true, stock: true, madeToOrder: true, active: true }).extend({ row: z.int() })
    )
    .describe('The first few that are new or changed'),
});

const inCategory = listQuery.extend({ category: text(LIMITS.name).optional() });

export const productEndpoints = {
  'GET /stores/:id/products': {
    summary: "List products by name. A family's variants stand together under its name, oldest first",
    query: inCategory.extend({
      barcode: text(LIMITS.code).optional(),
      sku: text(LIMITS.code).optional(),
      family: text(LIMITS.name).optional(),
      active: flag,
      lowStock: flag,
    }),
    response: pageOf(productRecord),
  },
  'GET /stores/:id/products/categories': {
    summary: 'The categories that products have. Those that differ only in case are one',
    response: z.object({ items: z.array(z.string()) }),
  },
  'GET /stores/:id/orders/:orderId/products': {
    summary: "An order's products as the catalog has them now. Deleted ones are left out",
    response: z.object({ items: z.array(productRecord) }),
  },
  'POST /stores/:id/products': { summary: 'Add a product', body: addition, status: 201, response: productRecord },
  'POST /stores/:id/products/import': {
    summary:
      'Add and change products from a CSV file, sent as the body: ours, a hand-made one, or an export of Shopify, Square or WooCommerce',
    query: z.object({
      dryRun: flag.describe('Change nothing'),
      stock: z
        .enum(['keep', 'replace'])
        .optional()
        .describe("`replace` takes the file's stock of existing products as a count of the shelf"),
    }),
    response: importReport,
  },
  'GET /stores/:id/import-progress': {
    summary: "How many of an import's rows are done. Both are 0 unless the process that answers is running one",
    response: z.object({ done: z.int(), all: z.int() }),
  },
  'GET /stores/:id/products.csv': { summary: 'The catalog as a spreadsheet. Importing it changes nothing' },
  'POST /stores/:id/products/:productId/variants': {
    summary: 'Add a copy of a product to its family, but for its stock and codes. A product with no family starts one',
    body: variant,
    status: 201,
    response: productRecord,
  },
  'GET /stores/:id/products/:productId': { summary: 'A product', response: productRecord },
  'PATCH /stores/:id/products/:productId': { summary: 'Edit a product', body: edit, response: productRecord },
  'DELETE /stores/:id/products/:productId': { summary: 'Hide a product. Its orders keep working', status: 204 },
  'POST /stores/:id/products/:productId/stock': {
    summary:
      'Add goods that were received or found at the till, or subtract wasted ones. 409 `short_stock` for more waste than there is stock',
    body: z.object({ cause: z.enum(['received', 'found', 'wasted']), qty: count.min(1) }),
    response: productRecord,
  },
  'GET /stores/:id/products/:productId/stock-history': {
    summary: "Every change of a product's stock, newest first",
    query: listQuery,
    response: pageOf(stockMove),
  },
  'POST /uploads': {
    summary: 'Store a JPEG, PNG, WebP or GIF photo, sent as the body or as the one file of a form. A product must name it within a day',
    status: 201,
    response: z.object({ url: z.string().describe('Open to anyone who has it. Add `?size=small` for a thumbnail') }),
  },
  'GET /buyer/stores/:id/products': {
    summary: "What a store sells, at this buyer's prices",
    access: 'account',
    query: inCategory,
    response: pageOf(buyerProductRecord),
  },
} satisfies EndpointTable;

export type ShopProduct = z.output<typeof productRecord>;
export type StockMove = z.output<typeof stockMove>;
export type ImportReport = z.output<typeof importReport>;
