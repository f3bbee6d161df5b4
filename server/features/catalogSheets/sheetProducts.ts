// What each row of a sheet says of a product.
import type { ShopProduct } from '@storefront/core/contract/products';
import { variantName } from '@storefront/core/rules/catalog/families';
import { LIMITS } from '@storefront/core/rules/limits';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { mapInTurns } from '../../turns';
import { categoryIn, codeIn, gramsIn, isDay, nameIn, priceIn, textIn, Unclear, unitsIn, withoutHtml, yesOrNoIn } from './cells';
import type { Field } from './columns';
import { SAVE_AS_UTF8, UNDECODED, type Sheet, type SheetRow } from './readSheet';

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

const WOO_KIND = /^(simple|variable|variation|grouped|external)(?=,|$)/;
const LONGEST_QUOTE = 40;

const cut = (text: string, most: number): string => (text.length > most ? `${text.slice(0, most - 1).replace(/\p{Cs}$/u, '')}…` : text);

/** One row's cells, and what was wrong with those that were read. */
class RowReader {
  problems: string[] = [];
  isSkipped = false;

  constructor(
    readonly sheet: Sheet,
    readonly row: SheetRow,
    /** The row of a variant's family, whose cells stand in for the variant's empty ones. */
    readonly parent?: RowReader
  ) {}

  has(field: Field): boolean {
    return field in this.sheet.columns;
  }

  all(field: Field): string[] {
    return this.sheet.columns[field]?.map(place => this.row.cells[place] ?? '') ?? [];
  }

  own(field: Field): string {
    return this.all(field).find(Boolean) ?? '';
  }

  inherited(field: Field): string {
    return this.own(field) || (this.parent?.own(field) ?? '');
  }

  header(field: Field): string {
    const places = this.sheet.columns[field] ?? [];
    return this.sheet.headers[places.find(place => this.row.cells[place]) ?? places[0] ?? -1] ?? field;
  }

  get wooKind(): string | undefined {
    return this.has('handle') ? undefined : WOO_KIND.exec(this.own('type'))?.[0];
  }

  skip(problem: string): void {
    if (!this.isSkipped) this.problems = [problem];
    this.isSkipped = true;
  }

  note(problem: string): void {
    if (!this.isSkipped) this.problems.push(problem);
  }

  /** A cell that cannot be read is named, and is left out or has its row skipped. */
  read<T>(field: Field, meaning: (cell: string) => T | Unclear, otherwise: 'skip' | 'note', cell = this.own(field)): T | undefined {
    const value = cell === '' ? undefined : meaning(cell);
    if (!(value instanceof Unclear)) return value;
    const outcome = otherwise === 'skip' ? 'The row is skipped.' : 'It is left out.';
    this[otherwise](`${this.header(field)} "${cut(cell, LONGEST_QUOTE)}" ${value.reason}. ${outcome}`);
  }

  answers(field: Field): boolean[] {
    return this.all(field).flatMap(cell => this.read(field, yesOrNoIn, 'note', cell) ?? []);
  }

  /** Our own export, which alone has Counted, holds no HTML. */
  text(cell: string): string {
    return this.has('counted') ? textIn(cell) : withoutHtml(textIn(cell));
  }
}

const anyYes = (answers: boolean[]): boolean | undefined => (answers.length > 0 ? answers.includes(true) : undefined);

function namesOf(row: RowReader, namesWithVariants: Set<string>): Partial<ShopProduct> {
  const title = row.text(row.inherited('name'));
  const options = row.all(row.wooKind === 'variation' ? 'attributes' : 'options').filter(Boolean);
  const option = row.text(row.own('variant') || options.join(' / ').replaceAll('\\,', ','));
  const isPlaceholder = /^(default title|regular)$/i.test(option) || option.toLowerCase() === title.toLowerCase();
  const variant = isPlaceholder && !row.has('family') && !namesWithVariants.has(row.inherited('name')) ? '' : option;
  const family = row.has('family') ? row.text(row.own('family')) : variant && (row.parent ? row.text(row.parent.own('name')) : title);
  const isNamedInFull = row.own('name') !== '' && (row.has('family') || row.wooKind !== undefined);
  const name = variant && family && !(isNamedInFull && (title !== family || !row.parent)) ? variantName(family, variant) : title;
  return {
    name: row.read('name', nameIn, 'skip', name),
    family: row.read('family', nameIn, 'note', family),
    variant: row.read('variant', nameIn, 'note', variant),
  };
}

