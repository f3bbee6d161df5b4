// What each row of a sheet says of a product.
import type { ShopProduct } from '@storefront/core/contract/products';
import { variantName } from '@storefront/core/rules/catalog/families';
import { LIMITS } from '@storefront/core/rules/limits';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { mapInSlices } from '../../timeSlices';
import { categoryIn, codeIn, gramsIn, isDay, nameIn, priceIn, unitsIn } from './cells';
import type { Field } from './columns';
import { SAVE_AS_UTF8, UNDECODED, type Sheet } from './readSheet';
import { cut, RowReader } from './rowReader';

export interface SheetProduct {
  row: number;
  id: string;
  /** Only those that the row fills. */
  fields: Partial<ShopProduct>;
  /** What a new product starts with. */
  stock?: number;
  /** What replaces the stock of a product that exists. */
  count?: number;
  isTaxFree: boolean;
  isSkipped: boolean;
  problems: string[];
}

interface Shop {
  currency: string;
  today: string;
}

const anyYes = (answers: boolean[]): boolean | undefined => (answers.length > 0 ? answers.includes(true) : undefined);

function namesOf(row: RowReader, namesWithVariants: Set<string>): [name: string, family: string, variant: string] {
  const title = row.line(row.inherited('name'));
  const hasVariants = namesWithVariants.has(row.inherited('name'));
  // A size or a colour is a variant only where it tells rows of one name apart.
  const optionsIn = row.wooKind === 'variation' ? 'attributes' : hasVariants && !row.has('options') ? 'traits' : 'options';
  const options = row.all(optionsIn).filter(Boolean);
  const variant = row.line(row.own('variant') || options.join(' / ').replaceAll('\\,', ','));
  if (row.has('family') || row.isOurs) {
    const family = row.line(row.own('family'));
    return [title || row.isOurs || !family || !variant ? title : variantName(family, variant), family, variant];
  }
  // Shopify and Square give a product with no variants one all the same.
  const isPlaceholder = /^(default title|regular)$/i.test(variant) || variant.toLowerCase() === title.toLowerCase();
  if (!variant || !title || (isPlaceholder && !hasVariants)) return [title, '', ''];
  const ending = variantName('', variant);
  if (!row.wooKind && !hasVariants && title.endsWith(ending)) return [title, title.slice(0, -ending.length), variant];
  const family = row.parent ? row.line(row.parent.own('name')) : title;
  // WooCommerce has mostly put the variant in the name already.
  if (row.wooKind && !row.parent) return [title, '', variant];
  return [row.wooKind && title !== family ? title : variantName(family, variant), family, variant];
}

function descriptionOf(row: RowReader): string {
  const text = row.description || (row.parent?.description ?? '');
  if (text.length > LIMITS.note) row.note(`The description is cut to ${LIMITS.note} characters.`);
  return cut(text, LIMITS.note).trim();
}

function categoryOf(row: RowReader): string | undefined {
  const [firstListed = ''] = row.inherited('categories').split(/(?<!\\),/);
  const named = row.inherited('category') || firstListed.replaceAll('\\,', ',');
  const type = row.wooKind ? '' : row.inherited('type');
  // Shopify's Type is the shop's own word, and its category is from Shopify's list.
  const path = row.line(row.has('handle') ? type || named : named || type);
  return row.read('category', nameIn, 'note', row.isOurs ? path : categoryIn(path));
}

function priceOf(row: RowReader, { currency, today }: Shop): number | undefined {
  // People write 0 for no sale. Only in WooCommerce does it mean free.
  const isOnSale =
    (row.wooKind ? /./ : /[^0.,\s\p{Sc}-]/u).test(row.own('salePrice')) &&
    !row.read('saleEnds', cell => isDay(cell, day => day < today), 'skip') &&
    !row.read('saleStarts', cell => isDay(cell, day => day > today), 'skip');
  return row.read(isOnSale ? 'salePrice' : 'price', cell => priceIn(cell, currency), 'skip');
}

function unitsOf(row: RowReader, field: Field, cells = [row.own(field)]): number | undefined {
  const counts = cells.flatMap(cell => row.read(field, unitsIn, 'skip', cell) ?? []);
  return counts.length > 0 ? Math.min(Math.max(0, sumOf(counts, Number)), LIMITS.stock) : undefined;
}

function stockOf(row: RowReader): number | undefined {
  if (row.has('tracker') && !row.own('tracker')) return undefined;
  if (row.own('stock') === 'parent') return void row.note('It shares one stock with its other variants, so it comes with no count.');
  const [current, fresh] = [row.all('stockByLocation'), row.all('newStockByLocation')];
  const byLocation = (current.length < fresh.length ? fresh : current).map((_, place) => fresh[place] || current[place] || '');
  return row.has('stock') ? unitsOf(row, 'stock') : unitsOf(row, 'stockByLocation', byLocation);
}

