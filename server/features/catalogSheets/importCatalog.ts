import type { ImportReport, ShopProduct } from '@storefront/core/contract/products';
import type { StoreTax } from '@storefront/core/contract/tax';
import { percentFor } from '@storefront/core/rules/money/tax';
import { stockFromCount } from '@storefront/core/rules/till/stockCounts';
import type { StoreScope, StoreTx } from '../../store/storeWriter';
import { writeOffMissing } from '../counts/missingUnits';
import { insertProducts, NEW_PRODUCT, saveProduct } from '../products/actions';
import { pagesOfProducts } from '../products/queries';
import { saveCounts } from '../products/stockLedger';
import { loadStore } from '../stores/queries';
import { matchRows } from './matchRows';
import type { SheetProduct } from './sheetProducts';

const ROWS_PER_STEP = 50;
const PREVIEWED = 5;

interface Change {
  before?: ShopProduct;
  after: ShopProduct;
  /** A field other than the stock differs. */
  isEdited: boolean;
  /** What is on the shelf, where that replaces the stock. */
  count?: number;
}

function taxRateOf(row: SheetProduct, before: ShopProduct | undefined, tax: StoreTax): Partial<ShopProduct> {
  if (!row.isTaxFree || percentFor(before ?? {}, tax) === 0) return {};
  const rate = tax.rates.find(({ percent }) => percent === 0);
  if (!rate) row.problems.push('It is marked as not taxable, but the store has no 0% rate, so it is taxed. Add one and import again.');
  return rate ? { taxRateId: rate.id } : {};
}

function additionOf(row: SheetProduct, tax: StoreTax): Change | undefined {
  const { name, price, madeToOrder = row.stock === undefined } = row.fields;
  if (name === undefined) return void row.problems.push('No one product has this code, and a new one needs a name. The row is skipped.');
  if (price === undefined) return void row.problems.push(`"${name}" is new and has no price. The row is skipped.`);
  const after = { ...NEW_PRODUCT, ...row.fields, ...taxRateOf(row, undefined, tax), name, price, madeToOrder, stock: row.stock ?? 0 };
  return { after, isEdited: true };
}

function editOf(row: SheetProduct, before: ShopProduct, tax: StoreTax, replacesStock: boolean): Change {
  const fields = { ...row.fields, ...taxRateOf(row, before, tax) };
  const isEdited = Object.entries(fields).some(([field, value]) => before[field as keyof ShopProduct] !== value);
  const change = { before, after: { ...before, ...fields }, isEdited };
  if (!replacesStock || row.count === undefined) return change;
  if (!change.after.madeToOrder)
    return { ...change, after: { ...change.after, stock: stockFromCount(row.count, before.held) }, count: row.count };
  row.problems.push(`"${before.name}" is made to order, so its count is left out. To keep a count, write No under Made to order.`);
  return change;
}

async function saveChanges(tx: StoreTx, changes: Change[]): Promise<void> {
  const added = changes.flatMap(({ before, after }) => (before ? [] : after));
  await insertProducts(tx, added, 'imported');
  for (const { before, after, isEdited } of changes) if (before && isEdited) await saveProduct(tx, after);
  const counts = changes.flatMap(({ before, count }) =>
    before && count !== undefined ? { product: before, count, heldInCount: before.held } : []
  );
  await writeOffMissing(tx, await saveCounts(tx, counts, 'imported'));
}

/**
 * Works out what the rows do to the catalog, and does it if it is given a `tx`.
 * Wherever other requests may be served, it yields how many rows are done.
 */
export async function* importRows(
  scope: StoreScope,
  rows: SheetProduct[],
  replacesStock: boolean,
  tx?: StoreTx
): AsyncGenerator<number, ImportReport> {
  const { tax } = await loadStore(scope);
  const products: ShopProduct[] = [];
  for await (const page of pagesOfProducts(scope)) {
    products.push(...page);
    yield 0;
  }
  const matches = yield* matchRows(rows, products);

  const report: ImportReport = { created: 0, updated: 0, unchanged: 0, skipped: 0, counted: 0, problems: [], preview: [] };
  function changeOf(row: SheetProduct): Change | [] {
    const before = matches.get(row);
    const change = row.isSkipped ? undefined : before ? editOf(row, before, tax, replacesStock) : additionOf(row, tax);
    const isRecounted = before && change?.count !== undefined && change.count !== before.stock + before.held;
    const outcome = !change ? 'skipped' : !before ? 'created' : change.isEdited || isRecounted ? 'updated' : 'unchanged';
    report[outcome]++;
    report.problems.push(...row.problems.map(message => ({ row: row.row, message })));
    if (!change) return [];
    const { name, price, category, stock, madeToOrder, active } = change.after;
    if (before && !madeToOrder && row.count !== undefined) report.counted++;
    if (outcome !== 'unchanged' && report.preview.length < PREVIEWED) {
      report.preview.push({ row: row.row, name, price, category, stock, madeToOrder, active });
    }
    return change;
  }
  for (let done = 0; done < rows.length; done += ROWS_PER_STEP) {
    yield done;
    const changes = rows.slice(done, done + ROWS_PER_STEP).flatMap(changeOf);
    if (tx) await saveChanges(tx, changes);
  }
  return report;
}
