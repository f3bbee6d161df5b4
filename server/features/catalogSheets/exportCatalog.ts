import type { Readable } from 'node:stream';
import { setImmediate as giveWay } from 'node:timers/promises';
import type { ShopProduct } from '@storefront/core/contract/products';
import { minorDigits } from '@storefront/core/rules/money/amounts';
import { spreadsheetOf } from '../../spreadsheet';
import type { StoreScope } from '../../store/storeWriter';
import { pagesOfProducts } from '../products/queries';
import { codeCell, textCell } from './cells';

type Cell = string | number | null;

const yesOrNo = (answer: boolean): string => (answer ? 'Yes' : 'No');

/** Only amounts are numbers here. */
const COLUMNS: Record<string, (product: ShopProduct) => Cell> = {
  Name: ({ name }) => textCell(name),
  SKU: ({ sku }) => codeCell(sku),
  Barcode: ({ barcode }) => codeCell(barcode),
  Price: ({ price }) => price,
  Stock: ({ stock, madeToOrder }) => (madeToOrder ? null : String(stock)),
  Held: ({ held }) => String(held),
  Counted: () => null,
  Category: ({ category }) => textCell(category),
  Family: ({ family }) => textCell(family),
  Variant: ({ variant }) => textCell(variant),
  'Wholesale price': ({ wholesalePrice }) => wholesalePrice,
  'Low stock at': ({ lowStockAt }) => String(lowStockAt),
  'Made to order': ({ madeToOrder }) => yesOrNo(madeToOrder),
  Shippable: ({ shippable }) => yesOrNo(shippable),
  'Weight (g)': ({ weightGrams }) => weightGrams?.toString() ?? null,
  Active: ({ active }) => yesOrNo(active),
  Description: ({ description }) => textCell(description),
  ID: ({ id }) => id,
};

async function* rowsOf(scope: StoreScope): AsyncGenerator<Cell[]> {
  const cells = Object.values(COLUMNS);
  yield Object.keys(COLUMNS);
  for await (const page of pagesOfProducts(scope)) yield* await giveWay(page.map(product => cells.map(cell => cell(product))));
}

export const catalogCsv = (scope: StoreScope, currency: string): Readable => spreadsheetOf(rowsOf(scope), minorDigits(currency));
