// Every format that the import reads is in this one table.
import { foldText } from '@storefront/core/rules/text/search';

/** Each field's headers. Where a file has several, the first filled one counts. A `*` stands for the name of a location or a tax. */
const HEADERS = {
  id: ['ID'],
  name: ['Name', 'Title', 'Item Name', 'Product name', 'Product title', 'Product', 'Item', 'Article'],
  family: ['Family'],
  variant: ['Variant', 'Variation Name', 'Variant name', 'Variation'],
  traits: ['Colour', 'Color', 'Size'],
  description: ['Description', 'Body (HTML)', 'Short description'],
  category: ['Category', 'Reporting Category', 'Product Category', 'Department'],
  price: ['Price', 'Variant Price', 'Regular price', 'Retail price', 'Selling price', 'Sales price', 'Unit price', 'Price each'],
  salePrice: ['Sale price', 'Online Sale Price'],
  wholesalePrice: ['Wholesale price', 'Wholesale', 'Trade price'],
  sku: ['SKU', 'Variant SKU', 'Item code', 'Product code', 'Code'],
  barcode: ['Barcode', 'Barcodes', 'Variant Barcode', 'Variant Barcodes', 'GTIN', 'EAN', 'UPC', 'ISBN', 'GTIN, UPC, EAN, or ISBN'],
  stock: [
    'Stock',
    'Variant Inventory Qty',
    'Inventory quantity',
    'Stock quantity',
    'Stock level',
    'Stock count',
    'Quantity',
    'Qty',
    'In stock',
    'On hand',
    'Inventory',
  ],
  counted: ['Counted'],
  lowStockAt: ['Low stock at', 'Low stock amount', 'Stock Alert Count *'],
  madeToOrder: ['Made to order'],
  weight: ['Weight', 'Weight grams'],
  weightUnit: ['Weight unit'],
  shippable: ['Shippable', 'Variant Requires Shipping', 'Requires shipping', 'Shipping Enabled', 'Delivery Enabled'],
  active: ['Active', 'Status', 'Published'],
  taxable: ['Taxable', 'Variant Taxable', 'Charge tax', 'Tax status', 'Tax - *'],

  // Shopify
  handle: ['Handle', 'URL handle'],
  options: ['Option1 Value', 'Option2 Value', 'Option3 Value'],
  tracker: ['Variant Inventory Tracker', 'Inventory tracker'],
  grams: ['Variant Grams', 'Weight value (grams)'],
  // A category for Shopify, and the kind of row for WooCommerce
  type: ['Type', 'Product type'],

  // Square
  stockByLocation: ['Current Quantity *'],
  newStockByLocation: ['New Quantity *'],
  archived: ['Archived'],
  categories: ['Categories'],

  // WooCommerce
  parent: ['Parent'],
  attributes: [1, 2, 3, 4, 5, 6].map(place => `Attribute ${place} value(s)`),
  saleStarts: ['Date sale price starts'],
  saleEnds: ['Date sale price ends'],
  taxClass: ['Tax class'],
  // A yes or no, listed only so that it is not taken for the count "In stock".
  isInStock: ['In stock?'],
};

export type Field = keyof typeof HEADERS;
/** Where a file has each field, best first. */
export type Columns = Partial<Record<Field, number[]>>;

const keyOf = (header: string): string => foldText(header).replace(/[^\p{L}\p{N}?]/gu, '');
const unspaced = (header: string): string => foldText(header).replace(/[\s_*]/g, '');

const KNOWN = Object.entries(HEADERS)
  .flatMap(([field, headers]) => headers.map(header => ({ field: field as Field, header })))
  .map((known, rank) => ({ ...known, rank, start: unspaced(known.header) }));
const BY_START = KNOWN.filter(({ header }) => header.endsWith('*'));
const BY_KEY = new Map(KNOWN.filter(known => !BY_START.includes(known)).map(known => [keyOf(known.header), known]));

/** "Price (EUR)", "Price EUR", "Price incl. VAT" and "Weight in kg" are Price and Weight. */
const withoutRemark = (header: string): string =>
  header.replace(/\(.*|\[.*|\?|\s[Ii]ncl?\b.*|(\sin)?[\s_]([A-Z]{3}|k?g|KG?|lbs?|oz)\s*$/g, '');

export function columnsOf(headers: string[]): Columns {
  const found = headers.flatMap((header, place) => {
    const start = unspaced(header);
    const known = BY_KEY.get(keyOf(header)) ?? BY_START.find(it => start.startsWith(it.start)) ?? BY_KEY.get(keyOf(withoutRemark(header)));
    return known ? { ...known, place } : [];
  });
  const columns: Columns = {};
  for (const { field, place } of found.sort((a, b) => a.rank - b.rank)) (columns[field] ??= []).push(place);
  return columns;
}