function descriptionOf(row: RowReader): string {
  const cell = row.has('counted') ? row.own('description') : row.inherited('description').replace(/\r\n?/g, '\n');
  // WooCommerce writes a line break as \n.
  const text = row.wooKind ? row.text(cell).replace(/\s*(\\n\s*)+/g, '\n') : row.text(cell);
  if (text.length > LIMITS.note) row.note(`The description is cut to ${LIMITS.note} characters.`);
  return cut(text, LIMITS.note).trim();
}

function categoryOf(row: RowReader): string | undefined {
  const [firstListed = ''] = row.inherited('categories').split(/(?<!\\),/);
  const named = row.inherited('category') || firstListed.replaceAll('\\,', ',');
  const type = row.wooKind ? '' : row.inherited('type');
  // Shopify's Type is the shop's own word, and its category is from Shopify's list.
  const path = row.text(row.has('handle') ? type || named : named || type);
  return row.read('category', nameIn, 'note', row.has('counted') ? path : categoryIn(path));
}

function priceOf(row: RowReader, { currency, today }: Shop): number | undefined {
  const isOnSale =
    row.own('salePrice') !== '' &&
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
  // Shopify writes 0 for no weight.
  return row.read(field, cell => gramsIn(cell, unit), /\d/.test(row.inherited(field)) ? 'note' : 'skip', row.inherited(field)) || undefined;
}

function activeOf(row: RowReader): boolean | undefined {
  const answers = [...row.answers('active'), ...(row.parent?.answers('active') ?? []), ...row.answers('archived').map(yes => !yes)];
  return answers.length > 0 ? !answers.includes(false) : undefined;
}

function productOf(row: RowReader, namesWithVariants: Set<string>, shop: Shop): SheetProduct {
  if (row.row.cells.some(cell => UNDECODED.test(cell))) row.skip(`It has characters that cannot be read (�). ${SAVE_AS_UTF8}`);
  if (row.row.overflows) row.skip('It has more cells than there are headers. Put quotation marks around a cell that holds a separator.');
  const fields = {
    ...namesOf(row, namesWithVariants),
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
  row.wooKind ? (row.wooKind === 'variable' ? [`id:${row.own('id')}`, row.own('sku')] : []) : [parentKeyOf(row)];

function parentKeyOf(row: RowReader): string {
  if (row.wooKind) return row.own('parent');
  return row.own('handle') || (row.has('variant') && !row.has('family') ? row.own('name') : '');
}

function isProduct(row: RowReader): boolean {
  if (row.wooKind) return row.wooKind === 'simple' || row.wooKind === 'variation';
  const isOnlyAnImage = row.has('handle') && !(['name', 'options', 'price', 'sku', 'barcode'] as const).some(field => row.own(field));
  return !isOnlyAnImage && !row.row.cells.every((cell, place) => cell === row.sheet.headers[place]);
}

export async function productsIn(sheet: Sheet, shop: Shop): Promise<SheetProduct[]> {
  const parents = new Map<string, RowReader>();
  const namesWithVariants = new Set<string>();
  await mapInTurns(sheet.rows, cells => {
    const row = new RowReader(sheet, cells);
    for (const key of keysOf(row).filter(Boolean)) {
      const first = parents.get(key) ?? row;
      parents.set(key, first);
      const differs = (field: Field): boolean => row.own(field) !== '' && row.own(field) !== first.own(field);
      if (differs('variant') || differs('options')) namesWithVariants.add(first.own('name'));
    }
  });
  const products = await mapInTurns(sheet.rows, cells => {
    const row = new RowReader(sheet, cells, parents.get(parentKeyOf(new RowReader(sheet, cells))));
    return isProduct(row) ? [productOf(row, namesWithVariants, shop)] : [];
  });
  return products.flat();
}