function weightOf(row: RowReader): number | undefined {
  const field = row.has('grams') ? 'grams' : 'weight';
  const unit = (field === 'weight' && row.own('weightUnit')) || row.header(field);
  // A number in an unknown unit costs only the weight. Shopify writes 0 for no weight.
  return row.read(field, cell => gramsIn(cell, unit), /\d/.test(row.inherited(field)) ? 'note' : 'skip', row.inherited(field)) || undefined;
}

function activeOf(row: RowReader): boolean | undefined {
  // Only Shopify and WooCommerce publish a family as a whole.
  const family = row.parent !== row && (row.has('handle') || row.wooKind) ? (row.parent?.all('active') ?? []) : [];
  const answers = [...row.answers('active', [...row.all('active'), ...family]), ...row.answers('archived').map(yes => !yes)];
  return answers.length > 0 ? !answers.includes(false) : undefined;
}

function productOf(row: RowReader, namesWithVariants: Set<string>, shop: Shop): SheetProduct {
  const garbled = [row, row.parent].find(source => source?.row.cells.some(cell => UNDECODED.test(cell)));
  if (garbled)
    row.skip(`${garbled === row ? 'It' : `Its family's row ${garbled.row.row}`} has characters that cannot be read (�). ${SAVE_AS_UTF8}`);
  if (row.row.overflows) row.skip('It has more cells than there are headers. Put quotation marks around a cell that holds a separator.');
  const [name, family, variant] = namesOf(row, namesWithVariants);
  const fields = {
    name: row.read('name', nameIn, 'skip', name),
    family: row.read('family', nameIn, 'note', family),
    variant: row.read('variant', nameIn, 'note', variant),
    description: descriptionOf(row),
    category: categoryOf(row),
    price: priceOf(row, shop),
    wholesalePrice: row.read('wholesalePrice', cell => priceIn(cell, shop.currency), 'skip'),
    sku: row.read('sku', codeIn, 'note'),
    barcode: row.read('barcode', codeIn, 'note'),
    lowStockAt: unitsOf(row, 'lowStockAt'),
    weightGrams: weightOf(row),
    madeToOrder: anyYes(row.answers('madeToOrder')),
    shippable: row.wooKind ? !row.own('type').includes('virtual') : anyYes(row.answers('shippable')),
    active: activeOf(row),
  };
  const [stock, counted] = [stockOf(row), unitsOf(row, 'counted')];
  const taxClass = row.own('taxClass') === 'parent' ? row.parent?.own('taxClass') : row.own('taxClass');
  const isTaxFree = anyYes(row.answers('taxable')) === false || taxClass === 'zero-rate';
  return {
    row: row.row.row,
    id: row.own('id'),
    fields: Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined && value !== '')),
    stock: counted ?? stock,
    count: row.has('counted') ? counted : stock,
    isTaxFree,
    isSkipped: row.isSkipped,
    problems: row.problems,
  };
}

/** How a row's variants name it: by Shopify's handle, by WooCommerce's id or SKU, or by Square's item name. */
const keysOf = (row: RowReader): string[] =>
  row.wooKind ? (row.wooKind === 'variable' ? [`id:${parseInt(row.own('id'))}`, row.own('sku')] : []) : [parentKeyOf(row)];

function parentKeyOf(row: RowReader): string {
  if (row.wooKind) return row.own('parent');
  return (row.own('handle') || ((row.has('variant') || row.has('traits')) && !row.has('family') ? row.own('name') : '')).normalize();
}

function isProduct(row: RowReader): boolean {
  if (row.wooKind) return row.wooKind === 'simple' || row.wooKind === 'variation';
  const isOnlyAnImage = row.has('handle') && !(['name', 'options', 'price', 'sku', 'barcode'] as const).some(field => row.own(field));
  return !isOnlyAnImage && !row.row.cells.every((cell, place) => cell === row.sheet.headers[place]);
}

/** A product that is really named Total has a code or an id to show it. */
const isSumRow = (row: RowReader): boolean =>
  /^(grand |sub[ -]?)?totals?:?$/i.test(row.own('name')) && !(['id', 'handle', 'sku', 'barcode'] as const).some(field => row.own(field));

export async function productsIn(sheet: Sheet, shop: Shop): Promise<SheetProduct[]> {
  const parents = new Map<string, RowReader>();
  const namesWithVariants = new Set<string>();
  const rows = await mapInSlices(sheet.rows, cells => {
    const row = new RowReader(sheet, cells);
    for (const key of keysOf(row).filter(Boolean)) {
      const first = parents.get(key) ?? row;
      parents.set(key, first);
      const differs = (field: Field): boolean => row.own(field) !== '' && String(row.all(field)) !== String(first.all(field));
      if (differs('variant') || differs('options') || differs('traits')) namesWithVariants.add(first.own('name'));
    }
    return row;
  });
  const products = await mapInSlices(rows, row => {
    if (isSumRow(row)) row.skip('It looks like a total, not a product. The row is skipped.');
    row.parent = parents.get(parentKeyOf(row));
    return isProduct(row) ? [productOf(row, namesWithVariants, shop)] : [];
  });
  return products.flat();
}
