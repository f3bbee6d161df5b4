import type { ShopProduct } from '@storefront/core/contract/products';
import { barcodeKey, plainText } from '@storefront/core/rules/text/codes';
import type { SheetProduct } from './sheetProducts';

type Named = Partial<Pick<ShopProduct, 'id' | 'sku' | 'barcode' | 'name'>>;
type KeyOf = (named: Named) => string | null | undefined;

const ITEMS_PER_STEP = 500;

const loosely = (text: string): string => plainText(text).toLowerCase().replace(/\s+/g, ' ');
const BY_CODE: KeyOf[] = [({ id }) => id, ({ sku }) => sku && loosely(sku), ({ barcode }) => barcode && barcodeKey(barcode)];
const byName: KeyOf = ({ name }) => name && loosely(name);

function* grouped<Item>(items: Iterable<Item>, keyOf: (item: Item) => ReturnType<KeyOf>): Generator<0, Map<string, Item[]>> {
  const groups = new Map<string, Item[]>();
  let seen = 0;
  for (const item of items) {
    const key = keyOf(item);
    if (key && !groups.get(key)?.push(item)) groups.set(key, [item]);
    if (++seen % ITEMS_PER_STEP === 0) yield 0;
  }
  return groups;
}

const couldBeNew = (row: SheetProduct): boolean => !row.isSkipped && row.fields.price !== undefined;

/**
 * Gives each row its product, if it has one, and no product twice.
 * It yields wherever other requests may be served.
 */
export function* matchRows(rows: SheetProduct[], products: ShopProduct[]): Generator<0, Map<SheetProduct, ShopProduct>> {
  const matches = new Map<SheetProduct, ShopProduct>();
  const free = new Set(products);
  function match(row: SheetProduct | undefined, product: ShopProduct | undefined): void {
    if (row && product && !matches.has(row) && free.delete(product)) matches.set(row, product);
  }

  for (const keyOf of BY_CODE) {
    const holders = yield* grouped(free, keyOf);
    for (const [key, sharing] of yield* grouped(rows, row => keyOf({ ...row.fields, id: row.id }))) {
      if (sharing.length === 1 && holders.get(key)?.length === 1) match(sharing[0], holders.get(key)?.[0]);
    }
  }
  const namesakes = yield* grouped(free, byName);
  for (const [name, sharing] of yield* grouped(rows, row => (matches.has(row) ? null : byName(row.fields)))) {
    // Ids sort by age.
    const named = namesakes.get(name)?.sort((a, b) => (a.id < b.id ? -1 : 1)) ?? [];
    // With too few products, a row that an earlier import skipped would take the product that the next row made.
    if (named.length < sharing.length) sharing.sort((a, b) => Number(couldBeNew(b)) - Number(couldBeNew(a)));
    sharing.forEach((row, index) => match(row, named[index]));
  }
  return matches;
}
